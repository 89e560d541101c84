import { getCameraAxes, getSeparationDeg, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import { median } from 'd3-array';
import type { Frame } from '../frames/frame.ts';
import type { ToneCurve } from '../luminance/tone-curve.ts';
import type { SkyStar } from '../plate-solving/sky-stars.ts';
import type { CalibratedSky } from '../plate-solving/track-calibration.ts';
import type { Source } from '../stars/detect-sources.ts';
import {
  MAX_WINDOW_RADIUS_PX,
  measureProfile,
  type SourceProfile,
} from '../stars/measure-profile.ts';
import { type FlatField, type FlatSample, getFlatLossMag } from './flat-field.ts';

/** Typical of a clear lowland night in green light. The flat field absorbs a site's difference. */
const EXTINCTION_MAG_PER_AIRMASS = 0.22;
/** Enough for one frame's zero point and FWHM. Learning measures all matched stars. */
export const ROUTINE_STAR_COUNT = 100;
/** Noise and compression widen fainter stars. */
const FWHM_STAR_COUNT = 15;
const APERTURE_RADIUS_PER_FWHM = 1.7;
/** The zero point comes from stars this high, where extinction and vignetting are small. */
const MIN_HIGH_ALTITUDE_SINE = Math.sin(40 * RADIANS_PER_DEGREE);
const MIN_ZERO_POINT_STAR_COUNT = 5;
const MIN_LINEARITY_STAR_COUNT = 24;

export interface MeasuredStar extends FlatSample {
  star: SkyStar;
  fwhmPx: number;
}

/** Relative to the zenith, so that the scale does not rest on the assumed extinction. */
function getExtinctedMagnitude({ magnitude, apparentEnu }: SkyStar): number {
  return magnitude + EXTINCTION_MAG_PER_AIRMASS * (1 / apparentEnu[2] - 1);
}

/** Returns a function for a star's magnitude after extinction and vignetting. */
export function createDimmingModel(lens: LensModel, flat: FlatField): (star: SkyStar) => number {
  const axis = getCameraAxes(lens)[2];
  return (star) =>
    getExtinctedMagnitude(star) + getFlatLossMag(flat, getSeparationDeg(axis, star.apparentEnu));
}

/** Measures `sources` in linear light, with one aperture that suits their width. */
export function measureLinearProfiles(
  frame: Frame,
  sources: Source[],
  toneCurve: ToneCurve,
): (SourceProfile | null)[] {
  const apertureRadiusPx =
    APERTURE_RADIUS_PER_FWHM * (median(sources, ({ fwhmPx }) => fwhmPx) ?? 0);
  const radiusPx = Math.min(Math.ceil(apertureRadiusPx) + 1, MAX_WINDOW_RADIUS_PX);
  return sources.map((source) => measureProfile(frame, source, radiusPx, toneCurve));
}

/** Aperture photometry of the brightest unsaturated catalog stars, brightest first. */
export function measureStars(
  frame: Frame,
  { calibration, matches: allMatches }: CalibratedSky,
  toneCurve: ToneCurve,
  maxCount = Infinity,
): MeasuredStar[] {
  const axis = getCameraAxes(calibration.lens)[2];
  const matches = allMatches.filter(({ source }) => !source.isSaturated).slice(0, maxCount);
  const sources = matches.map(({ source }) => source);
  return measureLinearProfiles(frame, sources, toneCurve).flatMap((profile, index) => {
    if (!profile) return [];
    const { star } = matches[index];
    return {
      star,
      fwhmPx: profile.fwhmPx,
      axisAngleDeg: getSeparationDeg(axis, star.apparentEnu),
      zeroPointMag: getExtinctedMagnitude(star) + 2.5 * Math.log10(profile.flux),
    };
  });
}

/** `stars` are unsaturated and brightest first. */
export function getMedianFwhmPx(stars: { fwhmPx: number }[]): number | null {
  return median(stars.slice(0, FWHM_STAR_COUNT), ({ fwhmPx }) => fwhmPx) ?? null;
}

function selectHighStars(stars: MeasuredStar[]): MeasuredStar[] {
  return stars.filter(({ star }) => star.apparentEnu[2] >= MIN_HIGH_ALTITUDE_SINE);
}

/** Magnitude of a star that gives a flux of 1 at the zenith, without vignetting. */
export function getZeroPointMag(stars: MeasuredStar[], flat: FlatField): number | null {
  const highStars = selectHighStars(stars);
  if (highStars.length < MIN_ZERO_POINT_STAR_COUNT) return null;
  return (
    median(highStars, (star) => star.zeroPointMag + getFlatLossMag(flat, star.axisAngleDeg)) ?? null
  );
}

/** Disagreement between the zero points of bright and faint stars; 0 under the true tone curve. */
function getNonlinearityMag(stars: MeasuredStar[]): number {
  const zeroPoints = selectHighStars(stars).map(({ zeroPointMag }) => zeroPointMag);
  if (zeroPoints.length < MIN_LINEARITY_STAR_COUNT) return NaN;
  const brightMag = median(zeroPoints.slice(0, zeroPoints.length / 5)) ?? NaN;
  return Math.abs(brightMag - (median(zeroPoints.slice(zeroPoints.length / 2)) ?? NaN));
}

/** Positive when an 8-bit frame fits the catalog better as linear than as sRGB; 0 if unknown. */
export function getLinearAdvantageMag(frame: Frame, sky: CalibratedSky): number {
  const srgbMag = getNonlinearityMag(measureStars(frame, sky, 'srgb'));
  return srgbMag - getNonlinearityMag(measureStars(frame, sky, 'linear')) || 0;
}
