import {
  ApiError,
  type Fireball,
  type FireballStatus,
  type Page,
  type RouteOutput,
  type Routes,
} from '@nightdome/contracts';
import { and, desc, eq, gt, inArray, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import { events } from '../events/tables.ts';
import { getPendingCutoffMs, serializeFireballs } from './serialize-fireball.ts';
import { fireballs, networkObservations } from './tables.ts';

/** Selects the fireballs that the camera `cameraId` contributed to. */
export function createContributorCondition({ database }: ServerContext, cameraId: string): SQL {
  const fireballIds = database
    .select({ id: events.fireballId })
    .from(networkObservations)
    .innerJoin(events, eq(events.id, networkObservations.eventId))
    .where(eq(networkObservations.cameraId, cameraId));
  return inArray(fireballs.id, fireballIds);
}

function createStatusCondition(context: ServerContext, status: FireballStatus): SQL | undefined {
  if (status === 'solved') return isNull(fireballs.reason);
  const compareTimes = status === 'pending' ? gt : lte;
  return and(
    isNotNull(fireballs.reason),
    compareTimes(fireballs.atMs, getPendingCutoffMs(context)),
  );
}

/** All fireballs as a visitor sees them, or those of `camera` as its owner does. */
export function listFireballs(
  context: ServerContext,
  { status, cursor, limit }: RouteOutput<Routes['listFireballs'], 'query'>,
  camera?: { id: string; ownerId: string | null },
): Page<Fireball> {
  const rows = context.database
    .select()
    .from(fireballs)
    .where(
      and(
        camera && createContributorCondition(context, camera.id),
        status && createStatusCondition(context, status),
        createCursorCondition(cursor, fireballs.atMs, fireballs.id),
      ),
    )
    .orderBy(desc(fireballs.atMs), desc(fireballs.id))
    .limit(limit + 1)
    .all();
  const { items, nextCursor } = createPage(
    rows,
    limit,
    ({ atMs, id }) => [atMs, id],
    (row) => row,
  );
  return { items: serializeFireballs(context, items, camera?.ownerId ?? null), nextCursor };
}

export function getFireball(context: ServerContext, id: string, viewerId: string | null): Fireball {
  const row = context.database.select().from(fireballs).where(eq(fireballs.id, id)).get();
  if (!row) throw new ApiError('NOT_FOUND', 'Fireball not found');
  return serializeFireballs(context, [row], viewerId)[0];
}
