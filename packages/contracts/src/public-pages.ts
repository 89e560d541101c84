import type { RouteTable } from './route.ts';

export const publicPageRoutes = {} as const satisfies RouteTable;
