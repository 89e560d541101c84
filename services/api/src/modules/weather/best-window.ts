import type { TimeInterval } from '@nightdome/astronomy';
import {
  HOUR_MS,
  MAX_GOOD_CLOUD_PCT,
  MAX_PARTIAL_CLOUD_PCT,
  type Weather,
} from '@nightdome/contracts';
import { greatest } from 'd3-array';
import { serializePeriod } from '../readings/reading-period.ts';
import type { NightSky } from './night-sky.ts';
import { averageOverTime, splitInterval, type TimedSlot } from './tonight-slots.ts';

const MIN_WINDOW_MS = HOUR_MS;
const CLOUD_LIMITS_PCT = [
  MAX_GOOD_CLOUD_PCT,
  (MAX_GOOD_CLOUD_PCT + MAX_PARTIAL_CLOUD_PCT) / 2,
  MAX_PARTIAL_CLOUD_PCT,
];

/** An interval with constant conditions. */
interface Segment extends TimeInterval {
  cloudPct: number;
  isDark: boolean;
  isMoonless: boolean;
}

type SegmentPredicate = (segment: Segment) => boolean;

/** In order of preference. */
const LIGHT_CRITERIA: SegmentPredicate[] = [
  ({ isDark, isMoonless }) => isDark && isMoonless,
  ({ isDark }) => isDark,
  () => true,
];

function listSegments(
  slots: TimedSlot[],
  { deepDarkness, moon }: NightSky,
  nowMs: number,
): Segment[] {
  const darkIntervals = deepDarkness ? [deepDarkness] : [];
  const boundariesMs = [...darkIntervals, ...moon.visibleIntervals].flatMap(
    ({ startMs, endMs }) => [startMs, endMs],
  );
  const containsTime = (intervals: TimeInterval[], timeMs: number): boolean =>
    intervals.some(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs);
  return slots.flatMap((slot) =>
    splitInterval(slot, [nowMs, ...boundariesMs])
      .filter(({ startMs }) => startMs >= nowMs)
      .map((interval) => ({
        ...interval,
        cloudPct: slot.cloudPct,
        isDark: containsTime(darkIntervals, interval.startMs),
        isMoonless: !containsTime(moon.visibleIntervals, interval.startMs),
      })),
  );
}

function getDurationMs(run: Segment[]): number {
  return run.length > 0 ? run[run.length - 1].endMs - run[0].startMs : 0;
}

function findLongestRun(segments: Segment[], isAccepted: SegmentPredicate): Segment[] {
  const runs: Segment[][] = [[]];
  for (const segment of segments) {
    if (isAccepted(segment)) runs[runs.length - 1].push(segment);
    else runs.push([]);
  }
  return greatest(runs, getDurationMs) ?? [];
}

/** The longest stretch after `nowMs` under the best conditions that last for `MIN_WINDOW_MS`. */
export function findBestWindow(
  slots: TimedSlot[],
  sky: NightSky,
  nowMs: number,
): Weather['bestWindow'] {
  const segments = listSegments(slots, sky, nowMs);
  const minDurationMs = Math.min(MIN_WINDOW_MS, getDurationMs(segments));
  for (const maxCloudPct of CLOUD_LIMITS_PCT) {
    for (const isLightAccepted of LIGHT_CRITERIA) {
      const run = findLongestRun(
        segments,
        (segment) => segment.cloudPct <= maxCloudPct && isLightAccepted(segment),
      );
      if (run.length === 0 || getDurationMs(run) < minDurationMs) continue;
      return {
        ...serializePeriod({ startMs: run[0].startMs, endMs: run[run.length - 1].endMs }),
        cloudPct: averageOverTime(run, ({ cloudPct }) => cloudPct),
        isMoonless: run.every(({ isMoonless }) => isMoonless),
      };
    }
  }
  return null;
}
