import path from 'node:path';
import {
  createStreakMatcher,
  getTonightInterval,
  getTwilightTimes,
  type ObservedStreak,
  type TimeInterval,
} from '@nightdome/astronomy';
import type { SatelliteOverview, Site } from '@nightdome/contracts';
import { getWorkerSettings } from '../../workers/worker-settings.ts';
import { CatalogCache } from './catalog-cache.ts';
import { ElementsDirectory, type RejectedFile } from './elements-directory.ts';
import { listGroundTracks } from './ground-tracks.ts';
import { listOverheadSatellites } from './overhead-satellites.ts';

const BACKUP_DIRECTORY_NAME = 'orbital-elements-backup';
/** The globe shows this many each of the objects overhead and of those that pass next. */
const PREFERRED_TRACK_COUNT = 3;

interface Viewpoint {
  site: Site;
  timeMs: number;
}

export type OverheadResult = Pick<SatelliteOverview, 'elements' | 'aboveHorizonCount' | 'overhead'>;
export type OverviewResult = OverheadResult & Pick<SatelliteOverview, 'passes' | 'groundTracks'>;

let elementsDirectory: ElementsDirectory | undefined;
let catalog = new CatalogCache([]);

function reloadOrbitalElements(directory: string): RejectedFile[] {
  const backupDirectory = path.join(getWorkerSettings().dataDirectory, BACKUP_DIRECTORY_NAME);
  elementsDirectory ??= new ElementsDirectory(directory, backupDirectory);
  const rejectedFiles = elementsDirectory.reloadChangedFiles();
  const { satellites } = elementsDirectory;
  if (satellites !== catalog.satellites) catalog = new CatalogCache(satellites);
  return rejectedFiles;
}

function findOverheadSatellites({ site, timeMs }: Viewpoint): OverheadResult {
  return {
    elements: catalog.getUsableCatalog(timeMs).status,
    ...listOverheadSatellites(catalog.getNearbySatellites(site, timeMs), site, timeMs),
  };
}

function precomputeVisiblePasses({ site, timeMs }: Viewpoint): void {
  const { darkness } = getTwilightTimes(site, getTonightInterval(site, timeMs));
  if (darkness) catalog.getVisiblePasses(site, darkness);
}

function buildSatelliteOverview({
  site,
  timeMs,
  darkness,
}: Viewpoint & { darkness: TimeInterval | null }): OverviewResult {
  const passes = darkness ? catalog.getVisiblePasses(site, darkness) : [];
  const overheadResult = findOverheadSatellites({ site, timeMs });
  const remainingPasses = passes.filter(({ endAt }) => Date.parse(endAt) > timeMs);
  const preferredIds = [overheadResult.overhead, remainingPasses].flatMap((items) =>
    items.slice(0, PREFERRED_TRACK_COUNT).map(({ noradId }) => noradId),
  );
  const { satellites } = catalog.getUsableCatalog(timeMs);
  const groundTracks = listGroundTracks(satellites, preferredIds, timeMs);
  return { ...overheadResult, passes, groundTracks };
}

function findStreakSatelliteName(input: {
  site: Site;
  streak: ObservedStreak;
  isOtherClass: boolean;
}): string | null {
  const matchStreak = createStreakMatcher(catalog.satellites, input.site, input.streak);
  return matchStreak(input.streak.track, input.isOtherClass)?.name ?? null;
}

/** These tasks share the loaded catalog, so they all run in the `orbits` lane. */
export const satelliteTasks = {
  reloadOrbitalElements,
  findOverheadSatellites,
  precomputeVisiblePasses,
  buildSatelliteOverview,
  findStreakSatelliteName,
};
