import type { Variety } from '@dahlia/domain/library/variety';
import { wishedVarieties } from '@dahlia/domain/wishlist/wishlist';
import { useMemo } from 'react';
import { useGarden } from './useGarden';

export function useWishlist(): Variety[] {
  const garden = useGarden();
  return useMemo(() => wishedVarieties(garden), [garden]);
}
