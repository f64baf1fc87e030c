import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ConditionSchema, type Condition } from '@/core/conditions';
import { MeasureSchema, MilestoneSchema, ReadingSchema, type Measure } from '@/core/progress';
import { synced } from './synced-table';

export const conditions = synced(
  sqliteTable('conditions', {
    id: text().primaryKey(),
    title: text().notNull(),
    startDate: text(),
    startKind: text().$type<Condition['startKind']>(),
    endDate: text(),
    side: text().$type<Condition['side']>(),
    regions: text({ mode: 'json' }).$type<Condition['regions']>().notNull(),
  }),
  ConditionSchema,
);

export const measures = synced(
  sqliteTable('measures', {
    id: text().primaryKey(),
    kind: text().$type<Measure['kind']>().notNull(),
    name: text().notNull(),
    unit: text(),
    side: text().$type<Measure['side']>(),
    createdAt: integer().notNull(),
  }),
  MeasureSchema,
);

export const readings = synced(
  sqliteTable(
    'readings',
    {
      id: text().primaryKey(),
      measureId: text().notNull(),
      date: text().notNull(),
      value: real().notNull(),
      recordedAt: integer().notNull(),
    },
    (table) => [
      index('readings_by_measure').on(table.measureId, table.date, table.recordedAt),
      index('readings_by_date').on(table.date),
    ],
  ),
  ReadingSchema,
);

export const milestones = synced(
  sqliteTable(
    'milestones',
    { id: text().primaryKey(), title: text().notNull(), date: text().notNull() },
    (table) => [index('milestones_by_date').on(table.date)],
  ),
  MilestoneSchema,
);
