import { SECOND_MS } from '@nightdome/contracts';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { definePreparedQuery, notInJsonArray } from '../../database/prepared-queries.ts';
import type { ServerModule } from '../../server-module.ts';
import { cameras } from '../cameras/tables.ts';
import { pollSource } from './poll-source.ts';
import { imageSources } from './tables.ts';

const MAX_CONCURRENT_POLL_COUNT = 32;

/** Healthy sources go first, so that stalled ones cannot take all the connections. */
const getDueSourcesQuery = definePreparedQuery((database) =>
  database
    .select({ camera: cameras, source: imageSources })
    .from(imageSources)
    .innerJoin(cameras, eq(cameras.id, imageSources.cameraId))
    .where(
      and(
        lte(imageSources.nextPollAtMs, sql.placeholder('nowMs')),
        isNotNull(cameras.ownerId),
        notInJsonArray(cameras.id, 'pollingCameraIds'),
      ),
    )
    .orderBy(imageSources.failureCount, imageSources.nextPollAtMs)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function createSourcesModule(context: ServerContext): ServerModule {
  const { database, clock, shutdownSignal } = context;
  const pollingCameraIds = new Set<string>();

  async function pollDueSources(): Promise<void> {
    if (shutdownSignal.aborted) return;
    const dueSources = getDueSourcesQuery(database).all({
      nowMs: clock.getTimeMs(),
      pollingCameraIds: JSON.stringify([...pollingCameraIds]),
      limit: MAX_CONCURRENT_POLL_COUNT - pollingCameraIds.size,
    });
    await Promise.all(
      dueSources.map(async ({ camera, source }) => {
        const fillsLastSlot = pollingCameraIds.add(camera.id).size === MAX_CONCURRENT_POLL_COUNT;
        await pollSource(context, camera, source).finally(() => pollingCameraIds.delete(camera.id));
        if (fillsLastSlot) await pollDueSources();
      }),
    );
  }

  return {
    handlers: {},
    periodicTasks: [
      { name: 'poll-sources', intervalMs: SECOND_MS / 4, allowsOverlap: true, run: pollDueSources },
    ],
  };
}
