import type { Scheme } from '@/theme/palette';

/** Makes scrollbars and the browser's pickers match the chosen appearance. */
export function applySystemScheme(choice: Scheme | 'system'): void {
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
}
