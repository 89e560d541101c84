import { hash } from 'node:crypto';
import { rmSync } from 'node:fs';
import type { ServerContext } from '../../context.ts';
import { getBearerToken } from '../../http/authenticate-request.ts';
import { consumeSpooledFile, rethrowMultipartError } from '../../http/uploads.ts';
import type { ServerModule } from '../../server-module.ts';
import { createTemporaryPath } from '../media/media-files.ts';
import { parseSyncMetadata } from './metadata.ts';
import { readSyncParts } from './read-parts.ts';
import { receiveSyncImage } from './receive-image.ts';
import { findSensorSlots } from './sensor-slots.ts';
import { startSignatureCheck } from './signature.ts';
import { saveSyncApiStation } from './station-store.ts';

/** The client stores the id in a signed 32-bit column and never sends it back. */
function deriveReplyId(metadataBytes: Buffer): number {
  return hash('sha256', metadataBytes, 'buffer').readUInt32BE() >>> 1;
}

/** Assets other than `camera` and `image` are acknowledged and dropped; the server builds its own. */
export function createSyncApiModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      async receiveSyncApiAsset({ params: { cameraId, asset }, request }) {
        const receivedAtMs = context.clock.getTimeMs();
        const { camera, verifyMetadata } = startSignatureCheck(
          context,
          cameraId,
          getBearerToken(request),
        );
        const mediaPath =
          asset === 'image' ? createTemporaryPath(context.config.dataDirectory) : null;
        try {
          const metadataBytes = await readSyncParts(request, { verifyMetadata, mediaPath }).catch(
            rethrowMultipartError,
          );
          const metadata = parseSyncMetadata(metadataBytes, asset);
          if (asset === 'camera') saveSyncApiStation(context, camera.id, findSensorSlots(metadata));
          if (mediaPath) {
            await consumeSpooledFile(context, mediaPath, (bytes) =>
              receiveSyncImage(context, camera, {
                metadata,
                bytes,
                spoolPath: mediaPath,
                receivedAtMs,
              }),
            );
          }
          return { id: deriveReplyId(metadataBytes) };
        } finally {
          if (mediaPath) rmSync(mediaPath, { force: true });
        }
      },
    },
  };
}
