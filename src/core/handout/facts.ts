import {
  MAX_REPS,
  MAX_ROUNDS,
  MAX_SECONDS,
  MAX_SETS,
  type Amount,
  type Interval,
  type Load,
  type NamedRound,
  type Side,
} from '@/core/exercises';
import type { WallTime, Weekday } from '@/core/time';

/** What a text states about an exercise. Whatever it does not state is absent. */
export interface Facts {
  sets?: Amount;
  reps?: Amount;
  repsBySet?: number[];
  holdSec?: Amount;
  holdUnitAssumed?: true;
  durationSec?: Amount;
  intervals?: Interval[];
  /** A time that the text calls neither a hold nor a duration. */
  seconds?: Amount;
  /** "2 km", as written. A prescription has no field for it, so it stays in the note too. */
  distance?: string;
  /** A number that the text does not call reps. */
  count?: Amount;
  /** "10x3", which could be either way round. */
  pair?: [Amount, Amount];
  /** A bare "3x": sets, reps or times a day. */
  bareTimes?: Amount;

  restSec?: Amount;
  tempo?: string;
  side?: Side;
  perDirection?: true;
  load?: Load;

  daily?: true;
  timesPerDay?: Amount;
  namedRounds?: NamedRound[];
  everyMinutes?: number;
  timesPerWeek?: Amount;
  weekdays?: Weekday[];
  /** "Except Sundays" */
  daysOff?: Weekday[];
  everyDays?: number;
  asNeeded?: true;
  /** "Most days", "biweekly", "3/7", as written. */
  unclearFrequency?: string;
  maxPerDay?: number;
  hours?: { first: WallTime; last: WallTime };
  reminderOnly?: true;

  /** "For 6 weeks" */
  lengthInDays?: number;
  /** "Weeks 3-6". Without a last week it runs on. */
  weeks?: { first: number; last: number | null };
}

export const LONGEST_HOLD = 120;

type Key = keyof Facts;

const REPS: Key[] = ['reps', 'repsBySet', 'pair'];
const TIMES: Key[] = ['holdSec', 'durationSec', 'intervals', 'seconds'];
const AMOUNTS: Key[] = ['sets', ...REPS, ...TIMES, 'bareTimes', 'distance'];
const WHICH_DAYS: Key[] = ['timesPerWeek', 'weekdays', 'everyDays'];
const FREQUENCY: Key[] = [...WHICH_DAYS, 'daily', 'timesPerDay', 'namedRounds', 'everyMinutes', 'asNeeded'];

function hasAny(facts: Facts, keys: Key[]): boolean {
  return keys.some((key) => facts[key] !== undefined);
}

function only(facts: Facts, isKept: (key: Key) => boolean): Facts {
  return Object.fromEntries(Object.entries(facts).filter(([key]) => isKept(key as Key)));
}

export function without(facts: Facts, ...keys: Key[]): Facts {
  return only(facts, (key) => !keys.includes(key));
}

export function isEmpty(facts: Facts): boolean {
  return Object.keys(facts).length === 0;
}

export function hasReps(facts: Facts): boolean {
  return hasAny(facts, [...REPS, 'count']);
}

/** Sets, reps or a time. A lone number is not enough, since "Ward 7" has one too. */
export function hasFirmAmount(facts: Facts): boolean {
  return hasAny(facts, AMOUNTS);
}

export function hasAmount(facts: Facts): boolean {
  return hasFirmAmount(facts) || facts.count !== undefined;
}

export function hasClearFrequency(facts: Facts): boolean {
  return hasAny(facts, FREQUENCY);
}

export function hasFrequency(facts: Facts): boolean {
  return hasClearFrequency(facts) || facts.unclearFrequency !== undefined || facts.maxPerDay !== undefined;
}

export function frequencyIn(facts: Facts): Facts {
  return only(facts, (key) => hasFrequency({ [key]: facts[key] }) || key === 'hours' || key === 'daysOff');
}

/** Whether both state the same thing, so that they cannot be about one exercise or the second adds nothing. */
export function overlaps(a: Facts, b: Facts): boolean {
  return (hasReps(a) && hasReps(b)) || !isEmpty(only(b, (key) => key in a && key !== 'daily'));
}

export function contradicts(a: Facts, b: Facts): boolean {
  const differs = (key: Key): boolean => key in a && JSON.stringify(a[key]) !== JSON.stringify(b[key]);
  const repsDiffer = hasReps(a) && hasReps(b) && [...REPS, 'count' as const].some(differs);
  return repsDiffer || !isEmpty(only(b, differs));
}

/** Fills what an exercise leaves unsaid from a heading. Its own frequency and its own amount win whole. */
export function withDefaults(own: Facts, heading: Facts): Facts {
  const frequency = frequencyIn(heading);
  const isTimed = hasAny(own, ['durationSec', 'intervals', 'seconds']);
  // "2 sets of each" does not double a 20-minute walk.
  const isLong = ((own.durationSec ?? own.seconds)?.min ?? 0) > LONGEST_HOLD;
  const isLent = (key: Key): boolean => {
    if (key in frequency) return !hasFrequency(own);
    if (REPS.includes(key) || key === 'count') return !hasReps(own) && !isTimed;
    if (key === 'sets')
      return !hasAny(own, ['repsBySet', 'pair']) && !isLong && !(isTimed && hasReps(heading));
    return !TIMES.includes(key) || !hasAny(own, TIMES);
  };
  return { ...only(heading, isLent), ...own };
}

const LIMITS: Partial<Record<Key, number>> = {
  sets: MAX_SETS,
  reps: MAX_REPS,
  repsBySet: MAX_REPS,
  count: 200,
  pair: MAX_REPS,
  bareTimes: MAX_ROUNDS,
  holdSec: MAX_SECONDS,
  durationSec: MAX_SECONDS,
  seconds: MAX_SECONDS,
  intervals: MAX_SECONDS,
  restSec: MAX_SECONDS,
  timesPerDay: MAX_ROUNDS,
  maxPerDay: MAX_ROUNDS,
  everyMinutes: 720,
  timesPerWeek: 7,
  everyDays: 90,
  lengthInDays: 730,
};

function numbersIn(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(numbersIn) : [];
}

/** A number that no prescription could hold, such as 0 sets or 9 days a week, was misread and stays as words. */
export function isPlausible(facts: Facts): boolean {
  return Object.entries(facts).every(([key, value]) => {
    const limit = LIMITS[key as Key];
    return (
      !limit || numbersIn(value).every((number) => Number.isInteger(number) && number >= 1 && number <= limit)
    );
  });
}
