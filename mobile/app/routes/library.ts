import type { Route } from './route';

export const Variety: Route<{ varietyId: string }> = {
  path: 'varieties/:varietyId',
  tab: 'Library',
  load: () => import('@/app/screens/library/VarietyScreen'),
};
