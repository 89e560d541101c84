import type { RouteTable } from './route.ts';

export const deviceLinkRoutes = {} as const satisfies RouteTable;
