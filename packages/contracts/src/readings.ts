import type { RouteTable } from './route.ts';

export const readingRoutes = {} as const satisfies RouteTable;
