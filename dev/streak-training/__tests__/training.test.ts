import { greatestIndex, maxIndex, mean, range } from 'd3-array';
import { expect, it } from 'vitest';
import { classifyStrip } from '../../../packages/imaging/src/detection/line-classifier/classify-line.ts';
import { copyMirrorImage } from '../../../packages/imaging/src/detection/line-classifier/line-strip.ts';
import {
  LINE_CLASSES,
  NETWORK,
} from '../../../packages/imaging/src/detection/line-classifier/network.ts';
import { createExamples, STRIP_SCALE } from '../examples.ts';
import { fitNetwork, initializeWeights } from '../fit-network.ts';
import { addGradients } from '../gradients.ts';
import { Sampler } from '../sampler.ts';
import { createWorkspace } from '../workspace.ts';

/** Training uses no negative patch index. */
const examples = (await Promise.all(range(-25, 0).map(createExamples))).flat();

it('renders the same examples for the same patch index', async () => {
  const repeated = await createExamples(-25);
  expect(repeated.length).toBeGreaterThan(5);
  expect(repeated).toEqual(examples.slice(0, repeated.length));
});

it('computes the gradients that finite differences give, in every layer', () => {
  const workspace = createWorkspace();
  const { parameters } = workspace;
  initializeWeights(workspace, new Sampler('test'));
  copyMirrorImage(examples[0].strip, 0, workspace.activations, 1 / STRIP_SCALE);
  const classIndex = LINE_CLASSES.indexOf('cloud');
  addGradients(workspace, classIndex);
  const gradients = workspace.parameterGradients.slice();
  for (const { weightIndex, biasIndex, channelCount } of NETWORK.layers) {
    for (const [start, end] of [
      [weightIndex, biasIndex],
      [biasIndex, biasIndex + channelCount],
    ]) {
      const index = start + maxIndex(gradients.subarray(start, end), Math.abs);
      const value = parameters[index];
      const [lowerLoss, upperLoss] = [-1e-3, 1e-3, 0].map((step) => {
        parameters[index] = value + step;
        return addGradients(workspace, classIndex);
      });
      expect((upperLoss - lowerLoss) / 2e-3 / gradients[index]).toBeCloseTo(1, 1);
    }
  }
});

it('lowers the loss', () => {
  const losses: number[] = [];
  fitNetwork(examples, 8, (loss) => losses.push(loss));
  expect(losses.at(-1)).toBeLessThan(0.8 * losses[0]);
});

it.each(['meteor', 'overflight', 'stars'] as const)(
  'has stored parameters that recognize %s in new patches',
  (lineClass) => {
    const accuracy = mean(
      examples.filter(({ classIndex }) => LINE_CLASSES[classIndex] === lineClass),
      ({ strip, classIndex }) => {
        const probabilities = classifyStrip(
          Float32Array.from(strip, (value) => value / STRIP_SCALE),
        );
        return Number(greatestIndex(Object.values(probabilities)) === classIndex);
      },
    );
    expect(accuracy).toBeGreaterThan(0.8);
  },
);
