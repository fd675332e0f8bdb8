import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import type { Amount } from '@dahlia/domain/stock/lots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlantPicture } from '@/components/garden/PlantPicture';
import { Stack } from '@/components/layout/Stack';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { describeCount } from '@/locales/describeStock';
import { formatCount } from '@/locales/format';
import { size } from '@/theme/tokens';

interface Props {
  title: string;
  subtitle: string;
  /** Left out for a place. */
  plant?: PlantSummary;
  amount: Amount;
  warning?: string | false;
  children?: ReactNode;
  onPress: () => void;
}

/** A variety, plant or place in Storage, with its count at the right. */
export function StorageCard({ plant, amount, warning, ...card }: Props) {
  const { t } = useTranslation();
  const clumps = describeCount(amount.clumps, 'clump');
  return (
    <ListCard
      {...card}
      badges={[!!warning && { label: warning, tone: 'watch' }]}
      picture={
        plant ? (
          <PlantPicture plant={plant} size={size.field} />
        ) : (
          <IconCircle name="file-tray-outline" size={size.field} />
        )
      }
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="title">{formatCount(amount.tubers)}</Text>
          <Text variant="caption" tone={amount.clumps > 0 ? 'gold' : 'faint'}>
            {amount.clumps > 0
              ? t('stock.plusClumps', { clumps })
              : t('storage.tubers', { count: amount.tubers })}
          </Text>
        </Stack>
      }
    />
  );
}
