import { range } from 'd3-array';
import { EARTH_EQUATORIAL_RADIUS_KM } from '../math/geodesy.ts';
import {
  addVectors,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../math/vectors.ts';
import {
  areSimultaneous,
  findConsensus,
  getConvergenceDeg,
  LUMINOUS_HEIGHTS_KM,
  MAX_MISS_RAD,
  MIN_CONVERGENCE_DEG,
  NETWORK_MATCHING_RULES,
} from './consensus.ts';
import { addScaledVector } from './line.ts';
import type { MeteorObservation } from './observation.ts';
import { createUnsolvedResult, solveConsensus, type TrajectoryResult } from './solve-trajectory.ts';
import { createStation, type Station } from './station.ts';

const HEIGHT_STEP_KM = 2;

function getMiddleDirection({ endDirections }: Station): Vector3 {
  return normalizeVector(addVectors(...endDirections));
}

/** The point at `heightKm` in the middle of the track of `station`, on a spherical Earth. */
function getMiddlePoint(station: Station, heightKm: number): Vector3 {
  const radiusKm = EARTH_EQUATORIAL_RADIUS_KM;
  const direction = getMiddleDirection(station);
  const riseKm = radiusKm * getDotProduct(direction, normalizeVector(station.positionEcef));
  const rangeKm = Math.sqrt(riseKm ** 2 + heightKm * (2 * radiusKm + heightKm)) - riseKm;
  return addScaledVector(station.positionEcef, direction, rangeKm);
}

/** Whether tracks whose planes are too alike to intersect coincide at some luminous height. */
function areCoplanarViews(a: Station, b: Station): boolean {
  if (!areSimultaneous(a, b, NETWORK_MATCHING_RULES)) return false;
  if (getConvergenceDeg(a, b) >= MIN_CONVERGENCE_DEG) return false;
  const [shorter, longer] = a.arcRad < b.arcRad ? [a, b] : [b, a];
  return range(LUMINOUS_HEIGHTS_KM.min, LUMINOUS_HEIGHTS_KM.max, HEIGHT_STEP_KM).some(
    (heightKm) => {
      const direction = normalizeVector(
        subtractVectors(getMiddlePoint(shorter, heightKm), longer.positionEcef),
      );
      return (
        Math.abs(getDotProduct(direction, longer.planeNormal)) <= MAX_MISS_RAD &&
        getDotProduct(direction, getMiddleDirection(longer)) >= Math.cos(longer.arcRad / 2)
      );
    },
  );
}

/**
 * Partitions `observations` into meteors by time and geometry, and solves each one that allows it.
 * Every observation is a member of exactly one result.
 */
export function correlateObservations<Observation extends MeteorObservation>(
  observations: Observation[],
): TrajectoryResult<Observation>[] {
  const results: TrajectoryResult<Observation>[] = [];
  const unassigned = new Set<Station<Observation>>();
  for (const observation of observations) {
    const station = createStation(observation);
    if (station) unassigned.add(station);
    else results.push(createUnsolvedResult([observation], 'notCalibrated'));
  }

  for (;;) {
    const consensus = findConsensus([...unassigned], NETWORK_MATCHING_RULES);
    if (!consensus) break;
    results.push(solveConsensus(consensus, null));
    for (const station of consensus.stations) unassigned.delete(station);
  }

  for (const seed of unassigned) {
    const group = [...unassigned].filter(
      (other) => other === seed || areCoplanarViews(seed, other),
    );
    const members = group.map(({ observation }) => observation);
    const hasSecondCamera = members.some(({ stationId }) => stationId !== members[0].stationId);
    results.push(createUnsolvedResult(members, hasSecondCamera ? 'poorGeometry' : 'singleCamera'));
    for (const station of group) unassigned.delete(station);
  }
  return results;
}
