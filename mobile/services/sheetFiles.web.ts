import { XLSX_TYPE } from '@dahlia/domain/sheets/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedSheet } from './sheetFiles';

const DOWNLOAD_MS = 60_000;

export async function pickSheet(): Promise<PickedSheet | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  // A copy, since a browser refuses to send a file that was saved again since.
  const part = new Blob([await file.arrayBuffer()]);
  return { name: file.name, size: file.size, part };
}

export async function shareWorkbook(
  bytes: ArrayBuffer,
  name: string
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: XLSX_TYPE }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
}
