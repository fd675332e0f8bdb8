import { plantName, seedlingName } from '@dahlia/domain/garden/plantFacts';
import { subjectAt, type PhotoPlace } from '@dahlia/domain/photos/gallery';
import type { Garden } from '@dahlia/domain/records/view';
import { t } from 'i18next';

/** The name of the plant or seedling, or else of the Gallery. */
export function placeName(garden: Garden, place: PhotoPlace): string {
  const subject = subjectAt(garden, place);
  if (!subject) return t('photos.gardenGallery');
  return subject.type === 'plant'
    ? plantName(garden, subject)
    : seedlingName(subject);
}
