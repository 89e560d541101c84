import type { TimeInterval } from '@nightdome/astronomy';
import { NATURAL_APPEARANCE } from './appearance.ts';
import type { SkySettings, SkySimulatorOptions, Transient } from './types.ts';

export function resolveSettings({
  site,
  lens,
  seed = 1,
  skyBrightness = 21.2,
  fwhmPx = 1.48 + Math.min(lens.width, lens.height) / 1500,
  extinctionMag = 0.22,
  vignetting = 0.25,
  noiseScale = 1,
  hotPixelCount = 0,
  hasTrees = true,
  hasMoon = true,
  hasMilkyWay = true,
  appearance = NATURAL_APPEARANCE,
  cloud = { coverPct: 0 },
  transients = [],
}: SkySimulatorOptions): SkySettings {
  const optics = { lens, fwhmPx, vignetting, noiseScale, hotPixelCount };
  const sky = { skyBrightness, extinctionMag, hasMoon, hasMilkyWay, cloud, transients };
  return { site, seed, hasTrees, appearance, ...optics, ...sky };
}

/** The configured transients and `additionalTransients` that overlap `interval`. */
export function findTransients(
  { transients }: SkySettings,
  interval: TimeInterval,
  additionalTransients: readonly Transient[] = [],
): Transient[] {
  const configured = typeof transients === 'function' ? transients(interval) : transients;
  return [...configured, ...additionalTransients].filter(
    ({ startMs, endMs }) => startMs < interval.endMs && endMs > interval.startMs,
  );
}
