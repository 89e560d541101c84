import { WASM_BASE64 } from '../kernels/generated/frame-scaling.ts';
import { instantiateKernel, reserveScratch } from '../kernels/kernel-runtime.ts';
import type { Frame } from './frame.ts';

export type FrameSize = Pick<Frame, 'width' | 'height'>;
export type FrameFormat = Omit<Frame, 'pixels'>;

type KernelFunction = (...offsetsAndCounts: number[]) => void;

const kernel =
  instantiateKernel<Record<'blendRows' | 'resampleRow' | 'convertRowPairToYuv', KernelFunction>>(
    WASM_BASE64,
  );

/** Fixed-point unity of the kernel's vertical and horizontal weights. */
const ROW_WEIGHT_SUM = 256;
const COLUMN_WEIGHT_SUM = 4096;
const TAP_GROUP_SIZE = 4;
const RGBX_BYTES = 4;

interface AreaFilter {
  /** Index of the first source pixel of each output pixel. */
  starts: Int32Array;
  /** Number of source pixels that each output pixel overlaps. */
  tapCounts: Int32Array;
  /** `stride` weights for each output pixel. */
  weights: Int16Array;
  stride: number;
}

/** Weights each source pixel by its overlap with an output pixel that is `scale` pixels wide. */
function createAreaFilter(
  sourceLength: number,
  outputLength: number,
  scale: number,
  weightSum: number,
): AreaFilter {
  const stride = Math.ceil((scale + 1) / TAP_GROUP_SIZE) * TAP_GROUP_SIZE;
  const margin = Math.max(0, (sourceLength - outputLength * scale) / 2);
  const starts = new Int32Array(outputLength);
  const tapCounts = new Int32Array(outputLength);
  const weights = new Int16Array(outputLength * stride);
  for (let index = 0; index < outputLength; index++) {
    const edge = margin + index * scale;
    starts[index] = Math.floor(edge);
    let tap = 0;
    // Rounding the cumulative weight keeps the sum exact.
    for (let assignedWeight = 0; assignedWeight < weightSum; tap++) {
      const coverage = Math.min(1, (starts[index] + tap + 1 - edge) / scale);
      const weight = Math.round(coverage * weightSum) - assignedWeight;
      weights[index * stride + tap] = weight;
      assignedWeight += weight;
    }
    tapCounts[index] = tap;
  }
  return { starts, tapCounts, weights, stride };
}

interface RowResampler {
  outputs: Uint8Array[];
  /** Writes output row `y` to scratch memory at `byteOffset`, with `pixelBytes` per pixel. */
  writeRow(y: number, byteOffset: number, pixelBytes: number): void;
}

/** Copies only the source rows of one output row at a time, so that they stay in the CPU cache. */
function createRowResampler(
  { width, height, channelCount, pixels }: Frame,
  size: FrameSize,
  gain: number,
  outputByteCounts: number[],
): RowResampler {
  const scale = Math.min(width / size.width, height / size.height);
  const rows = createAreaFilter(height, size.height, scale, ROW_WEIGHT_SUM);
  const columns = createAreaFilter(width, size.width, scale, Math.round(COLUMN_WEIGHT_SUM * gain));
  const rowBytes = width * channelCount;
  const [sourceRows, blendedRow, rowWeights, columnStarts, columnWeights, ...outputs] =
    reserveScratch(
      rowBytes * rows.stride,
      rowBytes,
      rows.weights.byteLength,
      columns.starts.byteLength,
      columns.weights.byteLength,
      ...outputByteCounts,
    );
  rowWeights.set(new Uint8Array(rows.weights.buffer));
  columnStarts.set(new Uint8Array(columns.starts.buffer));
  columnWeights.set(new Uint8Array(columns.weights.buffer));

  return {
    outputs,
    writeRow(y, byteOffset, pixelBytes) {
      const sourceOffset = rows.starts[y] * rowBytes;
      sourceRows.set(pixels.subarray(sourceOffset, sourceOffset + rows.tapCounts[y] * rowBytes));
      kernel.blendRows(
        sourceRows.byteOffset,
        rowBytes,
        rows.tapCounts[y],
        rowWeights.byteOffset + y * rows.stride * Int16Array.BYTES_PER_ELEMENT,
        blendedRow.byteOffset,
      );
      kernel.resampleRow(
        blendedRow.byteOffset,
        channelCount,
        columnStarts.byteOffset,
        columnWeights.byteOffset,
        columns.stride / TAP_GROUP_SIZE,
        size.width,
        pixelBytes,
        byteOffset,
      );
    },
  };
}

/** The largest size with the aspect ratio of `size` that exceeds neither `size` nor `bounds`. */
export function fitFrameSize(size: FrameSize, bounds: FrameSize): FrameSize {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Resamples the 8-bit `displayFrame` by area, cropped about its centre to the new aspect ratio. */
export function scaleFrame(displayFrame: Frame, format: FrameFormat): Frame {
  const { width, height, channelCount } = format;
  const pixels = new Uint8Array(width * height * channelCount);
  const resampler = createRowResampler(displayFrame, format, 1, [width * channelCount]);
  const [row] = resampler.outputs;
  for (let y = 0; y < height; y++) {
    resampler.writeRow(y, row.byteOffset, channelCount);
    pixels.set(row, y * row.length);
  }
  return { width, height, channelCount, pixels };
}

/**
 * Scales like `scaleFrame`, multiplies by `gain` (below 8) and converts to planar limited-range
 * BT.709 YUV 4:2:0. `size` must be even and at least 8 pixels wide. The result lies in scratch
 * memory, so the next `reserveScratch` invalidates it.
 */
export function convertToYuv420(displayFrame: Frame, size: FrameSize, gain: number): Uint8Array {
  const { width, height } = size;
  const lumaBytes = width * height;
  const rowBytes = width * RGBX_BYTES;
  const resampler = createRowResampler(displayFrame, size, gain, [
    rowBytes,
    rowBytes,
    lumaBytes * 1.5,
  ]);
  const [upperRow, lowerRow, planes] = resampler.outputs;
  for (let y = 0; y < height; y += 2) {
    resampler.writeRow(y, upperRow.byteOffset, RGBX_BYTES);
    resampler.writeRow(y + 1, lowerRow.byteOffset, RGBX_BYTES);
    const blueChromaOffset = planes.byteOffset + lumaBytes + (y * width) / 4;
    kernel.convertRowPairToYuv(
      upperRow.byteOffset,
      lowerRow.byteOffset,
      width,
      planes.byteOffset + y * width,
      blueChromaOffset,
      blueChromaOffset + lumaBytes / 4,
    );
  }
  return planes;
}
