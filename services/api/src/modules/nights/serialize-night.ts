import {
  type EventMark,
  formatTimestamp,
  type Night,
  type NightDetail,
  type NightTimeline,
  SECOND_MS,
} from '@nightdome/contracts';
import { and, between, count, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { events } from '../events/tables.ts';
import { createMediaKey } from '../media/media-files.ts';
import { createMediaUrl, type MediaAudience } from '../media/media-urls.ts';
import { mapProductFiles } from './night-files.ts';
import { findNightDetails, isNightInProgress } from './night-queries.ts';
import type { NightRow } from './tables.ts';

/** A build that is due within this time is worth polling for. */
const UPDATE_NOTICE_MS = 20 * SECOND_MS;

type EventCounter = (nightId: string, type: 'meteor' | 'aurora') => number;

/** Counts the events of all `rows` in one query. */
export function createEventCounter({ database }: ServerContext, rows: NightRow[]): EventCounter {
  const counts = database
    .select({ nightId: events.nightId, type: events.type, eventCount: count() })
    .from(events)
    .where(
      and(
        inArray(
          events.nightId,
          rows.map(({ id }) => id),
        ),
        eq(events.isDismissed, false),
        inArray(events.type, ['meteor', 'aurora']),
      ),
    )
    .groupBy(events.nightId, events.type)
    .all();
  return (nightId, type) =>
    counts.find((row) => row.nightId === nightId && row.type === type)?.eventCount ?? 0;
}

export function serializeNight(
  context: ServerContext,
  night: NightRow,
  audience: MediaAudience = 'owner',
  countEvents: EventCounter = createEventCounter(context, [night]),
): Night {
  const { id, cameraId, date, productVersion, timelapseFailure, buildDueAtMs } = night;
  const createProductUrl = (fileName: string): string =>
    createMediaUrl(context, createMediaKey(cameraId, date, 'products', fileName), audience);
  const urls = productVersion === null ? null : mapProductFiles(productVersion, createProductUrl);
  return {
    id,
    cameraId,
    date,
    startAt: formatTimestamp(night.startMs),
    endAt: formatTimestamp(night.endMs),
    timelapseUrl: urls && !timelapseFailure ? urls.timelapse : null,
    keogramUrl: urls?.keogram ?? null,
    startrailsUrl: urls?.startrails ?? null,
    keogramThumbUrl: urls?.keogramThumbnail ?? null,
    startrailsThumbUrl: urls?.startrailsThumbnail ?? null,
    imageCount: night.imageCount,
    meteorCount: countEvents(id, 'meteor'),
    hasAurora: countEvents(id, 'aurora') > 0,
    twilightKind: night.twilightKind,
    duskAt: formatTimestamp(night.duskMs),
    dawnAt: formatTimestamp(night.dawnMs),
    coveragePct: night.coveragePct,
    isInProgress: isNightInProgress(context, night),
    isUpdating:
      buildDueAtMs !== null && buildDueAtMs <= context.clock.getTimeMs() + UPDATE_NOTICE_MS,
    timelapseFailure,
  };
}

function listEventMarks(
  { database }: ServerContext,
  nightId: string,
  timeline: NightTimeline,
): EventMark[] {
  return database
    .select({ id: events.id, type: events.type, frameTakenAtMs: events.frameTakenAtMs })
    .from(events)
    .where(
      and(
        eq(events.nightId, nightId),
        eq(events.isDismissed, false),
        inArray(events.type, ['meteor', 'aurora', 'lightning']),
        between(
          events.frameTakenAtMs,
          Date.parse(timeline.startAt),
          Date.parse(timeline.endAt) - 1,
        ),
      ),
    )
    .orderBy(events.frameTakenAtMs)
    .all()
    .map(({ id, type, frameTakenAtMs }) => ({
      id,
      type,
      frameTakenAt: formatTimestamp(frameTakenAtMs),
    }));
}

export function serializeNightDetail(context: ServerContext, night: NightRow): NightDetail {
  const {
    timeline = null,
    report = null,
    aspectRatio = null,
    strip = [],
  } = findNightDetails(context, night.id) ?? {};
  const createThumbnailUrl = (imageId: string): string =>
    createMediaUrl(
      context,
      createMediaKey(night.cameraId, night.date, 'thumbnails', `${imageId}.jpg`),
    );
  return {
    ...serializeNight(context, night),
    timeline,
    report,
    aspectRatio,
    strip: strip.map((image) => ({ ...image, thumbUrl: createThumbnailUrl(image.id) })),
    eventMarks: timeline ? listEventMarks(context, night.id, timeline) : [],
    isPurged: night.isPurged,
  };
}
