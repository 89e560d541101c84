import { z } from 'zod';
import { detectionSchema, eventTypeSchema } from './detections.ts';
import { imageSchema } from './images.ts';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';

export const skyEventSchema = z.object({
  id: idSchema,
  cameraId: idSchema,
  nightId: idSchema,
  ...detectionSchema.omit({ frameTakenAt: true }).shape,
  /** The satellite's name or the aircraft's call sign. */
  objectName: z.string().nullable(),
  /** The start of an aurora display; otherwise the middle of `startAt` and `endAt`. */
  at: timestampSchema,
  /** The crop. */
  imageUrl: z.string(),
  /** Null for a sporadic meteor and for other types. */
  showerName: z.string().nullable(),
  fireballId: idSchema.nullable(),
  isDismissed: z.boolean(),
});
export type SkyEvent = z.infer<typeof skyEventSchema>;

export const skyEventDetailSchema = skyEventSchema.extend({
  /** The full frame; null until the camera has uploaded it. */
  frame: imageSchema.nullable(),
});
export type SkyEventDetail = z.infer<typeof skyEventDetailSchema>;

const eventCountsSchema = z.record(eventTypeSchema, z.int());
export type EventCounts = z.infer<typeof eventCountsSchema>;

export const eventSummarySchema = z.object({
  total: eventCountsSchema,
  /** The most recent night whose darkness has begun. */
  latestNight: z.object({ date: dateSchema, counts: eventCountsSchema }).nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const eventRoutes = {
  listEvents: {
    method: 'GET',
    path: '/events',
    access: 'user',
    summary: "Events of one camera, or of all the user's cameras, newest first",
    query: pageQuerySchema.extend({
      cameraId: idSchema.optional(),
      nightId: idSchema.optional(),
      type: z.enum([...eventTypeSchema.options, 'fireball']).optional(),
      from: timestampSchema.optional(),
      state: z.enum(['active', 'dismissed']).default('active'),
    }),
    response: createPageSchema(skyEventSchema),
  },
  getEventSummary: {
    method: 'GET',
    path: '/cameras/:id/event-summary',
    access: 'user',
    summary: 'Counts of events by type, without dismissed ones',
    response: eventSummarySchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    access: 'user',
    summary: 'One event with its full frame',
    response: skyEventDetailSchema,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    access: 'user',
    summary: "Correct an event's type, dismiss it or restore it",
    body: skyEventSchema.pick({ type: true, isDismissed: true }).partial(),
    response: skyEventDetailSchema,
  },
} as const satisfies RouteTable;
