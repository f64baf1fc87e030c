import { dayNumber } from '@/core/time';
import { firstDateOf, lastDateOf, type ExercisePlan } from './plan';
import type { ExerciseVersion } from './rows';
import { isOwed, roundsPerDay, type ScheduleDays } from './schedule';

/** A version's schedule in day numbers, ready for a loop over years. */
export interface Rule {
  version: ExerciseVersion;
  from: number;
  anchor: number;
  days: ScheduleDays;
  rounds: number;

  counted: boolean;
}

export interface Timeline {
  first: number;
  last: number;
  /** Null outside the exercise's dates and while it is paused or archived. */
  ruleOn(day: number): Rule | null;
  /** The rule as the day began, before any change that took effect on it. */
  ruleAtDawn(day: number): Rule | null;
  isPausedOn(day: number): boolean;
}

function ruleOf(version: ExerciseVersion): Rule {
  const { schedule } = version.prescription;
  return {
    version,
    from: dayNumber(version.effectiveFrom),
    anchor: dayNumber(version.anchor),
    days: schedule.days,
    rounds: roundsPerDay(schedule),
    counted: isOwed(schedule),
  };
}

const timelines = new WeakMap<ExercisePlan, Timeline>();

export function timelineOf(plan: ExercisePlan): Timeline {
  const timeline = timelines.get(plan) ?? createTimeline(plan);
  timelines.set(plan, timeline);
  return timeline;
}

function createTimeline(plan: ExercisePlan): Timeline {
  const lastDate = lastDateOf(plan);
  const first = dayNumber(firstDateOf(plan));
  const last = lastDate === null ? Infinity : dayNumber(lastDate);
  const rules = plan.versions.map(ruleOf);
  const pauses = plan.pauses.map(({ kind, from, until }) => ({
    kind,
    from: dayNumber(from),
    to: until === null ? Infinity : dayNumber(until),
  }));
  const isStopped = (day: number, kind?: 'archive'): boolean =>
    pauses.length > 0 &&
    pauses.some((pause) => pause.from <= day && day <= pause.to && (!kind || pause.kind === kind));

  // Callers walk the days in order, so the search starts from the last answer.
  let index = 0;
  function inForceOn(day: number): Rule | null {
    while (index > 0 && (rules[index]?.from ?? day) > day) index--;
    while ((rules[index + 1]?.from ?? Infinity) <= day) index++;
    return rules[index] ?? null;
  }
  const ruleOn = (day: number): Rule | null =>
    day < first || day > last || isStopped(day) ? null : inForceOn(day);

  return {
    first,
    last,
    ruleOn,
    ruleAtDawn: (day) => (day === first ? inForceOn(day) : ruleOn(day - 1)),
    isPausedOn: (day) => first <= day && day <= last && isStopped(day) && !isStopped(day, 'archive'),
  };
}
