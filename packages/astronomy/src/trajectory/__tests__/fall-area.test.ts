import { polygonArea, polygonContains } from 'd3-polygon';
import { describe, expect, it } from 'vitest';
import { predictFall } from '../fall-area.ts';
import { getDistanceKm } from './scene.ts';

const CONDITIONS = {
  lat: 48,
  lon: 15,
  heightKm: 25,
  headingDeg: 0,
  slopeDeg: 45,
  groundElevationM: 300,
  speed: { speedKmS: 3.5, sigmaKmS: 0.1 },
  positionSigmaKm: 0.1,
  windProfile: null,
};

function createWestWind(windSpeedMS) {
  return [0, 30_000].map((heightM) => ({
    heightM,
    windSpeedMS,
    windFromDeg: 270,
    temperatureK: null,
    pressurePa: null,
  }));
}

/** Positive for a counter-clockwise ring. */
function getSignedArea(changes) {
  return -polygonArea(predictFall({ ...CONDITIONS, ...changes }).fallArea.coordinates[0]);
}

describe('predictFall', () => {
  it('predicts no fall for an end at 35 km or higher', () => {
    expect(predictFall({ ...CONDITIONS, heightKm: 35 })).toMatchObject({
      fallArea: null,
      fallLine: [],
    });
  });

  it('carries heavier stones further, short of the straight line, inside a closed ring', () => {
    const { fallArea, fallLine } = predictFall(CONDITIONS);
    const [ring] = fallArea.coordinates;
    const distancesKm = fallLine.map((point) => getDistanceKm(point, { lat: 48, lon: 15 }));
    expect(distancesKm).toEqual(distancesKm.toSorted((a, b) => a - b));
    expect(distancesKm.at(-1)).toBeLessThan(24.7);
    expect(ring.at(-1)).toEqual(ring[0]);
    expect(fallLine.filter(({ lat, lon }) => !polygonContains(ring, [lon, lat]))).toEqual([]);
  });

  it('drifts light stones further downwind than heavy ones', () => {
    const [calm, windy] = [0, 20].map(
      (speed) => predictFall({ ...CONDITIONS, windProfile: createWestWind(speed) }).fallLine,
    );
    expect(windy[0].lon).toBeGreaterThan(calm[0].lon);
    // A 10 g stone falls for 5 to 8 minutes, and a 10 kg stone for 1 to 2.
    expect(getDistanceKm(calm[0], windy[0])).toSatisfy((km) => km > 6 && km < 9.6);
    expect(getDistanceKm(calm.at(-1), windy.at(-1))).toSatisfy((km) => km > 1.2 && km < 2.4);
  });

  it('widens the area without wind, and again without an end speed', () => {
    const areaWithWind = getSignedArea({ windProfile: createWestWind(0) });
    expect(areaWithWind).toBeGreaterThan(0);
    expect(getSignedArea({})).toBeGreaterThan(3 * areaWithWind);
    expect(getSignedArea({ speed: null })).toBeGreaterThan(getSignedArea({}));
  });

  it('keeps the ring continuous across the antimeridian', () => {
    expect(getSignedArea({ lon: 180 })).toBeCloseTo(getSignedArea({}), 6);
  });
});
