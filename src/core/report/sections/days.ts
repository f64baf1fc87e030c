import { countsText, percentText, type Adherence } from '../../adherence';
import { periodsOf, periodUnitFor } from '../../charts';
import { SCALES, SCORE_KEYS } from '../../check-ins';
import { countsByPeriod, type PeriodCounts } from '../../figures';
import { doseAdherence } from '../../medications';
import { addDays, eachDate, earlierOf, lengthInDays, type DateRange } from '../../time';
import type { Draft } from '../content';
import { box, drawing, label, rule } from '../drawings/svg';
import { stack, table, titled, type Block, type Column, type Section } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import type { Text } from '../layout/text';
import { meanText } from './comparison';

const MOST_DAYS_LISTED = 31;
const NOTHING = '–';
const CALENDAR = { gutter: 56, rowHeight: 15 };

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

/** The days from the first with anything to show, so that a new user's tables do not open with empty rows. */
function loggedRange({ figures }: Draft): DateRange {
  const { range, scores, exercises, doses } = figures;
  const firstCounted = exercises.days.findIndex(
    ({ scheduled }, day) => scheduled > 0 || Object.values(doses.days[day] ?? {}).some((count) => count > 0),
  );
  const firstDates = Object.values(scores).flatMap(({ values }) => values[0]?.date ?? []);
  if (firstCounted >= 0) firstDates.push(addDays(range.from, firstCounted));
  return { from: firstDates.reduce(earlierOf, range.to), to: range.to };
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
    [formats.range(period), unit === 'week' && lengthInDays(period) < 7 && ' (part)'],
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
  return table({ title: 'Day by day', columns: [{}, ...columns], rows }, width);
}

/** A year of pain scores in twelve lines. */
function painCalendar({ figures, formats, includes, width }: Draft, range: DateRange): Section | null {
  const pain = new Map(figures.scores.pain.values.map(({ date, value }) => [date, value]));
  if (!includes('symptoms') || pain.size === 0) return null;
  const { gutter, rowHeight } = CALENDAR;
  const cell = (width - gutter) / 31;
  const xOf = (day: number): number => gutter + (day - 0.5) * cell;
  const row = (description: string, content: Markup): Block =>
    drawing(width, rowHeight, description, content);

  const dayNumbers = Array.from({ length: 31 }, (_, index) =>
    label(String(index + 1), xOf(index + 1), 11, { colour: '#555' }),
  );
  const months = periodsOf(range, formats.firstWeekday, 'month').map((month) => {
    const name = formats.monthAndYear(month.from);
    const cells = eachDate(month).map((date) => {
      const x = xOf(+date.slice(8));
      return [
        figures.flareDates.includes(date) && box(x - cell / 2, 1.5, cell, rowHeight - 3, 'none', 2),
        label(String(pain.get(date) ?? '·'), x, 11),
      ];
    });
    const spoken = `${name}: ${eachDate(month)
      .map((date) => pain.get(date) ?? 'no entry')
      .join(', ')}`;
    return row(spoken, markup`${rule(0, width, 0)}${label(name, 0, 11, { anchor: 'start' })}${cells}`);
  });
  const calendar = stack(row('Days of the month', markup`${dayNumbers}`), ...months);
  return titled('Pain day by day', '10 = worst. A dot is no entry, and a box a flare.', [calendar], width);
}

export function daysSection(draft: Draft): Section | null {
  const range = loggedRange(draft);
  return lengthInDays(range) <= MOST_DAYS_LISTED ? dayTable(draft, range) : painCalendar(draft, range);
}
