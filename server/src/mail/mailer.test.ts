import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../platform/clock';
import { startTestApi, type TestApi } from '../testing/testApi';
import { PRODUCTION } from '../testing/testServices';
import { Mailer } from './mailer';
import { queuedMail } from './tables';
import { mailTransport } from './transport';

let api: TestApi;
let received: string[];
let isDown: boolean;
const logged: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: (_address, _session, done) =>
    done(
      isDown
        ? Object.assign(new Error('Try later'), { responseCode: 451 })
        : null
    ),
  async onData(stream, _session, done) {
    received.push(await text(stream));
    done();
  },
});

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const write = (...parts) => logged.push(parts.join(' '));
  api = await startTestApi({
    env: {
      ...PRODUCTION,
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    },
    log: { info: write, error: write },
  });
});
afterAll(async () => {
  await api.close();
  smtp.close();
});
beforeEach(() => {
  received = [];
  isDown = false;
});

const message = { to: 'rose@example.com', subject: 'Listed', text: 'Hello' };
const queue = (fields = {}) =>
  api.db.transaction(tx =>
    api.services.mail.queue(tx, { ...message, ...fields })
  );

test('a code goes by SMTP with no sweep, and is never printed', async () => {
  await api.guest.post('/auth/code', { email: message.to });
  const source = await vi.waitUntil(() => received[0], { timeout: 20_000 });
  const [, code] = /^Subject: (\d{6}) /m.exec(source);
  expect(source).toContain('<no-reply@dahlias.example>');
  expect(logged.join()).not.toContain(code);
  expect(
    (await api.guest.post('/auth/verify', { email: message.to, code }))
      .statusCode
  ).toBe(200);
});

test('mail goes once its transaction commits, and only then', async () => {
  const failed = api.db.transaction(async tx => {
    await api.services.mail.queue(tx, { ...message, subject: 'Never' });
    tx.rollback();
  });
  await expect(failed).rejects.toThrow();
  await queue();
  await api.sweep('mail');
  expect(received).toEqual([expect.stringContaining('Subject: Listed')]);
});

test('a failed send waits, then is tried again', async () => {
  isDown = true;
  await queue();
  await api.sweep('mail');
  isDown = false;
  await api.sweep('mail');
  expect(received).toHaveLength(0);

  api.clock.advance(MINUTE_MS);
  await api.sweep('mail');
  expect(received).toHaveLength(1);
  expect(await api.db.$count(queuedMail)).toBe(0);
});

test('a code that could not be sent leaves the table when it expires', async () => {
  isDown = true;
  await api.guest.post('/auth/code', { email: 'late@example.com' });
  await api.sweep('mail');
  expect(await api.db.$count(queuedMail)).toBe(1);

  isDown = false;
  api.clock.advance(10 * MINUTE_MS);
  await api.sweep('mail');
  expect(received).toEqual([]);
  expect(await api.db.$count(queuedMail)).toBe(0);
});

test('two servers send each message once', async () => {
  const { db, clock, log, settings, mail } = api.services;
  for (const number of [1, 2, 3, 4, 5, 6])
    await queue({ subject: `Number ${number}` });
  await Promise.all([
    mail.deliver(),
    new Mailer(db, clock, log, mailTransport(settings)).deliver(),
  ]);
  expect(
    received
      .map(source => /Number (\d)/.exec(source)[1])
      .sort()
      .join('')
  ).toBe('123456');
});

test('a line break in a subject adds no header', async () => {
  await queue({ subject: 'Rose\r\nX-Added: yes' });
  await api.sweep('mail');
  expect(received[0]).not.toMatch(/^X-Added/m);
});
