import { and, asc, between, eq, exists, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { WEEK_REACH, type ExercisePlan, type ExerciseVersion } from '@/core/exercises';
import { addDays, type DateRange } from '@/core/time';
import { exercises, exerciseVersions, programPauses, programs, sessionEntries } from '../schema';
import { isAmong, type Db } from '../store';

/** What happens on a day can depend on the rest of its week, and on the day before that. */
export function withWeekAround({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -WEEK_REACH - 1), to: addDays(to, WEEK_REACH) };
}

function inForceDuring({ from, to }: DateRange): SQL {
  const others = sql`from ${exerciseVersions} other where other.exerciseId = ${exercises.id}`;
  const first = sql`coalesce((select max(effectiveFrom) ${others} and effectiveFrom <= ${from}), '')`;
  const last = sql`max(${to}, (select min(effectiveFrom) ${others}))`;
  return sql`${exerciseVersions.effectiveFrom} between ${first} and ${last}`;
}

function readVersions(
  db: Db,
  exerciseIds: string[],
  range?: DateRange,
): Promise<{ version: ExerciseVersion }[]> {
  return db
    .select({ version: exerciseVersions })
    .from(exercises)
    .crossJoin(exerciseVersions)
    .where(
      and(
        isAmong(exercises.id, exerciseIds),
        eq(exerciseVersions.exerciseId, exercises.id),
        range && inForceDuring(range),
      ),
    )
    .orderBy(asc(exerciseVersions.effectiveFrom));
}

/** In program order. With a range, only the versions in force during it. */
export async function readPlansWhere(
  db: Db,
  where: SQL | undefined,
  range?: DateRange,
): Promise<ExercisePlan[]> {
  const rows = await db
    .select({ program: programs, exercise: exercises })
    .from(exercises)
    .innerJoin(programs, eq(programs.id, exercises.programId))
    .where(where)
    .orderBy(asc(programs.startDate), asc(programs.id), asc(exercises.position), asc(exercises.id));
  if (rows.length === 0) return [];
  const exerciseIds = rows.map(({ exercise }) => exercise.id);
  const [versions, allPauses] = await Promise.all([
    readVersions(db, exerciseIds, range),
    db.select().from(programPauses).orderBy(asc(programPauses.from)),
  ]);

  return rows.flatMap(({ program, exercise }): ExercisePlan[] => {
    const [first, ...later] = versions
      .map(({ version }) => version)
      .filter((version) => version.exerciseId === exercise.id);
    const pauses = allPauses.filter(
      ({ programId, exerciseId }) => programId === program.id && (exerciseId ?? exercise.id) === exercise.id,
    );
    // A sync can bring an exercise before its first version.
    return first ? [{ program, exercise, versions: [first, ...later], pauses }] : [];
  });
}

/** The exercises that were prescribed or logged in or near the range, archived programs included. */
export function readExercisePlans(
  db: Db,
  range: DateRange,
  programIds?: readonly string[],
): Promise<ExercisePlan[]> {
  const near = withWeekAround(range);
  const isPrescribed = and(
    lte(exercises.from, near.to),
    or(isNull(exercises.until), gte(exercises.until, near.from)),
    or(isNull(programs.endDate), gte(programs.endDate, near.from)),
  );
  const isLogged = exists(
    db
      .select({ date: sessionEntries.date })
      .from(sessionEntries)
      .where(
        and(eq(sessionEntries.exerciseId, exercises.id), between(sessionEntries.date, near.from, near.to)),
      ),
  );
  return readPlansWhere(
    db,
    and(programIds && isAmong(programs.id, programIds), or(isPrescribed, isLogged)),
    near,
  );
}

/** With every version. */
export async function readExercisePlan(db: Db, exerciseId: string): Promise<ExercisePlan | null> {
  return (await readPlansWhere(db, eq(exercises.id, exerciseId)))[0] ?? null;
}

export async function readEarlierExerciseNames(db: Db): Promise<string[]> {
  const rows = await db
    .selectDistinct({ name: exercises.name })
    .from(exercises)
    .innerJoin(programs, eq(programs.id, exercises.programId));
  return rows.map(({ name }) => name);
}
