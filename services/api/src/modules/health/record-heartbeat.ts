import type { Heartbeat } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { updateCameraRow } from '../cameras/camera-queries.ts';
import { heartbeats } from './tables.ts';

export function recordHeartbeat(
  context: ServerContext,
  cameraId: string,
  heartbeat: Heartbeat,
): void {
  const nowMs = context.clock.getTimeMs();
  const lastUndervoltageAtMs = heartbeat.isUndervoltage ? nowMs : undefined;
  const row = { cameraId, receivedAtMs: nowMs, heartbeat, lastUndervoltageAtMs };
  runTransaction(context.database, () => {
    const { clockOffsetMs } = heartbeat;
    updateCameraRow(context, cameraId, { lastSeenAtMs: nowMs, clockOffsetMs });
    context.database
      .insert(heartbeats)
      .values(row)
      .onConflictDoUpdate({ target: heartbeats.cameraId, set: row })
      .run();
  });
}
