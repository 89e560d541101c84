// A strip is 16 rows. Transposed, each of its samples is one vector, so that columns are blended
// like rows and the channels are separate. A filter entry is the i32 values: index of the first
// source line, tap count, and one weight for each tap. The weights sum to 256.

/** Weighted sum of consecutive rows from `source` on, by the filter `entry`. */
export function blendRows(source: usize, rowBytes: usize, entry: usize, output: usize): void {
  const origin = source - load<usize>(entry) * rowBytes;
  blendLines(origin, rowBytes, 16, 48, entry, 0, output, 48, output + rowBytes);
}

/** Resamples a transposed grey or RGB strip to `outputWidth` columns, one for each filter entry. */
export function blendColumns(
  source: usize,
  channelCount: usize,
  filter: usize,
  entryBytes: usize,
  output: usize,
  outputWidth: usize,
  outputChannelCount: usize,
): void {
  const channelStep: usize = channelCount === 1 ? 0 : 16;
  const outputStep = outputChannelCount * 16;
  const end = output + outputWidth * outputStep;
  blendLines(
    source,
    channelCount * 16,
    channelStep,
    0,
    filter,
    entryBytes,
    output,
    outputStep,
    end,
  );
}

/**
 * Each iteration blends three vectors, `vectorStep` bytes apart in each source line, into three
 * consecutive ones. It then advances `origin` (line 0), `entry` and `output` by their steps.
 */
function blendLines(
  origin: usize,
  lineBytes: usize,
  vectorStep: usize,
  originStep: usize,
  entry: usize,
  entryStep: usize,
  output: usize,
  outputStep: usize,
  outputEnd: usize,
): void {
  for (; output < outputEnd; origin += originStep, entry += entryStep, output += outputStep) {
    const tapCount = load<usize>(entry, 4);
    const first = origin + load<usize>(entry) * lineBytes;
    const second = first + vectorStep;
    const third = second + vectorStep;
    // One or two equal weights, as at full and half size, need no multiplication.
    if (tapCount <= 2 && tapCount * load<usize>(entry, 8) === 256) {
      const last = (tapCount - 1) * lineBytes;
      v128.store(output, i8x16.avgr_u(v128.load(first), v128.load(first + last)));
      v128.store(output, i8x16.avgr_u(v128.load(second), v128.load(second + last)), 16);
      v128.store(output, i8x16.avgr_u(v128.load(third), v128.load(third + last)), 32);
      continue;
    }
    let sum0 = i16x8.splat(128);
    let sum1 = sum0;
    let sum2 = sum0;
    let sum3 = sum0;
    let sum4 = sum0;
    let sum5 = sum0;
    for (let tap: usize = 0; tap < tapCount; tap++) {
      const weight = v128.load16_splat(entry + tap * 4, 8);
      const line = tap * lineBytes;
      sum0 = i16x8.add(sum0, i16x8.mul(v128.load8x8_u(first + line), weight));
      sum1 = i16x8.add(sum1, i16x8.mul(v128.load8x8_u(first + line, 8), weight));
      sum2 = i16x8.add(sum2, i16x8.mul(v128.load8x8_u(second + line), weight));
      sum3 = i16x8.add(sum3, i16x8.mul(v128.load8x8_u(second + line, 8), weight));
      sum4 = i16x8.add(sum4, i16x8.mul(v128.load8x8_u(third + line), weight));
      sum5 = i16x8.add(sum5, i16x8.mul(v128.load8x8_u(third + line, 8), weight));
    }
    v128.store(output, packHighBytes(sum0, sum1));
    v128.store(output, packHighBytes(sum2, sum3), 16);
    v128.store(output, packHighBytes(sum4, sum5), 32);
  }
}

function packHighBytes(first: v128, second: v128): v128 {
  return i8x16.narrow_i16x8_u(i16x8.shr_u(first, 8), i16x8.shr_u(second, 8));
}

/** `block` is 256 bytes of working space. */
export function transposeRows(rows: usize, rowBytes: usize, columns: usize, block: usize): void {
  for (let offset: usize = 0; offset < rowBytes; offset += 16) {
    interleaveBlock(rows + offset, rowBytes, block, 16);
    interleaveBlock(block, 16, columns + 16 * offset, 16);
  }
}

/** The inverse of `transposeRows`. It goes leftwards, to overwrite what overruns a row's end. */
export function transposeColumns(columns: usize, rowBytes: usize, rows: usize, block: usize): void {
  for (let offset = isize(rowBytes - 1) & ~15; offset >= 0; offset -= 16) {
    interleaveBlock(columns + 16 * offset, 16, block, 16);
    interleaveBlock(block, 16, rows + offset, rowBytes);
  }
}

/** Interleaves the four quarters of a block of 16×16 bytes. Twice in a row, that transposes it. */
function interleaveBlock(
  source: usize,
  sourceStride: usize,
  output: usize,
  outputStride: usize,
): void {
  for (let index = 0; index < 4; index++) {
    const first = v128.load(source);
    const second = v128.load(source + 4 * sourceStride);
    const third = v128.load(source + 8 * sourceStride);
    const fourth = v128.load(source + 12 * sourceStride);
    const evenLow = interleaveLow(first, third);
    const oddLow = interleaveLow(second, fourth);
    const evenHigh = interleaveHigh(first, third);
    const oddHigh = interleaveHigh(second, fourth);
    v128.store(output, interleaveLow(evenLow, oddLow));
    v128.store(output + outputStride, interleaveHigh(evenLow, oddLow));
    v128.store(output + 2 * outputStride, interleaveLow(evenHigh, oddHigh));
    v128.store(output + 3 * outputStride, interleaveHigh(evenHigh, oddHigh));
    source += sourceStride;
    output += 4 * outputStride;
  }
}

function interleaveLow(even: v128, odd: v128): v128 {
  return i8x16.shuffle(even, odd, 0, 16, 1, 17, 2, 18, 3, 19, 4, 20, 5, 21, 6, 22, 7, 23);
}

function interleaveHigh(even: v128, odd: v128): v128 {
  return i8x16.shuffle(even, odd, 8, 24, 9, 25, 10, 26, 11, 27, 12, 28, 13, 29, 14, 30, 15, 31);
}

/**
 * Converts a transposed RGB strip of even `width` to limited-range YUV 4:2:0. Samples are clipped
 * at `maxSample`. `matrix` holds the i16 factors of R, G and B for Y, Cb and Cr, scaled by 256.
 * Each vector of `chroma` holds 8 rows of Cb and then 8 of Cr.
 */
export function convertColumnsToYuv(
  source: usize,
  width: usize,
  maxSample: i8,
  matrix: usize,
  luma: usize,
  chroma: usize,
): void {
  const limit = i8x16.splat(maxSample);
  for (const end = luma + width * 16; luma < end; source += 96, luma += 32, chroma += 16) {
    const leftRed = i8x16.min_u(v128.load(source), limit);
    const leftGreen = i8x16.min_u(v128.load(source, 16), limit);
    const leftBlue = i8x16.min_u(v128.load(source, 32), limit);
    v128.store(luma, getLuma(leftRed, leftGreen, leftBlue, matrix));
    const rightRed = i8x16.min_u(v128.load(source, 48), limit);
    const rightGreen = i8x16.min_u(v128.load(source, 64), limit);
    const rightBlue = i8x16.min_u(v128.load(source, 80), limit);
    v128.store(luma, getLuma(rightRed, rightGreen, rightBlue, matrix), 16);

    const red = getBlockMeans(leftRed, rightRed);
    const green = getBlockMeans(leftGreen, rightGreen);
    const blue = getBlockMeans(leftBlue, rightBlue);
    const offset = i16x8.splat(i16(128 * 256 + 128));
    const blueChroma = i16x8.add(mixChannels(red, green, blue, matrix + 6), offset);
    const redChroma = i16x8.add(mixChannels(red, green, blue, matrix + 12), offset);
    v128.store(chroma, packHighBytes(blueChroma, redChroma));
  }
}

function getLuma(red: v128, green: v128, blue: v128, factors: usize): v128 {
  const odd = mixChannels(
    i16x8.shr_u(red, 8),
    i16x8.shr_u(green, 8),
    i16x8.shr_u(blue, 8),
    factors,
  );
  // Modulo 2^16, whole lanes give the even bytes' sum plus 256 times that of the odd ones.
  const even = i16x8.sub(mixChannels(red, green, blue, factors), i16x8.shl(odd, 8));
  const offset = i16x8.splat(16 * 256 + 128);
  const luma = v128.or(
    i16x8.shr_u(i16x8.add(even, offset), 8),
    i16x8.shl(i16x8.shr_u(i16x8.add(odd, offset), 8), 8),
  );
  return i8x16.min_u(luma, i8x16.splat(i8(235)));
}

function getBlockMeans(left: v128, right: v128): v128 {
  const sums = i16x8.add(i16x8.extadd_pairwise_i8x16_u(left), i16x8.extadd_pairwise_i8x16_u(right));
  return i16x8.avgr_u(i16x8.shr_u(sums, 1), i16x8.splat(0));
}

function mixChannels(red: v128, green: v128, blue: v128, factors: usize): v128 {
  return i16x8.add(
    i16x8.add(
      i16x8.mul(red, v128.load16_splat(factors)),
      i16x8.mul(green, v128.load16_splat(factors, 2)),
    ),
    i16x8.mul(blue, v128.load16_splat(factors, 4)),
  );
}
