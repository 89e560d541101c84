import sharp, { type Sharp } from 'sharp';
import { createStretchTable } from './display-stretch.ts';
import type { Frame } from './frame.ts';
import { fitFrameSize, scaleFrame } from './scale-frame.ts';

export const THUMBNAIL_SIZE_PX = 320;

/** An 8-bit frame that looks right on a screen. A 16-bit frame is stretched. */
export function createDisplayFrame(frame: Frame): Frame {
  const samples = frame.pixels;
  if (samples instanceof Uint8Array) return frame;
  const table = createStretchTable(frame);
  const pixels = new Uint8Array(samples.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = table[samples[index]];
  return { ...frame, pixels };
}

/** Starts a sharp pipeline on the pixels of `frame`. */
export function createFramePipeline({ width, height, channelCount, pixels }: Frame): Sharp {
  return sharp(pixels, { raw: { width, height, channels: channelCount } });
}

/** Encodes the 8-bit `displayFrame` as a JPEG without metadata, reduced to fit `maxSizePx`. */
export function encodeJpeg(displayFrame: Frame, maxSizePx: number = Infinity): Promise<Buffer> {
  const size = fitFrameSize(displayFrame, { width: maxSizePx, height: maxSizePx });
  const isReduced = size.width < displayFrame.width || size.height < displayFrame.height;
  const frame = isReduced ? scaleFrame(displayFrame, { ...displayFrame, ...size }) : displayFrame;
  return createFramePipeline(frame).jpeg({ quality: 88, optimiseCoding: false }).toBuffer();
}
