import type { PixelPoint } from '@nightdome/contracts';
import type { Frame } from '@nightdome/imaging';
import { randomNormal } from 'd3-random';
import { getLuminance, SENSOR_RESPONSE } from '../radiometry.ts';
import { createRandom } from '../random.ts';
import type { FrameRequest, SkySettings } from '../types.ts';
import { getPixelAreaArcsec2 } from './optics.ts';
import type { Band } from './rasterizer.ts';

/** Electrons per millisecond from a star of magnitude 0: a fast lens on a large sensor. */
const ZERO_POINT_ELECTRONS_PER_MS = 300;
const READ_NOISE_ELECTRONS = 2;
/** Noise added after the amplifier, as a fraction of full scale. */
const OUTPUT_NOISE = 0.0007;
/** Each row reads the noise table from one of this many random offsets. */
const NOISE_OFFSET_COUNT = 2 ** 18;
const MAX_ROW_SAMPLE_COUNT = 2 ** 15;
const SRGB_TABLE_MAX_INDEX = 2 ** 14 - 1;

const SRGB_TABLE = Uint8Array.from({ length: SRGB_TABLE_MAX_INDEX + 1 }, (_, index) => {
  const linear = index / SRGB_TABLE_MAX_INDEX;
  return Math.round(
    255 * (linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055),
  );
});

let noiseTable: Float32Array | undefined;

export interface HotPixel extends PixelPoint {
  /** Dark signal as a fraction of full scale, per millisecond at gain 1. */
  signalPerMs: number;
}

/** Variance in fractions of full scale is `floorVariance + shotFactor · signal`. */
interface NoiseModel {
  floorVariance: number;
  shotFactor: number;
}

type Readout = Required<Omit<FrameRequest, 'transients'>>;

export function createHotPixels({ lens, seed, hotPixelCount }: SkySettings): HotPixel[] {
  const random = createRandom(seed, 'hot-pixels');
  return Array.from({ length: hotPixelCount }, () => ({
    x: Math.floor(random() * lens.width),
    y: Math.floor(random() * lens.height),
    signalPerMs: (0.1 + 0.7 * random() ** 2) / 16_000,
  }));
}

function createNoiseTable(): Float32Array {
  const getDeviate = randomNormal.source(createRandom('sensor-noise'))();
  return new Float32Array(NOISE_OFFSET_COUNT + MAX_ROW_SAMPLE_COUNT).map(() => getDeviate());
}

/** A smaller frame behaves as a binned sensor: its pixels hold proportionally more electrons. */
function getNoiseModel({ lens, noiseScale }: SkySettings, gain: number): NoiseModel {
  const signalPerElectron =
    (SENSOR_RESPONSE * gain) / (ZERO_POINT_ELECTRONS_PER_MS * getPixelAreaArcsec2(lens));
  const floorVariance = OUTPUT_NOISE ** 2 + (READ_NOISE_ELECTRONS * signalPerElectron) ** 2;
  return {
    floorVariance: floorVariance * noiseScale ** 2,
    shotFactor: signalPerElectron * noiseScale ** 2,
  };
}

function addHotPixels(band: Band, hotPixels: readonly HotPixel[], scaledExposureMs: number): void {
  for (const { x, y, signalPerMs } of hotPixels) {
    if (y < band.top || y >= band.bottom) continue;
    const offset = ((y - band.top) * band.width + x) * 3;
    for (let channel = 0; channel < 3; channel++) {
      band.signals[offset + channel] += signalPerMs * scaledExposureMs;
    }
  }
}

/** Replaces the first third of the interleaved RGB `signals` with their luminance. */
function convertToLuminance(signals: Float32Array): void {
  for (let index = 0, offset = 0; offset < signals.length; index++, offset += 3) {
    signals[index] = getLuminance(signals[offset], signals[offset + 1], signals[offset + 2]);
  }
}

/** Adds noise to `signals` and writes linear integer levels from 0 to `maxLevel`. */
function quantizeRow(
  levels: Uint16Array,
  signals: Float32Array,
  deviates: Float32Array,
  { floorVariance, shotFactor }: NoiseModel,
  maxLevel: number,
): void {
  for (let index = 0; index < levels.length; index++) {
    const signal = signals[index];
    const noisy = signal + deviates[index] * Math.sqrt(floorVariance + shotFactor * signal);
    const level = noisy < 1 ? (noisy * maxLevel + 0.5) | 0 : maxLevel;
    // Branchless clamp at 0: in black regions the sign is random, and a branch mispredicts.
    levels[index] = level & ~(level >> 31);
  }
}

function encodeSrgbRow(pixels: Uint8Array, offset: number, levels: Uint16Array): void {
  for (let index = 0; index < levels.length; index++) {
    pixels[offset + index] = SRGB_TABLE[levels[index]];
  }
}

export function readSensor(
  settings: SkySettings,
  hotPixels: readonly HotPixel[],
  bands: Iterable<Band>,
  { startMs, exposureMs, gain, format, channelCount }: Readout,
): Frame {
  const { width, height } = settings.lens;
  const stride = width * channelCount;
  const pixels =
    format === 'srgb8' ? new Uint8Array(stride * height) : new Uint16Array(stride * height);
  const maxLevel = format === 'srgb8' ? SRGB_TABLE_MAX_INDEX : 0xffff;
  const levels = new Uint16Array(stride);
  const noiseModel = getNoiseModel(settings, gain);
  const random = createRandom(settings.seed, 'noise', startMs);
  noiseTable ??= createNoiseTable();
  for (const band of bands) {
    addHotPixels(band, hotPixels, exposureMs * gain);
    if (channelCount === 1) convertToLuminance(band.signals);
    for (let y = band.top; y < band.bottom; y++) {
      const deviates = noiseTable.subarray(Math.floor(random() * NOISE_OFFSET_COUNT));
      quantizeRow(
        levels,
        band.signals.subarray((y - band.top) * stride),
        deviates,
        noiseModel,
        maxLevel,
      );
      if (pixels instanceof Uint8Array) encodeSrgbRow(pixels, y * stride, levels);
      else pixels.set(levels, y * stride);
    }
  }
  return { width, height, channelCount, pixels };
}
