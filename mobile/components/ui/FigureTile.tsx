import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { formatCount } from '@/locales/format';
import type { Tone } from '@/theme/palette';
import { space } from '@/theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props {
  label: string;
  /** Null shows a dash, which is not the same as 0. */
  value: number | string | null;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** One large number. Put tiles in `<Row wrap align="stretch" gap="md">`. */
export function FigureTile({
  label,
  value,
  detail,
  icon,
  tone,
  ...rest
}: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.tile} {...rest}>
      <Row justify="space-between">
        <Text variant="overline" tone="faint">
          {label}
        </Text>
        {icon && <IconCircle name={icon} tone={tone} size={32} />}
      </Row>
      <Text variant="figure">
        {typeof value === 'number'
          ? formatCount(value)
          : (value ?? t('common.blank'))}
      </Text>
      {!!detail && (
        <Text variant="small" tone="faint">
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 136, gap: 0, padding: space.md },
});
