import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Session } from '@dahlia/domain/accounts/signIn';
import { apiClient } from '../support/apiClient';

const MAIN = fileURLToPath(
  new URL('../../server/src/main.ts', import.meta.url)
);
const PATIENCE_MS = 100_000;

export type ServerProcess = ReturnType<typeof spawnServer>;

/** Asks until there is an answer. */
export async function eventually<Value>(
  what: string,
  ask: () => Value | Promise<Value>
): Promise<NonNullable<Value>> {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end;) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(20);
  }
  throw new Error(`Waited in vain for ${what}.`);
}

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'dahlia-'));
  return { folder, remove: () => rm(folder, { recursive: true, force: true }) };
}

/**
 * The `dahlia` command in a process of its own, with these settings alone.
 * `capBytes` is RLIMIT_DATA, which Linux holds against all writable private
 * memory: heaps, buffers, WebAssembly, thread stacks and native libraries.
 */
export function spawnServer(
  settings: Record<string, string>,
  { capBytes }: { capBytes?: number } = {}
) {
  const { PATH, TMPDIR, TEMP, SystemRoot } = process.env;
  const [program = '', ...words] = [
    ...(capBytes ? ['prlimit', `--data=${capBytes}`] : []),
    ...[process.execPath, '--import', 'tsx', MAIN],
  ];
  const child = spawn(program, words, {
    env: { PATH, TMPDIR, TEMP, SystemRoot, PORT: '0', ...settings },
  });
  const closed = once(child, 'close');
  let output = '';
  let errors = '';
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (errors += text));

  const printed = (pattern: RegExp) =>
    eventually(`the server to print ${pattern}`, () => {
      if (child.exitCode !== null || child.signalCode)
        throw new Error(`The server has stopped.\n${errors}`);
      return pattern.exec(output)?.[1];
    });
  const url = () => printed(/running at (\S+)\n/);

  return {
    pid: child.pid,
    /** Resolves once it answers. */
    url,
    errors: () => errors,

    /** A new account. Only local mode prints the code. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const guest = apiClient(await url());
      await guest.post('/auth/code', { email });
      const code = await printed(new RegExp(`for ${email}: (\\d+)\\n`));
      const session = await guest.post<Session>('/auth/verify', {
        email,
        code,
      });
      return { ...apiClient(await url(), session.token), ...session };
    },

    async kill(): Promise<void> {
      child.kill('SIGKILL');
      await closed;
    },
  };
}

export const fetchPicture = (url: string, token: string, path: string) =>
  fetch(`${url}/api/media/${path}`, {
    headers: { authorization: `Bearer ${token}` },
  });
