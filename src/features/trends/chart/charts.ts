import { adherenceText, percentOf, type Adherence } from '@/core/adherence';
import {
  barsOf,
  binsOf,
  fixedAxis,
  freeAxis,
  groupByPeriod,
  heldLineOf,
  joinedLineOf,
  lineOf,
  periodsOf,
  periodUnitFor,
  scoreAxis,
  type Bin,
  type DatedValue,
  type PeriodUnit,
} from '@/core/charts';
import { loadText } from '@/core/exercises';
import type { LoadStretch } from '@/core/figures';
import { measureTitle, valueInWords, type MeasureSeries } from '@/core/progress';
import { includesDate, lengthInDays, type DateRange, type Formats, type LocalDate } from '@/core/time';
import { countOf } from '@/core/wording';
import { isOneDay, NO_ENTRY, type Chart } from './model';

const WIDEST_BAR = 24;

const eachOnce = (dates: LocalDate[]): DateRange[] =>
  [...new Set(dates)].map((date) => ({ from: date, to: date }));

function scoreText(bin: Bin, formats: Formats): string {
  const { mean, low, high, count } = bin;
  if (mean === null) return NO_ENTRY;
  if (isOneDay(bin)) return `${mean} of 10`;
  const spread = low === high ? '' : ` (${low} to ${high})`;
  return `Mean ${formats.number(mean, 1)}${spread} · ${countOf(count, 'day')}`;
}

export function scoreChart(
  { name, color, values }: Pick<Chart, 'name' | 'color'> & { values: readonly DatedValue[] },
  range: DateRange,
  formats: Formats,
): Chart {
  const periods = periodsOf(range, formats.firstWeekday);
  return {
    name,
    color,
    range,
    periods,
    pointsIn: (asked) =>
      binsOf(values, asked).map((bin) => ({ ...bin, value: bin.mean, text: scoreText(bin, formats) })),
    axis: scoreAxis,
    draw: (dates, axis) => ({ line: lineOf(binsOf(values, periods), dates, axis) }),
  };
}

/** Bars are by week. A single week is shown by day, and more than two years by month. */
export function barUnitFor(range: DateRange): PeriodUnit {
  if (lengthInDays(range) <= 7) return 'day';
  return periodUnitFor(range) === 'month' ? 'month' : 'week';
}

/** A period with nothing due has no bar, rather than one of 0%. */
export function adherenceChart(
  name: string,
  adherenceIn: (period: DateRange) => Adherence,
  range: DateRange,
  formats: Formats,
): Chart {
  const periods = periodsOf(range, formats.firstWeekday, barUnitFor(range));
  return {
    name,
    color: 'accent',
    range,
    periods,
    pointsIn: (asked) =>
      asked.map((period) => {
        const adherence = adherenceIn(period);
        return { ...period, value: percentOf(adherence), text: adherenceText(adherence) };
      }),
    axis: (plot) => fixedAxis([0, 50, 100], plot),
    draw: (dates, axis) => ({
      bars: barsOf(periods, (period) => percentOf(adherenceIn(period)), dates, axis, WIDEST_BAR),
    }),
  };
}

/** `axisHolds` are the values of both sides, so that left and right are drawn to one scale. */
export function readingsChart(
  { measure, readings }: MeasureSeries,
  axisHolds: number[],
  range: DateRange,
  formats: Formats,
): Chart {
  return {
    name: measureTitle(measure),
    color: 'accent',
    range,
    periods: eachOnce(readings.map(({ date }) => date)),
    pointsIn: (asked) =>
      groupByPeriod(readings, asked).map(({ period, items }) => ({
        ...period,
        value: items.at(-1)?.value ?? null,
        text: items.map(({ value }) => valueInWords(measure, value, formats)).join(', ') || NO_ENTRY,
      })),
    axis: (plot) => (measure.kind === 'goal' ? scoreAxis(plot) : freeAxis(axisHolds, plot)),
    draw: (dates, axis) => ({ line: joinedLineOf(readings, dates, axis) }),
  };
}

/** For weights in one unit. */
export function loadChart(
  name: string,
  stretches: readonly (LoadStretch & { value: number })[],
  axisHolds: number[],
  range: DateRange,
): Chart {
  return {
    name,
    color: 'accent',
    range,
    periods: eachOnce(stretches.map(({ from }) => from)),
    pointsIn: (asked) =>
      asked.map((period) => {
        const stretch = stretches.findLast((days) => includesDate(days, period.from));
        return {
          ...period,
          value: stretch?.value ?? null,
          text: stretch ? loadText(stretch.load) : NO_ENTRY,
        };
      }),
    axis: (plot) => freeAxis([0, ...axisHolds], plot),
    draw: (dates, axis) => ({ line: heldLineOf(stretches, dates, axis) }),
  };
}
