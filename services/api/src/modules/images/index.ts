import { ApiError } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { findLatestImage, listImages } from './image-queries.ts';
import { flushDetectionsJob, processFrameJob } from './process-frame-job.ts';
import { serializeImage } from './serialize-image.ts';

export function createImagesModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      getLatestImage({ camera }) {
        const image = findLatestImage(context, camera.id);
        if (!image) throw new ApiError('NOT_FOUND', 'The camera has no image yet');
        return serializeImage(context, image);
      },
      listImages: ({ camera, query }) => listImages(context, camera.id, query),
    },
    jobs: [processFrameJob, flushDetectionsJob],
  };
}
