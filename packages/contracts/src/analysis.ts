import { z } from 'zod';
import { percentSchema, pixelPointSchema, timestampSchema } from './primitives.ts';

/**
 * Maps an apparent (refracted) direction to a pixel. At the angle θ from the optical axis, the
 * distance from the centre is `focalPx · (θ + radialTerms[0] · θ³ + radialTerms[1] · θ⁵ + …)`.
 */
export const lensModelSchema = z.object({
  width: z.int().positive(),
  height: z.int().positive(),
  centerX: z.number(),
  centerY: z.number(),
  /** Pixels per radian on the optical axis. */
  focalPx: z.number().positive(),
  radialTerms: z.array(z.number()).max(4),
  /** Vertical scale divided by horizontal scale. */
  aspectRatio: z.number().positive(),
  /** Azimuth at the top of the image. */
  azimuthOffsetDeg: z.number(),
  /** Inclination of the optical axis from the zenith. */
  tiltEastDeg: z.number(),
  tiltNorthDeg: z.number(),
  /** False when east is to the left with north up. */
  isMirrored: z.boolean(),
});
export type LensModel = z.infer<typeof lensModelSchema>;

export const calibrationSchema = z.object({
  lens: lensModelSchema,
  zenith: pixelPointSchema,
  matchedStarCount: z.int(),
  rmsDeg: z.number(),
  solvedAt: timestampSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;

/**
 * What the stars reveal about a camera's setup. The first three mean that the stars fit a level
 * camera only after that correction; `cameraMoved` lasts for a day after the lens was solved anew.
 */
export const calibrationDiagnosisSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('longitudeFlipped') }),
  z.object({ code: z.literal('latitudeFlipped') }),
  z.object({
    code: z.literal('clockOffset'),
    /** Positive when the frames' times are later than the true time. */
    offsetHours: z.int().min(-12).max(12),
  }),
  z.object({ code: z.literal('cameraMoved'), movedAt: timestampSchema, shiftDeg: z.number() }),
]);
export type CalibrationDiagnosis = z.infer<typeof calibrationDiagnosisSchema>;

/** `waiting` precedes the first clear calibrated frame; an `active` flat corrects measurements. */
export const flatFieldStatusSchema = z.object({
  state: z.enum(['waiting', 'learning', 'active']),
  progressPct: percentSchema,
  /** Light lost at 70° from the optical axis; null until the flat is active. */
  edgeFalloffPct: z.number().nullable(),
});
export type FlatFieldStatus = z.infer<typeof flatFieldStatusSchema>;

export const CLOUD_GRID_SIZE = 32;

/**
 * Cloud percentage for `CLOUD_GRID_SIZE`² cells in row order; null where no sky is visible. The
 * grid is an equidistant zenith projection with the horizon on its inscribed circle. With
 * `isOriented`, north is up and east is left; otherwise the orientation is the image's.
 */
export const cloudGridSchema = z.object({
  isOriented: z.boolean(),
  cells: z.array(z.int().min(0).max(100).nullable()).length(CLOUD_GRID_SIZE ** 2),
});
export type CloudGrid = z.infer<typeof cloudGridSchema>;

export const skyMeasurementsSchema = z.object({
  starCount: z.int().nonnegative().nullable(),
  starFwhmPx: z.number().positive().nullable(),
  cloudPct: percentSchema.nullable(),
  /** mag/arcsec² near the zenith. */
  skyBrightness: z.number().nullable(),
});
export type SkyMeasurements = z.infer<typeof skyMeasurementsSchema>;

/** What `FrameAnalyzer` reports for one frame, on the server or on the camera's board. */
export const frameReportSchema = z.object({
  measurements: skyMeasurementsSchema,
  cloudGrid: cloudGridSchema.nullable(),
  /** The last good calibration, possibly of an earlier frame; null if the stars contradict it. */
  calibration: calibrationSchema.nullable(),
  diagnosis: calibrationDiagnosisSchema.nullable(),
  flatField: flatFieldStatusSchema,
});
export type FrameReport = z.infer<typeof frameReportSchema>;

/** The report of a camera about which nothing is known. */
export const EMPTY_FRAME_REPORT: FrameReport = {
  measurements: { starCount: null, starFwhmPx: null, cloudPct: null, skyBrightness: null },
  cloudGrid: null,
  calibration: null,
  diagnosis: null,
  flatField: { state: 'waiting', progressPct: 0, edgeFalloffPct: null },
};

/** Values from sensors beside the camera, sent with a frame. */
export const sensorValuesSchema = z.object({
  tempC: z.number().min(-100).max(100).nullable(),
  humidityPct: percentSchema.nullable(),
  /** mag/arcsec² from a sky quality meter. */
  meterSkyBrightness: z.number().nullable().default(null),
});
export type SensorValues = z.infer<typeof sensorValuesSchema>;
