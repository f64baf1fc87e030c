import type { Adherence } from '@/core/adherence';
import { meanOf } from '@/core/mean';
import { dayNumber, daysBetween, lengthInDays, type DateRange, type LocalDate } from '@/core/time';
import { bookExercise, type Mark, type Outcome } from './booking';
import { lastDayInUse, versionOn, type ExercisePlan } from './plan';
import type { Prescription } from './prescription';
import type { SessionReason } from './rows';
import { timelineOf } from './timeline';

/** Scheduled is done + partial + skipped + no entry. Extra sessions stand apart; moved ones are among the rest. */
export type SessionTally = Adherence & Record<Outcome, number>;

interface PainDuring {
  ratings: number;
  mean: number;
  peak: number;
}

export interface ExerciseFigures {
  plan: ExercisePlan;
  /** As it stood when it was last in use in the range. */
  prescription: Prescription;
  tally: SessionTally;
  painDuring: PainDuring | null;
  /** Why sessions were skipped or cut short. */
  reasons: Partial<Record<SessionReason, number>>;
  pausedDays: number;
}

export interface ExerciseAdherence {
  range: DateRange;
  total: SessionTally;
  /** Every exercise that was prescribed or logged in the range, in program order. */
  exercises: ExerciseFigures[];
  /** One for each day of the range, in order. */
  days: SessionTally[];
}

const OUTCOMES: Outcome[] = ['done', 'partial', 'skipped', 'noEntry', 'extra', 'moved'];

function emptyTally(): SessionTally {
  return { credit: 0, scheduled: 0, done: 0, partial: 0, skipped: 0, noEntry: 0, extra: 0, moved: 0 };
}

function add(tally: SessionTally, outcome: Outcome, count: number): void {
  tally[outcome] += count;
  tally.credit = tally.done + tally.partial / 2;
  tally.scheduled = tally.done + tally.partial + tally.skipped + tally.noEntry;
}

/** Counts are pooled, never percentages averaged: 1 of 1 and 1 of 7 make 25%. */
function pooledTally(tallies: readonly SessionTally[]): SessionTally {
  const total = emptyTally();
  for (const tally of tallies) for (const outcome of OUTCOMES) add(total, outcome, tally[outcome]);
  return total;
}

function answersOf(marks: Mark[], from: number, to: number): Pick<ExerciseFigures, 'painDuring' | 'reasons'> {
  const reasons: ExerciseFigures['reasons'] = {};
  const scores: number[] = [];
  for (const { day, movedTo, painDuring, reason } of marks) {
    if ((movedTo ?? day) < from || (movedTo ?? day) > to) continue;
    if (reason) reasons[reason] = (reasons[reason] ?? 0) + 1;
    if (painDuring !== null) scores.push(painDuring);
  }
  const mean = meanOf(scores);
  const peak = scores.reduce((highest, score) => Math.max(highest, score), 0);
  return { reasons, painDuring: mean === null ? null : { ratings: scores.length, mean, peak } };
}

/** `marks`, by exercise id, must reach `WEEK_REACH` days beyond both ends of the range. */
export function exerciseAdherence(
  plans: readonly ExercisePlan[],
  marks: ReadonlyMap<string, Mark[]>,
  range: DateRange,
  today: LocalDate,
): ExerciseAdherence {
  const span = { from: dayNumber(range.from), to: dayNumber(range.to), today: dayNumber(today) };
  const days = Array.from({ length: lengthInDays(range) }, emptyTally);

  const exercises = plans.flatMap((plan): ExerciseFigures[] => {
    const timeline = timelineOf(plan);
    const ownMarks = marks.get(plan.exercise.id) ?? [];
    const tally = emptyTally();
    bookExercise(timeline, ownMarks, span, (day, outcome, count) => {
      const dayTally = days[day - span.from];
      if (!dayTally) return;
      add(tally, outcome, count);
      add(dayTally, outcome, count);
    });

    let pausedDays = 0;
    let wasPrescribed = false;
    const lastDay = Math.min(span.to, span.today, timeline.last);
    for (let day = Math.max(span.from, timeline.first); day <= lastDay; day++) {
      if (timeline.isPausedOn(day)) pausedDays++;
      else wasPrescribed ||= timeline.ruleOn(day) !== null;
    }
    if (!wasPrescribed && pausedDays + tally.scheduled + tally.extra === 0) return [];
    const { prescription } = versionOn(plan, lastDayInUse(plan, range.to));
    return [{ plan, prescription, tally, pausedDays, ...answersOf(ownMarks, span.from, span.to) }];
  });

  return { range, exercises, days, total: pooledTally(exercises.map(({ tally }) => tally)) };
}

/** The pooled figure for a part of the range. */
export function tallyWithin({ range, days }: ExerciseAdherence, part: DateRange): SessionTally {
  const start = Math.max(0, daysBetween(range.from, part.from));
  return pooledTally(days.slice(start, Math.max(0, daysBetween(range.from, part.to) + 1)));
}
