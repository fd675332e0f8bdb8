import type { ReactNode } from 'react';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Fields that belong together, on a tinted ground. */
export function InsetGroup({ title, children }: Props) {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={title} style={styles.group}>
      {!!title && (
        <Text variant="overline" tone="faint">
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  group: {
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.inset,
  },
}));
