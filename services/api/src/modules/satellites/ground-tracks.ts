import {
  createSunEphemeris,
  getBrightestPossibleMagnitude,
  sampleOrbitPath,
  type Satellite,
} from '@nightdome/astronomy';
import { type GroundTrack, MINUTE_MS } from '@nightdome/contracts';
import { sort } from 'd3-array';

const MAX_GROUND_TRACK_COUNT = 8;
const TRACK_HISTORY_MS = 24 * MINUTE_MS;
/** About one revolution of a low orbit. */
const TRACK_FORECAST_MS = 90 * MINUTE_MS;
const TRACK_STEP_MS = 1.5 * MINUTE_MS;

/** Paths of the satellites in `preferredIds`, filled up from the start of `satellites`. */
export function listGroundTracks(
  satellites: readonly Satellite[],
  preferredIds: number[],
  timeMs: number,
): GroundTrack[] {
  const candidates = new Set([
    ...satellites.filter(({ noradId }) => preferredIds.includes(noradId)),
    ...satellites.slice(0, MAX_GROUND_TRACK_COUNT),
  ]);
  const sampling = {
    interval: { startMs: timeMs - TRACK_HISTORY_MS, endMs: timeMs + TRACK_FORECAST_MS },
    originMs: timeMs,
    getSunEcef: createSunEphemeris(),
    maxStepMs: TRACK_STEP_MS,
  };
  return sort([...candidates].slice(0, MAX_GROUND_TRACK_COUNT), getBrightestPossibleMagnitude)
    .map(({ name, noradId, orbit }) => ({
      satName: name,
      noradId,
      points: sampleOrbitPath(orbit, sampling),
    }))
    .filter(({ points }) => points.length > 0);
}
