import { z } from 'zod';
import { createPageSchema, dateSchema, idSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const READING_METRICS = [
  'skyBrightness',
  'tempC',
  'humidityPct',
  'starCount',
  'starFwhmPx',
  'cloudPct',
] as const;
export type ReadingMetric = (typeof READING_METRICS)[number];

/** Builds an object with one property for each of `READING_METRICS`. */
export function mapReadingMetrics<Value>(
  getValue: (metric: ReadingMetric) => Value,
): Record<ReadingMetric, Value> {
  const values = {} as Record<ReadingMetric, Value>;
  for (const metric of READING_METRICS) values[metric] = getValue(metric);
  return values;
}

const readingValuesSchema = z.object(mapReadingMetrics(() => z.number().nullable()));
export type ReadingValues = z.infer<typeof readingValuesSchema>;

/** Means, with the extremes of the readings that they summarise. */
const readingSummarySchema = readingValuesSchema.extend({
  min: readingValuesSchema,
  max: readingValuesSchema,
});
export type ReadingSummary = z.infer<typeof readingSummarySchema>;

/** One frame's values or, with `min` and `max`, the means of the bucket that starts at `at`. */
export const readingSchema = z.object({
  cameraId: idSchema,
  at: timestampSchema,
  ...readingSummarySchema.partial({ min: true, max: true }).shape,
});
export type Reading = z.infer<typeof readingSchema>;

export const periodSchema = z.object({ startAt: timestampSchema, endAt: timestampSchema });
export type Period = z.infer<typeof periodSchema>;

export const readingRangeSchema = z.enum(['night', 'month', 'year', 'all']);
export type ReadingRange = z.infer<typeof readingRangeSchema>;

export const readingSeriesSchema = createPageSchema(readingSchema).extend({
  range: readingRangeSchema,
  /** The period's first night. */
  date: dateSchema,
  ...periodSchema.shape,
  /** The nearest nights with readings outside the period. */
  previousDate: dateSchema.nullable(),
  nextDate: dateSchema.nullable(),
  /** Civil dusk to dawn; null in polar day and for ranges longer than a night. */
  darkness: periodSchema.nullable(),
  /** Null when each item is a single reading. */
  bucketMs: z.number().nullable(),
  /** Nothing was measured between consecutive items that are further apart. */
  maxSpacingMs: z.number(),
  summary: readingSummarySchema,
  readingCount: z.int(),
  /** For each metric, the number of readings that have a value. */
  valueCounts: z.object(mapReadingMetrics(() => z.int())),
});
export type ReadingSeries = z.infer<typeof readingSeriesSchema>;

export const yearStatisticsSchema = z.object({
  year: z.int(),
  /** Nights with a cloud measurement between dusk and dawn. */
  measuredNightCount: z.int(),
  clearNightCount: z.int(),
  clearHourCount: z.int(),
  /** mag/arcsec² of clear, moonless hours. */
  darkestSkyBrightness: z.number().nullable(),
  medianSkyBrightness: z.number().nullable(),
  minTempC: z.number().nullable(),
  maxTempC: z.number().nullable(),
  medianStarFwhmPx: z.number().nullable(),
  meteorCount: z.int(),
});
export type YearStatistics = z.infer<typeof yearStatisticsSchema>;

/** Any night in the period; by default the newest night with readings. */
const periodDateSchema = dateSchema
  .refine((date) => date >= '1970' && date < '2200', 'Expected a year from 1970 to 2199')
  .optional();

export const readingRoutes = {
  getReadings: {
    method: 'GET',
    path: '/cameras/:id/readings',
    access: 'user',
    summary: 'Readings of a night, a month, a year or all years, aggregated for a chart',
    query: z.object({ range: readingRangeSchema.default('night'), date: periodDateSchema }),
    response: readingSeriesSchema,
  },
  getLatestReading: {
    method: 'GET',
    path: '/cameras/:id/readings/latest',
    access: 'user',
    summary: 'The newest reading',
    response: z.object({ reading: readingSchema.nullable() }),
  },
  listYearStatistics: {
    method: 'GET',
    path: '/cameras/:id/readings/statistics',
    access: 'user',
    summary: 'Statistics of each year with readings, newest first',
    response: createPageSchema(yearStatisticsSchema),
  },
  exportReadings: {
    method: 'GET',
    path: '/cameras/:id/readings/export',
    access: 'user',
    summary: 'Readings as CSV, with a row for each frame or each hour',
    query: z.object({
      range: readingRangeSchema.default('all'),
      date: periodDateSchema,
      resolution: z.enum(['frame', 'hour']).default('frame'),
    }),
    contentType: 'text/csv',
  },
} as const satisfies RouteTable;
