import { expect, type Page } from '@playwright/test';
import type { SharedClock } from './clock';
import { enterMailedCode, goOffline, goOnline, type Mailbox } from './signIn';
import { button, fillSheet } from './storage';

interface Surroundings {
  page: Page;
  server: Mailbox;
  clock: SharedClock;
  email: string;
  newPhone(): Promise<Page>;
}

const storedCount = (page: Page) =>
  page.getByRole('button', { name: /^\d+ tubers/ });

/** Run against the source, and again against the installed package. */
export async function doMainJob({
  page,
  server,
  clock,
  email,
  newPhone,
}: Surroundings) {
  await clock.set('2026-05-20T18:00:00Z');
  await page.goto('/');
  await page.getByLabel('Search the Library').fill('cafe');
  await expect(page.getByText(/^\d\d? variet/)).toBeVisible();
  await button(page, /^Café au Lait/)
    .first()
    .tap();
  await button(page, 'Add to garden').tap();
  await enterMailedCode(page, server, email);
  await expect(page).toHaveURL(/\/plants\//);
  await expect(
    page.getByRole('heading', { name: 'Café au Lait', level: 1 })
  ).toBeVisible();

  await page.getByRole('radio', { name: '2025' }).tap();
  await button(page, 'Add a planting').tap();
  await fillSheet(page, {
    Planted: '2025-05-17',
    'First bloom': '2025-08-13',
    'How many': 2,
    Source: 'Club sale',
  });
  await expect(page.getByText('88 days').first()).toBeVisible();

  await button(page, 'Log a dig').tap();
  await button(page, 'Join Garden+').tap();
  await expect(
    page.getByLabel('Tubers counted', { exact: true })
  ).toBeVisible();
  await goOffline(page);
  await fillSheet(page, { 'Tubers counted': 12 });
  await expect(storedCount(page)).toContainText('12 tubers');

  await page.getByRole('radio', { name: '2026' }).tap();
  await button(page, 'Add a planting').tap();
  await fillSheet(page, { 'How many': 4 });
  await expect(storedCount(page)).toContainText('8 tubers');

  await page.reload();
  await expect(storedCount(page)).toContainText('8 tubers');
  await page.getByRole('radio', { name: '2025' }).tap();
  await expect(page.getByText('88 days').first()).toBeVisible();
  await expect(button(page, /changes waiting to be sent/)).toBeVisible();

  await goOnline(page);
  await expect(button(page, /waiting to be sent/)).toBeHidden();
  const second = await newPhone();
  await second.goto('/garden');
  await button(second, 'Sign in').tap();
  await enterMailedCode(second, server, email);
  await button(second, /^Café au Lait/).tap();
  await expect(storedCount(second)).toContainText('8 tubers');
}
