import { MINUTE_MS } from '@nightdome/contracts';
import { greatest } from 'd3-array';
import { and, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { type EventRow, events, type NewEventRow } from './tables.ts';

/** Substorms fade and return, so aurora after a shorter pause continues the same display. */
const MAX_PAUSE_MS = 60 * MINUTE_MS;

/** The displays that `sighting` continues, earliest first. A late frame can bridge two. */
export function listAdjacentDisplays(
  { database }: ServerContext,
  sighting: NewEventRow,
): EventRow[] {
  if (sighting.type !== 'aurora') return [];
  return database
    .select()
    .from(events)
    .where(
      and(
        eq(events.nightId, sighting.nightId),
        // A display that the owner corrected or dismissed keeps absorbing its frames.
        sql`coalesce(${events.detectedType}, ${events.type}) = 'aurora'`,
        lte(events.startAtMs, sighting.endAtMs + MAX_PAUSE_MS),
        gte(events.endAtMs, sighting.startAtMs - MAX_PAUSE_MS),
      ),
    )
    .orderBy(events.startAtMs)
    .all();
}

/**
 * Makes one event of `displays` and `sighting`, pictured by the most confident frame.
 * Returns the keys of the crops that are no longer used.
 */
export function mergeDisplays(
  { database }: ServerContext,
  displays: EventRow[],
  sighting: NewEventRow,
): string[] {
  const parts = [...displays, sighting];
  const { confidence, frameTakenAtMs, cropKey, cropBox } =
    greatest(parts, (part) => part.confidence) ?? sighting;
  const startAtMs = Math.min(...parts.map((part) => part.startAtMs));
  const endAtMs = Math.max(...parts.map((part) => part.endAtMs));
  const [keptId, ...absorbedIds] = displays.map(({ id }) => id);
  database.delete(events).where(inArray(events.id, absorbedIds)).run();
  database
    .update(events)
    .set({ atMs: startAtMs, startAtMs, endAtMs, confidence, frameTakenAtMs, cropKey, cropBox })
    .where(eq(events.id, keptId))
    .run();
  return parts.map((part) => part.cropKey).filter((key) => key !== cropKey);
}
