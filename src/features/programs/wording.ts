import { countsText, percentText } from '@/core/adherence';
import {
  amountText,
  prescriptionText,
  REASON_WORDS,
  RESULT_WORDS,
  scheduleText,
  type ExerciseDay,
  type ExerciseRound,
  type ExerciseSlot,
  type Prescription,
  type Program,
  type SessionAnswer,
  type SessionTally,
  type SessionEntry,
} from '@/core/exercises';
import type { DateRange, Formats, LocalDate } from '@/core/time';
import { capitalised, countOf, joinDetails, joinLines } from '@/core/wording';

/** "Partial · pain 4" */
export function answerText({ result, painDuring }: Pick<SessionEntry, 'result' | 'painDuring'>): string {
  return joinDetails(result && RESULT_WORDS[result], painDuring !== null && `pain ${painDuring}`);
}

/** "Heel slides: partial, pain 4, tired" */
export function answerNotice(name: string, { result, painDuring, reason }: SessionAnswer): string {
  const parts = [
    RESULT_WORDS[result],
    result !== 'skipped' && painDuring !== null && `pain ${painDuring}`,
    result !== 'done' && reason && REASON_WORDS[reason],
  ];
  return `${name}: ${parts.filter(Boolean).join(', ').toLowerCase()}`;
}

/** The prescription, its count for the week or where it moved from, and under them the note. */
export function slotDetail({ version, weeklyTarget, entry, date }: ExerciseSlot, formats: Formats): string {
  const moved = entry?.movedTo && `moved from ${formats.weekdayAndDay(date)}`;
  const { days } = version.prescription.schedule;
  const week =
    weeklyTarget &&
    `${weeklyTarget.logged} of ${days.kind === 'weeklyTarget' ? amountText(days.times) : weeklyTarget.target} this week`;
  return joinLines(
    joinDetails(prescriptionText(version.prescription), moved),
    week,
    version.prescription.note,
  );
}

/** "Round 1 of 2 · 08:00", or null for the only round of its kind. */
export function roundName(round: ExerciseRound, rounds: ExerciseRound[], formats: Formats): string | null {
  const alike = rounds.filter(({ kind }) => kind === round.kind);
  const when = round.hasPrescribedTime ? formats.time(round.time) : round.name;
  return (
    capitalised(
      joinDetails(alike.length > 1 && `Round ${alike.indexOf(round) + 1} of ${alike.length}`, when),
    ) || null
  );
}

export function nothingDueText({ paused }: ExerciseDay): string {
  return paused.length > 0
    ? 'Paused. Nothing is scheduled on this day.'
    : 'Nothing is scheduled on this day.';
}

/** What to do, and under it how often. */
export function prescriptionLines(prescription: Prescription, formats: Formats): string {
  return joinLines(prescriptionText(prescription), scheduleText(prescription.schedule, formats));
}

/** "83% (2.5 of 3)", or "—" */
export function figureText(tally: SessionTally): string {
  return tally.scheduled === 0 ? percentText(tally) : `${percentText(tally)} (${countsText(tally)})`;
}

export function sessionsThatGo(sessions: number): string {
  return sessions === 0
    ? 'No sessions have been logged.'
    : `Also deletes ${countOf(sessions, 'logged session')}.`;
}

export function programDates({ startDate, endDate }: Program, formats: Formats): string {
  return endDate
    ? `${formats.fullDate(startDate)} – ${formats.fullDate(endDate)}`
    : `From ${formats.fullDate(startDate)}`;
}

/** Program screens count a year at most. */
export function countedPeriod(range: DateRange, { startDate }: Program, formats: Formats): string {
  return range.from === startDate ? 'From the start' : formats.range(range);
}

/** "from today", "from 16 Mar" */
export function fromDayText(date: LocalDate, today: LocalDate, formats: Formats): string {
  return `from ${date === today ? 'today' : formats.day(date)}`;
}
