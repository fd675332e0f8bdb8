import { t } from 'i18next';
import { marketService } from '@/services/market.service';
import { problemOf } from '@/services/problems';
import { queryClient } from '@/services/queryClient';
import { requireAccount } from './access';
import { syncNow } from './garden/openGarden';
import { askConfirm } from './questions';
import { showToast } from './toasts';

/** A sale also moves the stored count and the Library's "for sale" marks. */
export function refreshMarket(): Promise<void> {
  void syncNow();
  void queryClient.invalidateQueries({ queryKey: ['library'] });
  return queryClient.invalidateQueries({ queryKey: ['market'] });
}

/** Makes a change from a button, and says how it went. */
export async function changeMarket(
  change: () => Promise<unknown>,
  done?: string
): Promise<boolean> {
  try {
    await change();
    if (done) showToast(done);
    return true;
  } catch (error) {
    showToast(problemOf(error).message, { failed: true });
    return false;
  } finally {
    await refreshMarket();
  }
}

export const askToBlock = async (id: string, name: string): Promise<boolean> =>
  (await requireAccount()) &&
  (await askConfirm({
    title: t('safety.blockTitle', { name }),
    message: t('safety.blockMessage'),
    confirmLabel: t('safety.block'),
    danger: true,
  })) &&
  changeMarket(() => marketService.block(id), t('safety.blocked', { name }));
