import { ApiError, DAY_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { isSecretEqual, signValues } from '../../security/secrets.ts';
import type { CameraRow } from '../cameras/tables.ts';

/** For whom an address was made. Each request checks it against the camera's current switches. */
export type MediaAudience = 'owner' | 'publicPage' | 'network';

interface MediaGrant {
  audience: string;
  expires: string;
  signature: string;
}

export function isVisibleToAudience(camera: CameraRow, audience: MediaAudience): boolean {
  if (audience === 'owner') return true;
  return camera.shared && (audience === 'network' || camera.publicPage);
}

/** The address is the same throughout a UTC day, so that it can be cached, and lasts a day longer. */
export function createMediaUrl(
  { config, clock }: ServerContext,
  key: string,
  audience: MediaAudience = 'owner',
): string {
  const expires = String((Math.floor(clock.getTimeMs() / DAY_MS) + 2) * DAY_MS);
  const signature = signValues(config.secretKey, 'media', key, audience, expires);
  return `${config.publicUrl}/media/${key}?audience=${audience}&expires=${expires}&signature=${signature}`;
}

/** Returns the audience of a valid `grant` for `key`, or throws `SIGNATURE_INVALID`. */
export function verifyMediaGrant(
  { config, clock }: ServerContext,
  key: string,
  { audience, expires, signature }: MediaGrant,
): MediaAudience {
  const expectedSignature = signValues(config.secretKey, 'media', key, audience, expires);
  if (!isSecretEqual(signature, expectedSignature) || clock.getTimeMs() > Number(expires)) {
    throw new ApiError('SIGNATURE_INVALID', 'The media address has a wrong or expired signature');
  }
  return audience as MediaAudience;
}
