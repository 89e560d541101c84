import {
  adjustLens,
  createIdealLens,
  createLensProjection,
  getLensRadiusPx,
} from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import { createSkyMask, getCellCenter, type SkyMask } from './sky-mask.ts';

/** The first term of 2 sin(θ / 2), under which equal areas show equal solid angles. */
const EQUISOLID_RADIAL_TERMS = [-1 / 24];

/** Removes the cells below the horizon, which scattered light can make as bright as sky. */
export function clipMaskToHorizon(mask: SkyMask, lens: LensModel): SkyMask {
  const { unprojectPixel } = createLensProjection(lens);
  const cells = mask.cells.map(
    (cell, index) => cell && Number((unprojectPixel(getCellCenter(mask, index))?.[2] ?? 0) > 0),
  );
  return createSkyMask(mask, cells);
}

/** A level fisheye whose horizon is the circle with the centroid and widest spread of `mask`. */
export function createApproximateLens(mask: SkyMask, width: number, height: number): LensModel {
  let count = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  mask.cells.forEach((cell, index) => {
    if (cell === 0) return;
    const { x, y } = getCellCenter(mask, index);
    count++;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
  });
  const lens = adjustLens(createIdealLens(width, height), { radialTerms: EQUISOLID_RADIAL_TERMS });
  if (count < 2) return lens;
  const centerX = sumX / count;
  const centerY = sumY / count;
  const radiusPx =
    2 * Math.sqrt(Math.max(sumXX / count - centerX ** 2, sumYY / count - centerY ** 2));
  const focalPx = (lens.focalPx * radiusPx) / getLensRadiusPx(lens, Math.PI / 2);
  return adjustLens(lens, { centerX, centerY, focalPx });
}
