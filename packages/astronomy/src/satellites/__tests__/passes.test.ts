import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getEnuOffsetKm } from '../../math/geodesy.ts';
import { getVectorLength } from '../../math/vectors.ts';
import { convertEnuToHorizontal } from '../../sky/directions.ts';
import {
  createOrbit,
  createSatellites,
  createSunEphemeris,
  estimateSatelliteMagnitude,
  getElementsStatus,
  getShadowClearanceKm,
  observePath,
  omitDockedObjects,
  predictSatellitePasses,
  propagateOrbit,
  sampleOrbitPath,
  serializePass,
} from '../index.ts';
import { searchPasses } from '../pass-search.ts';
import { createPassingSatellite, EVENING_MS, MIDNIGHT_MS, SITE } from './fixtures.ts';

const ELEMENTS = {
  OBJECT_NAME: 'Test Stage',
  NORAD_CAT_ID: 2,
  EPOCH: new Date(EVENING_MS).toISOString(),
  MEAN_MOTION: 15.5,
  ECCENTRICITY: 0.001,
  INCLINATION: 51.6,
  RA_OF_ASC_NODE: 0,
  ARG_OF_PERICENTER: 0,
  MEAN_ANOMALY: 0,
  BSTAR: 0,
};

const createFile = (...elementSets) => ({ elementSets, standardMagnitudes: [] });
const createInterval = (middleMs) => ({
  startMs: middleMs - 20 * MINUTE_MS,
  endMs: middleMs + 20 * MINUTE_MS,
});

function getElevationDeg(orbit, site, timeMs) {
  const { positionEcefKm } = propagateOrbit(orbit, timeMs);
  return convertEnuToHorizontal(getEnuOffsetKm(site, positionEcefKm)).altitudeDeg;
}

describe('propagation', () => {
  it('reproduces the published SGP4 verification vector of Vanguard 1', () => {
    const orbit = createOrbit({
      ...ELEMENTS,
      EPOCH: '2000-06-27T18:50:19.733Z',
      MEAN_MOTION: 10.82419157,
      ECCENTRICITY: 0.1859667,
      INCLINATION: 34.2682,
      RA_OF_ASC_NODE: 348.7242,
      ARG_OF_PERICENTER: 331.7664,
      MEAN_ANOMALY: 19.3264,
      BSTAR: 0.000028098,
    });
    const { positionEcefKm } = propagateOrbit(orbit, orbit.epochMs + 6 * HOUR_MS);
    expect(getVectorLength(positionEcefKm)).toBeCloseTo(
      Math.hypot(7154.0312, 3783.1768, 3536.1941),
      2,
    );
    expect(positionEcefKm[2]).toBeCloseTo(-3536.1941, 2);
  });

  it('has no position for an object that has decayed', () => {
    const orbit = createOrbit({ ...ELEMENTS, MEAN_MOTION: 16.3, BSTAR: 0.01 });
    for (let day = 3; day <= 30; day++)
      expect(propagateOrbit(orbit, EVENING_MS + day * DAY_MS)).toBeNull();
  });

  it('interpolates a sampled path to 0.02° and not beyond its ends', () => {
    const { orbit } = createPassingSatellite();
    const interval = { startMs: EVENING_MS - 25_000, endMs: EVENING_MS + 25_000 };
    const points = sampleOrbitPath(orbit, {
      interval,
      originMs: EVENING_MS,
      getSunEcef: createSunEphemeris(),
    });
    const { azimuthDeg, altitudeDeg } = observePath(points, 0, SITE);
    expect(Math.hypot(azimuthDeg - 200, altitudeDeg - 60)).toBeLessThan(0.02);
    expect(observePath(points, -25_000, SITE)).not.toBeNull();
    expect([-25_001, 25_001].map((offsetMs) => observePath(points, offsetMs, SITE))).toEqual([
      null,
      null,
    ]);
  });
});

describe('pass search', () => {
  it('agrees with a dense scan for low, high and eccentric orbits', () => {
    const angle = fc.integer({ min: 0, max: 359 });
    const shape = fc.constantFrom(
      [16, 0],
      [15.2, 0.001],
      [13, 0.1],
      [6, 0.4],
      [2.006, 0.72],
      [2, 0.01],
    );
    const property = fc.property(
      shape,
      angle,
      angle,
      angle,
      angle,
      fc.integer({ min: -90, max: 90 }),
      (
        [MEAN_MOTION, ECCENTRICITY],
        inclination,
        RA_OF_ASC_NODE,
        ARG_OF_PERICENTER,
        MEAN_ANOMALY,
        lat,
      ) => {
        const orbit = createOrbit({
          ...ELEMENTS,
          MEAN_MOTION,
          ECCENTRICITY,
          INCLINATION: inclination / 3,
          RA_OF_ASC_NODE,
          ARG_OF_PERICENTER,
          MEAN_ANOMALY,
        });
        const site = { ...SITE, lat };
        const interval = { startMs: EVENING_MS, endMs: EVENING_MS + 12 * HOUR_MS };
        const passes = searchPasses(orbit, site, interval);
        let maxErrorDeg = 0;
        for (let timeMs = interval.startMs; timeMs < interval.endMs; timeMs += 30_000) {
          const elevationDeg = getElevationDeg(orbit, site, timeMs);
          const pass = passes.find(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs);
          const errorDeg = pass
            ? Math.max(10 - elevationDeg, elevationDeg - pass.maxElevationDeg)
            : elevationDeg - 10;
          maxErrorDeg = Math.max(maxErrorDeg, errorDeg);
        }
        expect(maxErrorDeg).toBeLessThan(0.01);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 150 });
  });

  it('finds no pass of a geostationary satellite that never sets', () => {
    const orbit = createOrbit({
      ...ELEMENTS,
      MEAN_MOTION: 1.0027,
      INCLINATION: 0.01,
      MEAN_ANOMALY: 25,
    });
    expect(getElevationDeg(orbit, SITE, EVENING_MS)).toBeGreaterThan(30);
    expect(searchPasses(orbit, SITE, createInterval(EVENING_MS))).toEqual([]);
  });

  it('keeps the full times of a pass that begins before dusk, but is visible only after it', () => {
    const darkness = { startMs: EVENING_MS, endMs: EVENING_MS + HOUR_MS };
    const [pass] = predictSatellitePasses([createPassingSatellite()], SITE, darkness);
    expect(pass.startMs).toBeLessThan(EVENING_MS - 2 * MINUTE_MS);
    expect(pass.visibility.startMs).toBe(EVENING_MS);
  });
});

describe('illumination', () => {
  it("ends a pass's visibility at the edge of the Earth's shadow", () => {
    const timeMs = EVENING_MS + 40 * MINUTE_MS;
    const satellite = createPassingSatellite({ timeMs });
    const [{ endMs, visibility }] = predictSatellitePasses(
      [satellite],
      SITE,
      createInterval(timeMs),
    );
    const { positionEcefKm } = propagateOrbit(satellite.orbit, visibility.endMs);
    expect(visibility.endMs).toBeLessThan(endMs - MINUTE_MS);
    expect(
      getShadowClearanceKm(positionEcefKm, createSunEphemeris()(visibility.endMs)),
    ).toBeCloseTo(0, 0);
  });

  it.each([
    ['sunlit', {}, { isVisible: true, mag: expect.closeTo(-2, 0) }],
    ['of unknown brightness', { standardMag: null }, { isVisible: true, mag: null }],
    ['eclipsed', { timeMs: MIDNIGHT_MS, isSunlit: false }, { isVisible: false, mag: null }],
  ])('describes a pass that is %s', (_kind, options, expected) => {
    const satellite = createPassingSatellite(options);
    const passes = predictSatellitePasses(
      [satellite],
      SITE,
      createInterval(satellite.orbit.epochMs),
    );
    expect(passes.map(serializePass)).toMatchObject([expected]);
  });

  it('gives the standard magnitude at 1,000 km and half phase, and scales with both', () => {
    const estimateMag = (rangeKm, sunEcef) =>
      estimateSatelliteMagnitude({ standardMag: 4 }, [6378 + rangeKm, 0, 0], [6378, 0, 0], sunEcef);
    expect(estimateMag(1000, [0, 1, 0])).toBeCloseTo(4);
    expect(estimateMag(500, [0, 1, 0])).toBeCloseTo(2.495);
    expect(estimateMag(1000, [-1, 0, 0])).toBeCloseTo(2.757);
  });
});

describe('catalog', () => {
  it('keeps the newest element set of an object, and its name from any file', () => {
    const newerSet = { ...ELEMENTS, OBJECT_NAME: '', EPOCH: new Date(MIDNIGHT_MS).toISOString() };
    expect(createSatellites([createFile(newerSet), createFile(ELEMENTS)])).toMatchObject([
      { name: 'Test Stage', orbit: { epochMs: MIDNIGHT_MS } },
    ]);
  });

  it('lists a station without its docked vehicles', () => {
    const file = createFile(
      ELEMENTS,
      { ...ELEMENTS, NORAD_CAT_ID: 25544 },
      { ...ELEMENTS, NORAD_CAT_ID: 3, MEAN_ANOMALY: 1 },
    );
    expect(omitDockedObjects(createSatellites([file])).map(({ noradId }) => noradId)).toEqual([
      25544, 3,
    ]);
  });

  it.each([
    [1, 'fresh'],
    [11, 'stale'],
    [31, 'expired'],
  ])('calls elements of %i days %s', (ageDays, state) => {
    const status = getElementsStatus(
      createSatellites([createFile(ELEMENTS)]),
      EVENING_MS + ageDays * DAY_MS,
    );
    expect(status).toEqual({ state, objectCount: 1, epochAt: ELEMENTS.EPOCH });
  });
});
