import {
  convertHorizontalToEnu,
  createLensProjection,
  RADIANS_PER_DEGREE,
} from '@nightdome/astronomy';
import { convertFrameToPlanePx } from '../luminance/luminance-plane.ts';
import { createSourceField } from '../plate-solving/solve-blind.ts';
import { getSquaredDistance } from '../plate-solving/source-field.ts';
import { type CalibratedSky, trackCalibration } from '../plate-solving/track-calibration.ts';
import { isSkyPixel, type SkyMask } from '../sky-mask/sky-mask.ts';
import { detectSources, type Source } from '../stars/detect-sources.ts';
import { addSourceSample, findFixedSources, isSampleDue } from '../stars/fixed-sources.ts';
import { repairPixels } from '../stars/repair-pixels.ts';
import { type CameraProfile, type SkyView, updateSkyView } from './camera-profile.ts';
import type { FrameScene } from './frame-scene.ts';

/** Stars this close to the celestial pole move too slowly to tell them from hot pixels. */
const POLE_RADIUS_RAD = 6 * RADIANS_PER_DEGREE;
/** A wider fixed source is a lamp or a full stop, which belongs in the picture. */
const MAX_HOT_PIXEL_FWHM_PX = 2.2;

/** Fewer sources that match no sky are raindrops or noise; more suggest an unsupported lens. */
const MIN_UNRECOGNIZED_STAR_COUNT = 200;

export interface StarField {
  /** Brightest first. */
  stars: Source[];
  sky: CalibratedSky | null;
  view: SkyView;
  /** The lowest detectable contrast in each background tile. */
  thresholds: Uint16Array;
}

function listUnidentifiedSources(
  { observation }: FrameScene,
  sources: Source[],
  sky: CalibratedSky | null,
): Source[] {
  if (!observation || !sky || sky.matches.length === 0) return sources;
  const { lens } = sky.calibration;
  const { lat } = observation.site;
  const pole = createLensProjection(lens).projectDirection(
    convertHorizontalToEnu({ azimuthDeg: lat < 0 ? 180 : 0, altitudeDeg: Math.abs(lat) }),
  );
  const matched = new Set(sky.matches.map(({ source }) => source));
  return sources.filter(
    (source) =>
      !matched.has(source) &&
      getSquaredDistance(source, pole) > (POLE_RADIUS_RAD * lens.focalPx) ** 2,
  );
}

function repairHotPixels({ input, plane }: FrameScene, fixedSources: Set<Source>): void {
  const hotPixels = [...fixedSources].filter(
    ({ isSinglePixel, fwhmPx }) => isSinglePixel || fwhmPx <= MAX_HOT_PIXEL_FWHM_PX,
  );
  repairPixels(input.frame, hotPixels);
  if (input.peakStack) repairPixels(input.peakStack.maximum, hotPixels);
  repairPixels(
    { width: plane.width, height: plane.height, channelCount: 1, pixels: plane.values },
    hotPixels.map(({ x, y }) => ({
      x: convertFrameToPlanePx(plane, x),
      y: convertFrameToPlanePx(plane, y),
    })),
  );
}

function selectStars(sources: Source[], sky: CalibratedSky | null, mask: SkyMask): Source[] {
  if (sky?.matches.length === 0) return [];
  const matched = new Set(sky?.matches.map(({ source }) => source));
  return sources.filter(
    (source) => (source.isStarLike && isSkyPixel(mask, source.x, source.y)) || matched.has(source),
  );
}

/** Detects and identifies the stars, updates the calibration, and repairs hot pixels in place. */
export function findStars(profile: CameraProfile, scene: FrameScene): StarField {
  const { input, plane, observation, timeMs } = scene;
  const { tracker } = profile;
  let view = updateSkyView(profile, scene);
  const { sources, thresholds } = detectSources(input.frame, plane, view.mask);
  const fixedSources = findFixedSources(profile.fixedSources, sources);
  const movingSources = sources.filter((source) => !fixedSources.has(source));

  const { isTrusted: wasTrusted, diagnosis: previousDiagnosis } = tracker;
  const sky =
    observation &&
    trackCalibration(tracker, createSourceField(movingSources, input.frame), observation);
  if (sky && (!wasTrusted || tracker.diagnosis !== previousDiagnosis)) {
    // The horizon has become known, or has moved.
    profile.view = null;
    view = updateSkyView(profile, scene);
  }

  if (timeMs !== null && !tracker.hasUnusableStars && isSampleDue(profile.fixedSources, timeMs)) {
    const unidentified = listUnidentifiedSources(scene, sources, sky);
    profile.fixedSources = addSourceSample(profile.fixedSources, unidentified, timeMs);
  }
  repairHotPixels(scene, fixedSources);
  const stars = selectStars(movingSources, sky, view.mask);
  const isUnrecognized = observation !== null && sky === null && !tracker.hasUnusableStars;
  const isClutter = isUnrecognized && stars.length < MIN_UNRECOGNIZED_STAR_COUNT;
  return { stars: isClutter ? [] : stars, sky, view, thresholds };
}
