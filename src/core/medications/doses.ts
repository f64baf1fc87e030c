import {
  addDays,
  dateOfDayNumber,
  dayNumber,
  HOUR_MS,
  includesDate,
  instantAt,
  wallClockAt,
  type DateRange,
  type Instant,
  type LocalDate,
  type Moment,
  type WallTime,
} from '../time';
import { LONGEST_INTERVAL_DAYS, type DoseEntry, type MedicationPlan, type Slot } from './model';
import { currentInterruption, zoneOfPlan } from './plan';
import { planTime, type PlanTime } from './plan-time';
import { timetableOf } from './timetable';

export const MISSED_AFTER_MS = 12 * HOUR_MS;
const EDITABLE_FOR_MS = 168 * HOUR_MS;
const EARLY_MS = 2 * HOUR_MS;

/**
 * Only `later` and `due` may ring. `untracked` fell before the medication was added, and `withdrawn` was still
 * unanswered when it was paused or stopped: both can be logged, and neither is ever shown as due.
 */
export type DoseState = 'later' | 'due' | 'taken' | 'skipped' | 'missed' | 'untracked' | 'withdrawn';

/** Names one scheduled dose, whatever the zone. */
export interface DoseKey {
  medicationId: string;
  date: LocalDate;
  slotId: string;
}

export interface ScheduledDose extends DoseKey {
  /** Also the id of its entry. */
  id: string;
  plan: MedicationPlan;
  /** On the medication's own clock, like `date`. */
  time: WallTime;
  dueAt: Instant;
  /** When it is due on the clock where the person is. */
  local: { date: LocalDate; time: WallTime };
  amount: string | null;
  units: number;
  entry: DoseEntry | null;
  state: DoseState;
}

export function doseId({ medicationId, date, slotId }: DoseKey): string {
  return `${medicationId}:${date}:${slotId}`;
}

/** In any zone, unanswered doses before these dates are missed and those after them are still to come. */
export function datesNearNow({ today }: Moment): DateRange {
  return { from: addDays(today, -2), to: addDays(today, 2) };
}

function unansweredState(plan: MedicationPlan, at: PlanTime, dueAt: Instant, moment: Moment): DoseState {
  if (moment.now >= dueAt + MISSED_AFTER_MS) return 'missed';
  const interruption = currentInterruption(plan, moment);
  if (plan.medication.hidden || (interruption && at < interruption.startsAt)) return 'withdrawn';
  return moment.now < dueAt ? 'later' : 'due';
}

function doseOf(
  plan: MedicationPlan,
  date: LocalDate,
  slot: Slot,
  entry: DoseEntry | null,
  tracked: boolean,
  moment: Moment,
): ScheduledDose {
  const key = { medicationId: plan.medication.id, date, slotId: slot.id };
  const dueAt = instantAt(date, slot.time, zoneOfPlan(plan.medication, moment));
  return {
    ...key,
    id: doseId(key),
    plan,
    time: slot.time,
    dueAt,
    local: wallClockAt(dueAt, moment.zone),
    amount: slot.dose,
    units: slot.units,
    entry,
    state:
      entry?.status ??
      (tracked ? unansweredState(plan, planTime(date, slot.time), dueAt, moment) : 'untracked'),
  };
}

/**
 * Every scheduled dose whose own date is in the range, earliest first. `entries` must cover the range. An
 * answered dose keeps the time and amount it was answered with, even if the plan has since dropped it.
 */
export function scheduledDoses(
  plans: readonly MedicationPlan[],
  entries: readonly DoseEntry[],
  range: DateRange,
  moment: Moment,
): ScheduledDose[] {
  const doses: ScheduledDose[] = [];
  for (const plan of plans) {
    const medicationId = plan.medication.id;
    const answered = new Set<string>();
    for (const entry of entries) {
      if (entry.medicationId !== medicationId || entry.slotId === null) continue;
      if (!includesDate(range, entry.date)) continue;
      const slot = { id: entry.slotId, time: entry.time, dose: entry.amount, units: entry.units };
      const dose = doseOf(plan, entry.date, slot, entry, true, moment);
      answered.add(dose.id);
      doses.push(dose);
    }
    const timetable = timetableOf(plan);
    for (let day = dayNumber(range.from), last = dayNumber(range.to); day <= last; day++) {
      const date = dateOfDayNumber(day);
      for (const slot of timetable.slotsOn(day)) {
        if (answered.has(doseId({ medicationId, date, slotId: slot.id }))) continue;
        doses.push(doseOf(plan, date, slot, null, timetable.isTracked(day, slot), moment));
      }
    }
  }
  return doses.sort((a, b) => a.dueAt - b.dueAt);
}

/** The first day after `date` with a dose, looking as far as the longest interval. */
export function nextDoseDate(plan: MedicationPlan, date: LocalDate): LocalDate | null {
  const timetable = timetableOf(plan);
  const first = Math.max(dayNumber(date) + 1, dayNumber(plan.medication.startDate));
  for (let day = first; day <= first + LONGEST_INTERVAL_DAYS; day++) {
    if (timetable.slotsOn(day).length > 0) return dateOfDayNumber(day);
  }
  return null;
}

/** An answer can be corrected for 168 hours from when the dose was due; a note can be added at any time. */
export function isEditable(dueAt: Instant, now: Instant): boolean {
  return now <= dueAt + EDITABLE_FOR_MS;
}

/** So far ahead that "Taken" may be meant for another dose. */
export function isEarly(dose: ScheduledDose, now: Instant): boolean {
  return dose.dueAt - now > EARLY_MS;
}
