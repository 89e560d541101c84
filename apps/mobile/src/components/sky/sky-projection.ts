import {
  createLensProjection,
  DEGREES_PER_RADIAN,
  getCameraAxes,
  getDotProduct,
  getRadialScalePxPerRad,
  type PinholeCamera,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';
import { range } from 'd3-array';
import type { ElementSize } from '../../hooks/useElementSize.ts';
import { IDENTITY_TRANSFORM, type ZoomTransform } from '../zoom/zoom-transform.ts';

/** Maps the sky to a viewport, in points. The sky layers draw through any such projection. */
export interface SkyProjection extends ElementSize {
  /** The typical scale, which sets the level of detail. */
  pointsPerDeg: number;
  /** A compass point is written at the first of these altitudes that lies in the viewport. */
  compassAltitudesDeg: number[];
  /** Null where the projection is undefined. The result may lie outside the viewport. */
  projectDirection(apparentEnu: Vector3): PixelPoint | null;
}

export interface ChartProjection extends SkyProjection {
  zenith: PixelPoint;
  horizonRadius: number;
  projectDirection(apparentEnu: Vector3): PixelPoint;
}

/** Width of the ring outside the horizon that holds the compass points. */
const COMPASS_RING_PT = 22;
/** A smaller chart has its compass points inside the horizon. */
const MIN_RINGED_SIZE_PT = 200;
/** A sensor that crops the image circle shows a compass point higher up. */
const IMAGE_COMPASS_ALTITUDES_DEG = range(6, 80, 2);

/** Stereographic, which preserves the constellations' shapes. North is up and east is left. */
export function createChartProjection(
  { width, height }: ElementSize,
  { scale, x, y }: ZoomTransform = IDENTITY_TRANSFORM,
): ChartProjection {
  const size = Math.min(width, height);
  const hasRing = size >= MIN_RINGED_SIZE_PT;
  const horizonRadius = (size * scale) / 2 - (hasRing ? COMPASS_RING_PT : 1);
  const compassRadius = horizonRadius + ((hasRing ? 1 : -1) * COMPASS_RING_PT) / 2;
  const zenith = { x: width / 2 + x, y: height / 2 + y };
  return {
    width,
    height,
    zenith,
    horizonRadius,
    pointsPerDeg: horizonRadius / 90,
    compassAltitudesDeg: [90 - 2 * Math.atan(compassRadius / horizonRadius) * DEGREES_PER_RADIAN],
    projectDirection(apparentEnu) {
      const factor = horizonRadius / (1 + apparentEnu[2]);
      return { x: zenith.x - apparentEnu[0] * factor, y: zenith.y - apparentEnu[1] * factor };
    },
  };
}

/** The projection of a camera's image that is displayed `width` points wide. */
export function createImageProjection(lens: LensModel, width: number): SkyProjection {
  const pointsPerPx = width / lens.width;
  const { projectDirection } = createLensProjection(lens);
  const opticalAxis = getCameraAxes(lens)[2];
  // Beyond its maximum, the radial polynomial folds unseen directions back into the image.
  const maxAngleRad = range(0, Math.PI, RADIANS_PER_DEGREE).find(
    (angleRad) => getRadialScalePxPerRad(lens, angleRad) <= 0,
  );
  const minCosine = Math.cos(maxAngleRad ?? Math.PI);
  return {
    width,
    height: lens.height * pointsPerPx,
    pointsPerDeg: lens.focalPx * RADIANS_PER_DEGREE * pointsPerPx,
    compassAltitudesDeg: IMAGE_COMPASS_ALTITUDES_DEG,
    projectDirection(apparentEnu) {
      if (getDotProduct(opticalAxis, apparentEnu) < minCosine) return null;
      const { x, y } = projectDirection(apparentEnu);
      // Lens coordinates refer to pixel centres.
      return { x: (x + 0.5) * pointsPerPx, y: (y + 0.5) * pointsPerPx };
    },
  };
}

export function createPreviewProjection(
  { focalLength, projectDirection }: PinholeCamera,
  size: ElementSize,
): SkyProjection {
  return {
    ...size,
    pointsPerDeg: focalLength * RADIANS_PER_DEGREE,
    compassAltitudesDeg: [-1.5],
    projectDirection,
  };
}

export function isInViewport(
  { x, y }: PixelPoint,
  { width, height }: ElementSize,
  insetPt = 0,
): boolean {
  return x >= insetPt && y >= insetPt && x <= width - insetPt && y <= height - insetPt;
}

/** The `objects` that lie in the viewport, with their positions. */
export function projectObjects<Item extends { direction: Vector3 }>(
  objects: readonly Item[],
  projection: SkyProjection,
): (PixelPoint & { object: Item })[] {
  const projected = [];
  for (const object of objects) {
    const point = projection.projectDirection(object.direction);
    if (point && isInViewport(point, projection))
      projected.push({ x: point.x, y: point.y, object });
  }
  return projected;
}
