import type { Page } from '@playwright/test';

/** How many times the screen was really touched while a job was done. */
export async function countTaps(
  page: Page,
  job: () => Promise<unknown>
): Promise<number> {
  await page.evaluate(`{
    window.taps = 0;
    window.countTap ??= () => window.taps++;
    addEventListener('pointerdown', window.countTap, true);
  }`);
  await job();
  return page.evaluate('window.taps');
}
