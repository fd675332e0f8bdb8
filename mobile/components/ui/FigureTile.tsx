import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { useFontScale } from '@/hooks/useFontScale';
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

const LEAST_WIDTH = 136;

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
  const flexBasis = LEAST_WIDTH * useFontScale();
  return (
    <Card style={[styles.tile, { flexBasis }]} {...rest}>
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
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, padding: space.md },
});
