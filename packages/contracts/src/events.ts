import type { RouteTable } from './route.ts';

export const eventRoutes = {} as const satisfies RouteTable;
