import { MINUTE_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { getSatelliteOverview, reloadElements } from './satellite-queries.ts';

export function createSatellitesModule(context: ServerContext): ServerModule {
  return {
    handlers: { getSatellites: ({ camera }) => getSatelliteOverview(context, camera) },
    // Every query reloads too; this task parses a new download before a request has to wait for it.
    periodicTasks: [
      {
        name: 'reloadOrbitalElements',
        intervalMs: MINUTE_MS,
        run: async () => void (await reloadElements(context)),
      },
    ],
  };
}
