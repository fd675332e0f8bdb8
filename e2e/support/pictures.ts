import { pictureForm, plainPicture } from '@dahlia/server/testing/testPictures';
import type { Account } from './server';

export async function uploadBytes(account: Account, bytes: Uint8Array) {
  const form = pictureForm(bytes);
  return (await account.post<{ mediaId: string }>('/media', form)).mediaId;
}

/** Uploads plain pictures of different colors. `sampleGrower` takes it as is. */
export const uploadPictures = (account: Account, count = 8) =>
  Promise.all(
    Array.from({ length: count }, async (_, shade) =>
      uploadBytes(account, await plainPicture(shade, 800, 600).toBuffer())
    )
  );
