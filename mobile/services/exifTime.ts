import type { ImagePickerAsset } from 'expo-image-picker';

/** When a picked photo says it was taken, as its camera wrote it. */
export const exifTimeOf = async ({
  exif,
}: ImagePickerAsset): Promise<unknown> =>
  exif?.DateTimeOriginal ?? exif?.DateTimeDigitized;
