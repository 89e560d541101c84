import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** What an indi-allsky camera last reported about itself. */
export const syncApiStations = sqliteTable('sync_api_stations', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  /** Keys in an image's `data`, chosen by the labels in the `camera` message. */
  temperatureSlot: text(),
  humiditySlot: text(),
  cpuTempC: real(),
  uptimeS: real(),
  dewHeaterOn: integer({ mode: 'boolean' }),
  /** The camera's time stamp minus the time of receipt, for the most recent frames. */
  clockLeadsMs: text({ mode: 'json' }).$type<number[]>().notNull().default([]),
});

export type SyncApiStationRow = typeof syncApiStations.$inferSelect;
