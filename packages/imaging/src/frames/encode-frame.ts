import sharp from 'sharp';
import type { Frame } from './frame.ts';

export const THUMBNAIL_SIZE_PX = 320;

/** An 8-bit frame that looks right on a screen. A 16-bit frame is stretched between percentiles. */
export function createDisplayFrame(frame: Frame): Frame {
  if (frame.pixels instanceof Uint8Array) return frame;
  const samples = frame.pixels.filter((_value, index) => index % 101 === 0).sort();
  const blackLevel = samples[Math.floor(samples.length * 0.02)];
  const range = Math.max(1, 2 * (samples[Math.floor(samples.length * 0.98)] - blackLevel));
  const stretched = Uint8ClampedArray.from(frame.pixels, (v) => ((v - blackLevel) * 255) / range);
  return { ...frame, pixels: new Uint8Array(stretched.buffer) };
}

/** Encodes the 8-bit `displayFrame` as a JPEG without metadata, reduced to fit `maxSizePx`. */
export function encodeJpeg(displayFrame: Frame, maxSizePx?: number): Promise<Buffer> {
  const { width, height, channelCount, pixels } = displayFrame;
  return sharp(pixels, { raw: { width, height, channels: channelCount } })
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer();
}
