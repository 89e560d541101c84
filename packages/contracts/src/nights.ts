import { z } from 'zod';
import { eventTypeSchema } from './detections.ts';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  percentSchema,
  timestampSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { twilightSchema } from './sites.ts';

export const KEOGRAM_THUMBNAIL_SIZE = { width: 1080, height: 270 };

/** Why a frame is in none of the products. */
export const skipReasonSchema = z.enum([
  'empty',
  'corrupt',
  'unreadable',
  'tooLarge',
  'placard',
  'processingFailed',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

/** Why a frame is in the timelapse and the keogram, but not in the star trails. */
export const trailExclusionReasonSchema = z.enum(['twilight', 'noStars', 'flash', 'brightSky']);
export type TrailExclusionReason = z.infer<typeof trailExclusionReasonSchema>;

export const timelapseFailureSchema = z.enum(['encoderMissing', 'encoderFailed']);
export type TimelapseFailure = z.infer<typeof timelapseFailureSchema>;

const timeRangeSchema = z.object({ startAt: timestampSchema, endAt: timestampSchema });

export const nightSchema = z.object({
  id: idSchema,
  cameraId: idSchema,
  /** Local date of the evening. */
  date: dateSchema,
  /** Solar noon to solar noon. */
  ...timeRangeSchema.shape,
  timelapseUrl: z.string().nullable(),
  keogramUrl: z.string().nullable(),
  startrailsUrl: z.string().nullable(),
  /** The keogram at a reduced size and without its hour marks. */
  keogramThumbUrl: z.string().nullable(),
  startrailsThumbUrl: z.string().nullable(),
  /** Includes daytime images. */
  imageCount: z.int(),
  meteorCount: z.int(),
  hasAurora: z.boolean(),
  ...twilightSchema.shape,
  /** Share of the elapsed darkness that has frames. */
  coveragePct: percentSchema.nullable(),
  /** True until dawn. */
  isInProgress: z.boolean(),
  /** True while a build of the products is due or running. */
  isUpdating: z.boolean(),
  timelapseFailure: timelapseFailureSchema.nullable(),
});
export type Night = z.infer<typeof nightSchema>;

/** The time axis that the products share. `startAt` and `endAt` are the keogram's edges. */
export const nightTimelineSchema = timeRangeSchema.extend({
  framesPerSecond: z.number(),
  /** For each frame of the timelapse, its `takenAt` in milliseconds after `startAt`. */
  frameOffsetsMs: z.array(z.number()),
});
export type NightTimeline = z.infer<typeof nightTimelineSchema>;

export const nightReportSchema = z.object({
  /** Intervals of darkness without frames. */
  gaps: z.array(timeRangeSchema),
  skippedFrames: z.array(z.object({ reason: skipReasonSchema, count: z.int() })),
  trailFrameCount: z.int(),
  trailExclusions: z.array(z.object({ reason: trailExclusionReasonSchema, count: z.int() })),
});
export type NightReport = z.infer<typeof nightReportSchema>;

export const stripImageSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema,
  thumbUrl: z.string(),
});
export type StripImage = z.infer<typeof stripImageSchema>;

const eventMarkSchema = z.object({
  id: idSchema,
  type: eventTypeSchema,
  frameTakenAt: timestampSchema,
});
export type EventMark = z.infer<typeof eventMarkSchema>;

export const nightDetailSchema = nightSchema.extend({
  /** Null, like `report`, until the products are first built. */
  timeline: nightTimelineSchema.nullable(),
  report: nightReportSchema.nullable(),
  /** Width over height of the timelapse and the star trails. */
  aspectRatio: z.number().nullable(),
  /** Evenly spaced frames in time order. Their thumbnails outlive the retention period. */
  strip: z.array(stripImageSchema),
  /** The meteors, aurora and lightning on the time axis, in time order. */
  eventMarks: z.array(eventMarkSchema),
  /** True once retention has removed the full-size frames. */
  isPurged: z.boolean(),
});
export type NightDetail = z.infer<typeof nightDetailSchema>;

export const nightRoutes = {
  listNights: {
    method: 'GET',
    path: '/nights',
    access: 'user',
    summary: "Nights of one camera, or of all the user's cameras, newest first",
    query: pageQuerySchema.extend({ cameraId: idSchema.optional() }),
    response: createPageSchema(nightSchema),
  },
  getNight: {
    method: 'GET',
    path: '/nights/:id',
    access: 'user',
    summary: 'One night with its time axis, image strip and report',
    response: nightDetailSchema,
  },
} as const satisfies RouteTable;
