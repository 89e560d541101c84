import { getYuvSampleCount, type Frame, type YuvImage } from '@nightdome/imaging';

/** Converts an 8-bit RGB frame of even size to full-range BT.601, as a camera's processor does. */
export function convertFrameToYuv({ width, height, channelCount, pixels }: Frame): YuvImage {
  if (channelCount !== 3 || !(pixels instanceof Uint8Array)) {
    throw new TypeError('A subframe must be 8-bit RGB');
  }
  const samples = new Uint8ClampedArray(getYuvSampleCount(width, height));
  let blueIndex = width * height;
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2, blueIndex++) {
      let blueSum = 0;
      let redSum = 0;
      for (let corner = 0; corner < 4; corner++) {
        const index = (y + (corner >> 1)) * width + x + (corner & 1);
        const red = pixels[index * 3];
        const blue = pixels[index * 3 + 2];
        const luma = 0.299 * red + 0.587 * pixels[index * 3 + 1] + 0.114 * blue;
        samples[index] = luma;
        blueSum += blue - luma;
        redSum += red - luma;
      }
      samples[blueIndex] = 128 + blueSum / (4 * 1.772);
      samples[blueIndex + (width * height) / 4] = 128 + redSum / (4 * 1.402);
    }
  }
  return { width, height, samples: new Uint8Array(samples.buffer) };
}
