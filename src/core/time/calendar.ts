import * as v from 'valibot';

/** A calendar day as the person lived it, `YYYY-MM-DD`. It sorts as text and is never converted between zones. */
export type LocalDate = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. Loops over long ranges count in these. */
export function dayNumber(date: LocalDate): number {
  return Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10)) / DAY_MS;
}

/** Writing a date is several times slower than finding it, and screens ask for the same few again and again. */
const writtenDates = new Map<number, LocalDate>();

export function dateOfDayNumber(day: number): LocalDate {
  let date = writtenDates.get(day);
  if (!date) writtenDates.set(day, (date = new Date(day * DAY_MS).toISOString().slice(0, 10)));
  return date;
}

/** Months since the year 0, so that every January is a multiple of 12. */
export function monthNumber(date: LocalDate): number {
  return +date.slice(0, 4) * 12 + +date.slice(5, 7) - 1;
}

export function isLocalDate(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && dateOfDayNumber(dayNumber(text)) === text;
}

export const LocalDateSchema = v.pipe(v.string('Choose a date.'), v.check(isLocalDate, 'Enter a real date.'));
export const WeekdaySchema = v.picklist(WEEKDAYS);

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** 2 Mar to 8 Mar is 6; negative when `to` is earlier. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function weekdayOfDayNumber(day: number): Weekday {
  // Day 0 was a Thursday.
  return ((((day + 4) % 7) + 7) % 7) as Weekday;
}

export function weekdayOf(date: LocalDate): Weekday {
  return weekdayOfDayNumber(dayNumber(date));
}

export function startOfWeek(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

export function earlierOf(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

export function laterOf(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

/** For sorting, earliest first. */
export function compareDates(a: LocalDate, b: LocalDate): number {
  return a < b ? -1 : Number(a > b);
}

export function byDate(a: { date: LocalDate }, b: { date: LocalDate }): number {
  return compareDates(a.date, b.date);
}

/** The last 7 days on 8 Mar are 2 to 8 Mar. */
export function lastDays(count: number, to: LocalDate): DateRange {
  return { from: addDays(to, 1 - count), to };
}

export function lengthInDays({ from, to }: DateRange): number {
  return Math.max(0, daysBetween(from, to) + 1);
}

export function includesDate({ from, to }: DateRange, date: LocalDate): boolean {
  return from <= date && date <= to;
}

export function eachDate(range: DateRange): LocalDate[] {
  const first = dayNumber(range.from);
  return Array.from({ length: lengthInDays(range) }, (_, index) => dateOfDayNumber(first + index));
}

/** The calendar weeks that a range touches, with the first and last cut to the range. */
export function eachWeek(range: DateRange, firstWeekday: Weekday): DateRange[] {
  const weeks: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = earlierOf(addDays(startOfWeek(from, firstWeekday), 6), range.to);
    weeks.push({ from, to });
    from = addDays(to, 1);
  }
  return weeks;
}
