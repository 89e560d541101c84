import type { Frame, PeakStack } from '../frames/frame.ts';
import { WASM_BASE64 } from '../kernels/generated/subframe-stack.ts';
import { getYuvSampleCount, type YuvImage } from './yuv-image.ts';

/** Subframe indices are 16-bit. */
export const MAX_SUBFRAME_COUNT = 2 ** 16;
const MIN_SIDE_PX = 16;
const PAGE_BYTES = 65_536;
const PADDING_SAMPLE_COUNT = 64;

interface StackKernel {
  accumulateSamples(inputOffset: number, sumsOffset: number, sampleCount: number): void;
  updateChromaPeaks(inputOffset: number, peaksOffset: number, width: number, height: number): void;
  updateLumaPeaks(
    inputOffset: number,
    peaksOffset: number,
    indicesOffset: number,
    pixelCount: number,
    subframeIndex: number,
  ): void;
  convertSumsToRgb(
    sumsOffset: number,
    rgbOffset: number,
    width: number,
    height: number,
    scale: number,
  ): void;
}

export interface StackedFrames {
  mean: Frame;
  peakStack: PeakStack;
}

/**
 * Keeps the mean, the maximum and the index of the maximum for each pixel over a run of subframes.
 * Its kernel has a memory of its own, so that the running sums are never copied.
 */
export class SubframeStacker {
  readonly width: number;
  readonly height: number;
  private readonly sampleCount: number;
  private readonly offsets: Record<'peaks' | 'sums' | 'input' | 'indices', number>;
  private readonly memoryBytes: Uint8Array;
  private readonly kernel: StackKernel;
  private subframeStartsMs: number[] = [];

  constructor(width: number, height: number) {
    if (width % 2 !== 0 || height % 2 !== 0 || Math.min(width, height) < MIN_SIDE_PX) {
      throw new RangeError(`Size ${width}x${height} must be even and at least ${MIN_SIDE_PX} px`);
    }
    this.width = width;
    this.height = height;
    this.sampleCount = getYuvSampleCount(width, height);
    const stride = (Math.ceil(this.sampleCount / PADDING_SAMPLE_COUNT) + 1) * PADDING_SAMPLE_COUNT;
    this.offsets = { peaks: 0, sums: stride, input: 5 * stride, indices: 6 * stride };
    const memory = new WebAssembly.Memory({ initial: Math.ceil((8 * stride) / PAGE_BYTES) });
    const module = new WebAssembly.Module(Buffer.from(WASM_BASE64, 'base64'));
    const { exports } = new WebAssembly.Instance(module, { env: { memory } });
    this.kernel = exports as unknown as StackKernel;
    this.memoryBytes = new Uint8Array(memory.buffer);
  }

  get subframeCount(): number {
    return this.subframeStartsMs.length;
  }

  /** `startMs` is the start of the subframe's exposure. */
  addSubframe(image: YuvImage, startMs: number): void {
    const { width, height, sampleCount, subframeCount, kernel, memoryBytes } = this;
    const { input, sums, peaks, indices } = this.offsets;
    if (image.width !== width || image.samples.length !== sampleCount) {
      throw new RangeError(
        `Subframe is ${image.width}x${image.height}; expected ${width}x${height}`,
      );
    }
    if (subframeCount === MAX_SUBFRAME_COUNT) {
      throw new RangeError(`A stack holds at most ${MAX_SUBFRAME_COUNT} subframes`);
    }
    memoryBytes.set(image.samples, input);
    if (subframeCount === 0) {
      memoryBytes.set(image.samples, peaks);
      memoryBytes.fill(0, sums, input).fill(0, indices, indices + width * height * 2);
    } else {
      kernel.updateChromaPeaks(input, peaks, width, height);
      kernel.updateLumaPeaks(input, peaks, indices, width * height, subframeCount);
    }
    kernel.accumulateSamples(input, sums, sampleCount);
    this.subframeStartsMs.push(startMs);
  }

  /** Returns the stack as RGB frames that own their buffers, and starts an empty stack. */
  finishStack(subframeExposureMs: number): StackedFrames {
    const { subframeStartsMs, memoryBytes } = this;
    const { input, sums, peaks, indices } = this.offsets;
    if (subframeStartsMs.length === 0) throw new RangeError('The stack has no subframe');
    const indexBytes = memoryBytes.slice(indices, indices + this.width * this.height * 2);
    const mean = this.convertSumsToFrame(1 / subframeStartsMs.length);
    memoryBytes.fill(0, sums, input);
    this.kernel.accumulateSamples(peaks, sums, this.sampleCount);
    const maximum = this.convertSumsToFrame(1);
    this.discardStack();
    const subframeIndices = new Uint16Array(indexBytes.buffer);
    return { mean, peakStack: { maximum, subframeIndices, subframeStartsMs, subframeExposureMs } };
  }

  discardStack(): void {
    this.subframeStartsMs = [];
  }

  /** Overwrites the input and index regions with the RGB output. */
  private convertSumsToFrame(scale: number): Frame {
    const { width, height, offsets } = this;
    this.kernel.convertSumsToRgb(offsets.sums, offsets.input, width, height, scale);
    const pixels = this.memoryBytes.slice(offsets.input, offsets.input + width * height * 3);
    return { width, height, channelCount: 3, pixels };
  }
}
