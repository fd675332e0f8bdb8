import { DAY_MS } from '../common/durations';
import { Refusal } from '../common/refusal';

export const PICTURE_SIZES = ['thumb', 'full'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

/** In pixels: the longer side of a kept photo, and a thumbnail's shorter. */
export const FULL_SIDE = 2560;
export const THUMB_SIDE = 480;

/** How long the server keeps an unused picture, and a phone a sent one. */
export const PICTURE_KEEP_MS = 30 * DAY_MS;

export const notAPhoto = () =>
  new Refusal(
    'unsupported_type',
    'This file could not be read as a photo. Use a JPEG, PNG or WebP.',
    'file'
  );

/** The width of a picture made to fit a size. It is never enlarged. */
export function fittedWidth(
  { width, height }: { width: number; height: number },
  size: PictureSize
): number {
  const scale = Math.min(
    1,
    FULL_SIDE / Math.max(width, height),
    size === 'thumb' ? THUMB_SIDE / Math.min(width, height) : 1
  );
  return Math.max(1, Math.round(width * scale));
}
