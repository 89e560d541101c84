import { ApiError, formatTimestamp, MINUTE_MS } from '@nightdome/contracts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { generateId, generateToken, hashToken } from '../../security/secrets.ts';
import { findActiveCamera, updateCameraRow } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { type EnrollmentTokenRow, enrollmentTokens } from './tables.ts';

export const ENROLLMENT_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

/** Includes an expired token. */
export function findUnusedToken(
  { database }: ServerContext,
  cameraId: string,
): EnrollmentTokenRow | undefined {
  return database
    .select()
    .from(enrollmentTokens)
    .where(eq(enrollmentTokens.cameraId, cameraId))
    .get();
}

/** Replaces any earlier enrollment token. The device token stays valid until the exchange. */
export function issueEnrollmentToken(
  { database, clock, events }: ServerContext,
  camera: CameraRow,
): { enrollmentToken: string; expiresAt: string } {
  if (camera.kind !== 'own') {
    throw new ApiError('CAMERA_KIND_UNSUPPORTED', `A camera of kind ${camera.kind} cannot pair`);
  }
  const enrollmentToken = generateToken();
  const row = {
    cameraId: camera.id,
    setupRequestId: generateId(),
    tokenHash: hashToken(enrollmentToken),
    expiresAtMs: clock.getTimeMs() + ENROLLMENT_TOKEN_LIFETIME_MS,
  };
  database
    .insert(enrollmentTokens)
    .values(row)
    .onConflictDoUpdate({ target: enrollmentTokens.cameraId, set: row })
    .run();
  events.emit('deviceConfigurationChanged', { cameraId: camera.id });
  return { enrollmentToken, expiresAt: formatTimestamp(row.expiresAtMs) };
}

/**
 * Consumes `enrollmentToken` and replaces the camera's device token. Other cameras with the same
 * `deviceId` are untouched, so knowing a device id neither claims nor blocks a camera.
 */
export function redeemEnrollmentToken(
  context: ServerContext,
  enrollmentToken: string,
  deviceId: string,
): { camera: CameraRow; deviceToken: string } {
  return runTransaction(context.database, () => {
    const row = context.database
      .delete(enrollmentTokens)
      .where(eq(enrollmentTokens.tokenHash, hashToken(enrollmentToken)))
      .returning()
      .get();
    const isValid = row && row.expiresAtMs > context.clock.getTimeMs();
    const camera = isValid ? findActiveCamera(context, row.cameraId) : null;
    if (camera?.deviceId !== deviceId) {
      throw new ApiError(
        'ENROLLMENT_TOKEN_INVALID',
        'enrollmentToken is unknown, used, expired or was issued for another deviceId',
      );
    }
    const deviceToken = generateToken();
    updateCameraRow(context, camera.id, { deviceTokenHash: hashToken(deviceToken) });
    return { camera, deviceToken };
  });
}
