import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import type { ServerModule } from '../../server-module.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { getEventSummary, getOwnedEvent, listEvents } from './event-queries.ts';
import { serializeEventDetail } from './serialize-event.ts';
import { type EventRow, events } from './tables.ts';

function correctEvent(
  context: ServerContext,
  { camera, event: { id, type, detectedType } }: { camera: CameraRow; event: EventRow },
  changes: Partial<EventRow>,
): void {
  runTransaction(context.database, () => {
    const event = context.database
      .update(events)
      .set({ ...changes, detectedType: detectedType ?? type })
      .where(eq(events.id, id))
      .returning()
      .get();
    context.events.emit('eventChanged', { camera, event });
  });
}

export function createEventsModule(context: ServerContext): ServerModule {
  return {
    handlers: {
      listEvents: ({ user, query }) => listEvents(context, user, query),
      getEventSummary: ({ camera }) => getEventSummary(context, camera.id),
      getEvent: ({ user, params }) =>
        serializeEventDetail(context, getOwnedEvent(context, user, params.id).event),
      updateEvent({ user, params, body }) {
        correctEvent(context, getOwnedEvent(context, user, params.id), body);
        // Read again, because a listener may have taken the event out of its fireball.
        return serializeEventDetail(context, getOwnedEvent(context, user, params.id).event);
      },
    },
  };
}
