import * as routes from '@/app/routes';
import type { Route } from '@/app/routes/route';

export type AnyRoute = Route<object | undefined>;

export const routesByName: Record<string, AnyRoute> = { ...routes };

const entries = Object.entries(routesByName);
export const tabRoutes = entries.filter(([name, { tab }]) => name === tab);
export const stackRoutes = entries.filter(([name, { tab }]) => name !== tab);
