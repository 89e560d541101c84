// Luminance is (R + 2G + B) / 4 on a 16-bit scale. Pointers are byte offsets.

export function convertGrey8(source: usize, target: usize, pixelCount: usize): void {
  for (let index: usize = 0; index < pixelCount; index += 8) {
    v128.store(target + 2 * index, i16x8.shl(v128.load8x8_u(source + index), 8));
  }
}

export function convertRgb8(source: usize, target: usize, pixelCount: usize): void {
  // Expands four RGB pixels to R, G, G, B, whose sum is four times the luminance.
  const pattern = i8x16(0, 1, 1, 2, 3, 4, 4, 5, 6, 7, 7, 8, 9, 10, 10, 11);
  for (let index: usize = 0; index < pixelCount; index += 8) {
    const pointer = source + 3 * index;
    const low = i16x8.extadd_pairwise_i8x16_u(i8x16.swizzle(v128.load(pointer), pattern));
    const high = i16x8.extadd_pairwise_i8x16_u(i8x16.swizzle(v128.load(pointer, 12), pattern));
    const sums = i16x8.narrow_i32x4_u(
      i32x4.extadd_pairwise_i16x8_s(low),
      i32x4.extadd_pairwise_i16x8_s(high),
    );
    v128.store(target + 2 * index, i16x8.shl(sums, 6));
  }
}

export function convertGrey16(source: usize, target: usize, pixelCount: usize): void {
  memory.copy(target, source, 2 * pixelCount);
}

export function convertRgb16(source: usize, target: usize, pixelCount: usize): void {
  for (let index: usize = 0; index < pixelCount; index++) {
    const pointer = source + 6 * index;
    const sum = <u32>load<u16>(pointer) + 2 * <u32>load<u16>(pointer, 2) + load<u16>(pointer, 4);
    store<u16>(target + 2 * index, sum >> 2);
  }
}

/** Averages 2×2 blocks in place. An odd last row or column is dropped. */
export function halvePlane(plane: usize, width: usize, height: usize): void {
  const halfWidth = width >> 1;
  for (let row: usize = 0; row < height >> 1; row++) {
    for (let column: usize = 0; column < halfWidth; column += 8) {
      const upper = plane + 4 * (row * width + column);
      const lower = upper + 2 * width;
      const left = i16x8.avgr_u(v128.load(upper), v128.load(lower));
      const right = i16x8.avgr_u(v128.load(upper, 16), v128.load(lower, 16));
      const means = i16x8.narrow_i32x4_u(
        i32x4.shr_u(i32x4.extadd_pairwise_i16x8_u(left), 1),
        i32x4.shr_u(i32x4.extadd_pairwise_i16x8_u(right), 1),
      );
      v128.store(plane + 2 * (row * halfWidth + column), means);
    }
  }
}
