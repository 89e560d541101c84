import { ApiError, MINUTE_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { findActiveCamera, getOwnedCamera, listOwnedCameras } from '../cameras/camera-queries.ts';
import { buildProductsJob } from './build-products-job.ts';
import { recordNightImage, relocateCurrentNights, requestPreview } from './build-triggers.ts';
import { listNights } from './list-nights.ts';
import { findNight } from './night-queries.ts';
import { enqueueExpiredNights, purgeNightJob, removeWorkJob } from './retention.ts';
import { serializeNightDetail } from './serialize-night.ts';

const RETENTION_INTERVAL_MS = 5 * MINUTE_MS;

export function createNightsModule(context: ServerContext): ServerModule {
  context.events.on('frameProcessed', ({ image }) => recordNightImage(context, image));
  context.events.on('frameSkipped', ({ image }) => recordNightImage(context, image));
  context.events.on('cameraUpdated', ({ camera, previous }) => {
    if (camera.lat !== previous.lat || camera.lon !== previous.lon)
      relocateCurrentNights(context, camera);
  });

  return {
    handlers: {
      listNights({ user, query }) {
        const cameras = query.cameraId
          ? [getOwnedCamera(context, user, query.cameraId)]
          : listOwnedCameras(context, user.id);
        return listNights(
          context,
          cameras.map(({ id }) => id),
          query,
        );
      },
      getNight({ user, params }) {
        const night = findNight(context, params.id);
        if (!night || findActiveCamera(context, night.cameraId)?.ownerId !== user.id) {
          throw new ApiError('NOT_FOUND', 'Night not found');
        }
        return serializeNightDetail(context, requestPreview(context, night));
      },
    },
    jobs: [buildProductsJob, purgeNightJob, removeWorkJob],
    periodicTasks: [
      {
        name: 'purge-expired-nights',
        intervalMs: RETENTION_INTERVAL_MS,
        run: () => enqueueExpiredNights(context),
      },
    ],
  };
}
