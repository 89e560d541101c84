import { cross, mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createBackgroundMap } from '../background-map.ts';
import { createLuminancePlane } from '../luminance-plane.ts';
import { selectRank } from '../order-statistics.ts';

it.each([
  [37, 21, 3, 1, Uint8Array],
  [37, 21, 3, 1, Uint16Array],
  [37, 21, 1, 1, Uint16Array],
  [1701, 1403, 3, 2, Uint8Array],
  [3403, 2605, 1, 4, Uint8Array],
])(
  'bins a %dx%d frame of %d channels by %d',
  (width, height, channelCount, binFactor, PixelArray) => {
    const pixels = new PixelArray(width * height * channelCount);
    for (let index = 0; index < pixels.length; index++)
      pixels[index] = Math.imul(index, 2654435761) >>> 16;
    const getLuminance = (x, y) =>
      mean(
        [0, 1, 1, 2],
        (channel) => pixels[(y * width + x) * channelCount + (channel % channelCount)],
      ) * (PixelArray === Uint8Array ? 256 : 1);

    const plane = createLuminancePlane({ width, height, channelCount, pixels });

    expect(plane.binFactor).toBe(binFactor);
    for (const [column, row] of cross([0, 9, plane.width - 1], [0, 17, plane.height - 1])) {
      const expected = mean(cross(range(binFactor), range(binFactor)), ([x, y]) =>
        getLuminance(column * binFactor + x, row * binFactor + y),
      );
      expect(Math.abs(plane.values[row * plane.width + column] - expected)).toBeLessThan(2);
    }
  },
);

it('estimates the level and noise of the background in spite of stars', () => {
  const getSample = randomNormal.source(randomLcg(0.5))(5000, 100);
  const values = new Uint16Array(200 * 150).map(
    (_value, index) => getSample() + (index % 211 === 0 ? 20_000 : 0),
  );

  const { levels, noises } = createBackgroundMap({ width: 200, height: 150, binFactor: 1, values });

  expect(Math.abs(mean(levels) - 5000)).toBeLessThan(15);
  expect(Math.abs(mean(noises) - 100)).toBeLessThan(10);
});

it('gives each tile its own level, also the partial tiles at the edges', () => {
  const side = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.uint16Array({ minLength: 16, maxLength: 16 }),
      (width, height, tileLevels) => {
        const columnCount = Math.ceil(width / 32);
        const values = new Uint16Array(width * height).map(
          (_value, index) =>
            tileLevels[((index / width) >> 5) * columnCount + ((index % width) >> 5)],
        );
        const { levels } = createBackgroundMap({ width, height, binFactor: 1, values });
        expect([...levels]).toEqual([
          ...tileLevels.subarray(0, columnCount * Math.ceil(height / 32)),
        ]);
      },
    ),
    { seed: 1 },
  );
});

it('selects the value of any rank', () => {
  fc.assert(
    fc.property(fc.int32Array({ minLength: 1, min: 0, max: 20 }), fc.nat(), (values, index) => {
      const rank = index % values.length;
      expect(selectRank(values.slice(), values.length, rank)).toBe(values.toSorted()[rank]);
    }),
    { seed: 1 },
  );
});
