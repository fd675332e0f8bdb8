import { notAPhoto } from '@dahlia/domain/photos/media';
import { readExifTime, type WallTime } from '@dahlia/domain/photos/takenAt';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { exifTimeOf } from './exifTime';

/** A picture fresh from the camera or the picker, at a temporary address. */
export interface Shot {
  uri: string;
  /** Left out, it was taken now. */
  taken?: WallTime;
}

/** Opens the system's picker, which needs no permission. Empty if canceled. */
export async function pickShots(most?: number): Promise<Shot[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most !== 1,
    selectionLimit: most,
    exif: true,
  }).catch(() => {
    throw notAPhoto();
  });
  const shots: Shot[] = [];
  for (const asset of (assets ?? []).slice(0, most)) {
    const taken = readExifTime(await exifTimeOf(asset));
    shots.push({ uri: asset.uri, taken });
  }
  return shots;
}
