import type { ServerContext } from '../context.ts';
import type { ServerModule } from '../server-module.ts';
import { createAccountsModule } from './accounts/index.ts';
import { createCameraSettingsModule } from './camera-settings/index.ts';
import { createCamerasModule } from './cameras/index.ts';
import { createDeviceLinkModule } from './device-link/index.ts';
import { createEventsModule } from './events/index.ts';
import { createFireballsModule } from './fireballs/index.ts';
import { createHealthModule } from './health/index.ts';
import { createImagesModule } from './images/index.ts';
import { createMediaModule } from './media/index.ts';
import { createNightsModule } from './nights/index.ts';
import { createNotificationsModule } from './notifications/index.ts';
import { createOverflightsModule } from './overflights/index.ts';
import { createPairingModule } from './pairing/index.ts';
import { createPublicPagesModule } from './public-pages/index.ts';
import { createReadingsModule } from './readings/index.ts';
import { createSatellitesModule } from './satellites/index.ts';
import { createSitesModule } from './sites/index.ts';
import { createSkyNowModule } from './sky-now/index.ts';
import { createSourcesModule } from './sources/index.ts';
import { createSyncApiModule } from './sync-api/index.ts';
import { createWeatherModule } from './weather/index.ts';

const MODULE_FACTORIES = [
  createAccountsModule,
  createCameraSettingsModule,
  createCamerasModule,
  createDeviceLinkModule,
  createEventsModule,
  createFireballsModule,
  createHealthModule,
  createImagesModule,
  createMediaModule,
  createNightsModule,
  createNotificationsModule,
  createOverflightsModule,
  createPairingModule,
  createPublicPagesModule,
  createReadingsModule,
  createSatellitesModule,
  createSitesModule,
  createSkyNowModule,
  createSourcesModule,
  createSyncApiModule,
  createWeatherModule,
];

/** The server listens only after its migrations, so any reply means that it is ready. */
const readinessModule: ServerModule = { handlers: { checkReadiness: () => undefined } };

export function createModules(context: ServerContext): ServerModule[] {
  return [readinessModule, ...MODULE_FACTORIES.map((createModule) => createModule(context))];
}
