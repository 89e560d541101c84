import {
  DAY_MS,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type LocalTimeRules,
} from '@nightdome/contracts';
import { format } from 'date-fns/format';
import { t } from '../i18n/index.ts';
import { MISSING_VALUE } from './quantities.ts';

/** ISO 8601 text or Unix milliseconds. */
export type Instant = string | number;

export const UTC_RULES: LocalTimeRules = {
  timeZone: 'UTC',
  utcOffsets: [{ fromAt: '1970-01-01T00:00:00.000Z', offsetMinutes: 0 }],
};

const DURATION_UNITS = [
  { symbol: 'd', lengthMs: DAY_MS },
  { symbol: 'h', lengthMs: HOUR_MS },
  { symbol: 'min', lengthMs: MINUTE_MS },
  { symbol: 's', lengthMs: SECOND_MS },
];

function getTimeMs(time: Instant): number {
  return new Date(time).getTime();
}

/** A date whose local getters, which date-fns formats, read UTC instead of the device's zone. */
function createUtcDate(time: Instant | Date): Date {
  const date = new Date(time);
  return Object.assign(date, {
    getFullYear: date.getUTCFullYear,
    getMonth: date.getUTCMonth,
    getDate: date.getUTCDate,
    getDay: date.getUTCDay,
    getHours: date.getUTCHours,
    getMinutes: date.getUTCMinutes,
  });
}

/** Formats `time` with a date-fns `pattern` in the zone of `rules`, whatever the device's zone. */
export function formatLocalTime(time: Instant, rules: LocalTimeRules, pattern: string): string {
  const timeMs = getTimeMs(time);
  const wallClockMs = timeMs + getUtcOffsetMinutes(rules, timeMs) * MINUTE_MS;
  return format(wallClockMs, pattern, { in: createUtcDate });
}

export function formatTime(time: Instant, rules: LocalTimeRules): string {
  return formatLocalTime(time, rules, 'HH:mm');
}

export function formatTimeWithSeconds(time: Instant, rules: LocalTimeRules): string {
  return formatLocalTime(time, rules, 'HH:mm:ss');
}

export function formatDate(time: Instant, rules: LocalTimeRules): string {
  return formatLocalTime(time, rules, 'd MMM yyyy');
}

/** Includes the year when it is not that of `nowMs`. */
export function formatDateTime(
  time: Instant,
  rules: LocalTimeRules,
  nowMs: number = Date.now(),
): string {
  const isCurrentYear = formatLocalTime(time, rules, 'y') === formatLocalTime(nowMs, rules, 'y');
  return formatLocalTime(time, rules, isCurrentYear ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}

export function formatUtcOffset(time: Instant, rules: LocalTimeRules): string {
  const offsetMinutes = getUtcOffsetMinutes(rules, getTimeMs(time));
  if (offsetMinutes === 0) return 'UTC';
  const pattern = offsetMinutes % 60 === 0 ? 'H' : 'H:mm';
  const magnitude = formatLocalTime(Math.abs(offsetMinutes) * MINUTE_MS, UTC_RULES, pattern);
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${magnitude}`;
}

/** Names a night by its evening (`date`, as YYYY-MM-DD) and the following morning. */
export function formatNightDate(date: string): string {
  const eveningMs = getTimeMs(date);
  const morningMs = eveningMs + DAY_MS;
  const eveningPattern = new Date(morningMs).getUTCDate() === 1 ? 'EEE d MMM' : 'EEE d';
  const evening = formatLocalTime(eveningMs, UTC_RULES, eveningPattern);
  return `${evening} – ${formatLocalTime(morningMs, UTC_RULES, 'EEE d MMM yyyy')}`;
}

/** Formats the `unitCount` largest units, such as "2 h 5 min"; tenths below 10 s. */
export function formatDuration(durationMs: number | null, unitCount: number = 2): string {
  if (durationMs === null) return MISSING_VALUE;
  if (durationMs < 10 * SECOND_MS) return `${Number((durationMs / SECOND_MS).toFixed(1))} s`;
  const parts = DURATION_UNITS.map(({ symbol, lengthMs }, index) => {
    const remainderMs = durationMs % (DURATION_UNITS[index - 1]?.lengthMs ?? Infinity);
    return { symbol, count: Math.floor(remainderMs / lengthMs) };
  });
  const firstIndex = parts.findIndex(({ count }) => count > 0);
  return parts
    .slice(firstIndex, firstIndex + unitCount)
    .filter(({ count }) => count > 0)
    .map(({ count, symbol }) => `${count} ${symbol}`)
    .join(' ');
}

export function formatAge(time: Instant, nowMs: number): string {
  const ageMs = nowMs - getTimeMs(time);
  return ageMs < MINUTE_MS
    ? t('common.age.now')
    : t('common.age.past', { duration: formatDuration(ageMs, 1) });
}

export function formatExposure(exposureMs: number | null): string {
  if (exposureMs === null) return MISSING_VALUE;
  const round = (value: number): number => Number(value.toPrecision(3));
  if (round(exposureMs) >= SECOND_MS) return `${round(exposureMs / SECOND_MS)} s`;
  return round(exposureMs) >= 1 ? `${round(exposureMs)} ms` : `${round(exposureMs * 1000)} µs`;
}

/** The name of a shared file without its extension, such as "meteor-20270107210400". */
export function formatFileStem(prefix: string, time: Instant, rules: LocalTimeRules): string {
  return `${prefix}-${formatLocalTime(time, rules, 'yyyyMMddHHmmss')}`;
}
