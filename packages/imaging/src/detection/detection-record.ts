import type { TimeInterval } from '@nightdome/astronomy';
import { type Detection, formatTimestamp } from '@nightdome/contracts';
import type { FrameInput } from '../analysis/types.ts';
import type { PeakStack } from '../frames/frame.ts';

/** The interval that contains the frame's exposure; null for a frame without a time. */
export function getFrameInterval({
  exposureWindow,
  takenAtMs,
  exposureMs,
}: FrameInput): TimeInterval | null {
  if (exposureWindow || takenAtMs === null) return exposureWindow;
  return { startMs: takenAtMs, endMs: takenAtMs + (exposureMs ?? 0) };
}

export function getSubframeInterval(
  { subframeStartsMs, subframeExposureMs }: PeakStack,
  firstIndex: number,
  lastIndex: number,
): TimeInterval {
  return {
    startMs: subframeStartsMs[firstIndex],
    endMs: subframeStartsMs[lastIndex] + subframeExposureMs,
  };
}

/** A detection without streak fields. The times of a frame that has none are the Unix epoch. */
export function createDetection(
  input: FrameInput,
  { type, confidence }: Pick<Detection, 'type' | 'confidence'>,
  interval: TimeInterval | null,
  cropBox: Detection['cropBox'],
): Detection {
  return {
    type,
    confidence,
    frameTakenAt: formatTimestamp(input.takenAtMs ?? 0),
    startAt: formatTimestamp(Math.floor(interval?.startMs ?? 0)),
    endAt: formatTimestamp(Math.ceil(interval?.endMs ?? 0)),
    startPx: null,
    endPx: null,
    cropBox,
    track: [],
    magnitude: null,
  };
}
