import { z } from 'zod';
import { cameraSchema } from './cameras.ts';
import { eventTypeSchema } from './detections.ts';
import { imageSchema } from './images.ts';
import { nightSchema } from './nights.ts';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

/** Rounds a latitude or longitude to 0.1° (about 11 km) for anyone but the camera's owner. */
export function roundPublicCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

export const publicCameraSchema = cameraSchema
  .pick({
    id: true,
    name: true,
    lat: true,
    lon: true,
    timeZone: true,
    utcOffsets: true,
    status: true,
    lastSeenAt: true,
    inNetwork: true,
  })
  .extend({
    slug: z.string(),
    /** Typical mag/arcsec² of recent clear nights; null outside the network. */
    skyBrightness: z.number().nullable(),
    latestImage: imageSchema
      .pick({
        id: true,
        takenAt: true,
        windowEndAt: true,
        url: true,
        thumbUrl: true,
        width: true,
        height: true,
        exposureMs: true,
        gain: true,
        isNight: true,
      })
      .nullable(),
  });
export type PublicCamera = z.infer<typeof publicCameraSchema>;

/** The trail of a satellite or aircraft, with its time, would locate the camera. */
export const publicEventTypeSchema = eventTypeSchema.exclude(['satellite', 'aircraft']);

export const publicEventSchema = z.object({
  id: idSchema,
  type: publicEventTypeSchema,
  at: timestampSchema,
  imageUrl: z.string(),
});
export type PublicEvent = z.infer<typeof publicEventSchema>;

export const publicCameraDetailSchema = publicCameraSchema.extend({
  lastNight: nightSchema
    .pick({
      date: true,
      timelapseUrl: true,
      keogramUrl: true,
      startrailsUrl: true,
      meteorCount: true,
    })
    .nullable(),
  /** The most recent events, newest first. */
  events: z.array(publicEventSchema),
});
export type PublicCameraDetail = z.infer<typeof publicCameraDetailSchema>;

export const publicPageRoutes = {
  listPublicCameras: {
    method: 'GET',
    path: '/public/cameras',
    access: 'visitor',
    summary: 'Shared cameras that have a public page, newest first',
    query: pageQuerySchema,
    response: createPageSchema(publicCameraSchema),
  },
  getPublicCamera: {
    method: 'GET',
    path: '/public/cameras/:slug',
    access: 'visitor',
    summary: "A camera's public page: live image, last night and recent events",
    response: publicCameraDetailSchema,
  },
} as const satisfies RouteTable;
