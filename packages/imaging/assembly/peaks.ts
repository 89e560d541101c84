// Finds point sources in a 16-bit plane. Pointers and strides are byte offsets.

/** Radius of the outer comparison ring; no peak is reported closer to the plane's edge. */
const MARGIN: i32 = 6;

function smoothRow(pointer: usize): v128 {
  const sides = i16x8.avgr_u(v128.load(pointer - 2), v128.load(pointer + 2));
  return i16x8.avgr_u(sides, v128.load(pointer));
}

/** Applies a 3×3 binomial filter in place. The result lies two rows before the input. */
export function smoothPlane(plane: usize, width: usize, height: usize): void {
  const stride = 2 * width;
  const end = plane + (height - 1) * stride;
  for (let pointer = plane + stride; pointer < end; pointer += 16) {
    const sides = i16x8.avgr_u(smoothRow(pointer - stride), smoothRow(pointer + stride));
    v128.store(pointer - 2 * stride, i16x8.avgr_u(sides, smoothRow(pointer)));
  }
}

/** Mean of |value − mean of the values 3 px left and right|, each term limited to `limit`. */
function measureRoughness(
  start: usize,
  stride: usize,
  columnCount: i32,
  rowCount: i32,
  limit: f32,
): f32 {
  const limits = i16x8.splat(<i16>(<i32>min<f32>(limit, 65535)));
  let sums = i32x4.splat(0);
  let count = 0;
  for (let row = 0; row < rowCount; row += 3) {
    for (let column = 0; column < columnCount; column += 8) {
      const pointer = start + row * stride + 2 * column;
      const value = v128.load(pointer);
      const sides = i16x8.avgr_u(v128.load(pointer - 6), v128.load(pointer + 6));
      const deviation = v128.or(i16x8.sub_sat_u(value, sides), i16x8.sub_sat_u(sides, value));
      sums = i32x4.add(sums, i32x4.extadd_pairwise_i16x8_u(i16x8.min_u(deviation, limits)));
      count += 8;
    }
  }
  const sum =
    i32x4.extract_lane(sums, 0) +
    i32x4.extract_lane(sums, 1) +
    i32x4.extract_lane(sums, 2) +
    i32x4.extract_lane(sums, 3);
  return <f32>sum / <f32>count;
}

export function getPairMaximum(pointer: usize, offset: usize): v128 {
  return i16x8.max_u(v128.load(pointer - offset), v128.load(pointer + offset));
}

/** Maximum of the four values `axial` px away and the four at (±`diagonal`, ±`diagonal`). */
function getRingMaximum(pointer: usize, stride: usize, axial: usize, diagonal: usize): v128 {
  return i16x8.max_u(
    i16x8.max_u(getPairMaximum(pointer, 2 * axial), getPairMaximum(pointer, stride * axial)),
    i16x8.max_u(
      getPairMaximum(pointer, (stride + 2) * diagonal),
      getPairMaximum(pointer, (stride - 2) * diagonal),
    ),
  );
}

/** Writes a u16 for each tile: `roughnessFactor` times its roughness, at least `minThreshold`. */
export function computeThresholds(
  smoothed: usize,
  width: i32,
  height: i32,
  tileSize: i32,
  roughnessFactor: f32,
  minThreshold: f32,
  thresholds: usize,
): void {
  const stride = <usize>(2 * width);
  for (let tileTop = 0; tileTop < height; tileTop += tileSize) {
    const top = max(MARGIN, min(tileTop, height - MARGIN - tileSize));
    for (let tileLeft = 0; tileLeft < width; tileLeft += tileSize) {
      const left = max(MARGIN, min(tileLeft, width - MARGIN - tileSize));
      const start = smoothed + top * stride + 2 * left;
      // Each pass clips at three times the previous mean, which removes the stars' share.
      let roughness: f32 = 65535;
      for (let pass = 0; pass < 3; pass++) {
        roughness = measureRoughness(start, stride, tileSize, tileSize, 3 * roughness + 1);
      }
      store<u16>(thresholds, <i32>min<f32>(max(roughnessFactor * roughness, minThreshold), 65535));
      thresholds += 2;
    }
  }
}

/**
 * Writes (x, y, contrast) as u16 for each local maximum that exceeds all of a surrounding ring by
 * its tile's threshold, which edges and lines do not. Returns the number of peaks.
 */
export function findPeaks(
  smoothed: usize,
  width: i32,
  height: i32,
  tileSize: i32,
  thresholds: usize,
  peaks: usize,
  capacity: i32,
): i32 {
  const stride = <usize>(2 * width);
  const tileShift = ctz(tileSize);
  const tileColumnCount = (width + tileSize - 1) >> tileShift;
  // The padding after `peaks` holds one vector, so that its lanes can be read by index.
  const lanes = peaks + 6 * capacity;
  let count = 0;
  for (let y = MARGIN + 1; y < height - MARGIN - 1; y++) {
    const rowThresholds = thresholds + 2 * (y >> tileShift) * tileColumnCount;
    for (let left = 0; left < width - MARGIN; left += 8) {
      const pointer = smoothed + y * stride + 2 * left;
      const value = v128.load(pointer);
      const threshold = v128.load16_splat(rowThresholds + 2 * (left >> tileShift));
      // Nearly all pixels fail against the rings' points in their own row, tested without a call.
      const sides = i16x8.min_u(
        i16x8.max_u(v128.load(pointer - 6), v128.load(pointer + 6)),
        i16x8.max_u(v128.load(pointer - 2 * MARGIN), v128.load(pointer + 2 * MARGIN)),
      );
      if (!v128.any_true(i16x8.sub_sat_u(i16x8.sub_sat_u(value, sides), threshold))) continue;

      const ring = i16x8.min_u(
        getRingMaximum(pointer, stride, 3, 2),
        getRingMaximum(pointer, stride, MARGIN, 4),
      );
      const contrast = i16x8.sub_sat_u(value, ring);
      const isMaximum = i16x8.ge_u(value, getRingMaximum(pointer, stride, 1, 1));
      let laneBits = i16x8.bitmask(v128.and(isMaximum, i16x8.gt_u(contrast, threshold)));
      v128.store(lanes, contrast);
      for (; laneBits !== 0; laneBits &= laneBits - 1) {
        const lane = ctz(laneBits);
        const x = left + lane;
        if (x < MARGIN || x >= width - MARGIN) continue;
        if (count === capacity) return count;
        store<u16>(peaks + 6 * count, x);
        store<u16>(peaks + 6 * count, y, 2);
        store<u16>(peaks + 6 * count, load<u16>(lanes + 2 * lane), 4);
        count++;
      }
    }
  }
  return count;
}
