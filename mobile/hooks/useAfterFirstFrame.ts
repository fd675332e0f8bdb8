import { useDeferredValue, useEffect } from 'react';

let hasBeenDrawn = false;

/** False only in the app's very first frame, for what that frame can do without. */
export function useAfterFirstFrame(): boolean {
  const isAfter = useDeferredValue(true, hasBeenDrawn);
  useEffect(() => {
    hasBeenDrawn ||= isAfter;
  }, [isAfter]);
  return isAfter;
}
