import { useDeferredValue, type ReactNode } from 'react';
import { IsLaterContext } from '@/hooks/useGarden';

/** For what lies below the first screenful: it is drawn after the rest shows. */
export function Later({ children }: { children: ReactNode }) {
  return (
    <IsLaterContext value>{useDeferredValue(children, null)}</IsLaterContext>
  );
}
