import { meanOf } from '../mean';
import {
  addDays,
  eachDate,
  eachWeek,
  earlierOf,
  includesDate,
  lengthInDays,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time';

export interface DatedValue {
  date: LocalDate;
  value: number;
}

export type PeriodUnit = 'day' | 'week' | 'month';

/** The entries of one day, week or month. With none, `count` is 0 and the figures are null. */
export interface Bin extends DateRange {
  count: number;
  mean: number | null;
  low: number | null;
  high: number | null;
  total: number;
}

const MOST_DAYS_SHOWN_SINGLY = 90;
const MOST_DAYS_SHOWN_WEEKLY = 731;

/** A dot per day up to 90 days, per week up to two years, then per month. */
export function periodUnitFor(range: DateRange): PeriodUnit {
  const days = lengthInDays(range);
  if (days <= MOST_DAYS_SHOWN_SINGLY) return 'day';
  return days <= MOST_DAYS_SHOWN_WEEKLY ? 'week' : 'month';
}

function startOfNextMonth(date: LocalDate): LocalDate {
  return `${addDays(`${date.slice(0, 8)}28`, 4).slice(0, 8)}01`;
}

export function isWholeMonth({ from, to }: DateRange): boolean {
  return from.endsWith('-01') && addDays(to, 1) === startOfNextMonth(from);
}

function eachMonth(range: DateRange): DateRange[] {
  const months: DateRange[] = [];
  for (let from = range.from; from <= range.to; from = startOfNextMonth(from)) {
    months.push({ from, to: earlierOf(addDays(startOfNextMonth(from), -1), range.to) });
  }
  return months;
}

/** The days, calendar weeks or months of a range, with the first and last cut to it. */
export function periodsOf(range: DateRange, firstWeekday: Weekday, unit = periodUnitFor(range)): DateRange[] {
  if (unit === 'day') return eachDate(range).map((date) => ({ from: date, to: date }));
  return unit === 'week' ? eachWeek(range, firstWeekday) : eachMonth(range);
}

/** Deals items, oldest first, into periods that are in order too, in one pass. */
export function groupByPeriod<Item extends { date: LocalDate }>(
  items: readonly Item[],
  periods: readonly DateRange[],
): { period: DateRange; items: Item[] }[] {
  let next = 0;
  return periods.map((period) => {
    const inside: Item[] = [];
    for (let item = items[next]; item && item.date <= period.to; item = items[++next]) {
      if (includesDate(period, item.date)) inside.push(item);
    }
    return { period, items: inside };
  });
}

/** One bin per period, empty ones included. `values` are oldest first. */
export function binsOf(values: readonly DatedValue[], periods: readonly DateRange[]): Bin[] {
  return groupByPeriod(values, periods).map(({ period, items }) => {
    const numbers = items.map(({ value }) => value);
    const isEmpty = numbers.length === 0;
    return {
      ...period,
      count: numbers.length,
      mean: meanOf(numbers),
      low: isEmpty ? null : Math.min(...numbers),
      high: isEmpty ? null : Math.max(...numbers),
      total: numbers.reduce((sum, value) => sum + value, 0),
    };
  });
}
