import {
  convertHorizontalToEnu,
  createIdealLens,
  createLensProjection,
} from '@nightdome/astronomy';
import { HOUR_MS } from '@nightdome/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { linearizeLens, packLens, unpackLens } from '../lens-parameters.ts';
import { addFailedSearch, isSearchDue } from '../search-schedule.ts';

it('linearizes the lens projection in agreement with finite differences', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const lensChanges = fc.record({
    azimuthOffsetDeg: createRange(0, 360),
    tiltEastDeg: fc.integer({ min: -15, max: 15 }),
    tiltNorthDeg: fc.integer({ min: -15, max: 15 }),
    aspectRatio: createRange(0.9, 1.1),
    radialTerms: fc.tuple(createRange(-0.1, 0.1), createRange(-0.01, 0.01), createRange(0, 0.001)),
    isMirrored: fc.boolean(),
  });
  const direction = fc.record({ azimuthDeg: createRange(0, 360), altitudeDeg: createRange(5, 70) });

  fc.assert(
    fc.property(lensChanges, direction.map(convertHorizontalToEnu), (changes, enu) => {
      const lens = { ...createIdealLens(800, 600), ...changes };
      const { gradientX, gradientY, projectDirection } = linearizeLens(lens);
      const pixel = projectDirection(enu);
      packLens(lens).forEach((value, index, parameters) => {
        const stepped = createLensProjection(
          unpackLens(lens, parameters.with(index, value + 1e-6)),
        ).projectDirection(enu);
        expect(gradientX[index]).toBeCloseTo((stepped.x - pixel.x) / 1e-6, 2);
        expect(gradientY[index]).toBeCloseTo((stepped.y - pixel.y) / 1e-6, 2);
      });
    }),
    { seed: 1 },
  );
});

describe('blind search schedule', () => {
  function simulateOvercastNight() {
    let failures = null;
    for (let timeMs = 0; timeMs < 12 * HOUR_MS; timeMs += 30_000) {
      if (isSearchDue(failures, timeMs, 20)) failures = addFailedSearch(failures, timeMs, 20);
    }
    return failures;
  }

  it('searches in few of the 1,440 frames of an overcast night', () => {
    expect(simulateOvercastNight().count).toBeLessThan(25);
  });

  it('searches at once when the sky clears', () => {
    const failures = simulateOvercastNight();

    expect(isSearchDue(failures, failures.lastAtMs + 30_000, 22)).toBe(false);
    expect(isSearchDue(failures, failures.lastAtMs + 30_000, 60)).toBe(true);
  });
});
