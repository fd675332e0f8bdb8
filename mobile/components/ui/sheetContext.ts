import { createContext, type ComponentType } from 'react';
import type { ScrollViewProps, TextInput } from 'react-native';

interface SheetParts {
  ListScroller?: ComponentType<ScrollViewProps>;
  Input?: typeof TextInput;
}

/** Inside a sheet, the variants that work with its gestures and keyboard. */
export const SheetContext = createContext<SheetParts | null>(null);
