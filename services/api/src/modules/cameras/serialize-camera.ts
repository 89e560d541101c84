import { type Camera, deriveCameraStatus, formatTimestamp } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { findLatestImage } from '../images/image-queries.ts';
import { serializeImage } from '../images/serialize-image.ts';
import type { MediaAudience } from '../media/media-urls.ts';
import { getLocalTimeRules } from '../sites/local-time.ts';
import type { CameraRow } from './tables.ts';

export function serializeCamera(
  context: ServerContext,
  camera: CameraRow,
  audience?: MediaAudience,
): Camera {
  const { encryptedApiKey, deviceTokenHash, ownerId, lastSeenAtMs, ...fields } = camera;
  const nowMs = context.clock.getTimeMs();
  const latestImage = findLatestImage(context, camera.id);
  return {
    ...fields,
    ...getLocalTimeRules(camera.timeZone, nowMs),
    ownerId: ownerId ?? '',
    status: deriveCameraStatus(lastSeenAtMs, nowMs),
    lastSeenAt: formatTimestamp(lastSeenAtMs),
    latestImage: latestImage ? serializeImage(context, latestImage, audience) : null,
  };
}
