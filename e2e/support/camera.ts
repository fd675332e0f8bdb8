import type { Page } from '@playwright/test';

export const photoTiles = (page: Page) =>
  page.getByRole('button', { name: /^Photo: / });

export const pressShutter = (page: Page) =>
  page.getByRole('button', { name: 'Take photo' }).click();

/** Taps Import photos, and picks files with these bytes. */
export async function importFiles(page: Page, ...files: Buffer[]) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import photos' }).click();
  await (
    await choosing
  ).setFiles(
    files.map((buffer, index) => ({
      name: `IMG_${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    }))
  );
}
