import { z } from 'zod';
import { frameReportSchema, sensorValuesSchema } from './analysis.ts';
import { settingsRequestSchema, versionedSettingsSchema } from './camera-settings.ts';
import { detectionSchema } from './detections.ts';
import { MINUTE_MS, SECOND_MS } from './durations.ts';
import { errorCodeSchema } from './errors.ts';
import { deviceIdSchema, secretTokenSchema } from './pairing.ts';
import { idSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { siteSchema } from './sites.ts';

export const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
/** Below the 30 s idle timeout that is common in reverse proxies. */
export const LONG_POLL_TIMEOUT_MS = 25 * SECOND_MS;
/** Exceeds one stacking period plus the longest subframe. */
const MAX_STACK_DURATION_MS = 5 * MINUTE_MS;

export const captureFailureSchema = z.enum([
  'cameraNotFound',
  'cameraBusy',
  'programMissing',
  'streamFailed',
]);
export type CaptureFailure = z.infer<typeof captureFailureSchema>;

export const boardStatusSchema = z.object({
  cpuTempC: z.number().nullable(),
  uptimeS: z.int().nonnegative(),
  isUndervoltage: z.boolean().nullable(),
});
export type BoardStatus = z.infer<typeof boardStatusSchema>;

export const heartbeatSchema = boardStatusSchema.extend({
  /** Camera clock minus server clock. */
  clockOffsetMs: z.int(),
  diskFreeMb: z.number().nonnegative(),
  /** Null without a heater. */
  dewHeaterOn: z.boolean().nullable(),
  hasHeaterFault: z.boolean(),
  hasSensorFault: z.boolean(),
  /** Air temperature minus dew point. */
  dewPointSpreadC: z.number().nullable(),
  /** Null where the camera cannot measure the illuminance. */
  isNightMode: z.boolean().nullable(),
  /** Null while subframes arrive. */
  captureStall: z
    .object({ durationMs: z.number().nonnegative(), cause: captureFailureSchema.nullable() })
    .nullable(),
  queuedUploadCount: z.int().nonnegative(),
  /** The server's error code if it refused the last upload. */
  uploadErrorCode: errorCodeSchema.nullable(),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

export const imageUploadSchema = z
  .object({
    /** Start of the first subframe. It identifies the image, which makes the upload idempotent. */
    takenAt: timestampSchema,
    /** End of the last subframe. */
    endAt: timestampSchema,
    /** Exposure of one subframe. */
    exposureMs: z.number().positive().nullable(),
    gain: z.number().positive().nullable(),
    report: frameReportSchema,
    sensors: sensorValuesSchema,
  })
  .refine(
    ({ takenAt, endAt }) => {
      const durationMs = Date.parse(endAt) - Date.parse(takenAt);
      return durationMs >= 0 && durationMs <= MAX_STACK_DURATION_MS;
    },
    { path: ['endAt'], error: `Expected 0 to ${MAX_STACK_DURATION_MS} ms after takenAt` },
  );
export type ImageUpload = z.infer<typeof imageUploadSchema>;

export const deviceConfigurationSchema = z.object({
  /** Opaque digest of the other fields. */
  revision: z.string(),
  site: siteSchema,
  /** The last save, until the camera has acknowledged or rejected it. */
  settingsRequest: settingsRequestSchema.nullable(),
  /** Identifies a pending Wi-Fi change, for which the camera opens its hotspot once. */
  setupRequestId: z.string().nullable(),
});
export type DeviceConfiguration = z.infer<typeof deviceConfigurationSchema>;

export const settingsReportSchema = versionedSettingsSchema.extend({
  /** False acknowledges a request. True reports a change on the camera and rejects any request. */
  isLocalChange: z.boolean(),
});
export type SettingsReport = z.infer<typeof settingsReportSchema>;

export const deviceLinkRoutes = {
  enrollDevice: {
    method: 'POST',
    path: '/device/enroll',
    access: 'visitor',
    summary: 'Exchange an enrollment token for a device token',
    body: z.object({ enrollmentToken: secretTokenSchema, deviceId: deviceIdSchema }),
    response: z.object({
      cameraId: idSchema,
      deviceToken: secretTokenSchema,
      site: siteSchema,
      settings: versionedSettingsSchema,
    }),
  },
  getServerTime: {
    method: 'GET',
    path: '/device/time',
    access: 'device',
    summary: "The server's time, from which the camera measures its clock offset",
    response: z.object({ at: timestampSchema }),
  },
  sendHeartbeat: {
    method: 'POST',
    path: '/device/heartbeat',
    access: 'device',
    summary: 'Report health and the clock offset',
    body: heartbeatSchema,
  },
  uploadImage: {
    method: 'POST',
    path: '/device/images',
    access: 'device',
    summary: 'Upload a stacked image with its analysis; idempotent',
    body: imageUploadSchema,
    fileField: 'image',
  },
  uploadDetection: {
    method: 'POST',
    path: '/device/detections',
    access: 'device',
    summary: 'Upload a detection with its crop, after its image; idempotent',
    body: detectionSchema,
    fileField: 'crop',
  },
  pollDeviceConfiguration: {
    method: 'GET',
    path: '/device/configuration',
    access: 'device',
    summary: 'Long poll: replies when the configuration differs from `revision`, or after 25 s',
    query: z.object({ revision: z.string().max(64).optional() }),
    response: deviceConfigurationSchema,
  },
  reportDeviceSettings: {
    method: 'PUT',
    path: '/device/settings',
    access: 'device',
    summary: 'Acknowledge a settings request or report a local change; gives the assigned version',
    body: settingsReportSchema,
    response: versionedSettingsSchema.pick({ version: true }),
  },
} as const satisfies RouteTable;
