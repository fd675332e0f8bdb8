import { randomUUID } from 'node:crypto';
import { LIMITS } from '@dahlia/domain/common/limits';
import { add } from '@dahlia/domain/sync/edit';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY_MS } from '../platform/clock';
import { startTestApi, type TestApi } from '../testing/testApi';
import { storedFiles } from '../testing/testBucket';
import { saveChanges } from '../testing/testEdits';
import {
  pictureForm,
  plainPicture,
  sendPicture,
  sidewaysPhoto,
  uploadPicture,
} from '../testing/testPictures';
import { removePicturesOf, requireOwnPictures } from './pictures';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());

const filesOf = ({ user }) => storedFiles(api.services.settings, user.id);

it('keeps a sideways photo upright, with no place or other metadata', async () => {
  const grower = await api.signIn();
  const upload = await sidewaysPhoto();
  expect(await sharp(upload).metadata()).toMatchObject({ orientation: 6 });
  const { mediaId } = (await sendPicture(grower, upload)).json();

  for (const size of ['full', 'thumb']) {
    const reply = await grower.get(`/media/${mediaId}`, { size });
    expect(reply.headers['content-type']).toBe('image/jpeg');
    const { width, height, exif, xmp } = await sharp(
      reply.rawPayload
    ).metadata();
    expect([width, height, exif, xmp]).toEqual([
      300,
      400,
      undefined,
      undefined,
    ]);
  }
  expect(await filesOf(grower)).toHaveLength(2);
});

it('shrinks a large picture, and makes its thumbnail', async () => {
  const grower = await api.signIn();
  const upload = await plainPicture(1, 4000, 3000).png().toBuffer();
  const { mediaId } = (await sendPicture(grower, upload)).json();
  const measure = async query =>
    sharp((await grower.get(`/media/${mediaId}`, query)).rawPayload).metadata();
  expect(await measure({})).toMatchObject({ width: 2560, format: 'jpeg' });
  expect(await measure({ size: 'thumb' })).toMatchObject({ height: 480 });
});

it('gives the same bytes one id for each owner, and shows it to nobody else', async () => {
  const [grower, other] = [await api.signIn(), await api.signIn()];
  const moderator = await api.makeModerator(await api.signIn());
  const [id, again] = await Promise.all([
    uploadPicture(grower),
    uploadPicture(grower),
  ]);
  expect([again, await uploadPicture(grower)]).toEqual([id, id]);
  expect(await filesOf(grower)).toHaveLength(2);
  expect(await uploadPicture(other)).not.toBe(id);
  await saveChanges(grower, add('photo', randomUUID(), { mediaId: id }));

  for (const viewer of [other, moderator, api.guest])
    expect((await viewer.get(`/media/${id}`)).statusCode).toBe(404);
  await expect(requireOwnPictures(api.db, other.user.id, [id])).rejects.toThrow(
    'could not be found'
  );
  await requireOwnPictures(api.db, grower.user.id, [id, id]);
});

it('refuses what is not a whole photo within the limits, and keeps nothing', async () => {
  const grower = await api.signIn();
  const jpeg = await plainPicture(2, 1200, 900).toBuffer();
  const vast = Buffer.from(jpeg);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(10_001, frame + 5);
  vast.writeUInt16BE(10_000, frame + 7);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const [bytes, status, words] of [
    [Buffer.alloc(0), 415, 'could not be read'],
    [Buffer.from('name,form'), 415, 'could not be read'],
    [Buffer.from(svg), 415, 'could not be read'],
    [jpeg.subarray(0, jpeg.length / 2), 415, 'could not be read'],
    [vast, 413, '100 megapixels'],
    [Buffer.alloc(LIMITS.photoBytes + 1), 413, '25 MB'],
  ]) {
    const reply = await sendPicture(grower, bytes);
    expect([reply.statusCode, reply.json().message]).toEqual([
      status,
      expect.stringContaining(words),
    ]);
  }
  for (const body of [{}, pictureForm(jpeg, 'photo')])
    expect((await grower.post('/media', body)).statusCode).toBe(422);
  expect((await sendPicture(api.guest, jpeg)).statusCode).toBe(401);
  expect(await filesOf(grower)).toEqual([]);
});

it('removes a picture 30 days after its last use', async () => {
  const grower = await api.signIn();
  const [kept, dropped, stray] = await Promise.all(
    [1, 2, 3].map(shade => uploadPicture(grower, shade))
  );
  const photo = add('photo', randomUUID(), { mediaId: dropped });
  await saveChanges(
    grower,
    photo,
    add('photo', randomUUID(), { mediaId: kept })
  );
  const statusesAfter = async days => {
    await api.sweep('pictures');
    api.clock.advance(days * DAY_MS);
    await api.sweep('pictures');
    const replies = await Promise.all(
      [kept, dropped, stray].map(id => grower.get(`/media/${id}`))
    );
    return replies.map(reply => reply.statusCode);
  };

  expect(await statusesAfter(29)).toEqual([200, 200, 200]);
  await saveChanges(grower, { type: 'photo', id: photo.id, deleted: true });
  expect(await statusesAfter(29)).toEqual([200, 200, 404]);
  expect(await statusesAfter(1)).toEqual([200, 404, 404]);
  expect(await filesOf(grower)).toHaveLength(2);
});

it("removes one account's files, and takes a lost file again", async () => {
  const [grower, other] = [await api.signIn(), await api.signIn()];
  const id = await uploadPicture(grower);
  await uploadPicture(other);
  await removePicturesOf(api.services, grower.user.id);
  expect(await filesOf(grower)).toEqual([]);
  expect(await filesOf(other)).toHaveLength(2);

  expect(await uploadPicture(grower)).toBe(id);
  expect((await grower.get(`/media/${id}`)).statusCode).toBe(200);
});
