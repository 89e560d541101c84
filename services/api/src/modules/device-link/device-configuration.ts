import { hash } from 'node:crypto';
import { ApiError, type DeviceConfiguration, siteSchema } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { findPendingRequest } from '../camera-settings/settings-store.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { findUnusedToken } from '../pairing/enrollment.ts';

/** Reads the camera again, because its device token may have been revoked during a long poll. */
export function getDeviceConfiguration(
  context: ServerContext,
  { id, deviceTokenHash }: CameraRow,
): DeviceConfiguration {
  const camera = findActiveCamera(context, id);
  if (camera?.deviceTokenHash !== deviceTokenHash) {
    throw new ApiError('UNAUTHENTICATED', 'The device token was revoked');
  }
  const token = findUnusedToken(context, id);
  const isSetupRequested = token && token.expiresAtMs > context.clock.getTimeMs();
  const fields = {
    site: siteSchema.parse(camera),
    settingsRequest: findPendingRequest(context, id),
    setupRequestId: isSetupRequested ? token.setupRequestId : null,
  };
  return { ...fields, revision: hash('sha256', JSON.stringify(fields), 'base64url') };
}
