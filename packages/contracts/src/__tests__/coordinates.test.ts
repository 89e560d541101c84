import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinate } from '../coordinates.ts';

describe('parseCoordinate', () => {
  it.each([
    ['48,2', 'lat', 48.2],
    ['48.2N', 'lat', 48.2],
    ['122.6W', 'lon', -122.6],
    [' s 33.5 ', 'lat', -33.5],
    ['−63.62', 'lon', -63.62],
    ['\u200E16.37° E', 'lon', 16.37],
    ['48°12′36″N', 'lat', 48.21],
    ['48º 12’ 36” S', 'lat', -48.21],
    ['-0 30', 'lon', -0.5],
    ['48 12,6', 'lat', 48.21],
    ['４８．２', 'lat', 48.2],
    ['0', 'lat', 0],
  ])('reads %j as a %s of %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toEqual({
      isValid: true,
      degrees: expect.closeTo(expected, 9),
    });
  });

  it.each([
    ['', 'lat', 'empty'],
    ['  ', 'lon', 'empty'],
    ['-48.2S', 'lat', 'conflictingSign'],
    ['48.2E', 'lat', 'wrongHemisphere'],
    ['90.1', 'lat', 'outOfRange'],
    ['181', 'lon', 'outOfRange'],
    ['48.2, 16.4', 'lat', 'malformed'],
    ['48.2 16.4', 'lat', 'malformed'],
    ['48, 16', 'lat', 'malformed'],
    ['48 61', 'lat', 'malformed'],
    ['1e1', 'lon', 'malformed'],
  ])('refuses %j as a %s: %s', (text, axis, failure) => {
    expect(parseCoordinate(text, axis)).toEqual({ isValid: false, failure });
  });

  it('reads every longitude alike in each notation', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1_800_000, max: 1_800_000 }), (scaledDegrees) => {
        const degrees = scaledDegrees / 10_000;
        const lettered = `${Math.abs(degrees).toFixed(4)}° ${degrees < 0 ? 'W' : 'E'}`;
        for (const text of [degrees.toFixed(4), degrees.toFixed(4).replace('.', ','), lettered]) {
          expect(parseCoordinate(text, 'lon')).toEqual({ isValid: true, degrees });
        }
      }),
      { seed: 11 },
    );
  });

  it('returns a failure or a latitude in range for arbitrary text', () => {
    const unit = fc.constantFrom(...'0123456789.,-+ NSEW°\'":x');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
        const result = parseCoordinate(text, 'lat');
        expect(result.isValid ? Math.abs(result.degrees) : 0).toBeLessThanOrEqual(90);
      }),
      { seed: 12, numRuns: 3000 },
    );
  });
});
