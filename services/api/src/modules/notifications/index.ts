import { DAY_MS, formatTimestamp, HOUR_MS, type PushMessage } from '@nightdome/contracts';
import { and, desc, eq, gt, isNull, lt, ne, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { LongPollHub } from '../../http/long-poll.ts';
import type { ServerModule } from '../../server-module.ts';
import { cameras } from '../cameras/tables.ts';
import { events } from '../events/tables.ts';
import { getPreferences, updatePreferences } from './preferences.ts';
import { sendEmailJob } from './send-email-job.ts';
import { notifications } from './tables.ts';
import { createOfflineCheck, listenForSkyEvents } from './triggers.ts';

/** Omits a message that is no longer true: its camera is back, or its event was corrected. */
function listMessages({ database }: ServerContext, userId: string, afterId: number): PushMessage[] {
  return database
    .select({ notification: notifications, cameraName: cameras.name })
    .from(notifications)
    .innerJoin(cameras, eq(cameras.id, notifications.cameraId))
    .leftJoin(events, eq(events.id, notifications.subjectId))
    .where(
      and(
        eq(notifications.userId, userId),
        gt(notifications.id, afterId),
        or(ne(notifications.type, 'cameraOffline'), eq(cameras.lastSeenAtMs, notifications.atMs)),
        or(
          isNull(events.id),
          eq(notifications.type, 'fireball'),
          and(eq(events.type, notifications.type), eq(events.isDismissed, false)),
        ),
      ),
    )
    .orderBy(desc(notifications.id))
    .all()
    .map(({ notification, cameraName }) => ({
      ...notification,
      cameraName,
      at: formatTimestamp(notification.atMs),
    }));
}

function deleteOldNotifications({ database, clock }: ServerContext): void {
  database
    .delete(notifications)
    .where(lt(notifications.createdAtMs, clock.getTimeMs() - DAY_MS))
    .run();
}

export function createNotificationsModule(context: ServerContext): ServerModule {
  const hub = new LongPollHub(context.shutdownSignal);
  context.events.on('notificationCreated', ({ userId }) => hub.notifyKey(userId));
  listenForSkyEvents(context);

  return {
    handlers: {
      getNotificationPreferences: ({ user }) => getPreferences(context, user.id),
      updateNotificationPreferences: ({ user, body }) => updatePreferences(context, user, body),
      async listPushMessages({ user, query: { after, waitMs }, response }) {
        if (listMessages(context, user.id, after).length === 0)
          await hub.waitForKey(user.id, waitMs, response);
        return { items: listMessages(context, user.id, after), nextCursor: null };
      },
    },
    jobs: [sendEmailJob],
    periodicTasks: [
      createOfflineCheck(context),
      {
        name: 'delete-old-notifications',
        intervalMs: HOUR_MS,
        run: () => deleteOldNotifications(context),
      },
    ],
  };
}
