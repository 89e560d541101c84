import { z } from 'zod';
import { frameReportSchema, skyMeasurementsSchema } from './analysis.ts';
import { timestampSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const skyNowSchema = z.object({
  /** `takenAt` of the newest analysed frame; null before the first one. */
  measuredAt: timestampSchema.nullable(),
  /** At `measuredAt`. Tells daylight from cloud as the reason for missing stars. */
  sunAltitudeDeg: z.number().nullable(),
  ...skyMeasurementsSchema.shape,
  /** Azimuth at the top of the image; null without a calibration. */
  azimuthOffsetDeg: z.number().nullable(),
  ...frameReportSchema.omit({ measurements: true }).shape,
});
export type SkyNow = z.infer<typeof skyNowSchema>;

export const skyNowRoutes = {
  getSkyNow: {
    method: 'GET',
    path: '/cameras/:id/sky-now',
    access: 'user',
    summary: 'Measurements, calibration and flat-field status of the newest analysed frame',
    response: skyNowSchema,
  },
} as const satisfies RouteTable;
