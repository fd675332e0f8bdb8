import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Session } from '@dahlia/domain/accounts/signIn';
import { StandIn } from '@dahlia/server/payments/standIn/standIn';
import { systemClock } from '@dahlia/server/platform/clock';
import { scratchBucket } from '@dahlia/server/testing/testBucket';
import { scratchPostgres } from '@dahlia/server/testing/testDatabase';
import { PRODUCTION } from '@dahlia/server/testing/testServices';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { apiClient } from '../support/apiClient';
import { eventually, scratchFolder, spawnServer } from './serverProcess';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function startMailbox() {
  const received: { to: string; subject: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const subject = /^Subject: (.*)/m.exec(await text(stream))?.[1] ?? '';
      received.push({ to: envelope.rcptTo[0]?.address ?? '', subject });
      done();
    },
  });
  // A server that is killed leaves its connection hanging.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    subjectsTo: (email: string) =>
      received.filter(({ to }) => to === email).map(({ subject }) => subject),
    close: () => new Promise<void>(done => smtp.close(done)),
  };
}

/**
 * API processes in production mode, started at once on an empty database. They
 * share PostgreSQL, the bucket, a mail server and the processor's stand-in,
 * and no folder.
 */
export async function startCluster(postgresUrl: string, size: number) {
  const { folder, remove } = await scratchFolder();
  const database = await scratchPostgres(postgresUrl);
  const mailbox = await startMailbox();
  const processor = new StandIn(folder, systemClock);
  const settings = {
    ...PRODUCTION,
    ...(await scratchBucket()),
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    STRIPE_API_URL: `http://127.0.0.1:${(await processor.listen()).port}`,
    STRIPE_SECRET_KEY: processor.key,
    STRIPE_WEBHOOK_SECRET: processor.webhookSecret,
  };
  const servers = Array.from({ length: size }, (_, index) =>
    spawnServer({ ...settings, DATA_DIR: `${folder}/${index}` })
  );
  const sql = new pg.Client(database.url);

  async function close(): Promise<void> {
    await Promise.all(servers.map(server => server.kill()));
    await Promise.all([sql.end(), mailbox.close(), processor.close()]);
    await Promise.all([database.drop(), remove()]);
  }

  await sql.connect();
  const urls = await Promise.all(servers.map(server => server.url())).catch(
    error => close().then(() => Promise.reject(error))
  );

  // Each process hears of every event, as if the processor had sent it twice.
  processor.deliver = ({ body, signature }) =>
    Promise.all(
      urls.map(url =>
        fetch(`${url}/api/payments/webhook`, {
          method: 'POST',
          headers: { 'stripe-signature': signature },
          body,
        })
      )
    );

  let callers = 0;
  /** Someone on a network of their own. `on(n)` picks a process, in rotation. */
  function caller(token?: string) {
    const network = (++callers).toString(16);
    const headers = { 'x-forwarded-for': `2001:db8:${network}::1` };
    return (turn: number) =>
      apiClient(urls[turn % urls.length] ?? '', token, headers);
  }

  const codeFor = (email: string) =>
    eventually('a code', () => mailbox.subjectsTo(email)[0]?.slice(0, 6));

  /** Asks one process for the code, and gives it to the next. */
  async function signIn() {
    const email = `${randomUUID()}@example.com`;
    const guest = caller();
    await guest(0).post('/auth/code', { email });
    const code = await codeFor(email);
    const session = await guest(1).post<Session>('/auth/verify', {
      email,
      code,
    });
    return { ...session, on: caller(session.token) };
  }

  return {
    ...{ urls, sql, mailbox, processor, caller, codeFor, signIn, close },
    errors: () => servers.map(server => server.errors()).join(''),
  };
}
