import type { Garden } from '@dahlia/domain/records/view';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
} from 'react';
import { useGardenState, type GardenState } from '@/stores/garden/gardenState';

/** True inside `Later`, where a change may wait for more urgent drawing. */
export const IsLaterContext = createContext(false);

/**
 * A part of the garden's state. A covered screen is not drawn again until it
 * comes back, so a save costs only what is in sight. `pick` must be stable,
 * and give the same value for the same state.
 */
export function useGardenPart<Part>(pick: (state: GardenState) => Part): Part {
  const navigation = use(NavigationContext);
  const isLater = use(IsLaterContext);
  const part = pick(useGardenState.getState());
  // Plain state, where the store's own hook would draw at once: this way a
  // save and what follows it, such as a sheet closing, are drawn together.
  const [seen, setSeen] = useState(part);
  // Or a part that went back to the value last seen would not be drawn again.
  if (seen !== part) setSeen(part);
  useEffect(() => {
    const see = () => setSeen(pick(useGardenState.getState()));
    const catchUp = () => {
      if (navigation?.isFocused() === false) return;
      if (isLater) startTransition(see);
      else see();
    };
    catchUp();
    const stops = [
      // No screen, even a covered one, keeps the garden of an account that left.
      useGardenState.subscribe(({ phase }, earlier) =>
        earlier.phase === 'open' && phase !== 'open' ? see() : catchUp()
      ),
      navigation?.addListener('focus', catchUp),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [navigation, isLater, pick]);
  return part;
}

const gardenOf = ({ garden }: GardenState) => garden;

/** The garden, as a new object after each change. */
export const useGarden = (): Garden => useGardenPart(gardenOf);
