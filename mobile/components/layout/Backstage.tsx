import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';

export interface BackstageProps {
  hidden: boolean;
  /** Nothing of it shows while hidden, so the web need not paint it. */
  unseen?: boolean;
  /** It is about to be removed, and shows on no platform. */
  closed?: boolean;
  children: ReactNode;
}

/** Keeps covered content out of reach of screen readers. */
export function Backstage({ hidden, closed, children }: BackstageProps) {
  return (
    <Box
      aria-hidden={hidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, closed && { display: 'none' }]}
    >
      {children}
    </Box>
  );
}
