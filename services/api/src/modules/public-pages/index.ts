import {
  ApiError,
  formatTimestamp,
  type PublicCamera,
  type PublicEvent,
  publicEventTypeSchema,
  roundPublicCoordinate,
} from '@nightdome/contracts';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import type { ServerModule } from '../../server-module.ts';
import { serializeCamera } from '../cameras/serialize-camera.ts';
import { type CameraRow, cameras } from '../cameras/tables.ts';
import { events } from '../events/tables.ts';
import { createMediaUrl } from '../media/media-urls.ts';
import { findLastNight } from '../nights/list-nights.ts';
import { findTypicalSkyBrightness } from '../readings/typical-sky-brightness.ts';

const PUBLIC_EVENT_COUNT = 24;
const hasPublicPage = and(eq(cameras.shared, true), eq(cameras.publicPage, true));

/** The route's reply schema drops every field that `PublicCamera` does not list. */
function serializePublicCamera(context: ServerContext, camera: CameraRow): PublicCamera {
  return {
    ...serializeCamera(context, camera, 'publicPage'),
    slug: camera.slug ?? '',
    lat: roundPublicCoordinate(camera.lat),
    lon: roundPublicCoordinate(camera.lon),
    skyBrightness: camera.inNetwork ? findTypicalSkyBrightness(context, camera.id) : null,
  };
}

function listPublicEvents(context: ServerContext, cameraId: string): PublicEvent[] {
  return context.database
    .select({ id: events.id, type: events.type, atMs: events.atMs, cropKey: events.cropKey })
    .from(events)
    .where(
      and(
        eq(events.cameraId, cameraId),
        eq(events.isDismissed, false),
        inArray(events.type, publicEventTypeSchema.options),
      ),
    )
    .orderBy(desc(events.atMs))
    .limit(PUBLIC_EVENT_COUNT)
    .all()
    .map(({ id, type, atMs, cropKey }) => ({
      id,
      type: publicEventTypeSchema.parse(type),
      at: formatTimestamp(atMs),
      imageUrl: createMediaUrl(context, cropKey, 'publicPage'),
    }));
}

export function createPublicPagesModule(context: ServerContext): ServerModule {
  const { database } = context;
  return {
    handlers: {
      listPublicCameras({ query: { cursor, limit } }) {
        const rows = database
          .select()
          .from(cameras)
          .where(and(hasPublicPage, createCursorCondition(cursor, cameras.createdAtMs, cameras.id)))
          .orderBy(desc(cameras.createdAtMs), desc(cameras.id))
          .limit(limit + 1)
          .all();
        return createPage(
          rows,
          limit,
          (camera) => [camera.createdAtMs, camera.id],
          (camera) => serializePublicCamera(context, camera),
        );
      },
      getPublicCamera({ params }) {
        const camera = database
          .select()
          .from(cameras)
          .where(and(hasPublicPage, eq(cameras.slug, params.slug.toLowerCase())))
          .get();
        if (!camera) throw new ApiError('NOT_FOUND', 'Public camera not found');
        return {
          ...serializePublicCamera(context, camera),
          lastNight: findLastNight(context, camera.id, 'publicPage'),
          events: listPublicEvents(context, camera.id),
        };
      },
    },
  };
}
