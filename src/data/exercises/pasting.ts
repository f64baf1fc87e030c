import { inArray } from 'drizzle-orm';
import { programStatusOn, SOURCE_TEXT_LIMIT, type ExercisePlan, type Program } from '@/core/exercises';
import type { Proposal } from '@/core/handout';
import type { LocalDate } from '@/core/time';
import { Refusal } from '@/core/wording';
import { attach } from '../attachments';
import { exercises, programPauses, programs } from '../schema';
import type { Db, Tx } from '../store';
import { readPlansWhere } from './plans';
import { addExercise, endExerciseFrom, updateExerciseFrom } from './prescribing';
import { readProgram, readPrograms, saveProgram } from './programs';

const BETWEEN_TEXTS = '\n\n———\n\n';

export interface OpenPrograms {
  programs: Program[];
  plans: ExercisePlan[];
}

/** The programs that a text could change: the one given, or else all that are neither ended nor archived. */
export async function readOpenPrograms(db: Db, today: LocalDate, onlyId?: string): Promise<OpenPrograms> {
  const pauses = await db.select().from(programPauses);
  const open = (await readPrograms(db)).filter((program) => {
    const status = programStatusOn(
      program,
      pauses.filter(({ programId }) => programId === program.id),
      today,
    );
    return onlyId ? program.id === onlyId : status !== 'ended' && status !== 'archived';
  });
  return {
    programs: open,
    plans: await readPlansWhere(
      db,
      inArray(
        programs.id,
        open.map(({ id }) => id),
      ),
    ),
  };
}

interface Pasted {
  text: string;
  start: LocalDate;
  /** Only those that change the program. */
  proposals: Proposal[];
  /** Exercises that the text does not mention and the person chose to end. */
  endedIds: string[];
}

async function carryOut(
  tx: Tx,
  programId: string,
  start: LocalDate,
  { action, plan, draft }: Proposal,
): Promise<unknown> {
  if (!plan) return addExercise(tx, programId, draft);
  const { id } = plan.exercise;
  if (action === 'end') return endExerciseFrom(tx, id, start);
  const { versions, photos = [], ...described } = draft;
  for (const photo of photos) await attach(tx, id, photo);
  for (const { effectiveFrom, prescription } of versions)
    await updateExerciseFrom(tx, id, effectiveFrom, prescription);
  return tx.put(exercises, { id, ...described });
}

/** The text is kept above the earlier ones, of which the oldest words go once the limit is reached. */
export async function savePasted(
  tx: Tx,
  programId: string,
  { text, start, proposals, endedIds }: Pasted,
): Promise<void> {
  const program = (await readProgram(tx, programId))?.program;
  if (!program) throw new Refusal('This program has been deleted.');
  if (program.endDate !== null && program.endDate < start)
    throw new Refusal(
      'The program has ended by that day. Change its end date, or save this as a new program.',
    );
  for (const proposal of proposals) await carryOut(tx, programId, start, proposal);
  for (const id of endedIds) await endExerciseFrom(tx, id, start);
  const texts = [text.trim(), program.sourceText].filter(Boolean).join(BETWEEN_TEXTS);
  await saveProgram(tx, { id: programId, sourceText: texts.slice(0, SOURCE_TEXT_LIMIT) });
}
