import type { PixelPoint } from '@nightdome/contracts';
import {
  type LuminancePlane,
  PLANE_UNITS_PER_8_BIT_LEVEL,
} from '../../luminance/luminance-plane.ts';
import { extractRegions } from '../connected-regions.ts';

/** Below full scale, because compression and white balance lower a clipped area. */
export const SATURATION_LEVEL = 236 * PLANE_UNITS_PER_8_BIT_LEVEL;
/** The ridge map finds what is thinner than two samples. */
const SAMPLE_STEP_PX = 3;
const MIN_SAMPLE_COUNT = 10;
const MIN_ELONGATION = 2;

/** The ellipse that fits a saturated area, in plane pixels. */
export interface SaturatedArea extends PixelPoint {
  angleRad: number;
  majorRadiusPx: number;
  isElongated: boolean;
}

/** Finds fireballs, the Moon and lamps, whose flat tops have no ridge. */
export function findSaturatedAreas({ width, height, values }: LuminancePlane): SaturatedArea[] {
  const columnCount = Math.floor(width / SAMPLE_STEP_PX);
  const rowCount = Math.floor(height / SAMPLE_STEP_PX);
  const cells = new Uint8Array(columnCount * rowCount);
  for (let row = 0, cell = 0; row < rowCount; row++) {
    let pixel = row * SAMPLE_STEP_PX * width;
    for (let column = 0; column < columnCount; column++, cell++, pixel += SAMPLE_STEP_PX) {
      if (values[pixel] >= SATURATION_LEVEL) cells[cell] = 1;
    }
  }
  return extractRegions(cells, columnCount)
    .filter((region) => region.length >= MIN_SAMPLE_COUNT)
    .map((region) => fitEllipse(region, columnCount));
}

function fitEllipse(region: readonly number[], columnCount: number): SaturatedArea {
  let [sumX, sumY, sumXx, sumXy, sumYy] = [0, 0, 0, 0, 0];
  for (const cell of region) {
    const x = (cell % columnCount) * SAMPLE_STEP_PX;
    const y = Math.floor(cell / columnCount) * SAMPLE_STEP_PX;
    sumX += x;
    sumY += y;
    sumXx += x * x;
    sumXy += x * y;
    sumYy += y * y;
  }
  const x = sumX / region.length;
  const y = sumY / region.length;
  const varianceX = sumXx / region.length - x * x;
  const varianceY = sumYy / region.length - y * y;
  const covariance = sumXy / region.length - x * y;
  const anisotropy = Math.hypot(varianceX - varianceY, 2 * covariance);
  const majorVariance = (varianceX + varianceY + anisotropy) / 2;
  return {
    x,
    y,
    angleRad: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    majorRadiusPx: 2 * Math.sqrt(majorVariance),
    isElongated: majorVariance >= MIN_ELONGATION ** 2 * (majorVariance - anisotropy),
  };
}
