/**
 * Drizzle needs about twenty times as long to build a simple query as SQLite needs to run it, so
 * the queries of each frame and each request are built once.
 */
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './open-database.ts';

type ColumnValues = Record<string, unknown>;

interface RowQuery {
  get(placeholderValues: ColumnValues): unknown;
}

/** Reads and writes single rows of one table by a unique key. */
export interface RowQueries<Row, NewRow> {
  findRow(database: Database, key: string | number): Row | undefined;
  insertRow(database: Database, values: NewRow): Row;
  updateRow(database: Database, key: string | number, changes: Partial<Row>): Row;
  /** A row with the same key keeps the columns that `values` lacks. */
  upsertRow(database: Database, values: NewRow): void;
}

/** Calls `prepareQuery` once for each database, on first use. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}

/** `notInArray` for a list of any length, passed as JSON in the placeholder `placeholderName`. */
export function notInJsonArray(column: SQLiteColumn, placeholderName: string): SQL {
  return sql`${column} not in (select value from json_each(${sql.placeholder(placeholderName)}))`;
}

/** Prepares one statement for each set of columns that a caller writes. */
function defineWrite<Row>(
  table: SQLiteTable,
  prepareWrite: (database: Database, placeholders: Record<string, SQL>) => RowQuery,
): (database: Database, values: ColumnValues, rowKey?: unknown) => Row {
  const columns = getTableColumns(table);
  const getQueries = definePreparedQuery(() => new Map<string, RowQuery>());
  return (database, values, rowKey) => {
    const names = Object.keys(columns).filter((name) => values[name] !== undefined);
    const mapColumns = <Value>(getValue: (name: string) => Value): Record<string, Value> =>
      Object.fromEntries(names.map((name) => [name, getValue(name)]));
    // Drizzle's own placeholders would store null as false in a boolean column and "null" in JSON.
    const createPlaceholder = (name: string): SQL => sql`${sql.placeholder(name)}`;
    const encodeValue = (name: string): unknown =>
      values[name] === null ? null : columns[name].mapToDriverValue(values[name]);

    const queries = getQueries(database);
    const signature = names.join();
    const query = queries.get(signature) ?? prepareWrite(database, mapColumns(createPlaceholder));
    queries.set(signature, query);
    return query.get({ ...mapColumns(encodeValue), rowKey }) as Row;
  };
}

export function defineRowQueries<Table extends SQLiteTable>(
  table: Table,
  keyColumn: SQLiteColumn,
): RowQueries<Table['$inferSelect'], Table['$inferInsert']> {
  type Row = Table['$inferSelect'];
  const untypedTable: SQLiteTable = table;
  const hasKey = eq(keyColumn, sql.placeholder('rowKey'));
  const getRowQuery = definePreparedQuery((database) =>
    database.select().from(untypedTable).where(hasKey).prepare(),
  );
  const updateRow = defineWrite<Row>(table, (database, changes) =>
    database.update(untypedTable).set(changes).where(hasKey).returning().prepare(),
  );
  return {
    findRow: (database, rowKey) => getRowQuery(database).get({ rowKey }),
    insertRow: defineWrite(table, (database, values) =>
      database.insert(untypedTable).values(values).returning().prepare(),
    ),
    updateRow: (database, rowKey, changes) => updateRow(database, changes, rowKey),
    upsertRow: defineWrite(table, (database, values) =>
      database
        .insert(untypedTable)
        .values(values)
        .onConflictDoUpdate({ target: keyColumn, set: values })
        .returning({ key: keyColumn })
        .prepare(),
    ),
  };
}
