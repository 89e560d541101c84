import type { RouteTable } from './route.ts';

export const satelliteRoutes = {} as const satisfies RouteTable;
