import {
  clampValue,
  convertEquatorialToVector,
  convertHorizontalToEnu,
  createSkyTransform,
  DEGREES_PER_RADIAN,
  getBodyBrightness,
  getBodyDirection,
  getCatalogStars,
  getDotProduct,
  SOLAR_SYSTEM_BODIES,
  type SolarSystemBody,
  type TimeInterval,
  type Vector3,
} from '@nightdome/astronomy';
import { DAY_MS } from '@nightdome/contracts';
import { convertMagnitudeToFlux, createColor } from '../radiometry.ts';
import { createRandom } from '../random.ts';
import type { Color, SkyAppearance, SkySettings } from '../types.ts';
import { GALACTIC_POLE_J2000 } from './milky-way.ts';

/** Random stars between the catalog's limit and magnitude 7, at about the real density. */
const FIELD_STAR_COUNT = 10_000;
/** The glow of a fainter star is invisible and only costs time. */
const MIN_GLOW_FLUX = convertMagnitudeToFlux(6);
const SKY_ROTATION_RAD_PER_MS = (2 * Math.PI) / DAY_MS;
const BODY_COLOR_INDICES: Record<SolarSystemBody, number> = {
  Sun: 0.65,
  Moon: 0.7,
  Mercury: 0.93,
  Venus: 0.7,
  Mars: 1.4,
  Jupiter: 0.8,
  Saturn: 1.04,
};

/** Light from one true direction, as its mean flux over the exposure. */
export interface PointSample {
  trueEnu: Vector3;
  flux: number;
  color: Color;
  isBelowCloud?: boolean;
  hasGlow?: boolean;
}

interface Star {
  directionJ2000: Vector3;
  flux: number;
  color: Color;
}

const starsByAppearance = new Map<SkyAppearance, Star[]>();

/** White balance is set for sunlight, whose B−V `colorIndex` is 0.65. */
function getStarColor(colorIndex: number): Color {
  const excess = clampValue(colorIndex, -0.3, 1.9) - 0.65;
  return createColor(Math.exp(0.36 * excess), 1, Math.exp(-0.62 * excess));
}

function createFieldStars(): Star[] {
  const random = createRandom('field-stars');
  const fieldStars: Star[] = [];
  while (fieldStars.length < FIELD_STAR_COUNT) {
    const decDeg = Math.asin(2 * random() - 1) * DEGREES_PER_RADIAN;
    const directionJ2000 = convertEquatorialToVector({ raDeg: 360 * random(), decDeg });
    const sineGalacticLatitude = Math.abs(getDotProduct(directionJ2000, GALACTIC_POLE_J2000));
    if (random() > 0.3 + 0.7 * Math.exp(-4 * sineGalacticLatitude)) continue;
    const flux = convertMagnitudeToFlux(6 + Math.sqrt(random()));
    fieldStars.push({ directionJ2000, flux, color: getStarColor(1.3 * random()) });
  }
  return fieldStars;
}

function saturateStar(star: Star, { starSaturation }: SkyAppearance): Star {
  const [red, green, blue] = star.color.map((value) => value ** starSaturation);
  return { ...star, color: createColor(red, green, blue) };
}

/** All stars, brightest first. */
function createStars(appearance: SkyAppearance): Star[] {
  return getCatalogStars()
    .map(({ directionJ2000, magnitude, colorIndex }) => ({
      directionJ2000,
      flux: convertMagnitudeToFlux(magnitude),
      color: getStarColor(colorIndex),
    }))
    .concat(createFieldStars())
    .map((star) => saturateStar(star, appearance))
    .sort((a, b) => b.flux - a.flux);
}

/** Stars above the horizon and above `minFlux`, sampled once per pixel of diurnal motion. */
export function sampleStars(
  { site, lens, appearance }: SkySettings,
  { startMs, endMs }: TimeInterval,
  minFlux: number,
): PointSample[] {
  const stars = starsByAppearance.get(appearance) ?? createStars(appearance);
  starsByAppearance.set(appearance, stars);
  const stepCount = Math.max(
    1,
    Math.ceil((endMs - startMs) * SKY_ROTATION_RAD_PER_MS * lens.focalPx),
  );
  const samples: PointSample[] = [];
  for (let step = 0; step < stepCount; step++) {
    const timeMs = startMs + ((step + 0.5) / stepCount) * (endMs - startMs);
    const transform = createSkyTransform(site, timeMs);
    const [x, y, z] = transform.convertTrueEnuToJ2000([0, 0, 1]);
    for (const { directionJ2000, flux, color } of stars) {
      if (flux < minFlux) break;
      if (directionJ2000[0] * x + directionJ2000[1] * y + directionJ2000[2] * z < 0) continue;
      const trueEnu = transform.convertJ2000ToTrueEnu(directionJ2000);
      samples.push({ trueEnu, flux: flux / stepCount, color, hasGlow: flux > MIN_GLOW_FLUX });
    }
  }
  return samples;
}

export function sampleSolarSystem({ site, hasMoon }: SkySettings, timeMs: number): PointSample[] {
  return SOLAR_SYSTEM_BODIES.flatMap((body) => {
    if (body === 'Moon' && !hasMoon) return [];
    const trueEnu = convertHorizontalToEnu(getBodyDirection(body, site, timeMs));
    if (trueEnu[2] < 0) return [];
    const flux = convertMagnitudeToFlux(getBodyBrightness(body, timeMs).magnitude);
    return [{ trueEnu, flux, color: getStarColor(BODY_COLOR_INDICES[body]), hasGlow: true }];
  });
}
