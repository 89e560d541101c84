/**
 * The nearest-rank quantile of `values`; 0 when empty. A typed sort is several times faster than
 * d3-array's `quantile`, which matters for the hundreds of series in a frame.
 */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float32Array(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

/** Running median over 2 · `radius` + 1 values, which removes spikes and keeps steps and ramps. */
export function applyMedianFilter(values: readonly number[], radius: number): number[] {
  const window = new Float64Array(2 * radius + 1);
  return values.map((_value, center) => {
    for (let count = 0; count < window.length; count++) {
      const value = values[Math.min(values.length - 1, Math.max(0, center - radius + count))];
      let index = count;
      for (; index > 0 && window[index - 1] > value; index--) window[index] = window[index - 1];
      window[index] = value;
    }
    return window[radius];
  });
}
