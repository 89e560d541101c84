import { mean, range } from 'd3-array';

const MIN_LENGTH_PX = 24;
/** Perspective changes the spacing along a trail, so a long one is also examined in parts. */
const WINDOW_LENGTH_PX = 48;
const MIN_PERIODIC_WINDOW_FRACTION = 0.25;
const MIN_CYCLE_COUNT = 3;
/** Two or three stars on a streak also repeat. */
const MIN_BEAD_COUNT = 4;
const MAX_PERIOD_PX = 80;
/** Shifted by one period, a light curve differs from itself by at most this share of the worst. */
const MAX_PERIOD_DIFFERENCE_RATIO = 0.6;
/** The pixel grid modulates a steady streak by less than this fraction of its mean. */
const MIN_MODULATION = 0.12;
const MIN_MODULATION_SIGMA = 2;

function getMeanDifference(values: readonly number[], lag: number): number {
  let sum = 0;
  for (let index = lag; index < values.length; index++)
    sum += Math.abs(values[index] - values[index - lag]);
  return sum / (values.length - lag);
}

/** The number of peaks that dips of at least `minDepth` separate. */
function countBeads(values: readonly number[], minDepth: number): number {
  let beadCount = 1;
  let direction = 1;
  let extremum = values[0];
  for (const value of values) {
    const change = direction * (value - extremum);
    if (change <= -minDepth) {
      direction = -direction;
      if (direction > 0) beadCount++;
    }
    if (change > 0 || change <= -minDepth) extremum = value;
  }
  return beadCount;
}

function findPeriodPx(lightCurve: readonly number[], noise: number): number | null {
  if (lightCurve.length < MIN_LENGTH_PX) return null;
  const minModulation = Math.max(
    MIN_MODULATION * (mean(lightCurve) ?? 0),
    MIN_MODULATION_SIGMA * noise,
  );
  const maxLag = Math.min(MAX_PERIOD_PX, lightCurve.length / MIN_CYCLE_COUNT);
  let modulation = 0;
  for (let lag = 1; lag <= maxLag; lag++) {
    const difference = getMeanDifference(lightCurve, lag);
    modulation = Math.max(modulation, difference);
    const isRepeating =
      modulation >= minModulation && difference <= MAX_PERIOD_DIFFERENCE_RATIO * modulation;
    if (!isRepeating || difference > getMeanDifference(lightCurve, lag + 1)) continue;
    return countBeads(lightCurve, modulation) >= MIN_BEAD_COUNT ? lag : null;
  }
  return null;
}

/** The spacing of the beads or dashes in `lightCurve`, or null when it has no regular pattern. */
export function findStrobePeriodPx(lightCurve: readonly number[], noise: number): number | null {
  const windowStarts = range(0, lightCurve.length - WINDOW_LENGTH_PX, WINDOW_LENGTH_PX / 2);
  const periodsPx = windowStarts.flatMap(
    (start) => findPeriodPx(lightCurve.slice(start, start + WINDOW_LENGTH_PX), noise) ?? [],
  );
  const isPeriodicInParts =
    periodsPx.length >= Math.max(2, MIN_PERIODIC_WINDOW_FRACTION * windowStarts.length);
  return findPeriodPx(lightCurve, noise) ?? (isPeriodicInParts ? periodsPx[0] : null);
}
