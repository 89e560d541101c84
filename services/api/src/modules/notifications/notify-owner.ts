import { isNotificationAllowed, type NotificationType } from '@nightdome/contracts';
import { and, desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { getPreferences } from './preferences.ts';
import { sendEmailJob } from './send-email-job.ts';
import { notifications } from './tables.ts';

export interface NotificationSubject {
  type: NotificationType;
  subjectId: string;
  atMs: number;
}

/** Notifies the owner of `camera`, if they opted in and had none of this type in 15 minutes. */
export function notifyOwner(
  context: ServerContext,
  camera: CameraRow,
  subject: NotificationSubject,
): void {
  const { database, clock, events } = context;
  const userId = camera.ownerId;
  if (userId === null) return;
  const preferences = getPreferences(context, userId);
  if (!preferences[subject.type]) return;
  const previous = database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.type, subject.type)))
    .orderBy(desc(notifications.id))
    .get();
  if (!isNotificationAllowed(previous?.createdAtMs, clock.getTimeMs())) return;

  runTransaction(database, () => {
    const notification = database
      .insert(notifications)
      .values({ ...subject, userId, cameraId: camera.id, createdAtMs: clock.getTimeMs() })
      .onConflictDoNothing()
      .returning()
      .get();
    if (!notification) return;
    if (preferences.byEmail) {
      enqueueJob(context, sendEmailJob, { notificationId: notification.id }, { queueKey: 'email' });
    }
    events.emit('notificationCreated', { userId });
  });
}
