import { sum } from 'd3-array';
import type { Curve } from '../streaks/curve.ts';
import type { StreakImage } from '../streaks/streak-image.ts';
import { copyMirrorImage, MIRROR_IMAGE_COUNT, sampleLineStrip } from './line-strip.ts';
import { allocateFloats } from './matrix-kernel.ts';
import { applyNetwork, LINE_CLASSES, type LineClass, NETWORK, PARAMETER_SCALE } from './network.ts';
import parametersBase64 from './parameters.generated.json';

export type LineProbabilities = Record<LineClass, number>;

/** No sky is so free of look-alikes that a less probable line would count. */
const MIN_TRAIL_PROBABILITY = 0.3;

const activations = allocateFloats(NETWORK.activationCount);
const parameters = allocateFloats(NETWORK.parameterCount);
new Int16Array(new Uint8Array(Buffer.from(parametersBase64, 'base64')).buffer).forEach(
  (value, index) => (parameters[index] = value / PARAMETER_SCALE),
);

export function getTrailProbability({ meteor, overflight }: LineProbabilities): number {
  return meteor + overflight;
}

export function mayBeTrail(probabilities: LineProbabilities): boolean {
  return getTrailProbability(probabilities) >= MIN_TRAIL_PROBABILITY;
}

/** The normalized geometric mean. */
function combineResults(results: readonly number[][]): LineProbabilities {
  const means = LINE_CLASSES.map((_name, index) =>
    results.reduce((product, result) => product * result[index] ** (1 / results.length), 1),
  );
  const total = sum(means);
  return Object.fromEntries(
    LINE_CLASSES.map((name, index) => [name, means[index] / total]),
  ) as LineProbabilities;
}

/** Averages over the mirror images of `strip`, for as long as it may show a trail. */
export function classifyStrip(strip: Float32Array): LineProbabilities {
  const results: number[][] = [];
  let probabilities: LineProbabilities;
  do {
    copyMirrorImage(strip, results.length, activations);
    results.push(applyNetwork(parameters, activations));
    probabilities = combineResults(results);
  } while (results.length < MIRROR_IMAGE_COUNT && mayBeTrail(probabilities));
  return probabilities;
}

/** What the line along `curve` looks like, whatever the weather and its position in the sky. */
export function classifyLine(image: StreakImage, curve: Curve): LineProbabilities {
  return classifyStrip(sampleLineStrip(image, curve));
}
