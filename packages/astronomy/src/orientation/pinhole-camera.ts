import type { PixelPoint } from '@nightdome/contracts';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../math/angles.ts';
import { getDotProduct, type Vector3 } from '../math/vectors.ts';
import {
  applyQuaternion,
  createRotation,
  multiplyQuaternions,
  type Quaternion,
} from './quaternion.ts';

/** A rear camera's picture, which is scaled to cover the viewport. */
export interface PreviewGeometry {
  /** Along the picture's longer side. */
  fieldOfViewDeg: number;
  /** The picture's longer side divided by its shorter side. */
  aspectRatio: number;
  /** Counter-clockwise rotation of the device from its natural pose, as the interface follows it. */
  screenRotationDeg: number;
}

export interface PinholeCamera {
  /** The optical axis in east, north, up. */
  forward: Vector3;
  /** In the viewport's unit. */
  focalLength: number;
  /** Null for a direction beside or behind the camera. */
  projectDirection(apparentEnu: Vector3): PixelPoint | null;
}

/** The usual main camera of a phone: a 4:3 sensor behind a lens equivalent to 26 mm. */
export const DEFAULT_PREVIEW_GEOMETRY: PreviewGeometry = {
  fieldOfViewDeg: 67,
  aspectRatio: 4 / 3,
  screenRotationDeg: 0,
};

/** Cosine of 84°; further from the axis, projected coordinates grow without bound. */
const MIN_DEPTH = 0.1;
/** The longer side of a 4:3 sensor divided by its diagonal. */
const LONG_SIDE_FRACTION = 0.8;

/** Converts the field of view across a 4:3 sensor's diagonal to that along its longer side. */
export function convertDiagonalFieldOfView(diagonalDeg: number): number {
  const halfDiagonal = Math.tan((diagonalDeg * RADIANS_PER_DEGREE) / 2);
  return 2 * Math.atan(halfDiagonal * LONG_SIDE_FRACTION) * DEGREES_PER_RADIAN;
}

/** `orientation` rotates the device's frame to east, true north, up. */
export function createPinholeCamera(
  orientation: Quaternion,
  { fieldOfViewDeg, aspectRatio, screenRotationDeg }: PreviewGeometry,
  { width, height }: { width: number; height: number },
): PinholeCamera {
  const screen = multiplyQuaternions(orientation, createRotation([0, 0, 1], -screenRotationDeg));
  const right = applyQuaternion(screen, [1, 0, 0]);
  const down = applyQuaternion(screen, [0, -1, 0]);
  const forward = applyQuaternion(screen, [0, 0, -1]);
  const pictureLength = Math.max(width, height, Math.min(width, height) * aspectRatio);
  const focalLength = pictureLength / 2 / Math.tan((fieldOfViewDeg * RADIANS_PER_DEGREE) / 2);
  return {
    forward,
    focalLength,
    projectDirection(apparentEnu) {
      const depth = getDotProduct(forward, apparentEnu);
      if (depth < MIN_DEPTH) return null;
      return {
        x: width / 2 + (focalLength * getDotProduct(right, apparentEnu)) / depth,
        y: height / 2 + (focalLength * getDotProduct(down, apparentEnu)) / depth,
      };
    },
  };
}
