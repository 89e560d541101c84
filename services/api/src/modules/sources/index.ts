import { SECOND_MS } from '@nightdome/contracts';
import { and, eq, isNotNull, lte, notInArray } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { cameras } from '../cameras/tables.ts';
import { pollSource } from './poll-source.ts';
import { imageSources } from './tables.ts';

const MAX_CONCURRENT_POLL_COUNT = 32;

export function createSourcesModule(context: ServerContext): ServerModule {
  const { database, clock, shutdownSignal } = context;
  const pollingCameraIds = new Set<string>();

  /** Healthy sources go first, so that stalled ones cannot take all the connections. */
  async function pollDueSources(): Promise<void> {
    if (shutdownSignal.aborted) return;
    const dueSources = database
      .select({ camera: cameras, source: imageSources })
      .from(imageSources)
      .innerJoin(cameras, eq(cameras.id, imageSources.cameraId))
      .where(
        and(
          lte(imageSources.nextPollAtMs, clock.getTimeMs()),
          isNotNull(cameras.ownerId),
          notInArray(cameras.id, [...pollingCameraIds]),
        ),
      )
      .orderBy(imageSources.failureCount, imageSources.nextPollAtMs)
      .limit(MAX_CONCURRENT_POLL_COUNT - pollingCameraIds.size)
      .all();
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
