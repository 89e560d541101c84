import { ONLINE_MAX_AGE_MS } from '@nightdome/contracts';
import type { FrameCamera } from './frame-types.ts';

export type StaleCause = 'connection' | 'camera';

/** Why the image on screen is not current, or null. It does not depend on the device's clock. */
export function getStaleCause(
  { status, lastSeenAt, latestImage }: FrameCamera,
  hasRefreshFailed: boolean,
): StaleCause | null {
  if (hasRefreshFailed) return 'connection';
  if (status === 'stale' || status === 'offline') return 'camera';
  if (lastSeenAt === null || latestImage === null) return null;
  // Heartbeats and text placards keep a camera online although it captures nothing.
  const imageLagMs = Date.parse(lastSeenAt) - Date.parse(latestImage.windowEndAt);
  return imageLagMs > ONLINE_MAX_AGE_MS ? 'camera' : null;
}
