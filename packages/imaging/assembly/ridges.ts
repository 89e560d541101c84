// Finds thin bright lines in a smoothed 16-bit plane. Pointers and strides are byte offsets.

import { getPairMaximum } from './peaks';

export { smoothPlane } from './peaks';

/** Distance from a pixel to its flanks along an axis, and along each axis of a diagonal. */
const AXIS_LAG: usize = 4;
const DIAGONAL_LAG: usize = 3;
const CLIP_ITERATION_COUNT = 4;
const CLIP_FACTOR: f32 = 2;
/** The clipped mean deviation of Gaussian noise, in units of σ. */
const DEVIATION_PER_SIGMA: f32 = 0.825;
const GAIN_FRACTION_BITS = 12;

function averagePair(pointer: usize, offset: usize): v128 {
  return i16x8.avgr_u(v128.load(pointer - offset), v128.load(pointer + offset));
}

/** σ of the noise and fine texture of a tile, from each pixel's deviation from its four flanks. */
export function measureTileNoise(
  tile: usize,
  stride: usize,
  columnCount: usize,
  rowCount: usize,
): f32 {
  let mean: f32 = 65535;
  for (let iteration = 0; iteration < CLIP_ITERATION_COUNT; iteration++) {
    const limits = i16x8.splat(<i16>(<i32>min<f32>(CLIP_FACTOR * mean + 1, 65535)));
    let sums = i32x4.splat(0);
    let count = 0;
    for (let row: usize = 0; row < rowCount; row += 3) {
      for (let column: usize = 0; column < columnCount; column += 8) {
        const pointer = tile + row * stride + 2 * column;
        const value = v128.load(pointer);
        const flanks = i16x8.avgr_u(
          averagePair(pointer, 2 * AXIS_LAG),
          averagePair(pointer, AXIS_LAG * stride),
        );
        const deviation = v128.or(i16x8.sub_sat_u(value, flanks), i16x8.sub_sat_u(flanks, value));
        sums = i32x4.add(sums, i32x4.extadd_pairwise_i16x8_u(i16x8.min_u(deviation, limits)));
        count += 8;
      }
    }
    const sum =
      i32x4.extract_lane(sums, 0) +
      i32x4.extract_lane(sums, 1) +
      i32x4.extract_lane(sums, 2) +
      i32x4.extract_lane(sums, 3);
    mean = <f32>sum / <f32>count;
  }
  return mean / DEVIATION_PER_SIGMA;
}

/**
 * Writes one byte for each pixel of a tile: `gain` times its height above the brighter of two
 * opposite flanks, in the best of four directions. An edge has one bright flank and so gives 0.
 */
export function measureTileRidges(
  tile: usize,
  stride: usize,
  columnCount: usize,
  rowCount: usize,
  target: usize,
  gain: f32,
): void {
  const gains = i16x8.splat(<i16>(<i32>nearest<f32>(gain * <f32>(1 << GAIN_FRACTION_BITS))));
  for (let row: usize = 0; row < rowCount; row++) {
    for (let column: usize = 0; column < columnCount; column += 8) {
      const pointer = tile + row * stride + 2 * column;
      const axial = i16x8.min_u(
        getPairMaximum(pointer, 2 * AXIS_LAG),
        getPairMaximum(pointer, AXIS_LAG * stride),
      );
      const diagonal = i16x8.min_u(
        getPairMaximum(pointer, DIAGONAL_LAG * (stride + 2)),
        getPairMaximum(pointer, DIAGONAL_LAG * (stride - 2)),
      );
      const heights = i16x8.sub_sat_u(v128.load(pointer), i16x8.min_u(axial, diagonal));
      const scaled = i16x8.narrow_i32x4_s(
        i32x4.shr_u(i32x4.extmul_low_i16x8_u(heights, gains), GAIN_FRACTION_BITS),
        i32x4.shr_u(i32x4.extmul_high_i16x8_u(heights, gains), GAIN_FRACTION_BITS),
      );
      v128.store64_lane(
        target + row * (stride >> 1) + column,
        i8x16.narrow_i16x8_u(scaled, scaled),
        0,
      );
    }
  }
}

/**
 * Erodes the bytes from `start` to `end` with a line segment in each orientation. `offsets` holds,
 * for each orientation, `offsetCount` 32-bit offsets that cover one half of the segment. The score
 * is the best result minus the worst, which is 0 inside a round source. For each 16 pixels whose
 * best score reaches `minScore`, writes [pointer, score, orientation] and returns the record count.
 */
export function findLineSeeds(
  start: usize,
  end: usize,
  offsets: usize,
  orientationCount: i32,
  offsetCount: i32,
  minScore: i32,
  records: usize,
  maxRecordCount: i32,
): i32 {
  const minScores = i8x16.splat(<i8>minScore);
  let recordCount = 0;
  for (let pointer = start; pointer < end && recordCount < maxRecordCount; pointer += 16) {
    const centers = v128.load(pointer);
    if (!v128.any_true(i8x16.ge_u(centers, minScores))) continue;
    let best = i8x16.splat(0);
    let worst = centers;
    let orientations = best;
    for (let orientation = 0; orientation < orientationCount; orientation++) {
      let eroded = centers;
      for (let index = 0; index < offsetCount; index++) {
        const offset = load<i32>(offsets + 4 * (orientation * offsetCount + index));
        eroded = i8x16.min_u(
          eroded,
          i8x16.min_u(v128.load(pointer + offset), v128.load(pointer - offset)),
        );
      }
      orientations = v128.bitselect(
        i8x16.splat(<i8>orientation),
        orientations,
        i8x16.gt_u(eroded, best),
      );
      best = i8x16.max_u(best, eroded);
      worst = i8x16.min_u(worst, eroded);
    }
    const scores = i8x16.sub_sat_u(best, worst);
    if (!v128.any_true(i8x16.ge_u(scores, minScores))) continue;

    // Lanes cannot be indexed by a variable, so both vectors are spilled behind the record.
    const record = records + 12 * recordCount++;
    const spill = record + 12;
    v128.store(spill, scores);
    v128.store(spill, orientations, 16);
    let bestLane: usize = 0;
    for (let lane: usize = 1; lane < 16; lane++) {
      if (load<u8>(spill + lane) > load<u8>(spill + bestLane)) bestLane = lane;
    }
    store<u32>(record, pointer + bestLane);
    store<u32>(record, load<u8>(spill + bestLane), 4);
    store<u32>(record, load<u8>(spill + bestLane, 16), 8);
  }
  return recordCount;
}
