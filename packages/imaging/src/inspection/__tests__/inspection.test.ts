import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeFrame } from '../../frames/decode-frame.ts';
import { inspectImage } from '../inspect-image.ts';
import { isTextPlacard } from '../placard.ts';

/** A row of vertical bars on a solid background. */
function drawBars(background, color) {
  const svg = `<svg width="480" height="360"><rect width="480" height="360" fill="${background}"/>
    <path d="M130 180H350" stroke="${color}" stroke-width="30" stroke-dasharray="9 25"/></svg>`;
  return sharp(Buffer.from(svg));
}

describe('isTextPlacard', () => {
  it.each([
    ['sharp strokes on grey', drawBars('#404040', '#ff0000'), true],
    ['soft aurora rays on a black sky', drawBars('#000000', '#308030').blur(6), false],
    ['branches against an overexposed sky', drawBars('#ffffff', '#202020'), false],
    ['a featureless frame', drawBars('#404040', '#404040'), false],
  ])('judges %s', async (_name, image, expected) => {
    expect(isTextPlacard(await decodeFrame(await image.jpeg().toBuffer()))).toBe(expected);
  });
});

describe('inspectImage', () => {
  it('reads the time, its offset and the exposure from EXIF', async () => {
    const IFD2 = {
      DateTimeOriginal: '2026:01:15 23:00:35',
      OffsetTimeOriginal: '-03:30',
      ExposureTime: '15/1',
    };
    expect(
      await inspectImage(await drawBars('#000', '#000').withExif({ IFD2 }).jpeg().toBuffer()),
    ).toMatchObject({
      exifTime: { wallClockMs: Date.parse('2026-01-15T23:00:35Z'), utcOffsetMinutes: -210 },
      exposureMs: 15_000,
      isDisplayable: true,
    });
  });

  it('refuses more than 100 megapixels from the header alone', async () => {
    const jpeg = await drawBars('#000', '#000').jpeg().toBuffer();
    const dimensionsOffset = jpeg.indexOf('ffc0', 'hex') + 5;
    for (const offset of [0, 2]) jpeg.writeUInt16BE(10_001, dimensionsOffset + offset);
    await expect(inspectImage(jpeg)).rejects.toMatchObject({ code: 'IMAGE_TOO_LARGE' });
  });
});
