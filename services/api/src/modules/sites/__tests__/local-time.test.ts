import { getUtcOffsetMinutes } from '@nightdome/contracts';
import { expect, it } from 'vitest';
import {
  findTimeZone,
  formatLocalDate,
  getLocalTimeRules,
  getNightIntervalOfDate,
  resolveWallClock,
} from '../local-time.ts';

it.each([
  ['2026-10-25T02:30Z', ['2026-10-25T00:30Z', '2026-10-25T01:30Z']],
  ['2026-10-25T03:30Z', ['2026-10-25T02:30Z']],
  ['2026-03-29T02:30Z', ['2026-03-29T01:30Z']],
])('resolves the Vienna wall clock %s', (wallClock, expected) => {
  expect(resolveWallClock(Date.parse(wallClock), 'Europe/Vienna')).toEqual(
    expected.map(Date.parse),
  );
});

it.each([
  ['Europe/Vienna', '2026-10-25T01:00Z', 120, 60],
  ['Australia/Adelaide', '2026-10-03T16:30Z', 570, 630],
  ['America/St_Johns', '2026-03-08T05:30Z', -210, -150],
])('lists the clock change of %s at %s', (timeZone, changeAt, offsetBefore, offsetAfter) => {
  const changeMs = Date.parse(changeAt);
  const rules = getLocalTimeRules(timeZone, changeMs);
  expect(getUtcOffsetMinutes(rules, changeMs - 1)).toBe(offsetBefore);
  expect(getUtcOffsetMinutes(rules, changeMs)).toBe(offsetAfter);
});

it.each([
  ['Kiritimati', 1.87, -157.43, '2027-01-06'],
  ['Honolulu', 21.31, -157.86, '2027-01-07'],
])('dates the night in %s by the local calendar', (_name, lat, lon, expectedUtcDate) => {
  const site = { lat, lon, elevationM: 0 };
  const { startMs } = getNightIntervalOfDate(site, findTimeZone(site), '2027-01-07');
  expect(formatLocalDate(startMs, findTimeZone(site))).toBe('2027-01-07');
  expect(formatLocalDate(startMs, 'UTC')).toBe(expectedUtcDate);
});
