import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { expect, it } from 'vitest';
import { defineRowQueries } from '../prepared-queries.ts';

const samples = sqliteTable('samples', {
  id: text().primaryKey(),
  flag: integer({ mode: 'boolean' }).default(true),
  data: text({ mode: 'json' }),
});
const sampleRows = defineRowQueries(samples, samples.id);

function createDatabase() {
  return drizzle(new Sqlite().exec('create table samples (id primary key, flag, data)'));
}

it('applies defaults, and keeps the columns that a write omits or leaves undefined', () => {
  const database = createDatabase();
  expect(sampleRows.insertRow(database, { id: 'a', data: [1] }).flag).toBe(true);
  sampleRows.upsertRow(database, { id: 'a', flag: false, data: undefined });
  expect(sampleRows.findRow(database, 'a')).toEqual({ id: 'a', flag: false, data: [1] });
  expect(sampleRows.findRow(createDatabase(), 'a')).toBeUndefined();
});

it('stores null as SQL NULL in boolean and JSON columns, in the named row only', () => {
  const database = createDatabase();
  for (const id of ['a', 'b']) sampleRows.insertRow(database, { id, data: [1] });
  sampleRows.updateRow(database, 'a', { flag: null, data: null });
  expect(database.$client.prepare('select flag, data from samples').raw().all()).toEqual([
    [null, null],
    [1, '[1]'],
  ]);
});
