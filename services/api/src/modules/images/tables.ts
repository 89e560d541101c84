import type { TimeSource } from '@nightdome/contracts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';
import { nights } from '../nights/tables.ts';

export const images = sqliteTable(
  'images',
  {
    id: text().primaryKey(),
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    nightId: text()
      .notNull()
      .references(() => nights.id, { onDelete: 'cascade' }),
    /** Names the directory of the image's files. */
    nightDate: text().notNull(),
    /** `pending` awaits its job, `skipped` is unusable, and `purged` has lost its file to retention. */
    state: text({ enum: ['pending', 'ready', 'skipped', 'purged'] }).notNull(),
    skipReason: text({ enum: ['empty', 'corrupt', 'tooLarge', 'placard', 'processingFailed'] }),
    /** The sender's own name for the frame, by which a repeated upload is recognised. */
    senderKey: text(),
    contentHash: text().notNull(),
    takenAtMs: integer().notNull(),
    timeSource: text().$type<TimeSource>().notNull(),
    windowStartMs: integer().notNull(),
    windowEndMs: integer().notNull(),
    exposureMs: real(),
    gain: real(),
    /** The Sun was below civil twilight. */
    isNight: integer({ mode: 'boolean' }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    fileExtension: text().notNull(),
    /** When false, a JPEG rendition is served in place of the original. */
    isDisplayable: integer({ mode: 'boolean' }).notNull(),
    receivedAtMs: integer().notNull(),
  },
  (table) => [
    index('images_by_camera').on(table.cameraId, table.state, table.takenAtMs, table.id),
    index('images_by_night').on(table.nightId, table.takenAtMs),
    index('images_by_content').on(table.cameraId, table.contentHash),
  ],
);

export type ImageRow = typeof images.$inferSelect;
export type ImageSkipReason = NonNullable<ImageRow['skipReason']>;
