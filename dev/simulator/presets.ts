import { createIdealLens } from '@nightdome/astronomy';
import type { LensModel, Site } from '@nightdome/contracts';

export const DARK_SITE: Site = { lat: 47.1, lon: 13.6, elevationM: 1200 };
/** Local midnight at `DARK_SITE`, with the Moon below the horizon from dusk to dawn. */
export const DARK_NIGHT_MS = Date.parse('2026-01-17T23:00:00Z');

/** A typical fisheye: slightly compressed towards the horizon, with the whole sky in the frame. */
export function createFisheyeLens(
  width: number,
  height: number,
  overrides: Partial<LensModel> = {},
): LensModel {
  const idealLens = createIdealLens(width, height);
  return { ...idealLens, focalPx: 1.05 * idealLens.focalPx, radialTerms: [-0.03], ...overrides };
}
