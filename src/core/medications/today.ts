import { groupBy } from '../groups';
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  wallClockAt,
  type DateRange,
  type LocalDate,
  type Moment,
  type WallTime,
} from '../time';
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

const JUST_ANSWERED_MS = 10 * MINUTE_MS;
/** So that someone awake in the night can see that the evening's dose was taken. */
const SHOWN_PAST_MIDNIGHT_MS = 6 * HOUR_MS;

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

/** Whether Today still offers its buttons. A missed daily dose has none, so it can't be mistaken for the next. */
export function isOpen(dose: ScheduledDose, moment: Moment): boolean {
  const { state } = dose;
  return state === 'due' || state === 'later' || (state === 'missed' && outlastsBeingMissed(dose, moment));
}

function isCarriedOver(dose: ScheduledDose, moment: Moment): boolean {
  const { entry, dueAt } = dose;
  if (entry === null) return isOpen(dose, moment);
  // Once answered it stays for the day, so that the next dose doesn't slide under the thumb.
  const answeredAt = entry.takenAt ?? entry.recordedAt;
  const isRecent = moment.now - answeredAt < SHOWN_PAST_MIDNIGHT_MS;
  if (!isRecent && wallClockAt(answeredAt, moment.zone).date !== moment.today) return false;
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
  const byTime = groupBy(doses, ({ local }) => planTime(local.date, local.time));
  return [...byTime].map(([key, group]) => ({ key, ...group[0].local, doses: group }));
}

export function wasJustAnswered({ doses }: DoseGroup, moment: Moment): boolean {
  return doses.some(({ entry }) => entry !== null && moment.now - entry.recordedAt < JUST_ANSWERED_MS);
}

/**
 * The groups that Today shows in full: the one whose time it is, and any that wait for an answer or have just had
 * one. Answering never folds a group away, so nothing moves under the thumb.
 */
export function groupsInFocus(groups: readonly DoseGroup[], moment: Moment): DoseGroup[] {
  const isNear = ({ doses }: DoseGroup): boolean => doses.some((dose) => !isEarly(dose, moment.now));
  const current = groups.findLast((group) => isNear(group) && group.date >= moment.today) ?? groups[0];
  return groups.filter(
    (group) =>
      group === current ||
      wasJustAnswered(group, moment) ||
      (isNear(group) && group.doses.some((dose) => isOpen(dose, moment))),
  );
}
