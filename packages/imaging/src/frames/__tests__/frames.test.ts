import { max, mean, median } from 'd3-array';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createDisplayFrame, createFramePipeline, decodeFrame, encodeJpeg } from '../index.ts';
import { convertToYuv420, scaleFrame } from '../scale-frame.ts';

function createFrame(width, height, channelCount, getValue, ArrayType = Uint8Array) {
  const pixels = ArrayType.from({ length: width * height * channelCount }, (_value, index) => {
    const pixelIndex = Math.floor(index / channelCount);
    return getValue(pixelIndex % width, Math.floor(pixelIndex / width), index % channelCount);
  });
  return { width, height, channelCount, pixels };
}

function getLargestError(actual, expected) {
  expect(actual).toHaveLength(expected.length);
  return max(actual, (value, index) => Math.abs(value - expected[index]));
}

describe('scaleFrame', () => {
  it('keeps a uniform colour exactly, between any two sizes', () => {
    const side = fc.integer({ min: 1, max: 70 });
    const color = fc.array(fc.nat(255), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(
        side,
        side,
        side,
        side,
        fc.constantFrom(1, 3),
        color,
        (sourceWidth, sourceHeight, width, height, channelCount, values) => {
          const source = createFrame(
            sourceWidth,
            sourceHeight,
            channelCount,
            (_x, _y, channel) => values[channel],
          );
          const { pixels } = scaleFrame(source, { width, height, channelCount });
          expect(
            max(pixels, (value, index) => Math.abs(value - values[index % channelCount])),
          ).toBe(0);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  it.each([1, 2, 5])('averages every source pixel once, at a scale of %i', (scale) => {
    const getValue = (x, y, channel) => (x * 37 + y * 101 + channel * 53) % 256;
    const { pixels } = scaleFrame(createFrame(23 * scale, 35 * scale, 3, getValue), {
      width: 23,
      height: 35,
      channelCount: 3,
    });
    const getBlockMean = (x, y, channel) =>
      mean(
        createFrame(scale, scale, 1, (dx, dy) => getValue(scale * x + dx, scale * y + dy, channel))
          .pixels,
      );
    const expected = createFrame(23, 35, 3, getBlockMean, Float64Array).pixels;
    expect(getLargestError(pixels, expected)).toBeLessThan(1.5);
  });

  it('crops about the centre instead of stretching', () => {
    const source = createFrame(30, 10, 1, (x) => (x >= 10 && x < 20 ? 200 : 0));
    expect(new Set(scaleFrame(source, { width: 5, height: 5, channelCount: 3 }).pixels)).toEqual(
      new Set([200]),
    );
  });
});

describe('convertToYuv420', () => {
  it.each([
    { rgb: [0, 0, 0], gain: 1, yuv: [16, 128, 128] },
    { rgb: [255, 0, 0], gain: 1, yuv: [63, 102, 240] },
    { rgb: [0, 255, 0], gain: 1, yuv: [173, 42, 26] },
    { rgb: [0, 0, 255], gain: 1, yuv: [32, 240, 118] },
    { rgb: [200, 200, 200], gain: 2, yuv: [235, 128, 128] },
  ])('gives the BT.709 values of $rgb at gain $gain', ({ rgb, gain, yuv }) => {
    const planes = convertToYuv420(
      createFrame(27, 15, 3, (_x, _y, channel) => rgb[channel]),
      { width: 18, height: 10 },
      gain,
    );
    const expected = [180, 45, 45].flatMap((length, plane) => Array(length).fill(yuv[plane]));
    expect(getLargestError(planes, expected)).toBeLessThanOrEqual(1);
  });

  it('keeps every grey neutral and within the limited range, at any gain', () => {
    const ramp = createFrame(256, 2, 1, (x) => x);
    for (let gain = 0.5; gain <= 2; gain += 0.013) {
      const planes = convertToYuv420(ramp, ramp, gain);
      expect([planes[0], new Set(planes.subarray(512))]).toEqual([16, new Set([128])]);
      expect(planes[255]).toBeLessThanOrEqual(235);
      expect(Math.abs(planes[255] - 16 - 219 * Math.min(1, gain))).toBeLessThanOrEqual(1);
    }
  });

  it('puts each pixel at its index in the three planes, at any size', () => {
    const halfSide = fc.integer({ min: 1, max: 30 });
    const gains = fc.double({ min: 0.5, max: 2, noNaN: true });
    fc.assert(
      fc.property(halfSide, halfSide, gains, (halfWidth, halfHeight, gain) => {
        const getValue = (x, y, channel) => (x * 37 + y * 101 + channel * 53) % 256;
        const frame = createFrame(2 * halfWidth, 2 * halfHeight, 3, (x, y, channel) =>
          getValue(x >> 1, y >> 1, channel),
        );
        const getYuv = (x, y) => {
          const [red, green, blue] = [0, 1, 2].map((channel) =>
            Math.min(1, (gain * getValue(x, y, channel)) / 255),
          );
          const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
          return [
            16 + 219 * luma,
            128 + (224 * (blue - luma)) / 1.8556,
            128 + (224 * (red - luma)) / 1.5748,
          ];
        };
        const expected = [1, 0, 0].flatMap((shift, plane) => [
          ...createFrame(
            halfWidth << shift,
            halfHeight << shift,
            1,
            (x, y) => getYuv(x >> shift, y >> shift)[plane],
            Float64Array,
          ).pixels,
        ]);
        expect(getLargestError(convertToYuv420(frame, frame, gain), expected)).toBeLessThan(2.5);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('createDisplayFrame', () => {
  it('lifts a dark 16-bit sky and keeps bright stars apart', () => {
    const frame = createFrame(64, 64, 1, (x, y) => 2000 + ((x * 7 + y * 13) % 40), Uint16Array);
    frame.pixels.set([3000, 9000], 100);
    const { pixels } = createDisplayFrame(frame);
    expect(median(pixels)).toBeCloseTo(51, -1);
    expect(pixels[100]).toBeGreaterThan(180);
    expect(pixels[101]).toBeGreaterThan(pixels[100]);
  });

  it.each([0, 128, 255])('keeps the uniform level %i', (level) => {
    const { pixels } = createDisplayFrame(createFrame(8, 8, 3, () => level * 257, Uint16Array));
    expect(new Set(pixels)).toEqual(new Set([level]));
  });
});

describe('encoding and decoding', () => {
  it('reduces a JPEG to the size limit and never enlarges it', async () => {
    const frame = createFrame(200, 100, 1, (x) => x);
    expect(await sharp(await encodeJpeg(frame, 50)).metadata()).toMatchObject({
      width: 50,
      height: 25,
    });
    expect(await sharp(await encodeJpeg(frame, 500)).metadata()).toMatchObject({
      width: 200,
      height: 100,
    });
  });

  it('keeps all 16 bits of a grey PNG', async () => {
    const frame = createFrame(9, 7, 1, (x, y) => 1000 * x + y, Uint16Array);
    const png = await createFramePipeline(frame).toColourspace('grey16').png().toBuffer();
    expect(await decodeFrame(png)).toEqual(frame);
  });

  it('decodes a JPEG with padding between its markers, unless it is also truncated', async () => {
    const jpeg = Buffer.from(await encodeJpeg(createFrame(200, 100, 3, (x, y) => (x * y) % 256)));
    const offset = jpeg.indexOf(Buffer.from([0xff, 0xda]));
    const padded = Buffer.concat([
      jpeg.subarray(0, offset),
      Buffer.alloc(2),
      jpeg.subarray(offset),
    ]);
    expect(await decodeFrame(padded)).toEqual(await decodeFrame(jpeg));
    await expect(decodeFrame(padded.subarray(0, padded.length / 2))).rejects.toThrow();
  });

  it('rejects a truncated JPEG', async () => {
    const jpeg = await encodeJpeg(createFrame(200, 100, 3, (x, y) => (x * y) % 256));
    await expect(decodeFrame(jpeg.subarray(0, jpeg.length / 2))).rejects.toThrow();
  });
});
