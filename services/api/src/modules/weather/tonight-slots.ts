import type { TimeInterval } from '@nightdome/astronomy';
import {
  formatTimestamp,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  type WeatherSlot,
} from '@nightdome/contracts';
import { pairs, range, sum } from 'd3-array';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { roundValue } from '../readings/aggregate.ts';
import { getLocalTimeRules } from '../sites/local-time.ts';
import { getMeasuredMeans, type Outlook } from './load-outlook.ts';

export type TimedSlot = WeatherSlot & TimeInterval;

export function roundPercent(valuePct: number): number {
  return Math.round(valuePct * 10) / 10;
}

/** Mean of a percentage over `intervals`, weighted by their durations. */
export function averageOverTime<Interval extends TimeInterval>(
  intervals: Interval[],
  getValuePct: (interval: Interval) => number,
): number {
  const weightedSum = sum(
    intervals,
    (interval) => getValuePct(interval) * (interval.endMs - interval.startMs),
  );
  return roundPercent(weightedSum / sum(intervals, ({ startMs, endMs }) => endMs - startMs));
}

/** Splits the interval at each of `boundariesMs` that lies inside it. */
export function splitInterval(
  { startMs, endMs }: TimeInterval,
  boundariesMs: number[],
): TimeInterval[] {
  const innerMs = [...new Set(boundariesMs)].filter((timeMs) => timeMs > startMs && timeMs < endMs);
  return pairs([startMs, ...innerMs.sort((a, b) => a - b), endMs], (fromMs, toMs) => ({
    startMs: fromMs,
    endMs: toMs,
  }));
}

/** One slot for each hour on the camera's clock; the first and last are cut to `darkness`. */
export function listTonightSlots(
  context: ServerContext,
  camera: CameraRow,
  outlook: Outlook,
  darkness: TimeInterval,
): TimedSlot[] {
  const nowMs = context.clock.getTimeMs();
  const offsetMs =
    getUtcOffsetMinutes(getLocalTimeRules(camera.timeZone, nowMs), darkness.startMs) * MINUTE_MS;
  const firstHourMs = darkness.startMs - ((darkness.startMs + offsetMs) % HOUR_MS);
  return splitInterval(darkness, range(firstHourMs, darkness.endMs, HOUR_MS)).map((interval) => {
    const measured =
      interval.endMs <= nowMs ? getMeasuredMeans(context, camera.id, interval) : null;
    const isMeasured = typeof measured?.cloudPct === 'number';
    const middleMs = (interval.startMs + interval.endMs) / 2;
    return {
      ...interval,
      time: formatTimestamp(interval.startMs),
      cloudPct: roundPercent(measured?.cloudPct ?? outlook.getCloudPct(middleMs)),
      uncertaintyPct: isMeasured ? 0 : Math.round(outlook.getUncertaintyPct(middleMs)),
      tempC: roundValue(measured?.tempC ?? outlook.getTempC(middleMs)),
      isMeasured,
    };
  });
}
