import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { SetupError } from '../platform/setupError';
import { BrokenArchive, readArchive } from './archive';
import { migrations } from './schema';

/** Raise it when the layout changes, and keep reading the earlier ones. */
export const FORMAT = 1;

export const MANIFEST = 'dahlia-backup.json';
export const LOCAL_KEY = 'local/signing-key';
export const LOCAL_PAYMENTS = 'local/practice-payments.json';
export const rowsName = (table: string, part: number) =>
  `tables/${table}/${part}.json.gz`;
export const pictureName = (fileKey: string) => `media/${fileKey}`;

export const tableOf = (name: string) =>
  /^tables\/(\w+)\/\d+\.json\.gz$/.exec(name)?.[1];
/** Strict, because the key becomes a path. */
export const fileKeyIn = (name: string) =>
  /^media\/([\w-]+\/[\w-]+\.\w+\.jpg)$/.exec(name)?.[1];

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.iso.datetime(),
  /** The last one applied to the database that it came from. */
  migration: z.string(),
  /** Tells whether a server has the same signing key, without giving it. */
  keyPrint: z.string(),
  /** Each table's columns. */
  tables: z.record(z.string(), z.array(z.string()).min(1)),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const keyPrintOf = (signingKey: Uint8Array): string =>
  createHmac('sha256', signingKey).update('backup').digest('hex').slice(0, 8);

const tooNew = (file: string) =>
  new SetupError(
    `${file} was made by a newer version of this program. Update it first. Nothing was changed.`
  );

function readManifest(file: string, bytes: Buffer): Manifest {
  const json = JSON.parse(bytes.toString());
  if (json?.format > FORMAT) throw tooNew(file);
  const manifest = manifestSchema.parse(json);
  if (!migrations().some(({ tag }) => tag === manifest.migration))
    throw tooNew(file);
  return manifest;
}

const isExpected = (name: string, { tables }: Manifest) =>
  Object.hasOwn(tables, tableOf(name) ?? '') ||
  fileKeyIn(name) !== undefined ||
  [LOCAL_KEY, LOCAL_PAYMENTS].includes(name);

/** Reads a backup to its end, and refuses in words one that is not sound. */
export async function checkBackup(file: string): Promise<Manifest> {
  let isOurs = false;
  let manifest: Manifest | undefined;
  try {
    for await (const { name, bytes } of readArchive(file)) {
      isOurs ||= name === MANIFEST;
      if (!isOurs || (manifest && !isExpected(name, manifest)))
        throw new BrokenArchive();
      manifest ??= readManifest(file, bytes);
    }
    if (manifest) return manifest;
  } catch (error) {
    if (error instanceof SetupError) throw error;
  }
  throw new SetupError(
    isOurs
      ? `${file} is cut short or damaged. Use another copy. Nothing was changed.`
      : `${file} is not a file made by the backup command. If it was compressed since, undo that first. Nothing was changed.`
  );
}
