import {
  ApiError,
  type EventCounts,
  type EventSummary,
  eventTypeSchema,
  type Page,
  type RouteOutput,
  type Routes,
  type SkyEvent,
} from '@nightdome/contracts';
import { and, count, desc, eq, gte, inArray, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import type { UserRow } from '../accounts/tables.ts';
import { getOwnedCamera, listOwnedCameras } from '../cameras/camera-queries.ts';
import { type CameraRow, cameras } from '../cameras/tables.ts';
import { nights } from '../nights/tables.ts';
import { serializeEvent } from './serialize-event.ts';
import { type EventRow, events } from './tables.ts';

export function getOwnedEvent(
  { database }: ServerContext,
  user: UserRow,
  eventId: string,
): { event: EventRow; camera: CameraRow } {
  const row = database
    .select({ event: events, camera: cameras })
    .from(events)
    .innerJoin(cameras, eq(cameras.id, events.cameraId))
    .where(and(eq(events.id, eventId), eq(cameras.ownerId, user.id)))
    .get();
  if (!row) throw new ApiError('NOT_FOUND', 'Event not found');
  return row;
}

/** Naming the types lets SQLite read only the newest events of each camera and type. */
function matchEventType(type: EventRow['type'] | 'fireball' | undefined): SQL | undefined {
  return type === 'fireball'
    ? and(eq(events.type, 'meteor'), isNotNull(events.fireballId))
    : inArray(events.type, type ? [type] : eventTypeSchema.options);
}

export function listEvents(
  context: ServerContext,
  user: UserRow,
  {
    cameraId,
    nightId,
    type,
    from,
    state,
    cursor,
    limit,
  }: RouteOutput<Routes['listEvents'], 'query'>,
): Page<SkyEvent> {
  const selectedCameras = cameraId
    ? [getOwnedCamera(context, user, cameraId)]
    : listOwnedCameras(context, user.id);
  const cameraIds = selectedCameras.map(({ id }) => id);
  const rows = context.database
    .select()
    .from(events)
    .where(
      and(
        // The unary plus keeps SQLite on the night's index, which is far more selective.
        inArray(nightId ? sql`+${events.cameraId}` : sql`${events.cameraId}`, cameraIds),
        nightId ? eq(events.nightId, nightId) : undefined,
        eq(events.isDismissed, state === 'dismissed'),
        matchEventType(type),
        from ? gte(events.atMs, Date.parse(from)) : undefined,
        createCursorCondition(cursor, events.atMs, events.id),
      ),
    )
    // Dismissed events are rare, so sorting them is faster than scanning in time order.
    .orderBy(desc(state === 'dismissed' ? sql`+${events.atMs}` : events.atMs), desc(events.id))
    .limit(limit + 1)
    .all();
  return createPage(
    rows,
    limit,
    (event) => [event.atMs, event.id],
    (event) => serializeEvent(context, event),
  );
}

/** Counts the events that match `condition` by type, leaving out dismissed ones. */
export function countEvents({ database }: ServerContext, condition: SQL | undefined): EventCounts {
  const rows = database
    .select({ type: events.type, eventCount: count() })
    .from(events)
    .where(and(condition, eq(events.isDismissed, false)))
    .groupBy(events.type)
    .all();
  const counts = Object.fromEntries(
    eventTypeSchema.options.map((type) => [type, 0]),
  ) as EventCounts;
  for (const { type, eventCount } of rows) counts[type] = eventCount;
  return counts;
}

export function getEventSummary(context: ServerContext, cameraId: string): EventSummary {
  const darknessStartMs = sql`coalesce(${nights.duskMs}, ${nights.startMs})`;
  const night = context.database
    .select({ id: nights.id, date: nights.date })
    .from(nights)
    .where(and(eq(nights.cameraId, cameraId), lte(darknessStartMs, context.clock.getTimeMs())))
    .orderBy(desc(nights.date))
    .get();
  return {
    total: countEvents(context, eq(events.cameraId, cameraId)),
    latestNight: night
      ? { date: night.date, counts: countEvents(context, eq(events.nightId, night.id)) }
      : null,
  };
}
