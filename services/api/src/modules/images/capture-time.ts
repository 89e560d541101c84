import type { TimeInterval } from '@nightdome/astronomy';
import { ApiError, MINUTE_MS, type TimeSource } from '@nightdome/contracts';
import type { StorageContext } from '../../context.ts';

/** Boards without a clock battery start in 1970, or on the first day of 2000. */
export const EARLIEST_TIME_MS = Date.UTC(2001, 0);
/** A frame dated further ahead would stay the latest image until that time. */
export const MAX_CLOCK_LEAD_MS = 10 * MINUTE_MS;

export interface CaptureTime {
  /** Start of the exposure. */
  takenAtMs: number;
  timeSource: TimeSource;
  /** Interval that certainly contains the exposure. */
  window: TimeInterval;
}

export function isPlausibleTime({ clock }: StorageContext, timeMs: number): boolean {
  return timeMs >= EARLIEST_TIME_MS && timeMs <= clock.getTimeMs() + MAX_CLOCK_LEAD_MS;
}

export function assertPlausibleTime(context: StorageContext, timeMs: number): void {
  if (isPlausibleTime(context, timeMs)) return;
  throw new ApiError(
    'IMAGE_TIME_INVALID',
    `Capture time ${new Date(timeMs).toJSON()} is before 2001 or in the future`,
  );
}
