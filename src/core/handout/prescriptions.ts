import {
  amountOf,
  BLANK_PRESCRIPTION,
  ONCE_DAILY,
  type Prescription,
  type Schedule,
  type ScheduleDays,
  type ScheduleRounds,
} from '@/core/exercises';
import type { Stage } from './sheet/exercises';
import { USUAL_HOURS } from './questions';
import { hasClearFrequency, type Facts } from './facts';
import { fitsInNote, joinNotes } from './sentence/notes';

function daysOf(facts: Facts): ScheduleDays {
  const { weekdays, everyDays, timesPerWeek, asNeeded, timesPerDay, namedRounds, everyMinutes, daily } =
    facts;
  if (weekdays) return { kind: 'weekdays', weekdays };
  if (everyDays) return { kind: 'interval', everyDays };
  if (timesPerWeek && timesPerWeek.min < 7) return { kind: 'weeklyTarget', times: timesPerWeek };
  const isOwed = timesPerWeek ?? timesPerDay ?? namedRounds ?? everyMinutes ?? daily;
  return asNeeded && !isOwed ? { kind: 'asNeeded', maxPerDay: facts.maxPerDay ?? null } : ONCE_DAILY.days;
}

function roundsOf({ timesPerDay, namedRounds, everyMinutes, hours }: Facts): ScheduleRounds {
  if (namedRounds && (!timesPerDay || (timesPerDay.min === namedRounds.length && !timesPerDay.max)))
    return { kind: 'named', rounds: namedRounds };
  if (everyMinutes && !timesPerDay) return { kind: 'hourly', everyMinutes, ...(hours ?? USUAL_HOURS) };
  return { kind: 'count', times: timesPerDay ?? amountOf(1) };
}

function scheduleOf(facts: Facts): Schedule {
  return { days: daysOf(facts), rounds: roundsOf(facts), reminderOnly: facts.reminderOnly ?? false };
}

/** An earlier caution outlives a message that only changes the reps. */
function noteOf(note: string, earlier: string | null): string | null {
  if (!earlier || note.includes(earlier)) return note || null;
  if (earlier.includes(note)) return earlier;
  return fitsInNote([earlier, note]) ? joinNotes([earlier, note]) : note;
}

/** What the text leaves unsaid stays as it was. Until its questions are answered, the schedule means nothing. */
export function prescriptionOf(
  { facts, note }: Stage,
  earlier: Prescription = BLANK_PRESCRIPTION,
): Prescription {
  const { repsBySet, intervals, durationSec, holdSec } = facts;
  const reps = repsBySet ? null : (facts.reps ?? earlier.reps);
  // "Plank 45 s" replaces the time that the plank had, whatever that was called.
  const [newTime, wasDuration] = [holdSec ?? durationSec ?? intervals, !earlier.holdSec && !reps];
  return {
    sets: repsBySet ? null : (facts.sets ?? earlier.sets),
    reps,
    repsBySet: repsBySet ?? (facts.reps ? null : earlier.repsBySet),
    holdSec: holdSec ?? (durationSec && !reps ? null : earlier.holdSec),
    durationSec: durationSec ?? (newTime && wasDuration ? null : earlier.durationSec),
    intervals: intervals ?? (newTime ? null : earlier.intervals),
    tempo: facts.tempo ?? earlier.tempo,
    restSec: facts.restSec ?? earlier.restSec,
    side: facts.side ?? earlier.side,
    perDirection: facts.perDirection ?? earlier.perDirection,
    load: facts.load ?? earlier.load,
    note: noteOf(note, earlier.note),
    schedule: hasClearFrequency(facts) ? scheduleOf(facts) : earlier.schedule,
  };
}
