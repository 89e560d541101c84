import { expect, it } from 'vitest';
import { derivePolledCaptureTime } from '../polled-capture-time.ts';

const parseTime = (time) => Date.parse(`2026-01-15T${time}Z`);
const createExif = (time, utcOffsetMinutes = null) => ({
  exifTime: { wallClockMs: parseTime(time), utcOffsetMinutes },
  exposureMs: 20_000,
});
const observation = {
  kind: 'typeB',
  timeZone: 'Europe/Vienna',
  fetchedAtMs: parseTime('22:01:10'),
  lastModified: 'Thu, 15 Jan 2026 22:01:00 GMT',
  previousPublishedAtMs: parseTime('22:00:00'),
  exifTime: null,
  exposureMs: null,
};

it.each([
  ['no EXIF', {}, 'lastModified 22:01:00 22:00:00 22:01:01'],
  ['a first picture', { previousPublishedAtMs: null }, 'lastModified 22:01:00 21:56:00 22:01:01'],
  ['no header', { lastModified: null }, 'fetch 22:01:10 22:00:00 22:01:10'],
  [
    'a future header',
    { lastModified: 'Thu, 15 Jan 2026 23:01:00 GMT' },
    'fetch 22:01:10 22:00:00 22:01:10',
  ],
  [
    'a stuck header',
    { lastModified: 'Thu, 15 Jan 2026 22:00:00 GMT' },
    'fetch 22:01:10 22:00:00 22:01:10',
  ],
  ['local EXIF time', createExif('23:00:35'), 'exif 22:00:35 22:00:15 22:00:56'],
  ['UTC EXIF time', createExif('22:00:35'), 'exif 22:00:35 22:00:15 22:00:56'],
  ['EXIF time with an offset', createExif('17:00:35', -300), 'exif 22:00:35 22:00:15 22:00:56'],
  ['a wrong EXIF clock', createExif('09:00:35'), 'lastModified 22:00:40 22:00:00 22:01:01'],
  ['indi-allsky', { ...createExif('23:00:55'), kind: 'typeA' }, 'exif 22:00:35 22:00:30 22:00:56'],
])('dates %s', (_name, changes, expected) => {
  const { timeSource, takenAtMs, window } = derivePolledCaptureTime({ ...observation, ...changes });
  const times = [takenAtMs, window.startMs, window.endMs].map((timeMs) =>
    new Date(timeMs).toISOString().slice(11, 19),
  );
  expect([timeSource, ...times].join(' ')).toBe(expected);
});
