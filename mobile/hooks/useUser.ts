import type { User } from '@dahlia/domain/accounts/user';
import { isMemberNow, useSignIn } from '@/stores/signIn';

/** Undefined for a guest. */
export const useUser = (): User | undefined =>
  useSignIn(state => state.session?.user);

export const useIsMember = (): boolean =>
  useSignIn(state => isMemberNow(state.session?.user));
