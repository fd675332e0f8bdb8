import { Refusal } from '@dahlia/domain/common/refusal';
import { workbookName } from '@dahlia/domain/sheets/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareWorkbook } from '@/services/sheetFiles';
import { sheetsService } from '@/services/sheets.service';
import { requireMembership } from '@/stores/access';
import { useGardenState } from '@/stores/garden/gardenState';
import { syncNow } from '@/stores/garden/openGarden';
import { useToday } from './useToday';

/** Sends unsent edits, then fetches and shares the workbook. Gives its name. */
export function useWorkbookExport() {
  const { t } = useTranslation();
  const today = useToday();
  return useMutation({
    mutationFn: async () => {
      if (!(await requireMembership(t('sheets.exportReason')))) return null;
      await syncNow();
      if (useGardenState.getState().unsent > 0)
        throw new Refusal('unsent', t('sheets.unsent'));
      const name = workbookName(today);
      await shareWorkbook(await sheetsService.workbook(today), name);
      return name;
    },
  });
}
