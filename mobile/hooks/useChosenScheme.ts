import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { applySystemScheme } from '@/services/systemScheme';
import { useAppearance } from '@/stores/appearance';
import type { Scheme } from '@/theme/palette';

export function useChosenScheme(): Scheme {
  const { choice } = useAppearance();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => applySystemScheme(choice), [choice]);
  return choice === 'system' ? system : choice;
}
