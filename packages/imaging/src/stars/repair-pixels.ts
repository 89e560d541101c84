import type { PixelPoint } from '@nightdome/contracts';
import type { Frame } from '../frames/frame.ts';

/** Demosaicing and compression spread a hot pixel to its neighbours. */
const PATCH_RADIUS_PX = 1;

/** Replaces a patch at each of `points` with the median of four pixels just outside it. */
export function repairPixels(
  { width, height, channelCount, pixels }: Frame,
  points: PixelPoint[],
): void {
  const reach = PATCH_RADIUS_PX + 1;
  const stride = width * channelCount;
  const neighborOffsets = [-stride, -channelCount, channelCount, stride].map(
    (step) => reach * step,
  );
  for (const point of points) {
    const x = Math.round(point.x);
    const y = Math.round(point.y);
    if (x < reach || y < reach || x >= width - reach || y >= height - reach) continue;
    for (let channel = 0; channel < channelCount; channel++) {
      const center = y * stride + x * channelCount + channel;
      const [a, b, c, d] = neighborOffsets.map((offset) => pixels[center + offset]);
      const median = (a + b + c + d - Math.min(a, b, c, d) - Math.max(a, b, c, d)) / 2;
      for (let row = -PATCH_RADIUS_PX; row <= PATCH_RADIUS_PX; row++) {
        for (let column = -PATCH_RADIUS_PX; column <= PATCH_RADIUS_PX; column++) {
          pixels[center + row * stride + column * channelCount] = median;
        }
      }
    }
  }
}
