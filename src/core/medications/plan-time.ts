import * as v from 'valibot';
import {
  DAY_MINUTES,
  dayNumber,
  isLocalDate,
  minutesIntoDay,
  WallTimeSchema,
  type LocalDate,
  type WallTime,
} from '../time';

/** A date and time on a medication's own clock, `YYYY-MM-DD HH:mm`. It sorts as text. */
export type PlanTime = string;

const MIDNIGHT: WallTime = '00:00';

export function planTime(date: LocalDate, time: WallTime = MIDNIGHT): PlanTime {
  return `${date} ${time}`;
}

export function dateOfPlanTime(at: PlanTime): LocalDate {
  return at.slice(0, 10);
}

export function timeOfPlanTime(at: PlanTime): WallTime {
  return at.slice(11);
}

export function isMidnight(at: PlanTime): boolean {
  return timeOfPlanTime(at) === MIDNIGHT;
}

/** Wall-clock minutes since 1970, in which loops over years of doses count. */
export function minuteOfPlanTime(at: PlanTime): number {
  return dayNumber(at) * DAY_MINUTES + minutesIntoDay(timeOfPlanTime(at));
}

export const PlanTimeSchema = v.pipe(
  v.string(),
  v.check(
    (at) => at[10] === ' ' && isLocalDate(dateOfPlanTime(at)) && v.is(WallTimeSchema, timeOfPlanTime(at)),
    'Enter a real date and time.',
  ),
);
