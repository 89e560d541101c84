import {
  addVectors,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type TimeInterval,
} from '@nightdome/astronomy';
import { greatest, sum } from 'd3-array';
import { convertMagnitudeToFlux } from '../radiometry.ts';
import type { MovingSource, SkySettings } from '../types.ts';
import { createIlluminant, type Illuminant } from './illumination.ts';
import type { PointSample } from './stars.ts';

/** Samples this far apart, in units of the FWHM, merge into a line without visible ripple. */
const SAMPLE_SPACING_FWHM = 0.35;

/** Integrates `source` over `exposure`. Steps are aligned to the source, so subframes add up. */
export function sampleTrail(
  { site, lens, fwhmPx }: SkySettings,
  source: MovingSource,
  exposure: TimeInterval,
): PointSample[] {
  const { color, isBelowCloud } = source;
  const samples: PointSample[] = [];
  const endMs = Math.min(source.endMs, exposure.endMs);
  let fromMs = Math.max(source.startMs, exposure.startMs);
  const originMs = Number.isFinite(source.startMs) ? source.startMs : 0;
  let stepIndex = Math.floor((fromMs - originMs) / source.stepMs);
  let fromEnu = normalizeVector(source.getTrueEnu(fromMs, site));
  while (fromMs < endMs) {
    const toMs = Math.min(endMs, originMs + ++stepIndex * source.stepMs);
    const toEnu = normalizeVector(source.getTrueEnu(toMs, site));
    const chord = subtractVectors(toEnu, fromEnu);
    const lengthPx = getVectorLength(chord) * lens.focalPx;
    const sampleCount = Math.max(1, Math.ceil(lengthPx / (SAMPLE_SPACING_FWHM * fwhmPx)));
    const exposureFraction = (toMs - fromMs) / (exposure.endMs - exposure.startMs) / sampleCount;
    const flux =
      convertMagnitudeToFlux(source.getMagnitude((fromMs + toMs) / 2, site)) * exposureFraction;
    for (let index = 0; index < sampleCount && flux > 0; index++) {
      const trueEnu = normalizeVector(
        addVectors(fromEnu, scaleVector(chord, (index + 0.5) / sampleCount)),
      );
      if (trueEnu[2] > 0) samples.push({ trueEnu, flux, color, isBelowCloud });
    }
    fromMs = toMs;
    fromEnu = toEnu;
  }
  return samples;
}

/** Treats each trail as one extended light source around its brightest point. */
export function getTrailIlluminants(
  trails: readonly PointSample[][],
  extinctionMag: number,
): Illuminant[] {
  return trails.flatMap((trail) => {
    const peak = greatest(trail, ({ flux }) => flux);
    if (!peak) return [];
    const totalFlux = sum(trail, ({ flux }) => flux);
    const source = { directionEnu: peak.trueEnu, color: peak.color, radiusDeg: 12 };
    return [createIlluminant(source, totalFlux, extinctionMag)];
  });
}
