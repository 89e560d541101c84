import { DAY_MS, HOUR_MS, type Site, type TwilightKind } from '@nightdome/contracts';
import { Body, SearchAltitude, SearchHourAngle } from 'astronomy-engine';
import { createObserver } from './observer.ts';
import { getSunAltitudeDeg } from './solar-system.ts';

export const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;
export const NAUTICAL_TWILIGHT_ALTITUDE_DEG = -12;
export const ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG = -18;

/** Half-open interval in Unix milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface TwilightTimes {
  kind: TwilightKind;
  duskMs: number | null;
  dawnMs: number | null;
  /** Dusk to dawn, extended to solar noon where a crossing is missing; null in polar day. */
  darkness: TimeInterval | null;
}

function getMeanNoonOffsetMs(site: Site): number {
  return (12 - site.lon / 15) * HOUR_MS;
}

/** The search starts at a time fixed by `dayIndex`, so all callers get identical boundaries. */
function findSolarNoonMs(site: Site, dayIndex: number): number {
  const searchStart = new Date(dayIndex * DAY_MS + getMeanNoonOffsetMs(site) - HOUR_MS);
  return SearchHourAngle(Body.Sun, createObserver(site), 0, searchStart).time.date.getTime();
}

/** The interval from solar noon to solar noon that contains `timeMs`. */
export function getNightInterval(site: Site, timeMs: number): TimeInterval {
  const dayIndex = Math.round((timeMs - getMeanNoonOffsetMs(site)) / DAY_MS);
  const nearestNoonMs = findSolarNoonMs(site, dayIndex);
  return timeMs < nearestNoonMs
    ? { startMs: findSolarNoonMs(site, dayIndex - 1), endMs: nearestNoonMs }
    : { startMs: nearestNoonMs, endMs: findSolarNoonMs(site, dayIndex + 1) };
}

/** Times within `night` at which the Sun's centre crosses `sunAltitudeDeg`, without refraction. */
export function getTwilightTimes(
  site: Site,
  night: TimeInterval,
  sunAltitudeDeg: number = CIVIL_TWILIGHT_ALTITUDE_DEG,
): TwilightTimes {
  const findCrossingMs = (direction: 1 | -1, fromMs: number): number | null =>
    SearchAltitude(
      Body.Sun,
      createObserver(site),
      direction,
      new Date(fromMs),
      (night.endMs - fromMs) / DAY_MS,
      sunAltitudeDeg,
    )?.date.getTime() ?? null;

  const duskMs = findCrossingMs(-1, night.startMs);
  const dawnMs = findCrossingMs(1, duskMs ?? night.startMs);
  const darkness = { startMs: duskMs ?? night.startMs, endMs: dawnMs ?? night.endMs };
  if (duskMs !== null) {
    return { kind: dawnMs === null ? 'duskOnly' : 'normal', duskMs, dawnMs, darkness };
  }
  if (dawnMs !== null) return { kind: 'dawnOnly', duskMs, dawnMs, darkness };
  return getSunAltitudeDeg(site, night.startMs) < sunAltitudeDeg
    ? { kind: 'alwaysBelow', duskMs, dawnMs, darkness }
    : { kind: 'alwaysAbove', duskMs, dawnMs, darkness: null };
}

/** The night in progress at `timeMs`, or the coming one once civil dawn has passed. */
export function getTonightInterval(site: Site, timeMs: number): TimeInterval {
  const night = getNightInterval(site, timeMs);
  const { darkness } = getTwilightTimes(site, night);
  const darknessEndMs = darkness?.endMs ?? (night.startMs + night.endMs) / 2;
  return timeMs < darknessEndMs ? night : getNightInterval(site, night.endMs);
}
