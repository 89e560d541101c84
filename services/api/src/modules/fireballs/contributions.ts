import type { Site } from '@nightdome/contracts';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { type CameraRow, cameras } from '../cameras/tables.ts';
import { type EventRow, events } from '../events/tables.ts';
import { type NetworkObservationRow, networkObservations } from './tables.ts';
import type { EventObservation } from './worker-tasks.ts';

export interface Contribution {
  observation: NetworkObservationRow;
  event: EventRow;
  camera: CameraRow;
}

/** Ordered by event id, so that the order of arrival has no effect on a solution. */
export function listContributions(
  { database }: ServerContext,
  condition: SQL | undefined,
): Contribution[] {
  return database
    .select({ observation: networkObservations, event: events, camera: cameras })
    .from(networkObservations)
    .innerJoin(events, eq(events.id, networkObservations.eventId))
    .innerJoin(cameras, eq(cameras.id, networkObservations.cameraId))
    .where(condition)
    .orderBy(events.id)
    .all();
}

export function findContribution(
  context: ServerContext,
  eventId: string,
): Contribution | undefined {
  return listContributions(context, eq(events.id, eventId))[0];
}

export function listFireballContributions(
  context: ServerContext,
  fireballIds: string[],
): Contribution[] {
  return listContributions(context, inArray(events.fireballId, fireballIds));
}

export function isMeteorEvent({ type, isDismissed }: EventRow): boolean {
  return type === 'meteor' && !isDismissed;
}

export function convertEventToObservation(
  event: EventRow,
  site: Site,
  calibrationRmsDeg: number | null,
): EventObservation {
  return {
    eventId: event.id,
    stationId: event.cameraId,
    site,
    calibrationRmsDeg,
    startMs: event.startAtMs,
    endMs: event.endAtMs,
    points: event.track.map(({ azimuthDeg, altitudeDeg, offsetMs }) => ({
      azimuthDeg,
      altitudeDeg,
      timeMs: offsetMs === null ? null : event.startAtMs + offsetMs,
    })),
  };
}
