import { range } from 'd3-array';
import { allocateFloats } from '../../packages/imaging/src/detection/line-classifier/matrix-kernel.ts';
import { NETWORK } from '../../packages/imaging/src/detection/line-classifier/network.ts';

/** The arrays of a training run, in the matrix kernel's memory. */
export interface Workspace {
  activations: Float32Array;
  activationGradients: Float32Array;
  parameters: Float32Array;
  /** `parameters` with each weight matrix transposed. */
  transposedParameters: Float32Array;
  parameterGradients: Float32Array;
  /** For the optimizer's intermediate results. */
  matrices: Float32Array[];
}

export function createWorkspace(): Workspace {
  const { parameterCount, activationCount } = NETWORK;
  return {
    activations: allocateFloats(activationCount),
    activationGradients: allocateFloats(activationCount),
    parameters: allocateFloats(parameterCount),
    transposedParameters: allocateFloats(parameterCount),
    parameterGradients: allocateFloats(parameterCount),
    matrices: range(4).map(() => allocateFloats(parameterCount)),
  };
}
