import type { CuttingRound } from '@dahlia/domain/records/record';
import { rootingRate } from '@dahlia/domain/storage/cuttings';
import { useTranslation } from 'react-i18next';
import { Beside } from '@/components/layout/Beside';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/locales/format';

interface Props {
  name: string;
  round: CuttingRound;
  onPress: () => unknown;
}

const STAGES = ['taken', 'rooted', 'planted'] as const;

export function CuttingRoundCard({ name, round, onPress }: Props) {
  const { t } = useTranslation();
  const { fields } = round;
  return (
    <Card onPress={onPress}>
      <Beside
        aside={
          fields.rooted > 0 && (
            <Badge
              tone="good"
              label={t('cuttings.rootedShare', { rate: rootingRate([round]) })}
            />
          )
        }
      >
        <Text variant="cardTitle">{name}</Text>
        <Text variant="small" tone="faint">
          {t('cuttings.round', { round: fields.round })}
        </Text>
      </Beside>
      <Stepper
        current={STAGES.filter(stage => fields[stage] > 0).length}
        steps={STAGES.map(stage => ({
          label: t(`cuttings.${stage}`),
          detail: formatCount(fields[stage]),
        }))}
      />
    </Card>
  );
}
