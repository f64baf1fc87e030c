import { and, between, eq, isNotNull, min, or } from 'drizzle-orm';
import type { MarkedPlace } from '@/core/body';
import { SCORE_KEYS } from '@/core/check-ins';
import { figuresOf, type DayScores, type Figures } from '@/core/figures';
import { earlierOf, type DateRange, type LocalDate } from '@/core/time';
import { readConditions } from './conditions';
import { readExerciseAdherence, readPrograms } from './exercises';
import { readHealthDays } from './health';
import { readDoseTally } from './medications';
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
  return db
    .select({ date, pain, stiffness, sleep, energy, mood, flare })
    .from(checkIns)
    .where(and(between(checkIns.id, from, to), hasAnswer))
    .orderBy(checkIns.id);
}

function readMarks(db: Db, { from, to }: DateRange): Promise<MarkedPlace[]> {
  const { date, view, region, intensity, kind } = painMarks;
  return db
    .select({ date, view, region, intensity, kind })
    .from(painMarks)
    .where(between(date, from, to))
    .orderBy(date);
}

/** A program that names no condition could be for any, so only those of another condition are left out. */
async function readProgramIdsFor(db: Db, conditionId: string, conditionIds: string[]): Promise<string[]> {
  const isForAnother = (owner: string | null): boolean =>
    owner !== null && owner !== conditionId && conditionIds.includes(owner);
  return (await readPrograms(db)).filter((program) => !isForAnother(program.conditionId)).map(({ id }) => id);
}

/** What Trends and the report show for a range, narrowed to one condition if `conditionId` names one. */
export async function readFigures(db: Db, range: DateRange, conditionId: string | null): Promise<Figures> {
  const { today } = db.moment;
  const conditions = await readConditions(db);
  const condition = conditions.find(({ id }) => id === conditionId) ?? null;
  const programIds = condition
    ? await readProgramIdsFor(
        db,
        condition.id,
        conditions.map(({ id }) => id),
      )
    : undefined;
  return figuresOf({
    range,
    today,
    condition,
    checkIns: await readDayScores(db, range),
    marks: await readMarks(db, range),
    exercises: await readExerciseAdherence(db, range, today, programIds),
    doses: await readDoseTally(db, range),
    progress: await readProgressIn(db, range),
    appointments: (await readRecordsIn(db, range)).filter(({ kind }) => kind === 'appointment'),
    health: await readHealthDays(db, range),
  });
}

/** Where "all" begins, or null with nothing logged. Health days do not count: a store reaches back before any injury. */
export async function readFirstLoggedDate(db: Db): Promise<LocalDate | null> {
  const dates: LocalDate[] = [];
  for (const column of [
    checkIns.id,
    painMarks.date,
    programs.startDate,
    medications.startDate,
    readings.date,
  ]) {
    const [first] = await db.select({ date: min(column) }).from(column.table);
    if (first?.date) dates.push(first.date);
  }
  return dates.length === 0 ? null : dates.reduce(earlierOf, db.moment.today);
}
