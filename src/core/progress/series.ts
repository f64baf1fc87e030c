import type { Formats } from '../time';
import { valueInWords, type Measure, type Reading } from './measure';
import type { Milestone } from './milestone';

export interface MeasureSeries {
  measure: Measure;
  /** Oldest first. */
  readings: Reading[];
}

/** What was recorded in a range of dates. A measure without readings in the range is left out. */
export interface ProgressInRange {
  series: MeasureSeries[];
  /** Oldest first. */
  milestones: Milestone[];
}

/** "60° on 5 Mar to 125° on 27 Apr". Numbers only: which way is better is not ours to say. */
export function firstToLast({ measure, readings }: MeasureSeries, formats: Formats): string {
  const ends = readings.filter((_, index) => index === 0 || index === readings.length - 1);
  return ends
    .map(({ value, date }) => `${valueInWords(measure, value, formats)} on ${formats.day(date)}`)
    .join(' to ');
}
