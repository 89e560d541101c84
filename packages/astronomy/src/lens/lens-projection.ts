import type { LensModel, PixelPoint } from '@nightdome/contracts';
import { RADIANS_PER_DEGREE } from '../math/angles.ts';
import {
  applyMatrix,
  getDotProduct,
  type Matrix3,
  rotateVector,
  transposeMatrix,
  type Vector3,
} from '../math/vectors.ts';

const MAX_NEWTON_STEP_COUNT = 20;
const ANGLE_TOLERANCE_RAD = 1e-10;

/** Converts between apparent (refracted) unit vectors in east, north, up and full-frame pixels. */
export interface LensProjection {
  /** Meaningful above the horizon; the result may lie outside the frame. */
  projectDirection(apparentEnu: Vector3): PixelPoint;
  /** Null where `point` lies beyond the radius that the lens can reach. */
  unprojectPixel(point: PixelPoint): Vector3 | null;
}

/** Rows are the image's x axis, its y axis and the optical axis, in east, north, up. */
export function getCameraAxes(lens: LensModel): Matrix3 {
  const offsetRad = lens.azimuthOffsetDeg * RADIANS_PER_DEGREE;
  const sine = Math.sin(offsetRad);
  const cosine = Math.cos(offsetRad);
  const handedness = lens.isMirrored ? 1 : -1;
  const tiltDeg = Math.hypot(lens.tiltEastDeg, lens.tiltNorthDeg);
  const tiltAxis: Vector3 =
    tiltDeg === 0 ? [1, 0, 0] : [-lens.tiltNorthDeg / tiltDeg, lens.tiltEastDeg / tiltDeg, 0];
  const applyTilt = (axis: Vector3): Vector3 =>
    rotateVector(axis, tiltAxis, tiltDeg * RADIANS_PER_DEGREE);
  return [
    applyTilt([handedness * cosine, -handedness * sine, 0]),
    applyTilt([-sine, -cosine, 0]),
    applyTilt([0, 0, 1]),
  ];
}

/** Distance from the image centre of a ray at `angleRad` from the optical axis. */
export function getLensRadiusPx({ focalPx, radialTerms }: LensModel, angleRad: number): number {
  let correction = 0;
  for (let index = radialTerms.length - 1; index >= 0; index--) {
    correction = (correction + radialTerms[index]) * angleRad * angleRad;
  }
  return focalPx * angleRad * (1 + correction);
}

/** Derivative of `getLensRadiusPx` with respect to `angleRad`. */
export function getRadialScalePxPerRad(
  { focalPx, radialTerms }: LensModel,
  angleRad: number,
): number {
  let correction = 0;
  for (let index = radialTerms.length - 1; index >= 0; index--) {
    correction = (correction + (2 * index + 3) * radialTerms[index]) * angleRad * angleRad;
  }
  return focalPx * (1 + correction);
}

function findAxisAngleRad(lens: LensModel, radiusPx: number): number | null {
  let angleRad = Math.min(radiusPx / lens.focalPx, 1);
  for (let step = 0; step < MAX_NEWTON_STEP_COUNT; step++) {
    const slope = getRadialScalePxPerRad(lens, angleRad);
    if (slope <= 0 || angleRad > Math.PI) return null;
    const correctionRad = (radiusPx - getLensRadiusPx(lens, angleRad)) / slope;
    angleRad += correctionRad;
    if (Math.abs(correctionRad) < ANGLE_TOLERANCE_RAD) return angleRad;
  }
  return null;
}

export function createLensProjection(lens: LensModel): LensProjection {
  const cameraFromEnu = getCameraAxes(lens);
  const enuFromCamera = transposeMatrix(cameraFromEnu);
  return {
    projectDirection(apparentEnu) {
      const x = getDotProduct(cameraFromEnu[0], apparentEnu);
      const y = getDotProduct(cameraFromEnu[1], apparentEnu);
      const sine = Math.sqrt(x * x + y * y);
      const angleRad = Math.atan2(sine, getDotProduct(cameraFromEnu[2], apparentEnu));
      const factor = sine === 0 ? 0 : getLensRadiusPx(lens, angleRad) / sine;
      return { x: lens.centerX + x * factor, y: lens.centerY + y * factor * lens.aspectRatio };
    },
    unprojectPixel(point) {
      const x = point.x - lens.centerX;
      const y = (point.y - lens.centerY) / lens.aspectRatio;
      const radiusPx = Math.sqrt(x * x + y * y);
      const angleRad = findAxisAngleRad(lens, radiusPx);
      if (angleRad === null) return null;
      const factor = radiusPx === 0 ? 0 : Math.sin(angleRad) / radiusPx;
      return applyMatrix(enuFromCamera, [x * factor, y * factor, Math.cos(angleRad)]);
    },
  };
}

/**
 * A copy of `lens` with `changes`. Each object spread has a hidden class of its own, and each new
 * class would make V8 compile all code that projects stars again.
 */
export function adjustLens(lens: LensModel, changes: Partial<LensModel>): LensModel {
  return Object.assign(createIdealLens(lens.width, lens.height), lens, changes);
}

/** A level, north-up equidistant lens whose horizon is the frame's inscribed circle. */
export function createIdealLens(width: number, height: number): LensModel {
  return {
    width,
    height,
    centerX: (width - 1) / 2,
    centerY: (height - 1) / 2,
    focalPx: Math.min(width, height) / Math.PI,
    radialTerms: [],
    aspectRatio: 1,
    azimuthOffsetDeg: 0,
    tiltEastDeg: 0,
    tiltNorthDeg: 0,
    isMirrored: false,
  };
}
