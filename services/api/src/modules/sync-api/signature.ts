import { createHmac } from 'node:crypto';
import { ApiError, MINUTE_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { decryptSecret, isSecretEqual } from '../../security/secrets.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';

const SIGNATURE_WINDOW_MS = 5 * MINUTE_MS;
/** Most likely first. */
const ACCEPTED_WINDOW_SHIFTS = [0, -1, 1, -2, -3, -4];

export interface SignatureCheck {
  camera: CameraRow;
  /** Throws unless the request's MAC covers `metadataBytes`. */
  verifyMetadata(metadataBytes: Buffer): void;
}

function throwSignatureError(): never {
  throw new ApiError(
    'SIGNATURE_INVALID',
    "The camera id, user or API key is wrong, or the camera's clock is more than 5 minutes off",
  );
}

function decryptApiKey(
  { config, logger }: ServerContext,
  cameraId: string,
  encrypted: string,
): string {
  try {
    return decryptSecret(config.secretKey, encrypted);
  } catch {
    const message = "The camera's API key was stored under another SECRET_KEY";
    logger.error({ cameraId }, message);
    throw new ApiError('SIGNATURE_INVALID', message);
  }
}

/** Starts verifying the `bearerToken` (`user:mac`), against the time at which the request began. */
export function startSignatureCheck(
  context: ServerContext,
  cameraId: string,
  bearerToken: string,
): SignatureCheck {
  const [user, mac = ''] = bearerToken.split(':');
  const camera = findActiveCamera(context, cameraId);
  if (!camera?.encryptedApiKey || camera.apiUser !== user) throwSignatureError();
  const apiKey = decryptApiKey(context, cameraId, camera.encryptedApiKey);
  const windowIndex = Math.floor(context.clock.getTimeMs() / SIGNATURE_WINDOW_MS);
  return {
    camera,
    verifyMetadata(metadataBytes) {
      const isValid = ACCEPTED_WINDOW_SHIFTS.some((shift) => {
        const hmac = createHmac('sha3-512', apiKey).update(String(windowIndex + shift));
        return isSecretEqual(mac, hmac.update(metadataBytes).digest('hex'));
      });
      if (!isValid) throwSignatureError();
    },
  };
}
