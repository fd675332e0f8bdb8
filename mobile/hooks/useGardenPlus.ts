import { useMutation, useQuery } from '@tanstack/react-query';
import { billing, membershipService } from '@/services/membership.service';
import {
  currentUser,
  isMemberNow,
  keepUser,
  refreshSession,
} from '@/stores/signIn';

/** Sends the store's receipt again, and asks the server how things stand. */
export async function restorePurchase(): Promise<void> {
  const user = currentUser();
  const receipt = user && (await billing.restore(user.id));
  if (receipt) await membershipService.sendReceipt(receipt);
  await refreshSession();
}

/** The store's offers, and buying one. `onJoined` runs once it has worked. */
export function useGardenPlus(onJoined: () => void) {
  const offers = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers });
  const purchase = useMutation({
    async mutationFn(offerId: string) {
      const user = currentUser();
      const receipt = user && (await billing.purchase(offerId, user.id));
      if (receipt) await keepUser(await membershipService.sendReceipt(receipt));
    },
    onSuccess: () => isMemberNow() && onJoined(),
  });
  return { offers, purchase };
}
