import { libraryPictures } from '../contributions/photos';
import { marketPhotos } from '../market/mediaUse';
import { gardenPhotos } from './gardenPhotos';
import type { MediaUse } from './mediaUse';

/** Every feature that holds pictures. One left out loses them to the sweep. */
// prettier-ignore
export const MEDIA_USES: MediaUse[] = [
  gardenPhotos,
  libraryPictures,
  marketPhotos,
];
