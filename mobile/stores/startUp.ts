import { onlineManager } from '@tanstack/react-query';
import { watchChancesToSend, watchConnection } from '@/services/connection';
import { tabs } from '@/services/tabs';
import { loadRestOfApp, stopRestOfApp } from './restOfApp';
import { currentUser, loadSession, refreshSession, useSignIn } from './signIn';

/** Offline these may fail, and the next chance tries again. */
function catchUp(): void {
  openAccount();
  refreshSession().catch(() => undefined);
}

function openAccount(): void {
  if (currentUser()) loadRestOfApp().catch(() => undefined);
}

/** Finds who is signed in, and opens their garden. Returns how to stop. */
export function startUp(): () => void {
  const stops = [
    useSignIn.subscribe(openAccount),
    tabs.listen('signIn', () => void loadSession()),
    stopRestOfApp,
  ];
  void loadSession().then(catchUp);
  return () => stops.forEach(stop => stop());
}

/** Tells the app when the signal comes and goes. Returns how to stop. */
export function watchNetwork(): () => void {
  onlineManager.setEventListener(watchConnection);
  return watchChancesToSend(catchUp);
}
