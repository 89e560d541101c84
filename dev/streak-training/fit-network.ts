import { clampValue } from '@nightdome/astronomy';
import { mean, shuffler } from 'd3-array';
import {
  copyMirrorImage,
  MIRROR_IMAGE_COUNT,
} from '../../packages/imaging/src/detection/line-classifier/line-strip.ts';
import { NETWORK } from '../../packages/imaging/src/detection/line-classifier/network.ts';
import { type Example, STRIP_SCALE } from './examples.ts';
import { addGradients, transposeWeights } from './gradients.ts';
import { createOptimizer } from './optimizer.ts';
import { Sampler } from './sampler.ts';
import { createWorkspace, type Workspace } from './workspace.ts';

const BATCH_SIZE = 512;
const MAX_LEARNING_RATE = 0.005;
const WARM_UP_FRACTION = 0.01;
/** An example whose last loss was lower is drawn less often, and weighs more when it is. */
const MIN_HARD_LOSS = 0.3;
const MIN_DRAW_PROBABILITY = 0.12;

/** He initialization. */
export function initializeWeights(workspace: Workspace, sampler: Sampler): void {
  for (const { weightIndex, biasIndex, windowSize } of NETWORK.layers) {
    for (let index = weightIndex; index < biasIndex; index++)
      workspace.parameters[index] = Math.sqrt(2 / windowSize) * sampler.drawNormal();
  }
  transposeWeights(workspace);
}

/** The network's parameters after `epochCount` passes over `examples`. */
export function fitNetwork(
  examples: readonly Example[],
  epochCount: number,
  reportLoss: (meanLoss: number) => void,
): Float32Array {
  const sampler = new Sampler('fit');
  const workspace = createWorkspace();
  initializeWeights(workspace, sampler);
  const updateParameters = createOptimizer(workspace);
  const losses = new Float32Array(examples.length).fill(Infinity);
  const getDrawProbability = (index: number): number =>
    clampValue(losses[index] / MIN_HARD_LOSS, MIN_DRAW_PROBABILITY, 1);
  for (let epoch = 0; epoch < epochCount; epoch++) {
    const indices = [...losses.keys()].filter((index) =>
      sampler.drawBoolean(getDrawProbability(index)),
    );
    shuffler(sampler.drawFraction)(indices).forEach((index, position) => {
      const { strip, classIndex } = examples[index];
      const mirrorIndex = position % MIRROR_IMAGE_COUNT;
      copyMirrorImage(strip, mirrorIndex, workspace.activations, 1 / STRIP_SCALE);
      losses[index] = addGradients(workspace, classIndex, 1 / getDrawProbability(index));
      if ((position + 1) % BATCH_SIZE > 0) return;
      const progress = (epoch + position / indices.length) / epochCount;
      updateParameters(MAX_LEARNING_RATE * Math.min(progress / WARM_UP_FRACTION, 1 - progress));
      transposeWeights(workspace);
    });
    reportLoss(mean(losses) ?? 0);
  }
  return workspace.parameters.slice();
}
