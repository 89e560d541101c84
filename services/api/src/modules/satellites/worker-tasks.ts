import path from 'node:path';
import {
  createStreakMatcher,
  getElementsStatus,
  type ObservedStreak,
  type Satellite,
  type TimeInterval,
} from '@nightdome/astronomy';
import type { SatelliteOverview, Site, VisiblePass } from '@nightdome/contracts';
import { LRUCache } from 'lru-cache';
import { getWorkerSettings } from '../../workers/worker-settings.ts';
import { ElementsDirectory, type RejectedFile } from './elements-directory.ts';
import { listGroundTracks } from './ground-tracks.ts';
import { listOverheadSatellites } from './overhead-satellites.ts';
import { listVisiblePasses } from './visible-passes.ts';

const BACKUP_DIRECTORY_NAME = 'orbital-elements-backup';
const MAX_CACHED_NIGHT_COUNT = 200;
/** The globe shows this many each of the objects overhead and of those that pass next. */
const PREFERRED_TRACK_COUNT = 3;

interface Viewpoint {
  site: Site;
  timeMs: number;
}

export type OverheadResult = Pick<SatelliteOverview, 'elements' | 'aboveHorizonCount' | 'overhead'>;
export type OverviewResult = OverheadResult & Pick<SatelliteOverview, 'passes' | 'groundTracks'>;

let elementsDirectory: ElementsDirectory | undefined;
let satellites: Satellite[] = [];
const passCache = new LRUCache<string, VisiblePass[]>({ max: MAX_CACHED_NIGHT_COUNT });

function reloadOrbitalElements(directory: string): RejectedFile[] {
  const backupDirectory = path.join(getWorkerSettings().dataDirectory, BACKUP_DIRECTORY_NAME);
  elementsDirectory ??= new ElementsDirectory(directory, backupDirectory);
  const rejectedFiles = elementsDirectory.reloadChangedFiles();
  if (satellites !== elementsDirectory.satellites) passCache.clear();
  satellites = elementsDirectory.satellites;
  return rejectedFiles;
}

function getCachedPasses(site: Site, darkness: TimeInterval): VisiblePass[] {
  const cacheKey = JSON.stringify([site, darkness]);
  const passes = passCache.get(cacheKey) ?? listVisiblePasses(satellites, site, darkness);
  passCache.set(cacheKey, passes);
  return passes;
}

function findOverheadSatellites({ site, timeMs }: Viewpoint): OverheadResult {
  return {
    elements: getElementsStatus(satellites, timeMs),
    ...listOverheadSatellites(satellites, site, timeMs),
  };
}

function buildSatelliteOverview({
  site,
  timeMs,
  darkness,
}: Viewpoint & { darkness: TimeInterval | null }): OverviewResult {
  const passes = darkness ? getCachedPasses(site, darkness) : [];
  const overheadResult = findOverheadSatellites({ site, timeMs });
  const remainingPasses = passes.filter(({ endAt }) => Date.parse(endAt) > timeMs);
  const preferredIds = [overheadResult.overhead, remainingPasses].flatMap((items) =>
    items.slice(0, PREFERRED_TRACK_COUNT).map(({ noradId }) => noradId),
  );
  const groundTracks = listGroundTracks(satellites, preferredIds, timeMs);
  return { ...overheadResult, passes, groundTracks };
}

function findStreakSatelliteName(input: {
  site: Site;
  streak: ObservedStreak;
  isOtherClass: boolean;
}): string | null {
  const matchStreak = createStreakMatcher(satellites, input.site, input.streak);
  return matchStreak(input.streak.track, input.isOtherClass)?.name ?? null;
}

/** These tasks share the loaded catalog, so they all run in the `orbits` lane. */
export const satelliteTasks = {
  reloadOrbitalElements,
  findOverheadSatellites,
  buildSatelliteOverview,
  findStreakSatelliteName,
};
