import { ApiError, type Page } from '@nightdome/contracts';
import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * Keyset condition for a list ordered by `timeColumn` and `idColumn`, both descending.
 * Undefined, which Drizzle's `and` ignores, for the first page.
 */
export function createCursorCondition(
  cursor: string | undefined,
  timeColumn: SQLiteColumn,
  idColumn: SQLiteColumn,
): SQL | undefined {
  if (!cursor) return undefined;
  const match = /^(\d{1,15}(?:\.\d+)?)_(.+)$/.exec(cursor);
  if (!match) throw new ApiError('VALIDATION_FAILED', 'cursor: Expected a value of nextCursor');
  return sql`(${timeColumn}, ${idColumn}) < (${Number(match[1])}, ${match[2]})`;
}

/** Builds a page from `rows`, which were selected with a limit of `limit + 1`. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => [timeMs: number, id: string],
  serializeRow: (row: Row) => Item,
): Page<Item> {
  return {
    items: rows.slice(0, limit).map(serializeRow),
    nextCursor: rows.length > limit ? getSortKey(rows[limit - 1]).join('_') : null,
  };
}
