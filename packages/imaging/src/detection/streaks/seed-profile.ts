import type { PixelPoint } from '@nightdome/contracts';
import type { LuminancePlane } from '../../luminance/luminance-plane.ts';
import { samplePlane } from './cross-section.ts';
import type { StreakSeed } from './ridge-map.ts';
import { SATURATION_LEVEL } from './saturated-areas.ts';

const SAMPLE_STEP_PX = 3;
const FLANK_OFFSET_PX = 4;
/** Contrast against the sky further out, divided by that against the flanks. */
const MIN_CONTRAST_GROWTH = 0.75;
const MAX_CONTRAST_GROWTH = 1.5;
/** Half way to its flanks, a sharp trail has lost this share of its contrast. */
const MIN_SHARP_FALLOFF = 0.7;
/** Unevenness of the sky beside a wider seed, as fractions of the seed's contrast. */
const MAX_STEP_RATIO = 0.7;
const MAX_CURVATURE_RATIO = 0.2;

/** Mean level of a short line along `axis`, `offsetPx` to one side of `seed`. */
function measureLevel(
  plane: LuminancePlane,
  seed: PixelPoint,
  axis: PixelPoint,
  offsetPx: number,
): number {
  const x = seed.x - offsetPx * axis.y;
  const y = seed.y + offsetPx * axis.x;
  const stepX = SAMPLE_STEP_PX * axis.x;
  const stepY = SAMPLE_STEP_PX * axis.y;
  return (
    (samplePlane(plane, x - stepX, y - stepY) +
      samplePlane(plane, x, y) +
      samplePlane(plane, x + stepX, y + stepY)) /
    3
  );
}

function measureFlanks(
  plane: LuminancePlane,
  seed: PixelPoint,
  axis: PixelPoint,
  offsetPx: number,
): number {
  return (
    (measureLevel(plane, seed, axis, offsetPx) + measureLevel(plane, seed, axis, -offsetPx)) / 2
  );
}

/** A cheap test before tracing: the crest of a cloud is wide, and the sky beside it uneven. */
export function isBroadSeed(plane: LuminancePlane, seed: StreakSeed): boolean {
  const axis = { x: Math.cos(seed.angleRad), y: Math.sin(seed.angleRad) };
  const centerLevel = measureLevel(plane, seed, axis, 0);
  if (centerLevel >= SATURATION_LEVEL) return false;
  const contrast = centerLevel - measureFlanks(plane, seed, axis, FLANK_OFFSET_PX);
  const skyLevel = measureFlanks(plane, seed, axis, 2 * FLANK_OFFSET_PX);
  if (centerLevel - skyLevel > MAX_CONTRAST_GROWTH * contrast) return true;
  const falloff = centerLevel - measureFlanks(plane, seed, axis, FLANK_OFFSET_PX / 2);
  if (falloff > MIN_SHARP_FALLOFF * contrast || contrast > skyLevel) return false;
  const step = 2 * (measureLevel(plane, seed, axis, 2 * FLANK_OFFSET_PX) - skyLevel);
  const curvature = measureFlanks(plane, seed, axis, 3 * FLANK_OFFSET_PX) - skyLevel;
  return (
    centerLevel - skyLevel < MIN_CONTRAST_GROWTH * contrast ||
    Math.abs(step) > MAX_STEP_RATIO * contrast ||
    Math.abs(curvature) > MAX_CURVATURE_RATIO * contrast
  );
}
