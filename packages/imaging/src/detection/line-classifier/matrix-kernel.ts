import { WASM_BASE64 } from '../../kernels/generated/matrices.ts';
import { instantiateKernel } from '../../kernels/kernel-runtime.ts';

/** 16 MB, enough for training too. Pages that are never written take no memory. */
const memory = new WebAssembly.Memory({ initial: 256 });
const ALIGNMENT_BYTES = 64;
/** The kernel lists the terms of a row at the start of its memory. */
let allocatedBytes = 16_384;

export const matrixKernel = instantiateKernel<{
  addProduct(
    target: number,
    targetRowStride: number,
    left: number,
    leftRowStride: number,
    leftTermStride: number,
    right: number,
    rowCount: number,
    termCount: number,
    columnCount: number,
  ): void;
  applyGates(values: number, gates: number, count: number): void;
}>(WASM_BASE64, memory);

/** Zeros that `matrixKernel` can address. They are never freed. */
export function allocateFloats(length: number): Float32Array {
  const values = new Float32Array(memory.buffer, allocatedBytes, length);
  allocatedBytes += Math.ceil(values.byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  return values;
}

export function getPointer({ byteOffset }: Float32Array, index: number): number {
  return byteOffset + Float32Array.BYTES_PER_ELEMENT * index;
}
