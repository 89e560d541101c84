import { createLensProjection, createSkyTransform } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import { convertFrameToPlanePx } from '../../luminance/luminance-plane.ts';
import { isStaticRidge, type RidgeMap } from './ridge-map.ts';
import type { StreakScene } from './streak-scene.ts';

export interface TimedRidges {
  ridges: RidgeMap;
  takenAtMs: number | null;
}

/**
 * Whether the ridge along `planePoints` of `source` shows in `target` where the sky's rotation has
 * carried it. False without a lens, a site or either time.
 */
export function isFixedToStars(
  { context: { lens, input }, geometry, plane }: StreakScene,
  planePoints: readonly PixelPoint[],
  source: TimedRidges,
  target: TimedRidges,
): boolean {
  if (!lens || !input.site || !source.takenAtMs || !target.takenAtMs) return false;
  const projection = createLensProjection(lens);
  const sourceSky = createSkyTransform(input.site, source.takenAtMs);
  const targetSky = createSkyTransform(input.site, target.takenAtMs);
  return isStaticRidge(planePoints, source.ridges, target.ridges, (point) => {
    const sourceEnu = geometry.getDirection(geometry.convertPlaneToFrame(point));
    const pixel = projection.projectDirection(
      targetSky.convertJ2000ToApparentEnu(sourceSky.convertApparentEnuToJ2000(sourceEnu)),
    );
    return pixel
      ? { x: convertFrameToPlanePx(plane, pixel.x), y: convertFrameToPlanePx(plane, pixel.y) }
      : point;
  });
}
