import {
  formatTimestamp,
  MAX_FRESH_ELEMENTS_AGE_MS,
  MAX_USABLE_ELEMENTS_AGE_MS,
  type OrbitalElementsStatus,
} from '@nightdome/contracts';
import { median } from 'd3-array';
import { getVectorLength, subtractVectors } from '../math/vectors.ts';
import type { ElementSet } from './parsing/element-set.ts';
import type { OrbitFileContent } from './parsing/orbit-file.ts';
import { createOrbit, type Orbit, propagateOrbit } from './propagation.ts';

/** Standard magnitudes of the International Space Station and Tiangong, by catalog number. */
const STATION_STANDARD_MAGS: Record<number, number | undefined> = { 25544: -1.5, 48274: 0 };
/** Docked objects have element sets of their own, which drift apart by up to this distance. */
const MAX_DOCKED_DISTANCE_KM = 25;
/** A file up to this size, such as a list of the brightest objects, is a deliberate selection. */
const MAX_SELECTION_SIZE = 500;
/** Assumed for a selected object without a standard magnitude: a typical rocket stage. */
const SELECTED_STANDARD_MAG = 4;
/** Assumed for any other object without one: a typical small satellite. */
const BULK_STANDARD_MAG = 8;

export interface Satellite {
  name: string;
  noradId: number;
  orbit: Orbit;
  /** Visual magnitude at a range of 1,000 km and a phase angle of 90°. */
  standardMag: number;
  /** An assumed magnitude ranks the object but is never reported. */
  isMagAssumed: boolean;
}

/** Merges `files` into one satellite per catalog number, each with its newest element set. */
export function createSatellites(files: readonly OrbitFileContent[]): Satellite[] {
  const newestSets = new Map<number, ElementSet>();
  const names = new Map<number, string>();
  const standardMags = new Map<number, number>();
  const selectedIds = new Set<number>();
  for (const { elementSets, standardMagnitudes } of files) {
    for (const { noradId, standardMag } of standardMagnitudes)
      standardMags.set(noradId, standardMag);
    for (const elementSet of elementSets) {
      const noradId = elementSet.NORAD_CAT_ID;
      const newestEpoch = newestSets.get(noradId)?.EPOCH ?? '';
      if (elementSet.EPOCH > newestEpoch) newestSets.set(noradId, elementSet);
      if (elementSet.OBJECT_NAME) names.set(noradId, elementSet.OBJECT_NAME);
      if (elementSets.length <= MAX_SELECTION_SIZE) selectedIds.add(noradId);
    }
  }

  return Array.from(newestSets, ([noradId, elementSet]) => {
    const knownMag = standardMags.get(noradId) ?? STATION_STANDARD_MAGS[noradId];
    const assumedMag = selectedIds.has(noradId) ? SELECTED_STANDARD_MAG : BULK_STANDARD_MAG;
    return {
      name: names.get(noradId) ?? `NORAD ${noradId}`,
      noradId,
      orbit: createOrbit(elementSet),
      standardMag: knownMag ?? assumedMag,
      isMagAssumed: knownMag === undefined,
    };
  });
}

function isDockedTo(satellite: Satellite, station: Satellite): boolean {
  const { epochMs, perigeeRadiusKm } = station.orbit;
  const perigeeDifferenceKm = Math.abs(satellite.orbit.perigeeRadiusKm - perigeeRadiusKm);
  if (satellite === station || perigeeDifferenceKm > MAX_DOCKED_DISTANCE_KM) return false;
  const state = propagateOrbit(satellite.orbit, epochMs);
  const stationState = propagateOrbit(station.orbit, epochMs);
  if (!state || !stationState) return false;
  const offsetKm = subtractVectors(state.positionEcefKm, stationState.positionEcefKm);
  return getVectorLength(offsetKm) < MAX_DOCKED_DISTANCE_KM;
}

/** Removes the modules and visiting vehicles of the space stations, which appear as one light. */
export function omitDockedObjects(satellites: readonly Satellite[]): Satellite[] {
  const stations = satellites.filter(({ noradId }) => noradId in STATION_STANDARD_MAGS);
  return satellites.filter(
    (satellite) => !stations.some((station) => isDockedTo(satellite, station)),
  );
}

/** The satellites whose epoch is within `maxAgeMs` of `timeMs`, before or after. */
export function filterByElementAge(
  satellites: readonly Satellite[],
  timeMs: number,
  maxAgeMs: number = MAX_USABLE_ELEMENTS_AGE_MS,
): Satellite[] {
  return satellites.filter(({ orbit }) => Math.abs(timeMs - orbit.epochMs) <= maxAgeMs);
}

/** Describes the usable element sets, or all of them when every one has expired. */
export function getElementsStatus(
  satellites: readonly Satellite[],
  timeMs: number,
): OrbitalElementsStatus {
  const usableSatellites = filterByElementAge(satellites, timeMs);
  const isExpired = usableSatellites.length === 0;
  const describedSatellites = isExpired ? satellites : usableSatellites;
  const epochMs = median(describedSatellites, ({ orbit }) => orbit.epochMs);
  if (epochMs === undefined) return { state: 'missing', objectCount: 0, epochAt: null };
  const usableState = Math.abs(timeMs - epochMs) > MAX_FRESH_ELEMENTS_AGE_MS ? 'stale' : 'fresh';
  return {
    state: isExpired ? 'expired' : usableState,
    objectCount: describedSatellites.length,
    epochAt: formatTimestamp(epochMs),
  };
}
