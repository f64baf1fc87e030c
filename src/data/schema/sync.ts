import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Span } from '@/core/sync/spans';

/** The files in the sync folder that this device has read or written. */
export const syncFiles = sqliteTable('syncFiles', {
  name: text().primaryKey(),
  bytes: integer().notNull(),
  /** Where this device's log has the file's changes. Null while the file is being uploaded. */
  holds: text({ mode: 'json' }).$type<Span[]>(),
});
