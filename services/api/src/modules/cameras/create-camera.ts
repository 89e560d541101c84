import { ApiError, type NewCamera } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { encryptSecret, generateId } from '../../security/secrets.ts';
import { findTimeZone } from '../sites/local-time.ts';
import { startPolling, validateSource } from '../sources/connect-source.ts';
import { getActiveCamera, listOwnedCameras } from './camera-queries.ts';
import { type CameraRow, cameras } from './tables.ts';

/** Writes the camera's row without contacting its address. */
export function insertCamera(context: ServerContext, ownerId: string, input: NewCamera): CameraRow {
  const { database, config, clock, events } = context;
  return runTransaction(database, () => {
    if (listOwnedCameras(context, ownerId).length >= config.maxCamerasPerUser) {
      throw new ApiError(
        'CAMERA_LIMIT_REACHED',
        `An account may have at most ${config.maxCamerasPerUser} cameras`,
      );
    }
    const camera = database
      .insert(cameras)
      .values({
        ...input,
        id: generateId(),
        ownerId,
        createdAtMs: clock.getTimeMs(),
        timeZone: findTimeZone(input),
        encryptedApiKey:
          input.kind === 'typeA' ? encryptSecret(config.secretKey, input.apiKey) : null,
      })
      .returning()
      .get();
    events.emit('cameraCreated', { camera });
    return camera;
  });
}

/** Adds a camera. One with an address must first return an image, which becomes its first frame. */
export async function createCamera(
  context: ServerContext,
  ownerId: string,
  input: NewCamera,
): Promise<CameraRow> {
  const firstImage = await validateSource(context, input);
  const camera = insertCamera(context, ownerId, input);
  if (firstImage) await startPolling(context, camera, firstImage);
  return getActiveCamera(context, camera.id);
}
