import type { Photo } from '@dahlia/domain/records/record';
import { find } from '@dahlia/domain/records/view';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGarden } from '@/hooks/useGarden';
import { formatDay } from '@/locales/format';
import { deletePhotos, movePhotos } from '@/stores/photos/changePhotos';
import { photoDayOf } from '@/stores/photos/photoDay';
import { placeName } from '@/stores/photos/photoSubject';
import { PhotoPlaceChooser } from './PhotoPlaceChooser';
import { PictureViewer } from './PictureViewer';
import { StageButton } from './StageButton';

interface Props {
  photos: readonly Photo[];
  /** The photo that was tapped. */
  photoId: string;
  onClose: () => void;
}

/** The grower's own photos at full screen, to look at, move or delete. */
export function PhotoViewer({ photos, photoId, onClose }: Props) {
  const { t } = useTranslation();
  const garden = useGarden();
  const [movingId, setMovingId] = useState<string>();
  // The order is fixed on opening, so that a sync cannot turn the page.
  const [order] = useState(photos);
  const pictures = useMemo(
    () =>
      order.map(opened => {
        const photo = find(garden, 'photo', opened.id) ?? opened;
        return { photo, photoId: photo.id, mediaId: photo.fields.mediaId };
      }),
    [garden, order]
  );

  if (movingId) {
    return (
      <PhotoPlaceChooser
        open
        title={t('photos.moveTitle', { count: 1 })}
        onClose={onClose}
        onChoose={place => movePhotos([movingId], place)}
      />
    );
  }
  return (
    <PictureViewer
      pictures={pictures}
      index={Math.max(
        0,
        order.findIndex(({ id }) => id === photoId)
      )}
      onClose={onClose}
      captionOf={({ photo }) => ({
        title: placeName(garden, photo.fields),
        detail: [
          formatDay(photoDayOf(photo)),
          ...(photo.fields.mediaId ? [] : [t('photos.notUploaded')]),
        ].join(' · '),
      })}
      actionsOf={({ photo }) => (
        <>
          <StageButton
            showsLabel
            icon="swap-horizontal"
            label={t('photos.move')}
            onPress={() => setMovingId(photo.id)}
          />
          <StageButton
            showsLabel
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => {
              onClose();
              return deletePhotos([photo.id]);
            }}
          />
        </>
      )}
    />
  );
}
