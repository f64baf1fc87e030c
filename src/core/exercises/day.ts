import { dayNumber, wallTimeOfMinutes, type LocalDate, type WallTime } from '@/core/time';
import { versionOn, type ExercisePlan } from './plan';
import { sessionEntryId, type ExerciseVersion, type SessionEntry } from './rows';
import { fallsOn, lastDayOfTargetWeek, namedRound, roundsPerDay } from './schedule';
import { timelineOf, type Rule } from './timeline';

/** One exercise in one round of one day. */
export interface ExerciseSlot {
  /** The id of the entry that answers it. */
  id: string;
  plan: ExercisePlan;
  version: ExerciseVersion;
  /** The day it was scheduled on, which is not the day shown if it was moved. */
  date: LocalDate;
  round: number;
  entry: SessionEntry | null;
  /** "1 of 3 this week" */
  weeklyTarget: { logged: number; target: number } | null;
}

export interface ExerciseRound {
  /** Unique within the day. */
  key: string;
  /** Weekly-target rounds may be done on any day, and reminder-only rounds are never owed. */
  kind: 'due' | 'weeklyTarget' | 'reminderOnly';
  /** When to remind: the prescribed time, or else one spread between 09:00 and 19:00. */
  time: WallTime;
  hasPrescribedTime: boolean;
  name: string | null;
  slots: ExerciseSlot[];
}

const FIRST_MINUTE = 9 * 60;
const LAST_MINUTE = 19 * 60;
const TIMES_OF_DAY: [RegExp, WallTime][] = [
  [/morning|breakfast|waking/i, '09:00'],
  [/afternoon/i, '15:00'],
  [/midday|noon|lunch/i, '13:00'],
  [/evening|dinner/i, '19:00'],
  [/night|bed/i, '21:00'],
];

/** Rounds without times share the day's busiest grid, so twice a day joins the first and last of three. */
function spreadTime(round: number, rounds: number, busiest: number): WallTime {
  if (rounds < 2) return wallTimeOfMinutes(FIRST_MINUTE);
  const place = Math.round(((round - 1) * (busiest - 1)) / (rounds - 1));
  const minutes = FIRST_MINUTE + (place * (LAST_MINUTE - FIRST_MINUTE)) / (busiest - 1);
  return wallTimeOfMinutes(Math.round(minutes / 5) * 5);
}

function weeklyTargetOf(
  rule: Rule | null,
  day: number,
  round: number,
  entries: SessionEntry[],
): ExerciseSlot['weeklyTarget'] {
  if (rule?.days.kind !== 'weeklyTarget') return null;
  const last = lastDayOfTargetWeek(rule.anchor, day);
  const logged = entries.filter((entry) => {
    const daysLeft = last - dayNumber(entry.date);
    return (
      entry.round === round && entry.result && entry.result !== 'skipped' && daysLeft >= 0 && daysLeft < 7
    );
  });
  return { logged: logged.length, target: rule.days.times.min };
}

export function slotsOf(
  plan: ExercisePlan,
  allEntries: readonly SessionEntry[],
  date: LocalDate,
): ExerciseSlot[] {
  const entries = allEntries.filter((entry) => entry.exerciseId === plan.exercise.id);
  const day = dayNumber(date);
  const rule = timelineOf(plan).ruleOn(day);
  const slots = new Map<string, ExerciseSlot>();

  for (let round = 1; rule && round <= rule.rounds; round++) {
    const weeklyTarget = weeklyTargetOf(rule, day, round, entries);
    if (weeklyTarget ? weeklyTarget.logged >= weeklyTarget.target : !fallsOn(rule.days, rule.anchor, day))
      continue;
    const id = sessionEntryId(plan.exercise.id, date, round);
    slots.set(id, { id, plan, version: rule.version, date, round, entry: null, weeklyTarget });
  }

  for (const entry of entries) {
    const { id, round } = entry;
    if (round === null) continue;
    if ((entry.movedTo ?? entry.date) !== date) slots.delete(id);
    else if (entry.result || (entry.movedTo && rule)) {
      const stored = versionOn(plan, entry.versionFrom ?? date);
      const version = entry.doneWith ? { ...stored, prescription: entry.doneWith } : stored;
      const weeklyTarget = weeklyTargetOf(rule, day, round, entries);
      slots.set(id, { id, plan, version, date: entry.date, round, entry, weeklyTarget });
    }
  }
  return [...slots.values()];
}

function roundsOf(slot: ExerciseSlot): number {
  return Math.max(slot.round, roundsPerDay(slot.version.prescription.schedule));
}

function hasOwnTime(slot: ExerciseSlot): boolean {
  return namedRound(slot.version.prescription.schedule, slot.round).time !== null;
}

function kindOf(slot: ExerciseSlot): ExerciseRound['kind'] {
  if (slot.version.prescription.schedule.reminderOnly) return 'reminderOnly';
  return slot.weeklyTarget ? 'weeklyTarget' : 'due';
}

/** The day's rounds in time order. `entries` must reach `WEEK_REACH` days either side of the date. */
export function roundsOn(
  plans: readonly ExercisePlan[],
  entries: readonly SessionEntry[],
  date: LocalDate,
): ExerciseRound[] {
  const slots = plans.flatMap((plan) => slotsOf(plan, entries, date));
  const untimed = slots.filter((slot) => !hasOwnTime(slot));
  const busiest = Math.max(1, ...untimed.map(roundsOf));

  const rounds = new Map<string, ExerciseRound>();
  for (const slot of slots) {
    const { name, time: prescribedTime } = namedRound(slot.version.prescription.schedule, slot.round);
    const time =
      prescribedTime ??
      TIMES_OF_DAY.find(([words]) => words.test(name ?? ''))?.[1] ??
      spreadTime(slot.round, roundsOf(slot), busiest);
    const kind = kindOf(slot);
    const key = `${time}-${kind}`;
    const round = rounds.get(key) ?? { key, kind, time, hasPrescribedTime: false, name: null, slots: [] };
    round.hasPrescribedTime ||= prescribedTime !== null;
    round.name ??= name;
    round.slots.push(slot);
    rounds.set(key, round);
  }
  return [...rounds.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
}

export interface ExerciseDay {
  date: LocalDate;
  rounds: ExerciseRound[];
  /** Every exercise in force, scheduled or not, or with an extra session that day. */
  prescribed: { plan: ExercisePlan; version: ExerciseVersion; extras: SessionEntry[] }[];
  paused: ExercisePlan[];
  /** The entries of the days around it, which say where a session can move. */
  entries: SessionEntry[];
}

export function exerciseDay(plans: ExercisePlan[], entries: SessionEntry[], date: LocalDate): ExerciseDay {
  const day = dayNumber(date);
  const allExtras = entries.filter((entry) => entry.date === date && entry.round === null);
  const prescribed = plans.flatMap((plan) => {
    const extras = allExtras.filter((entry) => entry.exerciseId === plan.exercise.id);
    return extras.length > 0 || timelineOf(plan).ruleOn(day)
      ? [{ plan, version: versionOn(plan, date), extras }]
      : [];
  });
  const paused = plans.filter((plan) => timelineOf(plan).isPausedOn(day));
  return { date, rounds: roundsOn(plans, entries, date), prescribed, paused, entries };
}

export function isOpen(slot: ExerciseSlot): boolean {
  return !slot.entry?.result;
}

/**
 * The round to offer first: the first open one since the last that was finished. An hourly round is passed over once
 * the next one's time has come. `time` is null for an earlier day.
 */
export function currentRound(
  rounds: readonly ExerciseRound[],
  time: WallTime | null,
): ExerciseRound | undefined {
  const hasPassed = (round: ExerciseRound, next: ExerciseRound | undefined): boolean =>
    time !== null && next !== undefined && next.time <= time && round.slots.filter(isOpen).every(hasOwnTime);
  const lastFinished = rounds.findLastIndex((round) => !round.slots.some(isOpen));
  const current = rounds.find((round, index) => index > lastFinished && !hasPassed(round, rounds[index + 1]));
  return current ?? rounds.at(-1);
}
