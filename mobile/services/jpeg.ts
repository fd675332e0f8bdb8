import {
  fittedWidth,
  notAPhoto,
  type PictureSize,
} from '@dahlia/domain/photos/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Any picture that the device can read, HEIC included, as a temporary JPEG:
 * upright, no larger than the server keeps, and without its metadata.
 */
export async function toJpeg(uri: string, size: PictureSize): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync().catch(() => {
    throw notAPhoto();
  });
  const width = fittedWidth(original, size);
  const fitted = await context.resize({ width }).renderAsync();
  try {
    const options = { format: SaveFormat.JPEG, compress: 0.85 };
    return (await fitted.saveAsync(options)).uri;
  } finally {
    for (const native of [fitted, original, context]) native.release();
  }
}
