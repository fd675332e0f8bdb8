import type { Producer } from '@dahlia/domain/storage/insights';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeCount } from '@/locales/describeStock';

interface Props {
  /** Best first. */
  producers: readonly Producer[];
  year: number;
}

const SHOWN = 5;

export function ProducerCharts({ producers, year }: Props) {
  const { t } = useTranslation();
  const [best] = producers;
  if (!best) return <Notice message={t('insights.noProducers', { year })} />;
  const ends = [
    {
      end: 'best',
      icon: 'trophy-outline',
      tone: 'good',
      list: producers.slice(0, SHOWN),
    },
    {
      end: 'worst',
      icon: 'trending-down-outline',
      tone: 'watch',
      list: producers.slice(SHOWN).slice(-SHOWN).reverse(),
    },
  ] as const;

  return ends
    .filter(({ list }) => list.length > 0)
    .map(({ end, icon, tone, list }) => (
      <DetailsCard key={end} title={t(`insights.${end}`, { year })} icon={icon}>
        <Text variant="small" tone="faint">
          {t('insights.perPlantDetail')}
        </Text>
        <BarChart
          max={best.perPlant}
          tone={tone}
          bars={list.map(({ group, perPlant, basis }) => ({
            label: group.name,
            value: perPlant,
            text: perPlant.toFixed(1),
            detail: t('insights.restsOn', {
              plants: describeCount(basis.plants, 'plant'),
            }),
          }))}
        />
      </DetailsCard>
    ));
}
