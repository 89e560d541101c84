import { z } from 'zod';
import { detectionTogglesSchema } from './detections.ts';
import { idSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const CAPTURE_SETTING_RANGES = {
  maxExposureMs: { min: 10, max: 60_000 },
  gain: { min: 1, max: 256 },
  dayNightThresholdLux: { min: 0, max: 10_000 },
} as const;
export type CaptureSettingName = keyof typeof CAPTURE_SETTING_RANGES;

function createRangeSchema(name: CaptureSettingName): z.ZodNumber {
  return z.number().min(CAPTURE_SETTING_RANGES[name].min).max(CAPTURE_SETTING_RANGES[name].max);
}

/** For Type A and Type B cameras, only the detection toggles have an effect. */
export const settingValuesSchema = z.object({
  /** Upper limit for the exposure of one subframe. */
  maxExposureMs: createRangeSchema('maxExposureMs').int(),
  /** Upper limit for the linear gain, which rises only once the exposure is at its limit. */
  gain: createRangeSchema('gain'),
  dayNightThresholdLux: createRangeSchema('dayNightThresholdLux'),
  ...detectionTogglesSchema.shape,
});
export type SettingValues = z.infer<typeof settingValuesSchema>;

export const DEFAULT_SETTING_VALUES: SettingValues = {
  // Short enough to time any fireball that lasts long enough to drop a meteorite.
  maxExposureMs: 1000,
  gain: 16,
  // Illuminance under a clear sky at the end of civil twilight.
  dayNightThresholdLux: 3,
  detectMeteors: true,
  detectAurora: true,
  detectLightning: true,
};

export const INITIAL_SETTINGS_VERSION = 1;
const versionSchema = z.int32().nonnegative();

export const versionedSettingsSchema = z.object({
  version: versionSchema,
  values: settingValuesSchema,
});
export type VersionedSettings = z.infer<typeof versionedSettingsSchema>;

/** The camera applies a request only while its own version is `baseVersion`. */
export const settingsRequestSchema = versionedSettingsSchema.extend({ baseVersion: versionSchema });
export type SettingsRequest = z.infer<typeof settingsRequestSchema>;

export const cameraSettingsSchema = z.object({
  cameraId: idSchema,
  ...settingValuesSchema.shape,
  version: versionSchema,
  /** Less than `version` until the camera has applied the last save. */
  acknowledgedVersion: versionSchema,
  /** Version of the last save if a change on the camera superseded it; otherwise null. */
  rejectedVersion: versionSchema.nullable(),
});
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

export const settingsChangesSchema = settingValuesSchema
  .partial()
  .extend({ version: versionSchema });
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;

export const cameraSettingsRoutes = {
  getCameraSettings: {
    method: 'GET',
    path: '/cameras/:id/settings',
    access: 'user',
    summary: 'Capture and detection settings',
    response: cameraSettingsSchema,
  },
  saveCameraSettings: {
    method: 'PUT',
    path: '/cameras/:id/settings',
    access: 'user',
    summary: 'Save settings based on `version`; 409 when that version is outdated',
    body: settingsChangesSchema,
    response: cameraSettingsSchema,
  },
} as const satisfies RouteTable;
