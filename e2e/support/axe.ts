import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The serious barriers to access on the screen in sight, by all rules or some. */
export async function barriersOn(page: Page, rules?: string[]) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: rules })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await barriersOn(page), `barriers at ${page.url()}`).toEqual([]);
}
