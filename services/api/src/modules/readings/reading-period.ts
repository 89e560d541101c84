import { getNightInterval, type TimeInterval } from '@nightdome/astronomy';
import { formatTimestamp, type Period, type ReadingRange } from '@nightdome/contracts';
import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { formatLocalDate, getNightIntervalOfDate } from '../sites/local-time.ts';
import { nightlyRollups } from './tables.ts';

export interface PeriodQuery {
  range: ReadingRange;
  date?: string;
}

/** Consecutive whole nights, from `firstDate` to `lastDate` inclusive. */
export interface ReadingPeriod extends TimeInterval {
  firstDate: string;
  lastDate: string;
}

export function serializePeriod({ startMs, endMs }: TimeInterval): Period {
  return { startAt: formatTimestamp(startMs), endAt: formatTimestamp(endMs) };
}

function findNightDate(
  { database }: ServerContext,
  cameraId: string,
  order: typeof asc,
  condition?: SQL,
): string | null {
  const row = database
    .select({ nightDate: nightlyRollups.nightDate })
    .from(nightlyRollups)
    .where(and(eq(nightlyRollups.cameraId, cameraId), condition))
    .orderBy(order(nightlyRollups.nightDate))
    .get();
  return row?.nightDate ?? null;
}

function getDateBounds(
  context: ServerContext,
  camera: CameraRow,
  query: PeriodQuery,
): [firstDate: string, lastDate: string] {
  const newestDate = findNightDate(context, camera.id, desc);
  const date =
    query.date ??
    newestDate ??
    formatLocalDate(getNightInterval(camera, context.clock.getTimeMs()).startMs, camera.timeZone);
  const [year, month] = date.split('-');
  switch (query.range) {
    case 'night':
      return [date, date];
    case 'month': {
      const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
      return [`${year}-${month}-01`, `${year}-${month}-${dayCount}`];
    }
    case 'year':
      return [`${year}-01-01`, `${year}-12-31`];
    case 'all':
      return [findNightDate(context, camera.id, asc) ?? date, newestDate ?? date];
  }
}

export function resolvePeriod(
  context: ServerContext,
  camera: CameraRow,
  query: PeriodQuery,
): ReadingPeriod {
  const [firstDate, lastDate] = getDateBounds(context, camera, query);
  return {
    firstDate,
    lastDate,
    startMs: getNightIntervalOfDate(camera, camera.timeZone, firstDate).startMs,
    endMs: getNightIntervalOfDate(camera, camera.timeZone, lastDate).endMs,
  };
}

export function findAdjacentDates(
  context: ServerContext,
  cameraId: string,
  { firstDate, lastDate }: ReadingPeriod,
): { previousDate: string | null; nextDate: string | null } {
  return {
    previousDate: findNightDate(context, cameraId, desc, lt(nightlyRollups.nightDate, firstDate)),
    nextDate: findNightDate(context, cameraId, asc, gt(nightlyRollups.nightDate, lastDate)),
  };
}
