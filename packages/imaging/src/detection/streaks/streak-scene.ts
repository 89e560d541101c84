import type { FrameContext } from '../../analysis/frame-context.ts';
import type { PeakStack } from '../../frames/frame.ts';
import { createLuminancePlane } from '../../luminance/luminance-plane.ts';
import { getMedian } from '../series.ts';
import type { SkyGeometry } from '../sky-geometry.ts';
import { createStreakImage, type StreakImage } from './streak-image.ts';

/** The image of a frame, or of the per-pixel maximum of a stack, with what is known of its sky. */
export interface StreakScene extends StreakImage {
  context: FrameContext;
  geometry: SkyGeometry;
  /** Null unless the frame has several subframes. */
  stack: PeakStack | null;
  hasAurora: boolean;
}

export function createStreakScene(
  context: FrameContext,
  geometry: SkyGeometry,
  hasAurora: boolean,
): StreakScene {
  const { input, stars, skyMask } = context;
  const plane = input.peakStack ? createLuminancePlane(input.peakStack.maximum) : context.plane;
  const is8Bit = input.frame.pixels.BYTES_PER_ELEMENT === 1;
  const starFwhmPx = getMedian(stars.map(({ fwhmPx }) => fwhmPx)) / plane.binFactor;
  return {
    ...createStreakImage({ plane, geometry, skyMask, is8Bit, starFwhmPx }),
    context,
    geometry,
    stack: input.peakStack && input.peakStack.subframeStartsMs.length > 1 ? input.peakStack : null,
    hasAurora,
  };
}
