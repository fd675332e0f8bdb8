import { marketService } from '@/services/market.service';
import { useMarketQuery } from './useMarketQuery';

export const useListing = (id: string) =>
  useMarketQuery(['listing', id], () => marketService.listing(id));
