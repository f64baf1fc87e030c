import { getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/core/storage';
import { momentOf, type Clock, type Moment } from '@/core/time';
import * as schema from '../schema';
import type { Db } from './types';

export const allTables: SQLiteTable[] = Object.values<unknown>(schema).filter((value) =>
  is(value, SQLiteTable),
);

const TABLE_NAMES = new RegExp(`\\b(${allTables.map(getTableName).join('|')})\\b`, 'g');
const WRITES = /\b(insert|update|delete)\s/i;

/** What a piece of work touched. Noting it here spares every query a hand-kept list of what it depends on. */
export interface Footprint {
  read: Set<string>;
  written: Set<string>;
  moment: Moment | null;
}

export function openSession(connection: SqlConnection, clock: Clock): { db: Db; footprint: Footprint } {
  const footprint: Footprint = { read: new Set(), written: new Set(), moment: null };
  const db = drizzle(async (statement, params, method) => {
    const touched = WRITES.test(statement) ? footprint.written : footprint.read;
    for (const name of statement.match(TABLE_NAMES) ?? []) touched.add(name);
    const rows = await connection.query(statement, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  Object.defineProperty(db, 'moment', { get: () => (footprint.moment ??= momentOf(clock)) });
  return { db: db as Db, footprint };
}

export async function inTransaction<Value>(
  connection: SqlConnection,
  work: () => Promise<Value>,
): Promise<Value> {
  await connection.execute('begin immediate');
  try {
    const value = await work();
    await connection.execute('commit');
    return value;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has already rolled back. The savepoint makes a
    // transaction to end in that case, so that the first error is the one reported.
    await connection.execute('savepoint failed; rollback');
    throw error;
  }
}
