import { LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import {
  FULL_SIDE,
  notAPhoto,
  type PictureSize,
  THUMB_SIDE,
} from '@dahlia/domain/photos/media';
import sharp from 'sharp';

/** sharp also draws SVG, which is a program more than a photo. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

function unreadable(): never {
  throw notAPhoto();
}

/** Upright JPEGs in sRGB, with none of the upload's GPS or other metadata. */
export async function encodePicture(
  upload: Buffer
): Promise<Record<PictureSize, Buffer>> {
  if (upload.length === 0) unreadable();
  const { format, width, height } = await sharp(upload, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > LIMITS.photoPixels)
    throw new Refusal(
      'too_large',
      `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`,
      'file'
    );

  // Many cameras write files that draw warnings, yet decode whole.
  const full = await sharp(upload, { failOn: 'error', autoOrient: true })
    .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(unreadable);
  const thumb = await sharp(full)
    .resize(THUMB_SIDE, THUMB_SIDE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { full, thumb };
}
