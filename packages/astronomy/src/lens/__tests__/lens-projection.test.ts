import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getSeparationDeg } from '../../math/vectors.ts';
import { convertHorizontalToEnu } from '../../sky/directions.ts';
import { createIdealLens, createLensProjection } from '../lens-projection.ts';

const idealLens = createIdealLens(1001, 1001);

function projectHorizontal(changes, azimuthDeg, altitudeDeg) {
  const { x, y } = createLensProjection({ ...idealLens, ...changes }).projectDirection(
    convertHorizontalToEnu({ azimuthDeg, altitudeDeg }),
  );
  return [Math.round(x), Math.round(y)];
}

it('puts north up and east left, or right when mirrored', () => {
  expect(projectHorizontal({}, 0, 45)).toEqual([500, 250]);
  expect(projectHorizontal({}, 90, 45)).toEqual([250, 500]);
  expect(projectHorizontal({ isMirrored: true }, 90, 45)).toEqual([750, 500]);
});

it('puts azimuthOffsetDeg at the top and the tilted axis at the centre', () => {
  expect(projectHorizontal({ azimuthOffsetDeg: 100 }, 100, 45)).toEqual([500, 250]);
  expect(projectHorizontal({ azimuthOffsetDeg: 30, tiltEastDeg: 5 }, 90, 85)).toEqual([500, 500]);
  expect(projectHorizontal({ tiltNorthDeg: 5 }, 0, 85)).toEqual([500, 500]);
});

it('returns null for a pixel that the lens cannot reach', () => {
  const projection = createLensProjection({ ...idealLens, radialTerms: [-0.1] });
  expect(projection.unprojectPixel({ x: 0, y: 0 })).toBeNull();
});

it('unprojects every projected direction', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const lensChanges = fc.record({
    radialTerms: fc.tuple(createRange(-0.08, 0.08), createRange(-0.002, 0.004)),
    aspectRatio: createRange(0.9, 1.1),
    azimuthOffsetDeg: createRange(0, 360),
    tiltEastDeg: createRange(-6, 6),
    tiltNorthDeg: createRange(-6, 6),
    isMirrored: fc.boolean(),
  });
  const directions = fc.record({
    azimuthDeg: createRange(0, 360),
    altitudeDeg: createRange(0, 90),
  });
  fc.assert(
    fc.property(lensChanges, directions, (changes, direction) => {
      const projection = createLensProjection({ ...idealLens, ...changes });
      const expected = convertHorizontalToEnu(direction);
      const actual = projection.unprojectPixel(projection.projectDirection(expected));
      expect(getSeparationDeg(actual, expected)).toBeLessThan(1e-6);
    }),
    { seed: 22, numRuns: 500 },
  );
});
