import { getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';
import type { RowRules } from '@/core/changes';

export type TableWithId = SQLiteTable & { id: SQLiteColumn };
export type FieldOf<Table extends SQLiteTable> = keyof Table['$inferSelect'] & string;

export interface SyncedTable {
  name: string;
  table: TableWithId;
  rules: RowRules;
}

const declared = new Map<string, SyncedTable>();

/** Every table that is written through the change log, and so is synced and backed up, by name. */
export const syncedTables: ReadonlyMap<string, SyncedTable> = declared;

/** Declares a table as the person's own data. Its schema is the rule for each field, whoever writes it. */
export function synced<Table extends TableWithId>(
  table: Table,
  schema: { entries: Record<FieldOf<Table>, v.GenericSchema> } & v.GenericSchema<
    unknown,
    Table['$inferSelect']
  >,
  merging: { together?: FieldOf<Table>[][]; keepRivals?: FieldOf<Table>[] } = {},
): Table {
  const entries = Object.entries<v.GenericSchema>(schema.entries).filter(([field]) => field !== 'id');
  const name = getTableName(table);
  declared.set(name, {
    name,
    table,
    rules: {
      fields: Object.fromEntries(entries),
      required: entries.filter(([, rule]) => !v.is(rule, null)).map(([field]) => field),
      together: merging.together ?? [],
      keepRivals: merging.keepRivals ?? [],
    },
  });
  return table;
}
