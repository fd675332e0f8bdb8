import { existsSync } from 'node:fs';
import path from 'node:path';

/** A file under REAL_DATA_DIR, which holds data that is not ours to commit. */
export function realDataFile(name: string): string | undefined {
  const folder = process.env.REAL_DATA_DIR;
  const file = folder && path.resolve(folder, name);
  return file && existsSync(file) ? file : undefined;
}
