import { type CameraKind, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import type { ExifTime } from '@nightdome/imaging';
import { type CaptureTime, EARLIEST_TIME_MS } from '../images/capture-time.ts';
import { resolveWallClock } from '../sites/local-time.ts';

/** Upper bound for a frame's exposure, processing and upload together. */
const MAX_PUBLICATION_DELAY_MS = 5 * MINUTE_MS;
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;
/** indi-allsky stamps a frame after its readout, which takes up to this long. */
const MAX_READOUT_MS = 5 * SECOND_MS;

export interface PollObservation {
  kind: CameraKind;
  timeZone: string;
  fetchedAtMs: number;
  /** The Last-Modified header. */
  lastModified: string | null;
  /** `publishedAtMs` of the source's previous picture. */
  previousPublishedAtMs: number | null;
  exifTime: ExifTime | null;
  exposureMs: number | null;
}

export interface PolledCaptureTime extends CaptureTime {
  publishedAtMs: number;
}

/** EXIF rarely states its zone, so its time counts only when it falls just before publication. */
function resolveExifTimeMs(
  { exifTime, timeZone }: PollObservation,
  publishedAtMs: number,
): number | undefined {
  if (!exifTime) return undefined;
  const { wallClockMs, utcOffsetMinutes } = exifTime;
  return [
    wallClockMs - (utcOffsetMinutes ?? 0) * MINUTE_MS,
    ...resolveWallClock(wallClockMs, timeZone),
  ].find(
    (timeMs) =>
      timeMs >= publishedAtMs - MAX_PUBLICATION_DELAY_MS &&
      timeMs <= publishedAtMs + CLOCK_TOLERANCE_MS,
  );
}

/** Dates a polled picture by its EXIF time, else by Last-Modified, else by the fetch. */
export function derivePolledCaptureTime(observation: PollObservation): PolledCaptureTime {
  const { kind, fetchedAtMs, lastModified } = observation;
  const previousPublishedAtMs = observation.previousPublishedAtMs ?? EARLIEST_TIME_MS;
  const exposureMs = observation.exposureMs ?? 0;
  const modifiedAtMs = Date.parse(lastModified ?? '');
  const hasUsableHeader =
    modifiedAtMs > previousPublishedAtMs && modifiedAtMs <= fetchedAtMs + CLOCK_TOLERANCE_MS;
  const publishedAtMs = hasUsableHeader ? modifiedAtMs : fetchedAtMs;
  // Both EXIF and HTTP truncate times to whole seconds.
  const publicationWindow = {
    startMs: Math.min(
      Math.max(previousPublishedAtMs, publishedAtMs - MAX_PUBLICATION_DELAY_MS),
      publishedAtMs - exposureMs,
    ),
    endMs: publishedAtMs + (hasUsableHeader ? SECOND_MS : 0),
  };

  const exifMs = resolveExifTimeMs(observation, publishedAtMs);
  if (exifMs === undefined) {
    const timeSource = hasUsableHeader ? 'lastModified' : 'fetch';
    return {
      takenAtMs: publishedAtMs - exposureMs,
      timeSource,
      window: publicationWindow,
      publishedAtMs,
    };
  }
  const isStampedAtEnd = kind === 'typeA';
  const takenAtMs = isStampedAtEnd ? exifMs - exposureMs : exifMs;
  // Other programs stamp either end of the exposure, so their window covers both readings.
  const window =
    exposureMs > 0
      ? {
          startMs: exifMs - exposureMs - (isStampedAtEnd ? MAX_READOUT_MS : 0),
          endMs: takenAtMs + exposureMs + SECOND_MS,
        }
      : { ...publicationWindow, startMs: Math.min(publicationWindow.startMs, exifMs) };
  return { takenAtMs, timeSource: 'exif', window, publishedAtMs };
}
