import { accountRoutes } from './accounts.ts';
import { cameraSettingsRoutes } from './camera-settings.ts';
import { cameraRoutes } from './cameras.ts';
import { deviceLinkRoutes } from './device-link.ts';
import { eventRoutes } from './events.ts';
import { fireballRoutes } from './fireballs.ts';
import { healthRoutes } from './health.ts';
import { imageRoutes } from './images.ts';
import { nightRoutes } from './nights.ts';
import { notificationRoutes } from './notifications.ts';
import { overflightRoutes } from './overflights.ts';
import { pairingRoutes } from './pairing.ts';
import { publicPageRoutes } from './public-pages.ts';
import { readingRoutes } from './readings.ts';
import { satelliteRoutes } from './satellites.ts';
import { siteRoutes } from './sites.ts';
import { skyNowRoutes } from './sky-now.ts';
import { syncApiRoutes } from './sync-api.ts';
import { weatherRoutes } from './weather.ts';
import type { RouteTable } from './route.ts';

/** Every HTTP route. It drives server validation, the client's types and the OpenAPI document. */
export const routes = {
  checkReadiness: {
    method: 'GET',
    path: '/healthz',
    access: 'visitor',
    summary: '204 when the server is ready',
  },
  ...accountRoutes,
  ...siteRoutes,
  ...cameraRoutes,
  ...imageRoutes,
  ...pairingRoutes,
  ...deviceLinkRoutes,
  ...cameraSettingsRoutes,
  ...healthRoutes,
  ...skyNowRoutes,
  ...nightRoutes,
  ...readingRoutes,
  ...weatherRoutes,
  ...satelliteRoutes,
  ...overflightRoutes,
  ...eventRoutes,
  ...notificationRoutes,
  ...syncApiRoutes,
  ...publicPageRoutes,
  ...fireballRoutes,
} as const satisfies RouteTable;

export type Routes = typeof routes;
export type RouteName = keyof Routes;
