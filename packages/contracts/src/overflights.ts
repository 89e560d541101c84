import { z } from 'zod';
import { SECOND_MS } from './durations.ts';
import { idSchema, nameSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { orbitalElementsStatusSchema, pathPointSchema } from './satellites.ts';
import { latitudeSchema, longitudeSchema } from './sites.ts';

/** A path covers at most this time before and after the reply's `at`. */
export const OVERFLIGHT_HISTORY_MS = 60 * SECOND_MS;
export const OVERFLIGHT_FORECAST_MS = 120 * SECOND_MS;
export const MAX_RECEIVER_POSITION_COUNT = 500;

export const receiverKindSchema = z.enum(['aircraft', 'balloon']);
export type ReceiverKind = z.infer<typeof receiverKindSchema>;

export const receiverPositionSchema = z.object({
  /** ICAO address of an aircraft, or serial number of a radiosonde. */
  objectId: idSchema,
  name: nameSchema.nullable(),
  at: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  heightM: z.number().min(-1000).max(60_000),
});
export type ReceiverPosition = z.infer<typeof receiverPositionSchema>;

/** A report without positions says that the receiver works and hears nothing in view. */
export const receiverReportSchema = z.object({
  kind: receiverKindSchema,
  positions: z.array(receiverPositionSchema).max(MAX_RECEIVER_POSITION_COUNT),
});
export type ReceiverReport = z.infer<typeof receiverReportSchema>;

export const overflightSchema = z.object({
  /** Unique across kinds and stable between replies. */
  id: z.string(),
  kind: z.enum(['satellite', ...receiverKindSchema.options]),
  name: z.string(),
  /** Estimated magnitude of a sunlit satellite; otherwise null. */
  mag: z.number().nullable(),
  points: z.array(pathPointSchema),
});
export type Overflight = z.infer<typeof overflightSchema>;

/** `absent` has never reported; `offline` has not reported lately. */
const receiverStateSchema = z.enum(['absent', 'online', 'offline']);
export type ReceiverState = z.infer<typeof receiverStateSchema>;

export const overflightSnapshotSchema = z.object({
  at: timestampSchema,
  elements: orbitalElementsStatusSchema,
  receivers: z.record(receiverKindSchema, receiverStateSchema),
  overflights: z.array(overflightSchema),
});
export type OverflightSnapshot = z.infer<typeof overflightSnapshotSchema>;

export const overflightRoutes = {
  getOverflights: {
    method: 'GET',
    path: '/cameras/:id/overflights',
    access: 'user',
    summary: 'Timed paths of satellites, aircraft and balloons around `at` (default: now)',
    query: z.object({ at: timestampSchema.optional() }),
    response: overflightSnapshotSchema,
  },
  reportReceiverPositions: {
    method: 'POST',
    path: '/device/receiver-reports',
    access: 'device',
    summary: "Positions from the owner's aircraft or radiosonde receiver",
    body: receiverReportSchema,
  },
} as const satisfies RouteTable;
