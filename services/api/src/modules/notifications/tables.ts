import type { NotificationPreferences, NotificationType } from '@nightdome/contracts';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from '../accounts/tables.ts';
import { cameras } from '../cameras/tables.ts';

export const notificationPreferences = sqliteTable('notification_preferences', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  preferences: text({ mode: 'json' }).$type<NotificationPreferences>().notNull(),
});

export const notifications = sqliteTable(
  'notifications',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    type: text().$type<NotificationType>().notNull(),
    subjectId: text().notNull(),
    atMs: integer().notNull(),
    createdAtMs: integer().notNull(),
  },
  (table) => [
    uniqueIndex('notifications_by_subject').on(
      table.userId,
      table.type,
      table.subjectId,
      table.atMs,
    ),
    index('notifications_by_camera').on(table.cameraId),
  ],
);
