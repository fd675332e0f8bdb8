import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { reserveBar } from '@/stores/toasts';
import { useIsOnTop } from './useIsOnTop';

/** The `onLayout` for a bar at the foot of a screen that toasts must clear. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const id = useId();
  const onTop = useIsOnTop();
  const [height, setHeight] = useState(0);
  useEffect(
    () => (onTop ? reserveBar(id, height) : undefined),
    [id, onTop, height]
  );
  return event => setHeight(event.nativeEvent.layout.height);
}
