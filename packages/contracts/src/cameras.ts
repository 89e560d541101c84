import { z } from 'zod';
import { cameraStatusSchema } from './camera-status.ts';
import { imageSchema } from './images.ts';
import { deviceIdSchema } from './pairing.ts';
import {
  createPageSchema,
  httpUrlSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { localTimeRulesSchema, siteSchema } from './sites.ts';

export const cameraKindSchema = z.enum(['own', 'typeA', 'typeB']);
export type CameraKind = z.infer<typeof cameraKindSchema>;

const sharingSchema = z.object({
  shared: z.boolean(),
  publicPage: z.boolean(),
  inNetwork: z.boolean(),
});

export const cameraSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  kind: cameraKindSchema,
  deviceId: z.string().nullable(),
  baseUrl: z.string().nullable(),
  apiUser: z.string().nullable(),
  imageUrl: z.string().nullable(),
  ...siteSchema.shape,
  ...localTimeRulesSchema.shape,
  /** Azimuth at the top of the image; null before calibration. */
  azimuthOffsetDeg: z.number().nullable(),
  status: cameraStatusSchema,
  lastSeenAt: timestampSchema.nullable(),
  ...sharingSchema.shape,
  slug: z.string().nullable(),
  latestImage: imageSchema.nullable(),
});
export type Camera = z.infer<typeof cameraSchema>;

/** The characters that indi-allsky accepts in a SyncAPI user name. */
export const apiUserSchema = z
  .string()
  .trim()
  .regex(/^[\w@.-]{1,100}$/, 'Expected 1 to 100 characters of A-Z a-z 0-9 _ @ . -');
export const apiKeySchema = z.string().trim().min(1).max(256);
/** SHA-256 of a TLS certificate as colon-separated hex pairs. */
const certificateFingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

const newCameraBaseSchema = siteSchema.extend({
  name: nameSchema,
  inNetwork: z.boolean().default(false),
});

export const newCameraSchema = z.discriminatedUnion('kind', [
  newCameraBaseSchema.extend({ kind: z.literal('own'), deviceId: deviceIdSchema }),
  newCameraBaseSchema.extend({
    kind: z.literal('typeA'),
    /** Without `baseUrl` the camera only pushes. */
    baseUrl: httpUrlSchema.nullish(),
    apiUser: apiUserSchema,
    apiKey: apiKeySchema,
    certificateFingerprint: certificateFingerprintSchema.optional(),
  }),
  newCameraBaseSchema.extend({
    kind: z.literal('typeB'),
    imageUrl: httpUrlSchema,
    certificateFingerprint: certificateFingerprintSchema.optional(),
  }),
]);
export type NewCamera = z.infer<typeof newCameraSchema>;

export const cameraChangesSchema = z
  .object({
    name: nameSchema,
    ...siteSchema.shape,
    ...sharingSchema.shape,
    /**
     * A new address is validated by one fetch, and the camera keeps its history. Null is accepted
     * for an address that the camera does not have, so that a whole Camera can be sent back.
     */
    imageUrl: httpUrlSchema.nullable(),
    baseUrl: httpUrlSchema.nullable(),
    certificateFingerprint: certificateFingerprintSchema,
    /** Replaces the key of a Type A camera, which cannot be read back. */
    apiKey: apiKeySchema,
  })
  .partial();
export type CameraChanges = z.infer<typeof cameraChangesSchema>;

export const cameraRoutes = {
  createCamera: {
    method: 'POST',
    path: '/cameras',
    access: 'user',
    summary: 'Add a camera; an address is validated by fetching one image',
    body: newCameraSchema,
    response: cameraSchema,
    status: 201,
  },
  listCameras: {
    method: 'GET',
    path: '/cameras',
    access: 'user',
    summary: "All of the user's cameras",
    response: createPageSchema(cameraSchema),
  },
  getCamera: {
    method: 'GET',
    path: '/cameras/:id',
    access: 'user',
    summary: 'One camera',
    response: cameraSchema,
  },
  updateCamera: {
    method: 'PATCH',
    path: '/cameras/:id',
    access: 'user',
    summary: 'Change the name, location, address, API key or sharing switches',
    body: cameraChangesSchema,
    response: cameraSchema,
  },
  deleteCamera: {
    method: 'DELETE',
    path: '/cameras/:id',
    access: 'user',
    summary: 'Delete a camera with its images, readings and device token',
  },
} as const satisfies RouteTable;
