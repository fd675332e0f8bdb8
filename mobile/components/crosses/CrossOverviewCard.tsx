import { seedFiguresOf, stageOf, STAGES } from '@dahlia/domain/breeding/seed';
import type { Cross } from '@dahlia/domain/records/record';
import type { Garden } from '@dahlia/domain/records/view';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { formatCount, formatShortDay } from '@/locales/format';
import { ParentPair } from './ParentPair';

interface Props {
  garden: Garden;
  cross: Cross;
  raised: number;
}

export function CrossOverviewCard({ garden, cross, raised }: Props) {
  const { t } = useTranslation();
  const { crossedOn, seedCount, seedParentId, notes } = cross.fields;
  const stage = stageOf(garden, cross);
  const { sown } = seedFiguresOf(garden, cross);
  const details = {
    crossed: crossedOn && formatShortDay(crossedOn),
    seed:
      seedCount === 0
        ? t('crosses.stages.noSeed')
        : seedCount && formatCount(seedCount),
    sown: sown && formatCount(sown),
    seedlings: raised && formatCount(raised),
  };
  // Nobody here made the cross behind bought seed.
  const stages = STAGES.slice(seedParentId ? 0 : 1);
  return (
    <Card>
      {!!seedParentId && (
        <>
          <ParentPair garden={garden} cross={cross} pictureSize={80} />
          <Divider />
        </>
      )}
      <Stepper
        current={
          stage === 'noSeed'
            ? stages.indexOf('seed')
            : stages.indexOf(stage) + 1
        }
        steps={stages.map(each => ({
          label: t(`crosses.stages.${each}`),
          detail: details[each] || undefined,
        }))}
      />
      {!!notes && <Text tone="second">{notes}</Text>}
    </Card>
  );
}
