import { MINUTE_MS } from '@nightdome/contracts';
import type { CloudCover } from '../cloud/cloud-grid.ts';
import { measureCloudFromGaps, measureCloudFromProbes } from '../cloud/night-cloud.ts';
import { listStarProbes } from '../cloud/star-probes.ts';
import type { Frame } from '../frames/frame.ts';
import type { ToneCurve } from '../luminance/tone-curve.ts';
import { addFlatSamples } from '../photometry/flat-field.ts';
import { measureSkyBrightness } from '../photometry/sky-brightness.ts';
import {
  createDimmingModel,
  getLinearAdvantageMag,
  getMedianFwhmPx,
  getZeroPointMag,
  measureLinearProfiles,
  measureStars,
  ROUTINE_STAR_COUNT,
} from '../photometry/star-photometry.ts';
import { addZeroPoint, predictZeroPointMag } from '../photometry/zero-point-history.ts';
import type { CalibratedSky } from '../plate-solving/track-calibration.ts';
import { addStarSightings } from '../sky-mask/mask-history.ts';
import { type CameraProfile, hasElapsed } from './camera-profile.ts';
import type { StarField } from './find-stars.ts';
import type { FrameScene } from './frame-scene.ts';
import type { FrameInput } from './types.ts';

const MAX_CLEAR_CLOUD_PCT = 25;
const CLEAR_SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
/** sRGB is the standard, so the stars must favour linear samples by more than their scatter. */
const MIN_LINEAR_ADVANTAGE_MAG = 0.3;
const TONE_CURVE_LEARNING_RATE = 0.1;
/** In brighter twilight, a frame without stars may well be clear. */
const MAX_STARRY_SUN_ALTITUDE_DEG = -11;

export interface SkyMeasurement {
  cloud: CloudCover | null;
  starFwhmPx: number | null;
  skyBrightness: number | null;
}

function getToneCurve({ linearAdvantageMag }: CameraProfile, { pixels }: Frame): ToneCurve {
  const isLinear =
    pixels instanceof Uint16Array || (linearAdvantageMag ?? 0) > MIN_LINEAR_ADVANTAGE_MAG;
  return isLinear ? 'linear' : 'srgb';
}

/** Learns the tone curve, the flat field and the zero point from a clear frame. */
function learnPhotometry(
  profile: CameraProfile,
  { input, timeMs }: FrameScene,
  sky: CalibratedSky,
): void {
  const { frame } = input;
  if (frame.pixels instanceof Uint8Array) {
    const advantageMag = getLinearAdvantageMag(frame, sky);
    const previousMag = profile.linearAdvantageMag ?? advantageMag;
    profile.linearAdvantageMag =
      previousMag + TONE_CURVE_LEARNING_RATE * (advantageMag - previousMag);
    if (
      previousMag > MIN_LINEAR_ADVANTAGE_MAG !==
      profile.linearAdvantageMag > MIN_LINEAR_ADVANTAGE_MAG
    ) {
      profile.zeroPoints = [];
    }
  }
  const stars = measureStars(frame, sky, getToneCurve(profile, frame));
  addFlatSamples(profile.flatField, stars);
  const zeroPointMag = getZeroPointMag(stars, profile.flatField);
  if (zeroPointMag !== null)
    profile.zeroPoints = addZeroPoint(profile.zeroPoints, input, zeroPointMag);
  profile.lastClearSampleAtMs = timeMs;
}

/** What the stars of a frame, and earlier clear frames, say about its sensitivity. */
interface FramePhotometry {
  toneCurve: ToneCurve;
  starFwhmPx: number | null;
  zeroPointMag: number | null;
  veilMag: number;
}

function measurePhotometry(
  profile: CameraProfile,
  input: FrameInput,
  sky: CalibratedSky,
): FramePhotometry {
  const toneCurve = getToneCurve(profile, input.frame);
  const stars = measureStars(input.frame, sky, toneCurve, ROUTINE_STAR_COUNT);
  const frameMag = getZeroPointMag(stars, profile.flatField);
  const clearMag = predictZeroPointMag(profile.zeroPoints, input);
  return {
    toneCurve,
    starFwhmPx: getMedianFwhmPx(stars),
    zeroPointMag: clearMag ?? frameMag,
    // With an unknown gain, dimmer stars may only mean that the camera lowered it.
    veilMag:
      input.gain !== null && clearMag !== null && frameMag !== null
        ? Math.max(0, clearMag - frameMag)
        : 0,
  };
}

function measureCalibratedSky(
  profile: CameraProfile,
  scene: FrameScene,
  { view, thresholds }: StarField,
  sky: CalibratedSky,
): SkyMeasurement {
  const { input, timeMs } = scene;
  const { flatField } = profile;
  const { lens } = sky.calibration;
  let photometry = measurePhotometry(profile, input, sky);
  const getDimmedMagnitude = createDimmingModel(lens, flatField);
  const probes = listStarProbes(scene, sky, { ...photometry, thresholds, getDimmedMagnitude });
  const cloud = measureCloudFromProbes(lens, view.mask, probes);
  const isClear = cloud !== null && cloud.cloudPct <= MAX_CLEAR_CLOUD_PCT;
  if (isClear && hasElapsed(profile.lastClearSampleAtMs, timeMs, CLEAR_SAMPLE_INTERVAL_MS)) {
    addStarSightings(view.history, view.mask, probes);
    learnPhotometry(profile, scene, sky);
    photometry = measurePhotometry(profile, input, sky);
  }

  const { toneCurve, zeroPointMag, starFwhmPx } = photometry;
  const skyBrightness =
    zeroPointMag === null
      ? null
      : measureSkyBrightness(scene, sky.calibration, { toneCurve, zeroPointMag, flatField });
  return { cloud, starFwhmPx, skyBrightness };
}

function measureUncalibratedSky(
  profile: CameraProfile,
  { input: { frame } }: FrameScene,
  { stars, view }: StarField,
): SkyMeasurement {
  const unsaturated = stars.filter(({ isSaturated }) => !isSaturated).slice(0, ROUTINE_STAR_COUNT);
  const profiles = measureLinearProfiles(frame, unsaturated, getToneCurve(profile, frame));
  return {
    cloud: measureCloudFromGaps(view.approximateLens, view.mask, stars),
    starFwhmPx: getMedianFwhmPx(profiles.filter((starProfile) => starProfile !== null)),
    skyBrightness: null,
  };
}

export function measureNight(
  profile: CameraProfile,
  scene: FrameScene,
  starField: StarField,
): SkyMeasurement {
  const { sky } = starField;
  const measurement = sky
    ? measureCalibratedSky(profile, scene, starField, sky)
    : measureUncalibratedSky(profile, scene, starField);
  const isTwilight = scene.sun !== null && scene.sun.altitudeDeg > MAX_STARRY_SUN_ALTITUDE_DEG;
  return isTwilight && starField.stars.length === 0 ? { ...measurement, cloud: null } : measurement;
}
