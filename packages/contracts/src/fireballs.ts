import type { RouteTable } from './route.ts';

export const fireballRoutes = {} as const satisfies RouteTable;
