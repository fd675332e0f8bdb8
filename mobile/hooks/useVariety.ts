import type { VarietyPage } from '@dahlia/domain/library/query';
import type { Variety } from '@dahlia/domain/library/variety';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { libraryService } from '@/services/library.service';
import { useGarden } from './useGarden';

/** A variety, at once if the garden or a Library page already has it. */
export function useVariety(id: string) {
  const client = useQueryClient();
  const garden = useGarden();
  const { data, error, refetch } = useQuery({
    queryKey: ['library', 'variety', id],
    queryFn: () => libraryService.variety(id),
  });
  const variety: Variety | undefined =
    (data?.isFromDevice ? undefined : data) ??
    garden.variety(id) ??
    client
      .getQueriesData<InfiniteData<VarietyPage>>({
        queryKey: ['library', 'pages'],
      })
      .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
      .find(each => each.id === id) ??
    data;
  return { variety, error, refetch };
}
