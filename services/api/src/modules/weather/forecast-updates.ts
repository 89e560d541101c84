import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import {
  CLOUD_HISTORY_MS,
  type CloudHistory,
  extendCloudHistory,
  MIN_NOWCAST_SNAPSHOT_COUNT,
} from '@nightdome/imaging';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job-queue.ts';
import type { ProcessedFrame } from '../../server-events.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import { MAX_CLOCK_LEAD_MS } from '../images/capture-time.ts';
import { archiveForecasts } from './forecast-archive.ts';
import { findNowcastRow } from './load-outlook.ts';
import { type NowcastRow, nowcasts } from './tables.ts';

const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
/** A camera's history takes about 30 kB. */
const MAX_TRACKED_CAMERA_COUNT = 2000;

/** Kept in memory only: after a restart, the next frames rebuild it within minutes. */
interface CameraState {
  history?: CloudHistory;
  updatedAtMs: number;
}

export interface ForecastUpdater {
  job: JobDefinition<{ cameraId: string }>;
  /** Keeps a live frame's cloud grid, and enqueues `job` once in each `UPDATE_INTERVAL_MS`. */
  trackFrame(frame: ProcessedFrame): void;
}

/** The first nowcast of each UTC hour also archives the forecasts. */
function storeNowcast(context: ServerContext, row: NowcastRow): void {
  const camera = findActiveCamera(context, row.cameraId);
  if (!camera) return;
  const previousMs = findNowcastRow(context, camera.id)?.issuedAtMs ?? 0;
  context.database
    .insert(nowcasts)
    .values(row)
    .onConflictDoUpdate({ target: nowcasts.cameraId, set: row })
    .run();
  if (Math.floor(previousMs / HOUR_MS) !== Math.floor(row.issuedAtMs / HOUR_MS))
    archiveForecasts(context, camera);
}

export function createForecastUpdater(context: ServerContext): ForecastUpdater {
  const { clock, workers } = context;
  const states = new LRUCache<string, CameraState>({ max: MAX_TRACKED_CAMERA_COUNT });

  const job: ForecastUpdater['job'] = {
    type: 'update-forecast',
    async run(_context, { cameraId }) {
      const { snapshots = [], isOriented = false } = states.get(cameraId)?.history ?? {};
      const nowcast =
        snapshots.length < MIN_NOWCAST_SNAPSHOT_COUNT
          ? null
          : await workers.runTask(cameraId, 'forecastCloud', snapshots);
      return () =>
        storeNowcast(context, { cameraId, issuedAtMs: clock.getTimeMs(), isOriented, nowcast });
    },
  };

  function trackFrame({ camera: { id: cameraId }, image, report }: ProcessedFrame): void {
    const nowMs = clock.getTimeMs();
    const ageMs = nowMs - image.takenAtMs;
    const isLive = ageMs <= CLOUD_HISTORY_MS && ageMs >= -MAX_CLOCK_LEAD_MS;
    if (!isLive || !report || report.measurements.cloudPct === null) return;

    const state = states.get(cameraId) ?? { updatedAtMs: 0 };
    states.set(cameraId, state);
    if (report.cloudGrid)
      state.history = extendCloudHistory(state.history, report.cloudGrid, image.takenAtMs);
    if (Math.abs(nowMs - state.updatedAtMs) < UPDATE_INTERVAL_MS) return;
    state.updatedAtMs = nowMs;
    enqueueJob(context, job, { cameraId }, { queueKey: cameraId, deduplicationKey: cameraId });
  }

  return { job, trackFrame };
}
