import type { Point } from '@dahlia/domain/map/geometry';
import type { Page } from '@playwright/test';

/** Real touches, which Playwright's own API can only tap with. */
export async function touchScreenOf(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[] = []
  ) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });

  const press = (...fingers: Point[]) => send('touchStart', fingers);
  const slide = (...fingers: Point[]) => send('touchMove', fingers);
  const lift = () => send('touchEnd');

  /** Presses at the first stop, passes the others and lifts at the last. */
  async function drag(start: Point, ...stops: Point[]) {
    await press(start);
    let from = start;
    for (const to of stops) {
      for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
        await slide({
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        });
      }
      from = to;
    }
    await lift();
  }

  return { press, slide, lift, drag, interrupt: () => send('touchCancel') };
}
