/**
 * Stacks planar YUV 4:2:0 subframes. Arguments named `…Offset` are byte offsets into memory, and
 * each region must be padded to a multiple of 16 samples.
 */

function addToSums(sumsOffset: usize, samples: v128): void {
  v128.store(sumsOffset, i32x4.add(v128.load(sumsOffset), i32x4.extend_low_i16x8_u(samples)));
  const highSums = i32x4.add(v128.load(sumsOffset, 16), i32x4.extend_high_i16x8_u(samples));
  v128.store(sumsOffset, highSums, 16);
}

/** Adds `sampleCount` 8-bit samples to their 32-bit sums. */
export function accumulateSamples(inputOffset: usize, sumsOffset: usize, sampleCount: usize): void {
  for (let index: usize = 0; index < sampleCount; index += 16) {
    const samples = v128.load(inputOffset + index);
    addToSums(sumsOffset + index * 4, i16x8.extend_low_i8x16_u(samples));
    addToSums(sumsOffset + index * 4 + 32, i16x8.extend_high_i8x16_u(samples));
  }
}

function storeMasked(offset: usize, values: v128, mask: v128): void {
  v128.store(offset, v128.bitselect(values, v128.load(offset), mask));
}

/** Raises each pixel's peak luma and records `subframeIndex` where it rose. */
export function updateLumaPeaks(
  inputOffset: usize,
  peaksOffset: usize,
  indicesOffset: usize,
  pixelCount: usize,
  subframeIndex: i32,
): void {
  const indices = i16x8.splat(subframeIndex as i16);
  for (let index: usize = 0; index < pixelCount; index += 16) {
    const luma = v128.load(inputOffset + index);
    const peaks = v128.load(peaksOffset + index);
    const mask = i8x16.gt_u(luma, peaks);
    v128.store(peaksOffset + index, i8x16.max_u(luma, peaks));
    storeMasked(indicesOffset + index * 2, indices, i16x8.extend_low_i8x16_s(mask));
    storeMasked(indicesOffset + index * 2 + 16, indices, i16x8.extend_high_i8x16_s(mask));
  }
}

/** The highest luma in each of eight adjacent 2x2 blocks, as 16-bit lanes. */
function loadBlockMaxima(offset: usize, width: usize): v128 {
  const columns = i8x16.max_u(v128.load(offset), v128.load(offset + width));
  return i16x8.max_u(i16x8.shr_u(columns, 8), v128.and(columns, i16x8.splat(0xff)));
}

/**
 * Copies the chroma of each 2x2 block whose highest luma exceeds its peak. It must run before
 * `updateLumaPeaks`. The last vector of a row overlaps the previous one, so `width` must be ≥ 16.
 */
export function updateChromaPeaks(
  inputOffset: usize,
  peaksOffset: usize,
  width: usize,
  height: usize,
): void {
  const pixelCount = width * height;
  for (let y: usize = 0; y < height; y += 2) {
    for (let column: usize = 0; column < width; column += 16) {
      const x = min(column, width - 16);
      const isBrighter = i16x8.gt_u(
        loadBlockMaxima(inputOffset + y * width + x, width),
        loadBlockMaxima(peaksOffset + y * width + x, width),
      );
      const mask = i8x16.narrow_i16x8_s(isBrighter, i16x8.splat(0));
      const blueIndex = pixelCount + (y / 2) * (width / 2) + x / 2;
      const redIndex = blueIndex + pixelCount / 4;
      storeMasked(peaksOffset + blueIndex, v128.load(inputOffset + blueIndex), mask);
      storeMasked(peaksOffset + redIndex, v128.load(inputOffset + redIndex), mask);
    }
  }
}

/** Converts `sum · scale` from full-range BT.601 to interleaved 8-bit RGB, rounding only once. */
export function convertSumsToRgb(
  sumsOffset: usize,
  rgbOffset: usize,
  width: usize,
  height: usize,
  scale: f32,
): void {
  const pixelCount = width * height;
  const blueWeights = f32x4(0, -0.344136, 1.772, 0);
  const redWeights = f32x4(1.402, -0.714136, 0, 0);
  for (let y: usize = 0; y < height; y++) {
    const chromaRowOffset = sumsOffset + (pixelCount + (y / 2) * (width / 2)) * 4;
    for (let x: usize = 0; x < width; x += 2) {
      const blue = (load<i32>(chromaRowOffset + x * 2) as f32) * scale - 128;
      const red = (load<i32>(chromaRowOffset + x * 2 + pixelCount) as f32) * scale - 128;
      const chroma = f32x4.add(
        f32x4.mul(f32x4.splat(blue), blueWeights),
        f32x4.mul(f32x4.splat(red), redWeights),
      );
      for (let index = y * width + x; index < y * width + x + 2; index++) {
        const luma = (load<i32>(sumsOffset + index * 4) as f32) * scale + 0.5;
        const rgb32 = i32x4.trunc_sat_f32x4_s(f32x4.add(f32x4.splat(luma), chroma));
        const rgb16 = i16x8.narrow_i32x4_s(rgb32, rgb32);
        // The fourth byte is overwritten by the next pixel.
        v128.store32_lane(rgbOffset + index * 3, i8x16.narrow_i16x8_u(rgb16, rgb16), 0);
      }
    }
  }
}
