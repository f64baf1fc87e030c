import { includesDate, type DateRange, type Instant, type LocalDate, type Moment } from '../time';
import { scheduledDoses, type ScheduledDose } from './doses';
import type { DoseEntry, MedicationPlan } from './model';

/** An as-needed or extra dose that has been logged. */
export interface LoggedDose {
  id: string;
  date: LocalDate;
  plan: MedicationPlan;
  entry: DoseEntry;
}

export type PastDose = ScheduledDose | LoggedDose;

/** Earliest first. */
export function unscheduledDoses(
  plans: readonly MedicationPlan[],
  entries: readonly DoseEntry[],
  range: DateRange,
): LoggedDose[] {
  return entries
    .filter(({ slotId, date }) => slotId === null && includesDate(range, date))
    .flatMap((entry) => {
      const plan = plans.find(({ medication }) => medication.id === entry.medicationId);
      return plan ? { id: entry.id, date: entry.date, plan, entry } : [];
    })
    .sort((a, b) => instantOf(a) - instantOf(b));
}

function instantOf(dose: PastDose): Instant {
  return 'dueAt' in dose ? dose.dueAt : (dose.entry.takenAt ?? dose.entry.recordedAt);
}

/** Every dose in a range that has been answered or has fallen due, scheduled or not, newest first. */
export function doseHistory(
  plans: readonly MedicationPlan[],
  entries: readonly DoseEntry[],
  range: DateRange,
  moment: Moment,
): PastDose[] {
  const scheduled = scheduledDoses(plans, entries, range, moment).filter(
    ({ state }) => state !== 'later' && state !== 'untracked',
  );
  return [...scheduled, ...unscheduledDoses(plans, entries, range)].sort((a, b) =>
    a.date === b.date ? instantOf(b) - instantOf(a) : a.date < b.date ? 1 : -1,
  );
}
