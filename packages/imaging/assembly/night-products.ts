/** Raises each byte of `target` to the corresponding byte of `source`. */
export function accumulateMaximum(target: usize, source: usize, byteCount: usize): void {
  for (let offset: usize = 0; offset < byteCount; offset += 16) {
    const maximum = i8x16.max_u(v128.load(target + offset), v128.load(source + offset));
    v128.store(target + offset, maximum);
  }
}

/**
 * Writes a record, of the u32 offset and the 16 bytes, for each vector of `source` that exceeds
 * `target` anywhere. Returns the records' length in bytes.
 */
export function collectIncreases(
  target: usize,
  source: usize,
  byteCount: usize,
  records: usize,
): usize {
  let end = records;
  for (let offset: usize = 0; offset < byteCount; offset += 16) {
    const values = v128.load(source + offset);
    const isIncrease = v128.any_true(i8x16.sub_sat_u(values, v128.load(target + offset)));
    store<usize>(end, offset);
    v128.store(end, values, 4);
    end += usize(isIncrease) * 20;
  }
  return end - records;
}

/** Raises `target` to the `byteCount` bytes of `records` from `collectIncreases`. */
export function applyIncreases(
  target: usize,
  targetBytes: usize,
  records: usize,
  byteCount: usize,
): void {
  for (const end = records + byteCount; records + 20 <= end; records += 20) {
    if (load<usize>(records) >= targetBytes) continue;
    const address = target + load<usize>(records);
    v128.store(address, i8x16.max_u(v128.load(address), v128.load(records, 4)));
  }
}

/** Counts the local maxima that exceed the 8 pixels at distance `radius` by over `contrast`. */
export function countPeaks(
  plane: usize,
  width: usize,
  height: usize,
  radius: usize,
  contrast: i32,
): i32 {
  const threshold = i8x16.splat(i8(contrast));
  let peakCount = 0;
  for (let y = radius; y + radius < height; y++) {
    for (let x = radius; x + radius + 16 <= width; x += 16) {
      const address = plane + y * width + x;
      const center = v128.load(address);
      const ring = i8x16.max_u(
        loadHalfRingMaximum(address, radius, width),
        loadHalfRingMaximum(address, -radius, width),
      );
      const isBright = i8x16.gt_u(i8x16.sub_sat_u(center, ring), threshold);
      if (!v128.any_true(isBright)) continue;
      // One comparison is strict, so that a plateau counts once.
      const isMaximum = v128.and(
        i8x16.gt_u(center, loadHalfRingMaximum(address, 1, width)),
        i8x16.ge_u(center, loadHalfRingMaximum(address, -1, width)),
      );
      peakCount += popcnt(i8x16.bitmask(v128.and(isBright, isMaximum)));
    }
  }
  return peakCount;
}

/** Maximum of the 4 pixels at `distance` that follow `address`, or precede it if negative. */
function loadHalfRingMaximum(address: usize, distance: usize, width: usize): v128 {
  const rowAddress = address + distance * width;
  return i8x16.max_u(
    i8x16.max_u(v128.load(address + distance), v128.load(rowAddress)),
    i8x16.max_u(v128.load(rowAddress - distance), v128.load(rowAddress + distance)),
  );
}
