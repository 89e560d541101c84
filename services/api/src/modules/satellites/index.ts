import { MINUTE_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { getSatelliteOverview, precomputePasses } from './satellite-queries.ts';

export function createSatellitesModule(context: ServerContext): ServerModule {
  return {
    handlers: { getSatellites: ({ camera }) => getSatelliteOverview(context, camera) },
    periodicTasks: [
      { name: 'precompute-passes', intervalMs: MINUTE_MS, run: () => precomputePasses(context) },
    ],
  };
}
