import { asc, gte, isNull, or } from 'drizzle-orm';
import {
  programStatusOn,
  versionsOf,
  WEEK_REACH,
  type ExerciseAdherence,
  type ExercisePlan,
  type DatedPrescription,
  type Program,
  type ProgramStatus,
  type SessionTally,
} from '@/core/exercises';
import { addDays, earlierOf, lastDays, laterOf, type LocalDate } from '@/core/time';
import { exercises, programPauses } from '../schema';
import type { Db } from '../store';
import { readAdherenceOfPlans, readExerciseAdherence } from './adherence';
import { readExercisePlan } from './plans';
import { readProgram, readPrograms, type ProgramWithPlans } from './programs';

export interface ProgramSummary {
  program: Program;
  status: ProgramStatus;
  /** The exercises that have not ended. */
  exerciseNames: string[];
}

export async function readProgramsOverview(
  db: Db,
  today: LocalDate,
): Promise<{ programs: ProgramSummary[]; week: ExerciseAdherence }> {
  const named = await db
    .select({ name: exercises.name, programId: exercises.programId })
    .from(exercises)
    .where(or(isNull(exercises.until), gte(exercises.until, today)))
    .orderBy(asc(exercises.position));
  const pauses = await db.select().from(programPauses);
  const programs = (await readPrograms(db)).map((program) => ({
    program,
    status: programStatusOn(
      program,
      pauses.filter(({ programId }) => programId === program.id),
      today,
    ),
    exerciseNames: named.filter(({ programId }) => programId === program.id).map(({ name }) => name),
  }));
  return { programs, week: await readExerciseAdherence(db, lastDays(7, today), today) };
}

/** Since the program began, or for one that has run longer, over the last year. */
function readRecentAdherence(db: Db, plans: ExercisePlan[], today: LocalDate): Promise<ExerciseAdherence> {
  const { startDate = today, endDate = null } = plans[0]?.program ?? {};
  // A weekly target's last shortfall can be booked after the end date.
  const to = endDate ? earlierOf(addDays(endDate, WEEK_REACH), today) : today;
  return readAdherenceOfPlans(db, plans, { from: laterOf(startDate, lastDays(365, to).from), to }, today);
}

export async function readProgramWithFigures(
  db: Db,
  id: string,
  today: LocalDate,
): Promise<(ProgramWithPlans & { adherence: ExerciseAdherence }) | null> {
  const found = await readProgram(db, id);
  return found && { ...found, adherence: await readRecentAdherence(db, found.plans, today) };
}

export async function readExerciseWithFigures(
  db: Db,
  id: string,
  today: LocalDate,
): Promise<{ plan: ExercisePlan; adherence: ExerciseAdherence } | null> {
  const plan = await readExercisePlan(db, id);
  return plan && { plan, adherence: await readRecentAdherence(db, [plan], today) };
}

/** The exercise's figure so far, as it is and as it would be with this version in place. */
export async function readEffectOfVersion(
  db: Db,
  exerciseId: string,
  version: DatedPrescription,
  today: LocalDate,
): Promise<{ before: SessionTally; after: SessionTally } | null> {
  const plan = await readExercisePlan(db, exerciseId);
  const [first, ...later] = versionsOf(exerciseId, [...(plan?.versions ?? []), version]);
  if (!plan || !first) return null;
  const totalOf = async (counted: ExercisePlan): Promise<SessionTally> =>
    (await readAdherenceOfPlans(db, [counted], { from: plan.exercise.from, to: today }, today)).total;
  return { before: await totalOf(plan), after: await totalOf({ ...plan, versions: [first, ...later] }) };
}
