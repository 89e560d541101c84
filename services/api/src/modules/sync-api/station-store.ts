import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { type SyncApiStationRow, syncApiStations } from './tables.ts';

export function findSyncApiStation(
  { database }: ServerContext,
  cameraId: string,
): SyncApiStationRow | undefined {
  return database
    .select()
    .from(syncApiStations)
    .where(eq(syncApiStations.cameraId, cameraId))
    .get();
}

export function saveSyncApiStation(
  { database }: ServerContext,
  cameraId: string,
  changes: Partial<SyncApiStationRow>,
): void {
  database
    .insert(syncApiStations)
    .values({ ...changes, cameraId })
    .onConflictDoUpdate({ target: syncApiStations.cameraId, set: changes })
    .run();
}
