import { rm } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job-queue.ts';
import { jobs } from '../../jobs/tables.ts';
import { waitForJobEffect } from '../../jobs/wait-for-job-effect.ts';
import { getMediaPath } from '../media/media-files.ts';
import { updateCameraRow } from './camera-queries.ts';
import { type CameraRow, cameras } from './tables.ts';

/** One cascading delete of a multi-year archive would block all requests for seconds. */
const DELETE_BATCH_ROW_COUNT = 500;

/** Columns that reference a camera with ON DELETE CASCADE, child tables before their parents. */
function listCameraColumns({ database }: ServerContext): { table: string; column: string }[] {
  return database.all(sql`
    select tables.name as "table", keys."from" as "column"
    from sqlite_schema as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and keys."table" = 'cameras' and keys.on_delete = 'CASCADE'
    order by (select count(*) from pragma_foreign_key_list(tables.name)) desc`);
}

export const purgeCameraJob: JobDefinition<{ cameraId: string }> = {
  type: 'purge-camera',
  async run(context, { cameraId }) {
    const { database, config, workers } = context;
    await rm(getMediaPath(config.dataDirectory, cameraId), { recursive: true, force: true });
    await workers.runTask(cameraId, 'deleteStates', cameraId);
    for (const { table, column } of listCameraColumns(context)) {
      const deleteBatch = sql`delete from ${sql.identifier(table)}
        where ${sql.identifier(column)} = ${cameraId} limit ${DELETE_BATCH_ROW_COUNT}`;
      while (database.run(deleteBatch).changes === DELETE_BATCH_ROW_COUNT) await setImmediate();
    }
    return () => {
      database.delete(jobs).where(eq(jobs.queueKey, cameraId)).run();
      database.delete(cameras).where(eq(cameras.id, cameraId)).run();
    };
  },
  // A deletion is never abandoned.
  recordExhaustion: (context, { cameraId }) => enqueueCameraPurge(context, cameraId),
};

function enqueueCameraPurge(context: ServerContext, cameraId: string): void {
  enqueueJob(context, purgeCameraJob, { cameraId }, { queueKey: cameraId, priority: 'urgent' });
}

/** Ends all access to `camera` and cancels its jobs; a durable job removes its rows and files. */
export function deleteCamera(context: ServerContext, camera: CameraRow): void {
  runTransaction(context.database, () => {
    context.events.emit('cameraDeleting', { camera });
    updateCameraRow(context, camera.id, {
      ownerId: null,
      deviceTokenHash: null,
      encryptedApiKey: null,
      shared: false,
      publicPage: false,
      inNetwork: false,
    });
    context.database.delete(jobs).where(eq(jobs.queueKey, camera.id)).run();
    enqueueCameraPurge(context, camera.id);
  });
}

export function waitForCameraPurge(context: ServerContext, deleted: CameraRow[]): Promise<void> {
  const cameraIds = deleted.map(({ id }) => id);
  const remainingCameras = context.database
    .select({ id: cameras.id })
    .from(cameras)
    .where(inArray(cameras.id, cameraIds));
  return waitForJobEffect(context, () => !remainingCameras.get());
}
