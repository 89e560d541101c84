import sharp from 'sharp';
import { expect, it } from 'vitest';
import { attachCrop } from '../crop.ts';

const SIZE_PX = 32;

it.each([
  { skyLevels: [30, 45, 90], expectedLevels: [12, 18, 36] },
  { skyLevels: [0, 0, 2], expectedLevels: [34, 34, 36] },
  { skyLevels: [80], expectedLevels: [36] },
])(
  'keeps the tint of a sky of $skyLevels in the crop of a streak',
  async ({ skyLevels, expectedLevels }) => {
    const channelCount = skyLevels.length;
    const pixels = new Uint8Array(SIZE_PX ** 2 * channelCount).map(
      (_sample, index) => skyLevels[index % channelCount],
    );
    const size = { width: SIZE_PX, height: SIZE_PX };
    const { cropJpeg } = await attachCrop(
      { frame: { ...size, channelCount, pixels } },
      { type: 'meteor', startPx: { x: 0, y: 0 }, cropBox: { ...size, left: 0, top: 0 } },
    );
    const { channels } = await sharp(cropJpeg).stats();
    for (const [channel, expectedLevel] of expectedLevels.entries())
      expect(Math.abs(channels[channel].mean - expectedLevel)).toBeLessThanOrEqual(2);
  },
);
