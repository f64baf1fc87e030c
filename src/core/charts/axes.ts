import { scaleLinear } from 'd3-scale';
import { dayNumber, lengthInDays, monthNumber, type DateRange, type Formats, type LocalDate } from '../time';
import { periodsOf, type PeriodUnit } from './periods';

/** The rectangle that holds the data, in the drawing's own units. Labels sit outside it. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Every day of the range gets the same width, logged or not. */
export interface DateAxis {
  range: DateRange;
  dayWidth: number;
  /** The middle of a day, or of the days from one date to another. */
  x(from: LocalDate, to?: LocalDate): number;
}

export interface ValueAxis {
  y(value: number): number;
  /** Lowest first. The first and last are the ends of the axis. */
  ticks: { value: number; y: number }[];
}

export interface DateTick {
  date: LocalDate;
  x: number;
  label: string;
}

export function dateAxis(range: DateRange, { left, right }: Pick<Plot, 'left' | 'right'>): DateAxis {
  const scale = scaleLinear([dayNumber(range.from), dayNumber(range.to) + 1], [left, right]);
  return {
    range,
    dayWidth: (right - left) / lengthInDays(range),
    x: (from, to = from) => scale((dayNumber(from) + dayNumber(to) + 1) / 2),
  };
}

/** An axis from the lowest of these ticks to the highest, such as 0 and 100 for percentages. */
export function fixedAxis(values: number[], { top, bottom }: Pick<Plot, 'top' | 'bottom'>): ValueAxis {
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [bottom, top]);
  return { y, ticks: values.map((value) => ({ value, y: y(value) })) };
}

/** Always 0 to 10, so a small change never looks like a large one. */
export function scoreAxis(plot: Pick<Plot, 'top' | 'bottom'>): ValueAxis {
  return fixedAxis([0, 5, 10], plot);
}

/** Round ends that hold every value. Bars must start at zero, so pass a 0 among their values. */
export function freeAxis(values: readonly number[], plot: Pick<Plot, 'top' | 'bottom'>): ValueAxis {
  const low = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const high = values.reduce((a, b) => Math.max(a, b), low);
  const ends = low === high ? [low === 0 ? 0 : low - 1, high + 1] : [low, high];
  const [from = low, to = high] = scaleLinear().domain(ends).nice(2).domain();
  const between = scaleLinear()
    .domain([from, to])
    .ticks(2)
    .filter((tick) => from < tick && tick < to);
  return fixedAxis([from, ...between, to], plot);
}

const TICK_STEPS: { unit: PeriodUnit; every: number }[] = [
  ...[1, 2].map((every) => ({ unit: 'day' as const, every })),
  ...[1, 2].map((every) => ({ unit: 'week' as const, every })),
  ...[1, 2, 3, 6, 12, 24, 60].map((every) => ({ unit: 'month' as const, every })),
];
const WIDEST_TICK_STEP = { unit: 'month', every: 240 } as const;
const FEWEST_DAYS_IN = { day: 1, week: 7, month: 28 };

function monthTickLabel(date: LocalDate, every: number, formats: Formats): string {
  return every >= 12 || date.slice(5, 7) === '01' ? date.slice(0, 4) : formats.month(date);
}

/** Ticks on days, week starts, month starts or years: the finest that stay `spacing` apart. */
export function dateTicks(axis: DateAxis, formats: Formats, spacing: number): DateTick[] {
  const { unit, every } =
    TICK_STEPS.find((step) => FEWEST_DAYS_IN[step.unit] * step.every * axis.dayWidth >= spacing) ??
    WIDEST_TICK_STEP;
  const periods = periodsOf(axis.range, formats.firstWeekday, unit);
  const ticked =
    unit === 'month'
      ? periods.filter(({ from }) => from.endsWith('-01') && monthNumber(from) % every === 0)
      : periods
          .filter((period, index) => index > 0 || lengthInDays(period) === FEWEST_DAYS_IN[unit])
          .filter((_, index) => index % every === 0);
  if (ticked.length === 0) {
    const { from } = axis.range;
    return [{ date: from, x: axis.x(from), label: formats.day(from) }];
  }
  return ticked.map(({ from: date }) => ({
    date,
    x: axis.x(date),
    label: unit === 'month' ? monthTickLabel(date, every, formats) : formats.day(date),
  }));
}
