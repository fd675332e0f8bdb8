import type { ComponentType } from 'react';
import {
  View,
  type GestureResponderHandlers,
  type ViewProps,
} from 'react-native';

export type BoxProps = Omit<
  ViewProps,
  'onLayout' | keyof GestureResponderHandlers
>;

/** A View that is neither measured nor dragged, which the web draws faster. */
export const Box: ComponentType<BoxProps> = View;
