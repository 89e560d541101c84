import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { getSkyNow, storeLatestReport } from './sky-now-store.ts';

export function createSkyNowModule(context: ServerContext): ServerModule {
  context.events.on('frameProcessed', (frame) => storeLatestReport(context, frame));
  return { handlers: { getSkyNow: ({ camera }) => getSkyNow(context.database, camera) } };
}
