import { DAY_MS } from '@nightdome/contracts';
import { expect, it } from 'vitest';
import { createOrbitTrack } from '../../../../../dev/orbits/orbit-source.ts';
import { generateCatalog } from '../../../../../dev/orbits/sample-catalog.ts';
import { RADIANS_PER_DEGREE } from '../../math/angles.ts';
import { addVectors, getCrossProduct, normalizeVector, scaleVector } from '../../math/vectors.ts';
import { convertEnuToHorizontal, convertHorizontalToEnu } from '../../sky/directions.ts';
import { createSatellites, createStreakMatcher, predictSatellitePasses } from '../index.ts';
import { createPassingSatellite, EVENING_MS, MIDNIGHT_MS, SITE } from './fixtures.ts';

const satellite = createPassingSatellite();
const createWindow = (startMs, durationMs = 10_000) => ({ startMs, endMs: startMs + durationMs });
const EXPOSURE = createWindow(EVENING_MS);
const TRACK = createOrbitTrack(satellite.orbit, SITE, EXPOSURE);

/** Moves the ends of `track` sideways by the given angles, and the points between in proportion. */
function offsetTrack(track, startOffsetDeg, endOffsetDeg = startOffsetDeg) {
  const directions = track.map(convertHorizontalToEnu);
  const pole = normalizeVector(getCrossProduct(directions[0], directions.at(-1)));
  return directions.map((direction, index) => {
    const offsetDeg =
      startOffsetDeg + ((endOffsetDeg - startOffsetDeg) * index) / (track.length - 1);
    const moved = addVectors(direction, scaleVector(pole, offsetDeg * RADIANS_PER_DEGREE));
    return { ...convertEnuToHorizontal(moved), offsetMs: null };
  });
}

function isNamed(track, window = EXPOSURE, candidate = satellite) {
  return createStreakMatcher([candidate], SITE, window)(track, true) === candidate;
}

it.each([
  [0, 0, true],
  [0.45, 0.45, true],
  [-0.45, 0.45, true],
  [0.55, 0.55, false],
  [0, -0.6, false],
])('with ends %f° and %f° off the path, named is %s', (startOffsetDeg, endOffsetDeg, expected) => {
  expect(isNamed(offsetTrack(TRACK, startOffsetDeg, endOffsetDeg))).toBe(expected);
});

it.each([
  [9.5, true],
  [-9.5, true],
  [11.5, false],
  [-11.5, false],
])('with a clock error of %f s, named is %s', (clockErrorS, expected) => {
  expect(isNamed(TRACK, createWindow(EVENING_MS + clockErrorS * 1000))).toBe(expected);
});

it('names an untimed streak in either order, anywhere in a 60 s window', () => {
  for (const delayMs of [0, 25_000, 50_000]) {
    expect(isNamed(TRACK.toReversed(), createWindow(EVENING_MS - delayMs, 60_000))).toBe(true);
  }
});

it('requires timed points to follow the satellite in speed and direction', () => {
  const addTimes = (track, stepMs) =>
    track.map((point, index) => ({ ...point, offsetMs: index * stepMs }));
  expect(isNamed(addTimes(TRACK, 1000))).toBe(true);
  expect(isNamed(addTimes(TRACK, 100))).toBe(false);
  expect(isNamed(addTimes(TRACK.toReversed(), 900))).toBe(false);
});

it('rejects a streak longer than the satellite moves in the window', () => {
  expect(isNamed(TRACK, createWindow(EVENING_MS + 4000, 1000))).toBe(false);
});

it("names no satellite in the Earth's shadow", () => {
  const eclipsed = createPassingSatellite({ timeMs: MIDNIGHT_MS, isSunlit: false });
  const window = createWindow(MIDNIGHT_MS);
  expect(isNamed(createOrbitTrack(eclipsed.orbit, SITE, window), window, eclipsed)).toBe(false);
});

it.each([
  [8, true],
  [11, false],
])('with elements %i days old, named is %s', (ageDays, expected) => {
  const passes = predictSatellitePasses(
    [satellite],
    SITE,
    createWindow(EVENING_MS + ageDays * DAY_MS, DAY_MS),
  );
  const window = createWindow(passes.find((pass) => pass.visibility).visibility.startMs);
  expect(isNamed(createOrbitTrack(satellite.orbit, SITE, window), window)).toBe(expected);
});

it('in a crowded sky, lets a loose match overrule a meteor only for a bright satellite', () => {
  const family = {
    name: 'Crowd',
    objectCount: 15_000,
    heightKm: [500, 1200],
    inclinationDeg: [50, 56],
    standardMag: [5, 7],
  };
  const crowd = createSatellites([generateCatalog(EVENING_MS, [family])]);
  const faint = createPassingSatellite({ standardMag: 12 });
  const window = createWindow(EVENING_MS - 25_000, 60_000);
  const looseTrack = offsetTrack(TRACK, 0.05, 0.45);

  const matchFaint = createStreakMatcher([...crowd, faint], SITE, window);
  expect(matchFaint(looseTrack, true)).toBeNull();
  expect(matchFaint(looseTrack, false)).toBe(faint);
  expect(matchFaint(TRACK, true)).toBe(faint);
  expect(createStreakMatcher([...crowd, satellite], SITE, window)(looseTrack, true)).toBe(
    satellite,
  );
});
