import { DAY_MS, type LocalTimeRules, type ReadingSeries } from '@nightdome/contracts';
import {
  formatDate,
  formatLocalTime,
  formatNightDate,
  formatTime,
  UTC_RULES,
} from '../../format/time.ts';

export function formatPeriod({ range, date, endAt }: ReadingSeries, rules: LocalTimeRules): string {
  switch (range) {
    case 'night':
      return formatNightDate(date);
    case 'month':
      return formatLocalTime(date, UTC_RULES, 'MMMM yyyy');
    case 'year':
      return formatLocalTime(date, UTC_RULES, 'yyyy');
    case 'all':
      return `${formatDate(date, UTC_RULES)} – ${formatDate(Date.parse(endAt) - DAY_MS, rules)}`;
  }
}

/** Names the item of `series` that starts at `startMs`: a time, a night's evening, or several. */
export function formatBucket(
  { bucketMs, endAt }: ReadingSeries,
  startMs: number,
  rules: LocalTimeRules,
): string {
  if (bucketMs === null || bucketMs < DAY_MS) return formatTime(startMs, rules);
  const lastEveningMs = Math.min(startMs + bucketMs, Date.parse(endAt)) - DAY_MS;
  const lastDate = formatDate(lastEveningMs, rules);
  return formatDate(startMs, rules) === lastDate
    ? lastDate
    : `${formatLocalTime(startMs, rules, 'd MMM')} – ${lastDate}`;
}
