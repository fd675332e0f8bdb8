import type { Site } from '@dahlia/domain/accounts/signIn';
import { useQuery } from '@tanstack/react-query';
import { accountService } from '@/services/account.service';

/** How the server is set up. Undefined until it has answered. */
export const useSite = (): Site | undefined =>
  useQuery({
    queryKey: ['site'],
    queryFn: accountService.site,
    staleTime: Infinity,
  }).data;
