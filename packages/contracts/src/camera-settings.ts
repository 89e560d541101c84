import type { RouteTable } from './route.ts';

export const cameraSettingsRoutes = {} as const satisfies RouteTable;
