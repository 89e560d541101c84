/** Weighted sum of `rowCount` consecutive rows. The u16 `weights` sum to 256. */
export function blendRows(
  source: usize,
  rowBytes: usize,
  rowCount: usize,
  weights: usize,
  output: usize,
): void {
  const rounding = i16x8.splat(128);
  for (let offset: usize = 0; offset < rowBytes; offset += 32) {
    let sum0 = rounding;
    let sum1 = rounding;
    let sum2 = rounding;
    let sum3 = rounding;
    for (let row: usize = 0; row < rowCount; row++) {
      const weight = v128.load16_splat(weights + row * 2);
      const address = source + row * rowBytes + offset;
      sum0 = i16x8.add(sum0, i16x8.mul(v128.load8x8_u(address), weight));
      sum1 = i16x8.add(sum1, i16x8.mul(v128.load8x8_u(address, 8), weight));
      sum2 = i16x8.add(sum2, i16x8.mul(v128.load8x8_u(address, 16), weight));
      sum3 = i16x8.add(sum3, i16x8.mul(v128.load8x8_u(address, 24), weight));
    }
    const address = output + offset;
    v128.store(address, i8x16.narrow_i16x8_u(i16x8.shr_u(sum0, 8), i16x8.shr_u(sum1, 8)));
    v128.store(address, i8x16.narrow_i16x8_u(i16x8.shr_u(sum2, 8), i16x8.shr_u(sum3, 8)), 16);
  }
}

/**
 * Resamples one grey or RGB row. Output pixel `x` sums `groupCount` groups of four source pixels
 * from `starts[x]` on, with i16 `weights` in which 4096 is unity. Each result is stored as four
 * bytes (R, G, B, 0), `outputStride` bytes after the previous one.
 */
export function resampleRow(
  source: usize,
  channelCount: usize,
  starts: usize,
  weights: usize,
  groupCount: usize,
  outputWidth: usize,
  outputStride: usize,
  output: usize,
): void {
  // A mask widens two pixels to the i16 lanes R0 R1 G0 G1 B0 B1 0 0.
  const firstPairMask =
    channelCount === 1
      ? i8x16(0, 64, 1, 64, 0, 64, 1, 64, 0, 64, 1, 64, 64, 64, 64, 64)
      : i8x16(0, 64, 3, 64, 1, 64, 4, 64, 2, 64, 5, 64, 64, 64, 64, 64);
  const secondPairMask = i8x16.add(firstPairMask, i8x16.splat(i8(channelCount * 2)));
  const rounding = i32x4.splat(2048);
  const weightBytes = groupCount * 8;
  // Two pixels at a time share the loop's overhead and the final narrowing.
  for (const end = starts + outputWidth * 4; starts < end; starts += 8) {
    const left = source + usize(load<i32>(starts)) * channelCount;
    const right = source + usize(load<i32>(min(starts + 4, end - 4))) * channelCount;
    let leftSum = sumGroup(left, weights, firstPairMask, secondPairMask);
    let rightSum = sumGroup(right, weights + weightBytes, firstPairMask, secondPairMask);
    for (let group: usize = 1; group < groupCount; group++) {
      const offset = group * channelCount * 4;
      const groupWeights = weights + group * 8;
      leftSum = i32x4.add(
        leftSum,
        sumGroup(left + offset, groupWeights, firstPairMask, secondPairMask),
      );
      rightSum = i32x4.add(
        rightSum,
        sumGroup(right + offset, groupWeights + weightBytes, firstPairMask, secondPairMask),
      );
    }
    const pair = narrowToBytes(
      i32x4.shr_s(i32x4.add(leftSum, rounding), 12),
      i32x4.shr_s(i32x4.add(rightSum, rounding), 12),
    );
    v128.store32_lane(output, pair, 0);
    v128.store32_lane(output + outputStride, pair, 1);
    output += 2 * outputStride;
    weights += 2 * weightBytes;
  }
}

function sumGroup(address: usize, weights: usize, firstPairMask: v128, secondPairMask: v128): v128 {
  const pixels = v128.load(address);
  return i32x4.add(
    i32x4.dot_i16x8_s(i8x16.swizzle(pixels, firstPairMask), v128.load32_splat(weights)),
    i32x4.dot_i16x8_s(i8x16.swizzle(pixels, secondPairMask), v128.load32_splat(weights, 4)),
  );
}

/** Converts two rows of at least 8 four-byte pixels to limited-range BT.709 with 4:2:0 chroma. */
export function convertRowPairToYuv(
  upperRow: usize,
  lowerRow: usize,
  width: usize,
  luma: usize,
  blueChroma: usize,
  redChroma: usize,
): void {
  // Coefficients are scaled by 2^14, and paired as the lanes (R, B) and (G, 0).
  const lumaRedBlue = pairCoefficients(2992, 1016);
  const lumaGreen = pairCoefficients(10063, 0);
  const lumaOffset = i32x4.splat((16 << 14) + (1 << 13));
  const chromaOffset = i32x4.splat((128 << 14) + (1 << 13));
  for (let start: usize = 0; start < width; start += 8) {
    const x = min(start, width - 8);
    const upperLeft = v128.load(upperRow + x * 4);
    const upperRight = v128.load(upperRow + x * 4, 16);
    const lowerLeft = v128.load(lowerRow + x * 4);
    const lowerRight = v128.load(lowerRow + x * 4, 16);
    const upperLuma = narrowToBytes(
      mixChannels(upperLeft, lumaRedBlue, lumaGreen, lumaOffset),
      mixChannels(upperRight, lumaRedBlue, lumaGreen, lumaOffset),
    );
    const lowerLuma = narrowToBytes(
      mixChannels(lowerLeft, lumaRedBlue, lumaGreen, lumaOffset),
      mixChannels(lowerRight, lumaRedBlue, lumaGreen, lumaOffset),
    );
    v128.store64_lane(luma + x, upperLuma, 0);
    v128.store64_lane(luma + width + x, lowerLuma, 0);

    const left = i8x16.avgr_u(upperLeft, lowerLeft);
    const right = i8x16.avgr_u(upperRight, lowerRight);
    const mean = i8x16.avgr_u(
      i32x4.shuffle(left, right, 0, 2, 4, 6),
      i32x4.shuffle(left, right, 1, 3, 5, 7),
    );
    const chroma = narrowToBytes(
      mixChannels(mean, pairCoefficients(-1649, 7196), pairCoefficients(-5547, 0), chromaOffset),
      mixChannels(mean, pairCoefficients(7196, -660), pairCoefficients(-6536, 0), chromaOffset),
    );
    v128.store32_lane(blueChroma + (x >> 1), chroma, 0);
    v128.store32_lane(redChroma + (x >> 1), chroma, 1);
  }
}

function pairCoefficients(low: i32, high: i32): v128 {
  return i32x4.splat((low & 0xffff) | (high << 16));
}

function mixChannels(pixels: v128, redBlue: v128, green: v128, offset: v128): v128 {
  const redBlueSum = i32x4.dot_i16x8_s(v128.and(pixels, i16x8.splat(255)), redBlue);
  const greenSum = i32x4.dot_i16x8_s(i16x8.shr_u(pixels, 8), green);
  return i32x4.shr_s(i32x4.add(i32x4.add(redBlueSum, greenSum), offset), 14);
}

function narrowToBytes(first: v128, second: v128): v128 {
  const words = i16x8.narrow_i32x4_s(first, second);
  return i8x16.narrow_i16x8_u(words, words);
}
