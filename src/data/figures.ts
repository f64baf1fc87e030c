import { and, between, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { MarkedPlace } from '@/core/body';
import { SCORE_KEYS } from '@/core/check-ins';
import type { Condition } from '@/core/conditions';
import type { ExerciseAdherence } from '@/core/exercises';
import { figuresOf, type DayScores, type Figures } from '@/core/figures';
import { addDays, earlierOf, type DateRange, type LocalDate } from '@/core/time';
import { readConditions } from './conditions';
import { readExerciseAdherence, readPrograms } from './exercises';
import { readHealthDays } from './health';
import { readDoseTally, readPlansSince } from './medications';
import { readPackedRows } from './packed-rows';
import { readProgressIn } from './progress';
import { readRecordsIn } from './records';
import { checkIns, medications, painMarks, programs, readings } from './schema';
import type { Db } from './store';

/** Check-ins with any answer, oldest first. Notes stay behind: ten years of them would be most of the reading. */
export function readDayScores(db: Db, { from, to }: DateRange): Promise<DayScores[]> {
  const { date, pain, stiffness, sleep, energy, mood, flare, note } = checkIns;
  const hasAnswer = or(
    ...SCORE_KEYS.map((key) => isNotNull(checkIns[key])),
    eq(flare, true),
    isNotNull(note),
  );
  return readPackedRows(db, {
    fields: { date, pain, stiffness, sleep, energy, mood, flare },
    from: checkIns,
    where: and(between(checkIns.id, from, to), hasAnswer),
    orderBy: [checkIns.id],
  });
}

function readMarks(db: Db, { from, to }: DateRange): Promise<MarkedPlace[]> {
  const { date, view, region, intensity, kind } = painMarks;
  return readPackedRows(db, {
    fields: { date, view, region, intensity, kind },
    from: painMarks,
    where: between(date, from, to),
    orderBy: [date],
  });
}

/** A program that names no condition could be for any, so only those of another condition are left out. */
async function readExercisesFor(
  db: Db,
  range: DateRange,
  others: Condition[] | null,
): Promise<ExerciseAdherence> {
  const kept =
    others &&
    (await readPrograms(db)).filter(({ conditionId }) => !others.some(({ id }) => id === conditionId));
  return readExerciseAdherence(
    db,
    range,
    db.moment.today,
    kept?.map(({ id }) => id),
  );
}

/** What Trends and the report show for a range, narrowed to one condition if `conditionId` names one. */
export async function readFigures(db: Db, range: DateRange, conditionId: string | null): Promise<Figures> {
  const conditions = conditionId ? await readConditions(db) : [];
  const condition = conditions.find(({ id }) => id === conditionId) ?? null;
  // Together, so that one answer is counted while the database works on the next.
  const [exercises, doses, scores, marks, progress, records, health] = await Promise.all([
    readExercisesFor(db, range, condition && conditions.filter((other) => other !== condition)),
    // From the day before, so that a change on the first day has something to be compared with.
    readPlansSince(db, addDays(range.from, -1)).then((plans) => readDoseTally(db, range, plans)),
    readDayScores(db, range),
    readMarks(db, range),
    readProgressIn(db, range),
    readRecordsIn(db, range),
    readHealthDays(db, range),
  ]);
  const appointments = records.filter(({ kind }) => kind === 'appointment');
  const { today } = db.moment;
  return figuresOf({
    range,
    today,
    condition,
    checkIns: scores,
    marks,
    exercises,
    doses,
    progress,
    appointments,
    health,
  });
}

/** Where "all" begins, or null with nothing logged. Health days do not count: a store reaches back before any injury. */
export async function readFirstLoggedDate(db: Db): Promise<LocalDate | null> {
  const firsts = [checkIns.id, painMarks.date, programs.startDate, medications.startDate, readings.date].map(
    (column) => sql`select min(${column}) as first from ${column.table}`,
  );
  const [row] = await db
    .select({ date: sql<LocalDate | null>`min(first)` })
    .from(sql`(${sql.join(firsts, sql` union all `)})`);
  return row?.date ? earlierOf(row.date, db.moment.today) : null;
}
