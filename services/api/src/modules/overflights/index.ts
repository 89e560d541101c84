import { MINUTE_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import type { ServerModule } from '../../server-module.ts';
import { identifyRecordedStreaks } from './aircraft-matching.ts';
import { getOverflightSnapshot } from './overflight-snapshot.ts';
import { deleteExpiredPositions, saveReceiverReport } from './receiver-store.ts';

export function createOverflightsModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      getOverflights: ({ camera, query: { at } }) =>
        getOverflightSnapshot(context, camera, at ? Date.parse(at) : context.clock.getTimeMs()),

      reportReceiverPositions: ({ camera, body }) =>
        runTransaction(context.database, () => {
          saveReceiverReport(context, camera, body);
          if (body.kind === 'aircraft') identifyRecordedStreaks(context, camera, body.positions);
        }),
    },
    periodicTasks: [
      {
        name: 'deleteExpiredPositions',
        intervalMs: MINUTE_MS,
        run: () => deleteExpiredPositions(context),
      },
    ],
  };
}
