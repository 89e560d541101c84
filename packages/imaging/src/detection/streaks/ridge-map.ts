import type { PixelPoint } from '@nightdome/contracts';
import { range } from 'd3-array';
import { WASM_BASE64 } from '../../kernels/generated/ridges.ts';
import { instantiateKernel, reserveScratch } from '../../kernels/kernel-runtime.ts';
import type { LuminancePlane } from '../../luminance/luminance-plane.ts';
import { isSkyPixel, type SkyMask } from '../../sky-mask/sky-mask.ts';

const UNITS_PER_SIGMA = 8;
const TILE_SIZE_PX = 32;
/** The kernels read this far from a pixel, so the border of the map stays 0. */
const MARGIN_PX = 8;
const ORIENTATION_COUNT = 12;
/** Sample positions on each half of the line segment, which is too long to fit inside a star. */
const SEGMENT_OFFSETS_PX = [1.4, 2.8, 4.2];
const MIN_RIDGE_SIGMA = 2;
const MIN_SEED_SIGMA = 2;
const MAX_SEED_COUNT = 16_384;
const SEED_FIELD_COUNT = 3;
/** A static ridge keeps at least this share of its strength over this share of its length. */
const MIN_STATIC_STRENGTH_RATIO = 0.5;
const MIN_STATIC_FRACTION = 0.6;

const kernel = instantiateKernel<{
  smoothPlane(plane: number, width: number, height: number): void;
  measureTileNoise(tile: number, stride: number, columnCount: number, rowCount: number): number;
  measureTileRidges(
    tile: number,
    stride: number,
    columnCount: number,
    rowCount: number,
    target: number,
    gain: number,
  ): void;
  findLineSeeds(
    start: number,
    end: number,
    offsets: number,
    orientationCount: number,
    offsetCount: number,
    minScore: number,
    records: number,
    maxRecordCount: number,
  ): number;
}>(WASM_BASE64);

/** For each plane pixel, its height above both flanks in units of the local noise. */
export interface RidgeMap {
  width: number;
  height: number;
  strengths: Uint8Array;
}

/** A straight piece of a possible streak, in plane pixels. */
export interface StreakSeed extends PixelPoint {
  angleRad: number;
  halfLengthPx: number;
}

/** Ridge strength in σ at the pixel nearest to (`x`, `y`); it saturates near 32. */
export function getRidgeSigma(
  { width, height, strengths }: RidgeMap,
  x: number,
  y: number,
): number {
  if (x < 0 || y < 0 || x > width - 1 || y > height - 1) return 0;
  return strengths[((y + 0.5) | 0) * width + ((x + 0.5) | 0)] / UNITS_PER_SIGMA;
}

/** The highest `getRidgeSigma` within one pixel, which tolerates drift between frames. */
function getNearbyRidgeSigma(map: RidgeMap, x: number, y: number): number {
  return Math.max(
    getRidgeSigma(map, x, y),
    getRidgeSigma(map, x - 1, y),
    getRidgeSigma(map, x + 1, y),
    getRidgeSigma(map, x, y - 1),
    getRidgeSigma(map, x, y + 1),
  );
}

/** Whether the ridge along `points` of `ridges` also shows in `otherRidges`, of another frame. */
export function isStaticRidge(
  points: readonly PixelPoint[],
  ridges: RidgeMap,
  otherRidges: RidgeMap,
  getOtherPoint = (point: PixelPoint): PixelPoint => point,
): boolean {
  let ridgeCount = 0;
  let staticCount = 0;
  for (const point of points) {
    const sigma = getRidgeSigma(ridges, point.x, point.y);
    if (sigma < MIN_RIDGE_SIGMA) continue;
    ridgeCount++;
    const minStaticSigma = Math.max(MIN_RIDGE_SIGMA, MIN_STATIC_STRENGTH_RATIO * sigma);
    const { x, y } = getOtherPoint(point);
    if (getNearbyRidgeSigma(otherRidges, x, y) >= minStaticSigma) staticCount++;
  }
  return staticCount > MIN_STATIC_FRACTION * ridgeCount;
}

function hasSkyInTile(skyMask: SkyMask, left: number, top: number, binFactor: number): boolean {
  for (let y = top; y <= top + TILE_SIZE_PX; y += TILE_SIZE_PX / 2) {
    for (let x = left; x <= left + TILE_SIZE_PX; x += TILE_SIZE_PX / 2) {
      if (isSkyPixel(skyMask, x * binFactor, y * binFactor)) return true;
    }
  }
  return false;
}

/** `minNoise` (at least 1 plane unit) applies where compression has flattened the real noise. */
export function createRidgeMap(
  plane: LuminancePlane,
  skyMask: SkyMask,
  minNoise: number,
): RidgeMap {
  const { width, height, binFactor, values } = plane;
  const stride = 2 * width;
  const [smoothed, strengths] = reserveScratch((height + 2) * stride, width * height);
  const inputOffset = smoothed.byteOffset + 2 * stride;
  new Uint16Array(smoothed.buffer, inputOffset, values.length).set(values);
  kernel.smoothPlane(inputOffset, width, height);
  strengths.fill(0);
  for (let top = MARGIN_PX; top < height - MARGIN_PX; top += TILE_SIZE_PX) {
    for (let left = MARGIN_PX; left < width - MARGIN_PX; left += TILE_SIZE_PX) {
      if (!hasSkyInTile(skyMask, left, top, binFactor)) continue;
      const columnCount = Math.min(TILE_SIZE_PX, width - MARGIN_PX - left);
      const rowCount = Math.min(TILE_SIZE_PX, height - MARGIN_PX - top);
      const tile = smoothed.byteOffset + top * stride + 2 * left;
      const noise = Math.max(
        minNoise,
        kernel.measureTileNoise(tile, stride, columnCount, rowCount),
      );
      const target = strengths.byteOffset + top * width + left;
      kernel.measureTileRidges(
        tile,
        stride,
        columnCount,
        rowCount,
        target,
        UNITS_PER_SIGMA / noise,
      );
    }
  }
  return { width, height, strengths: strengths.slice() };
}

/** The positions where a short line segment fits inside a ridge, strongest first. */
export function findRidgeSeeds({ width, height, strengths }: RidgeMap): StreakSeed[] {
  if (Math.min(width, height) <= 2 * MARGIN_PX) return [];
  const anglesRad = range(ORIENTATION_COUNT).map((index) => (index * Math.PI) / ORIENTATION_COUNT);
  const offsets = anglesRad.flatMap((angleRad) =>
    SEGMENT_OFFSETS_PX.map(
      (offsetPx) =>
        Math.round(offsetPx * Math.sin(angleRad)) * width +
        Math.round(offsetPx * Math.cos(angleRad)),
    ),
  );
  const [source, table, output] = reserveScratch(
    strengths.length,
    4 * offsets.length,
    4 * SEED_FIELD_COUNT * MAX_SEED_COUNT,
  );
  source.set(strengths);
  new Int32Array(table.buffer, table.byteOffset, offsets.length).set(offsets);
  const seedCount = kernel.findLineSeeds(
    source.byteOffset + MARGIN_PX * width,
    source.byteOffset + (height - MARGIN_PX) * width,
    table.byteOffset,
    ORIENTATION_COUNT,
    SEGMENT_OFFSETS_PX.length,
    MIN_SEED_SIGMA * UNITS_PER_SIGMA,
    output.byteOffset,
    MAX_SEED_COUNT,
  );
  const records = new Uint32Array(output.buffer, output.byteOffset, SEED_FIELD_COUNT * seedCount);
  const halfLengthPx = Math.max(...SEGMENT_OFFSETS_PX);
  return range(0, records.length, SEED_FIELD_COUNT)
    .sort((a, b) => records[b + 1] - records[a + 1])
    .map((record) => {
      const pixel = records[record] - source.byteOffset;
      const angleRad = anglesRad[records[record + 2]];
      return { x: pixel % width, y: Math.floor(pixel / width), angleRad, halfLengthPx };
    });
}
