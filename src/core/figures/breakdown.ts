import type { ExerciseFigures } from '../exercises';
import {
  doseStepsIn,
  regimenInWords,
  type DoseStep,
  type DoseTally,
  type MedicationTally,
} from '../medications';
import type { Formats } from '../time';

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

/** Moving a dose's time of day is no change of dose, so steps that read the same are one. */
function distinctSteps(steps: DoseStep[], formats: Formats): DoseStep[] {
  const words = steps.map(({ version }) => regimenInWords(version.regimen, formats));
  const distinct: DoseStep[] = [];
  steps.forEach((step, index) => {
    const before = words[index] === words[index - 1] ? distinct.pop() : undefined;
    distinct.push({ ...step, from: before?.from ?? step.from });
  });
  return distinct;
}

/** Those prescribed or logged in the range. Any that ended within it come last. */
export function medicinesInUse({ medications, range }: DoseTally, formats: Formats): MedicineInUse[] {
  const hasEnded = ({ steps }: MedicineInUse): number => Number((steps.at(-1)?.to ?? range.to) < range.to);
  return medications
    .map((tally) => ({ tally, steps: distinctSteps(doseStepsIn(tally.plan, range), formats) }))
    .filter(({ tally, steps }) => steps.length > 0 || Object.values(tally.counts).some((count) => count > 0))
    .sort((a, b) => hasEnded(a) - hasEnded(b));
}
