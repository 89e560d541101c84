import { z } from 'zod';
import { DAY_MS, SECOND_MS } from './durations.ts';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { latitudeSchema, longitudeSchema } from './sites.ts';

/** Largest gap between the time intervals of two detections of one meteor. */
export const FIREBALL_PAIRING_WINDOW_MS = 2 * SECOND_MS;
/** An unsolved fireball is `pending` for this long after it appeared, then `insufficient`. */
export const FIREBALL_PENDING_MS = DAY_MS;

export const fireballStatusSchema = z.enum(['pending', 'solved', 'insufficient']);
export type FireballStatus = z.infer<typeof fireballStatusSchema>;

export const unsolvedReasonSchema = z.enum([
  'singleCamera',
  'notCalibrated',
  'poorGeometry',
  'inconsistentTracks',
]);
export type UnsolvedReason = z.infer<typeof unsolvedReasonSchema>;

const groundPointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type GroundPoint = z.infer<typeof groundPointSchema>;

/** GeoJSON polygon. Longitudes continue past ±180° where the ring crosses the antimeridian. */
export const fallAreaSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.tuple([z.number(), latitudeSchema]))),
});
export type FallArea = z.infer<typeof fallAreaSchema>;

/** Heliocentric elements on the J2000 ecliptic. A hyperbola has a negative semi-major axis. */
const orbitElementsSchema = z.object({
  semiMajorAxisAu: z.number(),
  eccentricity: z.number(),
  perihelionAu: z.number(),
  inclinationDeg: z.number(),
  argumentOfPerihelionDeg: z.number(),
  ascendingNodeDeg: z.number(),
});
export type MeteoroidOrbit = z.infer<typeof orbitElementsSchema>;

/** J2000 direction from which the meteoroid came. */
const radiantSchema = z.object({ raDeg: z.number(), decDeg: z.number() });

export const fireballSolutionSchema = z.object({
  /** Evenly spaced from the first to the last observed point. Heights are above sea level. */
  track: z.array(groundPointSchema.extend({ heightKm: z.number() })),
  startHeightKm: z.number().nullable(),
  endHeightKm: z.number().nullable(),
  lengthKm: z.number().nullable(),
  /** Azimuth of the direction of travel at the start. */
  headingDeg: z.number().nullable(),
  /** Angle of descent below the horizontal at the start. */
  slopeDeg: z.number().nullable(),
  /** Initial speed in the inertial frame; null without timing. */
  speedKmS: z.number().nullable(),
  /** Speed over the ground at the last observed point. */
  endSpeedKmS: z.number().nullable(),
  durationS: z.number().nullable(),
  /** Apparent radiant. */
  radiant: radiantSchema.nullable(),
  /** Radiant and speed before the Earth's gravity acted. */
  geocentricRadiant: radiantSchema.extend({ speedKmS: z.number() }).nullable(),
  orbit: orbitElementsSchema.nullable(),
  /** One standard deviation of each figure. */
  uncertainty: z
    .object({
      startHeightKm: z.number(),
      endHeightKm: z.number(),
      radiantDeg: z.number(),
      speedKmS: z.number().nullable(),
      endSpeedKmS: z.number().nullable(),
      orbit: orbitElementsSchema.nullable(),
    })
    .nullable(),
  fallArea: fallAreaSchema.nullable(),
  /** Where a typical stone of each mass lands; empty without a fall area. */
  fallLine: z.array(groundPointSchema.extend({ massKg: z.number() })),
  isWindKnown: z.boolean(),
});
export type FireballSolution = z.infer<typeof fireballSolutionSchema>;

/** The solution fields of a fireball that is not solved. */
export const EMPTY_FIREBALL_SOLUTION: FireballSolution = {
  track: [],
  startHeightKm: null,
  endHeightKm: null,
  lengthKm: null,
  headingDeg: null,
  slopeDeg: null,
  speedKmS: null,
  endSpeedKmS: null,
  durationS: null,
  radiant: null,
  geocentricRadiant: null,
  orbit: null,
  uncertainty: null,
  fallArea: null,
  fallLine: [],
  isWindKnown: false,
};

const publicContributorSchema = z.object({
  /** Null for a camera that is unshared or deleted. Coordinates are rounded to 0.1°. */
  camera: groundPointSchema
    .extend({ id: idSchema, name: z.string(), slug: z.string().nullable() })
    .nullable(),
  /** Crop of the detection. */
  imageUrl: z.string().nullable(),
  /** RMS angle between the camera's sight lines and the solved path. */
  residualDeg: z.number().nullable(),
});

const contributorSchema = publicContributorSchema.extend({
  /** Set only for the user's own cameras, which also have exact coordinates. */
  eventId: idSchema.nullable(),
  /** Correction to add to the camera's times; null without timing or for another user's camera. */
  clockOffsetS: z.number().nullable(),
});
export type FireballContributor = z.infer<typeof contributorSchema>;

/**
 * Allowlist for visitors. It has no sight line, range or convergence angle: with the track, each
 * of those constrains a camera's position.
 */
export const publicFireballSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  status: fireballStatusSchema,
  /** Null when `status` is `solved`. */
  reason: unsolvedReasonSchema.nullable(),
  /** Ids of the `contributors` that have a `camera`. */
  cameraIds: z.array(idSchema),
  contributors: z.array(publicContributorSchema),
  ...fireballSolutionSchema.shape,
});
export type PublicFireball = z.infer<typeof publicFireballSchema>;

export const fireballSchema = publicFireballSchema.extend({
  contributors: z.array(contributorSchema),
});
export type Fireball = z.infer<typeof fireballSchema>;

export const fireballRoutes = {
  listFireballs: {
    method: 'GET',
    path: '/fireballs',
    access: 'visitor',
    summary: "The network's fireballs, newest first",
    query: pageQuerySchema.extend({ status: fireballStatusSchema.optional() }),
    response: createPageSchema(publicFireballSchema),
  },
  getFireball: {
    method: 'GET',
    path: '/fireballs/:id',
    access: 'visitor',
    summary: 'One fireball',
    response: publicFireballSchema,
  },
  getAccountFireball: {
    method: 'GET',
    path: '/account/fireballs/:id',
    access: 'user',
    summary: "One fireball, with the user's own contributions identified",
    response: fireballSchema,
  },
  exportEventEcsv: {
    method: 'GET',
    path: '/events/:id/ecsv',
    access: 'user',
    summary: "An event's sight lines as a Global Fireball Exchange file",
    contentType: 'text/plain',
  },
} as const satisfies RouteTable;
