import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

const BENEFITS = [
  ['stock', 'cube-outline'],
  ['cuttings', 'cut-outline'],
  ['limits', 'infinite-outline'],
  ['export', 'download-outline'],
] as const;

export function MembershipBenefits() {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      {BENEFITS.map(([benefit, icon]) => (
        <Row key={benefit} gap="md">
          <IconCircle name={icon} tone="gold" />
          <Stack grow>
            <Text>{t(`membership.benefits.${benefit}`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
