import type { DatedValue } from '../charts/periods';
import { tallyWithin, type SessionTally } from '../exercises';
import type { HealthMetric } from '../health';
import { doseCountsIn, type DoseCounts } from '../medications';
import { lengthInDays, type DateRange } from '../time';
import { countOf } from '../wording';
import type { Figures } from './figures';

export interface PeriodCounts extends DateRange {
  exercises: SessionTally;
  doses: DoseCounts;
}

/** Exercise and dose counts, as-needed doses among them, pooled for each day, week or month. */
export function countsByPeriod(
  { exercises, doses }: Pick<Figures, 'exercises' | 'doses'>,
  periods: readonly DateRange[],
): PeriodCounts[] {
  return periods.map(({ from, to }) => ({
    from,
    to,
    exercises: tallyWithin(exercises, { from, to }),
    doses: doseCountsIn(doses, { from, to }),
  }));
}

/** Today is left out: half a day's steps would look like a drop. */
export function healthSeries(
  { health, today }: Pick<Figures, 'health' | 'today'>,
  metric: HealthMetric,
): DatedValue[] {
  return health.flatMap(({ date, [metric]: value }) =>
    value === null || date >= today ? [] : { date, value },
  );
}

/** "6 of 30 days" */
export function coverageText(days: number, range: DateRange): string {
  return `${days} of ${countOf(lengthInDays(range), 'day')}`;
}
