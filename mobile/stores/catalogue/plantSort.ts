import type { PlantSort } from '@dahlia/domain/garden/sorting';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** How this device sorts the garden. Null until the grower has chosen. */
export const usePlantSort = create<{ sort: PlantSort | null }>()(
  persist(() => ({ sort: null as PlantSort | null }), {
    name: 'plantSort',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function choosePlantSort(sort: PlantSort): void {
  usePlantSort.setState({ sort });
}
