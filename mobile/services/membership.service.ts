import type { User } from '@dahlia/domain/accounts/user';
import { api } from './api';
import type { Billing, Receipt } from './billing';
import { localBilling } from './localBilling';

/** A build for a store puts that store's adapter here. */
export const billing: Billing = localBilling;

export const membershipService = {
  sendReceipt: async (receipt: Receipt) =>
    (await api.post<User>('/membership/receipt', receipt)).data,
};
