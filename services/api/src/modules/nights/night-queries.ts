import type { TimeInterval } from '@nightdome/astronomy';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { images } from '../images/tables.ts';
import { type NightDetailRow, nightDetails, type NightRow, nights } from './tables.ts';

export function findNight({ database }: ServerContext, nightId: string): NightRow | undefined {
  return database.select().from(nights).where(eq(nights.id, nightId)).get();
}

export function findNightDetails(
  { database }: ServerContext,
  nightId: string,
): NightDetailRow | undefined {
  return database.select().from(nightDetails).where(eq(nightDetails.nightId, nightId)).get();
}

export function updateNight(
  { database }: ServerContext,
  nightId: string,
  changes: Partial<NightRow>,
): NightRow {
  return database.update(nights).set(changes).where(eq(nights.id, nightId)).returning().get();
}

export function hasPendingImages({ database }: ServerContext, night: NightRow): boolean {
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

export function isNightInProgress({ clock }: ServerContext, night: NightRow): boolean {
  return clock.getTimeMs() < getProductInterval(night).endMs;
}
