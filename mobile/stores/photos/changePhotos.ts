import { movePhoto, type PhotoPlace } from '@dahlia/domain/photos/gallery';
import { find, type Garden } from '@dahlia/domain/records/view';
import { remove } from '@dahlia/domain/sync/edit';
import { t } from 'i18next';
import { saveWithUndo } from '../garden/saveEdit';
import { placeName } from './photoSubject';

const photosIn = (garden: Garden, ids: readonly string[]) =>
  ids.flatMap(id => find(garden, 'photo', id) ?? []);

export const movePhotos = (ids: readonly string[], place: PhotoPlace) =>
  saveWithUndo(garden => ({
    label: t('photos.saved', {
      count: ids.length,
      name: placeName(garden, place),
    }),
    changes: photosIn(garden, ids).map(photo => movePhoto(photo, place)),
  }));

export const deletePhotos = (ids: readonly string[]) =>
  saveWithUndo(garden => ({
    label: t('photos.deleted', { count: ids.length }),
    changes: photosIn(garden, ids).map(remove),
  }));
