import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Overlay {
  id: string;
  content: ReactNode;
  dismiss: () => void;
}

/** Open sheets, from the lowest to the topmost. */
export const useOverlays = create<Overlay[]>(() => []);

export function putOverlay(overlay: Overlay): void {
  useOverlays.setState(
    all =>
      all.some(({ id }) => id === overlay.id)
        ? all.map(one => (one.id === overlay.id ? overlay : one))
        : [...all, overlay],
    true
  );
}

export function removeOverlay(id: string): void {
  useOverlays.setState(all => all.filter(one => one.id !== id), true);
}
