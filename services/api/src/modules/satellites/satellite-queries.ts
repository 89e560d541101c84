import {
  getElementsStatus,
  getTonightInterval,
  getTwilightTimes,
  type ObservedStreak,
} from '@nightdome/astronomy';
import {
  formatTimestamp,
  type SatelliteOverview,
  type Site,
  siteSchema,
} from '@nightdome/contracts';
import { desc } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { cameras } from '../cameras/tables.ts';
import { serializeTwilight } from '../sites/local-time.ts';
import type { OverheadResult } from './worker-tasks.ts';

const ORBITS_LANE = 'orbits';
/** Well within the capacity of `CatalogCache`, so that one run does not evict its own results. */
const MAX_PRECOMPUTED_CAMERA_COUNT = 200;
const EMPTY_OVERHEAD_RESULT: OverheadResult = {
  elements: getElementsStatus([], 0),
  aboveHorizonCount: 0,
  overhead: [],
};

/** Brings the worker's catalog up to date. Returns false when no directory is configured. */
async function reloadElements({ config, workers, logger }: ServerContext): Promise<boolean> {
  const directory = config.orbitalElementsDirectory;
  if (!directory) return false;
  for (const rejection of await workers.runTask(ORBITS_LANE, 'reloadOrbitalElements', directory)) {
    logger.warn(rejection, 'Cannot load orbital elements; the previous ones stay in use');
  }
  return true;
}

/** Loads changed elements and predicts tonight's passes, so that no request waits for either. */
export async function precomputePasses(context: ServerContext): Promise<void> {
  if (!(await reloadElements(context))) return;
  const { database, clock, workers, shutdownSignal } = context;
  const recentCameras = database
    .select()
    .from(cameras)
    .orderBy(desc(cameras.lastSeenAtMs))
    .limit(MAX_PRECOMPUTED_CAMERA_COUNT)
    .all();
  for (const camera of recentCameras) {
    if (shutdownSignal.aborted) return;
    const input = { site: siteSchema.parse(camera), timeMs: clock.getTimeMs() };
    await workers.runTask(ORBITS_LANE, 'precomputeVisiblePasses', input);
  }
}

export async function getOverheadSatellites(
  context: ServerContext,
  site: Site,
  timeMs: number,
): Promise<OverheadResult> {
  if (!(await reloadElements(context))) return EMPTY_OVERHEAD_RESULT;
  const input = { site: siteSchema.parse(site), timeMs };
  return context.workers.runTask(ORBITS_LANE, 'findOverheadSatellites', input);
}

export async function getSatelliteOverview(
  context: ServerContext,
  site: Site,
): Promise<SatelliteOverview> {
  const timeMs = context.clock.getTimeMs();
  const twilight = getTwilightTimes(site, getTonightInterval(site, timeMs));
  const input = { site: siteSchema.parse(site), timeMs, darkness: twilight.darkness };
  const overview = (await reloadElements(context))
    ? await context.workers.runTask(ORBITS_LANE, 'buildSatelliteOverview', input)
    : { ...EMPTY_OVERHEAD_RESULT, passes: [], groundTracks: [] };
  return { at: formatTimestamp(timeMs), ...serializeTwilight(twilight), ...overview };
}

/** The name of the satellite that drew `streak`. See `StreakMatcher` for `isOtherClass`. */
export async function findSatelliteName(
  context: ServerContext,
  site: Site,
  streak: ObservedStreak,
  isOtherClass: boolean,
): Promise<string | null> {
  if (!(await reloadElements(context))) return null;
  const input = { site: siteSchema.parse(site), streak, isOtherClass };
  return context.workers.runTask(ORBITS_LANE, 'findStreakSatelliteName', input);
}
