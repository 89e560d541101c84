import {
  convertEnuToHorizontal,
  createOrbit,
  divideInterval,
  type ElementSet,
  getEnuOffsetKm,
  normalizeVector,
  type Orbit,
  propagateOrbit,
  type TimeInterval,
  type Vector3,
} from '@nightdome/astronomy';
import { MINUTE_MS, type Site, type TrackPoint } from '@nightdome/contracts';
import { createMovingSource } from '../simulator/transients.ts';
import type { MovingSource } from '../simulator/types.ts';

const NADIR_ENU: Vector3 = [0, 0, -1];
const TRACK_STEP_COUNT = 10;

/** The true unit direction of `orbit` from `site`; the nadir once the object has decayed. */
export function getOrbitDirectionEnu(orbit: Orbit, site: Site, timeMs: number): Vector3 {
  const state = propagateOrbit(orbit, timeMs);
  return state ? normalizeVector(getEnuOffsetKm(site, state.positionEcefKm)) : NADIR_ENU;
}

/** A simulator source on the path of `elementSet`; by default within a minute of its epoch. */
export function createOrbitSource(
  elementSet: ElementSet,
  { magnitude = -1, ...interval }: Partial<TimeInterval> & { magnitude?: number } = {},
): MovingSource {
  const orbit = createOrbit(elementSet);
  return createMovingSource({
    startMs: orbit.epochMs - MINUTE_MS,
    endMs: orbit.epochMs + MINUTE_MS,
    ...interval,
    getTrueEnu: (timeMs, site) => getOrbitDirectionEnu(orbit, site, timeMs),
    getMagnitude: () => magnitude,
  });
}

/** The untimed track that a perfect detector reports for `orbit` during `exposure`. */
export function createOrbitTrack(orbit: Orbit, site: Site, exposure: TimeInterval): TrackPoint[] {
  const stepMs = Math.ceil((exposure.endMs - exposure.startMs) / TRACK_STEP_COUNT);
  return divideInterval(exposure, stepMs).map((timeMs) => ({
    ...convertEnuToHorizontal(getOrbitDirectionEnu(orbit, site, timeMs)),
    offsetMs: null,
  }));
}
