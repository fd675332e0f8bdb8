import type { Route } from './route';

export const Import: Route = {
  path: 'import',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/sheets/ImportScreen'),
};

export const Export: Route = {
  path: 'export',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/sheets/ExportScreen'),
};
