import {
  convertEnuToHorizontal,
  convertGeodeticToEcef,
  getEnuOffsetKm,
} from '@nightdome/astronomy';
import { MINUTE_MS } from '@nightdome/contracts';
import { max, min, range } from 'd3-array';
import { expect, test } from 'vitest';
import { createFireball, createFisheyeLens, DARK_NIGHT_MS, DARK_SITE } from '../index.ts';
import {
  createPlainSimulator,
  LINEAR_REQUEST,
  measureSource,
  observeStar,
  renderDifference,
} from './measurements.ts';

test('Polaris lies above the centre of a north-up frame, at the colatitude', () => {
  const lens = createFisheyeLens(641, 481, { radialTerms: [], focalPx: 150 });
  const polePx = { x: 320, y: 240 - (150 * (90 - DARK_SITE.lat) * Math.PI) / 180 };
  const { x, y } = measureSource(
    createPlainSimulator({ lens }).renderFrame(LINEAR_REQUEST),
    polePx,
  );

  // Polaris is 0.63° from the pole.
  expect(Math.hypot(x - polePx.x, y - polePx.y)).toBeCloseTo(1.7, 0);
});

test('stars have their catalog position and the given FWHM through a mirrored, tilted lens', () => {
  const mounting = { isMirrored: true, azimuthOffsetDeg: 100, tiltEastDeg: 5, centerX: 540 };
  const simulator = createPlainSimulator({
    lens: createFisheyeLens(1014, 760, mounting),
    fwhmPx: 2.6,
  });
  const frame = simulator.renderFrame({ ...LINEAR_REQUEST, gain: 8 });

  for (const name of ['Capella', 'Regulus', 'Betelgeuse', 'Dubhe']) {
    const expected = simulator.projectDirection(observeStar(name));
    const { x, y, fwhmPx } = measureSource(frame, expected);
    expect(Math.hypot(x - expected.x, y - expected.y), name).toBeLessThan(0.05);
    expect(fwhmPx, name).toBeCloseTo(2.6, 1);
  }
});

test.each([DARK_SITE, { lat: 48, lon: 14.5, elevationM: 300 }])(
  'a fireball appears in the direction of its geodetic position from latitude $lat',
  (site) => {
    const simulator = createPlainSimulator({ site });
    const ground = { lat: 47.5, lon: 14 };
    const fireball = createFireball({
      startMs: DARK_NIGHT_MS,
      start: { ...ground, heightKm: 90 },
      end: { ...ground, heightKm: 30 },
      speedKmS: 20,
      absoluteMagnitude: -4,
    });
    const request = { ...LINEAR_REQUEST, startMs: DARK_NIGHT_MS + 1990, exposureMs: 20 };
    const offsetKm = getEnuOffsetKm(site, convertGeodeticToEcef({ ...ground, heightKm: 50 }));
    const expected = simulator.projectDirection(convertEnuToHorizontal(offsetKm));
    const { x, y } = measureSource(renderDifference(simulator, request, fireball), expected);

    expect(fireball.endMs - fireball.startMs).toBeCloseTo(3000);
    expect(Math.hypot(x - expected.x, y - expected.y)).toBeLessThan(0.05);
  },
);

test('cloud moves with the wind', () => {
  const cloud = {
    coverPct: 50,
    windEastMS: 10,
    windNorthMS: 0,
    heightKm: 2,
    evolutionMs: Infinity,
  };
  const simulator = createPlainSimulator({ cloud });
  const sampleOpacities = (eastKm, delayMs) =>
    range(0, 60 * MINUTE_MS, 2 * MINUTE_MS).map((offsetMs) =>
      simulator.getCloudOpacity(
        convertEnuToHorizontal([eastKm, 0, 2]),
        DARK_NIGHT_MS + offsetMs + delayMs,
      ),
    );
  const upwind = sampleOpacities(-0.3, 0);

  expect(max(upwind) - min(upwind)).toBeGreaterThan(0.8);
  expect(sampleOpacities(0.3, MINUTE_MS)).toEqual(upwind.map((value) => expect.closeTo(value, 1)));
});

test('a front covers the upwind half of the sky at its arrival time', () => {
  const front = { arrivalMs: DARK_NIGHT_MS, coverPct: 100 };
  const simulator = createPlainSimulator({
    cloud: { coverPct: 0, windEastMS: 10, windNorthMS: 0, front },
  });
  const covers = [-30, 0, 30].map(
    (minutes) => simulator.getTruth(DARK_NIGHT_MS + minutes * MINUTE_MS).cloudPct,
  );

  expect(covers).toEqual([0, expect.closeTo(50, -1.4), 100]);
  expect(
    simulator.getCloudOpacity({ azimuthDeg: 270, altitudeDeg: 45 }, DARK_NIGHT_MS),
  ).toBeCloseTo(1);
  expect(simulator.getCloudOpacity({ azimuthDeg: 90, altitudeDeg: 45 }, DARK_NIGHT_MS)).toBeCloseTo(
    0,
  );
});
