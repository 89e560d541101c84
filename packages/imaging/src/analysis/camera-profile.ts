import { DAY_MS, type LensModel, MINUTE_MS, type Site } from '@nightdome/contracts';
import type { WhiteBalance } from '../cloud/white-balance.ts';
import { createFlatField, type FlatField } from '../photometry/flat-field.ts';
import type { ZeroPointRecord } from '../photometry/zero-point-history.ts';
import {
  createTrackerState,
  getTrustedCalibration,
  type TrackerState,
} from '../plate-solving/track-calibration.ts';
import { clipMaskToHorizon, createApproximateLens } from '../sky-mask/mask-geometry.ts';
import { addFrameMask, createMaskHistory, type MaskHistory } from '../sky-mask/mask-history.ts';
import { segmentSky } from '../sky-mask/segment-sky.ts';
import type { SkyMask } from '../sky-mask/sky-mask.ts';
import { createFixedSourceMap, type FixedSourceMap } from '../stars/fixed-sources.ts';
import type { FrameScene } from './frame-scene.ts';

/** Some cameras bin their night frames, and so alternate between two formats. */
const MAX_PROFILE_COUNT = 2;
/** A camera that sent nothing for longer may have been handled. */
const MAX_GAP_MS = 2 * DAY_MS;
/** A smaller correction of the site is absorbed by refinement. */
const MAX_SITE_CHANGE_DEG = 0.1;
const MAX_ZERO_POINT_AGE_MS = 3 * DAY_MS;
const MASK_INTERVAL_MS = 10 * MINUTE_MS;

/** The visible sky of a camera. */
export interface SkyView {
  mask: SkyMask;
  approximateLens: LensModel;
  history: MaskHistory;
  updatedAtMs: number | null;
}

/** All that has been learned about a camera in one frame format at one site. */
export interface CameraProfile {
  format: string;
  site: Pick<Site, 'lat' | 'lon'> | null;
  lastFrameAtMs: number | null;
  tracker: TrackerState;
  view: SkyView | null;
  fixedSources: FixedSourceMap;
  flatField: FlatField;
  whiteBalance: WhiteBalance;
  zeroPoints: ZeroPointRecord[];
  /** Running mean of `getLinearAdvantageMag`; null before the first clear frame. */
  linearAdvantageMag: number | null;
  lastClearSampleAtMs: number | null;
}

function isSameSite(a: CameraProfile['site'], b: CameraProfile['site']): boolean {
  if (!a || !b) return a === b;
  return Math.hypot(a.lat - b.lat, a.lon - b.lon) <= MAX_SITE_CHANGE_DEG;
}

function createProfile(format: string, site: Site | null): CameraProfile {
  return {
    format,
    site: site && { lat: site.lat, lon: site.lon },
    lastFrameAtMs: null,
    tracker: createTrackerState(),
    view: null,
    fixedSources: createFixedSourceMap(),
    flatField: createFlatField(),
    whiteBalance: { neutralRatio: 1 },
    zeroPoints: [],
    linearAdvantageMag: null,
    lastClearSampleAtMs: null,
  };
}

/** True also when either time is unknown. Frames may arrive out of order. */
export function hasElapsed(
  fromMs: number | null,
  toMs: number | null,
  durationMs: number,
): boolean {
  return fromMs === null || toMs === null || Math.abs(toMs - fromMs) >= durationMs;
}

/** Returns `profiles` with the one for `scene` first, created or aged as needed. */
export function selectProfile(
  profiles: CameraProfile[],
  { input, timeMs }: FrameScene,
): CameraProfile[] {
  const { width, height, pixels } = input.frame;
  const format = `${width}x${height}x${8 * pixels.BYTES_PER_ELEMENT}`;
  const candidates = profiles.filter(({ site }) => isSameSite(site, input.site));
  const profile =
    candidates.find((candidate) => candidate.format === format) ??
    createProfile(format, input.site);
  if (hasElapsed(profile.lastFrameAtMs, timeMs, MAX_GAP_MS)) {
    profile.tracker.isTrusted = false;
    profile.view = null;
  }
  // A stopped-down lens would otherwise pass for a veil of cloud for ever.
  if (hasElapsed(profile.lastClearSampleAtMs, timeMs, MAX_ZERO_POINT_AGE_MS))
    profile.zeroPoints = [];
  profile.lastFrameAtMs = timeMs;
  return [profile, ...candidates.filter((other) => other !== profile)].slice(0, MAX_PROFILE_COUNT);
}

/** Adds the frame to the profile's sky mask if that is due, and returns the current view. */
export function updateSkyView(
  profile: CameraProfile,
  { input, plane, timeMs }: FrameScene,
): SkyView {
  if (profile.view && !hasElapsed(profile.view.updatedAtMs, timeMs, MASK_INTERVAL_MS))
    return profile.view;
  const frameMask = segmentSky(plane);
  const history = profile.view?.history ?? createMaskHistory(frameMask);
  const learnedMask = addFrameMask(history, frameMask);
  const lens = getTrustedCalibration(profile.tracker)?.lens;
  const mask = lens ? clipMaskToHorizon(learnedMask, lens) : learnedMask;
  const approximateLens = createApproximateLens(mask, input.frame.width, input.frame.height);
  profile.view = { mask, approximateLens, history, updatedAtMs: timeMs };
  return profile.view;
}
