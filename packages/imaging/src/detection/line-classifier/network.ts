import { STRIP_CHANNEL_COUNT, STRIP_ROW_COUNT } from './line-strip.ts';
import { getPointer, matrixKernel } from './matrix-kernel.ts';

/**
 * What a bright line can be, in the order of the network's outputs. `stars` includes noise and
 * sensor defects, `cloud` includes aurora, and `structure` is the foreground, the dome and text.
 */
export const LINE_CLASSES = ['meteor', 'overflight', 'stars', 'cloud', 'structure'] as const;
export type LineClass = (typeof LINE_CLASSES)[number];

/** Stored parameters are 16-bit integers in units of the inverse of this value. */
export const PARAMETER_SCALE = 4096;

/** Convolutions along the strip as [window rows, output channels]. The last three see one window. */
const LAYER_SHAPES = [
  [2, 64],
  [4, 64],
  [3, 96],
  [5, 96],
  [1, 64],
  [1, 32],
];
const WINDOW_STEP_ROW_COUNT = 2;

/** Multiplies each window of its input by one matrix of `windowSize` × `channelCount` weights. */
export interface Layer {
  windowCount: number;
  windowSize: number;
  windowStride: number;
  channelCount: number;
  /** Into the activations, which begin with the strip. */
  inputIndex: number;
  outputIndex: number;
  /** Into the parameters. */
  weightIndex: number;
  biasIndex: number;
}

function planNetwork(): { layers: Layer[]; activationCount: number; parameterCount: number } {
  let input = { windowCount: STRIP_ROW_COUNT, channelCount: STRIP_CHANNEL_COUNT, outputIndex: 0 };
  let parameterCount = 0;
  const layers = LAYER_SHAPES.map(([windowRowCount, channelCount]) => {
    const windowSize = windowRowCount * input.channelCount;
    const layer = {
      windowCount: (input.windowCount - windowRowCount) / WINDOW_STEP_ROW_COUNT + 1,
      windowSize,
      windowStride: WINDOW_STEP_ROW_COUNT * input.channelCount,
      channelCount,
      inputIndex: input.outputIndex,
      outputIndex: input.outputIndex + input.windowCount * input.channelCount,
      weightIndex: parameterCount,
      biasIndex: parameterCount + windowSize * channelCount,
    };
    input = layer;
    parameterCount = layer.biasIndex + channelCount;
    return layer;
  });
  return { layers, activationCount: input.outputIndex + input.channelCount, parameterCount };
}

export const NETWORK = planNetwork();

/**
 * Computes `activations` from the strip at their start, and returns the probability of each of the
 * `LINE_CLASSES`. Both arrays come from `allocateFloats`.
 */
export function applyNetwork(parameters: Float32Array, activations: Float32Array): number[] {
  let logitIndex = 0;
  for (const layer of NETWORK.layers) {
    const { windowCount, channelCount, inputIndex, outputIndex, biasIndex } = layer;
    const input = getPointer(activations, inputIndex);
    if (inputIndex > 0) matrixKernel.applyGates(input, input, outputIndex - inputIndex);
    const biases = parameters.subarray(biasIndex, biasIndex + channelCount);
    for (let row = 0; row < windowCount; row++)
      activations.set(biases, outputIndex + row * channelCount);
    matrixKernel.addProduct(
      getPointer(activations, outputIndex),
      channelCount,
      input,
      layer.windowStride,
      1,
      getPointer(parameters, layer.weightIndex),
      windowCount,
      layer.windowSize,
      channelCount,
    );
    logitIndex = outputIndex;
  }
  const logits = LINE_CLASSES.map((_name, index) => activations[logitIndex + index]);
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / weightSum);
}
