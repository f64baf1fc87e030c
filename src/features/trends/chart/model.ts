import { isWholeMonth, type Bar, type DateAxis, type Line, type Plot, type ValueAxis } from '@/core/charts';
import type { DateRange, Formats, LocalDate } from '@/core/time';

/** One day, week or month of a series. With no entry its value is null, and its text says so. */
export interface Point extends DateRange {
  value: number | null;
  text: string;
}

export interface Series {
  name: string;
  pointsIn(periods: readonly DateRange[]): Point[];
}

export interface Drawing {
  line?: Line;
  /** Each stands in a track as tall as the axis. */
  bars?: Bar[];
}

export interface Chart extends Series {
  range: DateRange;
  /** What can be read by touch or keyboard, oldest first. */
  periods: DateRange[];
  color: 'pain' | 'accent';
  axis(plot: Pick<Plot, 'top' | 'bottom'>): ValueAxis;
  draw(dates: DateAxis, axis: ValueAxis): Drawing;
}

export const NO_ENTRY = 'No entry';

export function isOneDay({ from, to }: DateRange): boolean {
  return from === to;
}

/** "Fri 24 Apr", "13 Apr – 19 Apr", "Apr 2025". Any other year than this one is named. */
export function periodName(period: DateRange, today: LocalDate, formats: Formats): string {
  const { from, to } = period;
  if (from === to) return formats.relativeDay(from, today);
  if (isWholeMonth(period)) return formats.monthAndYear(from);
  return from.slice(0, 4) === today.slice(0, 4)
    ? formats.range(period)
    : `${formats.day(from)} – ${formats.fullDate(to)}`;
}
