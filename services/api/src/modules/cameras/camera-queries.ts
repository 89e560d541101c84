import { ApiError } from '@nightdome/contracts';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext, StorageContext } from '../../context.ts';
import { definePreparedQuery, defineRowQueries } from '../../database/prepared-queries.ts';
import { hashToken } from '../../security/secrets.ts';
import type { UserRow } from '../accounts/tables.ts';
import { type CameraRow, cameras } from './tables.ts';

const cameraRows = defineRowQueries(cameras, cameras.id);
const cameraRowsByToken = defineRowQueries(cameras, cameras.deviceTokenHash);
const getOwnedCamerasQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(cameras)
    .where(eq(cameras.ownerId, sql.placeholder('userId')))
    .orderBy(sql`rowid`)
    .prepare(),
);

function createNotFoundError(): ApiError {
  return new ApiError('NOT_FOUND', 'Camera not found');
}

/** Null when the camera does not exist or is being deleted. */
export function findActiveCamera({ database }: StorageContext, cameraId: string): CameraRow | null {
  const camera = cameraRows.findRow(database, cameraId);
  return camera?.ownerId ? camera : null;
}

export function getActiveCamera(context: StorageContext, cameraId: string): CameraRow {
  const camera = findActiveCamera(context, cameraId);
  if (!camera) throw createNotFoundError();
  return camera;
}

/** Another user's camera gives the same error as a missing one. */
export function getOwnedCamera(context: ServerContext, user: UserRow, cameraId: string): CameraRow {
  const camera = findActiveCamera(context, cameraId);
  if (camera?.ownerId !== user.id) throw createNotFoundError();
  return camera;
}

/** In order of creation. */
export function listOwnedCameras({ database }: ServerContext, userId: string): CameraRow[] {
  return getOwnedCamerasQuery(database).all({ userId });
}

export function findCameraByDeviceToken(
  { database }: ServerContext,
  deviceToken: string,
): CameraRow | undefined {
  return cameraRowsByToken.findRow(database, hashToken(deviceToken));
}

/** Writes `changes` without emitting `cameraUpdated`. */
export function updateCameraRow(
  { database }: StorageContext,
  cameraId: string,
  changes: Partial<CameraRow>,
): CameraRow {
  return cameraRows.updateRow(database, cameraId, changes);
}
