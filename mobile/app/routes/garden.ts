import type { Route } from './route';

export const AddPlants: Route<{ q?: string } | undefined> = {
  path: 'garden/add',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/garden/AddPlantsScreen'),
};

export const EditGarden: Route = {
  path: 'garden/edit',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/garden/EditGardenScreen'),
};
