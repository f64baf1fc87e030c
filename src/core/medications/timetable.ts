import { DAY_MINUTES, dayNumber, minutesIntoDay, weekdayOfDayNumber } from '../time';
import type { MedicationPlan, Regimen, Repeat, Slot } from './model';
import { minuteOfPlanTime } from './plan-time';

interface TimedSlot extends Slot {
  /** Minutes into the day. */
  minute: number;
}

/** A plan's slots by day number. It uses no zone and builds no date, so ten years take milliseconds. */
export interface Timetable {
  slotsOn(day: number): readonly TimedSlot[];
  isTracked(day: number, slot: TimedSlot): boolean;
}

type SlotsByDay = (day: number) => readonly TimedSlot[];
const NO_SLOTS: readonly TimedSlot[] = [];
const SAME_NIGHT_MINUTES = 6 * 60;

function dayTest(repeat: Repeat): (day: number) => boolean {
  switch (repeat.kind) {
    case 'daily':
      return () => true;
    case 'weekdays':
      return (day) => repeat.weekdays.includes(weekdayOfDayNumber(day));
    case 'interval': {
      const anchor = dayNumber(repeat.anchor);
      return (day) => day >= anchor && (day - anchor) % repeat.everyDays === 0;
    }
  }
}

const inTimeOrder = (a: TimedSlot, b: TimedSlot): number => a.minute - b.minute;

function slotsByDay(regimen: Regimen): SlotsByDay {
  if (regimen.asNeeded) return () => NO_SLOTS;
  const slots = regimen.slots.map((slot) => ({ ...slot, minute: minutesIntoDay(slot.time) }));
  slots.sort(inTimeOrder);
  const isDoseDay = dayTest(regimen.repeat);
  return (day) => (isDoseDay(day) ? slots : NO_SLOTS);
}

/**
 * A change during the day leaves earlier slots alone and offers none of them again. A slot moved to a time that
 * has passed keeps its old time that day: an edit must neither drop a dose nor make one overdue.
 */
function changedAt(minute: number, before: readonly TimedSlot[], after: readonly TimedSlot[]): TimedSlot[] {
  const past = before.filter((slot) => slot.minute < minute);
  const remaining = after.flatMap((slot) => {
    const old = before.find(({ id }) => id === slot.id);
    if (old && old.minute < minute) return [];
    if (slot.minute >= minute) return [slot];
    return old ? [{ ...slot, time: old.time, minute: old.minute }] : [];
  });
  return [...past, ...remaining.sort(inTimeOrder)];
}

function versionedSlots({ versions }: MedicationPlan): SlotsByDay {
  const starts = versions.map(({ startsAt }) => minuteOfPlanTime(startsAt));
  const startOf = (index: number): number => starts[index] ?? Infinity;
  const built: SlotsByDay[] = [];
  const slotsOf = (index: number): SlotsByDay =>
    (built[index] ??= slotsByDay((versions[index] ?? versions[0]).regimen));

  // Callers walk the calendar, so the version in force is at or next to the last one used.
  let inForce = 0;
  return (day) => {
    const midnight = day * DAY_MINUTES;
    while (inForce > 0 && startOf(inForce) > midnight) inForce--;
    while (startOf(inForce + 1) <= midnight) inForce++;
    let slots = slotsOf(inForce)(day);
    for (let next = inForce + 1; startOf(next) < midnight + DAY_MINUTES; next++) {
      slots = changedAt(startOf(next) - midnight, slots, slotsOf(next)(day));
    }
    return slots;
  };
}

/** A dose moved from 23:00 to 00:30 falls on the next date, but that first night already has it at 23:00. */
function oncePerNight({ versions }: MedicationPlan, slotsOn: SlotsByDay): SlotsByDay {
  const daysOfChange = new Set(versions.slice(1).map(({ startsAt }) => dayNumber(startsAt)));
  return (day) => {
    if (!daysOfChange.has(day) && !daysOfChange.has(day - 1)) return slotsOn(day);
    const dayBefore = slotsOn(day - 1);
    return slotsOn(day).filter(
      ({ id, minute }) =>
        !dayBefore.some((old) => old.id === id && DAY_MINUTES + minute - old.minute <= SAME_NIGHT_MINUTES),
    );
  };
}

function buildTimetable(plan: MedicationPlan): Timetable {
  const { startDate, endDate, trackFrom } = plan.medication;
  const firstDay = dayNumber(startDate);
  const lastDay = endDate === null ? Infinity : dayNumber(endDate);
  const firstTracked = trackFrom === null ? -Infinity : minuteOfPlanTime(trackFrom);
  const gaps = plan.interruptions.map(({ startsAt, endsAt }) => ({
    from: minuteOfPlanTime(startsAt),
    until: endsAt === null ? Infinity : minuteOfPlanTime(endsAt),
  }));
  const plannedOn = versionedSlots(plan);

  const uninterruptedOn: SlotsByDay = (day) => {
    if (day < firstDay || day > lastDay) return NO_SLOTS;
    const midnight = day * DAY_MINUTES;
    let slots = plannedOn(day);
    for (const { from, until } of gaps) {
      if (until <= midnight || from >= midnight + DAY_MINUTES) continue;
      slots = slots.filter(({ minute }) => midnight + minute < from || midnight + minute >= until);
    }
    return slots;
  };

  return {
    slotsOn: oncePerNight(plan, uninterruptedOn),
    isTracked: (day, slot) => day * DAY_MINUTES + slot.minute >= firstTracked,
  };
}

const timetables = new WeakMap<MedicationPlan, Timetable>();

export function timetableOf(plan: MedicationPlan): Timetable {
  const timetable = timetables.get(plan) ?? buildTimetable(plan);
  timetables.set(plan, timetable);
  return timetable;
}
