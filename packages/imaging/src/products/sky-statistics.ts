import { mean } from 'd3-array';
import type { Frame } from '../frames/frame.ts';
import type { FrameSize } from '../frames/scale-frame.ts';
import { productKernel } from './product-kernel.ts';

const TILES_PER_SIDE = 6;
const SAMPLES_PER_TILE_SIDE = 8;
const NOISE_SAMPLE_COUNT = 2048;

/** Just outside a star's image, even a defocused one. */
const STAR_RING_RADIUS_PX = 4;
/** Above JPEG artefacts, in luma levels. */
const MIN_STAR_CONTRAST = 8;
/** About 5 standard deviations, in units of the upper quartile of the difference of two pixels. */
const STAR_CONTRAST_PER_NOISE = 3.2;

export interface SkyLevels {
  tileLevels: number[];
  skyLevel: number;
}

/** Interquartile mean, which ignores stars and streaks and is finer than a median of integers. */
function measureTileLevel(frame: Frame, tileColumn: number, tileRow: number): number {
  const { width, height, channelCount, pixels } = frame;
  const gridSize = TILES_PER_SIDE * SAMPLES_PER_TILE_SIDE;
  const samples = new Uint16Array(SAMPLES_PER_TILE_SIDE ** 2);
  for (let index = 0; index < samples.length; index++) {
    const gridX = tileColumn * SAMPLES_PER_TILE_SIDE + (index % SAMPLES_PER_TILE_SIDE);
    const gridY = tileRow * SAMPLES_PER_TILE_SIDE + Math.floor(index / SAMPLES_PER_TILE_SIDE);
    const x = Math.floor(((gridX + 0.5) * width) / gridSize);
    const y = Math.floor(((gridY + 0.5) * height) / gridSize);
    for (let channel = 0; channel < channelCount; channel++) {
      samples[index] += pixels[(y * width + x) * channelCount + channel];
    }
  }
  const middleHalf = samples.sort().subarray(samples.length / 4, -samples.length / 4);
  return middleHalf.reduce((sum, value) => sum + value, 0) / middleHalf.length / channelCount;
}

export function measureSkyLevels(displayFrame: Frame): SkyLevels {
  const tileLevels: number[] = [];
  const innerLevels: number[] = [];
  for (let row = 0; row < TILES_PER_SIDE; row++) {
    for (let column = 0; column < TILES_PER_SIDE; column++) {
      const level = measureTileLevel(displayFrame, column, row);
      tileLevels.push(Math.round(level));
      const isInner = Math.min(row, column) > 0 && Math.max(row, column) < TILES_PER_SIDE - 1;
      if (isInner) innerLevels.push(level);
    }
  }
  return { tileLevels, skyLevel: mean(innerLevels) ?? 0 };
}

/** Upper quartile of the difference between nearby pixels in the middle half of the rows. */
function measureNoise(luma: Uint8Array): number {
  const step = luma.length / 2 / NOISE_SAMPLE_COUNT;
  const differences = new Uint8Array(NOISE_SAMPLE_COUNT);
  for (let index = 0; index < NOISE_SAMPLE_COUNT; index++) {
    const offset = Math.floor(luma.length / 4 + index * step);
    differences[index] = Math.abs(luma[offset] - luma[offset + STAR_RING_RADIUS_PX]);
  }
  return differences.sort()[NOISE_SAMPLE_COUNT * 0.75];
}

/** Counts point sources in a result of `convertToYuv420`. It only ranks one night's frames. */
export function countPointSources(yuv: Uint8Array, { width, height }: FrameSize): number {
  const luma = yuv.subarray(0, width * height);
  const contrast = Math.max(MIN_STAR_CONTRAST, STAR_CONTRAST_PER_NOISE * measureNoise(luma));
  return productKernel.countPeaks(
    luma.byteOffset,
    width,
    height,
    STAR_RING_RADIUS_PX,
    Math.min(255, contrast),
  );
}
