const TIME_TOLERANCE_MS = 20;
const MAX_ITERATION_COUNT = 40;

/**
 * The sample at which `getValue` crosses zero, by the Illinois variant of regula falsi. The values
 * at `first` and `second` must differ in sign.
 */
export function findZeroCrossing<Sample extends { timeMs: number }>(
  getSample: (timeMs: number) => Sample,
  getValue: (sample: Sample) => number,
  first: Sample,
  second: Sample,
): Sample {
  let boundMs = first.timeMs;
  let boundValue = getValue(first);
  let estimate = second;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const value = getValue(estimate);
    const stepMs = ((boundMs - estimate.timeMs) * value) / (value - boundValue);
    if (!(Math.abs(stepMs) > TIME_TOLERANCE_MS)) break;
    const next = getSample(estimate.timeMs + stepMs);
    if (getValue(next) * value < 0) {
      boundMs = estimate.timeMs;
      boundValue = value;
    } else {
      boundValue /= 2;
    }
    estimate = next;
  }
  return estimate;
}
