import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestApi, type TestApi } from '../testing/testApi';
import { PRODUCTION } from '../testing/testServices';

const SCRIPT = `index-${'a1'.repeat(16)}.js`;
const webRoot = mkdtempSync(path.join(tmpdir(), 'dahlia-'));
let local: TestApi, lan: TestApi, production: TestApi;

beforeAll(async () => {
  for (const name of ['index.html', 'sw.js', SCRIPT])
    writeFileSync(path.join(webRoot, name), `${name}\n`.repeat(500));
  local = await startTestApi({ webRoot });
  lan = await startTestApi({ lan: true });
  production = await startTestApi({ env: PRODUCTION });
});
afterAll(async () => {
  await Promise.all([local.close(), lan.close(), production.close()]);
  rmSync(webRoot, { recursive: true });
});

const site = (api: TestApi, headers = {}) =>
  api.guest.request('/site', { headers });

describe('local mode', () => {
  test.each([
    [{ host: 'localhost:3000' }, 200, 200],
    [{ host: '[::1]:3000' }, 200, 200],
    [{ host: '192.168.1.20:3000' }, 403, 200],
    [{ host: 'dahlias.example' }, 403, 403],
    [{ host: '127.0.0.1.dahlias.example' }, 403, 403],
    [{ 'x-forwarded-for': '203.0.113.5' }, 403, 403],
    [{ forwarded: 'for=203.0.113.5' }, 403, 403],
  ])(
    'answers %j with %i, and %i with --lan',
    async (headers, plain, withLan) => {
      expect((await site(local, headers)).statusCode).toBe(plain);
      expect((await site(lan, headers)).statusCode).toBe(withLan);
    }
  );

  test("lets Metro's page call it, and no other site", async () => {
    const allowed = async (origin: string) =>
      (await site(local, { origin })).headers['access-control-allow-origin'];
    expect(await allowed('http://localhost:8081')).toBe(
      'http://localhost:8081'
    );
    expect(await allowed('http://localhost.dahlias.example')).toBeUndefined();
  });
});

test('the mode is told, and only production insists on HTTPS', async () => {
  const [plain, secure] = [
    await site(local),
    await site(production, { host: 'dahlias.example' }),
  ];
  expect([plain.json().mode, secure.json().mode]).toEqual([
    'local',
    'production',
  ]);
  expect(plain.headers['content-security-policy']).toContain(
    "default-src 'self'"
  );
  expect(plain.headers['content-security-policy']).not.toContain(
    'upgrade-insecure-requests'
  );
  expect(plain.headers['strict-transport-security']).toBeUndefined();
  expect(secure.headers['content-security-policy']).toContain(
    'upgrade-insecure-requests'
  );
  expect(secure.headers['strict-transport-security']).toContain('max-age');
  expect(secure.headers['cache-control']).toBe('no-store');
});

test('behind a proxy each caller has a rate limit of their own', async () => {
  let sent = 0;
  const ask = (forwardedFor: string, remoteAddress = '10.0.0.2') =>
    production.guest.request('/auth/code', {
      method: 'POST',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
      body: { email: `grower${++sent}@example.com` },
    });
  while (sent < 60) expect((await ask('203.0.113.5')).statusCode).toBe(200);

  const refused = await ask('198.51.100.1, 203.0.113.5');
  expect([refused.statusCode, refused.json().code]).toEqual([429, 'too_many']);
  expect(refused.headers['retry-after']).toBeDefined();
  expect((await ask('198.51.100.1', '203.0.113.5')).statusCode).toBe(429);
  expect((await ask('203.0.113.6')).statusCode).toBe(200);
});

describe('the web app', () => {
  test.each(['/', '/plants/42?year=2026'])(
    'opens at %s, always fresh',
    async url => {
      const reply = await local.app.inject(url);
      expect([reply.statusCode, reply.headers['cache-control']]).toEqual([
        200,
        'no-cache',
      ]);
      expect(reply.body).toContain('index.html');
    }
  );

  test('has its hashed files compressed and kept, but not its worker', async () => {
    const { headers } = await local.app.inject({
      url: `/${SCRIPT}`,
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect((await local.app.inject('/sw.js')).headers['cache-control']).toBe(
      'no-cache'
    );
  });

  test("sends the build's Brotli copy of a script, as it is", async () => {
    writeFileSync(
      path.join(webRoot, `${SCRIPT}.br`),
      brotliCompressSync('copy')
    );
    const { headers, rawPayload } = await local.app.inject({
      url: `/${SCRIPT}`,
      headers: { 'accept-encoding': 'gzip, br' },
    });
    expect(headers['content-type']).toContain('javascript');
    expect(headers['cache-control']).toContain('immutable');
    expect(brotliDecompressSync(rawPayload).toString()).toBe('copy');
  });

  test.each([
    '/api/nothing',
    '/api',
    '/old-chunk.js',
    '/%zz',
    '/a%00b.js',
    '/..%2fpackage.json',
  ])('is not the answer at %s', async url => {
    const reply = await local.app.inject(url);
    expect(String(reply.statusCode)).toMatch(/^4/);
    expect(Object.keys(reply.json())).toEqual(['code', 'message']);
  });
});

test('OpenAPI describes every route, and guests reach only theirs', async () => {
  const { paths } = (await local.guest.get('/openapi.json')).json();
  for (const { method, url, access } of local.app.routeAccess) {
    if (url !== '/api/openapi.json')
      expect(
        paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary,
        url
      ).toBeTruthy();
    const { statusCode } = await local.app.inject({ method, url });
    expect(statusCode === 401, url).toBe(
      access === 'user' || access === 'moderator'
    );
  }
});
