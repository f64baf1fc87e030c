import { hasAnswer, NO_ANSWERS, SCORE_KEYS, type CheckInAnswers } from '../../check-ins';
import type { LocalDate } from '../../time';

export type DiaryEntry = { date: LocalDate } & CheckInAnswers;
type AnswerKey = keyof CheckInAnswers;

const ANSWER_KEYS = [...SCORE_KEYS, 'flare', 'note'] as const;

function answersWhere(
  answers: CheckInAnswers,
  isWanted: (key: AnswerKey) => boolean,
): Partial<CheckInAnswers> {
  const keys = ANSWER_KEYS.filter((key) => answers[key] !== null && isWanted(key));
  return Object.fromEntries(keys.map((key) => [key, answers[key]]));
}

/** The answers that are given, so that spreading them never blanks another. */
export function givenAnswers(answers: CheckInAnswers): Partial<CheckInAnswers> {
  return answersWhere(answers, () => true);
}

/** The answers that both give, differently. */
export function clashingAnswers(a: CheckInAnswers, b: CheckInAnswers): AnswerKey[] {
  return ANSWER_KEYS.filter((key) => a[key] !== null && b[key] !== null && a[key] !== b[key]);
}

/** What a diary has to offer on one date. */
export interface DayChange {
  date: LocalDate;
  /** What is already entered; null on a new day. */
  entered: CheckInAnswers | null;
  /** Answers to questions that are still open. */
  fills: Partial<CheckInAnswers> | null;
  /** Answers that would replace entered ones. */
  clashes: Partial<CheckInAnswers> | null;
}

/** Leaves out the dates on which the diary says nothing new. A blank cell never clears an answer. */
export function changesFrom(diary: readonly DiaryEntry[], checkIns: readonly DiaryEntry[]): DayChange[] {
  const enteredOn = new Map(checkIns.filter(hasAnswer).map((checkIn) => [checkIn.date, checkIn]));
  const orNull = (answers: Partial<CheckInAnswers>): Partial<CheckInAnswers> | null =>
    Object.keys(answers).length > 0 ? answers : null;
  return diary.flatMap((entry) => {
    const entered = enteredOn.get(entry.date) ?? null;
    const known = entered ?? NO_ANSWERS;
    const clashing = clashingAnswers(known, entry);
    // "No flare" is what an unticked day already says.
    const fills = orNull(answersWhere(entry, (key) => known[key] === null && entry[key] !== false));
    const clashes = orNull(answersWhere(entry, (key) => clashing.includes(key)));
    return fills || clashes ? [{ date: entry.date, entered, fills, clashes }] : [];
  });
}
