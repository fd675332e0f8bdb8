import type { SeasonYield } from '@dahlia/domain/stock/yields';
import { useTranslation } from 'react-i18next';
import { SeasonColumns } from '@/components/charts/SeasonColumns';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { Text } from '@/components/ui/Text';
import { describeCount } from '@/locales/describeStock';
import { formatCount } from '@/locales/format';

interface Props {
  seasons: readonly SeasonYield[];
  year: number;
}

const MOST_SEASONS = 5;

/** Yield, and tubers per plant, for the seasons around the chosen one. */
export function YieldCharts({ seasons, year }: Props) {
  const { t } = useTranslation();
  const at = seasons.findIndex(season => season.year === year);
  const from = Math.max(0, Math.min(at - 2, seasons.length - MOST_SEASONS));
  const shown = seasons.slice(from, from + MOST_SEASONS);
  const uncounted = seasons[at]?.uncountedPlants ?? 0;
  return (
    <>
      <DetailsCard title={t('insights.yield')} icon="basket-outline">
        <SeasonColumns
          chosen={year}
          columns={shown.map(({ year, tubers }) => ({
            year,
            value: tubers,
            figure: tubers === null ? t('common.blank') : formatCount(tubers),
            note: tubers === null ? t('stock.notCounted') : undefined,
          }))}
        />
        {uncounted > 0 && (
          <Text variant="small" tone="faint">
            {t('insights.uncounted', {
              year,
              plants: describeCount(uncounted, 'plant'),
            })}
          </Text>
        )}
      </DetailsCard>
      <DetailsCard title={t('insights.perPlant')} icon="stats-chart-outline">
        <SeasonColumns
          chosen={year}
          columns={shown.map(({ year, perPlant, basis }) => ({
            year,
            value: perPlant,
            figure: perPlant?.toFixed(1) ?? t('common.blank'),
            note: describeCount(basis.plants, 'plant'),
          }))}
        />
      </DetailsCard>
    </>
  );
}
