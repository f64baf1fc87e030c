import type { DatedValue } from '../charts/periods';
import { meanOf } from '../mean';
import {
  addDays,
  daysBetween,
  includesDate,
  lastDays,
  lengthInDays,
  type DateRange,
  type LocalDate,
} from '../time';

export const FEWEST_ENTRIES_TO_COMPARE = 3;
export const TOO_FEW_TO_COMPARE = 'too few entries to compare';

export interface ComparedWeeks {
  first: DateRange;
  last: DateRange;
}

export interface MeanOfDays {
  mean: number;
  /** How many days had an entry. */
  days: number;
}

export interface Comparison {
  first: MeanOfDays;
  last: MeanOfDays;
}

/**
 * The first and last 7 days of a range, or null if they would overlap. When logging began after the first week, as it
 * does for a new user who picks 90 days, the first week starts at the first entry.
 */
export function comparedWeeks(range: DateRange, firstEntry: LocalDate | undefined): ComparedWeeks | null {
  const from = firstEntry && daysBetween(range.from, firstEntry) >= 7 ? firstEntry : range.from;
  if (lengthInDays({ from, to: range.to }) < 14) return null;
  return { first: { from, to: addDays(from, 6) }, last: lastDays(7, range.to) };
}

export function meanWithin(values: readonly DatedValue[], range: DateRange): MeanOfDays | null {
  const inside = values.filter(({ date }) => includesDate(range, date));
  const mean = meanOf(inside.map(({ value }) => value));
  return mean === null ? null : { mean, days: inside.length };
}

/** Weeks, not single days, so that one bad day decides nothing. Null when either week has too few entries. */
export function compareWeeks(values: readonly DatedValue[], weeks: ComparedWeeks | null): Comparison | null {
  if (!weeks) return null;
  const [first, last] = [meanWithin(values, weeks.first), meanWithin(values, weeks.last)];
  return first && last && Math.min(first.days, last.days) >= FEWEST_ENTRIES_TO_COMPARE
    ? { first, last }
    : null;
}
