import { readFileSync } from 'node:fs';
import type { Mapping } from '@dahlia/domain/sheets/protocol';
import type { TestClient } from '../../testing/testApi';

export const sampleSheet = (name: string): string =>
  readFileSync(new URL(name, import.meta.url), 'utf8');

export function sheetForm(
  file: string | Uint8Array,
  { mapping = {} as Mapping, dryRun = false } = {}
): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(file)]), 'sheet');
  form.append('mapping', JSON.stringify(mapping));
  form.append('dryRun', String(dryRun));
  return form;
}

export const sendSheet = (
  account: TestClient,
  ...sheet: Parameters<typeof sheetForm>
) => account.post('/import', sheetForm(...sheet));
