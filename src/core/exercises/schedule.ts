import * as v from 'valibot';
import { optionalText } from '@/core/fields';
import {
  minutesIntoDay,
  WallTimeSchema,
  wallTimeOfMinutes,
  weekdayOfDayNumber,
  WEEKDAYS,
  WeekdaySchema,
  type WallTime,
} from '@/core/time';
import { amountOf, amountUpTo, wholeNumberUpTo } from './amount';

export const MAX_ROUNDS = 48;

const DaysSchema = v.variant('kind', [
  v.object({
    kind: v.literal('weekdays'),
    weekdays: v.pipe(v.array(WeekdaySchema), v.nonEmpty('Choose at least one day.')),
  }),
  v.object({ kind: v.literal('weeklyTarget'), times: amountUpTo(7) }),
  v.object({ kind: v.literal('interval'), everyDays: wholeNumberUpTo(90) }),
  v.object({ kind: v.literal('asNeeded'), maxPerDay: v.nullable(wholeNumberUpTo(99)) }),
]);

const NamedRoundSchema = v.object({ name: optionalText(40), time: v.nullable(WallTimeSchema) });

const RoundsSchema = v.pipe(
  v.variant('kind', [
    v.object({ kind: v.literal('count'), times: amountUpTo(MAX_ROUNDS) }),
    v.object({
      kind: v.literal('named'),
      rounds: v.pipe(v.array(NamedRoundSchema), v.nonEmpty('Add a time.'), v.maxLength(MAX_ROUNDS)),
    }),
    v.object({
      kind: v.literal('hourly'),
      everyMinutes: v.pipe(wholeNumberUpTo(720), v.minValue(30, 'Leave at least 30 minutes between rounds.')),
      first: WallTimeSchema,
      last: WallTimeSchema,
    }),
  ]),
  v.check(
    (rounds) => rounds.kind !== 'hourly' || rounds.first < rounds.last,
    'The last time must be later than the first.',
  ),
);

export const ScheduleSchema = v.object({
  days: DaysSchema,
  /** Ignored when the exercise is done as needed. */
  rounds: RoundsSchema,
  /** Its rounds ring but are never owed. */
  reminderOnly: v.boolean(),
});

export type Schedule = v.InferOutput<typeof ScheduleSchema>;
export type ScheduleDays = Schedule['days'];
export type ScheduleRounds = Schedule['rounds'];
export type NamedRound = v.InferOutput<typeof NamedRoundSchema>;

export const ONCE_DAILY: Schedule = {
  days: { kind: 'weekdays', weekdays: [...WEEKDAYS] },
  rounds: { kind: 'count', times: amountOf(1) },
  reminderOnly: false,
};

/** As-needed and reminder-only exercises are never owed, and so are in no percentage. */
export function isOwed({ days, reminderOnly }: Schedule): boolean {
  return !reminderOnly && days.kind !== 'asNeeded';
}

export function roundsPerDay({ days, rounds }: Schedule): number {
  if (days.kind === 'asNeeded') return 0;
  if (rounds.kind === 'count') return rounds.times.min;
  if (rounds.kind === 'named') return rounds.rounds.length;
  return Math.floor((minutesIntoDay(rounds.last) - minutesIntoDay(rounds.first)) / rounds.everyMinutes) + 1;
}

/** The name and time that the prescription gives a round, counted from 1. */
export function namedRound({ rounds }: Schedule, round: number): NamedRound {
  if (rounds.kind === 'hourly') return { name: null, time: hourlyTime(rounds, round) };
  return (rounds.kind === 'named' && rounds.rounds[round - 1]) || { name: null, time: null };
}

function hourlyTime({ first, everyMinutes }: ScheduleRounds & { kind: 'hourly' }, round: number): WallTime {
  return wallTimeOfMinutes(minutesIntoDay(first) + (round - 1) * everyMinutes);
}

/** Whether the schedule names this very day. A weekly target names none. Days are day numbers. */
export function fallsOn(days: ScheduleDays, anchor: number, day: number): boolean {
  if (days.kind === 'weekdays') return days.weekdays.includes(weekdayOfDayNumber(day));
  return days.kind === 'interval' && (day - anchor) % days.everyDays === 0;
}

/** A weekly target's weeks run from its anchor, not from Monday. */
export function lastDayOfTargetWeek(anchor: number, day: number): number {
  return day + ((((anchor - day - 1) % 7) + 7) % 7);
}

/** Whether a new schedule carries on the old one's rhythm, and so keeps its anchor. */
export function keepsRhythm(before: ScheduleDays, after: ScheduleDays): boolean {
  if (before.kind === 'interval' && after.kind === 'interval') return before.everyDays === after.everyDays;
  return before.kind === 'weeklyTarget' && after.kind === 'weeklyTarget';
}
