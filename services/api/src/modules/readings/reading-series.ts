import { clampValue, getTwilightTimes } from '@nightdome/astronomy';
import {
  DAY_MS,
  formatTimestamp,
  MINUTE_MS,
  type Reading,
  type ReadingSeries,
} from '@nightdome/contracts';
import { median, pairs, rollups } from 'd3-array';
import { between } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import {
  type Aggregate,
  createAggregate,
  getValueCounts,
  mergeAggregates,
  summarizeAggregate,
} from './aggregate.ts';
import {
  findAdjacentDates,
  type PeriodQuery,
  type ReadingPeriod,
  resolvePeriod,
  serializePeriod,
} from './reading-period.ts';
import { listNightlyRollups, matchReadings } from './reading-queries.ts';
import { nightlyRollups, type ReadingRow, readings } from './tables.ts';

/** A phone's chart has about this many distinguishable columns. */
const MAX_SINGLE_READING_COUNT = 360;
const NIGHT_BUCKET_MS = 5 * MINUTE_MS;
/** Keeps the reply for any number of years below 100 kB. */
const MAX_BUCKET_COUNT = 180;
/** Close to a lunar month, so that the Moon's phases do not hide the trend over years. */
const LONG_BUCKET_NIGHT_COUNT = 30;
/** A pause counts as a gap from this multiple of the camera's usual spacing, within the limits. */
const GAP_SPACING_FACTOR = 3;
const GAP_LIMITS_MS = [5 * MINUTE_MS, 90 * MINUTE_MS] as const;

type ChartData = Pick<ReadingSeries, 'items' | 'bucketMs' | 'maxSpacingMs'> & { total: Aggregate };

export function serializeReading({ atMs, ...values }: ReadingRow): Reading {
  return { at: formatTimestamp(atMs), ...values };
}

function groupIntoBuckets(
  cameraId: string,
  parts: { offsetMs: number; aggregate: Aggregate }[],
  originMs: number,
  bucketMs: number,
): ChartData {
  const buckets = rollups(
    parts,
    (members) => mergeAggregates(members.map(({ aggregate }) => aggregate)),
    ({ offsetMs }) => Math.floor(offsetMs / bucketMs),
  );
  return {
    items: buckets.map(([index, aggregate]) => ({
      cameraId,
      at: formatTimestamp(originMs + index * bucketMs),
      ...summarizeAggregate(aggregate),
    })),
    bucketMs,
    maxSpacingMs: bucketMs,
    total: mergeAggregates(buckets.map(([, aggregate]) => aggregate)),
  };
}

function loadSingleNight(
  { database }: ServerContext,
  cameraId: string,
  period: ReadingPeriod,
): ChartData {
  const rows = database
    .select()
    .from(readings)
    .where(matchReadings(cameraId, period))
    .orderBy(readings.atMs)
    .all();
  if (rows.length > MAX_SINGLE_READING_COUNT) {
    const parts = rows.map((row) => ({ offsetMs: row.atMs, aggregate: createAggregate(row) }));
    return groupIntoBuckets(cameraId, parts, 0, NIGHT_BUCKET_MS);
  }
  const spacingMs = median(pairs(rows, (earlier, later) => later.atMs - earlier.atMs)) ?? 0;
  return {
    items: rows.map(serializeReading),
    bucketMs: null,
    maxSpacingMs: clampValue(GAP_SPACING_FACTOR * spacingMs, ...GAP_LIMITS_MS),
    total: mergeAggregates(rows.map(createAggregate)),
  };
}

/** Single nights up to a quarter, weeks up to a year, and lunar months beyond. */
function selectBucketNightCount(nightCount: number): number {
  if (nightCount <= 92) return 1;
  if (nightCount <= 366) return 7;
  return (
    LONG_BUCKET_NIGHT_COUNT * Math.ceil(nightCount / LONG_BUCKET_NIGHT_COUNT / MAX_BUCKET_COUNT)
  );
}

function loadNights(
  context: ServerContext,
  cameraId: string,
  { firstDate, lastDate, startMs }: ReadingPeriod,
): ChartData {
  const firstDateMs = Date.parse(firstDate);
  const bucketMs =
    DAY_MS * selectBucketNightCount(1 + (Date.parse(lastDate) - firstDateMs) / DAY_MS);
  const parts = listNightlyRollups(
    context,
    cameraId,
    between(nightlyRollups.nightDate, firstDate, lastDate),
  ).map(({ nightDate, aggregate }) => ({
    offsetMs: Date.parse(nightDate) - firstDateMs,
    aggregate,
  }));
  return groupIntoBuckets(cameraId, parts, startMs, bucketMs);
}

export function getReadingSeries(
  context: ServerContext,
  camera: CameraRow,
  query: PeriodQuery,
): ReadingSeries {
  const period = resolvePeriod(context, camera, query);
  const isSingleNight = query.range === 'night';
  const { total, ...chart } = (isSingleNight ? loadSingleNight : loadNights)(
    context,
    camera.id,
    period,
  );
  const darkness = isSingleNight ? getTwilightTimes(camera, period).darkness : null;
  return {
    ...chart,
    ...serializePeriod(period),
    ...findAdjacentDates(context, camera.id, period),
    nextCursor: null,
    range: query.range,
    date: period.firstDate,
    darkness: darkness && serializePeriod(darkness),
    summary: summarizeAggregate(total),
    readingCount: total.readingCount,
    valueCounts: getValueCounts(total),
  };
}
