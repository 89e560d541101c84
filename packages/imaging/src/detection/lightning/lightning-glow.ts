import { getSeparationDeg, type TimeInterval } from '@nightdome/astronomy';
import type { Detection } from '@nightdome/contracts';
import { getCellCenter } from '../color-grid.ts';
import { getCropBox } from '../crop.ts';
import { createDetection } from '../detection-record.ts';
import type { DiffuseScene } from '../diffuse-scene.ts';
import type { Glow } from './glow.ts';

/** A flash, with all its return strokes, rarely lasts longer. */
export const MAX_FLASH_DURATION_MS = 2000;
/** Lightning is white or blue, though distance reddens it; most lamps are warmer than this. */
const MIN_BLUE_RATIO = 0.7;
/** Only aurora and fireballs add light that is this much greener than it is red or blue. */
const MAX_GREEN_RATIO = 1.3;
/** Gaps in the cloud make the sky flicker this far from the Sun or the Moon. */
const MIN_BODY_DISTANCE_DEG = 20;
const FULL_CONFIDENCE_GAIN = 0.5;

/** Whether lightning explains `glow` best. Its colour matters unless it `isBrief`. */
export function isLightningGlow(
  { context, geometry, grid }: DiffuseScene,
  glow: Glow,
  isBrief: boolean,
): boolean {
  const peakDirection = geometry.getDirection(getCellCenter(grid, glow.peakCell));
  const peakAltitudeDeg = geometry.getAltitudeDeg(getCellCenter(grid, glow.peakCell));
  const isNearBody = [context.sun, context.moon].some((body) => {
    if (body === null || body.altitudeDeg < 0) return false;
    const distanceDeg = body.pixel
      ? getSeparationDeg(geometry.getDirection(body.pixel), peakDirection)
      : Math.abs(body.altitudeDeg - peakAltitudeDeg);
    return distanceDeg < MIN_BODY_DISTANCE_DEG;
  });
  return (
    !isNearBody &&
    glow.greenRatio <= MAX_GREEN_RATIO &&
    (isBrief || glow.blueRatio >= MIN_BLUE_RATIO)
  );
}

export function createLightningDetection(
  { context: { input }, grid }: DiffuseScene,
  { cells, gain }: Glow,
  interval: TimeInterval | null,
): Detection {
  const confidence = 0.5 + 0.45 * Math.min(1, gain / FULL_CONFIDENCE_GAIN);
  const cropBox = getCropBox(
    input.frame,
    cells.map((cell) => getCellCenter(grid, cell)),
  );
  return createDetection(input, { type: 'lightning', confidence }, interval, cropBox);
}
