import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { randomLcg } from 'd3-random';
import { expect, it } from 'vitest';
import { addToLayerFile, mergeLayerFile } from '../layer-file.ts';
import { createTestDirectory } from './product-fixtures.ts';

/** Two chunks, of which the second ends inside a vector. */
const SAMPLE_COUNT = 300_007;

function createLayer(sampleCount = SAMPLE_COUNT) {
  const layerPath = path.join(createTestDirectory(), 'layer');
  const random = randomLcg(1);
  const expected = Buffer.alloc(sampleCount, 20);
  return {
    layerPath,
    /** A dark frame in which one sample in a hundred is brighter. */
    createPixels() {
      const pixels = Buffer.alloc(sampleCount, 20);
      for (let count = 0; count < sampleCount / 100; count++) {
        const index = Math.floor(random() * sampleCount);
        pixels[index] = Math.max(pixels[index], 256 * random());
        expected[index] = Math.max(expected[index], pixels[index]);
      }
      return pixels;
    },
    expectMaximum() {
      const maximum = Buffer.alloc(sampleCount);
      mergeLayerFile(maximum, layerPath);
      expect(maximum.equals(expected)).toBe(true);
    },
  };
}

it.each([1, 100, SAMPLE_COUNT])(
  'holds the maximum of %i samples after each frame',
  (sampleCount) => {
    const { layerPath, createPixels, expectMaximum } = createLayer(sampleCount);
    for (let index = 0; index < 20; index++) {
      addToLayerFile(layerPath, createPixels());
      expectMaximum();
    }
  },
);

it('extends a raw file without a journal, and does not rewrite it for a few increases', () => {
  const { layerPath, createPixels, expectMaximum } = createLayer();
  const rawBytes = createPixels();
  writeFileSync(`${layerPath}.raw`, rawBytes);
  expectMaximum();
  addToLayerFile(layerPath, createPixels());
  expectMaximum();
  expect(readFileSync(`${layerPath}.raw`).equals(rawBytes)).toBe(true);
});

it('loses nothing when each frame is interrupted before the slot lengths and then repeated', () => {
  const { layerPath, createPixels, expectMaximum } = createLayer();
  addToLayerFile(layerPath, createPixels());
  for (let index = 0; index < 15; index++) {
    const pixels = createPixels();
    const slotLengths = readFileSync(`${layerPath}.journal`).subarray(0, 8);
    addToLayerFile(layerPath, pixels);
    writeFileSync(`${layerPath}.journal`, slotLengths, { flag: 'r+' });
    addToLayerFile(layerPath, pixels);
    expectMaximum();
  }
});

it('ignores the records of a damaged journal that lie outside their chunk', () => {
  const { layerPath, createPixels, expectMaximum } = createLayer();
  writeFileSync(`${layerPath}.journal`, Buffer.alloc(3 * SAMPLE_COUNT, 0xee));
  addToLayerFile(layerPath, createPixels());
  expectMaximum();
});
