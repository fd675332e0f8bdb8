import { Appearance } from 'react-native';
import type { Scheme } from '@/theme/palette';

/** Makes the keyboard, pickers and share sheet match the chosen appearance. */
export function applySystemScheme(choice: Scheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
