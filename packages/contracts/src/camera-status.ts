import { z } from 'zod';
import { MINUTE_MS } from './durations.ts';

export const ONLINE_MAX_AGE_MS = 5 * MINUTE_MS;
export const STALE_MAX_AGE_MS = 60 * MINUTE_MS;

export const cameraStatusSchema = z.enum(['pairing', 'online', 'stale', 'offline']);
export type CameraStatus = z.infer<typeof cameraStatusSchema>;

/** A camera that was never seen (`lastSeenMs` is null) is still pairing. */
export function deriveCameraStatus(lastSeenMs: number | null, nowMs: number): CameraStatus {
  if (lastSeenMs === null) return 'pairing';
  const ageMs = nowMs - lastSeenMs;
  if (ageMs <= ONLINE_MAX_AGE_MS) return 'online';
  return ageMs <= STALE_MAX_AGE_MS ? 'stale' : 'offline';
}
