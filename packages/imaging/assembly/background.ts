// Sky level and noise of the tiles of a 16-bit plane. Pointers are byte offsets.

const SAMPLES_PER_AXIS: i32 = 7;
const SAMPLE_COUNT: i32 = SAMPLES_PER_AXIS * SAMPLES_PER_AXIS;
/** Whole vectors of u16. The lanes after the samples are 0. */
const SAMPLE_BYTES: usize = 112;
/** Demosaicing and compression correlate the noise of closer pixels. */
const NOISE_LAG_PX: i32 = 3;
/** Differences beyond this multiple of their mean come from stars and edges. */
const NOISE_CLIP_FACTOR: i32 = 3;
/** σ of one pixel divided by the clipped mean absolute difference of two. */
const SIGMA_PER_DIFFERENCE: f64 = 0.92;

function sumLanes(sums: v128): i32 {
  return (
    i32x4.extract_lane(sums, 0) +
    i32x4.extract_lane(sums, 1) +
    i32x4.extract_lane(sums, 2) +
    i32x4.extract_lane(sums, 3)
  );
}

function countAbove(samples: usize, limit: i32): i32 {
  const limits = i16x8.splat(i16(limit));
  let counts = i16x8.splat(0);
  for (let offset: usize = 0; offset < SAMPLE_BYTES; offset += 16) {
    counts = i16x8.sub(counts, i16x8.gt_u(v128.load(samples + offset), limits));
  }
  return sumLanes(i32x4.extadd_pairwise_i16x8_s(counts));
}

/** Finds one bit at a time, which unlike a quickselect has no unpredictable branch. */
function findMedian(samples: usize): i32 {
  let median = 0;
  for (let bit = 0x8000; bit > 0; bit >>= 1) {
    median += bit * i32(countAbove(samples, median + bit - 1) > SAMPLE_COUNT >> 1);
  }
  return median;
}

function estimateNoise(differences: usize, total: i32): f32 {
  const limit = (NOISE_CLIP_FACTOR * total) / SAMPLE_COUNT;
  let sum = 0;
  let count = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const difference = i32(load<u16>(differences + 2 * index));
    sum += difference * i32(difference <= limit);
    count += i32(difference <= limit);
  }
  return f32((SIGMA_PER_DIFFERENCE * sum) / count);
}

/** Sample `index` of those that are evenly spaced over `size` pixels. */
function getSampleOffset(index: i32, size: i32): i32 {
  return u32((2 * index + 1) * size) / (2 * SAMPLES_PER_AXIS);
}

/** Writes one f32 for each tile to `levels` and `noises`. `samples` is 256 bytes of working space. */
export function measureTiles(
  plane: usize,
  width: i32,
  height: i32,
  tileSize: i32,
  levels: usize,
  noises: usize,
  samples: usize,
): void {
  const differences = samples + SAMPLE_BYTES;
  memory.fill(samples, 0, SAMPLE_BYTES);
  for (let top = 0; top < height; top += tileSize) {
    for (let left = 0; left < width; left += tileSize, levels += 4, noises += 4) {
      let offset: usize = 0;
      let total = 0;
      for (let column = 0; column < SAMPLES_PER_AXIS; column++) {
        const x = left + getSampleOffset(column, min(tileSize, width - left));
        const neighborX = x >= NOISE_LAG_PX ? x - NOISE_LAG_PX : (x + NOISE_LAG_PX) % width;
        for (let row = 0; row < SAMPLES_PER_AXIS; row++, offset += 2) {
          const rowStart =
            plane + 2 * width * (top + getSampleOffset(row, min(tileSize, height - top)));
          const value = i32(load<u16>(rowStart + 2 * x));
          const difference = abs(value - i32(load<u16>(rowStart + 2 * neighborX)));
          store<u16>(samples + offset, value);
          store<u16>(differences + offset, difference);
          total += difference;
        }
      }
      store<f32>(noises, estimateNoise(differences, total));
      store<f32>(levels, f32(findMedian(samples)));
    }
  }
}
