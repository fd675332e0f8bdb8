import type { Garden } from '@dahlia/domain/records/view';
import { useSyncExternalStore } from 'react';
import { currentGarden, useGardenState } from '@/stores/garden/gardenState';
import { useIsOnTop } from './useIsOnTop';

const never = () => () => undefined;

/**
 * The garden, as a new object after each change. A covered screen is not drawn
 * again until it comes back, so a save costs only what is in sight.
 */
export function useGarden(): Garden {
  const subscribe = useIsOnTop() ? useGardenState.subscribe : never;
  return useSyncExternalStore(subscribe, currentGarden);
}
