import { tzOffset, tzScan } from '@date-fns/tz';
import { getNightInterval, type TimeInterval, type TwilightTimes } from '@nightdome/astronomy';
import {
  DAY_MS,
  formatTimestamp,
  type LocalTimeRules,
  MINUTE_MS,
  type Site,
  type Twilight,
} from '@nightdome/contracts';
import lookUpTimeZone from '@photostructure/tz-lookup';

const OFFSET_HISTORY_YEARS = 12;
const rulesByZoneAndYear = new Map<string, LocalTimeRules>();

export function findTimeZone({ lat, lon }: Pick<Site, 'lat' | 'lon'>): string {
  return lookUpTimeZone(lat, lon);
}

function getOffsetMs(timeZone: string, timeMs: number): number {
  return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

/** `tzScan` steps by whole hours, but a zone with a half-hour offset changes between two steps. */
function refineChangeMs(timeZone: string, date: Date, offsetMinutes: number): number {
  const earlierMs = date.getTime() - 30 * MINUTE_MS;
  return tzOffset(timeZone, new Date(earlierMs)) === offsetMinutes ? earlierMs : date.getTime();
}

/** The offsets of `timeZone` for the past `OFFSET_HISTORY_YEARS` years and the next year. */
export function getLocalTimeRules(timeZone: string, nowMs: number): LocalTimeRules {
  const year = new Date(nowMs).getUTCFullYear();
  let rules = rulesByZoneAndYear.get(`${timeZone} ${year}`);
  if (!rules) {
    const start = new Date(Date.UTC(year - OFFSET_HISTORY_YEARS, 0));
    const changes = tzScan(timeZone, { start, end: new Date(Date.UTC(year + 2, 0)) });
    const utcOffsets = [{ date: start, offset: tzOffset(timeZone, start) }, ...changes].map(
      ({ date, offset }) => ({
        fromAt: formatTimestamp(refineChangeMs(timeZone, date, offset)),
        offsetMinutes: offset,
      }),
    );
    rules = { timeZone, utcOffsets };
    rulesByZoneAndYear.set(`${timeZone} ${year}`, rules);
  }
  return rules;
}

/** The calendar date in `timeZone` at `timeMs`, as YYYY-MM-DD. */
export function formatLocalDate(timeMs: number, timeZone: string): string {
  return formatTimestamp(timeMs + getOffsetMs(timeZone, timeMs)).slice(0, 10);
}

/**
 * The instants, ascending, at which clocks in `timeZone` show `wallClockMs` (a reading expressed as
 * if it were UTC): two in the hour that a clock change repeats, otherwise one.
 */
export function resolveWallClock(wallClockMs: number, timeZone: string): number[] {
  const offsetsMs = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getOffsetMs(timeZone, wallClockMs + shiftMs),
  );
  const candidatesMs = [...new Set(offsetsMs)].map((offsetMs) => wallClockMs - offsetMs);
  const timesMs = candidatesMs.filter(
    (timeMs) => timeMs + getOffsetMs(timeZone, timeMs) === wallClockMs,
  );
  return timesMs.length > 0 ? timesMs : candidatesMs.slice(0, 1);
}

/** The night whose evening has the local `date` (YYYY-MM-DD). */
export function getNightIntervalOfDate(site: Site, timeZone: string, date: string): TimeInterval {
  const [nextMidnightMs] = resolveWallClock(Date.parse(date) + DAY_MS, timeZone);
  return getNightInterval(site, nextMidnightMs - 1);
}

export function serializeTwilight({ kind, duskMs, dawnMs }: TwilightTimes): Twilight {
  return { twilightKind: kind, duskAt: formatTimestamp(duskMs), dawnAt: formatTimestamp(dawnMs) };
}
