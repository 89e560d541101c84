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

function applyExtremumFilter(values: readonly number[], radius: number, sign: number): number[] {
  return values.map((value, center) => {
    let extremum = sign * value;
    const end = Math.min(values.length - 1, center + radius);
    for (let index = Math.max(0, center - radius); index <= end; index++) {
      extremum = Math.max(extremum, sign * values[index]);
    }
    return sign * extremum;
  });
}

/** Running minimum over 2 · `radius` + 1 values. */
export function erodeSeries(values: readonly number[], radius: number): number[] {
  return applyExtremumFilter(values, radius, -1);
}

/** Running maximum over 2 · `radius` + 1 values. */
export function dilateSeries(values: readonly number[], radius: number): number[] {
  return applyExtremumFilter(values, radius, 1);
}

/** Running mean over 2 · `radius` + 1 values. */
export function applyMeanFilter(values: readonly number[], radius: number): number[] {
  return values.map((_value, center) => {
    let sum = 0;
    for (let index = center - radius; index <= center + radius; index++)
      sum += values[Math.min(values.length - 1, Math.max(0, index))];
    return sum / (2 * radius + 1);
  });
}
