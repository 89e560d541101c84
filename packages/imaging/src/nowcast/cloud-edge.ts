/**
 * Tracks a straight boundary between cloud and clear sky. Block matching misses a front that is
 * just rising, because the cloud's earlier position lies beyond the horizon.
 */
import { greatest, mean, range, sum } from 'd3-array';
import {
  type CloudSnapshot,
  PLANE_CELLS,
  PLANE_RADIUS,
  type PlaneVector,
  UNKNOWN_CLOUD,
} from './cloud-plane.ts';

const NORMAL_COUNT = 12;
const NORMALS = range(NORMAL_COUNT).map((index) => ({
  x: Math.cos((Math.PI * index) / NORMAL_COUNT),
  y: Math.sin((Math.PI * index) / NORMAL_COUNT),
}));
/** Lengths are in layer heights. */
const BIN_WIDTH = 0.1;
const BIN_COUNT = Math.ceil((2 * PLANE_RADIUS) / BIN_WIDTH);
const MIN_TRAVEL = 0.4;
const MIN_SIDE_CELL_COUNT = 12;
const MIN_CONTRAST_PCT = 52;
/** Share of a grid's variance that the edge must explain; in scattered cloud it explains less. */
const MIN_EXPLAINED_SHARE = 0.22;
/** Squared correlation of position and time that counts as steady motion. */
const MIN_TRACK_DETERMINATION = 0.6;
const MIN_TRACK_LENGTH = 3;

interface Edge {
  normal: PlaneVector;
  /** Distance from the zenith along `normal`. */
  offset: number;
  /** Mean cloud on the sides with smaller and with larger offsets. */
  lowerPct: number;
  upperPct: number;
  explainedShare: number;
}

export interface Front {
  /** In layer heights per millisecond. */
  velocity: PlaneVector;
  /** Mean cloud behind the edge. */
  inflowPct: number;
}

/** The two-level step along `normal` with the least squared error; null if it has little contrast. */
function fitEdge({ cells }: CloudSnapshot, normal: PlaneVector): Edge | null {
  const binCounts = new Uint16Array(BIN_COUNT);
  const binSums = new Uint32Array(BIN_COUNT);
  let [totalCount, totalSum, squareSum] = [0, 0, 0];
  for (const { index, x, y } of PLANE_CELLS) {
    const cloudPct = cells[index];
    if (cloudPct === UNKNOWN_CLOUD) continue;
    const bin = ((x * normal.x + y * normal.y + PLANE_RADIUS) / BIN_WIDTH) | 0;
    binCounts[bin]++;
    binSums[bin] += cloudPct;
    totalCount++;
    totalSum += cloudPct;
    squareSum += cloudPct * cloudPct;
  }

  let best: Edge | null = null;
  for (let bin = 0, lowerCount = 0, lowerSum = 0; bin < BIN_COUNT; bin++) {
    lowerCount += binCounts[bin];
    lowerSum += binSums[bin];
    const upperCount = totalCount - lowerCount;
    if (Math.min(lowerCount, upperCount) < MIN_SIDE_CELL_COUNT) continue;
    const lowerPct = lowerSum / lowerCount;
    const upperPct = (totalSum - lowerSum) / upperCount;
    const explainedShare =
      (lowerCount * upperCount * (upperPct - lowerPct) ** 2) /
      (totalCount * squareSum - totalSum ** 2);
    if (explainedShare > (best?.explainedShare ?? 0)) {
      best = {
        normal,
        offset: (bin + 1) * BIN_WIDTH - PLANE_RADIUS,
        lowerPct,
        upperPct,
        explainedShare,
      };
    }
  }
  return best && Math.abs(best.upperPct - best.lowerPct) >= MIN_CONTRAST_PCT ? best : null;
}

/** Least-squares speed of `edge` along its normal; null unless it has moved steadily. */
function measureEdgeSpeed(snapshots: CloudSnapshot[], edge: Edge): number | null {
  const isCloudAbove = ({ lowerPct, upperPct }: Edge): boolean => upperPct > lowerPct;
  const track: { timeMs: number; offset: number }[] = [];
  for (const snapshot of snapshots.toReversed()) {
    const earlierEdge = fitEdge(snapshot, edge.normal);
    if (!earlierEdge || isCloudAbove(earlierEdge) !== isCloudAbove(edge)) break;
    track.push({ timeMs: snapshot.timeMs, offset: earlierEdge.offset });
  }
  if (track.length < MIN_TRACK_LENGTH) return null;

  const meanTimeMs = mean(track, ({ timeMs }) => timeMs)!;
  const meanOffset = mean(track, ({ offset }) => offset)!;
  const productSum = sum(
    track,
    ({ timeMs, offset }) => (timeMs - meanTimeMs) * (offset - meanOffset),
  );
  const speed = productSum / sum(track, ({ timeMs }) => (timeMs - meanTimeMs) ** 2);
  const determination =
    (speed * productSum) / sum(track, ({ offset }) => (offset - meanOffset) ** 2);
  const travel = Math.abs(speed) * (track[0].timeMs - track[track.length - 1].timeMs);
  return travel >= MIN_TRAVEL && determination >= MIN_TRACK_DETERMINATION ? speed : null;
}

/** The advancing front in `snapshots`, which are in time order; null if they show none. */
export function trackFront(snapshots: CloudSnapshot[]): Front | null {
  const newest = snapshots[snapshots.length - 1];
  const edge = greatest(
    NORMALS.flatMap((normal) => fitEdge(newest, normal) ?? []),
    ({ explainedShare }) => explainedShare,
  );
  if (!edge || edge.explainedShare < MIN_EXPLAINED_SHARE) return null;
  const speed = measureEdgeSpeed(snapshots, edge);
  if (speed === null) return null;
  return {
    velocity: { x: speed * edge.normal.x, y: speed * edge.normal.y },
    inflowPct: speed > 0 ? edge.lowerPct : edge.upperPct,
  };
}
