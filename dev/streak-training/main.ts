/** Trains the line classifier on rendered skies and replaces its parameters. */
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { range } from 'd3-array';
import { PARAMETER_SCALE } from '../../packages/imaging/src/detection/line-classifier/network.ts';
import { startBackgroundThread } from '../background-thread.ts';
import type { createExamples } from './examples.ts';
import { fitNetwork } from './fit-network.ts';

const PATCH_COUNT = 32_000;
const EPOCH_COUNT = 18;
const EXAMPLES_MODULE = new URL('examples.ts', import.meta.url);
const OUTPUT_FILE = new URL(
  '../../packages/imaging/src/detection/line-classifier/parameters.generated.json',
  import.meta.url,
);

console.log(`Rendering ${PATCH_COUNT} patches`);
const threads = range(availableParallelism()).map(startBackgroundThread);
const patches = await Promise.all(
  range(PATCH_COUNT).map((index) =>
    threads[index % threads.length].runFunction<typeof createExamples>(
      EXAMPLES_MODULE,
      'createExamples',
      index,
    ),
  ),
);
await Promise.all(threads.map((thread) => thread.close()));

const examples = patches.flat();
console.log(`Fitting ${examples.length} lines in ${EPOCH_COUNT} epochs`);
const parameters = fitNetwork(examples, EPOCH_COUNT, (meanLoss) =>
  console.log(`Mean loss: ${meanLoss.toFixed(4)}`),
);
const integers = Int16Array.from(parameters, (value) => Math.round(PARAMETER_SCALE * value));
writeFileSync(OUTPUT_FILE, `"${Buffer.from(integers.buffer).toString('base64')}"\n`);
