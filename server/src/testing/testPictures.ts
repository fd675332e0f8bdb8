import sharp, { type Sharp } from 'sharp';
import type { TestClient } from './testApi';

/** A plain picture, whose bytes differ with `shade`. */
export const plainPicture = (shade = 0, width = 400, height = 300): Sharp =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: 200, g: (shade * 37) % 256, b: (shade * 101) % 256 },
    },
  }).jpeg();

/** 400 × 300 and stored on its side, with a place and a local time. */
export const sidewaysPhoto = (takenAt = '2025:09:14 23:30:00') =>
  plainPicture(7)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: takenAt },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' },
    })
    .toBuffer();

export function pictureForm(bytes: Uint8Array, field = 'file'): FormData {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

export const sendPicture = (account: TestClient, bytes: Uint8Array) =>
  account.post('/media', pictureForm(bytes));

/** Uploads a plain picture, and gives its id. */
export async function uploadPicture(account: TestClient, shade = 0) {
  const bytes = await plainPicture(shade).toBuffer();
  const reply = await sendPicture(account, bytes);
  if (reply.statusCode !== 200) throw new Error(reply.body);
  return reply.json<{ mediaId: string }>().mediaId;
}
