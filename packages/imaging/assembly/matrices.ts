// Arithmetic on matrices of 32-bit floats. Pointers are byte offsets; strides count elements.

/**
 * Adds `left` (`rowCount` × `termCount`) times `right` (`termCount` × `columnCount`) to `target`,
 * whose rows may overlap. `columnCount` is a multiple of 32.
 */
export function addProduct(
  target: usize,
  targetRowStride: usize,
  left: usize,
  leftRowStride: usize,
  leftTermStride: usize,
  right: usize,
  rowCount: usize,
  termCount: usize,
  columnCount: usize,
): void {
  for (let row: usize = 0; row < rowCount; row++) {
    // Most activations are 0. The others are listed from address 0, each with its row of `right`.
    let listEnd: usize = 0;
    for (let term: usize = 0; term < termCount; term++) {
      const factorBits = load<u32>(left + 4 * (row * leftRowStride + term * leftTermStride));
      store<u32>(listEnd, factorBits);
      store<u32>(listEnd, right + 4 * term * columnCount, 4);
      listEnd += usize(factorBits !== 0) << 3;
    }
    for (let column: usize = 0; column < columnCount; column += 32) {
      const sums = target + 4 * (row * targetRowStride + column);
      // Separate variables keep all 32 sums in registers.
      let sum0 = v128.load(sums, 0);
      let sum1 = v128.load(sums, 16);
      let sum2 = v128.load(sums, 32);
      let sum3 = v128.load(sums, 48);
      let sum4 = v128.load(sums, 64);
      let sum5 = v128.load(sums, 80);
      let sum6 = v128.load(sums, 96);
      let sum7 = v128.load(sums, 112);
      for (let entry: usize = 0; entry < listEnd; entry += 8) {
        const factor = v128.load32_splat(entry);
        const terms = load<u32>(entry, 4) + 4 * column;
        sum0 = f32x4.add(sum0, f32x4.mul(factor, v128.load(terms, 0)));
        sum1 = f32x4.add(sum1, f32x4.mul(factor, v128.load(terms, 16)));
        sum2 = f32x4.add(sum2, f32x4.mul(factor, v128.load(terms, 32)));
        sum3 = f32x4.add(sum3, f32x4.mul(factor, v128.load(terms, 48)));
        sum4 = f32x4.add(sum4, f32x4.mul(factor, v128.load(terms, 64)));
        sum5 = f32x4.add(sum5, f32x4.mul(factor, v128.load(terms, 80)));
        sum6 = f32x4.add(sum6, f32x4.mul(factor, v128.load(terms, 96)));
        sum7 = f32x4.add(sum7, f32x4.mul(factor, v128.load(terms, 112)));
      }
      v128.store(sums, sum0, 0);
      v128.store(sums, sum1, 16);
      v128.store(sums, sum2, 32);
      v128.store(sums, sum3, 48);
      v128.store(sums, sum4, 64);
      v128.store(sums, sum5, 80);
      v128.store(sums, sum6, 96);
      v128.store(sums, sum7, 112);
    }
  }
}

/** Sets each of the `count` `values` to 0 unless its element of `gates` is positive. */
export function applyGates(values: usize, gates: usize, count: usize): void {
  for (let offset: usize = 0; offset < 4 * count; offset += 16) {
    const isOpen = f32x4.gt(v128.load(gates + offset), f32x4.splat(0));
    v128.store(values + offset, v128.and(v128.load(values + offset), isOpen));
  }
}
