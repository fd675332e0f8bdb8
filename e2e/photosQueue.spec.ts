import { randomUUID } from 'node:crypto';
import { removePicturesOf } from '@dahlia/server/media/pictures';
import { syncState } from '@dahlia/server/sync/tables';
import { plainPicture } from '@dahlia/server/testing/testPictures';
import { importFiles, photoTiles, pressShutter } from './support/camera';
import { expect, test } from './support/fixtures';
import { addRecord, gardenOnServer } from './support/garden';
import { goOffline, goOnline, openSignedIn } from './support/signIn';

const DAY = 86_400_000;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const queuedTiles = page => page.getByRole('button', { name: /, Queued$/ });

const uploadedOn = async (server, account) =>
  (await gardenOnServer(server, account))
    .all('photo')
    .filter(({ fields }) => fields.uploadState === 'uploaded');

/** Lists each upload that the server answered, from any tab. */
function watchUploads(page) {
  const statuses = [];
  page.context().on('response', reply => {
    if (reply.url().endsWith('/api/media')) statuses.push(reply.status());
  });
  return statuses;
}

const filesOnDevice = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('dahlia-pictures');
        opening.onsuccess = () => {
          const counting = opening.result
            .transaction('pictures')
            .objectStore('pictures')
            .count();
          counting.onsuccess = () => resolve(counting.result);
        };
      })
  );

test('acceptance check 12: in airplane mode a photo is queued, and uploads on reconnect', async ({
  page,
  server,
  account,
}) => {
  await openSignedIn(page, account, '/gallery');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await goOffline(page);
  await button(page, 'Camera').click();
  await pressShutter(page);
  await page.getByRole('button', { name: /^Garden gallery/ }).click();
  await button(page, 'Done').click();
  await expect(page.getByText('1 photo waiting to upload')).toBeVisible();

  await queuedTiles(page).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No photos yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(queuedTiles(page).locator('img')).toBeVisible();
  expect(await uploadedOn(server, account)).toEqual([]);

  await goOnline(page);
  await expect.poll(() => uploadedOn(server, account)).toHaveLength(1);
  await expect(queuedTiles(page)).toHaveCount(0);
  await expect(photoTiles(page)).toHaveCount(1);
});

test('photos taken offline outlast a restart and a failed upload, and two tabs send each once', async ({
  page,
  context,
  server,
  account,
}) => {
  const crossId = await addRecord(account, 'cross', {
    openPollinated: true,
    seedSource: 'Club seed',
  });
  const seedlingId = await addRecord(account, 'seedling', {
    crossId,
    code: '26-001',
  });
  await openSignedIn(page, account, `/camera?seedlingId=${seedlingId}`);
  await expect(page.getByRole('main').getByText('26-001')).toBeVisible();
  await goOffline(page);
  for (const count of [1, 2]) {
    await pressShutter(page);
    await expect(queuedTiles(page)).toHaveCount(count);
  }
  await page.goto('/gallery');
  await expect(queuedTiles(page).locator('img')).toHaveCount(2);
  const otherTab = await context.newPage();
  await otherTab.goto('/gallery');
  await expect(queuedTiles(otherTab)).toHaveCount(2);

  const uploads = watchUploads(page);
  let [tries, isFailing] = [0, true];
  await context.route('**/api/media', route =>
    ++tries > 1 && isFailing ? route.abort() : route.continue()
  );
  await goOnline(page);
  await expect(page.getByText('1 photo waiting to upload')).toBeVisible();
  await expect(button(page, 'Retry upload')).toBeVisible();
  await button(page, 'Retry upload').click();
  isFailing = false;
  await otherTab.reload();

  await expect.poll(() => uploadedOn(server, account)).toHaveLength(2);
  for (const tab of [page, otherTab])
    await expect(queuedTiles(tab)).toHaveCount(0);
  expect(uploads).toEqual([200, 200]);
  const garden = await gardenOnServer(server, account);
  expect(garden.referrers(seedlingId)).toHaveLength(2);
});

test('a refused photo says why and holds up nothing; a sent one stays 30 days, for a restored server', async ({
  page,
  context,
  server,
  account,
  clock,
}) => {
  const uploads = watchUploads(page);
  const json = { code: 'too_large', message: 'A photo can be at most 25 MB.' };
  await context.route(
    '**/api/media',
    route => route.fulfill({ status: 413, json }),
    { times: 1 }
  );
  await openSignedIn(page, account, '/gallery');
  await importFiles(
    page,
    await plainPicture(1).toBuffer(),
    await plainPicture(2).toBuffer()
  );
  await expect.poll(() => uploadedOn(server, account)).toHaveLength(1);
  await page.reload();
  await button(page, '1 change needs attention').click();
  await expect(page.getByRole('main').getByText('25 MB')).toBeVisible();
  expect(uploads).toEqual([413, 200]);
  await button(page, 'Try again').click();
  await expect.poll(() => uploadedOn(server, account)).toHaveLength(2);

  await removePicturesOf(server.services, account.user.id);
  await server.services.db.update(syncState).set({ epoch: randomUUID() });
  await clock.advance(29 * DAY);
  await page.reload();
  await expect.poll(() => uploads).toEqual([413, 200, 200, 200, 200]);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await filesOnDevice(page)).toBe(4);

  await clock.advance(2 * DAY);
  await expect(async () => {
    await page.reload();
    await expect.poll(() => filesOnDevice(page), { timeout: 3000 }).toBe(2);
  }).toPass();
  await goOffline(page);
  await page.goto('/gallery');
  await expect(photoTiles(page).locator('img')).toHaveCount(2);
});
