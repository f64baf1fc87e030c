import type { ExerciseDraft, Prescription } from '@/core/exercises';
import { addDays, compareDates, laterOf, type LocalDate } from '@/core/time';
import { prescriptionOf } from './prescriptions';
import type { HandoutExercise } from './sheet/exercises';

/** "Weeks from today, or from the surgery?" is asked once for a whole text. */
export const WEEKS_PROMPT = 'When does week 1 begin?';

export function countsInWeeks(exercises: readonly HandoutExercise[]): boolean {
  return exercises.some(({ stages }) => stages.some(({ facts }) => facts.weeks));
}

export interface Calendar {
  /** The day from which the text applies. */
  start: LocalDate;
  weekOne: LocalDate;
  /** The weeks in which a longer span of the text ends. */
  closingWeeks: ReadonlySet<number | null>;
}

export function calendarOf(
  exercises: readonly HandoutExercise[],
  start: LocalDate,
  weekOne: LocalDate,
): Calendar {
  const spans = exercises.flatMap(({ stages }) => stages.flatMap(({ facts }) => facts.weeks ?? []));
  const closingWeeks = new Set(spans.filter(({ first, last }) => first !== last).map(({ last }) => last));
  return { start, weekOne, closingWeeks };
}

/** "1-2, 3-6" numbers the weeks. "0-2, 2-6" counts the weeks gone by, so there 2 means day 14. */
function firstDayOfWeek(week: number, { weekOne, closingWeeks }: Calendar): LocalDate {
  return addDays(weekOne, (week === 0 || closingWeeks.has(week) ? week : week - 1) * 7);
}

/** Weeks that are over by the start give no version. */
export function datesOf(
  { stages }: HandoutExercise,
  calendar: Calendar,
  earlier?: Prescription,
): Pick<ExerciseDraft, 'versions' | 'until'> & { stageOfVersion: number[] } {
  const { start, weekOne } = calendar;
  const spans = stages.map((stage, index) => {
    const { weeks, lengthInDays } = stage.facts;
    const from = weeks ? laterOf(start, firstDayOfWeek(weeks.first, calendar)) : start;
    const afterItsLength = lengthInDays ? addDays(from, lengthInDays - 1) : null;
    const until = weeks?.last ? addDays(weekOne, weeks.last * 7 - 1) : afterItsLength;
    return { index, from, until, prescription: prescriptionOf(stage, earlier) };
  });
  const ahead = spans
    .filter(({ from, until }) => !until || from <= until)
    .sort((a, b) => compareDates(a.from, b.from));
  return {
    versions: ahead.map(({ from, prescription }) => ({ effectiveFrom: from, prescription })),
    stageOfVersion: ahead.map(({ index }) => index),
    until: ahead.at(-1)?.until ?? null,
  };
}
