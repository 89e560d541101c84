import type { TimeInterval } from '@nightdome/astronomy';
import { and, eq } from 'drizzle-orm';
import type { StorageContext } from '../../context.ts';
import { defineRowQueries } from '../../database/prepared-queries.ts';
import { images } from '../images/tables.ts';
import { type NightDetailRow, nightDetails, type NightRow, nights } from './tables.ts';

const nightRows = defineRowQueries(nights, nights.id);
const detailRows = defineRowQueries(nightDetails, nightDetails.nightId);

export function findNight({ database }: StorageContext, nightId: string): NightRow | undefined {
  return nightRows.findRow(database, nightId);
}

export function findNightDetails(
  { database }: StorageContext,
  nightId: string,
): NightDetailRow | undefined {
  return detailRows.findRow(database, nightId);
}

export function updateNight(
  { database }: StorageContext,
  nightId: string,
  changes: Partial<NightRow>,
): NightRow {
  return nightRows.updateRow(database, nightId, changes);
}

export function hasPendingImages({ database }: StorageContext, night: NightRow): boolean {
  const pendingImage = database
    .select({ id: images.id })
    .from(images)
    .where(
      and(
        eq(images.cameraId, night.cameraId),
        eq(images.state, 'pending'),
        eq(images.nightId, night.id),
      ),
    )
    .get();
  return pendingImage !== undefined;
}

/** Dusk to dawn, extended to solar noon where one of them does not occur. */
export function getProductInterval(night: NightRow): TimeInterval {
  return { startMs: night.duskMs ?? night.startMs, endMs: night.dawnMs ?? night.endMs };
}

export function isNightInProgress({ clock }: StorageContext, night: NightRow): boolean {
  return clock.getTimeMs() < getProductInterval(night).endMs;
}
