import { XLSX_TYPE } from '@dahlia/domain/sheets/protocol';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareWorkbook } from '@/services/sheetFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('acceptance check 11 on a phone: the newest workbook goes to the share sheet', async () => {
  const name = 'dahlia-garden-2026-10-15.xlsx';
  await shareWorkbook(Uint8Array.of(1, 2, 3).buffer, name);
  await shareWorkbook(Uint8Array.of(4, 5).buffer, name);

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const shared = new File(uri);
  expect([shared.name, mimeType]).toEqual([name, XLSX_TYPE]);
  expect([...(await shared.bytes())]).toEqual([4, 5]);
});
