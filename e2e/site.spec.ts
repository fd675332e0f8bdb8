import { expect, test } from './support/fixtures';

test('the web app starts under its content security policy', async ({
  page,
}) => {
  const blocked: string[] = [];
  page.on('console', message => {
    if (message.text().includes('Content Security Policy'))
      blocked.push(message.text());
  });
  await page.goto('/');
  await expect(page.getByText('Library').first()).toBeVisible();
  expect(blocked).toEqual([]);
});

test('the page may use the camera', async ({ page }) => {
  await page.goto('/api/health');
  const tracks = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    return stream.getVideoTracks().length;
  });
  expect(tracks).toBe(1);
});

test("every browser keeps the server's time", async ({
  page,
  newPhone,
  clock,
  server,
}) => {
  const dayOn = (each = page) =>
    each.evaluate(() => new Date().toISOString().slice(0, 10));
  await page.goto('/api/health');
  expect(await dayOn()).toBe('2026-10-15');

  await clock.set('2031-05-01T16:00:00Z');
  expect(await dayOn()).toBe('2031-05-01');
  await page.reload();
  expect(await dayOn()).toBe('2031-05-01');
  expect(await dayOn(await newPhone())).toBe('2031-05-01');
  expect((await server.signIn()).user.createdAt).toMatch(/^2031-05-01/);
});
