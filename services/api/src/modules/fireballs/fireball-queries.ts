import {
  ApiError,
  type Fireball,
  type FireballStatus,
  type Page,
  type RouteOutput,
  type Routes,
} from '@nightdome/contracts';
import { and, desc, eq, gt, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { createCursorCondition, createPage } from '../../database/pagination.ts';
import { getPendingCutoffMs, serializeFireballs } from './serialize-fireball.ts';
import { fireballs } from './tables.ts';

type ListQuery = RouteOutput<Routes['listFireballs'], 'query'>;

function createStatusCondition(context: ServerContext, status: FireballStatus): SQL | undefined {
  if (status === 'solved') return isNull(fireballs.reason);
  const compareTimes = status === 'pending' ? gt : lte;
  return and(
    isNotNull(fireballs.reason),
    compareTimes(fireballs.atMs, getPendingCutoffMs(context)),
  );
}

export function listPublicFireballs(
  context: ServerContext,
  { status, cursor, limit }: ListQuery,
): Page<Fireball> {
  const rows = context.database
    .select()
    .from(fireballs)
    .where(
      and(
        status && createStatusCondition(context, status),
        createCursorCondition(cursor, fireballs.atMs, fireballs.id),
      ),
    )
    .orderBy(desc(fireballs.atMs), desc(fireballs.id))
    .limit(limit + 1)
    .all();
  const page = createPage(
    rows,
    limit,
    ({ atMs, id }) => [atMs, id],
    (row) => row,
  );
  return { ...page, items: serializeFireballs(context, page.items, null) };
}

export function getFireball(context: ServerContext, id: string, viewerId: string | null): Fireball {
  const row = context.database.select().from(fireballs).where(eq(fireballs.id, id)).get();
  if (!row) throw new ApiError('NOT_FOUND', 'Fireball not found');
  return serializeFireballs(context, [row], viewerId)[0];
}
