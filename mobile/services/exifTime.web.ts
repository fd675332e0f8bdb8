import type { exifTimeOf as onPhone } from './exifTime';

/** In a browser the picker reads no EXIF. */
export const exifTimeOf: typeof onPhone = async ({ file }) => {
  if (!file) return undefined;
  const [{ load }, bytes] = await Promise.all([
    import('exifreader'),
    file.arrayBuffer(),
  ]);
  try {
    const tags = load(bytes);
    return (tags.DateTimeOriginal ?? tags.DateTimeDigitized)?.description;
  } catch {
    // It throws on a file without metadata, which may still be a good photo.
    return undefined;
  }
};
