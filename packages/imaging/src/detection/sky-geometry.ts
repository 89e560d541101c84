import {
  createLensProjection,
  DEGREES_PER_RADIAN,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import type { FrameContext } from '../analysis/frame-context.ts';
import { convertPlaneToFramePx } from '../luminance/luminance-plane.ts';

const NADIR: Vector3 = [0, 0, -1];

/** Relates pixels to the sky through the calibrated lens or, without one, the approximate lens. */
export interface SkyGeometry {
  planePxPerDeg: number;
  convertPlaneToFrame(planePoint: PixelPoint): PixelPoint;
  /** Apparent direction; the nadir beyond the reach of the lens. */
  getDirection(framePoint: PixelPoint): Vector3;
  getAltitudeDeg(framePoint: PixelPoint): number;
}

export function createSkyGeometry({ approximateLens, plane }: FrameContext): SkyGeometry {
  const projection = createLensProjection(approximateLens);
  const getDirection = (point: PixelPoint): Vector3 => projection.unprojectPixel(point) ?? NADIR;
  return {
    planePxPerDeg: (approximateLens.focalPx * RADIANS_PER_DEGREE) / plane.binFactor,
    convertPlaneToFrame: ({ x, y }) => ({
      x: convertPlaneToFramePx(plane, x),
      y: convertPlaneToFramePx(plane, y),
    }),
    getDirection,
    getAltitudeDeg: (point) => Math.asin(Math.min(1, getDirection(point)[2])) * DEGREES_PER_RADIAN,
  };
}
