import type { Route } from './route';

export const DeleteAccount: Route = {
  path: 'account/delete',
  tab: 'Account',
  needsAccount: true,
  load: () => import('@/app/screens/account/DeleteAccountScreen'),
};

export const Membership: Route = {
  path: 'membership',
  tab: 'Account',
  needsAccount: true,
  load: () => import('@/app/screens/membership/MembershipScreen'),
};

export const Moderation: Route = {
  path: 'moderation',
  tab: 'Account',
  needsAccount: true,
  load: () => import('@/app/screens/moderation/ModerationScreen'),
};
