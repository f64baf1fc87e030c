import { sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './store';

interface PackedQuery<Fields> {
  /** A number keeps 15 digits. */
  fields: Fields;
  from: SQLiteTable;
  where: SQL | undefined;
  orderBy: SQLiteColumn[];
}

/** Thousands of small rows as one JSON value, which crosses from the database's thread several times faster. */
export async function readPackedRows<Fields extends Record<string, SQLiteColumn>>(
  db: Db,
  { fields, from, where, orderBy }: PackedQuery<Fields>,
): Promise<InferColumnsDataTypes<Fields>[]> {
  const columns = Object.entries(fields);
  const cells = sql.join(Object.values(fields), sql`, `);
  const [result] = await db
    .select({
      rows: sql<string>`json_group_array(json_array(${cells}) order by ${sql.join(orderBy, sql`, `)})`,
    })
    .from(from)
    .where(where);
  return (JSON.parse(result?.rows ?? '[]') as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(([name, column], index) => {
      row[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferColumnsDataTypes<Fields>;
  });
}
