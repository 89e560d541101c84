import type { PixelPoint } from '@nightdome/contracts';
import { getSquaredDistance } from './source-field.ts';

/** Indices of the `count` points nearest to `center` among the first `depth`, nearest first. */
export function findNearestIndices(
  points: readonly PixelPoint[],
  depth: number,
  center: PixelPoint,
  count: number,
): number[] {
  const indices: number[] = [];
  const distances: number[] = [];
  for (let index = 0; index < Math.min(depth, points.length); index++) {
    const distance = getSquaredDistance(points[index], center);
    if (indices.length === count && distance >= distances[count - 1]) continue;
    let slot = Math.min(indices.length, count - 1);
    for (; slot > 0 && distances[slot - 1] > distance; slot--) {
      indices[slot] = indices[slot - 1];
      distances[slot] = distances[slot - 1];
    }
    indices[slot] = index;
    distances[slot] = distance;
  }
  return indices;
}

/**
 * Pairs each of the first `depth` points with its nearest predecessors. In brightness order, these
 * pairs depend only on the local sky, so cloud or a crop elsewhere leaves them unchanged.
 */
export function listNeighborPairs(
  points: readonly PixelPoint[],
  depth: number,
  neighborCount: number,
): [number, number][] {
  return points
    .slice(0, depth)
    .flatMap((point, index) =>
      findNearestIndices(points, index, point, neighborCount).map((other): [number, number] => [
        index,
        other,
      ]),
    );
}
