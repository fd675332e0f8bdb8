import type { Route } from './route';

export const Plant: Route<{ plantId: string; year?: number }> = {
  path: 'plants/:plantId',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/seasons/PlantScreen'),
};
