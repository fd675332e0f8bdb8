import { t } from 'i18next';
import { accountService } from '@/services/account.service';
import { deviceStore } from '@/services/deviceStore';
import { tabs } from '@/services/tabs';
import { useGardenState } from './garden/gardenState';
import { accountPrefix } from './garden/replica';
import { forgetPictures } from './photos/seenPictures';
import { countUnsentPhotos } from './photos/unsentPhotos';
import { askConfirm } from './questions';
import { currentUser, keepSession } from './signIn';

/** Signs out here and removes what this device holds of the account. */
export async function forgetAccount(accountId: string): Promise<void> {
  await keepSession(null);
  await tabs.exclusively(`garden/${accountId}`, async () =>
    deviceStore.remove(await deviceStore.keys(accountPrefix(accountId)))
  );
  await forgetPictures(accountId);
}

/** Unsent work stays on the device for that account's next sign-in. */
export async function signOut(): Promise<void> {
  const user = currentUser();
  if (!user) return;
  const photos = await countUnsentPhotos();
  const { unsent, held, phase } = useGardenState.getState();
  const count = unsent + held.length + photos;
  const isSure =
    count === 0 ||
    (await askConfirm({
      icon: 'cloud-offline-outline',
      tone: 'watch',
      title: t('signIn.signOutTitle'),
      message: [
        t('signIn.signOutUnsent', { count, email: user.email }),
        ...(photos > 0 ? [t('photos.amongUnsent', { count: photos })] : []),
      ].join(' '),
      confirmLabel: t('signIn.signOut'),
    }));
  if (!isSure) return;
  // Offline the token cannot be ended, but this device still forgets it.
  await accountService.signOut().catch(() => undefined);
  const isAllSent = count === 0 && phase === 'open';
  await (isAllSent ? forgetAccount(user.id) : keepSession(null));
}
