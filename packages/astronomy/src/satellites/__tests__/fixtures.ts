import { createPassingElements } from '../../../../../dev/orbits/passing-elements.ts';
import { createSatellites } from '../index.ts';

export const SITE = { lat: 47.1, lon: 13.6, elevationM: 1200 };
/** The Sun is 12° below the horizon at `SITE`. */
export const EVENING_MS = Date.parse('2026-01-17T17:00:00Z');
export const MIDNIGHT_MS = Date.parse('2026-01-17T23:00:00Z');

/** A satellite 60° above `SITE`, by default at `EVENING_MS`. */
export function createPassingSatellite({ standardMag = 0, ...options } = {}) {
  const elementSet = createPassingElements({
    site: SITE,
    timeMs: EVENING_MS,
    name: 'Test Station',
    noradId: 1,
    ...options,
  });
  const standardMagnitudes =
    standardMag === null ? [] : [{ noradId: elementSet.NORAD_CAT_ID, standardMag }];
  return createSatellites([{ elementSets: [elementSet], standardMagnitudes }])[0];
}
