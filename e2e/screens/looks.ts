import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { barriersOn } from '../support/axe';
import { layoutFaults } from './layoutFaults';

interface Look {
  name: string;
  width: number;
  height: number;
  colorScheme?: 'dark';
  /** The browser's own setting, which the app follows as it does a phone's. */
  fontSize?: number;
}

const USUAL: Look = { name: 'light', width: 390, height: 844 };
const NARROW_DARK: Look = {
  name: '320',
  width: 320,
  height: 568,
  colorScheme: 'dark',
};
const LARGE_TEXT: Look = { ...USUAL, name: '200', fontSize: 32 };
const DESK: Look = { name: '1280', width: 1280, height: 800 };

/** Waits until the page has not changed for some frames. */
async function standStill(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stillFrames = 0;
    const watcher = new MutationObserver(() => (stillFrames = 0));
    watcher.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (stillFrames++ < 3) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });
}

async function wear(page: Page, look: Look): Promise<void> {
  const { width, height, colorScheme = 'light', fontSize = 16 } = look;
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', {
    fontSizes: { standard: fontSize },
  });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await expect(page.locator('html')).toHaveCSS('font-size', `${fontSize}px`);
  // As on coming back from the browser's settings.
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await standStill(page);
}

/** Checks what is in sight in every look. SCREEN_PICTURES names a folder for pictures. */
export async function inspect(page: Page, name: string): Promise<void> {
  const { SCREEN_PICTURES } = process.env;
  // A sheet keeps the shape that it opened in.
  const showsDesk =
    SCREEN_PICTURES && !(await page.getByRole('dialog').count());
  const looks = [NARROW_DARK, LARGE_TEXT, ...(showsDesk ? [DESK] : []), USUAL];
  for (const look of looks) {
    const where = `${name}, ${look.name}`;
    const check = expect.configure({ soft: true });
    await wear(page, look);
    await check.poll(() => page.evaluate(layoutFaults), where).toEqual([]);
    if (look === USUAL) check(await barriersOn(page), where).toEqual([]);
    // Only colors change in the dark.
    if (look === NARROW_DARK)
      check(await barriersOn(page, ['color-contrast']), where).toEqual([]);
    if (SCREEN_PICTURES) {
      const file = `${name.replace(/\W+/g, '-')}.${look.name}.png`;
      await page.screenshot({ path: path.join(SCREEN_PICTURES, file) });
    }
  }
}
