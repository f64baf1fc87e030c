import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  ExerciseSchema,
  ExerciseVersionSchema,
  ProgramPauseSchema,
  ProgramSchema,
  SessionEntrySchema,
  type Prescription,
  type ProgramPause,
  type SessionReason,
  type SessionResult,
} from '@/core/exercises';
import { synced } from './synced-table';

export const programs = synced(
  sqliteTable('programs', {
    id: text().primaryKey(),
    name: text().notNull(),
    prescribedBy: text(),
    conditionId: text(),
    startDate: text().notNull(),
    endDate: text(),
    trackFrom: text(),
    remindersOn: integer({ mode: 'boolean' }).notNull(),
    sourceText: text(),
  }),
  ProgramSchema,
  { together: [['startDate', 'endDate', 'trackFrom']] },
);

export const exercises = synced(
  sqliteTable('exercises', {
    id: text().primaryKey(),
    programId: text().notNull(),
    name: text().notNull(),
    position: real().notNull(),
    from: text('fromDate').notNull(),
    until: text(),
    videoLink: text(),
  }),
  ExerciseSchema,
);

export const exerciseVersions = synced(
  sqliteTable(
    'exerciseVersions',
    {
      id: text().primaryKey(),
      exerciseId: text().notNull(),
      effectiveFrom: text().notNull(),
      anchor: text().notNull(),
      prescription: text({ mode: 'json' }).$type<Prescription>().notNull(),
    },
    (table) => [index('exercise_versions_by_date').on(table.exerciseId, table.effectiveFrom)],
  ),
  ExerciseVersionSchema,
  { keepRivals: ['prescription'] },
);

export const programPauses = synced(
  sqliteTable('programPauses', {
    id: text().primaryKey(),
    programId: text().notNull(),
    exerciseId: text(),
    kind: text().$type<ProgramPause['kind']>().notNull(),
    from: text('fromDate').notNull(),
    until: text(),
    reason: text(),
  }),
  ProgramPauseSchema,
  { together: [['from', 'until']] },
);

export const sessionEntries = synced(
  sqliteTable(
    'sessionEntries',
    {
      id: text().primaryKey(),
      exerciseId: text().notNull(),
      date: text().notNull(),
      round: integer(),
      movedTo: text(),
      result: text().$type<SessionResult>(),
      painDuring: integer(),
      reason: text().$type<SessionReason>(),
      versionFrom: text(),
      doneWith: text({ mode: 'json' }).$type<Prescription>(),
    },
    // It holds all that counting reads, so years are summed from the index alone.
    ({ exerciseId, date, round, movedTo, result, painDuring, reason, doneWith }) => [
      index('session_entries_by_date').on(
        exerciseId,
        date,
        round,
        movedTo,
        result,
        painDuring,
        reason,
        doneWith,
      ),
    ],
  ),
  SessionEntrySchema,
  { together: [['movedTo', 'result', 'reason', 'versionFrom', 'doneWith']] },
);
