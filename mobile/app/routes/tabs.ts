import LibraryScreen from '@/app/screens/library/LibraryScreen';
import type { Route } from './route';

export const Library: Route = {
  path: 'library',
  tab: 'Library',
  screen: LibraryScreen,
};

export const Garden: Route = {
  path: 'garden',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/garden/GardenScreen'),
};

export const Map: Route = {
  path: 'map',
  tab: 'Map',
  needsAccount: true,
  load: () => import('@/app/screens/map/MapScreen'),
};

export const Market: Route = {
  path: 'market',
  tab: 'Market',
  load: () => import('@/app/screens/market/MarketScreen'),
};

export const Account: Route = {
  path: 'account',
  tab: 'Account',
  load: () => import('@/app/screens/account/AccountScreen'),
};
