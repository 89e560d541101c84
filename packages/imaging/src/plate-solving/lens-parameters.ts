import {
  adjustLens,
  applyMatrix,
  DEGREES_PER_RADIAN,
  getCameraAxes,
  getDotProduct,
  getLensRadiusPx,
  getRadialScalePxPerRad,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';

export const PARAMETER_COUNT = 10;
const RADIAL_TERM_COUNT = 3;
const ATTITUDE_FIELDS = ['azimuthOffsetDeg', 'tiltEastDeg', 'tiltNorthDeg'] as const;
const FIRST_ATTITUDE_INDEX = 4;
const FIRST_RADIAL_INDEX = 7;
const ATTITUDE_STEP_DEG = 1e-5;

/** Halfway between the equidistant and the equisolid projection, where most fisheyes lie. */
export const TYPICAL_RADIAL_TERMS = [-0.025, 0, 0];

/** Expected distance on each axis between a star and its prediction by a correct lens. */
export function getPositionSigmaPx(lens: LensModel): number {
  return Math.max(0.08 * RADIANS_PER_DEGREE * lens.focalPx, 0.5);
}

/** Converts a short distance at the scale of the optical axis. */
export function convertPixelsToDegrees(lens: LensModel, distancePx: number): number {
  return (distancePx / lens.focalPx) * DEGREES_PER_RADIAN;
}

export function packLens(lens: LensModel): number[] {
  const attitude = ATTITUDE_FIELDS.map((field) => lens[field]);
  return [
    lens.centerX,
    lens.centerY,
    lens.focalPx,
    lens.aspectRatio,
    ...attitude,
    ...lens.radialTerms,
  ];
}

export function unpackLens(lens: LensModel, parameters: number[]): LensModel {
  const [centerX, centerY, focalPx, aspectRatio, azimuthOffsetDeg, tiltEastDeg, tiltNorthDeg] =
    parameters;
  const radialTerms = parameters.slice(FIRST_RADIAL_INDEX);
  return adjustLens(lens, {
    centerX,
    centerY,
    focalPx,
    radialTerms,
    aspectRatio,
    azimuthOffsetDeg,
    tiltEastDeg,
    tiltNorthDeg,
  });
}

/** A lens projection with its derivatives, in the parameter order of `packLens`. */
export interface LinearizedLens {
  /** Overwritten by each call of `projectDirection`. */
  gradientX: Float64Array;
  gradientY: Float64Array;
  projectDirection(apparentEnu: Vector3): PixelPoint;
}

export function linearizeLens(lens: LensModel): LinearizedLens {
  const { focalPx, aspectRatio } = lens;
  const axes = getCameraAxes(lens);
  const steppedAxes = ATTITUDE_FIELDS.map((field) =>
    getCameraAxes(adjustLens(lens, { [field]: lens[field] + ATTITUDE_STEP_DEG })),
  );
  const gradientX = new Float64Array(PARAMETER_COUNT);
  const gradientY = new Float64Array(PARAMETER_COUNT);
  gradientX[0] = 1;
  gradientY[1] = 1;
  const setGradient = (index: number, x: number, y: number): void => {
    gradientX[index] = x;
    gradientY[index] = y * aspectRatio;
  };

  const projectDirection = (apparentEnu: Vector3): PixelPoint => {
    const camera = applyMatrix(axes, apparentEnu);
    const sine = Math.max(Math.sqrt(camera[0] * camera[0] + camera[1] * camera[1]), 1e-9);
    const unitX = camera[0] / sine;
    const unitY = camera[1] / sine;
    const angleRad = Math.atan2(sine, camera[2]);
    const radiusPx = getLensRadiusPx(lens, angleRad);
    const radialScale = getRadialScalePxPerRad(lens, angleRad);

    setGradient(2, (unitX * radiusPx) / focalPx, (unitY * radiusPx) / focalPx);
    gradientY[3] = unitY * radiusPx;
    for (let index = 0; index < steppedAxes.length; index++) {
      const stepped = steppedAxes[index];
      const x = (getDotProduct(stepped[0], apparentEnu) - camera[0]) / ATTITUDE_STEP_DEG;
      const y = (getDotProduct(stepped[1], apparentEnu) - camera[1]) / ATTITUDE_STEP_DEG;
      const z = (getDotProduct(stepped[2], apparentEnu) - camera[2]) / ATTITUDE_STEP_DEG;
      const radial = radialScale * (camera[2] * (unitX * x + unitY * y) - sine * z);
      const tangential = (radiusPx / sine) * (unitX * y - unitY * x);
      setGradient(
        FIRST_ATTITUDE_INDEX + index,
        unitX * radial - unitY * tangential,
        unitY * radial + unitX * tangential,
      );
    }
    let termPx = focalPx * angleRad;
    for (let index = 0; index < RADIAL_TERM_COUNT; index++) {
      termPx *= angleRad * angleRad;
      setGradient(FIRST_RADIAL_INDEX + index, unitX * termPx, unitY * termPx);
    }
    return { x: lens.centerX + unitX * radiusPx, y: lens.centerY + unitY * radiusPx * aspectRatio };
  };
  return { gradientX, gradientY, projectDirection };
}
