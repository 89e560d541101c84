import type { CameraKind } from '@nightdome/contracts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../accounts/tables.ts';

export const cameras = sqliteTable(
  'cameras',
  {
    id: text().primaryKey(),
    /** Null from the moment of deletion until a job has removed the camera's data. */
    ownerId: text().references(() => users.id),
    name: text().notNull(),
    kind: text().$type<CameraKind>().notNull(),
    createdAtMs: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    elevationM: real().notNull(),
    timeZone: text().notNull(),
    deviceId: text(),
    deviceTokenHash: text().unique(),
    baseUrl: text(),
    apiUser: text(),
    encryptedApiKey: text(),
    imageUrl: text(),
    /** SHA-256 of the self-signed certificate that the owner confirmed. */
    certificateFingerprint: text(),
    azimuthOffsetDeg: real(),
    lastSeenAtMs: integer(),
    /** The camera's clock minus the server's; null when unmeasured. */
    clockOffsetMs: real(),
    shared: integer({ mode: 'boolean' }).notNull().default(false),
    publicPage: integer({ mode: 'boolean' }).notNull().default(false),
    inNetwork: integer({ mode: 'boolean' }).notNull().default(false),
    slug: text().unique(),
  },
  (table) => [index('cameras_by_owner').on(table.ownerId)],
);

export type CameraRow = typeof cameras.$inferSelect;
