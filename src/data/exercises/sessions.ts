import { and, asc, between, isNotNull } from 'drizzle-orm';
import {
  AS_PRESCRIBED,
  emptyDaysFor,
  exerciseDay,
  versionOn,
  type ExerciseDay,
  type ExercisePlan,
  type ExerciseSlot,
  type SessionAnswer,
  type SessionEntry,
} from '@/core/exercises';
import type { DateRange, LocalDate, Weekday } from '@/core/time';
import { Refusal } from '@/core/wording';
import { sessionEntries } from '../schema';
import { isAmong, type Db, type Tx } from '../store';
import { readExercisePlans, withWeekAround } from './plans';
import { readFirstProgramDate } from './programs';

/** All that `roundsOn` needs for any day of the range. */
export async function readExerciseLog(
  db: Db,
  range: DateRange,
): Promise<{ plans: ExercisePlan[]; entries: SessionEntry[] }> {
  const plans = await readExercisePlans(db, range);
  const { from, to } = withWeekAround(range);
  const exerciseIds = plans.map(({ exercise }) => exercise.id);
  const entries = await db
    .select()
    .from(sessionEntries)
    .where(and(isAmong(sessionEntries.exerciseId, exerciseIds), between(sessionEntries.date, from, to)))
    .orderBy(asc(sessionEntries.date), asc(sessionEntries.id));
  return { plans, entries };
}

export async function readExerciseDay(
  db: Db,
  date: LocalDate,
): Promise<ExerciseDay & { hasPrograms: boolean }> {
  const { plans, entries } = await readExerciseLog(db, { from: date, to: date });
  const hasPrograms = plans.length > 0 || (await readFirstProgramDate(db)) !== null;
  return { ...exerciseDay(plans, entries, date), hasPrograms };
}

function refuseFuture(tx: Tx, date: LocalDate): void {
  if (date > tx.moment.today) throw new Refusal('A session cannot be logged for a day that has not come.');
}

/** A skipped session has no pain during it, and a finished one no reason. */
function tidied({ result, painDuring, reason }: SessionAnswer): SessionAnswer {
  return {
    result,
    painDuring: result === 'skipped' ? null : painDuring,
    reason: result === 'done' ? null : reason,
  };
}

export function answeredEntry(
  { id, plan, date, round, entry, version }: ExerciseSlot,
  answer: SessionAnswer,
): SessionEntry {
  const movedTo = entry?.movedTo ?? null;
  return {
    id,
    exerciseId: plan.exercise.id,
    date,
    round,
    movedTo,
    versionFrom: version.effectiveFrom,
    doneWith: entry?.doneWith ?? null,
    ...tidied(answer),
  };
}

/** With `doneOn`, the session is moved to that day as it is logged. */
export function logSlot(
  tx: Tx,
  slot: ExerciseSlot,
  answer: SessionAnswer,
  doneOn?: LocalDate,
): Promise<void> {
  const entry = answeredEntry(slot, answer);
  if (doneOn) entry.movedTo = doneOn === slot.date ? null : doneOn;
  refuseFuture(tx, entry.movedTo ?? entry.date);
  return tx.put(sessionEntries, entry);
}

/** Marks the slots as done, leaving alone any that has an answer by now. */
export async function logAsPrescribed(tx: Tx, slots: readonly ExerciseSlot[]): Promise<void> {
  const answered = await tx
    .select({ id: sessionEntries.id })
    .from(sessionEntries)
    .where(
      and(
        isAmong(
          sessionEntries.id,
          slots.map(({ id }) => id),
        ),
        isNotNull(sessionEntries.result),
      ),
    );
  const entries = slots
    .filter((slot) => !answered.some(({ id }) => id === slot.id))
    .map((slot) => answeredEntry(slot, AS_PRESCRIBED));
  for (const entry of entries) refuseFuture(tx, entry.movedTo ?? entry.date);
  await tx.putAll(sessionEntries, entries);
}

/** A session beyond the schedule, or of an as-needed exercise. */
export function logExtra(
  tx: Tx,
  plan: ExercisePlan,
  date: LocalDate,
  answer: SessionAnswer,
  id = tx.newId(),
): Promise<void> {
  refuseFuture(tx, date);
  const versionFrom = versionOn(plan, date).effectiveFrom;
  return tx.put(sessionEntries, {
    id,
    exerciseId: plan.exercise.id,
    date,
    versionFrom,
    doneWith: null,
    ...tidied(answer),
  });
}

export function changeAnswer(tx: Tx, entry: SessionEntry, answer: SessionAnswer): Promise<void> {
  return tx.put(sessionEntries, { ...entry, ...tidied(answer) });
}

/** A moved session stays on the day it was moved to. */
export function clearAnswer(tx: Tx, { id, entry }: ExerciseSlot): Promise<void> {
  if (!entry?.movedTo) return clearEntry(tx, id);
  return tx.put(sessionEntries, {
    id,
    result: null,
    painDuring: null,
    reason: null,
    versionFrom: null,
    doneWith: null,
  });
}

export function clearEntry(tx: Tx, id: string): Promise<void> {
  return tx.remove(sessionEntries, id);
}

/** Moves a session that has no answer yet to an empty day of its week, or back to its own. */
export async function moveSlot(
  tx: Tx,
  slot: ExerciseSlot,
  to: LocalDate,
  firstWeekday: Weekday,
): Promise<void> {
  const { entries } = await readExerciseLog(tx, { from: to, to });
  if (entries.some(({ id, result }) => id === slot.id && result))
    throw new Refusal('This session is already logged.');
  if (!emptyDaysFor(slot, entries, firstWeekday).includes(to)) {
    throw new Refusal('A session can only move to a free day of the same week.');
  }
  if (to === slot.date) return clearEntry(tx, slot.id);
  const { id, plan, date, round } = slot;
  await tx.put(sessionEntries, { id, exerciseId: plan.exercise.id, date, round, movedTo: to });
}
