import { clampValue } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import type { LuminancePlane } from '../../luminance/luminance-plane.ts';
import { type Curve, getCurvePoint } from './curve.ts';
import { SATURATION_LEVEL } from './saturated-areas.ts';

/** Half width of the aperture around an unsaturated streak; the flanks lie just outside it. */
const APERTURE_RADIUS_PX = 3;
/** The glow around a saturated streak grows with its width. */
const APERTURE_GROWTH = 1.5;
const MAX_SATURATED_RADIUS_PX = 40;
/** A windowed first moment underestimates an offset by about this factor. */
const CENTROID_GAIN = 1.3;

/** The brightness profile across a curve at one position. Levels are in plane units. */
export interface CrossSection {
  positionPx: number;
  leftLevel: number;
  rightLevel: number;
  /** Level on the curve itself. */
  centerLevel: number;
  /** Centre-weighted mean level. */
  coreLevel: number;
  /** Sum over the aperture, above the flanks. */
  flux: number;
  /** Offset of the light's centroid from the curve. */
  centroidPx: number;
  saturatedWidthPx: number;
  apertureRadiusPx: number;
}

/** Bilinear sample; positions outside the plane take the value of its edge. */
export function samplePlane(
  { width, height, values }: LuminancePlane,
  x: number,
  y: number,
): number {
  const clampedX = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const clampedY = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const index = row * width + column;
  const fractionX = clampedX - column;
  const upper = values[index] + fractionX * (values[index + 1] - values[index]);
  const lower =
    values[index + width] + fractionX * (values[index + width + 1] - values[index + width]);
  return upper + (clampedY - row) * (lower - upper);
}

export function getFlankLevel({ leftLevel, rightLevel }: CrossSection): number {
  return (leftLevel + rightLevel) / 2;
}

export function sampleAcross(
  plane: LuminancePlane,
  center: PixelPoint,
  axis: PixelPoint,
  offsetPx: number,
): number {
  return samplePlane(plane, center.x - offsetPx * axis.y, center.y + offsetPx * axis.x);
}

function measureSaturatedRunPx(
  plane: LuminancePlane,
  center: PixelPoint,
  axis: PixelPoint,
  sign: number,
): number {
  let runPx = 0;
  while (
    runPx < MAX_SATURATED_RADIUS_PX &&
    sampleAcross(plane, center, axis, sign * (runPx + 1)) >= SATURATION_LEVEL
  ) {
    runPx++;
  }
  return runPx;
}

function measureCrossSection(
  plane: LuminancePlane,
  curve: Curve,
  positionPx: number,
): CrossSection {
  const { axis } = curve;
  const center = getCurvePoint(curve, positionPx);
  const centerLevel = samplePlane(plane, center.x, center.y);
  const isSaturated = centerLevel >= SATURATION_LEVEL;
  const leftRunPx = isSaturated ? measureSaturatedRunPx(plane, center, axis, -1) : 0;
  const rightRunPx = isSaturated ? measureSaturatedRunPx(plane, center, axis, 1) : 0;
  const radiusPx =
    APERTURE_RADIUS_PX + Math.ceil(APERTURE_GROWTH * Math.max(leftRunPx, rightRunPx));
  const leftLevel =
    (sampleAcross(plane, center, axis, -radiusPx - 1) +
      sampleAcross(plane, center, axis, -radiusPx - 2)) /
    2;
  const rightLevel =
    (sampleAcross(plane, center, axis, radiusPx + 1) +
      sampleAcross(plane, center, axis, radiusPx + 2)) /
    2;
  const flankLevel = (leftLevel + rightLevel) / 2;
  const flankSlope = (rightLevel - leftLevel) / (2 * radiusPx + 3);

  let flux = 0;
  let windowedFlux = 0;
  let moment = 0;
  let coreSum = 0;
  let coreWeightSum = 0;
  for (let offsetPx = -radiusPx; offsetPx <= radiusPx; offsetPx++) {
    const excess = sampleAcross(plane, center, axis, offsetPx) - flankLevel - flankSlope * offsetPx;
    const fraction = offsetPx / (radiusPx + 1);
    const window = (1 - fraction * fraction) * (1 - fraction * fraction);
    const coreWeight = window * window * window;
    flux += excess;
    windowedFlux += window * excess;
    moment += window * excess * offsetPx;
    coreSum += coreWeight * excess;
    coreWeightSum += coreWeight;
  }
  const centroidPx = windowedFlux > 0 ? (CENTROID_GAIN * moment) / windowedFlux : 0;
  return {
    positionPx,
    leftLevel,
    rightLevel,
    centerLevel,
    coreLevel: flankLevel + coreSum / coreWeightSum,
    flux,
    centroidPx: clampValue(centroidPx, 1 - radiusPx, radiusPx - 1),
    saturatedWidthPx: isSaturated ? leftRunPx + rightRunPx + 1 : 0,
    apertureRadiusPx: radiusPx,
  };
}

/** Cross-sections every `stepPx` from `marginPx` before the curve to `marginPx` after it. */
export function measureCrossSections(
  plane: LuminancePlane,
  curve: Curve,
  marginPx = 0,
  stepPx = 1,
): CrossSection[] {
  const sections: CrossSection[] = [];
  const endPx = curve.endPx + marginPx + stepPx / 2;
  for (let positionPx = curve.startPx - marginPx; positionPx < endPx; positionPx += stepPx) {
    sections.push(measureCrossSection(plane, curve, positionPx));
  }
  return sections;
}
