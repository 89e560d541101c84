import type { PathPoint } from '@nightdome/contracts';
import type { TimeInterval } from '../sky/night.ts';
import { getShadowClearanceKm, type SunEphemeris } from './illumination.ts';
import { type Orbit, propagateOrbit } from './propagation.ts';

/** Linear interpolation over this step misplaces a low orbit by 0.1 km, or about 0.01°. */
const PATH_STEP_MS = 10_000;

/** Equally spaced times that include both ends of `interval`, at most `maxStepMs` apart. */
export function divideInterval({ startMs, endMs }: TimeInterval, maxStepMs: number): number[] {
  const stepCount = Math.max(Math.ceil((endMs - startMs) / maxStepMs), 1);
  const timesMs: number[] = [];
  for (let index = 0; index <= stepCount; index++) {
    timesMs.push(Math.round(startMs + ((endMs - startMs) * index) / stepCount));
  }
  return timesMs;
}

export interface PathSampling {
  interval: TimeInterval;
  /** The time at which `offsetMs` is 0. */
  originMs: number;
  getSunEcef: SunEphemeris;
  maxStepMs?: number;
}

const roundToMetre = (lengthKm: number): number => Math.round(lengthKm * 1000) / 1000;

/** The path of `orbit` over `interval`; empty when the object decays within it. */
export function sampleOrbitPath(
  orbit: Orbit,
  { interval, originMs, getSunEcef, maxStepMs = PATH_STEP_MS }: PathSampling,
): PathPoint[] {
  const points: PathPoint[] = [];
  for (const timeMs of divideInterval(interval, maxStepMs)) {
    const state = propagateOrbit(orbit, timeMs);
    if (!state) return [];
    const [x, y, z] = state.positionEcefKm;
    points.push({
      offsetMs: timeMs - originMs,
      positionEcefKm: [roundToMetre(x), roundToMetre(y), roundToMetre(z)],
      isEclipsed: getShadowClearanceKm(state.positionEcefKm, getSunEcef(timeMs)) < 0,
    });
  }
  return points;
}
