import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { systemClock } from '@nightdome/contracts';
import { and, count, eq } from 'drizzle-orm';
import { parseStorageConfig } from '../config.ts';
import type { StorageContext } from '../context.ts';
import { assertDatabaseExists, openDatabase } from '../database/open-database.ts';
import { acquireRunnerLock } from '../jobs/runner-lock.ts';
import { findActiveCamera } from '../modules/cameras/camera-queries.ts';
import { images } from '../modules/images/tables.ts';
import { getTemporaryDirectory } from '../modules/media/media-files.ts';
import { importArchive, type ImportResult } from '../modules/nights/archive/import-archive.ts';
import {
  createProgressPrinter,
  printScanSummary,
} from '../modules/nights/archive/progress-output.ts';
import { scanArchive } from '../modules/nights/archive/scan-archive.ts';
import { recordNightImage } from '../modules/nights/build-triggers.ts';

/** Keeping pace with the server lets retention purge old nights while the import goes on. */
const MAX_PENDING_IMAGE_COUNT = 500;
const BACKLOG_CHECK_FRAME_COUNT = 50;
const BACKLOG_CHECK_INTERVAL_MS = 500;

/** The command runs no job, so it needs no secret. */
function openStorageContext(): StorageContext {
  const config = parseStorageConfig(process.env);
  const { dataDirectory } = config;
  assertDatabaseExists(dataDirectory);
  mkdirSync(getTemporaryDirectory(dataDirectory), { recursive: true });
  const database = openDatabase(dataDirectory);
  const context: StorageContext = {
    config,
    database,
    clock: systemClock,
    events: new EventEmitter(),
  };
  context.events.on('frameSkipped', ({ image }) => recordNightImage(context, image));
  return context;
}

function isServerRunning({ config }: StorageContext): boolean {
  const lock = acquireRunnerLock(config.dataDirectory);
  lock?.close();
  return lock === null;
}

async function waitForServerBacklog(context: StorageContext, cameraId: string): Promise<void> {
  const query = context.database
    .select({ pendingCount: count() })
    .from(images)
    .where(and(eq(images.cameraId, cameraId), eq(images.state, 'pending')));
  while (query.all()[0].pendingCount > MAX_PENDING_IMAGE_COUNT && isServerRunning(context)) {
    await setTimeout(BACKLOG_CHECK_INTERVAL_MS);
  }
}

export async function importImages(
  directory: string,
  { cameraId, timeZone }: { cameraId: string; timeZone?: string },
): Promise<ImportResult> {
  const context = openStorageContext();
  try {
    const camera = findActiveCamera(context, cameraId);
    if (!camera) throw new Error(`No camera has the id "${cameraId}"`);
    const archive = await scanArchive(directory, timeZone ?? camera.timeZone);
    printScanSummary(archive, timeZone ?? camera.timeZone);
    const printProgress = createProgressPrinter('Imported');
    const result = await importArchive(context, camera, archive, async (doneCount, totalCount) => {
      printProgress(doneCount, totalCount);
      if (doneCount % BACKLOG_CHECK_FRAME_COUNT === 0)
        await waitForServerBacklog(context, cameraId);
    });
    const when = isServerRunning(context) ? 'in the background' : 'when it next starts';
    console.error(`The server builds the nights ${when}`);
    return result;
  } finally {
    context.database.$client.close();
  }
}
