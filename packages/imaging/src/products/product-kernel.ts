import { WASM_BASE64 } from '../kernels/generated/night-products.ts';
import { instantiateKernel } from '../kernels/kernel-runtime.ts';

interface ProductKernel {
  accumulateMaximum(target: number, source: number, byteCount: number): void;
  collectIncreases(target: number, source: number, byteCount: number, records: number): number;
  applyIncreases(target: number, targetBytes: number, records: number, byteCount: number): void;
  countPeaks(
    plane: number,
    width: number,
    height: number,
    radius: number,
    contrast: number,
  ): number;
}

export const productKernel = instantiateKernel<ProductKernel>(WASM_BASE64);
