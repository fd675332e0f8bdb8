import type { PhotoPlace } from '@dahlia/domain/photos/gallery';
import { useTranslation } from 'react-i18next';
import { PlantPicker } from '@/components/garden/PlantPicker';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  onChoose: (place: PhotoPlace) => unknown;
}

/** The Garden gallery, or one of the grower's plants or seedlings. */
export function PhotoPlaceChooser({ onChoose, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <PlantPicker
      {...sheet}
      includeGone
      onPick={plant => onChoose({ plantId: plant.id })}
      onPickSeedling={seedling => onChoose({ seedlingId: seedling.id })}
      header={
        <>
          <MenuGroup>
            <MenuRow
              icon="images-outline"
              label={t('photos.gardenGallery')}
              detail={t('photos.noPlant')}
              chevron={false}
              onPress={() => {
                sheet.onClose();
                onChoose({});
              }}
            />
          </MenuGroup>
          <Text variant="overline" tone="faint">
            {t('photos.attach')}
          </Text>
        </>
      }
    />
  );
}
