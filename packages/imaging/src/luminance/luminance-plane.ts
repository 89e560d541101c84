import type { Frame } from '../frames/frame.ts';
import { WASM_BASE64 } from '../kernels/generated/luminance.ts';
import { instantiateKernel, reserveScratch } from '../kernels/kernel-runtime.ts';

/** Larger frames oversample their stars, so binning them loses little and bounds the cost. */
const MAX_PLANE_PIXEL_COUNT = 2_200_000;
/** Frame rows converted at a time, few enough to stay in the processor's cache. */
const STRIP_ROW_COUNT = 16;

/** Plane units in one step of an 8-bit sample. */
export const PLANE_UNITS_PER_8_BIT_LEVEL = 256;

/** (R + 2G + B) / 4 on a 16-bit scale, averaged over blocks of `binFactor`² frame pixels. */
export interface LuminancePlane {
  width: number;
  height: number;
  binFactor: number;
  values: Uint16Array;
}

type ConvertPixels = (source: number, target: number, pixelCount: number) => void;

const kernel = instantiateKernel<{
  convertGrey8: ConvertPixels;
  convertRgb8: ConvertPixels;
  convertGrey16: ConvertPixels;
  convertRgb16: ConvertPixels;
  halvePlane(plane: number, width: number, height: number): void;
}>(WASM_BASE64);

function selectConverter({ channelCount, pixels }: Frame): ConvertPixels {
  if (pixels.BYTES_PER_ELEMENT === 1) {
    return channelCount === 1 ? kernel.convertGrey8 : kernel.convertRgb8;
  }
  return channelCount === 1 ? kernel.convertGrey16 : kernel.convertRgb16;
}

export function createLuminancePlane(frame: Frame): LuminancePlane {
  let binFactor = 1;
  while ((frame.width * frame.height) / binFactor ** 2 > MAX_PLANE_PIXEL_COUNT) binFactor *= 2;
  const width = Math.floor(frame.width / binFactor);
  const height = Math.floor(frame.height / binFactor);
  const values = new Uint16Array(width * height);

  const { buffer, byteOffset, BYTES_PER_ELEMENT } = frame.pixels;
  const rowBytes = frame.width * frame.channelCount * BYTES_PER_ELEMENT;
  const [source, strip] = reserveScratch(
    STRIP_ROW_COUNT * rowBytes,
    STRIP_ROW_COUNT * frame.width * 2,
  );
  const convertPixels = selectConverter(frame);
  for (let top = 0; top < height * binFactor; top += STRIP_ROW_COUNT) {
    const rowCount = Math.min(STRIP_ROW_COUNT, height * binFactor - top);
    source.set(new Uint8Array(buffer, byteOffset + top * rowBytes, rowCount * rowBytes));
    convertPixels(source.byteOffset, strip.byteOffset, rowCount * frame.width);
    for (let factor = 1; factor < binFactor; factor *= 2) {
      kernel.halvePlane(strip.byteOffset, Math.floor(frame.width / factor), rowCount / factor);
    }
    values.set(
      new Uint16Array(strip.buffer, strip.byteOffset, (rowCount / binFactor) * width),
      (top / binFactor) * width,
    );
  }
  return { width, height, binFactor, values };
}

/** Converts an x or y coordinate of the plane to the full frame. */
export function convertPlaneToFramePx({ binFactor }: LuminancePlane, planePx: number): number {
  return (planePx + 0.5) * binFactor - 0.5;
}

/** Converts an x or y coordinate of the full frame to the plane. */
export function convertFrameToPlanePx({ binFactor }: LuminancePlane, framePx: number): number {
  return (framePx + 0.5) / binFactor - 0.5;
}
