import { watchChancesToSend } from '@/services/connection';
import { tabs } from '@/services/tabs';
import { switchGarden, syncNow } from './garden/openGarden';
import { switchPhotoQueue } from './photos/photoQueue';
import { loadSession, refreshSession, useSignIn } from './signIn';

function switchAccount(accountId: string | undefined): void {
  switchGarden(accountId);
  switchPhotoQueue(accountId);
}

/** Opens the signed-in garden, and keeps it so. Returns how to stop. */
export function startUp(): () => void {
  // Offline this fails, and the next chance tries again.
  const refresh = () => void refreshSession().catch(() => undefined);
  const stops = [
    useSignIn.subscribe(({ session }, earlier) => {
      // A guest's start runs none of the garden's code.
      if (session || earlier.session) switchAccount(session?.user.id);
    }),
    // Work that waited on an ended token goes as soon as there is a new one.
    useSignIn.subscribe(({ session }, earlier) => {
      if (session && session.user.id === earlier.session?.user.id)
        void syncNow();
    }),
    tabs.listen('signIn', () => void loadSession()),
    watchChancesToSend(refresh),
    () => switchAccount(undefined),
  ];
  void loadSession().then(refresh);
  return () => stops.forEach(stop => stop());
}
