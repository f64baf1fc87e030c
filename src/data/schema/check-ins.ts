import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PainMarkSchema, type BodyView, type PainKind, type Region } from '@/core/body';
import { CheckInSchema } from '@/core/check-ins';
import { synced } from './synced-table';

export const checkIns = synced(
  sqliteTable(
    'checkIns',
    {
      id: text().primaryKey(),
      date: text().notNull(),
      pain: integer(),
      stiffness: integer(),
      sleep: integer(),
      energy: integer(),
      mood: integer(),
      flare: integer({ mode: 'boolean' }),
      note: text(),
    },
    (table) => [index('check_ins_by_date').on(table.date)],
  ),
  CheckInSchema,
  { keepRivals: ['note'] },
);

export const painMarks = synced(
  sqliteTable(
    'painMarks',
    {
      id: text().primaryKey(),
      date: text().notNull(),
      view: text().$type<BodyView>().notNull(),
      region: text().$type<Region>().notNull(),
      intensity: integer(),
      kind: text().$type<PainKind>(),
    },
    (table) => [index('pain_marks_by_date').on(table.date)],
  ),
  PainMarkSchema,
);
