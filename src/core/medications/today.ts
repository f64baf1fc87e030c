import { addDays, wallClockAt, type DateRange, type LocalDate, type Moment, type WallTime } from '../time';
import {
  isEarly,
  isEditable,
  MISSED_AFTER_MS,
  nextDoseDate,
  scheduledDoses,
  type ScheduledDose,
} from './doses';
import type { DoseEntry, MedicationPlan } from './model';
import { currentInterruption, planTimeAt, versionAt } from './plan';
import { dateOfPlanTime, planTime } from './plan-time';

/** The doses that fall at one time. */
export interface DoseGroup {
  key: string;
  date: LocalDate;
  time: WallTime;
  doses: ScheduledDose[];
}

/** The dates whose entries `dosesListedOn` needs: the days still editable, and two more for a distant home zone. */
export function datesListedOn(date: LocalDate): DateRange {
  return { from: addDays(date, -9), to: addDays(date, 2) };
}

/** A dose that isn't daily stays in view after it turns missed, until the day of the next one begins. */
function outlastsBeingMissed({ plan, date, time, dueAt }: ScheduledDose, moment: Moment): boolean {
  const { regimen } = versionAt(plan, planTime(date, time));
  if (regimen.asNeeded || regimen.repeat.kind === 'daily') return false;
  if (!isEditable(dueAt, moment.now) || currentInterruption(plan, moment)) return false;
  const next = nextDoseDate(plan, date);
  return next === null || next > dateOfPlanTime(planTimeAt(plan.medication, moment));
}

function isCarriedOver(dose: ScheduledDose, moment: Moment): boolean {
  const { entry, state, dueAt } = dose;
  if (entry === null) return state === 'due' || (state === 'missed' && outlastsBeingMissed(dose, moment));
  // Once answered it stays for the day, so that the next dose doesn't slide under the thumb.
  if (wallClockAt(entry.takenAt ?? entry.recordedAt, moment.zone).date !== moment.today) return false;
  return entry.recordedAt < dueAt + MISSED_AFTER_MS || outlastsBeingMissed(dose, moment);
}

function isOnToday(dose: ScheduledDose, moment: Moment): boolean {
  if (dose.plan.medication.hidden) return false;
  if (dose.local.date < moment.today) return isCarriedOver(dose, moment);
  return dose.local.date === moment.today || !isEarly(dose, moment.now);
}

/** A day's doses. Today's also hold those carried over from earlier days and those due just after midnight. */
export function dosesListedOn(
  date: LocalDate,
  plans: readonly MedicationPlan[],
  entries: readonly DoseEntry[],
  moment: Moment,
): ScheduledDose[] {
  return scheduledDoses(plans, entries, datesListedOn(date), moment).filter((dose) =>
    date === moment.today ? isOnToday(dose, moment) : dose.local.date === date && dose.state !== 'untracked',
  );
}

export function groupByTime(doses: readonly ScheduledDose[]): DoseGroup[] {
  const groups = new Map<string, DoseGroup>();
  for (const dose of doses) {
    const key = planTime(dose.local.date, dose.local.time);
    const group = groups.get(key) ?? { key, ...dose.local, doses: [] };
    group.doses.push(dose);
    groups.set(key, group);
  }
  return [...groups.values()];
}
