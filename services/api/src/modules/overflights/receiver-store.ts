import { convertGeodeticToEcef, getSunAltitudeDeg, type TimeInterval } from '@nightdome/astronomy';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Overflight,
  type ReceiverKind,
  type ReceiverReport,
  type ReceiverState,
} from '@nightdome/contracts';
import { groups } from 'd3-array';
import { and, between, eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { receiverPositions, receivers } from './tables.ts';

/** Night positions wait for detections in a camera's upload backlog. */
const NIGHT_RETENTION_MS = 3 * DAY_MS;
/** Day positions only serve the overlay of the latest image. */
const DAY_RETENTION_MS = HOUR_MS;
/** The agent reports at least once a minute while its receiver answers. */
const RECEIVER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Stores `report`. A repeated position is ignored, so the agent may send a report again. */
export function saveReceiverReport(
  { database, clock }: ServerContext,
  camera: CameraRow,
  { kind, positions }: ReceiverReport,
): void {
  const reportedAtMs = clock.getTimeMs();
  const cameraId = camera.id;
  database
    .insert(receivers)
    .values({ cameraId, kind, reportedAtMs })
    .onConflictDoUpdate({ target: [receivers.cameraId, receivers.kind], set: { reportedAtMs } })
    .run();
  if (positions.length === 0) return;

  const isDay = [positions[0], positions[positions.length - 1]].every(
    ({ at }) => getSunAltitudeDeg(camera, Date.parse(at)) > 0,
  );
  const expiresAtMs = reportedAtMs + (isDay ? DAY_RETENTION_MS : NIGHT_RETENTION_MS);
  const rows = positions.map(({ at, ...position }) => ({
    ...position,
    cameraId,
    kind,
    atMs: Date.parse(at),
    expiresAtMs,
  }));
  database.insert(receiverPositions).values(rows).onConflictDoNothing().run();
}

export function deleteExpiredPositions({ database, clock }: ServerContext): void {
  database
    .delete(receiverPositions)
    .where(lt(receiverPositions.expiresAtMs, clock.getTimeMs()))
    .run();
}

export function getReceiverState(
  { database, clock }: ServerContext,
  cameraId: string,
  kind: ReceiverKind,
): ReceiverState {
  const receiver = database
    .select()
    .from(receivers)
    .where(and(eq(receivers.cameraId, cameraId), eq(receivers.kind, kind)))
    .get();
  if (!receiver) return 'absent';
  return clock.getTimeMs() - receiver.reportedAtMs > RECEIVER_TIMEOUT_MS ? 'offline' : 'online';
}

/** The reported path of each aircraft and balloon in `interval`, with offsets from `originMs`. */
export function listReceivedPaths(
  { database }: ServerContext,
  cameraId: string,
  { startMs, endMs }: TimeInterval,
  originMs: number,
): Overflight[] {
  const rows = database
    .select()
    .from(receiverPositions)
    .where(
      and(
        eq(receiverPositions.cameraId, cameraId),
        between(receiverPositions.atMs, startMs, endMs),
      ),
    )
    .orderBy(receiverPositions.atMs)
    .all();
  return groups(rows, ({ kind, objectId }) => `${kind}:${objectId}`).map(([id, positions]) => ({
    id,
    kind: positions[0].kind,
    name: positions.findLast(({ name }) => name)?.name ?? positions[0].objectId,
    mag: null,
    points: positions.map(({ atMs, lat, lon, heightM }) => ({
      offsetMs: atMs - originMs,
      positionEcefKm: convertGeodeticToEcef({ lat, lon, heightKm: heightM / 1000 }),
      isEclipsed: false,
    })),
  }));
}
