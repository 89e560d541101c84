import { MINUTE_MS } from '@nightdome/contracts';
import { cross, least, mean, range } from 'd3-array';
import {
  type CloudSnapshot,
  PLANE_CELLS,
  type PlaneVector,
  sampleCloud,
  UNKNOWN_CLOUD,
} from './cloud-plane.ts';

/** In layer heights per millisecond: 30 m/s at 1.5 km. */
const MAX_SPEED = 1.2 / MINUTE_MS;
/** In layer heights. After a longer displacement, two snapshots share too little sky. */
const MAX_DISPLACEMENT = 2;
const COARSE_SEARCH_RADIUS = 5;
const FINE_SEARCH_RADIUS = 2;
/** Distances between the compared snapshots; a longer baseline resolves a finer velocity. */
const REFINEMENT_LAGS = [2, 4, 8];
const PAIR_COUNT = 2;
const MIN_SHARED_CELL_COUNT = 60;
/** Motion must remove this share of the difference between snapshots; noise alone removes less. */
const MIN_EXPLAINED_SHARE = 0.25;
const ZERO_VELOCITY: PlaneVector = { x: 0, y: 0 };

type SnapshotPair = [earlier: CloudSnapshot, later: CloudSnapshot];

function listNewestPairs(snapshots: CloudSnapshot[], lag: number): SnapshotPair[] {
  return snapshots
    .slice(lag)
    .map((later, index): SnapshotPair => [snapshots[index], later])
    .slice(-PAIR_COUNT);
}

function getBaselineMs(pairs: SnapshotPair[]): number {
  return mean(pairs, ([earlier, later]) => later.timeMs - earlier.timeMs) ?? Infinity;
}

/** Mean absolute difference after the earlier snapshot of each pair has moved at `velocity`. */
function getMismatch(pairs: SnapshotPair[], velocity: PlaneVector): number {
  let differenceSum = 0;
  let cellCount = 0;
  for (const [earlier, later] of pairs) {
    const shiftX = velocity.x * (later.timeMs - earlier.timeMs);
    const shiftY = velocity.y * (later.timeMs - earlier.timeMs);
    for (const { index, x, y } of PLANE_CELLS) {
      const actual = later.cells[index];
      const expected = sampleCloud(earlier.cells, x - shiftX, y - shiftY);
      if (actual === UNKNOWN_CLOUD || expected === UNKNOWN_CLOUD) continue;
      differenceSum += Math.abs(actual - expected);
      cellCount++;
    }
  }
  return cellCount < MIN_SHARED_CELL_COUNT ? Infinity : differenceSum / cellCount;
}

function searchVelocity(
  pairs: SnapshotPair[],
  center: PlaneVector,
  step: number,
  radius: number,
): PlaneVector {
  const offsets = range(-radius, radius + 1).map((index) => index * step);
  const candidates = cross(offsets, offsets, (x, y) => ({ x: center.x + x, y: center.y + y }));
  return least([center, ...candidates], (velocity) => getMismatch(pairs, velocity)) ?? center;
}

/**
 * The layer's velocity in heights per millisecond, by coarse-to-fine block matching of at least two
 * `snapshots` in time order. Null if no translation explains their differences.
 */
export function estimateCloudVelocity(snapshots: CloudSnapshot[]): PlaneVector | null {
  let pairs = listNewestPairs(snapshots, 1);
  let step = Math.min(MAX_SPEED, MAX_DISPLACEMENT / getBaselineMs(pairs)) / COARSE_SEARCH_RADIUS;
  let velocity = searchVelocity(pairs, ZERO_VELOCITY, step, COARSE_SEARCH_RADIUS);
  for (const lag of REFINEMENT_LAGS) {
    const longerPairs = listNewestPairs(snapshots, lag);
    const displacement = Math.hypot(velocity.x, velocity.y) * getBaselineMs(longerPairs);
    if (displacement <= MAX_DISPLACEMENT) pairs = longerPairs;
    step /= 2;
    velocity = searchVelocity(pairs, velocity, step, FINE_SEARCH_RADIUS);
  }
  const maxMismatch = (1 - MIN_EXPLAINED_SHARE) * getMismatch(pairs, ZERO_VELOCITY);
  return getMismatch(pairs, velocity) < maxMismatch ? velocity : null;
}
