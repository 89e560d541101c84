import { clampValue } from '@nightdome/astronomy';
import { decodeFrame, type Frame } from '@nightdome/imaging';
import sharp from 'sharp';
import { Sampler } from '../sampler.ts';
import { blurRaster, type Canvas, createRaster, type Raster, SIZE_PX } from './canvas.ts';

const TONE_STEP_COUNT = 4096;
const NORMAL_VALUES = Float32Array.from(
  { length: 16 * SIZE_PX ** 2 },
  new Sampler('noise').drawNormal,
);

/** Unit noise that demosaicing may have correlated, with the patterns of the readout. */
function createNoise(sampler: Sampler): Raster {
  const start = Math.floor(sampler.drawUniform(0, NORMAL_VALUES.length - SIZE_PX ** 2));
  const noise = NORMAL_VALUES.slice(start, start + SIZE_PX ** 2);
  const sideWeight = Math.max(0, sampler.drawUniform(-0.2, 0.28));
  blurRaster(noise, sideWeight);
  const gain = 1 / ((1 - 2 * sideWeight) ** 2 + 2 * sideWeight ** 2);
  const [rowOffsets, columnOffsets] = [0, 1].map(() => {
    const sigma = sampler.drawLogUniform(0.01, 0.5);
    return Float32Array.from({ length: SIZE_PX }, () => sigma * sampler.drawNormal());
  });
  const mosaicLevel = sampler.drawBoolean(0.05) ? sampler.drawUniform(0, 2) : 0;
  for (let y = 0, pixel = 0; y < SIZE_PX; y++) {
    for (let x = 0; x < SIZE_PX; x++, pixel++) {
      noise[pixel] =
        gain * noise[pixel] + rowOffsets[y] + columnOffsets[x] + mosaicLevel * ((x ^ y) & 1);
    }
  }
  return noise;
}

function exposeRaster({ sampler, skyLevel, stars, cloud, structure, trails }: Canvas): Raster {
  const noise = createNoise(sampler);
  const levels = createRaster();
  const shotFraction = sampler.drawBoolean(0.3) ? 0 : sampler.drawFraction();
  const [slopeX, slopeY] = [0, 1].map(() => sampler.drawUniform(-0.25, 0.25) / SIZE_PX);
  for (let y = 0, pixel = 0; y < SIZE_PX; y++) {
    for (let x = 0; x < SIZE_PX; x++, pixel++) {
      const light = skyLevel + stars[pixel] + cloud[pixel] + structure[pixel] + trails[pixel];
      const level = Math.max(0, light) * (1 + slopeX * x + slopeY * y);
      levels[pixel] = level + noise[pixel] * Math.sqrt(1 + shotFraction * (level / skyLevel - 1));
    }
  }
  return levels;
}

/** The canvas as a linear 16-bit frame, or processed and compressed as a consumer camera does. */
export async function captureFrame(canvas: Canvas): Promise<Frame> {
  const { sampler, skyLevel, maxLevel } = canvas;
  const levels = exposeRaster(canvas);
  const isLinear = !canvas.is8Bit;
  if (sampler.drawBoolean(isLinear ? 0.2 : 0.6))
    blurRaster(levels, sampler.drawUniform(-0.25, 0.2));
  const blackLevel = skyLevel * sampler.drawUniform(isLinear ? -2 : 0, 0.6);
  const exponent = Math.min(1, sampler.drawUniform(0.42, 1.2));
  // Many cameras clip below the largest value of their format.
  const whiteFraction = Math.min(1, sampler.drawUniform(isLinear ? 0.2 : 0.8, 1.5));
  const toneCurve = new Uint8Array(TONE_STEP_COUNT + 1).map(
    (_value, step) => 255 * whiteFraction * (step / TONE_STEP_COUNT) ** exponent + 0.5,
  );
  const samples = new Uint16Array(levels.length);
  for (let pixel = 0; pixel < levels.length; pixel++) {
    const fraction = clampValue((levels[pixel] - blackLevel) / (maxLevel - blackLevel), 0, 1);
    samples[pixel] = isLinear
      ? 65_535 * whiteFraction * fraction
      : toneCurve[(fraction * TONE_STEP_COUNT) | 0];
  }
  const pixels = isLinear ? samples : new Uint8Array(samples);
  const size = { width: SIZE_PX, height: SIZE_PX };
  if (isLinear || sampler.drawBoolean(0.3)) return { ...size, channelCount: 1, pixels };
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 1 } })
    .toColourspace('b-w')
    .jpeg({ quality: Math.round(sampler.drawUniform(70, 98)), optimiseCoding: false })
    .toBuffer();
  return decodeFrame(jpeg);
}
