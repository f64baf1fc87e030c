import { eq, lt, max } from 'drizzle-orm';
import { painMarkId, type MarkedPlace, type PainMark } from '@/core/body';
import { NO_ANSWERS, type CheckInAnswers } from '@/core/check-ins';
import type { LocalDate } from '@/core/time';
import { Refusal } from '@/core/wording';
import { checkIns, painMarks } from './schema';
import type { Db, Tx } from './store';

export const FUTURE_CHECK_IN = 'A check-in can’t be for a day that hasn’t come yet.';

export async function readCheckIn(db: Db, date: LocalDate): Promise<CheckInAnswers> {
  const { pain, stiffness, sleep, energy, mood, flare, note } = checkIns;
  const [row] = await db
    .select({ pain, stiffness, sleep, energy, mood, flare, note })
    .from(checkIns)
    .where(eq(checkIns.id, date));
  return row ?? NO_ANSWERS;
}

/** Answers that are left out keep their values. */
export async function saveCheckIn(tx: Tx, date: LocalDate, answers: Partial<CheckInAnswers>): Promise<void> {
  if (date > tx.moment.today) throw new Refusal(FUTURE_CHECK_IN);
  await tx.put(checkIns, { ...answers, id: date, date });
}

export function readPainMarks(db: Db, date: LocalDate): Promise<PainMark[]> {
  return db.select().from(painMarks).where(eq(painMarks.date, date)).orderBy(painMarks.id);
}

/** The marks of the latest earlier day that has any. */
export async function readMarksBefore(db: Db, date: LocalDate): Promise<PainMark[]> {
  const [latest] = await db
    .select({ date: max(painMarks.date) })
    .from(painMarks)
    .where(lt(painMarks.date, date));
  return latest?.date ? readPainMarks(db, latest.date) : [];
}

export async function savePainMarks(tx: Tx, marks: readonly MarkedPlace[]): Promise<void> {
  if (marks.some(({ date }) => date > tx.moment.today)) throw new Refusal(FUTURE_CHECK_IN);
  await tx.putAll(
    painMarks,
    marks.map((mark) => ({ ...mark, id: painMarkId(mark) })),
  );
}

export function removePainMark(tx: Tx, mark: MarkedPlace): Promise<void> {
  return tx.remove(painMarks, painMarkId(mark));
}
