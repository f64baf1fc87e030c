import { and, between, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import {
  exerciseAdherence,
  SESSION_REASONS,
  SESSION_RESULTS,
  type ExerciseAdherence,
  type ExercisePlan,
  type Mark,
} from '@/core/exercises';
import type { DateRange, LocalDate } from '@/core/time';
import { sessionEntries } from '../schema';
import { isAmong, type Db } from '../store';
import { readExercisePlans, withWeekAround } from './plans';

/*
 * Ten years hold some 44,000 entries, too many to fetch as rows. Each travels as one number instead, in one JSON array
 * per exercise. Its decimal digits are: day number, keeps its slot (1), round (2), result (1), pain + 1 (2), reason (1), and days moved
 * + 50 (2). Zero means none.
 */
const PLACE = { day: 1e9, keepsSlot: 1e8, round: 1e6, result: 1e5, pain: 1e3, reason: 1e2 };
const NOT_MOVED = 50;
const RESULT_BY_DIGIT = [null, ...SESSION_RESULTS];
const REASON_BY_DIGIT = [null, ...SESSION_REASONS];

function positionIn(column: SQLiteColumn, values: readonly string[]): SQL {
  const cases = values.map((value, index) => `when '${value}' then ${index + 1}`).join(' ');
  return sql`case ${column} ${sql.raw(cases)} else 0 end`;
}

function packedEntry(): SQL {
  const { date, round, result, painDuring, reason, movedTo, doneWith } = sessionEntries;
  const times = (place: number): SQL => sql.raw(`* ${place}`);
  return sql`unixepoch(${date}) / 86400 ${times(PLACE.day)}
    + iif(${round} and ${doneWith} ->> '$.schedule.reminderOnly' = 0, 1, 0) ${times(PLACE.keepsSlot)}
    + coalesce(${round}, 0) ${times(PLACE.round)}
    + ${positionIn(result, SESSION_RESULTS)} ${times(PLACE.result)}
    + coalesce(${painDuring} + 1, 0) ${times(PLACE.pain)}
    + ${positionIn(reason, SESSION_REASONS)} ${times(PLACE.reason)}
    + ${sql.raw(`${NOT_MOVED}`)} + iif(${movedTo} is null, 0, (unixepoch(${movedTo}) - unixepoch(${date})) / 86400)`;
}

function digits(number: number, place: number, limit: number): number {
  return Math.floor(number / place) % limit;
}

function unpacked(packed: number): Mark {
  const day = Math.floor(packed / PLACE.day);
  const rest = packed - day * PLACE.day;

  const pain = digits(rest, PLACE.pain, 100);
  const moved = digits(rest, 1, 100) - NOT_MOVED;
  return {
    day,
    round: digits(rest, PLACE.round, 100) || null,
    result: RESULT_BY_DIGIT[digits(rest, PLACE.result, 10)] ?? null,
    painDuring: pain === 0 ? null : pain - 1,
    reason: REASON_BY_DIGIT[digits(rest, PLACE.reason, 10)] ?? null,
    keepsSlot: digits(rest, PLACE.keepsSlot, 10) === 1,
    movedTo: moved === 0 ? null : day + moved,
  };
}

/** Counts the range for plans as given, which may be an edit that has not been saved. */
export async function readAdherenceOfPlans(
  db: Db,
  plans: ExercisePlan[],
  range: DateRange,
  today: LocalDate,
): Promise<ExerciseAdherence> {
  const { from, to } = withWeekAround(range);
  const exerciseIds = plans.map(({ exercise }) => exercise.id);
  const rows = await db
    .select({
      exerciseId: sessionEntries.exerciseId,
      packed: sql<string>`json_group_array(${packedEntry()})`,
    })
    .from(sessionEntries)
    .where(and(isAmong(sessionEntries.exerciseId, exerciseIds), between(sessionEntries.date, from, to)))
    .groupBy(sessionEntries.exerciseId);
  const marks = new Map(
    rows.map((row) => [row.exerciseId, (JSON.parse(row.packed) as number[]).map(unpacked)]),
  );
  return exerciseAdherence(plans, marks, range, today);
}

export async function readExerciseAdherence(
  db: Db,
  range: DateRange,
  today: LocalDate,
  programIds?: readonly string[],
): Promise<ExerciseAdherence> {
  return readAdherenceOfPlans(db, await readExercisePlans(db, range, programIds), range, today);
}
