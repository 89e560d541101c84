import type { HorizontalDirection } from '@nightdome/contracts';
import type { Vector3 } from '../math/vectors.ts';
import { convertEnuToHorizontal } from '../sky/directions.ts';
import {
  applyQuaternion,
  createRotation,
  getRotationAngleDeg,
  interpolateQuaternions,
  multiplyQuaternions,
  type Quaternion,
} from './quaternion.ts';

/**
 * The rotation from a device's frame (x right, y to the top edge, z out of the screen) to east,
 * magnetic north, up. The rear camera looks along −z.
 */
export type DeviceOrientation = Quaternion;

/** Intrinsic Z-X'-Y'' angles in degrees, as in the W3C `DeviceOrientationEvent`. */
export interface BrowserAngles {
  alpha: number;
  beta: number;
  gamma: number;
}

const X_AXIS: Vector3 = [1, 0, 0];
const Y_AXIS: Vector3 = [0, 1, 0];
const Z_AXIS: Vector3 = [0, 0, 1];
/** Time constant at rest, long enough to absorb compass noise and hand tremor. */
const SMOOTHING_TIME_MS = 160;
/** A lag of this angle halves the time constant, so a deliberate turn is followed promptly. */
const SMOOTHING_LAG_DEG = 2;
/** Cosine of the tilt (60°) up to which a compass heading is that of the device's top edge. */
const MIN_FACE_UP_COSINE = 0.5;

/** Adds `angleDeg` to the azimuth of each device axis. */
export function offsetHeading(orientation: DeviceOrientation, angleDeg: number): DeviceOrientation {
  return multiplyQuaternions(createRotation(Z_AXIS, -angleDeg), orientation);
}

/** Android's rotation vector refers to east, north, up; Core Motion's attitude to north, west, up. */
export function convertNativeOrientation(
  reading: Quaternion,
  platform: 'android' | 'ios',
): DeviceOrientation {
  return platform === 'ios' ? offsetHeading(reading, -90) : reading;
}

export function convertBrowserOrientation({
  alpha,
  beta,
  gamma,
}: BrowserAngles): DeviceOrientation {
  return [
    createRotation(Z_AXIS, alpha),
    createRotation(X_AXIS, beta),
    createRotation(Y_AXIS, gamma),
  ].reduce(multiplyQuaternions);
}

/**
 * Safari's angles have an arbitrary zero of azimuth and come with a separate compass heading. That
 * heading is ambiguous while the screen faces down, so the last face-up offset is kept.
 */
export function createSafariConverter(): (
  angles: BrowserAngles,
  compassHeadingDeg: number,
) => DeviceOrientation | null {
  let offsetDeg: number | null = null;
  return (angles, compassHeadingDeg) => {
    const relative = convertBrowserOrientation(angles);
    if (applyQuaternion(relative, Z_AXIS)[2] >= MIN_FACE_UP_COSINE) {
      const topEdge = convertEnuToHorizontal(applyQuaternion(relative, Y_AXIS));
      offsetDeg = compassHeadingDeg - topEdge.azimuthDeg;
    }
    return offsetDeg === null ? null : offsetHeading(relative, offsetDeg);
  };
}

/** The orientation of an upright device whose rear camera looks along the given direction. */
export function createAimedOrientation({
  azimuthDeg,
  altitudeDeg,
}: HorizontalDirection): DeviceOrientation {
  return convertBrowserOrientation({ alpha: -azimuthDeg, beta: 90 + altitudeDeg, gamma: 0 });
}

/** One step of an adaptive low-pass filter that moves `current` towards `target`. */
export function smoothOrientation(
  current: DeviceOrientation,
  target: DeviceOrientation,
  elapsedMs: number,
): DeviceOrientation {
  const timeConstantMs =
    SMOOTHING_TIME_MS / (1 + getRotationAngleDeg(current, target) / SMOOTHING_LAG_DEG);
  return interpolateQuaternions(current, target, 1 - Math.exp(-elapsedMs / timeConstantMs));
}
