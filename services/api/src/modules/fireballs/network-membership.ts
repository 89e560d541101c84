import { FIREBALL_PAIRING_WINDOW_MS } from '@nightdome/contracts';
import { eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { type EventRow, events } from '../events/tables.ts';
import { getSkyNow } from '../sky-now/sky-now-store.ts';
import { findContribution, isMeteorEvent } from './contributions.ts';
import { enqueueCorrelation, MAX_EVENT_INTERVAL_MS } from './correlate-event-job.ts';
import { fireballs, networkObservations } from './tables.ts';

/** Typical of an all-sky lens; applies when a detection arrives before its camera's first report. */
const DEFAULT_CALIBRATION_RMS_DEG = 0.1;

export function getCalibrationRmsDeg({ database }: ServerContext, camera: CameraRow): number {
  return getSkyNow(database, camera).calibration?.rmsDeg ?? DEFAULT_CALIBRATION_RMS_DEG;
}

function hasReliableTime(camera: CameraRow, event: EventRow): boolean {
  return (
    Math.abs(camera.clockOffsetMs ?? 0) <= FIREBALL_PAIRING_WINDOW_MS &&
    event.endAtMs - event.startAtMs <= MAX_EVENT_INTERVAL_MS
  );
}

/**
 * Admits a new or changed event to the network if it qualifies, and schedules its correlation.
 * The clock is judged now: correcting it later does not correct this event's time.
 */
export function submitEvent(context: ServerContext, camera: CameraRow, event: EventRow): void {
  if (camera.inNetwork && isMeteorEvent(event) && hasReliableTime(camera, event)) {
    context.database
      .insert(networkObservations)
      .values({
        eventId: event.id,
        cameraId: camera.id,
        startAtMs: event.startAtMs,
        site: { lat: camera.lat, lon: camera.lon, elevationM: camera.elevationM },
        calibrationRmsDeg: getCalibrationRmsDeg(context, camera),
      })
      .onConflictDoNothing()
      .run();
  }
  if (findContribution(context, event.id)) enqueueCorrelation(context, event.id);
}

/** Reduces each contribution of `camera` to a count on its fireball. */
export function anonymizeContributions({ database }: ServerContext, camera: CameraRow): void {
  const fireballIds = database
    .select({ id: events.fireballId })
    .from(networkObservations)
    .innerJoin(events, eq(events.id, networkObservations.eventId))
    .where(eq(networkObservations.cameraId, camera.id));
  database
    .update(fireballs)
    .set({ deletedCameraCount: sql`${fireballs.deletedCameraCount} + 1` })
    .where(inArray(fireballs.id, fireballIds))
    .run();
  database.delete(networkObservations).where(eq(networkObservations.cameraId, camera.id)).run();
}
