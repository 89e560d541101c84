import { tz } from '@date-fns/tz';
import type { NotificationType } from '@nightdome/contracts';
import { format } from 'date-fns/format';
import { eq } from 'drizzle-orm';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import { users } from '../accounts/tables.ts';
import { cameras } from '../cameras/tables.ts';
import { notifications } from './tables.ts';

interface EmailContent {
  subject: string;
  sentence: string;
  screenPath: string;
}

function composeEmail(
  type: NotificationType,
  name: string,
  time: string,
  subjectId: string,
): EmailContent {
  switch (type) {
    case 'meteor':
      return {
        subject: `Meteor over ${name}`,
        sentence: `${name} caught a meteor on ${time}.`,
        screenPath: `events/${subjectId}`,
      };
    case 'aurora':
      return {
        subject: `Aurora over ${name}`,
        sentence: `${name} has been seeing aurora since ${time}.`,
        screenPath: `events/${subjectId}`,
      };
    case 'fireball':
      return {
        subject: `Fireball seen by ${name}`,
        sentence: `The network measured the fireball that ${name} caught on ${time}.`,
        screenPath: `fireballs/${subjectId}`,
      };
    case 'cameraOffline':
      return {
        subject: `${name} is offline`,
        sentence: `${name} was last seen on ${time}. Check its power and network.`,
        screenPath: 'cameras',
      };
  }
}

export const sendEmailJob: JobDefinition<{ notificationId: number }> = {
  type: 'send-notification-email',
  async run({ database, config, mailer }, { notificationId }) {
    const row = database
      .select({ notification: notifications, camera: cameras, email: users.email })
      .from(notifications)
      .innerJoin(cameras, eq(cameras.id, notifications.cameraId))
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(eq(notifications.id, notificationId))
      .get();
    if (!row) return;
    const { type, atMs, subjectId } = row.notification;
    const time = format(atMs, "d MMMM 'at' HH:mm", { in: tz(row.camera.timeZone) });
    const { subject, sentence, screenPath } = composeEmail(type, row.camera.name, time, subjectId);
    const paragraphs = [
      sentence,
      `${config.publicUrl}/app/${screenPath}`,
      `To stop these emails, open ${config.publicUrl}/app/settings`,
    ];
    await mailer.sendMail({ to: row.email, subject, text: paragraphs.join('\n\n') });
  },
};
