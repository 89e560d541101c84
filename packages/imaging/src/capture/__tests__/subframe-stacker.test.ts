import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SubframeStacker } from '../subframe-stacker.ts';
import { getYuvSampleCount, measureSkyLevel } from '../yuv-image.ts';

function createGreyImage(width: number, height: number, getLuma: (index: number) => number) {
  const samples = new Uint8Array(getYuvSampleCount(width, height)).map((_sample, index) =>
    index < width * height ? getLuma(index) : 128,
  );
  return { width, height, samples };
}

const lumaPlanesArbitrary = fc
  .tuple(fc.integer({ min: 8, max: 19 }), fc.integer({ min: 8, max: 10 }))
  .chain(([halfWidth, halfHeight]) => {
    const length = 4 * halfWidth * halfHeight;
    return fc.record({
      width: fc.constant(2 * halfWidth),
      height: fc.constant(2 * halfHeight),
      planes: fc.array(fc.uint8Array({ minLength: length, maxLength: length }), {
        minLength: 1,
        maxLength: 5,
      }),
    });
  });

describe('SubframeStacker', () => {
  it('gives the mean, the maximum and its first index at any even size', () => {
    fc.assert(
      fc.property(lumaPlanesArbitrary, ({ width, height, planes }) => {
        const stacker = new SubframeStacker(width, height);
        planes.forEach((plane, index) =>
          stacker.addSubframe(
            createGreyImage(width, height, (pixelIndex) => plane[pixelIndex]),
            index * 100,
          ),
        );
        const { mean, peakStack } = stacker.finishStack(100);

        const series = [...planes[0].keys()].map((index) => planes.map((plane) => plane[index]));
        const meanErrors = series.map((values, index) =>
          Math.abs(mean.pixels[index * 3 + 1] - values.reduce((a, b) => a + b) / values.length),
        );
        expect(Math.max(...meanErrors)).toBeLessThanOrEqual(0.5);
        expect([...peakStack.maximum.pixels]).toEqual(
          series.flatMap((values) => Array(3).fill(Math.max(...values))),
        );
        expect([...peakStack.subframeIndices]).toEqual(
          series.map((values) => values.indexOf(Math.max(...values))),
        );
        expect(peakStack.subframeStartsMs).toEqual(planes.map((_plane, index) => index * 100));
      }),
      { seed: 3, numRuns: 20 },
    );
  });

  it('keeps the colour of the brightest subframe, also in the last block of a row', () => {
    const [width, height, x, y] = [22, 16, 21, 4];
    const stacker = new SubframeStacker(width, height);
    const greenImage = createGreyImage(width, height, (index) =>
      index === y * width + x ? 150 : 20,
    );
    const blueIndex = width * height + (y >> 1) * (width / 2) + (x >> 1);
    greenImage.samples[blueIndex] = 44;
    greenImage.samples[blueIndex + (width * height) / 4] = 21;
    const darkImage = createGreyImage(width, height, () => 10);
    const brighterImage = createGreyImage(width, height, () => 30);
    [darkImage, greenImage, brighterImage].forEach((image) => stacker.addSubframe(image, 0));

    const { pixels } = stacker.finishStack(100).peakStack.maximum;
    const offset = (y * width + x) * 3;
    expect([...pixels.subarray(offset, offset + 6)]).toEqual([0, 255, 1, 30, 30, 30]);
  });

  it('sums more subframes than 16 bits hold, and starts the next stack empty', () => {
    const stacker = new SubframeStacker(16, 16);
    const brightImage = createGreyImage(16, 16, () => 250);
    const brightestImage = createGreyImage(16, 16, () => 255);
    const darkImage = createGreyImage(16, 16, () => 7);
    for (let index = 0; index < 750; index++) {
      stacker.addSubframe(index === 700 ? brightestImage : brightImage, index * 40);
    }
    const firstStack = stacker.finishStack(40);
    stacker.addSubframe(darkImage, 30_000);
    const secondStack = stacker.finishStack(40);

    expect(new Set(firstStack.mean.pixels)).toEqual(new Set([250]));
    expect(new Set(firstStack.peakStack.subframeIndices)).toEqual(new Set([700]));
    expect(new Set(secondStack.mean.pixels)).toEqual(new Set([7]));
    expect(new Set(secondStack.peakStack.maximum.pixels)).toEqual(new Set([7]));
    expect(new Set(secondStack.peakStack.subframeIndices)).toEqual(new Set([0]));
  });

  it('refuses an odd size and a subframe of another size', () => {
    const wideImage = createGreyImage(32, 16, () => 0);
    expect(() => new SubframeStacker(101, 76)).toThrow('101x76');
    expect(() => new SubframeStacker(16, 32).addSubframe(wideImage, 0)).toThrow('expected 16x32');
  });
});

describe('measureSkyLevel', () => {
  it('ignores the corners around the fisheye circle and a bright Moon', () => {
    const image = createGreyImage(160, 120, (index) => {
      const [x, y] = [index % 160, Math.floor(index / 160)];
      if (Math.hypot(x - 70, y - 50) < 12) return 255;
      return Math.hypot(x - 80, y - 60) < 58 ? 51 : 0;
    });
    expect(measureSkyLevel(image)).toBeCloseTo(0.2, 5);
  });
});
