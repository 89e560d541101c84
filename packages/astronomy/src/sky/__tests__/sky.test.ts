import { HOUR_MS } from '@nightdome/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertEnuToHorizontal,
  createSkyTransform,
  getCatalogStars,
  getNightInterval,
  getRefractionDeg,
  getSeparationDeg,
  getSunAltitudeDeg,
  getTonightInterval,
  getTwilightTimes,
} from '../../index.ts';

const vienna = { lat: 48.2, lon: 16.37, elevationM: 200 };
const sites = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
  elevationM: fc.integer({ min: 0, max: 4000 }),
});
const times = fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2040, 0) });

describe('sky transform', () => {
  it('keeps Polaris within a degree of the celestial pole', () => {
    const polaris = getCatalogStars().find(({ name }) => name === 'Polaris');
    const transform = createSkyTransform(vienna, Date.UTC(2027, 0, 7, 22));
    const direction = convertEnuToHorizontal(
      transform.convertJ2000ToTrueEnu(polaris.directionJ2000),
    );
    expect(Math.abs(direction.altitudeDeg - vienna.lat)).toBeLessThan(0.7);
    expect(direction.azimuthDeg).toBeGreaterThan(359);
  });

  it('round-trips apparent directions', () => {
    fc.assert(
      fc.property(sites, times, fc.nat(5000), (site, timeMs, starIndex) => {
        const transform = createSkyTransform(site, timeMs);
        const expected = getCatalogStars()[starIndex].directionJ2000;
        const actual = transform.convertApparentEnuToJ2000(
          transform.convertJ2000ToApparentEnu(expected),
        );
        expect(getSeparationDeg(actual, expected)).toBeLessThan(0.001);
      }),
      { seed: 23 },
    );
  });

  it('refracts by 29 arcminutes at the horizon and by one at 45 degrees', () => {
    expect(getRefractionDeg(0, 0) * 60).toBeCloseTo(29, 0);
    expect(getRefractionDeg(45, 0) * 60).toBeCloseTo(1, 1);
  });
});

describe('nights', () => {
  it('tiles time with noon-to-noon intervals whose crossings are at -6 degrees', () => {
    fc.assert(
      fc.property(sites, times, (site, timeMs) => {
        const night = getNightInterval(site, timeMs);
        expect(timeMs).toBeGreaterThanOrEqual(night.startMs);
        expect(timeMs).toBeLessThan(night.endMs);
        expect((night.endMs - night.startMs) / HOUR_MS).toBeCloseTo(24, 1);
        expect(getNightInterval(site, night.endMs).startMs).toBe(night.endMs);
        const { duskMs, dawnMs } = getTwilightTimes(site, night);
        for (const crossingMs of [duskMs, dawnMs].filter(Boolean)) {
          expect(getSunAltitudeDeg(site, crossingMs)).toBeCloseTo(-6, 2);
        }
      }),
      { seed: 24 },
    );
  });

  it('has no darkness in polar day and a noon-to-noon night in polar night', () => {
    const tromso = { lat: 69.65, lon: 18.96, elevationM: 0 };
    const summer = getNightInterval(tromso, Date.UTC(2026, 5, 21, 20));
    expect(getTwilightTimes(tromso, summer)).toMatchObject({ kind: 'alwaysAbove', darkness: null });
    const svalbard = { lat: 78.2, lon: 15.6, elevationM: 0 };
    const winter = getNightInterval(svalbard, Date.UTC(2026, 11, 21, 20));
    expect(getTwilightTimes(svalbard, winter)).toMatchObject({
      kind: 'alwaysBelow',
      darkness: winter,
    });
  });

  it('moves tonight to the coming night at dawn', () => {
    const beforeDawn = getTonightInterval(vienna, Date.UTC(2027, 0, 8, 5));
    const afterDawn = getTonightInterval(vienna, Date.UTC(2027, 0, 8, 7));
    expect(afterDawn.startMs).toBe(beforeDawn.endMs);
  });
});
