import { and, asc, count, eq, gte, isNotNull, isNull } from 'drizzle-orm';
import {
  versionsOf,
  WEEK_REACH,
  type DatedPrescription,
  type Exercise,
  type ExerciseDraft,
  type ExercisePlan,
  type ExerciseValue,
  type Prescription,
} from '@/core/exercises';
import { addDays, laterOf, type LocalDate } from '@/core/time';
import { Refusal } from '@/core/wording';
import { attach, detachAllFrom } from '../attachments';
import { exercises, exerciseVersions, sessionEntries } from '../schema';
import { isAmong, type Db, type Tx } from '../store';
import { readExercisePlan } from './plans';

async function existingPlan(tx: Tx, exerciseId: string): Promise<ExercisePlan> {
  const plan = await readExercisePlan(tx, exerciseId);
  if (!plan) throw new Refusal('This exercise has been deleted.');
  return plan;
}

/** Versions that stay as they are cause no write. */
export async function replaceVersions(
  tx: Tx,
  plan: ExercisePlan,
  prescriptions: DatedPrescription[],
): Promise<void> {
  const versions = versionsOf(plan.exercise.id, prescriptions);
  const dropped = plan.versions.filter((old) => !versions.some(({ id }) => id === old.id));
  await tx.removeAll(
    exerciseVersions,
    dropped.map(({ id }) => id),
  );
  await tx.putAll(exerciseVersions, versions);
}

function readOrder(db: Db, programId: string): Promise<Pick<Exercise, 'id' | 'position'>[]> {
  return db
    .select({ id: exercises.id, position: exercises.position })
    .from(exercises)
    .where(eq(exercises.programId, programId))
    .orderBy(asc(exercises.position), asc(exercises.id));
}

/** Adds it at the end of the program, and gives its id. */
export async function addExercise(
  tx: Tx,
  programId: string,
  { versions: prescriptions, ...draft }: ExerciseDraft,
): Promise<string> {
  const id = tx.newId();
  const versions = versionsOf(id, prescriptions);
  const from = versions[0]?.effectiveFrom;
  if (!from) throw new Refusal(`${draft.name} needs a prescription.`);
  const position = ((await readOrder(tx, programId)).at(-1)?.position ?? 0) + 1;
  const { name, videoLink, until } = draft;
  await tx.put(exercises, { id, programId, name, videoLink, position, from, until });
  await tx.putAll(exerciseVersions, versions);
  for (const photo of draft.photos ?? []) await attach(tx, id, photo);
  return id;
}

export function addExerciseFrom(
  tx: Tx,
  programId: string,
  { prescription, ...described }: ExerciseValue,
  effectiveFrom: LocalDate,
): Promise<string> {
  return addExercise(tx, programId, {
    ...described,
    until: null,
    versions: [{ effectiveFrom, prescription }],
  });
}

/** The name and the video link belong to the exercise, not to a version. */
export function describeExercise(
  tx: Tx,
  id: string,
  { name, videoLink }: Pick<Exercise, 'name' | 'videoLink'>,
): Promise<void> {
  return tx.put(exercises, { id, name, videoLink });
}

/** Before today's version is replaced or removed, the sessions logged under it take a copy. */
async function keepForLoggedSessions(
  tx: Tx,
  { exercise, versions }: ExercisePlan,
  date: LocalDate,
): Promise<void> {
  const replaced = versions.find(({ effectiveFrom }) => effectiveFrom === date);
  if (!replaced || date !== tx.moment.today) return;
  const { exerciseId, versionFrom, doneWith } = sessionEntries;
  const logged = await tx
    .select({ id: sessionEntries.id })
    .from(sessionEntries)
    .where(
      and(
        eq(exerciseId, exercise.id),
        gte(sessionEntries.date, addDays(date, -WEEK_REACH)),
        eq(versionFrom, date),
        isNull(doneWith),
      ),
    );
  await tx.putAll(
    sessionEntries,
    logged.map(({ id }) => ({ id, doneWith: replaced.prescription })),
  );
}

/** Earlier days keep their version, and so do sessions already logged today and changes planned for later. */
export async function updateExerciseFrom(
  tx: Tx,
  exerciseId: string,
  date: LocalDate,
  prescription: Prescription,
): Promise<void> {
  const plan = await existingPlan(tx, exerciseId);
  const effectiveFrom = laterOf(date, plan.versions[0].effectiveFrom);
  await keepForLoggedSessions(tx, plan, effectiveFrom);
  await replaceVersions(tx, plan, [...plan.versions, { effectiveFrom, prescription }]);
}

/** A typo was never the prescription, so the sessions logged under that version change with it. */
export async function correctExerciseVersion(
  tx: Tx,
  exerciseId: string,
  effectiveFrom: LocalDate,
  prescription: Prescription,
): Promise<void> {
  const plan = await existingPlan(tx, exerciseId);
  await replaceVersions(tx, plan, [...plan.versions, { effectiveFrom, prescription }]);
}

/** The version before it carries on instead. */
export async function removeExerciseVersion(
  tx: Tx,
  exerciseId: string,
  effectiveFrom: LocalDate,
): Promise<void> {
  const plan = await existingPlan(tx, exerciseId);
  const [first, ...later] = plan.versions;
  await keepForLoggedSessions(tx, plan, effectiveFrom);
  await replaceVersions(tx, plan, [
    first,
    ...later.filter((version) => version.effectiveFrom !== effectiveFrom),
  ]);
}

export async function countLoggedSessions(db: Db, exerciseIds: readonly string[]): Promise<number> {
  const [row] = await db
    .select({ sessions: count() })
    .from(sessionEntries)
    .where(and(isAmong(sessionEntries.exerciseId, exerciseIds), isNotNull(sessionEntries.result)));
  return row?.sessions ?? 0;
}

export async function deleteExercise(tx: Tx, id: string): Promise<void> {
  await detachAllFrom(tx, [id]);
  await tx.remove(exercises, id);
}

/** Its record stays. One that ends before it began has none, and is deleted. */
export async function endExerciseFrom(tx: Tx, id: string, firstDayWithout: LocalDate): Promise<void> {
  const { exercise } = await existingPlan(tx, id);
  if (firstDayWithout <= exercise.from && (await countLoggedSessions(tx, [id])) === 0)
    return deleteExercise(tx, id);
  await tx.put(exercises, { id, until: addDays(firstDayWithout, -1) });
}

export function cancelExerciseEnd(tx: Tx, id: string): Promise<void> {
  return tx.put(exercises, { id, until: null });
}

export async function swapExercises(tx: Tx, programId: string, a: string, b: string): Promise<void> {
  const order = (await readOrder(tx, programId)).map(({ id }) => (id === a ? b : id === b ? a : id));
  await tx.putAll(
    exercises,
    order.map((id, index) => ({ id, position: index + 1 })),
  );
}
