import type { Route } from './route';

export const UnsentWork: Route = {
  path: 'unsent',
  tab: 'Account',
  needsAccount: true,
  load: () => import('@/app/screens/sync/UnsentWorkScreen'),
};
