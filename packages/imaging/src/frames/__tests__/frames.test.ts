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

  it('averages every source pixel once', () => {
    const getValue = (x, y, channel) => (x * 37 + y * 101 + channel * 53) % 256;
    const { pixels } = scaleFrame(createFrame(60, 30, 3, getValue), {
      width: 12,
      height: 6,
      channelCount: 3,
    });
    const getBlockMean = (x, y, channel) =>
      mean(createFrame(5, 5, 1, (dx, dy) => getValue(5 * x + dx, 5 * y + dy, channel)).pixels);
    const expected = createFrame(12, 6, 3, getBlockMean, Float64Array).pixels;
    expect(max(pixels, (value, index) => Math.abs(value - expected[index]))).toBeLessThan(1.5);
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
    expect([...planes]).toEqual(
      [180, 45, 45].flatMap((length, plane) => Array(length).fill(yuv[plane])),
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
