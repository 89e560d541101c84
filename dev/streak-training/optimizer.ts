import { matrixKernel } from '../../packages/imaging/src/detection/line-classifier/matrix-kernel.ts';
import {
  type Layer,
  NETWORK,
} from '../../packages/imaging/src/detection/line-classifier/network.ts';
import type { Workspace } from './workspace.ts';

const MOMENTUM = 0.95;
const WEIGHT_DECAY = 0.03;
/** Root mean square of a step at a learning rate of 1. */
const STEP_SIZE = 0.2;
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315];
const NEWTON_SCHULZ_ITERATION_COUNT = 4;
/** Products of smaller values are subnormal numbers, which are many times slower. */
const MIN_MAGNITUDE = 1e-8;

/** Moves all singular values of the first of `matrices` close to 1, in place. */
function orthogonalizeMatrix(
  { matrices }: Workspace,
  { windowSize: height, channelCount: width }: Layer,
): void {
  const [matrix, product, gram, factor] = matrices.map((values, index) =>
    values.subarray(0, width * (index < 2 ? height : width)),
  );
  const multiplyBySquare = (target: Float32Array, left: Float32Array, square: Float32Array): void =>
    matrixKernel.addProduct(
      target.fill(0).byteOffset,
      width,
      left.byteOffset,
      width,
      1,
      square.byteOffset,
      left.length / width,
      width,
      width,
    );
  let squareSum = Number.EPSILON;
  for (let index = 0; index < matrix.length; index++) squareSum += matrix[index] * matrix[index];
  const norm = Math.sqrt(squareSum);
  for (let index = 0; index < matrix.length; index++)
    matrix[index] = Math.abs(matrix[index]) < MIN_MAGNITUDE * norm ? 0 : matrix[index] / norm;
  const [linear, cubic, quintic] = NEWTON_SCHULZ_COEFFICIENTS;
  const pointer = matrix.byteOffset;
  for (let iteration = 0; iteration < NEWTON_SCHULZ_ITERATION_COUNT; iteration++) {
    const target = gram.fill(0).byteOffset;
    matrixKernel.addProduct(target, width, pointer, 1, width, pointer, width, height, width);
    multiplyBySquare(factor, gram, gram);
    for (let index = 0; index < factor.length; index++)
      factor[index] = quintic * factor[index] + cubic * gram[index];
    for (let index = 0; index < factor.length; index += width + 1) factor[index] += linear;
    multiplyBySquare(product, matrix, factor);
    matrix.set(product);
  }
}

/**
 * The Muon optimizer: Nesterov momentum, orthogonalized for each weight matrix. Each call applies
 * and clears the accumulated gradients.
 */
export function createOptimizer(workspace: Workspace): (learningRate: number) => void {
  const { parameters, parameterGradients: gradients } = workspace;
  const [directions] = workspace.matrices;
  const velocities = new Float64Array(parameters.length);
  return (learningRate) => {
    for (let index = 0; index < parameters.length; index++)
      velocities[index] = MOMENTUM * velocities[index] + gradients[index] + Number.EPSILON;
    for (const layer of NETWORK.layers) {
      const { weightIndex, biasIndex, windowSize, channelCount } = layer;
      for (let index = weightIndex; index < biasIndex; index++)
        directions[index - weightIndex] = gradients[index] + MOMENTUM * velocities[index];
      orthogonalizeMatrix(workspace, layer);
      const gain = STEP_SIZE * Math.sqrt(windowSize);
      for (let index = weightIndex; index < biasIndex + channelCount; index++) {
        const step =
          index < biasIndex
            ? gain * directions[index - weightIndex]
            : STEP_SIZE * Math.sign(velocities[index]);
        parameters[index] -= learningRate * (step + WEIGHT_DECAY * parameters[index]);
      }
    }
    gradients.fill(0);
  };
}
