import { WASM_BASE64 } from '../kernels/generated/frame-scaling.ts';
import { instantiateKernel, reserveScratch } from '../kernels/kernel-runtime.ts';
import type { Frame } from './frame.ts';

export type FrameSize = Pick<Frame, 'width' | 'height'>;
export type FrameFormat = Omit<Frame, 'pixels'>;

type KernelFunctionName =
  'blendRows' | 'blendColumns' | 'transposeRows' | 'transposeColumns' | 'convertColumnsToYuv';

const kernel =
  instantiateKernel<Record<KernelFunctionName, (...offsetsAndCounts: number[]) => void>>(
    WASM_BASE64,
  );

/** Fixed-point unity of the kernel's weights. */
const WEIGHT_SUM = 256;
/** Limited-range BT.709: the factors of R, G and B for Y, Cb and Cr. */
const YUV_MATRIX = [
  [0.1826, 0.6142, 0.062],
  [-0.1006, -0.3386, 0.4392],
  [0.4392, -0.3989, -0.0403],
];
/** One row for each byte of a vector. */
const STRIP_ROW_COUNT = 16;

/**
 * One entry of equal length for each output pixel, which is `scale` pixels wide: the index of its
 * first source pixel, the number that it overlaps, and their weights by overlap.
 */
function createAreaFilter(sourceLength: number, outputLength: number, scale: number): Int32Array {
  const entryLength = 2 + Math.ceil(scale + 1);
  const margin = Math.max(0, (sourceLength - outputLength * scale) / 2);
  const filter = new Int32Array(outputLength * entryLength);
  for (let index = 0; index < outputLength; index++) {
    const edge = margin + index * scale;
    const start = Math.floor(edge);
    let tap = 0;
    // Rounding the cumulative weight keeps the sum exact.
    for (let assignedWeight = 0; assignedWeight < WEIGHT_SUM; tap++) {
      const coverage = Math.min(1, (start + tap + 1 - edge) / scale);
      const weight = Math.round(coverage * WEIGHT_SUM) - assignedWeight;
      filter[index * entryLength + 2 + tap] = weight;
      assignedWeight += weight;
    }
    filter[index * entryLength] = start;
    filter[index * entryLength + 1] = tap;
  }
  return filter;
}

/** All arrays lie in scratch memory, and each method's result lasts until its next call. */
interface StripResampler {
  extraRegions: Uint8Array[];
  /** The output rows from `top` on, transposed. */
  resampleStrip(top: number): Uint8Array;
  /** The rows, of `rowBytes` each, of the transposed strip `columns`. */
  restoreRows(columns: Uint8Array, rowBytes: number): Uint8Array;
}

/** Copies only the source rows of one output row at a time, so that they stay in the CPU cache. */
function createStripResampler(
  { width, height, channelCount, pixels }: Frame,
  format: FrameFormat,
  ...extraByteCounts: number[]
): StripResampler {
  const scale = Math.min(width / format.width, height / format.height);
  const rowFilter = createAreaFilter(height, format.height, scale);
  const columnFilter = createAreaFilter(width, format.width, scale);
  const entryLength = rowFilter.length / format.height;
  const entryBytes = entryLength * rowFilter.BYTES_PER_ELEMENT;
  const rowBytes = width * channelCount;
  const outputRowBytes = format.width * format.channelCount;
  const [rowEntries, columnEntries, source, block, rows, columns, output, ...extraRegions] =
    reserveScratch(
      rowFilter.byteLength,
      columnFilter.byteLength,
      rowBytes * entryLength,
      STRIP_ROW_COUNT ** 2,
      STRIP_ROW_COUNT * Math.max(rowBytes, outputRowBytes),
      STRIP_ROW_COUNT * rowBytes,
      STRIP_ROW_COUNT * outputRowBytes,
      ...extraByteCounts,
    );
  rowEntries.set(new Uint8Array(rowFilter.buffer));
  columnEntries.set(new Uint8Array(columnFilter.buffer));

  return {
    extraRegions,
    resampleStrip(top) {
      for (let y = top; y < Math.min(format.height, top + STRIP_ROW_COUNT); y++) {
        const start = rowFilter[y * entryLength] * rowBytes;
        source.set(pixels.subarray(start, start + rowFilter[y * entryLength + 1] * rowBytes));
        const entry = rowEntries.byteOffset + y * entryBytes;
        kernel.blendRows(
          source.byteOffset,
          rowBytes,
          entry,
          rows.byteOffset + (y - top) * rowBytes,
        );
      }
      kernel.transposeRows(rows.byteOffset, rowBytes, columns.byteOffset, block.byteOffset);
      kernel.blendColumns(
        columns.byteOffset,
        channelCount,
        columnEntries.byteOffset,
        entryBytes,
        output.byteOffset,
        format.width,
        format.channelCount,
      );
      return output;
    },
    restoreRows({ byteOffset }, restoredRowBytes) {
      kernel.transposeColumns(byteOffset, restoredRowBytes, rows.byteOffset, block.byteOffset);
      return rows.subarray(0, STRIP_ROW_COUNT * restoredRowBytes);
    },
  };
}

/** Copies `bytes` to `offset`, without those that lie past the end of `target`. */
function copyClipped(bytes: Uint8Array, target: Uint8Array, offset: number): void {
  target.set(bytes.subarray(0, target.length - offset), offset);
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
export function scaleFrame(
  displayFrame: Frame,
  { width, height, channelCount }: FrameFormat,
): Frame {
  const rowBytes = width * channelCount;
  const pixels = new Uint8Array(height * rowBytes);
  const { resampleStrip, restoreRows } = createStripResampler(displayFrame, {
    width,
    height,
    channelCount,
  });
  for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
    copyClipped(restoreRows(resampleStrip(top), rowBytes), pixels, top * rowBytes);
  }
  return { width, height, channelCount, pixels };
}

/** Green takes the rounding error of each row, so that grey stays grey. */
function createYuvMatrix(gain: number): Int16Array {
  const scaleFactor = (factor: number): number => Math.round(factor * gain * WEIGHT_SUM);
  return new Int16Array(
    YUV_MATRIX.flatMap(([red, green, blue]) => [
      scaleFactor(red),
      scaleFactor(red + green + blue) - scaleFactor(red) - scaleFactor(blue),
      scaleFactor(blue),
    ]),
  );
}

/**
 * Scales like `scaleFrame`, multiplies by `gain` and converts to planar limited-range
 * BT.709 YUV 4:2:0. `width` and `height` must be even. The result lies in scratch memory, so the
 * next `reserveScratch` invalidates it.
 */
export function convertToYuv420(
  displayFrame: Frame,
  { width, height }: FrameSize,
  gain: number,
): Uint8Array {
  const matrix = createYuvMatrix(gain);
  const lumaBytes = width * height;
  const stripBytes = width * STRIP_ROW_COUNT;
  const { extraRegions, resampleStrip, restoreRows } = createStripResampler(
    displayFrame,
    { width, height, channelCount: 3 },
    matrix.byteLength,
    stripBytes,
    stripBytes / 2,
    lumaBytes * 1.5,
  );
  const [factors, lumaColumns, chromaColumns, planes] = extraRegions;
  factors.set(new Uint8Array(matrix.buffer));
  const luma = planes.subarray(0, lumaBytes);
  const blueChroma = planes.subarray(lumaBytes, lumaBytes * 1.25);
  const redChroma = planes.subarray(lumaBytes * 1.25);
  for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
    kernel.convertColumnsToYuv(
      resampleStrip(top).byteOffset,
      width,
      Math.min(255, Math.ceil(255 / gain)),
      factors.byteOffset,
      lumaColumns.byteOffset,
      chromaColumns.byteOffset,
    );
    copyClipped(restoreRows(lumaColumns, width), luma, top * width);
    const chromaRows = restoreRows(chromaColumns, width / 2);
    copyClipped(chromaRows.subarray(0, stripBytes / 4), blueChroma, (top * width) / 4);
    copyClipped(chromaRows.subarray(stripBytes / 4), redChroma, (top * width) / 4);
  }
  return planes;
}
