import { MAX_IMAGE_PIXELS } from '@nightdome/contracts';
import sharp from 'sharp';
import type { Frame } from './frame.ts';

// Frames are decoded once and processed in parallel by worker threads, not by libvips.
sharp.cache(false);
sharp.concurrency(1);

/** libjpeg warnings about padding and unused header fields, which some cameras always cause. */
const HARMLESS_WARNING_PATTERN = /extraneous bytes before marker|Invalid SOS parameters/;

async function decodePixels(input: Buffer | string, failOn: 'warning' | 'error'): Promise<Frame> {
  const image = sharp(input, { limitInputPixels: MAX_IMAGE_PIXELS, ignoreIcc: true, failOn });
  const { depth, channels } = await image.metadata();
  const isDeep = depth === 'ushort';
  const channelCount = channels < 3 ? 1 : 3;
  const [greySpace, colorSpace] = isDeep ? ['grey16', 'rgb16'] : ['b-w', 'srgb'];
  const { data, info } = await image
    .removeAlpha()
    .toColourspace(channelCount === 1 ? greySpace : colorSpace)
    .raw({ depth: isDeep ? 'ushort' : 'uchar' })
    .toUint8Array();
  const pixels = isDeep ? new Uint16Array(data.buffer, data.byteOffset, data.length / 2) : data;
  return { width: info.width, height: info.height, channelCount, pixels };
}

/**
 * Decodes an image at its full bit depth, in stored orientation and without its ICC profile.
 * Rejects when the data is truncated or corrupt. A loop over frames should call `releasePixels`.
 */
export function decodeFrame(input: Buffer | string): Promise<Frame> {
  return decodePixels(input, 'warning').catch((error: Error) => {
    if (!HARMLESS_WARNING_PATTERN.test(error.message)) throw error;
    return decodePixels(input, 'error');
  });
}
