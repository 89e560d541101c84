import { DEGREES_PER_RADIAN, normalizeDegrees } from '@nightdome/astronomy';
import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { range, sum } from 'd3-array';
import { trackFront } from './cloud-edge.ts';
import { estimateCloudVelocity } from './cloud-motion.ts';
import {
  averageCells,
  type CloudSnapshot,
  listVisibleCells,
  type PlaneVector,
  sampleCloud,
  UNKNOWN_CLOUD,
} from './cloud-plane.ts';

export const NOWCAST_STEP_MS = 5 * MINUTE_MS;
export const MIN_NOWCAST_SNAPSHOT_COUNT = 3;
/** Positions in the history, from oldest (0) to newest (1), at which hindcasts start. */
const HINDCAST_POSITIONS = [0, 0.25, 0.5, 0.75];
/** Motion is used only if its hindcasts had at most this share of the error of "no change". */
const MAX_HINDCAST_ERROR_RATIO = 0.6;
/** A smaller predicted change is within the noise of the measured cover. */
const MIN_CHANGE_PCT = 3;

export interface Nowcast {
  /** Time of the newest snapshot. */
  timeMs: number;
  /** Change of the cloud cover in percentage points, at multiples of `NOWCAST_STEP_MS` from 0. */
  changesPct: number[];
  /** Where the cloud comes from, provided that the grids have north up and east left. */
  fromAzimuthDeg: number;
}

function getCoverPct(snapshot: CloudSnapshot): number {
  return averageCells(listVisibleCells(snapshot), ({ index }) => snapshot.cells[index]);
}

/**
 * The change in cover after `snapshot` has moved at `velocity` for each of `leadsMs`. Sky that
 * arrives from beyond the horizon has `inflowPct`.
 */
function extrapolateChangesPct(
  snapshot: CloudSnapshot,
  velocity: PlaneVector,
  leadsMs: number[],
  inflowPct = getCoverPct(snapshot),
): number[] {
  const { cells } = snapshot;
  const visibleCells = listVisibleCells(snapshot);
  const coverPct = getCoverPct(snapshot);
  return leadsMs.map(
    (leadMs) =>
      averageCells(visibleCells, ({ x, y }) => {
        const cloudPct = sampleCloud(cells, x - velocity.x * leadMs, y - velocity.y * leadMs);
        return cloudPct === UNKNOWN_CLOUD ? inflowPct : cloudPct;
      }) - coverPct,
  );
}

/** Whether `velocity`, applied to earlier snapshots, would have predicted the newest cover. */
function hasHindcastSkill(snapshots: CloudSnapshot[], velocity: PlaneVector): boolean {
  const newest = snapshots[snapshots.length - 1];
  const hindcasts = HINDCAST_POSITIONS.map((position) => {
    const start = snapshots[Math.floor(position * (snapshots.length - 1))];
    const [predictedPct] = extrapolateChangesPct(start, velocity, [newest.timeMs - start.timeMs]);
    return { predictedPct, actualPct: getCoverPct(newest) - getCoverPct(start) };
  });
  // Agreement closer than the measurement's noise is chance, so it earns no credit.
  const errorPct = sum(hindcasts, ({ predictedPct, actualPct }) =>
    Math.max(Math.abs(predictedPct - actualPct), MIN_CHANGE_PCT),
  );
  return (
    errorPct < MAX_HINDCAST_ERROR_RATIO * sum(hindcasts, ({ actualPct }) => Math.abs(actualPct))
  );
}

/**
 * Extrapolates the cloud's motion across `snapshots`, which are in time order, over the next hour.
 * Null where motion has no skill, so that "no change" is the better forecast.
 */
export function forecastCloud(snapshots: CloudSnapshot[]): Nowcast | null {
  if (snapshots.length < MIN_NOWCAST_SNAPSHOT_COUNT) return null;
  const front = trackFront(snapshots);
  const velocity = front?.velocity ?? estimateCloudVelocity(snapshots);
  if (!velocity || (!front && !hasHindcastSkill(snapshots, velocity))) return null;
  const newest = snapshots[snapshots.length - 1];
  const leadsMs = range(NOWCAST_STEP_MS, HOUR_MS + 1, NOWCAST_STEP_MS);
  const changesPct = extrapolateChangesPct(newest, velocity, leadsMs, front?.inflowPct);
  if (!changesPct.some((changePct) => Math.abs(changePct) >= MIN_CHANGE_PCT)) return null;
  return {
    timeMs: newest.timeMs,
    changesPct: [0, ...changesPct],
    // The grid's x points west and its y south, so the velocity's components point upwind.
    fromAzimuthDeg: normalizeDegrees(Math.atan2(velocity.x, velocity.y) * DEGREES_PER_RADIAN),
  };
}
