import type { SettingValues } from '@nightdome/contracts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** A camera without a row has the default settings. */
export const cameraSettings = sqliteTable('camera_settings', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  /** The values of `version`. */
  values: text({ mode: 'json' }).$type<SettingValues>().notNull(),
  version: integer().notNull(),
  acknowledgedVersion: integer().notNull(),
  rejectedVersion: integer(),
});

export type CameraSettingsRow = typeof cameraSettings.$inferSelect;
