import {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  convertHorizontalToEnu,
  getBodyDirection,
  type Vector3,
} from '@nightdome/astronomy';
import type { HorizontalDirection } from '@nightdome/contracts';
import { quantile } from 'd3-array';
import { type BackgroundMap, createBackgroundMap } from '../luminance/background-map.ts';
import {
  createLuminancePlane,
  type LuminancePlane,
  PLANE_UNITS_PER_8_BIT_LEVEL,
} from '../luminance/luminance-plane.ts';
import type { Observation } from '../plate-solving/sky-stars.ts';
import type { FrameInput } from './types.ts';

/** Daylight saturates any longer exposure. */
const MIN_NIGHT_EXPOSURE_MS = 500;
/** Auto exposure holds a daytime sky above this level. */
const MIN_DAY_LEVEL = 80 * PLANE_UNITS_PER_8_BIT_LEVEL;
/** The sky fills at least half of a frame, so this quantile of the tiles lies in it. */
const SKY_QUANTILE = 0.7;

/** What follows from a frame alone, before anything that its camera has learned. */
export interface FrameScene {
  input: FrameInput;
  plane: LuminancePlane;
  background: BackgroundMap;
  /** Middle of the exposure. */
  timeMs: number | null;
  /** This and the Sun and Moon are null without site and time. */
  observation: Observation | null;
  sun: HorizontalDirection | null;
  moon: HorizontalDirection | null;
  /** Also null below the horizon. */
  moonEnu: Vector3 | null;
  isDark: boolean;
}

/** The instant at which the stars stood where the frame shows them. */
export function getMidExposureMs({
  takenAtMs,
  exposureWindow,
  exposureMs,
}: FrameInput): number | null {
  if (exposureWindow) return (exposureWindow.startMs + exposureWindow.endMs) / 2;
  return takenAtMs === null ? null : takenAtMs + (exposureMs ?? 0) / 2;
}

function isDarkFrame({ exposureMs }: FrameInput, { levels }: BackgroundMap): boolean {
  return (
    (exposureMs ?? 0) >= MIN_NIGHT_EXPOSURE_MS ||
    (quantile(levels, SKY_QUANTILE) ?? 0) < MIN_DAY_LEVEL
  );
}

export function createFrameScene(input: FrameInput): FrameScene {
  const plane = createLuminancePlane(input.frame);
  const background = createBackgroundMap(plane);
  const timeMs = getMidExposureMs(input);
  const observation = input.site && timeMs !== null ? { site: input.site, timeMs } : null;
  const sun = observation && getBodyDirection('Sun', observation.site, observation.timeMs);
  const moon = observation && getBodyDirection('Moon', observation.site, observation.timeMs);
  const moonEnu = moon && moon.altitudeDeg > 0 ? convertHorizontalToEnu(moon) : null;
  const isDark = sun
    ? sun.altitudeDeg < CIVIL_TWILIGHT_ALTITUDE_DEG
    : isDarkFrame(input, background);
  return { input, plane, background, timeMs, observation, sun, moon, moonEnu, isDark };
}

/** True also for a dark frame that is dated by day, whose stars may reveal a wrong site or clock. */
export function mayShowStars({ isDark, input, background }: FrameScene): boolean {
  return isDark || isDarkFrame(input, background);
}
