import type { ReactNode } from 'react';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';

/** For what the app's very first frame can do without. */
export const AfterFirstFrame = ({ children }: { children: ReactNode }) =>
  useAfterFirstFrame() ? children : null;
