import type { ServerContext } from '../../context.ts';
import { defineRowQueries } from '../../database/prepared-queries.ts';
import { type SyncApiStationRow, syncApiStations } from './tables.ts';

const stationRows = defineRowQueries(syncApiStations, syncApiStations.cameraId);

export function findSyncApiStation(
  { database }: ServerContext,
  cameraId: string,
): SyncApiStationRow | undefined {
  return stationRows.findRow(database, cameraId);
}

export function saveSyncApiStation(
  { database }: ServerContext,
  cameraId: string,
  changes: Partial<SyncApiStationRow>,
): void {
  stationRows.upsertRow(database, { ...changes, cameraId });
}
