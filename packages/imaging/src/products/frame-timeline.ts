import type { TimeInterval } from '@nightdome/astronomy';
import { MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import { median, pairs } from 'd3-array';

const CADENCE_WINDOW_SIZE = 5;
/** An interval is a gap if it exceeds both this multiple of the cadence and `MIN_GAP_MS`. */
const MIN_GAP_CADENCES = 3;
const MIN_GAP_MS = MINUTE_MS;
/** Assumed for a single frame. */
const DEFAULT_CADENCE_MS = 30 * SECOND_MS;
/** Frames farther apart than this do not cover the time between them, however regular they are. */
const MAX_CADENCE_MS = 20 * MINUTE_MS;

/** Undefined if `intervalsMs` show no cadence. */
function getCadenceMs(intervalsMs: number[]): number | undefined {
  const cadenceMs = median(intervalsMs);
  return cadenceMs ? Math.min(MAX_CADENCE_MS, Math.ceil(cadenceMs)) : undefined;
}

/**
 * The interval that each of the ascending `timesMs` stands for: until the next frame, or for one
 * cadence before a gap and at the end.
 */
export function getFrameSpans(timesMs: number[]): TimeInterval[] {
  const intervalsMs = pairs(timesMs, (earlierMs, laterMs) => laterMs - earlierMs);
  return timesMs.map((startMs, index) => {
    const intervalMs = intervalsMs[index] ?? Infinity;
    if (intervalMs <= MIN_GAP_MS) return { startMs, endMs: timesMs[index + 1] };
    const afterMs = getCadenceMs(intervalsMs.slice(index + 1, index + 1 + CADENCE_WINDOW_SIZE));
    const beforeMs =
      getCadenceMs(intervalsMs.slice(Math.max(0, index - CADENCE_WINDOW_SIZE), index)) ??
      afterMs ??
      getCadenceMs(intervalsMs) ??
      DEFAULT_CADENCE_MS;
    // The slower side decides, so that a change of cadence is no gap.
    const isGap = intervalMs > MIN_GAP_CADENCES * Math.max(beforeMs, afterMs ?? 0);
    return { startMs, endMs: isGap ? startMs + beforeMs : timesMs[index + 1] };
  });
}

/** The parts of `period` that the ascending `spans` leave uncovered. */
export function findCoverageGaps(spans: TimeInterval[], period: TimeInterval): TimeInterval[] {
  if (spans.length === 0) return [period];
  const startsMs = [period.startMs, ...spans.map(({ endMs }) => endMs)];
  return startsMs
    .map((startMs, index) => ({ startMs, endMs: spans[index]?.startMs ?? period.endMs }))
    .filter(({ startMs, endMs }, index) => {
      // The wait for the first frame after dusk, or for the next one, is not a gap.
      const span = spans[Math.max(0, index - 1)];
      return endMs - startMs > Math.max(MIN_GAP_MS, span.endMs - span.startMs);
    });
}
