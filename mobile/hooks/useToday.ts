import type { Day } from '@dahlia/domain/common/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDayOf } from '@/locales/format';

const today = () => localDayOf(Date.now());

function watchDay(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  const front = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    front.remove();
  };
}

/** The phone's day, which turns even if the app stays open overnight. */
export const useToday = (): Day => useSyncExternalStore(watchDay, today);
