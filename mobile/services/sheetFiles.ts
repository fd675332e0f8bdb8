import { XLSX_TYPE } from '@dahlia/domain/sheets/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedSheet {
  name: string;
  size: number;
  /** What a multipart form takes as the file. */
  part: Blob;
}

/** Any file can be picked, since phones disagree on a CSV file's type. */
export async function pickSheet(): Promise<PickedSheet | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const { uri, name, size = 0 } = asset;
  // React Native's FormData streams a file that is described like this.
  const part = { uri, name: 'sheet', type: 'application/octet-stream' };
  return { name, size, part: part as unknown as Blob };
}

export async function shareWorkbook(
  bytes: ArrayBuffer,
  name: string
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, {
    mimeType: XLSX_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: name,
  });
}
