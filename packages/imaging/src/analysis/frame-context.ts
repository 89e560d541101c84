import {
  applyRefraction,
  convertHorizontalToEnu,
  createLensProjection,
  getBodyBrightness,
} from '@nightdome/astronomy';
import type { HorizontalDirection, LensModel, PixelPoint } from '@nightdome/contracts';
import { median } from 'd3-array';
import type { BackgroundMap } from '../luminance/background-map.ts';
import type { LuminancePlane } from '../luminance/luminance-plane.ts';
import type { SkyMask } from '../sky-mask/sky-mask.ts';
import type { SkyView } from './camera-profile.ts';
import type { StarField } from './find-stars.ts';
import type { FrameScene } from './frame-scene.ts';
import type { DetectedStar, FrameInput } from './types.ts';

export interface BodyPosition extends HorizontalDirection {
  /** Full-frame position; null without a lens or below the horizon. */
  pixel: PixelPoint | null;
}

/** What calibration and measurement know about a frame, as input to the event detectors. */
export interface FrameContext {
  input: FrameInput;
  /** Of `input.frame`, with known hot pixels repaired. It is released when the frame's analysis ends. */
  plane: LuminancePlane;
  background: BackgroundMap;
  skyMask: SkyMask;
  /** Brightest first; empty unless `isDark`. */
  stars: DetectedStar[];
  /** The Sun is below civil twilight or, without site and time, the frame looks like night. */
  isDark: boolean;
  /** The calibrated lens; null when there is none or the frame's stars contradict it. */
  lens: LensModel | null;
  /** `lens`, or else a typical fisheye around the sky mask, whose azimuths mean nothing. */
  approximateLens: LensModel;
  /**
   * magnitude = `zeroPointMag` − 2.5 log₁₀(flux), where flux is the sum of plane values above the
   * background times `binFactor`². Null without identified stars.
   */
  zeroPointMag: number | null;
  cloudPct: number | null;
  /** Null without site and time. */
  sun: BodyPosition | null;
  moon: (BodyPosition & { illuminatedFraction: number }) | null;
}

export interface FrameFindings {
  view: SkyView;
  lens: LensModel | null;
  /** Null by day. */
  starField: StarField | null;
  cloudPct: number | null;
}

export function createFrameContext(
  { input, plane, background, observation, sun, moon }: FrameScene,
  { view, lens, starField, cloudPct }: FrameFindings,
): FrameContext {
  const locateBody = (direction: HorizontalDirection): BodyPosition => {
    if (!lens || direction.altitudeDeg < 0) return { ...direction, pixel: null };
    const apparentEnu = applyRefraction(
      convertHorizontalToEnu(direction),
      input.site?.elevationM ?? 0,
    );
    return { ...direction, pixel: createLensProjection(lens).projectDirection(apparentEnu) };
  };
  const zeroPointMag = median(
    starField?.sky?.matches ?? [],
    ({ star, source }) => star.magnitude + 2.5 * Math.log10(source.flux),
  );
  return {
    input,
    plane,
    background,
    skyMask: view.mask,
    stars: starField?.stars.map(({ x, y, flux, fwhmPx }) => ({ x, y, flux, fwhmPx })) ?? [],
    isDark: starField !== null,
    lens,
    approximateLens: lens ?? view.approximateLens,
    zeroPointMag: zeroPointMag ?? null,
    cloudPct,
    sun: sun && locateBody(sun),
    moon: observation &&
      moon && {
        ...locateBody(moon),
        illuminatedFraction: getBodyBrightness('Moon', observation.timeMs).illuminatedFraction,
      },
  };
}
