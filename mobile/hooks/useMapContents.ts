import { compareText, sortKey } from '@dahlia/domain/common/text';
import { mapFlowers } from '@dahlia/domain/map/flowers';
import { useMemo } from 'react';
import { useGarden } from './useGarden';

/** The beds, by name, and the flowers in them. */
export function useMapContents() {
  const garden = useGarden();
  return useMemo(
    () => ({
      beds: [...garden.all('bed')].sort((a, b) =>
        compareText(sortKey(a.fields.name), sortKey(b.fields.name))
      ),
      flowers: mapFlowers(garden),
    }),
    [garden]
  );
}
