import { countsText, percentText, type Adherence } from '../../adherence';
import { isWholeMonth, periodsOf, periodUnitFor } from '../../charts';
import { SCALES, SCORE_KEYS } from '../../check-ins';
import { countsByPeriod, type PeriodCounts } from '../../figures';
import { doseAdherence } from '../../medications';
import { eachDate, lengthInDays, type DateRange, type Formats } from '../../time';
import type { Draft } from '../content';
import { painCalendar } from '../drawings/pain-calendar';
import { table, titled, type Column, type Section } from '../layout/blocks';

import type { Text } from '../layout/text';
import { meanText } from './comparison';
import { rangeWithYear } from './header';
import { hasPainChart } from './pain';

const MOST_DAYS_LISTED = 31;
const DIRECTIONS = '10 is the worst pain or stiffness, the best sleep or mood, and the most energy.';
const NOTHING = '–';
const DAY_WIDTH = 105;

interface CountColumn extends Column {
  write(counts: PeriodCounts): Text;
}

/** The exercise and dose columns that are included and have anything to count. */
function countColumns(
  { figures, includes }: Draft,
  width: number,
  write: (adherence: Adherence) => Text,
): CountColumn[] {
  const { exercises, doses } = figures;
  const orNothing = (adherence: Adherence): Text => (adherence.scheduled === 0 ? NOTHING : write(adherence));
  const columns: CountColumn[] = [];
  if (includes('adherence') && exercises.total.scheduled > 0) {
    columns.push({ head: 'Exercises', width, write: (counts) => orNothing(counts.exercises) });
  }
  if (includes('medications') && doseAdherence(doses.total).scheduled > 0) {
    columns.push({ head: 'Doses', width, write: (counts) => orNothing(doseAdherence(counts.doses)) });
  }
  if (includes('medications') && doses.total.asNeeded > 0) {
    columns.push({ head: 'As needed', width: 60, write: (counts) => String(counts.doses.asNeeded) });
  }
  return columns;
}

/** From the first day with anything to show to the last, so that no table opens or ends with empty rows. */
function loggedRange({ figures }: Draft): DateRange {
  const { range, scores, exercises, doses, flareDates } = figures;
  const answered = new Set(Object.values(scores).flatMap(({ values }) => values.map(({ date }) => date)));
  const logged = eachDate(range).filter(
    (date, day) =>
      answered.has(date) ||
      flareDates.includes(date) ||
      Boolean(exercises.days[day]?.scheduled) ||
      Object.values(doses.days[day] ?? {}).some((count) => count > 0),
  );
  return { from: logged[0] ?? range.to, to: logged.at(-1) ?? range.to };
}

function periodName(period: DateRange, unit: 'week' | 'month', formats: Formats): string {
  if (unit === 'week') return `${formats.range(period)}${lengthInDays(period) < 7 ? ' (part)' : ''}`;
  return isWholeMonth(period) ? formats.monthAndYear(period.from) : rangeWithYear(period, formats);
}

/** The same calendar weeks as Trends, or months past 90 days. */
export function periodsSection(draft: Draft): Section | null {
  const { figures, formats, includes, width } = draft;
  const range = loggedRange(draft);
  const unit = periodUnitFor(range) === 'day' ? 'week' : 'month';
  const columns = countColumns(draft, 124, (adherence) => [
    { bold: percentText(adherence) },
    ` (${countsText(adherence)})`,
  ]);
  const pain = figures.scores.pain.values;
  if (includes('symptoms') && pain.length > 0) {
    columns.unshift({ head: 'Pain, mean', width: 86, write: (period) => meanText(pain, period, formats) });
  }
  if (columns.length === 0 || lengthInDays(range) <= 7) return null;
  const rows = countsByPeriod(figures, periodsOf(range, formats.firstWeekday, unit)).map((period) => [
    periodName(period, unit, formats),
    ...columns.map(({ write }) => write(period)),
  ]);
  return table(
    { title: unit === 'week' ? 'Week by week' : 'Month by month', columns: [{}, ...columns], rows },
    width,
  );
}

function dayTable(draft: Draft, range: DateRange): Section | null {
  const { figures, formats, includes, width } = draft;
  const scoreColumns = SCORE_KEYS.flatMap((key): CountColumn | [] => {
    const byDate = new Map(figures.scores[key].values.map(({ date, value }) => [date, String(value)]));
    if (!includes('symptoms') || byDate.size === 0) return [];
    const head = key === 'sleep' ? 'Sleep' : SCALES[key].name;
    return { head, width: key === 'stiffness' ? 54 : 44, write: ({ from }) => byDate.get(from) ?? NOTHING };
  });
  const columns = [...scoreColumns, ...countColumns(draft, 64, countsText)];
  if (columns.length === 0 || lengthInDays(range) === 1) return null;
  const rows = countsByPeriod(figures, periodsOf(range, formats.firstWeekday, 'day')).map((day) => [
    [
      formats.weekdayAndDay(day.from),
      includes('symptoms') && figures.flareDates.includes(day.from) && { bold: ' flare' },
    ],
    ...columns.map(({ write }) => write(day)),
  ]);
  // The last column takes the spare width, so that a lone one stays beside its dates.
  const heads = columns.map(({ head, width: points }, index) =>
    index < columns.length - 1 ? { head, width: points } : { head },
  );
  const note = scoreColumns.length > 0 ? DIRECTIONS : undefined;
  return table({ title: 'Day by day', columns: [{ width: DAY_WIDTH }, ...heads], rows, note }, width);
}

export function daysSection(draft: Draft): Section | null {
  const range = loggedRange(draft);
  if (lengthInDays(range) <= MOST_DAYS_LISTED) return dayTable(draft, range);
  if (!hasPainChart(draft)) return null;
  const key = '10 = worst. A dot is no entry. Flares are underlined.';
  return titled('Pain day by day', key, [painCalendar(draft, range)], draft.width);
}
