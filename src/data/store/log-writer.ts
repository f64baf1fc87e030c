import { getTableName } from 'drizzle-orm';
import { inBatches } from '@/core/batches';
import {
  checkedValue,
  fieldsToDelete,
  fieldsToSave,
  foldRow,
  placeAfter,
  type Change,
  type Fields,
  type FoldedRow,
  type RowRules,
} from '@/core/changes';
import { changes } from '../schema/log';
import type { SyncedTable, TableWithId } from '../schema/synced-table';
import { BATCH_SIZE, isAmong, replaceRows } from './bulk';
import { readHistories, showHistories, type Histories } from './histories';
import type { Db, LogWriter } from './types';

/** One row's state before an edit, and what the edit wrote: all that Undo needs. */
export interface Edit {
  table: SyncedTable;
  rowId: string;
  before: FoldedRow;
  fields: Fields;
}

export interface LogContext {
  tables: ReadonlyMap<string, SyncedTable>;
  newId(): string;
}

type Decide<Item> = (item: Item, row: FoldedRow, rules: RowRules, history: Change[]) => Fields | null;

export function createLogWriter(db: Db, { tables, newId }: LogContext, edits: Edit[]): LogWriter {
  async function edit<Item extends { id: string }>(
    target: TableWithId,
    items: readonly Item[],
    decide: Decide<Item>,
  ): Promise<void> {
    const table = tables.get(getTableName(target));
    if (!table) throw new Error(`${getTableName(target)} is not a synced table.`);
    for (const batch of inBatches(items, BATCH_SIZE)) {
      const histories = await readHistories(
        db,
        table.name,
        batch.map((item) => item.id),
      );
      const edited: Histories = new Map();
      const appended: Change[] = [];
      for (const item of batch) {
        const history = histories.get(item.id) ?? [];
        const before = foldRow(history, table.rules);
        const fields = decide(item, before, table.rules, history);
        if (!fields) continue;
        const change = {
          id: newId(),
          table: table.name,
          rowId: item.id,
          fields,
          ...placeAfter(history, before, fields, db.moment.now),
        };
        history.push(change);
        appended.push(change);
        edited.set(item.id, history);
        edits.push({ table, rowId: item.id, before, fields });
      }
      await replaceRows(db, changes, appended);
      await showHistories(db, table, edited);
    }
  }

  async function mergeBatch(batch: Change[]): Promise<number> {
    const unseen = new Map(batch.map((change) => [change.id, change]));
    const known = await db
      .select({ id: changes.id })
      .from(changes)
      .where(isAmong(changes.id, [...unseen.keys()]));
    for (const { id } of known) unseen.delete(id);
    // Another device's `seq` means nothing here.
    const arrivals = [...unseen.values()].map((change) => ({ ...change, seq: null }));
    // A table that this version doesn't know stays in the log, to be forwarded.
    for (const table of tables.values()) {
      const own = arrivals.filter((change) => change.table === table.name);
      if (own.length === 0) continue;
      const histories = await readHistories(
        db,
        table.name,
        own.map((change) => change.rowId),
      );
      for (const change of own) histories.get(change.rowId)?.push(change);
      await showHistories(db, table, histories);
    }
    await replaceRows(db, changes, arrivals);
    return arrivals.length;
  }

  const putAll: LogWriter['putAll'] = (table, patches) =>
    edit(table, patches, (patch, row, rules) => fieldsToSave(row, patch, rules));
  const removeAll: LogWriter['removeAll'] = (table, ids) =>
    edit(
      table,
      ids.map((id) => ({ id })),
      (_item, row, _rules, history) => (row.live ? fieldsToDelete(history) : null),
    );

  return {
    newId,
    putAll,
    removeAll,
    put: (table, patch) => putAll(table, [patch]),
    remove: (table, id) => removeAll(table, [id]),
    settle: (table, id, field, value) =>
      edit(table, [{ id }], (_item, row, rules) =>
        row.live
          ? {
              ...fieldsToSave(row, { [field]: value }, rules),
              [field]: checkedValue(field, value, rules),
              deleted: false,
            }
          : null,
      ),
    merge: async (incoming) => {
      let added = 0;
      for (const batch of inBatches(incoming, BATCH_SIZE)) added += await mergeBatch(batch);
      return added;
    },
  };
}
