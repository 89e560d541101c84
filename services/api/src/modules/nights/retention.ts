import { rm } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { and, eq, inArray, isNull, lte, ne, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job-queue.ts';
import { events } from '../events/tables.ts';
import { getImageKeys } from '../images/image-keys.ts';
import { findLatestImage } from '../images/image-queries.ts';
import { type ImageRow, images } from '../images/tables.ts';
import { getMediaPath } from '../media/media-files.ts';
import { removeOldProducts, removeWorkDirectory } from './night-files.ts';
import { findNight, findNightDetails, hasPendingImages, updateNight } from './night-queries.ts';
import { type NightRow, nights } from './tables.ts';

/** A backlog within this time of the last build is merged without decoding the night again. */
const WORK_RETENTION_MS = 6 * HOUR_MS;
/** A night that was just built from old frames may still receive more of them. */
const PURGE_DELAY_MS = 10 * MINUTE_MS;
/** Keeps each write short, so that uploads go on during a purge. */
const PURGE_BATCH_ROW_COUNT = 200;

export const removeWorkJob: JobDefinition<{ nightId: string }> = {
  type: 'remove-night-work',
  async run(context, { nightId }) {
    const night = findNight(context, nightId);
    if (night?.buildDueAtMs !== null) return;
    await removeWorkDirectory(context.config.dataDirectory, night);
    await removeOldProducts(context.config.dataDirectory, night, [night.productVersion]);
  },
};

function enqueueNightJob(
  context: ServerContext,
  job: JobDefinition<{ nightId: string }>,
  { id, cameraId }: NightRow,
  runAtMs?: number,
): void {
  enqueueJob(
    context,
    job,
    { nightId: id },
    { queueKey: cameraId, deduplicationKey: id, runAtMs, priority: 'background' },
  );
}

export function scheduleWorkRemoval(context: ServerContext, night: NightRow): void {
  enqueueNightJob(context, removeWorkJob, night, context.clock.getTimeMs() + WORK_RETENTION_MS);
}

function createExpiryCondition({ clock, config }: ServerContext): SQL | undefined {
  const nowMs = clock.getTimeMs();
  return and(
    eq(nights.hasPurgeableFiles, true),
    lte(nights.endMs, nowMs - config.imageRetentionNights * DAY_MS),
    isNull(nights.buildDueAtMs),
    eq(nights.isImporting, false),
    or(isNull(nights.builtAtMs), lte(nights.builtAtMs, nowMs - PURGE_DELAY_MS)),
  );
}

/** Frames with an event stay, and so does the last picture of a camera that has gone silent. */
function listExpiredImages(context: ServerContext, night: NightRow): ImageRow[] {
  const eventFrames = context.database
    .select({ takenAtMs: events.frameTakenAtMs })
    .from(events)
    .where(and(eq(events.nightId, night.id), eq(events.isDismissed, false)))
    .all();
  const eventTimesMs = new Set(eventFrames.map(({ takenAtMs }) => takenAtMs));
  const latestImageId = findLatestImage(context, night.cameraId)?.id;
  return context.database
    .select()
    .from(images)
    .where(and(eq(images.nightId, night.id), ne(images.state, 'pending')))
    .all()
    .filter(({ id, takenAtMs }) => id !== latestImageId && !eventTimesMs.has(takenAtMs));
}

/** Rows change first, so that no list names a missing file. A repeated job removes the rest. */
async function purgeImages(
  { config, database }: ServerContext,
  batch: ImageRow[],
  stripImageIds: Set<string>,
): Promise<void> {
  const readyIds = batch.filter(({ state }) => state === 'ready').map(({ id }) => id);
  database.update(images).set({ state: 'purged' }).where(inArray(images.id, readyIds)).run();
  for (const image of batch) {
    const { frameKey, displayKey, thumbnailKey } = getImageKeys(image);
    const keys = new Set([frameKey, displayKey]);
    if (!stripImageIds.has(image.id)) keys.add(thumbnailKey);
    for (const key of keys) await rm(getMediaPath(config.dataDirectory, key), { force: true });
  }
}

export const purgeNightJob: JobDefinition<{ nightId: string }> = {
  type: 'purge-night',
  async run(context, { nightId }) {
    const night = context.database
      .select()
      .from(nights)
      .where(and(eq(nights.id, nightId), createExpiryCondition(context)))
      .get();
    if (!night || hasPendingImages(context, night)) return;

    // A night with only daytime frames can still be built, as when an archive is imported in parts.
    updateNight(context, nightId, { isPurged: night.productVersion !== null });
    await removeWorkDirectory(context.config.dataDirectory, night);
    const stripImageIds = new Set(findNightDetails(context, nightId)?.strip.map(({ id }) => id));
    const expiredImages = listExpiredImages(context, night);
    while (expiredImages.length > 0) {
      await purgeImages(context, expiredImages.splice(0, PURGE_BATCH_ROW_COUNT), stripImageIds);
    }
    return () => void updateNight(context, nightId, { hasPurgeableFiles: false });
  },
};

export function enqueueExpiredNights(context: ServerContext): void {
  const expiredNights = context.database
    .select()
    .from(nights)
    .where(createExpiryCondition(context))
    .all();
  for (const night of expiredNights) enqueueNightJob(context, purgeNightJob, night);
}
