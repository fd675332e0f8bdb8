import type { Variety } from '@dahlia/domain/library/variety';
import type { Bed } from '@dahlia/domain/records/record';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { PlantPicker } from '@/components/garden/PlantPicker';
import { VarietyPicker } from '@/components/library/VarietyPicker';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { WishlistPicker } from '@/components/wishlist/WishlistPicker';
import { placeOnMap } from '@/stores/mapEdits';

interface Props {
  beds: readonly Bed[];
  bed: Bed;
  onChangeBed: (bedId: string) => void;
  onClose: () => void;
}

const SOURCES = [
  { label: 'map.fromGarden', icon: 'leaf-outline' },
  { label: 'map.fromLibrary', icon: 'book-outline' },
  { label: 'map.fromWishlist', icon: 'heart-outline' },
] as const;

/** "Add flower": which bed, from where, and then which flower. */
export function PlacementPicker({ beds, bed, onChangeBed, onClose }: Props) {
  const { t } = useTranslation();
  const [source, setSource] = useState<(typeof SOURCES)[number]['label']>();
  const sheet = { open: true, title: t('map.addFlower'), onClose };
  const placeVariety = (variety: Variety) => {
    onClose();
    return placeOnMap(bed, variety.name, { varietyId: variety.id }, [variety]);
  };

  switch (source) {
    case 'map.fromGarden':
      return (
        <PlantPicker
          {...sheet}
          onPick={({ id, name }) => placeOnMap(bed, name, { plantId: id })}
          onPickSeedling={({ id, name }) =>
            placeOnMap(bed, name, { seedlingId: id })
          }
        />
      );
    case 'map.fromLibrary':
      return <VarietyPicker {...sheet} onPick={placeVariety} />;
    case 'map.fromWishlist':
      return (
        <WishlistPicker
          {...sheet}
          onPick={placeVariety}
          onBrowse={() => setSource('map.fromLibrary')}
        />
      );
  }
  return (
    <Sheet {...sheet}>
      {beds.length > 1 && (
        <ChoiceField
          scroll
          label={t('map.bed')}
          value={bed.id}
          onChange={onChangeBed}
          options={beds.map(({ id, fields }) => ({
            value: id,
            label: fields.name,
          }))}
        />
      )}
      <MenuGroup>
        {SOURCES.map(({ label, icon }) => (
          <MenuRow
            key={label}
            icon={icon}
            label={t(label)}
            onPress={() => setSource(label)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
