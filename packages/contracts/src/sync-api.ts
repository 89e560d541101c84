import type { RouteTable } from './route.ts';

export const syncApiRoutes = {} as const satisfies RouteTable;
