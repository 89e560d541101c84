import { z } from 'zod';
import { dateSchema, percentSchema, timestampSchema } from './primitives.ts';
import { periodSchema } from './readings.ts';
import type { RouteTable } from './route.ts';
import { twilightSchema } from './sites.ts';

export const MAX_GOOD_CLOUD_PCT = 25;
export const MAX_PARTIAL_CLOUD_PCT = 60;

export const weatherVerdictSchema = z.enum(['good', 'partial', 'poor']);
export type WeatherVerdict = z.infer<typeof weatherVerdictSchema>;

export function getWeatherVerdict(meanCloudPct: number): WeatherVerdict {
  if (meanCloudPct <= MAX_GOOD_CLOUD_PCT) return 'good';
  return meanCloudPct <= MAX_PARTIAL_CLOUD_PCT ? 'partial' : 'poor';
}

const cloudEstimateSchema = z.object({
  time: timestampSchema,
  cloudPct: percentSchema,
  /** One standard deviation, in percentage points. */
  uncertaintyPct: percentSchema,
  /** `cloudPct` is what the camera saw. */
  isMeasured: z.boolean(),
});
export type CloudEstimate = z.infer<typeof cloudEstimateSchema>;

/** Lasts from `time` to the next slot, or to the end of darkness. */
export const weatherSlotSchema = cloudEstimateSchema.extend({
  tempC: z.number().nullable(),
});
export type WeatherSlot = z.infer<typeof weatherSlotSchema>;

export const FORECAST_SCORE_DAY_COUNT = 7;

/** Mean absolute errors in percentage points over the last `FORECAST_SCORE_DAY_COUNT` days. */
const forecastScoreSchema = z.object({
  forecastCount: z.int(),
  errorPct: z.number(),
  noChangeErrorPct: z.number(),
});
export type ForecastScore = z.infer<typeof forecastScoreSchema>;

export const weatherSchema = z.object({
  /** The night in progress, or the coming one after dawn. */
  date: dateSchema,
  ...twilightSchema.shape,
  /** Dusk to dawn, extended to solar noon where a crossing is missing; null in polar day. */
  darkness: periodSchema.nullable(),
  moon: z.object({
    illuminatedPct: percentSchema,
    isWaxing: z.boolean(),
    /** The parts of `darkness` with the Moon above the horizon. */
    visiblePeriods: z.array(periodSchema),
  }),
  /** The newest cloud measurement; null when there was none in the last day. */
  current: z
    .object({ time: timestampSchema, cloudPct: percentSchema, tempC: z.number().nullable() })
    .nullable(),
  /** Starts with `current`; empty when that is too old to extrapolate. */
  nextHour: z.array(cloudEstimateSchema),
  /** Empty, like `verdict`, without `current` or without `darkness`. */
  slots: z.array(weatherSlotSchema),
  verdict: weatherVerdictSchema.nullable(),
  meanCloudPct: percentSchema.nullable(),
  uncertaintyPct: percentSchema.nullable(),
  bestWindow: periodSchema.extend({ cloudPct: percentSchema, isMoonless: z.boolean() }).nullable(),
  basis: z.object({
    usesMotion: z.boolean(),
    /** Null without motion, and for a camera whose orientation is unknown. */
    cloudFromAzimuthDeg: z.number().nullable(),
    historyDayCount: z.int(),
    usesNeighbors: z.boolean(),
  }),
  scores: z.object({
    nextHour: forecastScoreSchema.nullable(),
    tonight: forecastScoreSchema.nullable(),
  }),
});
export type Weather = z.infer<typeof weatherSchema>;

export const weatherRoutes = {
  getWeather: {
    method: 'GET',
    path: '/cameras/:id/weather',
    access: 'user',
    summary: "Cloud now and in the next hour, and tonight's outlook with its verdict",
    response: weatherSchema,
  },
} as const satisfies RouteTable;
