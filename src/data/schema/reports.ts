import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ReportPart } from '@/core/report';

/** Reports that were handed over. Like their files, they are in no sync folder and no backup. */
export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  title: text().notNull(),
  from: text().notNull(),
  to: text().notNull(),
  parts: text({ mode: 'json' }).$type<ReportPart[]>().notNull(),
  pages: integer().notNull(),
  createdAt: integer().notNull(),
});
