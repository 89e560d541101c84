import type { PixelPoint } from '@nightdome/contracts';
import { sampleNoise } from '../../simulator/noise-texture.ts';
import type { Sampler } from '../sampler.ts';

export const SIZE_PX = 384;
const SPOT_RADIUS_SIGMA = 3.6;

/** A square of `SIZE_PX`. Light is in units of the sky's noise. */
export type Raster = Float32Array;
/** A value from 0 at the start to 1 at the end of a path. */
export type PathFunction<Value = number> = (fraction: number) => Value;

export interface Path {
  lengthPx: number;
  getPoint: PathFunction<PixelPoint>;
}

/** A patch of sky whose light is kept apart by its cause, which gives each line its label. */
export interface Canvas {
  sampler: Sampler;
  pxPerDeg: number;
  starSigmaPx: number;
  skyLevel: number;
  /** The level at which the sensor clips. */
  maxLevel: number;
  is8Bit: boolean;
  stars: Raster;
  cloud: Raster;
  structure: Raster;
  trails: Raster;
}

export function createRaster(): Raster {
  return new Float32Array(SIZE_PX * SIZE_PX);
}

export function createCanvas(sampler: Sampler): Canvas {
  const is8Bit = sampler.drawBoolean(0.6);
  const skyLevel = sampler.drawLogUniform(6, is8Bit ? 120 : 200);
  return {
    sampler,
    pxPerDeg: sampler.drawLogUniform(2.3, 17),
    starSigmaPx: sampler.drawLogUniform(0.45, 1.3),
    skyLevel,
    maxLevel: sampler.drawLogUniform(1.8 * skyLevel + 20, is8Bit ? 700 : 4000),
    is8Bit,
    stars: createRaster(),
    cloud: createRaster(),
    structure: createRaster(),
    trails: createRaster(),
  };
}

export function drawPoint(sampler: Sampler, marginPx = 0): PixelPoint {
  const maxPx = SIZE_PX - marginPx;
  return { x: sampler.drawUniform(marginPx, maxPx), y: sampler.drawUniform(marginPx, maxPx) };
}

export function movePoint({ x, y }: PixelPoint, angleRad: number, distancePx: number): PixelPoint {
  return { x: x + distancePx * Math.cos(angleRad), y: y + distancePx * Math.sin(angleRad) };
}

export function jitterPoint(sampler: Sampler, { x, y }: PixelPoint, sigmaPx: number): PixelPoint {
  return { x: x + sigmaPx * sampler.drawNormal(), y: y + sigmaPx * sampler.drawNormal() };
}

/** A circular arc through `middle`, whose direction changes by `turnRad` from end to end. */
export function createArc(
  middle: PixelPoint,
  angleRad: number,
  lengthPx: number,
  turnRad = 0,
): Path {
  return {
    lengthPx,
    getPoint(fraction) {
      const halfTurnRad = ((fraction - 0.5) * turnRad) / 2;
      const chordRatio = halfTurnRad === 0 ? 1 : Math.sin(halfTurnRad) / halfTurnRad;
      return movePoint(middle, angleRad + halfTurnRad, (fraction - 0.5) * lengthPx * chordRatio);
    },
  };
}

/** Fractal noise of unit variance with about `cycleCount` large waves along a path. */
export function createVariation(sampler: Sampler, cycleCount: number): PathFunction {
  const [u, v] = [sampler.drawFraction(), sampler.drawFraction()];
  return (fraction) => sampleNoise(u + (fraction * cycleCount) / 3, v);
}

const columnWeights = new Float32Array(SIZE_PX);

export function addSpot(raster: Raster, { x, y }: PixelPoint, sigmaPx: number, peak: number): void {
  const radiusPx = SPOT_RADIUS_SIGMA * sigmaPx;
  const left = Math.max(0, Math.ceil(x - radiusPx));
  const right = Math.min(SIZE_PX - 1, Math.floor(x + radiusPx));
  const bottom = Math.min(SIZE_PX - 1, Math.floor(y + radiusPx));
  const decay = -0.5 / (sigmaPx * sigmaPx);
  for (let column = left; column <= right; column++)
    columnWeights[column] = Math.exp(decay * (column - x) * (column - x));
  for (let row = Math.max(0, Math.ceil(y - radiusPx)); row <= bottom; row++) {
    const rowPeak = peak * Math.exp(decay * (row - y) * (row - y));
    for (let column = left; column <= right; column++)
      raster[row * SIZE_PX + column] += rowPeak * columnWeights[column];
  }
}

/** Sweeps a Gaussian along `path`, so that the centre line reaches `getAmplitude`. */
export function addStroke(
  raster: Raster,
  { lengthPx, getPoint }: Path,
  sigmaPx: number,
  getAmplitude: PathFunction,
  getWidthFactor: PathFunction = () => 1,
): void {
  const stepCount = Math.ceil(lengthPx / sigmaPx);
  const stepWeight = lengthPx / stepCount / (Math.sqrt(2 * Math.PI) * sigmaPx);
  for (let step = 0.5; step < stepCount; step++) {
    const fraction = step / stepCount;
    const widthFactor = getWidthFactor(fraction);
    const peak = (stepWeight * getAmplitude(fraction)) / widthFactor;
    addSpot(raster, getPoint(fraction), widthFactor * sigmaPx, peak);
  }
}

/** Fractal noise of unit variance, `stretch` times coarser along a gently bending direction. */
export function createTexture(sampler: Sampler, periodPx: number, stretch = 1): Raster {
  const raster = createRaster();
  const axis = movePoint({ x: 0, y: 0 }, sampler.drawAngleRad(), 1);
  const [u, v] = [sampler.drawFraction(), sampler.drawFraction()];
  const bendPerPx = 0.001 * sampler.drawNormal();
  for (let y = -SIZE_PX / 2, pixel = 0; y < SIZE_PX / 2; y++) {
    for (let x = -SIZE_PX / 2; x < SIZE_PX / 2; x++, pixel++) {
      const alongPx = x * axis.x + y * axis.y;
      const acrossPx = y * axis.x - x * axis.y + bendPerPx * alongPx * alongPx;
      raster[pixel] = sampleNoise(u + alongPx / stretch / periodPx, v + acrossPx / periodPx);
    }
  }
  return raster;
}

/** Mixes `sideWeight` of each neighbour into a pixel, in place. A negative weight sharpens. */
export function blurRaster(raster: Raster, sideWeight: number): void {
  for (const stride of [1, SIZE_PX]) {
    const source = raster.slice();
    for (let pixel = stride; pixel < raster.length - stride; pixel++) {
      raster[pixel] +=
        sideWeight * (source[pixel - stride] + source[pixel + stride] - 2 * source[pixel]);
    }
  }
}
