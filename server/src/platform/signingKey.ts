import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from './settings';

/** Production's key is a setting; local mode makes one and keeps it. */
export async function loadSigningKey(settings: Settings): Promise<Uint8Array> {
  if (settings.SIGNING_KEY) return Buffer.from(settings.SIGNING_KEY);
  const file = path.join(settings.DATA_DIR, 'signing-key');
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    await writeFile(draft, randomBytes(32).toString('hex'), {
      mode: 0o600,
      flush: true,
    });
    await rename(draft, file);
  }
  return readFile(file);
}
