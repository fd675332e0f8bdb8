import { pictureOf } from '@dahlia/domain/garden/plantFacts';
import {
  plainPicture,
  sidewaysPhoto,
} from '@dahlia/server/testing/testPictures';
import { expectAccessible } from './support/axe';
import { importFiles, photoTiles, pressShutter } from './support/camera';
import { expect, test } from './support/fixtures';
import { addRecord, gardenOnServer } from './support/garden';
import { uploadPictures } from './support/pictures';
import { goOffline, openSignedIn } from './support/signIn';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance check 4: a new plant shows its placeholder until a photo of it is taken', async ({
  page,
  account,
}) => {
  await openSignedIn(page, account, '/garden');
  await button(page, 'Find it in the Library').click();
  await page.getByRole('searchbox').fill('cornel');
  await button(page, 'Add Cornel').click();
  await expect(page.getByRole('status')).toContainText('Added Cornel');
  await button(page, 'Back').click();
  const tile = page.getByTestId('garden-tile');
  await tile.click();
  await button(page, 'Add a planting').click();
  const form = page.getByRole('dialog');
  await form.getByLabel('Planted', { exact: true }).fill('2026-05-10');
  await form.getByLabel('First bloom', { exact: true }).fill('2026-08-01');
  await button(form, 'Save').click();
  await expect(page.getByRole('main')).toContainText(
    /May 10, 2026.*Aug 1, 2026/
  );
  await button(page, 'Back').click();
  await expect(tile.locator('svg')).toBeVisible();
  await expect(tile.locator('img')).toHaveCount(0);

  await tile.click();
  await button(page, 'Add photo').click();
  await pressShutter(page);
  await expect(photoTiles(page)).toHaveCount(1);
  await expectAccessible(page);
  const taken = await photoTiles(page).locator('img').getAttribute('src');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(tile.locator('img').first()).toHaveAttribute('src', taken);
  await expect(tile.locator('svg')).toHaveCount(0);

  await button(page, 'Gallery').click();
  await expect(button(page, /^Photo: Cornel, Oct 15/)).toBeVisible();
  await expectAccessible(page);
  await photoTiles(page).click();
  await expectAccessible(page);
});

test('an import stands upright on the day it was taken, and can be moved, deleted and brought back', async ({
  page,
  server,
  account,
  newPhone,
}) => {
  const plantId = await addRecord(account, 'plant', { label: 'Ember' });
  await openSignedIn(page, account, '/camera');
  await pressShutter(page);
  const chooser = page.getByRole('dialog', { name: /Where does/ });
  await chooser.getByRole('searchbox').fill('emb');
  await chooser.getByRole('button', { name: /Ember/ }).click();
  await expect(page.getByRole('status')).toContainText('saved to Ember');

  await page.goto('/gallery');
  const late = await sidewaysPhoto('2025:09:30 23:30:00');
  await importFiles(page, late, Buffer.from('not a picture'));
  await expect(page.getByRole('status')).toContainText(
    'Saved 1 of 2. This file could not be read'
  );
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'October 2026',
    'September 2025',
  ]);

  await photoTiles(page).first().click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await page.keyboard.press('ArrowRight');
  await expect(viewer).toContainText('Sep 30, 2025');
  await expect(viewer.getByRole('img')).toHaveJSProperty('naturalWidth', 300);
  await button(viewer, 'Move').click();
  await page.getByRole('dialog').getByRole('button', { name: /Ember/ }).click();
  const imported = 'Photo: Ember, Sep 30, 2025';
  await button(page, imported).click();
  await button(viewer, 'Delete').click();
  await expect(photoTiles(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(button(page, imported).locator('img')).toBeVisible();
  await button(page, 'Select').click();
  for (const box of await page.getByRole('checkbox').all()) await box.click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('status')).toContainText('2 photos deleted');
  await button(page, 'Undo').click();
  await expect(photoTiles(page)).toHaveCount(2);

  const placed = async () =>
    (await gardenOnServer(server, account))
      .all('photo')
      .filter(({ fields }) => fields.mediaId && fields.plantId === plantId);
  await expect.poll(placed).toHaveLength(2);
  const garden = await gardenOnServer(server, account);
  expect(pictureOf(garden, garden.lookUp(plantId)).fields.takenOn).toBe(
    '2026-10-15'
  );

  const auckland = await newPhone({ timezoneId: 'Pacific/Auckland' });
  await openSignedIn(auckland, account, `/plants/${plantId}?year=2025`);
  await expect(photoTiles(auckland)).toHaveCount(1);
  await expect(button(auckland, imported).locator('img')).toHaveJSProperty(
    'naturalHeight',
    400
  );
});

test('a seedling is photographed from its page and from the Garden’s camera', async ({
  page,
  account,
}) => {
  const cross = { openPollinated: true, seedSource: 'Club seed' };
  const crossId = await addRecord(account, 'cross', cross);
  await addRecord(account, 'seedling', { crossId, code: '26-014' });
  await openSignedIn(page, account, '/garden');
  await button(page, 'Camera').click();
  await pressShutter(page);
  const chooser = page.getByRole('dialog', { name: /Where does/ });
  await chooser.getByRole('button', { name: /26-014/ }).click();
  await expect(page.getByRole('status')).toContainText('saved to 26-014');
  await button(page, 'Done').click();

  await page.getByTestId('garden-tile').click();
  await button(page, 'Add photo').click();
  await pressShutter(page);
  await button(page, 'Done').click();
  await expect(button(page, /^Photo: 26-014/)).toHaveCount(2);
});

test('a denied camera says why, and importing still works', async ({
  account,
  newPhone,
}) => {
  const page = await newPhone({ permissions: [] });
  await openSignedIn(page, account, '/camera');
  await expect(page.getByText('The camera is not allowed')).toBeVisible();
  await expect(page.getByText('this site’s settings')).toBeVisible();
  await importFiles(page, await plainPicture().toBuffer());
  await page.getByRole('button', { name: /^Garden gallery/ }).click();
  await expect(
    button(page, 'Photo: Garden gallery, Oct 15, 2026')
  ).toBeVisible();
});

test('pictures already seen show offline', async ({ page, account }) => {
  const [mediaId] = await uploadPictures(account, 1);
  await addRecord(account, 'photo', { mediaId });
  await openSignedIn(page, account, '/gallery');
  const picture = photoTiles(page).locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 640);
  await goOffline(page);
  await page.reload();
  await expect(picture).toHaveJSProperty('naturalWidth', 640);
});
