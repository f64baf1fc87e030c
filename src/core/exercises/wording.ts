import type { Formats } from '@/core/time';
import { capitalised, joinDetails, listInWords } from '@/core/wording';
import { amountOf, amountText, type Amount } from './amount';
import type { Interval, Load, Prescription, Side } from './prescription';
import type { SessionReason, SessionResult } from './rows';
import type { Schedule, ScheduleDays, ScheduleRounds } from './schedule';

export const RESULT_WORDS: Record<SessionResult, string> = {
  done: 'Done',
  partial: 'Partial',
  skipped: 'Skipped',
};

export const REASON_WORDS: Record<SessionReason, string> = {
  pain: 'Pain',
  tired: 'Tired',
  noTime: 'No time',
  unwell: 'Unwell',
  toldToRest: 'Told to rest',
  other: 'Other',
};

export const SIDE_WORDS: Record<Side, string> = {
  left: 'left',
  right: 'right',
  each: 'each side',
  affected: 'affected side',
};

/** "5 s", "20–30 s", "10–15 min" */
export function secondsText({ min, max }: Amount): string {
  const inMinutes = min % 60 === 0 && (max ?? min) % 60 === 0;
  return inMinutes
    ? `${amountText(amountOf(min / 60, max && max / 60))} min`
    : `${amountText({ min, max })} s`;
}

/** "32.5 kg", "yellow band" */
export function loadText(load: Load): string {
  return load.kind === 'weight' ? `${load.amount} ${load.unit}` : load.text;
}

/** "2 min jog, 3 min walk" */
export function intervalsText(intervals: Interval[]): string {
  return intervals
    .map(({ label, seconds }) => `${secondsText(amountOf(seconds))} ${label ?? ''}`.trim())
    .join(', ');
}

/** "3 × 10, hold 5 s", "10–15 reps", "6 × (2 min jog, 3 min walk)" */
export function effortText(prescription: Prescription): string {
  const { sets, reps, repsBySet, holdSec, durationSec, intervals, perDirection } = prescription;
  const times = sets ? `${amountText(sets)} × ` : '';
  const plural = (amount: Amount, word: string): string =>
    `${amountText(amount)} ${word}${amountText(amount) === '1' ? '' : 's'}`;
  const parts: string[] = [];

  if (repsBySet) parts.push(`${repsBySet.join('/')} reps`);
  else if (reps) parts.push(sets ? times + amountText(reps) : plural(reps, 'rep'));
  const timesLeft = (): string => (parts.length === 0 ? times : '');
  if (intervals) parts.push(timesLeft() ? `${times}(${intervalsText(intervals)})` : intervalsText(intervals));
  if (durationSec) parts.push(timesLeft() + secondsText(durationSec));
  if (holdSec)
    parts.push(timesLeft() ? `${times}${secondsText(holdSec)} hold` : `hold ${secondsText(holdSec)}`);
  if (sets && parts.length === 0) parts.push(plural(sets, 'set'));
  return [parts.join(', '), perDirection ? 'each direction' : ''].join(' ').trim();
}

/** "3 × 10, hold 5 s · left · 40 kg". Empty when only a schedule was prescribed. */
export function prescriptionText(prescription: Prescription): string {
  const { side, load, tempo, restSec } = prescription;
  return joinDetails(
    effortText(prescription),
    side && SIDE_WORDS[side],
    load && loadText(load),
    tempo && `tempo ${tempo}`,
    restSec && `rest ${secondsText(restSec)}`,
  );
}

function timesText(times: Amount): string {
  const written = amountText(times);
  return { 1: 'once', 2: 'twice' }[written] ?? `${written} times`;
}

function daysText(days: ScheduleDays, formats: Formats): string {
  switch (days.kind) {
    case 'weekdays': {
      const chosen = formats.weekdays.filter((weekday) => days.weekdays.includes(weekday));
      return chosen.length === 7 ? 'daily' : chosen.map(formats.weekday).join(', ');
    }
    case 'weeklyTarget':
      return `${timesText(days.times)} a week`;
    case 'interval':
      return { 1: 'daily', 2: 'every other day' }[days.everyDays] ?? `every ${days.everyDays} days`;
    case 'asNeeded':
      return days.maxPerDay === null ? 'as needed' : `as needed, at most ${days.maxPerDay} a day`;
  }
}

function roundsText(rounds: ScheduleRounds, formats: Formats): string | null {
  switch (rounds.kind) {
    case 'count':
      return amountText(rounds.times) === '1' ? null : `${timesText(rounds.times)} a day`;
    case 'named':
      return listInWords(
        rounds.rounds.map(
          ({ name, time }, index) => name ?? (time ? formats.time(time) : `round ${index + 1}`),
        ),
      );
    case 'hourly': {
      const hours = rounds.everyMinutes / 60;
      const gap =
        hours === 1 ? 'hour' : Number.isInteger(hours) ? `${hours} hours` : `${rounds.everyMinutes} min`;
      return `every ${gap}, ${formats.time(rounds.first)} to ${formats.time(rounds.last)}`;
    }
  }
}

/** "Twice a day", "Mon, Wed, Fri", "3 times a week · morning and evening" */
export function scheduleText({ days, rounds, reminderOnly }: Schedule, formats: Formats): string {
  const whichDays = daysText(days, formats);
  const withinDay = days.kind === 'asNeeded' ? null : roundsText(rounds, formats);
  const goesWithoutSaying = whichDays === 'daily' && withinDay !== null && rounds.kind !== 'named';
  return capitalised(
    joinDetails(!goesWithoutSaying && whichDays, withinDay, reminderOnly && 'reminder only'),
  );
}
