import { and, eq, getTableName, sql } from 'drizzle-orm';
import { foldRow, rivalsOf, type Change, type Fields } from '@/core/changes';
import { changes, rivals } from '../schema/log';
import type { FieldOf, SyncedTable, TableWithId } from '../schema/synced-table';
import { isAmong, replaceRows } from './bulk';
import type { Db } from './types';

/** Each row's changes, by row id. */
export type Histories = Map<string, Change[]>;

/** One text crosses from the database's thread much faster than thousands of cells. */
const CHANGE_AS_JSON = sql`printf('{"id":%s,"table":%s,"rowId":%s,"stamp":%d,"fields":%s,"replaces":%s}',
  json_quote(${changes.id}), json_quote(${changes.table}), json_quote(${changes.rowId}),
  ${changes.stamp}, ${changes.fields}, ${changes.replaces})`;

export async function readHistories(db: Db, table: string, rowIds: readonly string[]): Promise<Histories> {
  const histories: Histories = new Map(rowIds.map((rowId) => [rowId, []]));
  const [found] = await db
    .select({ list: sql<string | null>`group_concat(${CHANGE_AS_JSON})` })
    .from(changes)
    .where(and(eq(changes.table, table), isAmong(changes.rowId, rowIds)));
  for (const change of JSON.parse(`[${found?.list ?? ''}]`) as Change[])
    histories.get(change.rowId)?.push(change);
  return histories;
}

/** Makes a table show what its rows' histories say. Deleted and incomplete rows stay in the log alone. */
export async function showHistories(
  db: Db,
  { name, table, rules }: SyncedTable,
  histories: Histories,
): Promise<void> {
  const shown: Fields[] = [];
  const gone: string[] = [];
  const edited: string[] = [];
  const contested: (typeof rivals.$inferInsert)[] = [];
  for (const [rowId, history] of histories) {
    const { live, values } = foldRow(history, rules);
    if (live) shown.push({ ...values, id: rowId });
    else gone.push(rowId);
    if (history.length < 2 || rules.keepRivals.length === 0) continue;
    edited.push(rowId);
    for (const field of live ? rules.keepRivals : []) {
      const others = rivalsOf(history, field, rules, values[field]);
      if (others.length > 0) contested.push({ table: name, rowId, field, values: others });
    }
  }
  if (gone.length > 0) await db.delete(table).where(isAmong(table.id, gone));
  await replaceRows(db, table, shown);
  if (edited.length > 0)
    await db.delete(rivals).where(and(eq(rivals.table, name), isAmong(rivals.rowId, edited)));
  await replaceRows(db, rivals, contested);
}

/** What other devices wrote in a field at the same time as the value that shows. */
export async function readRivals<Table extends TableWithId, Field extends FieldOf<Table>>(
  db: Db,
  table: Table,
  rowId: string,
  field: Field,
): Promise<NonNullable<Table['$inferSelect'][Field]>[]> {
  const [found] = await db
    .select({ values: rivals.values })
    .from(rivals)
    .where(and(eq(rivals.table, getTableName(table)), eq(rivals.rowId, rowId), eq(rivals.field, field)));
  return (found?.values ?? []) as NonNullable<Table['$inferSelect'][Field]>[];
}
