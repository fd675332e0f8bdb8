import type { Day } from '@dahlia/domain/common/days';
import type {
  ImportReport,
  ImportStatus,
  Mapping,
  UndoReport,
} from '@dahlia/domain/sheets/protocol';
import { api } from './api';
import type { PickedSheet } from './sheetFiles';

const timeout = 10 * 60_000;

const sending =
  (dryRun: boolean) =>
  async (sheet: PickedSheet, mapping: Mapping, today: Day) => {
    const form = new FormData();
    form.append('mapping', JSON.stringify(mapping));
    form.append('file', sheet.part);
    const options = { timeout, params: { dryRun, today } };
    return (await api.postForm<ImportReport>('/import', form, options)).data;
  };

export const sheetsService = {
  preview: sending(true),
  apply: sending(false),
  status: async () => (await api.get<ImportStatus>('/import')).data,
  undo: async (importId: string) =>
    (await api.post<UndoReport>(`/import/${importId}/undo`, {}, { timeout }))
      .data,
  workbook: async (today: Day) =>
    (
      await api.get<ArrayBuffer>('/export', {
        timeout,
        params: { today },
        responseType: 'arraybuffer',
      })
    ).data,
};
