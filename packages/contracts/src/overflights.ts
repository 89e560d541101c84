import type { RouteTable } from './route.ts';

export const overflightRoutes = {} as const satisfies RouteTable;
