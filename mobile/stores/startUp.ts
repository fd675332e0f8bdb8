import { watchChancesToSend } from '@/services/connection';
import { tabs } from '@/services/tabs';
import { switchGarden } from './garden/openGarden';
import { loadSession, refreshSession, useSignIn } from './signIn';

/** Opens the signed-in garden, and keeps it so. Returns how to stop. */
export function startUp(): () => void {
  // Offline this fails, and the next chance tries again.
  const refresh = () => void refreshSession().catch(() => undefined);
  const stops = [
    useSignIn.subscribe(({ session }) => switchGarden(session?.user.id)),
    tabs.listen('signIn', () => void loadSession()),
    watchChancesToSend(refresh),
    () => switchGarden(undefined),
  ];
  void loadSession().then(refresh);
  return () => stops.forEach(stop => stop());
}
