import { MAX_GOOD_CLOUD_PCT, type YearStatistics } from '@nightdome/contracts';
import { groups, max, median, sum } from 'd3-array';
import { and, between, eq, gte, isNotNull, lt, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { countEvents } from '../events/event-queries.ts';
import { events } from '../events/tables.ts';
import {
  type Aggregate,
  getMeans,
  mergeAggregates,
  roundValue,
  summarizeAggregate,
} from './aggregate.ts';
import { matchNightHours, matchPhotometricHours } from './dark-hours.ts';
import { resolvePeriod } from './reading-period.ts';
import { listNightlyRollups } from './reading-queries.ts';
import { hourlyRollups } from './tables.ts';

function getCloudStatistics(
  { database }: ServerContext,
  condition: SQL | undefined,
): Pick<YearStatistics, 'measuredNightCount' | 'clearNightCount' | 'clearHourCount'> {
  const nights = database
    .select({
      cloudPct: sql<number>`avg(${hourlyRollups.cloudPct})`,
      clearHourCount: sql<number>`sum(${hourlyRollups.cloudPct} <= ${MAX_GOOD_CLOUD_PCT})`,
    })
    .from(hourlyRollups)
    .where(and(condition, isNotNull(hourlyRollups.cloudPct)))
    .groupBy(hourlyRollups.nightDate)
    .all();
  return {
    measuredNightCount: nights.length,
    clearNightCount: nights.filter(({ cloudPct }) => cloudPct <= MAX_GOOD_CLOUD_PCT).length,
    clearHourCount: sum(nights, ({ clearHourCount }) => clearHourCount),
  };
}

function getSkyStatistics(
  { database }: ServerContext,
  condition: SQL | undefined,
): Pick<YearStatistics, 'darkestSkyBrightness' | 'medianSkyBrightness'> {
  const hours = database
    .select({ value: hourlyRollups.skyBrightness })
    .from(hourlyRollups)
    .where(condition)
    .all();
  return {
    darkestSkyBrightness: roundValue(max(hours, ({ value }) => value)),
    medianSkyBrightness: roundValue(median(hours, ({ value }) => value)),
  };
}

function getYearStatistics(
  context: ServerContext,
  camera: CameraRow,
  year: string,
  nights: Aggregate[],
): YearStatistics {
  const period = resolvePeriod(context, camera, { range: 'year', date: `${year}-01-01` });
  const isInYear = between(hourlyRollups.nightDate, period.firstDate, period.lastDate);
  const summary = summarizeAggregate(mergeAggregates(nights));
  const eventCounts = countEvents(
    context,
    and(
      eq(events.cameraId, camera.id),
      eq(events.type, 'meteor'),
      gte(events.atMs, period.startMs),
      lt(events.atMs, period.endMs),
    ),
  );
  return {
    year: Number(year),
    ...getCloudStatistics(context, and(matchNightHours(camera.id), isInYear)),
    ...getSkyStatistics(context, and(matchPhotometricHours(camera.id), isInYear)),
    minTempC: summary.min.tempC,
    maxTempC: summary.max.tempC,
    medianStarFwhmPx: roundValue(median(nights, (night) => getMeans(night).starFwhmPx)),
    meteorCount: eventCounts.meteor,
  };
}

/** Newest first. A night belongs to the year of its evening. */
export function listYearStatistics(context: ServerContext, camera: CameraRow): YearStatistics[] {
  return groups(listNightlyRollups(context, camera.id), ({ nightDate }) => nightDate.slice(0, 4))
    .map(([year, nights]) =>
      getYearStatistics(
        context,
        camera,
        year,
        nights.map(({ aggregate }) => aggregate),
      ),
    )
    .reverse();
}
