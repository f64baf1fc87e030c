import { addDays, earlierOf, includesDate, lengthInDays, type DateRange, type LocalDate } from '../time';
import type { HealthDay, HealthMetric } from './day';

export interface HealthAverage {
  /** Null when no finished day has data. */
  mean: number | null;
  daysWithData: number;
  /** The days of the range before today. */
  finishedDays: number;
}

/**
 * Days without data, and today, which is not over, would drag the mean down, so neither counts.
 * Five days of 6,000 and two empty ones give 6,000 on 5 of 7 days.
 */
export function healthAverage(
  days: readonly HealthDay[],
  metric: HealthMetric,
  range: DateRange,
  today: LocalDate,
): HealthAverage {
  const finished = { from: range.from, to: earlierOf(range.to, addDays(today, -1)) };
  const values = days.flatMap((day) => (includesDate(finished, day.date) ? (day[metric] ?? []) : []));
  return {
    mean: values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length,
    daysWithData: values.length,
    finishedDays: lengthInDays(finished),
  };
}
