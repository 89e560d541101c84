import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodeFrame } from '../decode-frame.ts';
import { releasePixels } from '../release-pixels.ts';

it.each(['srgb', 'rgb16'])('frees a decoded %s frame, also when called twice', async (space) => {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'grey' } });
  const { pixels } = await decodeFrame(await image.toColourspace(space).png().toBuffer());
  releasePixels(pixels, pixels);
  expect(pixels.buffer.byteLength).toBe(0);
});

it('leaves a view into a larger buffer intact', () => {
  const state = Uint8Array.of(1, 2, 3);
  releasePixels(state.subarray(1));
  expect([...state]).toEqual([1, 2, 3]);
});
