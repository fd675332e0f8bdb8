import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_EMAIL } from '@dahlia/domain/accounts/sample';
import { sheetForm } from '@dahlia/server/sheets/testing/sheetCalls';
import { test as base, expect } from '@playwright/test';
import { openPhone } from '../support/browser';
import { SharedClock } from '../support/clock';
import { doMainJob } from '../support/mainJob';
import { install } from './installation';

const test = base.extend({
  installed: [
    async ({}, use) => {
      const installed = await install();
      await use(installed);
      await installed.remove();
    },
    { scope: 'worker', timeout: 900_000 },
  ],
  async serve({ installed }, use) {
    const servers = [];
    await use(async (...how) => {
      servers.push(await installed.serve(...how));
      return servers.at(-1);
    });
    await Promise.all(servers.map(server => server.stop()));
  },
});

test('it brings the whole web app, and no build tools', ({ installed }) => {
  const modules = path.join(installed.folder, 'node_modules');
  expect(
    readdirSync(modules).filter(name =>
      /^@?(expo|metro|react|tsx|esbuild|typescript|babel)\b/.test(name)
    )
  ).toEqual([]);

  const web = path.join(modules, 'dahlia-grower-companion/mobile/dist');
  const worker = readFileSync(path.join(web, 'sw.js'), 'utf8');
  const kept = [...worker.matchAll(/url:"(.+?)"/g)].map(([, file]) => file);
  expect(kept).toContainEqual(expect.stringMatching(/\.ttf$/));
  expect(kept.filter(file => !existsSync(path.join(web, file)))).toEqual([]);
  expect(readdirSync(web, { recursive: true })).toContainEqual(
    expect.stringMatching(/\.wasm$/)
  );
});

test('npx dahlia serves the app, where the main job runs', async ({
  installed,
  serve,
  browser,
}) => {
  const server = { ...(await serve()), clock: new SharedClock() };
  const errors = [];
  const newPhone = async () =>
    (await openPhone(browser, server)).on('pageerror', error =>
      errors.push(error)
    );

  await doMainJob({
    page: await newPhone(),
    server,
    clock: server.clock,
    email: 'rose@example.com',
    newPhone,
  });
  expect(errors).toEqual([]);
  expect(readdirSync(path.join(installed.folder, 'data'))).toContain(
    'database'
  );
});

test('the commands are the same program, and a workbook goes out and in', async ({
  installed: { folder, run },
  serve,
}) => {
  const email = 'iris@example.com';
  writeFileSync(path.join(folder, 'list.csv'), 'name,form\nPacked Row,ball\n');
  expect(await run(['library', 'import', 'list.csv'])).toMatch(/^1 added/);
  expect(await run(['moderator', 'add', email])).toContain('is a moderator');

  const server = await serve(['--demo']);
  const { token } = await server.signIn(SAMPLE_EMAIL);
  const reply = await fetch(`${server.url}/api/export`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const workbook = new Uint8Array(await reply.arrayBuffer());
  const iris = await server.signIn(email);
  await iris.post('/membership/receipt', { store: 'local', receipt: 'any' });
  const { added } = await iris.post('/import', sheetForm(workbook));
  expect(added.plant).toBeGreaterThanOrEqual(80);
  expect(iris.user.role).toBe('moderator');
  expect(await iris.get('/varieties', { q: 'packed row' })).toMatchObject({
    count: 1,
  });

  await server.stop();
  await run(['backup', 'backup.tgz']);
  const elsewhere = { DATA_DIR: 'restored' };
  await run(['restore', 'backup.tgz'], elsewhere);
  const restored = await (await serve([], elsewhere)).signIn(email);
  const { records } = await restored.get('/sync/records');
  expect(records.filter(({ type }) => type === 'plant')).toHaveLength(
    added.plant
  );
});
