import { heatOf, type MarkedPlace, type RegionHeat } from '../body';
import type { DatedValue } from '../charts/periods';
import type { CheckIn, ScoreKey } from '../check-ins';
import type { Condition } from '../conditions';
import type { ExerciseAdherence } from '../exercises';
import type { HealthDay } from '../health';
import { meanOf } from '../mean';
import type { DoseTally } from '../medications';
import type { ProgressInRange } from '../progress';
import type { DateRange, LocalDate } from '../time';
import { comparedWeeks, compareWeeks, type ComparedWeeks, type Comparison } from './comparison';

export type DayScores = Pick<CheckIn, 'date' | ScoreKey | 'flare'>;

/** What was logged in a range. Every list is oldest first. */
export interface Logged {
  range: DateRange;
  today: LocalDate;
  /** Narrows the body map to the condition's regions, if it names any. `exercises` is narrowed by whoever reads it. */
  condition: Condition | null;
  /** Only those with an answer. */
  checkIns: DayScores[];
  marks: MarkedPlace[];
  exercises: ExerciseAdherence;
  doses: DoseTally;
  progress: ProgressInRange;
  appointments: { date: LocalDate; title: string }[];
  health: HealthDay[];
}

interface ScoreFigures {
  /** One for each day on which this score was answered. */
  values: DatedValue[];
  mean: number | null;
  comparison: Comparison | null;
}

/** Everything that Trends and the report show, counted once for both. */
export interface Figures extends Omit<Logged, 'checkIns' | 'marks'> {
  /** Days with any answer or any mark. */
  checkInDays: number;
  weeks: ComparedWeeks | null;
  scores: Record<ScoreKey, ScoreFigures>;
  flareDates: LocalDate[];
  heat: RegionHeat[];
  /** How many marked regions the condition left out. */
  otherRegions: number;
}

export function figuresOf({ checkIns, marks, ...logged }: Logged): Figures {
  const loggedDates = [...new Set([...checkIns, ...marks].map(({ date }) => date))].sort();
  const weeks = comparedWeeks(logged.range, loggedDates[0]);
  const scoreFigures = (key: ScoreKey): ScoreFigures => {
    const values = checkIns.flatMap(({ date, [key]: value }) => (value === null ? [] : { date, value }));
    return {
      values,
      mean: meanOf(values.map(({ value }) => value)),
      comparison: compareWeeks(values, weeks),
    };
  };

  const everywhere = heatOf(marks);
  const claimed = logged.condition?.regions ?? [];
  const heat =
    claimed.length === 0 ? everywhere : everywhere.filter(({ region }) => claimed.includes(region));

  return {
    ...logged,
    checkInDays: loggedDates.length,
    weeks,
    scores: {
      pain: scoreFigures('pain'),
      stiffness: scoreFigures('stiffness'),
      sleep: scoreFigures('sleep'),
      energy: scoreFigures('energy'),
      mood: scoreFigures('mood'),
    },
    flareDates: checkIns.filter(({ flare }) => flare).map(({ date }) => date),
    heat,
    otherRegions: everywhere.length - heat.length,
  };
}
