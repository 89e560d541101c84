import type { RouteTable } from './route.ts';

export const weatherRoutes = {} as const satisfies RouteTable;
