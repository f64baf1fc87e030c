import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  AttachmentSchema,
  CareRecordSchema,
  QuestionSchema,
  type AttachmentType,
  type RecordKind,
} from '@/core/records';
import { synced } from './synced-table';

export const records = synced(
  sqliteTable(
    'records',
    {
      id: text().primaryKey(),
      kind: text().$type<RecordKind>().notNull(),
      title: text().notNull(),
      date: text().notNull(),
      time: text(),
      zone: text().notNull(),
      at: integer().notNull(),
      place: text(),
      notes: text(),
      reminderMin: integer(),
    },
    (table) => [index('records_by_date').on(table.date)],
  ),
  CareRecordSchema,
  { together: [['date', 'time', 'zone', 'at']], keepRivals: ['notes'] },
);

export const questions = synced(
  sqliteTable(
    'questions',
    {
      id: text().primaryKey(),
      text: text().notNull(),
      addedAt: integer().notNull(),
      askedOn: text(),
      answer: text(),
    },
    (table) => [index('questions_by_asked').on(table.askedOn)],
  ),
  QuestionSchema,
  { keepRivals: ['answer'] },
);

export const attachments = synced(
  sqliteTable(
    'attachments',
    {
      id: text().primaryKey(),
      ownerId: text().notNull(),
      name: text().notNull(),
      mime: text().$type<AttachmentType>().notNull(),
      bytes: integer().notNull(),
      hash: text().notNull(),
      addedAt: integer().notNull(),
    },
    (table) => [index('attachments_by_owner').on(table.ownerId)],
  ),
  AttachmentSchema,
);
