import { LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import {
  FULL_SIDE,
  notAPhoto,
  type PictureSize,
  THUMB_SIDE,
} from '@dahlia/domain/photos/media';
import sharp from 'sharp';
import { asLargeJob } from '../platform/largeJobs';

/** sharp also draws SVG, which is a program more than a photo. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

/** A progressive file is decoded whole, at up to 8 bytes a pixel. */
const LARGE_PIXELS = 13_000_000;

// No upload is read twice, and a cached decoder keeps all its memory.
sharp.cache(false);

function unreadable(error?: Error): never {
  // That is no fault of the photo, and the phone will send it again.
  if (error && /(insufficient|out of) memory/i.test(error.message)) throw error;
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
  const shrink = () =>
    sharp(upload, { failOn: 'error', autoOrient: true })
      .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch(unreadable);
  const full = await (width * height > LARGE_PIXELS
    ? asLargeJob(shrink)
    : shrink());
  const thumb = await sharp(full)
    .resize(THUMB_SIDE, THUMB_SIDE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { full, thumb };
}
