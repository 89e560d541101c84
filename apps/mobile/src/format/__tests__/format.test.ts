import fc from 'fast-check';
import { parseDecimal } from '../parse-decimal.ts';
import {
  formatAzimuth,
  formatCoordinates,
  formatElevation,
  formatNumber,
  formatSpeed,
  formatTemperature,
} from '../quantities.ts';
import {
  formatAge,
  formatDateTime,
  formatDuration,
  formatExposure,
  formatNightDate,
  formatTime,
  formatUtcOffset,
  UTC_RULES,
} from '../time.ts';

const NEWFOUNDLAND_RULES = {
  timeZone: 'America/St_Johns',
  utcOffsets: [
    { fromAt: '2026-01-01T00:00:00Z', offsetMinutes: -210 },
    { fromAt: '2026-03-08T05:30:00Z', offsetMinutes: -150 },
  ],
};

describe('time', () => {
  it("adds the year to a date outside the camera's current year", () => {
    const nowMs = Date.parse('2027-01-08T12:00:00Z');
    expect(formatDateTime('2027-01-01T02:29:00Z', NEWFOUNDLAND_RULES, nowMs)).toBe(
      '31 Dec 2026, 23:59',
    );
    expect(formatDateTime('2027-01-01T02:30:00Z', NEWFOUNDLAND_RULES, nowMs)).toBe('1 Jan, 00:00');
  });

  it('follows the camera across a daylight saving change', () => {
    expect(formatTime('2026-03-08T05:29:00Z', NEWFOUNDLAND_RULES)).toBe('01:59');
    expect(formatTime('2026-03-08T05:30:00Z', NEWFOUNDLAND_RULES)).toBe('03:00');
    expect(formatUtcOffset('2026-03-08T05:30:00Z', NEWFOUNDLAND_RULES)).toBe('UTC−2:30');
  });

  it("shows a camera time that does not exist in the device's zone", () => {
    expect(new Date(2026, 2, 8, 2, 30).getHours()).toBe(3);
    expect(formatTime('2026-03-08T02:30:00Z', UTC_RULES)).toBe('02:30');
  });

  it('names both days of a night', () => {
    expect(formatNightDate('2027-01-07')).toBe('Thu 7 – Fri 8 Jan 2027');
    expect(formatNightDate('2026-12-31')).toBe('Thu 31 Dec – Fri 1 Jan 2027');
  });

  it('chooses the unit of an exposure, a duration and an age', () => {
    expect([0.064, 12.5, 999.9, 20_000, null].map(formatExposure)).toEqual([
      '64 µs',
      '12.5 ms',
      '1 s',
      '20 s',
      '–',
    ]);
    expect([640, 7_500_000, 86_460_000].map((durationMs) => formatDuration(durationMs))).toEqual([
      '0.6 s',
      '2 h 5 min',
      '1 d',
    ]);
    expect([-5000, 59_000, 1_230_000].map((nowMs) => formatAge(0, nowMs))).toEqual([
      'just now',
      'just now',
      '20 min ago',
    ]);
  });
});

describe('quantities', () => {
  it('converts to imperial units', () => {
    expect(formatTemperature(-20, 'imperial')).toBe('−4 °F');
    expect(formatElevation(4205, 'imperial')).toBe('13,796 ft');
    expect(formatSpeed(16.09344, 'imperial')).toBe('10.0 mi/s');
  });

  it('shows neither a negative zero nor a number for an unmeasured value', () => {
    expect(formatNumber(-0.04, 1)).toBe('0.0');
    expect(formatTemperature(null, 'metric')).toBe('–');
  });

  it('wraps azimuths and names hemispheres', () => {
    expect([359.7, -90, 135].map(formatAzimuth)).toEqual(['0° N', '270° W', '135° SE']);
    expect(formatCoordinates({ lat: -23.2, lon: -67.5 }, 1)).toBe('23.2° S, 67.5° W');
  });
});

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    [' −3.25\u00A0', -3.25],
    ['0,125', 0.125],
    ['1\u202F200', 1200],
    ['１２', 12],
  ])('reads %j', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '1,200', '1.200', '1,2,3', '0x10', '1e3', '1 2', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it('reads a number equally with either decimal separator', () => {
    const property = fc.property(
      fc.integer(),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        expect(parseDecimal((hundredths / 100).toFixed(2).replace('.', separator))).toBe(
          hundredths / 100,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('never yields NaN', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'019.,-+ e') });
    fc.assert(
      fc.property(texts, (text) => !Number.isNaN(parseDecimal(text))),
      { seed: 1, numRuns: 1000 },
    );
  });
});
