import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type AppearanceChoice = (typeof APPEARANCES)[number];

export const useAppearance = create<{ choice: AppearanceChoice }>()(
  persist(() => ({ choice: 'system' as AppearanceChoice }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function chooseAppearance(choice: AppearanceChoice): void {
  useAppearance.setState({ choice });
}
