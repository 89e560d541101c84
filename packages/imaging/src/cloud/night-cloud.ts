import {
  clampValue,
  createLensProjection,
  getDotProduct,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';
import { WASM_BASE64 } from '../kernels/generated/cloud.ts';
import { instantiateKernel, reserveScratch } from '../kernels/kernel-runtime.ts';
import { isSkyPixel, type SkyMask } from '../sky-mask/sky-mask.ts';
import { type CloudCover, listSkySamples, summarizeCloud } from './cloud-grid.ts';
import type { StarProbe } from './star-probes.ts';

/** Lower down, ordinary haze hides too many stars. */
const MIN_ALTITUDE_DEG = 15;
const MIN_ALTITUDE_SINE = Math.sin(MIN_ALTITUDE_DEG * RADIANS_PER_DEGREE);
const MAX_PROBE_COUNT = 256;
/** Squared width of the smoothing kernel times the number of probes: about five probes count. */
const KERNEL_AREA_SR = 4;
/** Branches and close pairs hide a few stars of a clear sky, and a few shine through overcast. */
const CLEAR_MISSING_SHARE = 0.3;
const OVERCAST_MISSING_SHARE = 0.7;
/** Without a calibration, a direction is clear when this many stars lie around it. */
const CLEAR_STAR_COUNT = 2;
const CLEAR_RADIUS_COSINE = Math.cos(15 * RADIANS_PER_DEGREE);
const RECORD_BYTES = 16;

const kernel = instantiateKernel<{ interpolateProbes(...parameters: number[]): void }>(WASM_BASE64);

/** Writes a record of the kernel for each of `points` to `region`. */
function writeRecords(
  region: Uint8Array,
  points: Array<{ direction: Vector3; isSeen?: boolean }>,
): Float32Array {
  const records = new Float32Array(region.buffer, region.byteOffset, 4 * points.length);
  for (let index = 0; index < points.length; index++) {
    const { direction, isSeen } = points[index];
    for (let axis = 0; axis < 3; axis++) records[4 * index + axis] = direction[axis];
    records[4 * index + 3] = isSeen ? 0 : 1;
  }
  return records;
}

/** Cloud cover from the share of missing stars around each direction. */
export function measureCloudFromProbes(
  lens: LensModel,
  mask: SkyMask,
  allProbes: StarProbe[],
): CloudCover | null {
  const probes = allProbes
    .filter(({ x, y, direction }) => direction[2] >= MIN_ALTITUDE_SINE && isSkyPixel(mask, x, y))
    .slice(0, MAX_PROBE_COUNT);
  if (probes.length === 0) return null;
  const samples = listSkySamples(lens, mask, 1, MIN_ALTITUDE_DEG);
  const regions = reserveScratch(RECORD_BYTES * probes.length, RECORD_BYTES * samples.length);
  const probeRecords = writeRecords(regions[0], probes);
  const sampleRecords = writeRecords(regions[1], samples);
  kernel.interpolateProbes(
    probeRecords.byteOffset,
    probes.length,
    sampleRecords.byteOffset,
    samples.length,
    KERNEL_AREA_SR / probes.length,
  );
  const cloudShares = samples.map((_sample, index) => {
    const excess = sampleRecords[4 * index + 3] - CLEAR_MISSING_SHARE;
    return clampValue(excess / (OVERCAST_MISSING_SHARE - CLEAR_MISSING_SHARE), 0, 1);
  });
  return summarizeCloud(samples, cloudShares);
}

/** A coarser estimate for an uncalibrated camera: the part of the sky without any stars. */
export function measureCloudFromGaps(
  lens: LensModel,
  mask: SkyMask,
  stars: PixelPoint[],
): CloudCover | null {
  const directions = stars
    .map(createLensProjection(lens).unprojectPixel)
    .filter((direction) => direction !== null);
  const samples = listSkySamples(lens, mask, 1, MIN_ALTITUDE_DEG);
  const cloudShares = samples.map((sample) => {
    let starCount = 0;
    for (let index = 0; index < directions.length && starCount < CLEAR_STAR_COUNT; index++) {
      if (getDotProduct(directions[index], sample.direction) > CLEAR_RADIUS_COSINE) starCount++;
    }
    return 1 - starCount / CLEAR_STAR_COUNT;
  });
  return summarizeCloud(samples, cloudShares);
}
