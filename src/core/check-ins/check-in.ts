import * as v from 'valibot';
import { NOTE_LIMIT, optionalText, ScoreSchema } from '../fields';
import { LocalDateSchema } from '../time';

/** One per date, and the date is its id. Whatever was not answered is null, never 0 or 5. */
export const CheckInSchema = v.object({
  id: LocalDateSchema,
  date: LocalDateSchema,
  pain: v.nullable(ScoreSchema),
  stiffness: v.nullable(ScoreSchema),
  sleep: v.nullable(ScoreSchema),
  energy: v.nullable(ScoreSchema),
  mood: v.nullable(ScoreSchema),
  flare: v.nullable(v.boolean()),
  note: optionalText(NOTE_LIMIT),
});
export type CheckIn = v.InferOutput<typeof CheckInSchema>;
export type CheckInAnswers = Omit<CheckIn, 'id' | 'date'>;

export const NO_ANSWERS: CheckInAnswers = {
  pain: null,
  stiffness: null,
  sleep: null,
  energy: null,
  mood: null,
  flare: null,
  note: null,
};

/** Any one answer makes a check-in. Clearing them all leaves a row that counts for nothing. */
export function hasAnswer({ pain, stiffness, sleep, energy, mood, flare, note }: CheckInAnswers): boolean {
  return [pain, stiffness, sleep, energy, mood].some((score) => score !== null) || Boolean(flare || note);
}

export function replacesAnswers(saved: CheckInAnswers, edits: Partial<CheckInAnswers>): boolean {
  return (Object.keys(edits) as (keyof CheckInAnswers)[]).some(
    (key) => saved[key] !== null && saved[key] !== edits[key],
  );
}
