import { addDays, dayNumber, eachDate, startOfWeek, type LocalDate, type Weekday } from '@/core/time';
import { isOpen, slotsOf, type ExerciseSlot } from './day';
import type { ExercisePlan } from './plan';
import type { SessionEntry } from './rows';
import { timelineOf } from './timeline';

function weekOf(date: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const from = startOfWeek(date, firstWeekday);
  return eachDate({ from, to: addDays(from, 6) });
}

/** The days of its week on which the exercise is prescribed but this round has no place. */
export function emptyDaysFor(
  slot: ExerciseSlot,
  entries: readonly SessionEntry[],
  firstWeekday: Weekday,
): LocalDate[] {
  if (slot.weeklyTarget || slot.version.prescription.schedule.reminderOnly) return [];
  const timeline = timelineOf(slot.plan);
  return weekOf(slot.date, firstWeekday).filter(
    (date) =>
      timeline.ruleOn(dayNumber(date))?.counted &&
      !slotsOf(slot.plan, entries, date).some(({ round }) => round === slot.round),
  );
}

/** The week's unanswered sessions that one done on `date` could stand for, one for each day. */
export function slotsMovableTo(
  plan: ExercisePlan,
  entries: readonly SessionEntry[],
  date: LocalDate,
  firstWeekday: Weekday,
): ExerciseSlot[] {
  return weekOf(date, firstWeekday).flatMap((day) => {
    const slot = slotsOf(plan, entries, day).find(
      (candidate) => isOpen(candidate) && emptyDaysFor(candidate, entries, firstWeekday).includes(date),
    );
    return slot ? [slot] : [];
  });
}
