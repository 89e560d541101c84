import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

/** Each issue code with the check that it fails, in order of urgency. */
export const HEALTH_ISSUE_CHECKS = {
  NEVER_CONNECTED: 'connection',
  CAMERA_UNREACHABLE: 'connection',
  FETCH_FAILED: 'connection',
  UNDERVOLTAGE: 'power',
  CAPTURE_STALLED: 'capture',
  IMAGE_FROZEN: 'capture',
  PLACARD_SHOWN: 'capture',
  UPLOAD_DELAYED: 'upload',
  UPLOAD_REFUSED: 'upload',
  SERVER_STORAGE_FULL: 'upload',
  CPU_OVERHEATED: 'cpu',
  DISK_SPACE_LOW: 'disk',
  CLOCK_OFFSET: 'clock',
  CLOCK_HOURS_OFFSET: 'clock',
  LONGITUDE_FLIPPED: 'alignment',
  LATITUDE_FLIPPED: 'alignment',
  CAMERA_MOVED: 'alignment',
  SENSOR_FAILED: 'sensor',
  DEW_HEATER_FAILED: 'heater',
  DEW_RISK: 'heater',
} as const;
export type HealthIssueCode = keyof typeof HEALTH_ISSUE_CHECKS;
export type HealthCheck = (typeof HEALTH_ISSUE_CHECKS)[HealthIssueCode];
export const HEALTH_ISSUE_CODES = Object.keys(HEALTH_ISSUE_CHECKS) as HealthIssueCode[];

export const healthIssueSchema = z.object({ code: z.enum(HEALTH_ISSUE_CODES), hint: z.string() });
export type HealthIssue = z.infer<typeof healthIssueSchema>;

/** A value that the camera does not report is null. */
export const healthSchema = z.object({
  cameraId: idSchema,
  /** Time of the last heartbeat, or of the reply where there is none. */
  at: timestampSchema,
  cpuTempC: z.number().nullable(),
  diskFreeMb: z.number().nullable(),
  uptimeS: z.int().nullable(),
  lastSeenAt: timestampSchema.nullable(),
  lastUploadAt: timestampSchema.nullable(),
  /** Null without a heater. */
  dewHeaterOn: z.boolean().nullable(),
  /** Within the last hour. */
  isUndervoltage: z.boolean().nullable(),
  isNightMode: z.boolean().nullable(),
  isCalibrated: z.boolean(),
  /** Camera clock minus server clock. */
  clockOffsetMs: z.number().nullable(),
  queuedUploadCount: z.int().nullable(),
  issues: z.array(healthIssueSchema),
});
export type Health = z.infer<typeof healthSchema>;

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/cameras/:id/health',
    access: 'user',
    summary: 'The state of a camera, with a hint for each failing check',
    response: healthSchema,
  },
} as const satisfies RouteTable;
