import { getSunAltitudeDeg, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import { mean, median } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { createDirectionSet, createSkyLattice, type SkySamples } from './direction-set.ts';
import { sampleDiffuseSky } from './layers/diffuse-sky.ts';
import { convertFluxToMagnitude, getLuminance, SENSOR_RESPONSE } from './radiometry.ts';
import { findTransients } from './settings.ts';
import type { SkySettings, SkyTruth } from './types.ts';

const LATTICE = createSkyLattice(1500, Math.sin(15 * RADIANS_PER_DEGREE));
const ZENITH_SAMPLE_COUNT = LATTICE.findIndex(([, , up]) => up < Math.cos(15 * RADIANS_PER_DEGREE));

/** Mean linear signal of a good exposure, by mean mag/arcsec²: days look bright and nights dark. */
const getTargetSignal = scaleLinear([5, 12, 18, 21], [0.32, 0.13, 0.06, 0.026]).clamp(true);

/** Measures the scene on a fixed lattice of directions, independently of the lens. */
export interface SkyMeter {
  getTruth(timeMs: number): SkyTruth;
  /** The exposure that gives a good image at gain 1. */
  getUnityGainExposureMs(timeMs: number): number;
}

function getLuminances({ red, green, blue }: SkySamples): Float32Array {
  return red.map((value, index) => getLuminance(value, green[index], blue[index]));
}

export function createSkyMeter(settings: SkySettings): SkyMeter {
  const directions = createDirectionSet(LATTICE, settings.extinctionMag);

  function sampleSky(timeMs: number): SkySamples {
    const instant = { startMs: timeMs, endMs: timeMs + 1 };
    const auroras = findTransients(settings, instant).filter(({ kind }) => kind === 'aurora');
    return sampleDiffuseSky(settings, directions, instant, auroras);
  }

  return {
    getTruth(timeMs) {
      const samples = sampleSky(timeMs);
      const zenithRadiance = median(getLuminances(samples).subarray(0, ZENITH_SAMPLE_COUNT)) ?? 0;
      const cloudyCount = samples.cloudTransmission.filter((value) => value < 0.5).length;
      return {
        skyBrightness: convertFluxToMagnitude(zenithRadiance),
        starFwhmPx: settings.fwhmPx,
        cloudPct: (100 * cloudyCount) / directions.count,
        sunAltitudeDeg: getSunAltitudeDeg(settings.site, timeMs),
      };
    },
    getUnityGainExposureMs(timeMs) {
      const radiance = mean(getLuminances(sampleSky(timeMs))) ?? 0;
      return getTargetSignal(convertFluxToMagnitude(radiance)) / (radiance * SENSOR_RESPONSE);
    },
  };
}
