import type { RouteTable } from './route.ts';

export const skyNowRoutes = {} as const satisfies RouteTable;
