import { photosOf } from '@dahlia/domain/garden/plantFacts';
import { photosByMonth, subjectAt } from '@dahlia/domain/photos/gallery';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { Screen } from '@/components/layout/Screen';
import { GalleryGrid } from '@/components/photos/GalleryGrid';
import { GallerySelectionBar } from '@/components/photos/GallerySelectionBar';
import { PhotoAddButtons } from '@/components/photos/PhotoAddButtons';
import { PhotoQueueNotice } from '@/components/photos/PhotoQueueNotice';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { RefusedPhotoCards } from '@/components/photos/RefusedPhotoCards';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { useGarden } from '@/hooks/useGarden';
import { useSelection } from '@/hooks/useSelection';
import { photoDayOf } from '@/stores/photos/photoDay';
import { placeName } from '@/stores/photos/photoSubject';

export default function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation();
  const garden = useGarden();
  const subject = subjectAt(garden, route.params ?? {});
  const place = (subject && route.params) ?? {};
  const photos = subject ? photosOf(garden, subject) : garden.all('photo');
  const months = useMemo(() => photosByMonth(photos, photoDayOf), [photos]);
  const [openId, setOpenId] = useState<string>();
  const { ids: chosen, start, toggle, end: endSelecting } = useSelection();
  const tally = chosen
    ? t('photos.selected', { count: chosen.size })
    : t('photos.count', { count: photos.length });

  return (
    <Screen
      scroll={false}
      width="wide"
      title={subject ? placeName(garden, place) : t('photos.gallery')}
      subtitle={photos.length > 0 ? tally : undefined}
      onBack={chosen ? endSelecting : undefined}
      actions={
        photos.length > 0 && (
          <Button
            small
            variant="quiet"
            label={t(chosen ? 'common.cancel' : 'photos.select')}
            onPress={chosen ? endSelecting : start}
          />
        )
      }
      footer={
        chosen ? (
          <GallerySelectionBar photoIds={[...chosen]} onDone={endSelecting} />
        ) : (
          <PhotoAddButtons place={place} />
        )
      }
    >
      <GalleryGrid
        months={months}
        header={
          <>
            <PhotoQueueNotice />
            <RefusedPhotoCards />
          </>
        }
        empty={
          <NothingHere
            icon="images-outline"
            title={t('photos.none')}
            message={t('photos.noneMessage')}
          />
        }
        renderPhoto={(photo, size) => (
          <PhotoTile
            photo={photo}
            name={placeName(garden, photo.fields)}
            size={size}
            checked={chosen?.has(photo.id)}
            onPress={() => (chosen ? toggle : setOpenId)(photo.id)}
            onLongPress={() => toggle(photo.id)}
          />
        )}
      />
      {openId && (
        <PhotoViewer
          photos={months.flatMap(month => month.photos)}
          photoId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
