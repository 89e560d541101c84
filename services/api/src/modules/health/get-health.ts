import {
  deriveCameraStatus,
  formatTimestamp,
  type Health,
  HEALTH_ISSUE_CODES,
  type Heartbeat,
  HOUR_MS,
} from '@nightdome/contracts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { findImage, findLatestImage } from '../images/image-queries.ts';
import { getSkyNow } from '../sky-now/sky-now-store.ts';
import { findSource } from '../sources/poll-source.ts';
import { findSyncApiStation } from '../sync-api/station-store.ts';
import {
  checkBoard,
  checkCalibration,
  checkConnection,
  checkHeartbeat,
  checkSource,
  type HealthHints,
  type SourceStatus,
} from './health-checks.ts';
import { heartbeats } from './tables.ts';

const UNDERVOLTAGE_RETENTION_MS = HOUR_MS;

function findHeartbeat(
  { database, clock }: ServerContext,
  cameraId: string,
): (Heartbeat & { receivedAtMs: number }) | null {
  const row = database.select().from(heartbeats).where(eq(heartbeats.cameraId, cameraId)).get();
  if (!row) return null;
  const undervoltageAgeMs = clock.getTimeMs() - (row.lastUndervoltageAtMs ?? -Infinity);
  const isUndervoltage =
    undervoltageAgeMs < UNDERVOLTAGE_RETENTION_MS || row.heartbeat.isUndervoltage;
  return { ...row.heartbeat, isUndervoltage, receivedAtMs: row.receivedAtMs };
}

/** Null for a camera that the server does not poll. */
function findSourceStatus(context: ServerContext, cameraId: string): SourceStatus | null {
  const source = findSource(context, cameraId);
  if (!source) return null;
  const nowMs = context.clock.getTimeMs();
  return {
    errorCode: source.errorCode,
    pictureAgeMs: nowMs - (source.publishedAtMs ?? nowMs),
    isPlacard: !!source.imageId && findImage(context, source.imageId)?.skipReason === 'placard',
  };
}

export function getHealth(context: ServerContext, camera: CameraRow): Health {
  const nowMs = context.clock.getTimeMs();
  const heartbeat = findHeartbeat(context, camera.id);
  const board = heartbeat ?? findSyncApiStation(context, camera.id);
  const { cpuTempC = null, uptimeS = null, dewHeaterOn = null } = board ?? {};
  const source = findSourceStatus(context, camera.id);
  const { diagnosis, calibration } = getSkyNow(context.database, camera);
  const status = deriveCameraStatus(camera.lastSeenAtMs, nowMs);
  const hints: HealthHints = {
    ...(source ? checkSource(source) : checkConnection(camera.kind, status)),
    ...checkBoard(cpuTempC, camera.clockOffsetMs),
    ...(heartbeat && checkHeartbeat(heartbeat)),
    ...checkCalibration(diagnosis),
  };
  return {
    cameraId: camera.id,
    at: formatTimestamp(heartbeat?.receivedAtMs ?? nowMs),
    cpuTempC,
    diskFreeMb: heartbeat?.diskFreeMb ?? null,
    uptimeS: uptimeS && Math.floor(uptimeS),
    lastSeenAt: formatTimestamp(camera.lastSeenAtMs),
    lastUploadAt: formatTimestamp(findLatestImage(context, camera.id)?.receivedAtMs ?? null),
    dewHeaterOn,
    isUndervoltage: heartbeat?.isUndervoltage ?? null,
    isNightMode: heartbeat?.isNightMode ?? null,
    isCalibrated: calibration !== null,
    clockOffsetMs: camera.clockOffsetMs,
    queuedUploadCount: heartbeat?.queuedUploadCount ?? null,
    issues: HEALTH_ISSUE_CODES.flatMap((code) => (hints[code] ? { code, hint: hints[code] } : [])),
  };
}
