import { getCrossProduct, getSeparationDeg, type Vector3 } from '@nightdome/astronomy';

/** Directions along a streak, from one end to the other. */
export type Arc = readonly Vector3[];

/** How two arcs line up. */
export interface ArcJoin {
  gapDeg: number;
  /** Between the outer ends. */
  spanDeg: number;
  /** Largest distance of either arc from the great circle through the outer ends. */
  deviationDeg: number;
  /** Whether each arc runs against the way from the first to the second. */
  isFirstReversed: boolean;
  isSecondReversed: boolean;
}

export function getArcMiddle(arc: Arc): Vector3 {
  return arc[arc.length >> 1];
}

/** Largest distance of `arc` from the great circle through its ends. */
export function getArcDeviationDeg(arc: Arc): number {
  const pole = getCrossProduct(arc[0], arc[arc.length - 1]);
  return Math.max(...arc.map((direction) => Math.abs(90 - getSeparationDeg(pole, direction))));
}

function isStartNearer(arc: Arc, target: Vector3): boolean {
  return getSeparationDeg(arc[0], target) < getSeparationDeg(arc[arc.length - 1], target);
}

export function joinArcs(first: Arc, second: Arc): ArcJoin {
  const isFirstReversed = isStartNearer(first, getArcMiddle(second));
  const isSecondReversed = !isStartNearer(second, getArcMiddle(first));
  const joined = [
    ...(isFirstReversed ? first.toReversed() : first),
    ...(isSecondReversed ? second.toReversed() : second),
  ];
  return {
    gapDeg: getSeparationDeg(joined[first.length - 1], joined[first.length]),
    spanDeg: getSeparationDeg(joined[0], joined[joined.length - 1]),
    deviationDeg: getArcDeviationDeg(joined),
    isFirstReversed,
    isSecondReversed,
  };
}
