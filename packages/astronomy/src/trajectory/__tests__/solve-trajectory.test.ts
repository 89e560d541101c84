import { fireballSolutionSchema } from '@nightdome/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { observeMeteoroid } from '../../../../../dev/simulator/meteoroid.ts';
import { subtractDegrees } from '../../math/angles.ts';
import { solveTrajectory } from '../solve-trajectory.ts';
import { createMeteoroid, getDistanceKm, observeFromSites, SITES, START_MS } from './scene.ts';

const fireball = createMeteoroid();

describe('solveTrajectory', () => {
  it('recovers the ends and both speeds of a decelerating fireball', () => {
    const { solution, timeMs } = solveTrajectory(
      observeFromSites(fireball, SITES, { noiseDeg: 0.02 }),
    );
    expect(getDistanceKm(solution.track[0], fireball.start)).toBeLessThan(0.15);
    expect(getDistanceKm(solution.track.at(-1), fireball.end)).toBeLessThan(0.15);
    expect(solution.speedKmS).toBeCloseTo(fireball.inertialSpeedKmS, 1);
    expect(fireball.endSpeedKmS).toBeLessThan(9);
    expect(solution.endSpeedKmS).toBeCloseTo(fireball.endSpeedKmS, 0);
    expect(Math.abs(timeMs - START_MS)).toBeLessThan(20);
  });

  it('removes the bend that gravity and rotation give a long, shallow path', () => {
    const grazer = createMeteoroid({ slopeDeg: 14, groundSpeedKmS: 13, endHeightKm: 45 });
    const { solution } = solveTrajectory(observeFromSites(grazer, SITES));
    expect(solution.slopeDeg).toBeCloseTo(14, 1);
    expect(solution.headingDeg).toBeCloseTo(95, 1);
  });

  it('solves meteors of any direction and speed anywhere on Earth', () => {
    const meteors = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.constantFrom(-180, -70, 0, 179.9),
      headingDeg: fc.integer({ min: 0, max: 359 }),
      slopeDeg: fc.integer({ min: 15, max: 90 }),
      groundSpeedKmS: fc.integer({ min: 12, max: 71 }),
    });
    fc.assert(
      fc.property(meteors, ({ lat, lon, ...motion }) => {
        const meteor = createMeteoroid({
          ...motion,
          start: { lat, lon, heightKm: 105 },
          endHeightKm: 75,
        });
        const sites = [
          [0.7, 0],
          [-0.4, 0.6],
          [-0.4, -0.6],
        ].map(([north, east]) => ({
          lat: lat + north,
          lon: subtractDegrees(lon + east / Math.cos((lat * Math.PI) / 180), 0),
          elevationM: 0,
        }));
        const { solution } = solveTrajectory(observeFromSites(meteor, sites, { noiseDeg: 0.01 }));
        expect(getDistanceKm(solution.track[0], meteor.start)).toBeLessThan(0.2);
        expect(getDistanceKm(solution.track.at(-1), meteor.end)).toBeLessThan(0.2);
        expect(Math.abs(solution.speedKmS / meteor.inertialSpeedKmS - 1)).toBeLessThan(0.01);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('takes the outermost ends and finds the clock offset when cameras see different parts', () => {
    const { solution, members } = solveTrajectory([
      observeMeteoroid(fireball, SITES[0], { fractions: [0, 0.7] }),
      observeMeteoroid(fireball, SITES[1], { fractions: [0.2, 0.9] }),
      observeMeteoroid(fireball, SITES[2], { fractions: [0.75, 1], clockErrorMs: 3600 }),
    ]);
    expect(solution.startHeightKm).toBeCloseTo(88, 1);
    expect(solution.endHeightKm).toBeCloseTo(fireball.end.heightKm, 1);
    expect(solution.speedKmS).toBeCloseTo(fireball.inertialSpeedKmS, 1);
    expect(members[2].clockOffsetS).toBeCloseTo(-3.6, 1);
  });

  it('tolerates stray points, repeated directions and duplicate times', () => {
    const observations = observeFromSites(fireball, SITES.slice(0, 2), { noiseDeg: 0.02 });
    const { points } = observations[0];
    points[0] = { ...points[0], altitudeDeg: points[0].altitudeDeg + 8 };
    points[30] = { ...points[30], altitudeDeg: 5 };
    points[41] = { ...points[40], timeMs: points[41].timeMs };
    points[51] = { ...points[51], timeMs: points[50].timeMs };
    const { solution } = solveTrajectory(observations);
    expect(getDistanceKm(solution.track[0], fireball.start)).toBeLessThan(0.2);
    expect(solution.speedKmS).toBeCloseTo(fireball.inertialSpeedKmS, 1);
  });

  it('omits a camera whose coordinates are wrong', () => {
    const observations = observeFromSites(fireball, SITES, { noiseDeg: 0.02 });
    observations[1].site = { ...SITES[1], lat: 47.03 };
    const { solution, members } = solveTrajectory(observations);
    expect(members.map(({ observation }) => observations.indexOf(observation))).toEqual([0, 2, 3]);
    expect(getDistanceKm(solution.track.at(-1), fireball.end)).toBeLessThan(0.2);
  });

  it('gives untimed streaks a downward path and a fall area, but no speed or orbit', () => {
    const observations = observeFromSites(fireball, SITES.slice(0, 2), { isTimed: false }).map(
      (observation) => ({
        ...observation,
        points: [observation.points.at(-1), observation.points[0]],
      }),
    );
    const { solution } = solveTrajectory(observations);
    expect(solution).toMatchObject({
      speedKmS: null,
      endSpeedKmS: null,
      durationS: null,
      orbit: null,
    });
    expect(solution.startHeightKm).toBeCloseTo(88, 1);
    expect(solution.fallArea.type).toBe('Polygon');
  });

  it('reports no speed when the times imply an impossible one', () => {
    const observations = observeFromSites(fireball, SITES.slice(0, 2));
    for (const point of observations.flatMap(({ points }) => points)) {
      point.timeMs = START_MS + (point.timeMs - START_MS) / 10;
    }
    expect(solveTrajectory(observations).solution.speedKmS).toBeNull();
  });

  it('gives a re-entering satellite a speed but no solar orbit', () => {
    const reentry = createMeteoroid({ slopeDeg: 3, groundSpeedKmS: 7.5, endHeightKm: 82 });
    const { solution } = solveTrajectory(observeFromSites(reentry, SITES));
    expect(solution.speedKmS).toBeCloseTo(reentry.inertialSpeedKmS, 1);
    expect(solution.orbit).toBeNull();
  });

  it.each([
    ['one camera', [SITES[0]], 'singleCamera'],
    ['co-located cameras', [SITES[0], { ...SITES[0], lat: 48.6001 }], 'poorGeometry'],
    ['4° of convergence', [SITES[0], { ...SITES[0], lat: 48.68 }], 'poorGeometry'],
  ])('refuses %s', (_name, sites, reason) => {
    const result = solveTrajectory(observeFromSites(fireball, sites, { noiseDeg: 0.05 }));
    expect(result).toMatchObject({ solution: null, reason });
  });

  it('refuses records from different nights', () => {
    const result = solveTrajectory([
      observeMeteoroid(fireball, SITES[0]),
      observeMeteoroid(fireball, SITES[1], { clockErrorMs: 86_400_000 }),
    ]);
    expect(result.reason).toBe('inconsistentTracks');
  });

  it('returns only finite figures for arbitrary directions', () => {
    const point = fc.record({
      azimuthDeg: fc.integer({ min: 0, max: 360 }),
      altitudeDeg: fc.integer({ min: -5, max: 90 }),
      timeMs: fc.option(fc.integer({ min: START_MS, max: START_MS + 3000 })),
    });
    fc.assert(
      fc.property(
        fc.array(fc.array(point, { maxLength: 6 }), { minLength: 1, maxLength: 4 }),
        (tracks) => {
          const base = {
            stationId: 'a',
            startMs: START_MS,
            endMs: START_MS + 3000,
            calibrationRmsDeg: null,
          };
          const result = solveTrajectory(
            tracks.map((points, index) => ({ ...base, site: SITES[index], points })),
          );
          expect(result.solution === null).toBe(result.reason !== null);
          if (result.solution) fireballSolutionSchema.parse(result.solution);
        },
      ),
      { seed: 2, numRuns: 1500 },
    );
  });
});
