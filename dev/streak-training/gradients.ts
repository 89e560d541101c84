import { sum } from 'd3-array';
import {
  getPointer,
  matrixKernel,
} from '../../packages/imaging/src/detection/line-classifier/matrix-kernel.ts';
import {
  applyNetwork,
  NETWORK,
} from '../../packages/imaging/src/detection/line-classifier/network.ts';
import type { Workspace } from './workspace.ts';

const TRAIL_CLASS_COUNT = 2;
/** Taking one look-alike for another is nearly right, which leaves the capacity to the trails. */
const LOOK_ALIKE_CREDIT = 0.75;
const REVERSED_LAYERS = NETWORK.layers.toReversed();

export function transposeWeights({ parameters, transposedParameters }: Workspace): void {
  for (const { weightIndex, windowSize, channelCount } of NETWORK.layers) {
    for (let term = 0, index = weightIndex; term < windowSize; term++) {
      for (let channel = 0; channel < channelCount; channel++, index++)
        transposedParameters[weightIndex + channel * windowSize + term] = parameters[index];
    }
  }
}

/**
 * Backpropagation for the strip at the start of `activations`: adds `weight` times the gradient of
 * its cross-entropy to `parameterGradients`, and returns the cross-entropy.
 */
export function addGradients(workspace: Workspace, classIndex: number, weight = 1): number {
  const { parameterGradients, activations, activationGradients } = workspace;
  const probabilities = applyNetwork(workspace.parameters, activations);
  const credits = probabilities.map((probability, index) => {
    if (index === classIndex) return probability;
    return Math.min(index, classIndex) >= TRAIL_CLASS_COUNT ? LOOK_ALIKE_CREDIT * probability : 0;
  });
  const creditSum = sum(credits);
  activationGradients.fill(0).set(
    probabilities.map((probability, index) => weight * (probability - credits[index] / creditSum)),
    REVERSED_LAYERS[0].outputIndex,
  );
  for (const layer of REVERSED_LAYERS) {
    const { windowCount, windowSize, windowStride, channelCount, inputIndex, outputIndex } = layer;
    for (let row = 0, index = outputIndex; row < windowCount; row++) {
      for (let channel = 0; channel < channelCount; channel++, index++)
        parameterGradients[layer.biasIndex + channel] += activationGradients[index];
    }
    const input = getPointer(activations, inputIndex);
    const outputGradients = getPointer(activationGradients, outputIndex);
    matrixKernel.addProduct(
      getPointer(parameterGradients, layer.weightIndex),
      channelCount,
      input,
      1,
      windowStride,
      outputGradients,
      windowSize,
      windowCount,
      channelCount,
    );
    if (inputIndex === 0) break;
    const inputGradients = getPointer(activationGradients, inputIndex);
    matrixKernel.addProduct(
      inputGradients,
      windowStride,
      outputGradients,
      channelCount,
      1,
      getPointer(workspace.transposedParameters, layer.weightIndex),
      windowCount,
      channelCount,
      windowSize,
    );
    matrixKernel.applyGates(inputGradients, input, outputIndex - inputIndex);
  }
  return -Math.log(creditSum);
}
