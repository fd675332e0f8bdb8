import { fittedWidth, notAPhoto } from '@dahlia/domain/photos/media';
import type { toJpeg as onPhone } from './jpeg';

/** Expo's manipulator makes a PNG on the way, which takes seconds in a browser. */
export const toJpeg: typeof onPhone = async (uri, size) => {
  const file = await (await fetch(uri)).blob();
  const original = await createImageBitmap(file).catch(() => {
    throw notAPhoto();
  });
  const width = fittedWidth(original, size);
  const height = Math.ceil((original.height * width) / original.width);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })
  );
};
