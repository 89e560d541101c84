import { ascending, mean } from 'd3-array';

/** With the frame itself this is an even count, so alternating exposures cancel. */
export const DEFLICKER_NEIGHBOR_COUNT = 11;
/** A larger change is an event in the sky, not an exposure step. */
const MAX_CORRECTION = 2;
/** Keeps the ratio of two nearly black frames finite. */
const LEVEL_OFFSET = 1;

/**
 * The factor that brings `skyLevel` to the moving geometric mean of itself and `neighborLevels`,
 * which turns an exposure step into a ramp. The extremes are trimmed, so a flash has no after-effect.
 */
export function getDeflickerGain(skyLevel: number, neighborLevels: number[]): number {
  const logRatios = [skyLevel, ...neighborLevels]
    .map((level) => Math.log((level + LEVEL_OFFSET) / (skyLevel + LEVEL_OFFSET)))
    .sort(ascending);
  const gain = Math.exp(mean(logRatios.slice(1, -1)) ?? 0);
  return Math.min(MAX_CORRECTION, Math.max(1 / MAX_CORRECTION, gain));
}
