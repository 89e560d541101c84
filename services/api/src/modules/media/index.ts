import { access } from 'node:fs/promises';
import { ApiError } from '@nightdome/contracts';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import { deleteStrayFiles, STRAY_FILE_AGE_MS } from './disk-space.ts';
import { createMediaKey, getMediaPath, type MediaCategory } from './media-files.ts';
import { isVisibleToAudience, verifyMediaGrant } from './media-urls.ts';

/** Files that a camera sent may carry GPS tags, so visitors get re-encoded copies. */
const UPLOADED_CATEGORIES: string[] = ['frames', 'events'] satisfies MediaCategory[];
const PUBLIC_FRAME_CACHE_BYTES = 32 * 2 ** 20;
const OWNER_CACHE_CONTROL = 'private, max-age=86400, immutable';
/** Revalidation makes the sharing switches apply to copies in browser caches too. */
const PUBLIC_CACHE_CONTROL = 'private, no-cache';

function throwNotFound(): never {
  throw new ApiError('NOT_FOUND', 'Media not found');
}

export function createMediaModule(context: ServerContext): ServerModule {
  const { dataDirectory } = context.config;
  const publicFrames = new LRUCache<string, Uint8Array>({
    maxSize: PUBLIC_FRAME_CACHE_BYTES,
    sizeCalculation: (jpeg) => jpeg.length,
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const filePath = getMediaPath(dataDirectory, key);
      await access(filePath).catch(throwNotFound);
      return context.workers.runTask('interactive', 'renderPublicFrame', filePath);
    },
  });

  return {
    handlers: {
      async getMedia({ params: { cameraId, nightDate, category, fileName }, query, response }) {
        const key = createMediaKey(cameraId, nightDate, category as MediaCategory, fileName);
        const audience = verifyMediaGrant(context, key, query);
        const camera = findActiveCamera(context, cameraId);
        if (!camera || !isVisibleToAudience(camera, audience)) throwNotFound();

        const isOwner = audience === 'owner';
        response.set('Cache-Control', isOwner ? OWNER_CACHE_CONTROL : PUBLIC_CACHE_CONTROL);
        if (!isOwner && UPLOADED_CATEGORIES.includes(category)) {
          response.type('jpeg').send(await publicFrames.forceFetch(key));
        } else {
          response.sendFile(key, { root: getMediaPath(dataDirectory, '') });
        }
      },
    },
    periodicTasks: [
      {
        name: 'delete-stray-files',
        intervalMs: STRAY_FILE_AGE_MS,
        run: () => deleteStrayFiles(dataDirectory),
      },
    ],
  };
}
