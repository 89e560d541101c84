import type { RouteTable } from './route.ts';

export const healthRoutes = {} as const satisfies RouteTable;
