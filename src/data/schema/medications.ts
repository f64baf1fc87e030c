import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  DoseEntrySchema,
  DoseNoteSchema,
  InterruptionSchema,
  MedicationSchema,
  MedicationVersionSchema,
  SupplyCountSchema,
  type DoseEntry,
  type DoseSkipReason,
  type Interruption,
  type Regimen,
} from '@/core/medications';
import { synced } from './synced-table';

export const medications = synced(
  sqliteTable('medications', {
    id: text().primaryKey(),
    name: text().notNull(),
    instructions: text(),
    startDate: text().notNull(),
    endDate: text(),
    trackFrom: text(),
    remindersOn: integer({ mode: 'boolean' }).notNull(),
    homeZone: text(),
    hidden: integer({ mode: 'boolean' }).notNull(),
  }),
  MedicationSchema,
  { together: [['startDate', 'trackFrom']], keepRivals: ['instructions'] },
);

export const medicationVersions = synced(
  sqliteTable(
    'medicationVersions',
    {
      id: text().primaryKey(),
      medicationId: text().notNull(),
      startsAt: text().notNull(),
      regimen: text({ mode: 'json' }).$type<Regimen>().notNull(),
    },
    (table) => [index('medication_versions_by_start').on(table.medicationId, table.startsAt)],
  ),
  MedicationVersionSchema,
  { keepRivals: ['regimen'] },
);

export const medicationInterruptions = synced(
  sqliteTable('medicationInterruptions', {
    id: text().primaryKey(),
    medicationId: text().notNull(),
    kind: text().$type<Interruption['kind']>().notNull(),
    startsAt: text().notNull(),
    endsAt: text(),
  }),
  InterruptionSchema,
  { together: [['startsAt', 'endsAt']] },
);

export const doseEntries = synced(
  sqliteTable(
    'doseEntries',
    {
      id: text().primaryKey(),
      medicationId: text().notNull(),
      kind: text().$type<DoseEntry['kind']>().notNull(),
      date: text().notNull(),
      time: text().notNull(),
      slotId: text(),
      status: text().$type<DoseEntry['status']>().notNull(),
      takenAt: integer(),
      recordedAt: integer().notNull(),
      zone: text().notNull(),
      amount: text(),
      units: real().notNull(),
      reason: text().$type<DoseSkipReason>(),
    },
    (table) => [
      index('dose_entries_by_date').on(table.date),
      index('dose_entries_by_taken').on(table.medicationId, table.takenAt),
    ],
  ),
  DoseEntrySchema,
  { together: [['date', 'time', 'status', 'takenAt', 'recordedAt', 'zone', 'amount', 'units', 'reason']] },
);

export const doseNotes = synced(
  sqliteTable(
    'doseNotes',
    {
      id: text().primaryKey(),
      medicationId: text().notNull(),
      date: text().notNull(),
      text: text().notNull(),
    },
    (table) => [index('dose_notes_by_date').on(table.date)],
  ),
  DoseNoteSchema,
  { keepRivals: ['text'] },
);

export const supplyCounts = synced(
  sqliteTable('supplyCounts', {
    id: text().primaryKey(),
    quantity: real().notNull(),
    countedAt: integer().notNull(),
    warnDays: integer().notNull(),
  }),
  SupplyCountSchema,
  { together: [['quantity', 'countedAt']] },
);
