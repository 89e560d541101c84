import { getTonightInterval, getTwilightTimes, type TimeInterval } from '@nightdome/astronomy';
import {
  DAY_MS,
  FORECAST_SCORE_DAY_COUNT,
  HOUR_MS,
  MINUTE_MS,
  type Weather,
} from '@nightdome/contracts';
import { mean, range, rollup } from 'd3-array';
import { and, eq, gte, isNotNull, lt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { hourlyRollups } from '../readings/tables.ts';
import { loadOutlook } from './load-outlook.ts';
import { type ForecastRow, forecasts } from './tables.ts';
import { roundPercent } from './tonight-slots.ts';

const RETENTION_MS = 90 * DAY_MS;
const SAMPLE_SPACING_MS = 10 * MINUTE_MS;

function roundToHour(timeMs: number): number {
  return Math.round(timeMs / HOUR_MS) * HOUR_MS;
}

/** Stores what is now forecast for the next hour and for the rest of tonight. */
export function archiveForecasts(context: ServerContext, camera: CameraRow): void {
  const outlook = loadOutlook(context, camera);
  if (!outlook) return;
  const { database, clock } = context;
  const issuedAtMs = clock.getTimeMs();
  const insertForecast = (horizon: ForecastRow['horizon'], interval: TimeInterval): void => {
    const [startMs, endMs] = [Math.max(interval.startMs, issuedAtMs), interval.endMs].map(
      roundToHour,
    );
    const cloudPct = mean(
      range(startMs + SAMPLE_SPACING_MS / 2, endMs, SAMPLE_SPACING_MS),
      outlook.getCloudPct,
    );
    if (cloudPct === undefined) return;
    const initialCloudPct = outlook.cloud.cloudPct;
    database
      .insert(forecasts)
      .values({
        cameraId: camera.id,
        issuedAtMs,
        horizon,
        startMs,
        endMs,
        cloudPct,
        initialCloudPct,
      })
      .onConflictDoNothing()
      .run();
  };

  insertForecast('nextHour', { startMs: issuedAtMs, endMs: issuedAtMs + HOUR_MS });
  const { darkness } = getTwilightTimes(camera, getTonightInterval(camera, issuedAtMs));
  if (darkness) insertForecast('tonight', darkness);
  database
    .delete(forecasts)
    .where(
      and(eq(forecasts.cameraId, camera.id), lt(forecasts.issuedAtMs, issuedAtMs - RETENTION_MS)),
    )
    .run();
}

/** Compares expired forecasts with the hourly rollups on each call, so late uploads count too. */
export function scoreForecasts(
  { database, clock }: ServerContext,
  cameraId: string,
): Weather['scores'] {
  const nowMs = clock.getTimeMs();
  const actualPct = sql`avg(${hourlyRollups.cloudPct})`;
  const errors = database
    .select({
      horizon: forecasts.horizon,
      errorPct: sql<number>`abs(${forecasts.cloudPct} - ${actualPct})`,
      noChangeErrorPct: sql<number>`abs(${forecasts.initialCloudPct} - ${actualPct})`,
    })
    .from(forecasts)
    .innerJoin(
      hourlyRollups,
      and(
        eq(hourlyRollups.cameraId, forecasts.cameraId),
        gte(hourlyRollups.startMs, forecasts.startMs),
        lt(hourlyRollups.startMs, forecasts.endMs),
        isNotNull(hourlyRollups.cloudPct),
      ),
    )
    .where(
      and(
        eq(forecasts.cameraId, cameraId),
        gte(forecasts.issuedAtMs, nowMs - FORECAST_SCORE_DAY_COUNT * DAY_MS),
        lte(forecasts.endMs, nowMs),
      ),
    )
    .groupBy(forecasts.issuedAtMs, forecasts.horizon)
    .all();
  const scores = rollup(
    errors,
    (rows) => ({
      forecastCount: rows.length,
      errorPct: roundPercent(mean(rows, (row) => row.errorPct)!),
      noChangeErrorPct: roundPercent(mean(rows, (row) => row.noChangeErrorPct)!),
    }),
    ({ horizon }) => horizon,
  );
  return { nextHour: scores.get('nextHour') ?? null, tonight: scores.get('tonight') ?? null };
}
