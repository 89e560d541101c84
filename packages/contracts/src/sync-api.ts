import { z } from 'zod';
import type { RouteTable } from './route.ts';

export const syncApiRoutes = {
  receiveSyncApiAsset: {
    method: 'PUT',
    path: '/ingest/indi-allsky/:cameraId/sync/v1/:asset',
    access: 'signature',
    summary: "indi-allsky's SyncAPI: the file parts metadata and media, signed with HMAC-SHA3-512",
    response: z.object({ id: z.int() }),
  },
} as const satisfies RouteTable;
