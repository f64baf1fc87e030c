import type { Adherence } from '@/core/adherence';
import { SIDE_WORDS, tallyWithin, type ExerciseAdherence, type ExerciseFigures } from '@/core/exercises';
import { lowestFirst, medicinesInUse } from '@/core/figures';
import {
  asNeededInWords,
  doseAdherence,
  doseCountsIn,
  doseSplitInWords,
  type DoseTally,
  type MedicationTally,
} from '@/core/medications';
import type { DateRange, Formats } from '@/core/time';
import { countOf, joinLines } from '@/core/wording';

/** One exercise or medicine. */
export interface Part {
  id: string;
  name: string;
  adherence: Adherence;
  details: string;
}

/** Exercises or doses, in the terms of the card that shows either. */
export interface AdherenceTrend {
  name: string;
  aside: string;
  partsTitle: string;
  rule: string;
  total: Adherence;
  within(period: DateRange): Adherence;
  parts(): Part[];
}

function exerciseDetails({ tally, pausedDays, painDuring }: ExerciseFigures, formats: Formats): string {
  const counts = [
    tally.scheduled > 0 && `${tally.done} done`,
    tally.partial > 0 && `${tally.partial} partial`,
    tally.skipped > 0 && `${tally.skipped} skipped`,
    tally.noEntry > 0 && `${tally.noEntry} with no entry`,
    tally.moved > 0 && `${tally.moved} moved`,
    tally.extra > 0 && `${tally.extra} extra`,
    pausedDays > 0 && `${countOf(pausedDays, 'day')} paused`,
  ];
  return joinLines(
    counts.filter(Boolean).join(', ') || 'Nothing to count yet',
    painDuring &&
      `Pain during ${formats.number(painDuring.mean, 1)} (${countOf(painDuring.ratings, 'rating')}), peak ${painDuring.peak}`,
  );
}

/** Null when no exercise was prescribed in the range. */
export function exerciseTrend(adherence: ExerciseAdherence, formats: Formats): AdherenceTrend | null {
  const { exercises, total } = adherence;
  if (exercises.length === 0) return null;
  const hasOneProgram = new Set(exercises.map(({ plan }) => plan.program.id)).size === 1;
  return {
    name: 'Exercises',
    aside: 'Partial = half',
    partsTitle: 'Each exercise',
    rule: 'Lowest first. A round counts once it is logged or its day has ended, and a partial one as half.',
    total,
    within: (period) => tallyWithin(adherence, period),
    parts: () =>
      lowestFirst(exercises).map((figures) => {
        const { plan, prescription, tally } = figures;
        return {
          id: plan.exercise.id,
          name: [plan.exercise.name, prescription.side && SIDE_WORDS[prescription.side]]
            .filter(Boolean)
            .join(', '),
          adherence: tally,
          details: joinLines(!hasOneProgram && plan.program.name, exerciseDetails(figures, formats)),
        };
      }),
  };
}

function doseDetails(tally: MedicationTally): string {
  const { counts } = tally;
  const lines = joinLines(
    doseAdherence(counts).scheduled + counts.extra > 0 && doseSplitInWords(tally),
    counts.asNeeded > 0 && `As needed: ${asNeededInWords(tally)}`,
  );
  return lines || 'No doses counted';
}

/** Null when no medicine was in use in the range. */
export function doseTrend(doses: DoseTally, formats: Formats): AdherenceTrend | null {
  const medicines = medicinesInUse(doses, formats);
  if (medicines.length === 0) return null;
  return {
    name: 'Doses',
    aside: 'Scheduled only',
    partsTitle: 'Each medicine',
    rule: 'Missed means no answer within 12 hours. As-needed and extra doses are not in the percentage.',
    total: doseAdherence(doses.total),
    within: (period) => doseAdherence(doseCountsIn(doses, period)),
    parts: () =>
      medicines.map(({ tally }) => ({
        id: tally.plan.medication.id,
        name: tally.plan.medication.name,
        adherence: doseAdherence(tally.counts),
        details: doseDetails(tally),
      })),
  };
}
