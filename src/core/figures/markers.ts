import { planChanges } from '../exercises';
import { medicationChanges } from '../medications';
import { addDays, byDate, type Formats, type LocalDate } from '../time';
import type { Figures } from './figures';

export type MarkerKind = 'exercises' | 'doses' | 'appointment' | 'milestone' | 'flare';

/** Something that happened on a date, to be read beside a chart. It never claims to be a cause. */
export interface Marker {
  date: LocalDate;
  kind: MarkerKind;
  text: string;
}

function flareMarkers(dates: readonly LocalDate[]): Marker[] {
  const runs: { date: LocalDate; days: number }[] = [];
  for (const date of dates) {
    const last = runs.at(-1);
    if (last && addDays(last.date, last.days) === date) last.days += 1;
    else runs.push({ date, days: 1 });
  }
  return runs.map(({ date, days }) => ({
    date,
    kind: 'flare',
    text: days === 1 ? 'Flare' : `Flare, ${days} days`,
  }));
}

/** Plan and dose changes with their pauses, appointments, milestones and flares, oldest first. */
export function markersOf(figures: Figures, formats: Formats): Marker[] {
  const { range, exercises, doses, appointments, progress, flareDates } = figures;
  const exercisePlans = exercises.exercises.map(({ plan }) => plan);
  const medicationPlans = doses.medications.map(({ plan }) => plan);
  const marker = (kind: MarkerKind, date: LocalDate, text: string): Marker => ({ date, kind, text });
  return [
    ...appointments.map(({ date, title }) => marker('appointment', date, title)),
    ...planChanges(exercisePlans, range, formats).map(({ date, text }) => marker('exercises', date, text)),
    ...medicationChanges(medicationPlans, range, formats).map(({ date, text }) =>
      marker('doses', date, text),
    ),
    ...progress.milestones.map(({ date, title }) => marker('milestone', date, title)),
    ...flareMarkers(flareDates),
  ].sort(byDate);
}
