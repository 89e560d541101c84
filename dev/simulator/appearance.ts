import { createColor } from './radiometry.ts';
import type { SkyAppearance } from './types.ts';

export const NATURAL_APPEARANCE: SkyAppearance = {
  zenithColor: createColor(0.68, 0.98, 1.85),
  zenithTownLightColor: createColor(0.92, 0.98, 1.35),
  airglowColor: createColor(0.72, 1.08, 1.05),
  townGlowColor: createColor(1.28, 0.97, 0.7),
  townLitCloudColor: createColor(1.28, 0.97, 0.7),
  townDomeFactor: 5,
  milkyWayColor: createColor(1.12, 0.98, 0.95),
  milkyWayBrightness: 21.1,
  milkyWayContrast: 1,
  glowFraction: 0,
  starSaturation: 1,
};

/** Resembles a processed photograph taken through a diffusion filter. Not for accuracy measurements. */
export const VIVID_APPEARANCE: SkyAppearance = {
  zenithColor: createColor(0.42, 0.9, 3.9),
  zenithTownLightColor: createColor(0.5, 0.9, 3.4),
  airglowColor: createColor(0.22, 1.12, 2.3),
  townGlowColor: createColor(2.1, 0.86, 0.22),
  townLitCloudColor: createColor(1.15, 0.92, 1.5),
  townDomeFactor: 36,
  milkyWayColor: createColor(1.12, 0.96, 1.15),
  milkyWayBrightness: 20,
  milkyWayContrast: 1.7,
  glowFraction: 0.8,
  starSaturation: 1.7,
};
