import type { TimeInterval } from '@nightdome/astronomy';
import { DAY_MS, getUtcOffsetMinutes, type LocalTimeRules, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { scaleUtc } from 'd3-scale';
import { formatLocalTime } from '../../format/time.ts';

export interface TimeTick {
  timeMs: number;
  label: string;
}

function selectPattern(wallClock: Date, allWallClocks: Date[]): string {
  if (allWallClocks.some((date) => date.getTime() % DAY_MS !== 0)) return 'HH:mm';
  if (allWallClocks.some((date) => date.getUTCDate() !== 1)) return 'd MMM';
  return wallClock.getUTCMonth() === 0 ? 'yyyy' : 'MMM';
}

/** At most `maxTickCount` instants at which the clock or calendar of `rules` shows a round value. */
export function listTimeTicks(
  { startMs, endMs }: TimeInterval,
  rules: LocalTimeRules,
  maxTickCount: number,
): TimeTick[] {
  const getOffsetMs = (timeMs: number): number => getUtcOffsetMinutes(rules, timeMs) * MINUTE_MS;
  const scale = scaleUtc().domain([startMs + getOffsetMs(startMs), endMs + getOffsetMs(endMs)]);
  // d3 takes the count as a hint and may return twice as many ticks.
  const tickCount = range(maxTickCount + 1, 0, -1).find(
    (count) => scale.ticks(count).length <= maxTickCount,
  );
  const wallClocks = tickCount ? scale.ticks(tickCount) : [];
  return wallClocks.flatMap((wallClock) => {
    const wallClockMs = wallClock.getTime();
    const timeMs = wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs));
    const isSkippedByClockChange = timeMs + getOffsetMs(timeMs) !== wallClockMs;
    return isSkippedByClockChange
      ? []
      : { timeMs, label: formatLocalTime(timeMs, rules, selectPattern(wallClock, wallClocks)) };
  });
}
