import type { RouteTable } from './route.ts';

export const nightRoutes = {} as const satisfies RouteTable;
