import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

/** Origin of an image's `takenAt`. */
export const timeSourceSchema = z.enum([
  'agent',
  'syncApi',
  'exif',
  'fileName',
  'fileTime',
  'lastModified',
  'fetch',
]);
export type TimeSource = z.infer<typeof timeSourceSchema>;

export const imageSchema = z.object({
  id: idSchema,
  cameraId: idSchema,
  nightId: idSchema,
  /** Start of the exposure. */
  takenAt: timestampSchema,
  timeSource: timeSourceSchema,
  /** `windowStartAt` to `windowEndAt` certainly contains the exposure. */
  windowStartAt: timestampSchema,
  windowEndAt: timestampSchema,
  url: z.string(),
  thumbUrl: z.string(),
  width: z.int(),
  height: z.int(),
  exposureMs: z.number().nullable(),
  gain: z.number().nullable(),
  isNight: z.boolean(),
});
export type Image = z.infer<typeof imageSchema>;

export const imageRoutes = {
  getLatestImage: {
    method: 'GET',
    path: '/cameras/:id/latest',
    access: 'user',
    summary: 'The newest image of a camera; 404 before the first one',
    response: imageSchema,
  },
  listImages: {
    method: 'GET',
    path: '/cameras/:id/images',
    access: 'user',
    summary: 'Retained full-size images, newest first',
    query: pageQuerySchema.extend({
      from: timestampSchema.optional(),
      to: timestampSchema.optional(),
      period: z.enum(['day', 'night']).optional(),
    }),
    response: createPageSchema(imageSchema),
  },
  getMedia: {
    method: 'GET',
    path: '/media/:cameraId/:nightDate/:category/:fileName',
    access: 'signature',
    summary: 'A stored file at a signed, expiring address; supports byte ranges',
    query: z.object({
      audience: z.string().default(''),
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
    contentType: 'application/octet-stream',
  },
} as const satisfies RouteTable;
