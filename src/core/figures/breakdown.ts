import type { ExerciseFigures } from '../exercises';
import { doseStepsIn, type DoseStep, type DoseTally, type MedicationTally } from '../medications';

/** The least done is the one to talk about. Exercises with nothing scheduled come last. */
export function lowestFirst(exercises: readonly ExerciseFigures[]): ExerciseFigures[] {
  const share = ({ tally }: ExerciseFigures): number =>
    tally.scheduled === 0 ? 2 : tally.credit / tally.scheduled;
  return [...exercises].sort((a, b) => share(a) - share(b));
}

export interface MedicineInUse {
  tally: MedicationTally;
  steps: DoseStep[];
}

/** Those prescribed or logged in the range. Any that ended within it come last. */
export function medicinesInUse({ medications, range }: DoseTally): MedicineInUse[] {
  const hasEnded = ({ steps }: MedicineInUse): number => Number((steps.at(-1)?.to ?? range.to) < range.to);
  return medications
    .map((tally) => ({ tally, steps: doseStepsIn(tally.plan, range) }))
    .filter(({ tally, steps }) => steps.length > 0 || Object.values(tally.counts).some((count) => count > 0))
    .sort((a, b) => hasEnded(a) - hasEnded(b));
}
