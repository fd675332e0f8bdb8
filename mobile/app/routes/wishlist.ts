import type { Route } from './route';

export const Wishlist: Route = {
  path: 'wishlist',
  tab: 'Account',
  needsAccount: true,
  load: () => import('@/app/screens/wishlist/WishlistScreen'),
};
