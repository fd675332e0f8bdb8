import type { ReactNode } from 'react';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { themedStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  icon: IconName;
  children: ReactNode;
}

export function FormSection({ title, icon, children }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.section}>
      <Row style={styles.heading}>
        <IconCircle name={icon} tone="gold" size={32} />
        <Text variant="section" heading={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  section: { paddingBottom: space.sm },
  heading: {
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));
