import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Fields } from '@/core/changes';

/** Every save ever made. The synced tables are only its current reading. */
export const changes = sqliteTable(
  'changes',
  {
    /** The order of arrival on this device. */
    seq: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    table: text('tableName').notNull(),
    rowId: text().notNull(),
    stamp: integer().notNull(),
    fields: text({ mode: 'json' }).$type<Fields>().notNull(),
    replaces: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('changes_by_row').on(table.table, table.rowId)],
);

/** Values that lost to another device's simultaneous write, kept until the person chooses. */
export const rivals = sqliteTable(
  'rivals',
  {
    table: text('tableName').notNull(),
    rowId: text().notNull(),
    field: text().notNull(),
    values: text('rivalValues', { mode: 'json' }).$type<unknown[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.table, table.rowId, table.field] })],
);

/** Values that belong to this device alone. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});
