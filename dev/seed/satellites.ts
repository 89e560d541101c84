import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  convertSiteToEcef,
  createSatellites,
  createSunEphemeris,
  estimateSatelliteMagnitude,
  getBrightestPossibleMagnitude,
  getShadowClearanceKm,
  parseOrbitFile,
  propagateOrbit,
} from '@nightdome/astronomy';
import { HOUR_MS } from '@nightdome/contracts';
import { sort } from 'd3-array';
import { generateCatalog, getOrbitDirectionEnu, writeCatalog } from '../orbits/index.ts';
import { createMovingSource } from '../simulator/transients.ts';
import type { MovingSource } from '../simulator/types.ts';

/** The typical age of elements at download. */
const SAMPLE_ELEMENTS_AGE_MS = 6 * HOUR_MS;
const RENDERED_SATELLITE_COUNT = 40;

export async function seedOrbitalElements(directory: string, nowMs: number): Promise<void> {
  writeCatalog(directory, generateCatalog(nowMs - SAMPLE_ELEMENTS_AGE_MS));
}

/** Simulator sources for the brightest objects in `directory`, so that their streaks get names. */
export function loadSatelliteSources(directory: string): MovingSource[] {
  const files = readdirSync(directory).map((fileName) =>
    parseOrbitFile(readFileSync(path.join(directory, fileName), 'utf8')),
  );
  const getSunEcef = createSunEphemeris();
  return sort(createSatellites(files), getBrightestPossibleMagnitude)
    .slice(0, RENDERED_SATELLITE_COUNT)
    .map((satellite) =>
      createMovingSource({
        startMs: -Infinity,
        endMs: Infinity,
        getTrueEnu: (timeMs, site) => getOrbitDirectionEnu(satellite.orbit, site, timeMs),
        getMagnitude: (timeMs, site) => {
          const positionEcefKm = propagateOrbit(satellite.orbit, timeMs)?.positionEcefKm;
          const sunEcef = getSunEcef(timeMs);
          return positionEcefKm && getShadowClearanceKm(positionEcefKm, sunEcef) > 0
            ? estimateSatelliteMagnitude(
                satellite,
                positionEcefKm,
                convertSiteToEcef(site),
                sunEcef,
              )
            : Infinity;
        },
      }),
    );
}
