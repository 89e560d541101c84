import {
  createLensProjection,
  getDotProduct,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import { least, median, quantile } from 'd3-array';
import type { FrameScene } from '../analysis/frame-scene.ts';
import { getTileIndex } from '../luminance/background-map.ts';
import { linearizeLevel, SATURATION_LEVEL, type ToneCurve } from '../luminance/tone-curve.ts';
import type { SkyStar } from '../plate-solving/sky-stars.ts';
import { getSquaredDistance, isInsideFrame } from '../plate-solving/source-field.ts';
import type { CalibratedSky } from '../plate-solving/track-calibration.ts';

/** The least dimmed stars of a frame show its sensitivity under a clear sky. */
const CLEAR_QUANTILE = 0.75;
/** Brighter stars saturate, so their contrast says nothing about dimming. */
const UNSATURATED_QUANTILE = 0.85;
/** Noise hides a star that clears the detection threshold by less. */
const DETECTION_MARGIN_MAG = 0.6;
/** Both limits widen by this multiple of the scatter between neighbouring stars. */
const SCATTER_ALLOWANCE = 2.5;
const SCATTER_STAR_COUNT = 60;
const MAX_SCATTER_MAG = 0.5;
/** Cloud that dims a star by less counts as haze. */
const MAX_CLEAR_DIMMING_MAG = 1;
/** Any night camera shows these, so even a sky that is veiled evenly has stars to miss. */
const ALWAYS_VISIBLE_MAGNITUDE = 3.3;
const MOON_GLARE_COSINE = Math.cos(15 * RADIANS_PER_DEGREE);

/** A star that the frame would show under a clear sky. */
export interface StarProbe extends PixelPoint {
  direction: Vector3;
  isSeen: boolean;
}

export interface Sensitivity {
  /** The lowest detectable contrast in each background tile. */
  thresholds: Uint16Array;
  toneCurve: ToneCurve;
  /** How much the typical star is dimmed compared with earlier clear frames; 0 if unknown. */
  veilMag: number;
  /** Magnitude after extinction and vignetting. */
  getDimmedMagnitude(star: SkyStar): number;
}

/** Contrasts are 2.5 log₁₀ of linear light, so they add to magnitudes. */
interface StarContrast extends PixelPoint {
  direction: Vector3;
  magnitude: number;
  threshold: number;
  contrast: number | null;
}

function listStarContrasts(
  { plane, background, moonEnu }: FrameScene,
  { calibration: { lens }, stars, matches }: CalibratedSky,
  { thresholds, toneCurve, getDimmedMagnitude }: Sensitivity,
): StarContrast[] {
  const { projectDirection } = createLensProjection(lens);
  const sourceByStar = new Map(matches.map(({ star, source }) => [star, source]));
  const convertContrast = (level: number, contrast: number): number =>
    2.5 *
    Math.log10(linearizeLevel(level + contrast, toneCurve) - linearizeLevel(level, toneCurve));

  const contrasts: StarContrast[] = [];
  for (const star of stars) {
    const direction = star.apparentEnu;
    if (moonEnu && getDotProduct(direction, moonEnu) > MOON_GLARE_COSINE) continue;
    const pixel = projectDirection(direction);
    const tile = getTileIndex(background, pixel.x / plane.binFactor, pixel.y / plane.binFactor);
    const level = background.levels[tile];
    if (!isInsideFrame(lens, pixel) || level > SATURATION_LEVEL) continue;
    const source = sourceByStar.get(star);
    contrasts.push({
      x: pixel.x,
      y: pixel.y,
      direction,
      magnitude: getDimmedMagnitude(star),
      threshold: convertContrast(level, thresholds[tile]),
      contrast: source ? convertContrast(level, source.contrast) : null,
    });
  }
  return contrasts;
}

/** Cloud dims neighbouring stars alike, so what they differ by is the error of the measurement. */
function getScatterMag(stars: StarContrast[]): number {
  const detected = stars.filter(({ contrast }) => contrast !== null).slice(0, SCATTER_STAR_COUNT);
  const getZeroPoint = ({ magnitude, contrast }: StarContrast): number =>
    magnitude + (contrast ?? 0);
  const differences = detected.map((star) => {
    const neighbor = least(detected, (other) => getSquaredDistance(star, other) || Infinity);
    return Math.abs(getZeroPoint(star) - getZeroPoint(neighbor ?? star));
  });
  return Math.min(median(differences) ?? 0, MAX_SCATTER_MAG);
}

/** Lists the stars that local noise and glare would let through, and whether each one shows. */
export function listStarProbes(
  scene: FrameScene,
  sky: CalibratedSky,
  sensitivity: Sensitivity,
): StarProbe[] {
  const stars = listStarContrasts(scene, sky, sensitivity);
  const zeroPoints = stars.map(({ magnitude, contrast }) =>
    contrast === null ? null : magnitude + contrast,
  );
  const clearZeroPoint = Math.max(
    quantile(zeroPoints, CLEAR_QUANTILE) ?? -Infinity,
    (median(zeroPoints) ?? -Infinity) + sensitivity.veilMag,
  );
  const maxContrast = quantile(stars, UNSATURATED_QUANTILE, ({ contrast }) => contrast) ?? Infinity;
  const allowanceMag = SCATTER_ALLOWANCE * getScatterMag(stars);
  return stars
    .filter(
      ({ magnitude, threshold }) =>
        magnitude <= ALWAYS_VISIBLE_MAGNITUDE ||
        clearZeroPoint - magnitude >= threshold + DETECTION_MARGIN_MAG + allowanceMag,
    )
    .map(({ x, y, direction, magnitude, contrast }) => {
      const expectedContrast = Math.min(
        clearZeroPoint - magnitude,
        maxContrast + sensitivity.veilMag,
      );
      const isSeen =
        contrast !== null &&
        contrast >= expectedContrast - Math.hypot(MAX_CLEAR_DIMMING_MAG, allowanceMag);
      return { x, y, direction, isSeen };
    });
}
