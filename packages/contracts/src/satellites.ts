import { z } from 'zod';
import { horizontalDirectionSchema } from './detections.ts';
import { DAY_MS } from './durations.ts';
import { timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { twilightSchema } from './sites.ts';

/** Beyond this age, drag and manoeuvres move a low orbit out of the streak matching tolerance. */
export const MAX_FRESH_ELEMENTS_AGE_MS = 10 * DAY_MS;
/** Beyond this age, the pass times of a low orbit are wrong by many minutes. */
export const MAX_USABLE_ELEMENTS_AGE_MS = 30 * DAY_MS;

export const orbitalElementsStatusSchema = z.object({
  /** `stale` elements predict passes but name no streak; `expired` ones are not used. */
  state: z.enum(['missing', 'fresh', 'stale', 'expired']),
  objectCount: z.int(),
  /** Median epoch of the loaded element sets; null when `state` is `missing`. */
  epochAt: timestampSchema.nullable(),
});
export type OrbitalElementsStatus = z.infer<typeof orbitalElementsStatusSchema>;

/** One sample of a moving object's path. Consecutive samples are interpolated linearly. */
export const pathPointSchema = z.object({
  /** Milliseconds after the `at` of the enclosing reply; negative before it. */
  offsetMs: z.number(),
  positionEcefKm: z.tuple([z.number(), z.number(), z.number()]).readonly(),
  /** True for a satellite in the Earth's shadow. */
  isEclipsed: z.boolean(),
});
export type PathPoint = z.infer<typeof pathPointSchema>;

const satelliteIdentitySchema = z.object({ satName: z.string(), noradId: z.int() });

/** A pass from rising above 10° of elevation to setting below it. */
export const satellitePassSchema = satelliteIdentitySchema.extend({
  startAt: timestampSchema,
  maxAt: timestampSchema,
  endAt: timestampSchema,
  maxElevDeg: z.number(),
  /** Brightest estimated magnitude while visible; null without a standard magnitude. */
  mag: z.number().nullable(),
  /** Sunlit at some time of the pass between civil dusk and dawn. */
  isVisible: z.boolean(),
});
export type SatellitePass = z.infer<typeof satellitePassSchema>;

export const visiblePassSchema = satellitePassSchema.extend({
  /** Azimuth at `maxAt`. */
  maxAzimuthDeg: z.number(),
  visibleStartAt: timestampSchema,
  visibleEndAt: timestampSchema,
  /** Directions at equal time steps from `startAt` to `endAt`. */
  skyPath: z.array(horizontalDirectionSchema.extend({ isEclipsed: z.boolean() })),
});
export type VisiblePass = z.infer<typeof visiblePassSchema>;

export const overheadSatelliteSchema = satelliteIdentitySchema.extend({
  azimuthDeg: z.number(),
  elevationDeg: z.number(),
  isEclipsed: z.boolean(),
  /** Estimated magnitude; null in eclipse or without a standard magnitude. */
  mag: z.number().nullable(),
  points: z.array(pathPointSchema),
});
export type OverheadSatellite = z.infer<typeof overheadSatelliteSchema>;

export const groundTrackSchema = satelliteIdentitySchema.extend({
  points: z.array(pathPointSchema),
});
export type GroundTrack = z.infer<typeof groundTrackSchema>;

export const satelliteOverviewSchema = twilightSchema.extend({
  at: timestampSchema,
  elements: orbitalElementsStatusSchema,
  /** Number of loaded objects above the horizon, of any brightness. */
  aboveHorizonCount: z.int(),
  /** The brightest objects above the horizon, sunlit ones first. */
  overhead: z.array(overheadSatelliteSchema),
  /** Tonight's brightest visible passes, in order of `startAt`. */
  passes: z.array(visiblePassSchema),
  groundTracks: z.array(groundTrackSchema),
});
export type SatelliteOverview = z.infer<typeof satelliteOverviewSchema>;

export const satelliteRoutes = {
  getSatellites: {
    method: 'GET',
    path: '/cameras/:id/satellites',
    access: 'user',
    summary: "Satellites overhead, tonight's visible passes and ground tracks",
    response: satelliteOverviewSchema,
  },
} as const satisfies RouteTable;
