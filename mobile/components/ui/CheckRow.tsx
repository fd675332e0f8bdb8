import { StyleSheet } from 'react-native';
import { Stack } from '@/components/layout/Stack';
import { size, space } from '@/theme/tokens';
import { CheckMark } from './CheckMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({ label, detail, value, onChange, disabled }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckMark checked={value} />
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="small" tone="faint">
            {detail}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingVertical: space.xs,
  },
});
