import { clampValue } from '@nightdome/astronomy';
import { mean, range } from 'd3-array';

const MAX_SAMPLE_COUNT = 96;
/** No simple shape fits a real light curve better than this fraction of its peak. */
const MODEL_ERROR_FRACTION = 0.08;
/** Stars and strobes only add light, so the loss of a positive residual levels off sooner. */
const MAX_POSITIVE_LOSS = 10;
const MAX_NEGATIVE_LOSS = 40;
/** Blur turns an abrupt end into a ramp of this many streak widths. */
const BLUR_RAMP_WIDTHS = 1.05;
/** Range and phase angle change a satellite's brightness by at most this fraction per degree. */
const MAX_STEADY_CHANGE_PER_DEG = 0.025;
const FINAL_STEP_SAMPLES = 0.2;
const MIN_LOSS_DECREASE = 0.1;

/** How a streak's brightness rises and falls along its length. */
export interface TaperFit {
  /** Δχ² by which a trapezoid fits better than a steady source that the shutter cuts off. */
  evidence: number;
  /** Lengths of the trapezoid's ramps beyond the blur, as fractions of its length. */
  startRampFraction: number;
  endRampFraction: number;
}

interface Photometry {
  lightCurve: readonly number[];
  envelope: readonly number[];
  peak: number;
  noise: number;
  widthPx: number;
}

type Shape = (position: number) => number;

interface ShapeFit {
  parameters: readonly number[];
  loss: number;
}

/** Robust χ² (Geman–McClure) of `samples`, which are in units of σ. */
function getLoss(samples: readonly number[], shape: Shape): number {
  let loss = 0;
  for (let index = 0; index < samples.length; index++) {
    const residual = samples[index] - shape(index);
    const square = residual * residual;
    loss += square / (1 + square / (residual > 0 ? MAX_POSITIVE_LOSS : MAX_NEGATIVE_LOSS));
  }
  return loss;
}

/** Compass search, which needs no derivative and so suits piecewise linear shapes. */
function fitShape(
  samples: readonly number[],
  initialParameters: readonly number[],
  createShape: (parameters: readonly number[]) => Shape,
): ShapeFit {
  let parameters = initialParameters;
  let loss = getLoss(samples, createShape(parameters));
  for (let step = samples.length / 12; step > FINAL_STEP_SAMPLES;) {
    const previousLoss = loss;
    for (let move = 0; move < 2 * parameters.length; move++) {
      const index = move >> 1;
      const trial = parameters.with(index, parameters[index] + (move % 2 ? step : -step));
      const trialLoss = getLoss(samples, createShape(trial));
      if (trialLoss < loss) [parameters, loss] = [trial, trialLoss];
    }
    if (!(loss < previousLoss - MIN_LOSS_DECREASE)) step /= 2;
  }
  return { parameters, loss };
}

function fitBestShape(
  samples: readonly number[],
  starts: readonly (readonly number[])[],
  createShape: (parameters: readonly number[]) => Shape,
): ShapeFit {
  return starts
    .map((initialParameters) => fitShape(samples, initialParameters, createShape))
    .sort((a, b) => a.loss - b.loss)[0];
}

/** `start` and `end` are the positions at half height. */
function getTrapezoidValue(
  position: number,
  start: number,
  end: number,
  startRamp: number,
  endRamp: number,
): number {
  return Math.max(
    0,
    Math.min(1, 0.5 + (position - start) / startRamp, 0.5 + (end - position) / endRamp),
  );
}

export function fitTaper(
  { lightCurve, envelope, peak, noise, widthPx }: Photometry,
  starWidthPx: number,
  pxPerDeg: number,
): TaperFit {
  const binSizePx = Math.ceil(envelope.length / MAX_SAMPLE_COUNT);
  const sigma = Math.hypot(noise / Math.sqrt(binSizePx), MODEL_ERROR_FRACTION * peak);
  const samples = range(0, lightCurve.length, binSizePx).map(
    (start) => (mean(lightCurve.slice(start, start + binSizePx)) ?? 0) / sigma,
  );
  const blur = Math.max(1, (BLUR_RAMP_WIDTHS * Math.max(starWidthPx, widthPx)) / binSizePx);
  const first = envelope.findIndex((value) => value >= peak / 2) / binSizePx;
  const last = envelope.findLastIndex((value) => value >= peak / 2) / binSizePx;
  // Heights and slopes are divided by a length, so that one step size suits all parameters.
  const getHeight = (change: number): number => (peak / sigma) * (1 + change / samples.length);

  // A star on the streak raises `peak`, so each shape also starts lower and longer.
  const lowStart = [
    -0.3 * samples.length,
    envelope.findIndex((value) => value >= peak / 3) / binSizePx,
    envelope.findLastIndex((value) => value >= peak / 3) / binSizePx,
  ];
  const span = last - first;

  const steady = fitBestShape(
    samples,
    [
      [0, first, last, 0, 0],
      [...lowStart, 0, 0],
    ],
    ([heightChange, start, end, startChange, endChange]) => {
      const height = getHeight(heightChange);
      const middle = (start + end) / 2;
      const halfLength = Math.max(1, middle - start);
      const maxChange =
        1 - Math.exp((-MAX_STEADY_CHANGE_PER_DEG * halfLength * binSizePx) / pxPerDeg);
      const startSlope =
        clampValue(startChange / samples.length, -maxChange, maxChange) / halfLength;
      const endSlope = clampValue(endChange / samples.length, -maxChange, maxChange) / halfLength;
      return (position) =>
        height *
        getTrapezoidValue(position, start, end, blur, blur) *
        (1 + (position - middle) * (position < middle ? startSlope : endSlope));
    },
  );
  const createTrapezoid = ([
    heightChange,
    start,
    end,
    startRamp,
    endRamp,
  ]: readonly number[]): Shape => {
    const height = getHeight(heightChange);
    return (position) =>
      height *
      getTrapezoidValue(position, start, end, blur + Math.abs(startRamp), blur + Math.abs(endRamp));
  };
  const summit = envelope.indexOf(peak) / binSizePx;
  const [steadyHeight, steadyStart, steadyEnd] = steady.parameters;
  const tapered = fitBestShape(
    samples,
    [
      [steadyHeight, steadyStart, steadyEnd, span / 3, span / 3],
      [0, first, last, 1.5 * (summit - first), 1.5 * (last - summit)],
      [steadyHeight, steadyStart + span / 6, steadyEnd, span, span / 6],
      [steadyHeight, steadyStart, steadyEnd - span / 6, span / 6, span],
    ],
    createTrapezoid,
  );

  const [, start, end] = tapered.parameters;
  const [startRamp, endRamp] = tapered.parameters.slice(-2).map(Math.abs);
  const length = Math.max(1, end - start + (startRamp + endRamp) / 2);
  return {
    evidence: steady.loss - tapered.loss,
    startRampFraction: startRamp / length,
    endRampFraction: endRamp / length,
  };
}
