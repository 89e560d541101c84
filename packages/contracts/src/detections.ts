import { z } from 'zod';
import { pixelPointSchema, timestampSchema } from './primitives.ts';

export const eventTypeSchema = z.enum(['meteor', 'aurora', 'lightning', 'satellite', 'aircraft']);
export type EventType = z.infer<typeof eventTypeSchema>;

/** Azimuth runs from north through east. Altitude excludes refraction. */
export const horizontalDirectionSchema = z.object({
  azimuthDeg: z.number().min(0).max(360),
  altitudeDeg: z.number().min(-90).max(90),
});
export type HorizontalDirection = z.infer<typeof horizontalDirectionSchema>;

export const trackPointSchema = horizontalDirectionSchema.extend({
  /** Milliseconds after the detection's `startAt`; null where the point has no time of its own. */
  offsetMs: z.number().nullable(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const MAX_TRACK_POINT_COUNT = 500;

export const detectionSchema = z.object({
  type: eventTypeSchema,
  confidence: z.number().min(0).max(1),
  /** `takenAt` of the frame that shows the detection. */
  frameTakenAt: timestampSchema,
  /** `startAt` to `endAt` certainly contains the phenomenon. */
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** Ends of a streak; null for aurora and lightning. */
  startPx: pixelPointSchema.nullable(),
  endPx: pixelPointSchema.nullable(),
  /** Region of the full frame that the crop shows. */
  cropBox: z.object({ left: z.int(), top: z.int(), width: z.int(), height: z.int() }),
  /** Centre line of a streak on the sky; empty without a calibration. */
  track: z.array(trackPointSchema).max(MAX_TRACK_POINT_COUNT),
  /** Estimated peak visual magnitude. */
  magnitude: z.number().nullable(),
});
export type Detection = z.infer<typeof detectionSchema>;

export const detectionTogglesSchema = z.object({
  detectMeteors: z.boolean(),
  detectAurora: z.boolean(),
  detectLightning: z.boolean(),
});
export type DetectionToggles = z.infer<typeof detectionTogglesSchema>;
