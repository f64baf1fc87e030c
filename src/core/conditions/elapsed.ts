import { daysBetween, monthNumber, type LocalDate } from '../time';
import { capitalised, countOf } from '../wording';
import { START_KINDS, type Condition, type StartKind } from './condition';

const WEEKS_IN_TWO_YEARS = 104;

const START_IN_WORDS: Record<StartKind | 'unnamed', { event: string; since: string }> = {
  surgery: { event: 'surgery', since: 'surgery' },
  injury: { event: 'injury', since: 'injury' },
  symptoms: { event: 'first symptoms', since: 'first symptoms' },
  unnamed: { event: 'start', since: 'the start' },
};

/** "Surgery", "Injury", "First symptoms" or "Start" */
export function startLabel(startKind: StartKind | null): string {
  return capitalised(START_IN_WORDS[startKind ?? 'unnamed'].event);
}

export const START_KIND_OPTIONS = START_KINDS.map((kind) => ({ value: kind, label: startLabel(kind) }));

/** "5 weeks 6 days", "3 days", "2 weeks" */
function weeksAndDays(days: number): string {
  const weeks = Math.floor(days / 7);
  const rest = days % 7;
  return [weeks > 0 && countOf(weeks, 'week'), (rest > 0 || weeks === 0) && countOf(rest, 'day')]
    .filter(Boolean)
    .join(' ');
}

/** Clinics count in weeks, but nobody says "312 weeks". */
function spanInWords(from: LocalDate, to: LocalDate): string {
  const days = daysBetween(from, to);
  if (days < (WEEKS_IN_TWO_YEARS + 1) * 7) return weeksAndDays(days);
  const months = monthNumber(to) - monthNumber(from) - (to.slice(8) < from.slice(8) ? 1 : 0);
  const years = countOf(Math.floor(months / 12), 'year');
  return months % 12 === 0 ? years : `${years} ${countOf(months % 12, 'month')}`;
}

/** "5 weeks 6 days since surgery", with the start as day 0. Null without a start date. */
export function timeSinceStart(
  { startDate, startKind }: Pick<Condition, 'startDate' | 'startKind'>,
  date: LocalDate,
): string | null {
  if (!startDate) return null;
  const { since } = START_IN_WORDS[startKind ?? 'unnamed'];
  if (date === startDate) return `Day of ${since}`;
  return date < startDate
    ? `${spanInWords(date, startDate)} before ${since}`
    : `${spanInWords(startDate, date)} since ${since}`;
}
