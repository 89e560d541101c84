import { type NotificationPreferences, notificationTypeSchema } from '@nightdome/contracts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { signValues } from '../../security/secrets.ts';
import type { UserRow } from '../accounts/tables.ts';
import { updateUser } from '../accounts/users.ts';
import { notificationPreferences } from './tables.ts';

const DEFAULT_PREFERENCES: NotificationPreferences = {
  meteor: false,
  aurora: false,
  fireball: false,
  cameraOffline: false,
  byEmail: false,
};

export function getPreferences(
  { database }: ServerContext,
  userId: string,
): NotificationPreferences {
  const row = database
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId))
    .get();
  return { ...DEFAULT_PREFERENCES, ...row?.preferences };
}

/** Devices connect only while the user has a `pushToken`, which is while any type is on. */
export function updatePreferences(
  context: ServerContext,
  user: UserRow,
  changes: Partial<NotificationPreferences>,
): NotificationPreferences {
  const preferences = { ...getPreferences(context, user.id), ...changes };
  const isSubscribed = notificationTypeSchema.options.some((type) => preferences[type]);
  runTransaction(context.database, () => {
    context.database
      .insert(notificationPreferences)
      .values({ userId: user.id, preferences })
      .onConflictDoUpdate({ target: notificationPreferences.userId, set: { preferences } })
      .run();
    const pushToken = isSubscribed ? signValues(context.config.secretKey, 'push', user.id) : null;
    updateUser(context, user, { pushToken });
  });
  return preferences;
}
