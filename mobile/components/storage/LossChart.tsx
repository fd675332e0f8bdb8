import { percentOf } from '@dahlia/domain/common/counts';
import type { Stock } from '@dahlia/domain/stock/stock';
import { lossesBy } from '@dahlia/domain/storage/insights';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { Text } from '@/components/ui/Text';
import { describeCount } from '@/locales/describeStock';
import { formatCount } from '@/locales/format';

interface Props {
  topic: 'packing' | 'place';
  stocks: readonly Stock[];
  year: number;
}

/** Bars are drawn against at least this share, so small losses look small. */
const LEAST_SCALE = 0.25;

export function LossChart({ topic, stocks, year }: Props) {
  const { t } = useTranslation();
  const unnamed = t(topic === 'place' ? 'stock.noPlace' : 'insights.noPacking');
  const bars = lossesBy(topic, stocks, year).map(
    ({ name, unit, lost, kept }) => ({
      label: name || unnamed,
      value: lost / kept,
      text: `${percentOf(lost, kept)}%`,
      detail: t('insights.lostOf', {
        lost: formatCount(lost),
        kept: describeCount(kept, unit),
      }),
    })
  );
  const [worst] = bars;
  if (!worst) return null;
  return (
    <DetailsCard
      title={t(`insights.${topic}`)}
      icon={topic === 'place' ? 'file-tray-outline' : 'layers-outline'}
    >
      <Text variant="small" tone="faint">
        {t('insights.lossDetail', { year })}
      </Text>
      <BarChart
        bars={bars}
        max={Math.max(LEAST_SCALE, worst.value)}
        tone="bad"
      />
    </DetailsCard>
  );
}
