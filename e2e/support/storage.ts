import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const countRow = (page: Page, name: string) =>
  page.getByTestId('count-row').filter({ hasText: name, visible: true });

/** Taps a number on the keypad, then one of the keys beside it. */
export async function enterCount(page: Page, count: number, key = 'Next') {
  for (const digit of `${count}`) await button(page, digit).tap();
  await button(page, key).tap();
}

/** Fills the open sheet: a text goes in its field, and `true` picks a chip. */
export async function fillSheet(
  page: Page,
  fields: Record<string, string | number | true>,
  submit = 'Save'
) {
  const sheet = page.getByRole('dialog');
  for (const [name, value] of Object.entries(fields)) {
    if (value === true) {
      await sheet.getByRole('radio', { name, exact: true }).click();
    } else await sheet.getByLabel(name, { exact: true }).fill(`${value}`);
  }
  await sheet.getByRole('button', { name: submit, exact: true }).click();
  await sheet.waitFor({ state: 'hidden' });
}
