import { asc, desc, eq, min } from 'drizzle-orm';
import type { ExercisePlan, Program, ProgramPause } from '@/core/exercises';
import { addDays, type LocalDate } from '@/core/time';
import { Refusal } from '@/core/wording';
import { detachAllFrom } from '../attachments';
import { exercises, programPauses, programs } from '../schema';
import type { Db, Tx } from '../store';
import { readPlansWhere } from './plans';
import { replaceVersions } from './prescribing';

export interface ProgramWithPlans {
  program: Program;
  /** Its own and those of single exercises, oldest first. */
  pauses: ProgramPause[];
  /** Ended exercises included, with every version. */
  plans: ExercisePlan[];
}

/** Newest first. */
export function readPrograms(db: Db): Promise<Program[]> {
  return db.select().from(programs).orderBy(desc(programs.startDate), asc(programs.name));
}

export async function readFirstProgramDate(db: Db): Promise<LocalDate | null> {
  return (await db.select({ date: min(programs.startDate) }).from(programs))[0]?.date ?? null;
}

function readProgramPauses(db: Db, programId: string): Promise<ProgramPause[]> {
  return db
    .select()
    .from(programPauses)
    .where(eq(programPauses.programId, programId))
    .orderBy(asc(programPauses.from));
}

export async function readProgram(db: Db, id: string): Promise<ProgramWithPlans | null> {
  const [program] = await db.select().from(programs).where(eq(programs.id, id));
  if (!program) return null;
  return {
    program,
    pauses: await readProgramPauses(db, id),
    plans: await readPlansWhere(db, eq(programs.id, id)),
  };
}

/** Exercises that began with the program still do when its start date is corrected. */
async function moveStart(tx: Tx, { program, plans }: ProgramWithPlans, startDate: LocalDate): Promise<void> {
  for (const plan of plans) {
    const [first, ...later] = plan.versions;
    if (
      plan.exercise.from !== program.startDate ||
      later.some(({ effectiveFrom }) => effectiveFrom <= startDate)
    )
      continue;
    await tx.put(exercises, { id: plan.exercise.id, from: startDate });
    await replaceVersions(tx, plan, [{ ...first, effectiveFrom: startDate }, ...later]);
  }
}

/** Creates a program, or with an id changes the fields given. Gives its id. */
export async function saveProgram(tx: Tx, fields: Partial<Program>): Promise<string> {
  const id = fields.id ?? tx.newId();
  const before = fields.id ? await readProgram(tx, id) : null;
  const { startDate, endDate } = { ...before?.program, ...fields };
  if (startDate && endDate && endDate < startDate)
    throw new Refusal('The end date is before the start date.');
  if (before && startDate && startDate !== before.program.startDate) await moveStart(tx, before, startDate);
  await tx.put(programs, { ...(before ? {} : { remindersOn: false }), ...fields, id });
  return id;
}

/** Only the program is marked; its exercises and sessions are hidden with it, and return with it on Undo. */
export async function deleteProgram(tx: Tx, id: string): Promise<void> {
  const own = await tx.select({ id: exercises.id }).from(exercises).where(eq(exercises.programId, id));
  await detachAllFrom(
    tx,
    own.map((exercise) => exercise.id),
  );
  await tx.remove(programs, id);
}

export function savePause(tx: Tx, pause: Omit<ProgramPause, 'id' | 'kind'> & { id?: string }): Promise<void> {
  if (pause.until !== null && pause.until < pause.from)
    throw new Refusal('The last day is before the first.');
  return tx.put(programPauses, { ...pause, id: pause.id ?? tx.newId(), kind: 'pause' });
}

export function removePause(tx: Tx, id: string): Promise<void> {
  return tx.remove(programPauses, id);
}

/** Today is owed again. */
export function endPause(tx: Tx, { id, from }: ProgramPause): Promise<void> {
  const until = addDays(tx.moment.today, -1);
  return until < from ? removePause(tx, id) : tx.put(programPauses, { id, until });
}

export function archiveProgram(tx: Tx, programId: string): Promise<void> {
  const from = tx.moment.today;
  return tx.put(programPauses, {
    id: `${programId}/archive/${from}`,
    programId,
    kind: 'archive',
    from,
    until: null,
  });
}

export async function restoreProgram(tx: Tx, programId: string): Promise<void> {
  for (const pause of await readProgramPauses(tx, programId)) {
    if (pause.kind === 'archive' && pause.until === null) await endPause(tx, pause);
  }
}
