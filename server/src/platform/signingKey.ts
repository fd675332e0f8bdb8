import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from './settings';

const keyFileOf = ({ DATA_DIR }: Settings) =>
  path.join(DATA_DIR, 'signing-key');

export async function saveSigningKey(
  settings: Settings,
  key: string | Uint8Array
): Promise<void> {
  const draft = `${keyFileOf(settings)}.${process.pid}`;
  await writeFile(draft, key, { mode: 0o600, flush: true });
  await rename(draft, keyFileOf(settings));
}

/** Production's key is a setting; local mode makes one and keeps it. */
export async function loadSigningKey(settings: Settings): Promise<Uint8Array> {
  if (settings.SIGNING_KEY) return Buffer.from(settings.SIGNING_KEY);
  const file = keyFileOf(settings);
  if (!existsSync(file))
    await saveSigningKey(settings, randomBytes(32).toString('hex'));
  return readFile(file);
}
