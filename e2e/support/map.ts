import type { Outline, Point } from '@dahlia/domain/map/geometry';
import { fitted, toScreen } from '@dahlia/domain/map/viewport';
import type { Page } from '@playwright/test';

export const rectangle = (width: number, height: number): Point[] => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

/** Shows the whole garden, and tells where a spot in meters is on the page. */
export async function showWholeMap(page: Page, corners: Outline) {
  const board = page.getByRole('img', { name: 'Garden map' });
  await board.locator('canvas').waitFor();
  await page.getByRole('button', { name: 'Show the whole garden' }).click();
  const box = await board.boundingBox();
  if (!box) throw new Error('The map is not showing.');
  const view = fitted(corners, box);
  const onPage = { ...view, x: view.x + box.x, y: view.y + box.y };
  return (x: number, y: number) => toScreen(onPage, { x, y });
}
