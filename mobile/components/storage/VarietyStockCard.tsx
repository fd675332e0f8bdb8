import { needsLookingAt } from '@dahlia/domain/storage/remedies';
import {
  totalsOfGroup,
  type VarietyGroup,
} from '@dahlia/domain/storage/varieties';
import { useTranslation } from 'react-i18next';
import { describePromises, dotted } from '@/locales/describeStock';
import { StorageCard } from './StorageCard';

interface Props {
  group: VarietyGroup;
  onPress: () => void;
}

/** A variety's stored count, summed over its plants. */
export function VarietyStockCard({ group, onPress }: Props) {
  const { t } = useTranslation();
  const { name, plants } = group;
  const totals = totalsOfGroup(group);
  return (
    <StorageCard
      title={name}
      subtitle={dotted(
        plants.length > 1 && t('storage.separate', { count: plants.length }),
        describePromises(totals),
        ...Object.keys(totals.byLocation)
      )}
      plant={plants[0]}
      amount={{ tubers: totals.stored, clumps: totals.clumps }}
      warning={
        plants.some(plant => needsLookingAt(plant.stock)) &&
        t('stock.problems.badge')
      }
      onPress={onPress}
    />
  );
}
