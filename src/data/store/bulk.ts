import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './types';

/** Rows per statement: few trips to the database, and no long task on the main thread. */
export const BATCH_SIZE = 500;

/** Like `inArray`, with one parameter however long the list, so that the statement is prepared once. */
export function isAmong(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts a batch as one JSON parameter, in place of any rows with the same keys. Absent fields become null. */
export async function replaceRows(
  db: Db,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const cells = rows.map((row) =>
    columns.map(([field, column]) => {
      const value = row[field] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const picks = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  await db.run(
    sql`insert or replace into ${table} (${names}) select ${picks} from json_each(${JSON.stringify(cells)})`,
  );
}
