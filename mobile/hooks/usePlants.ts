import {
  activePlants,
  plantSummaries,
  type PlantSummary,
} from '@dahlia/domain/garden/plantSummaries';
import { useMemo } from 'react';
import { useGarden } from './useGarden';
import { useToday } from './useToday';

/** The garden's plants by name, without the gone and culled unless asked. */
export function usePlants(includeGone = false): readonly PlantSummary[] {
  const garden = useGarden();
  const today = useToday();
  return useMemo(
    () => (includeGone ? plantSummaries : activePlants)(garden, today),
    [garden, today, includeGone]
  );
}
