import { listInWords } from '../../wording';
import { quoted } from './cells';
import { isDayCount, readDate } from './dates';
import { DIARY_FIELDS, fieldName, matchHeading, type DiaryField } from './headings';
import type { DiaryTable } from './table';

/** Each field's column. Null leaves the field out; a missing one is still to be decided. */
export type Columns = Partial<Record<DiaryField, number | null>>;

const CELLS_SAMPLED = 50;
const HOURS = /^\d\d?([.,][1-9]\d?|:\d\d|\s*h.*)$/i;

/** The heading, or for want of one the column's number. */
export function columnName({ headings }: DiaryTable, column: number): string {
  return headings[column] || `Column ${column + 1}`;
}

export function sampleCells({ rows }: DiaryTable, column: number): string[] {
  return rows.slice(0, CELLS_SAMPLED).flatMap(({ cells }) => cells[column] || []);
}

function holdsDates(table: DiaryTable, column: number): boolean {
  const cells = sampleCells(table, column);
  return cells.filter(readDate).length * 2 > cells.length;
}

function candidatesFor(table: DiaryTable, field: DiaryField): number[] {
  const all = table.headings.map((heading, column) => ({ column, match: matchHeading(heading) }));
  const named = all.filter(({ match }) => match?.field === field);
  const exact = named.filter(({ match }) => match?.isExact);
  const literal = exact.filter(
    ({ column }) => table.headings[column]?.toLowerCase().replace(/s$/, '') === field,
  );
  const tiers = [literal, exact, named];
  if (field === 'date') {
    // "Day" may hold dates, weekdays or a count, so what the cells hold comes before the heading.
    // Without the heading, though, 41000 is more likely steps than a count of days.
    const unnamed = all.filter(({ column }) => !sampleCells(table, column).every(isDayCount));
    tiers.unshift(
      ...[...tiers, unnamed].map((tier) => tier.filter(({ column }) => holdsDates(table, column))),
    );
  }
  return tiers.find((tier) => tier.length > 0)?.map(({ column }) => column) ?? [];
}

/** A plain "Sleep" is as often hours as quality, and whole hours would pass for scores. */
function doubtAboutSleep(table: DiaryTable, column: number): string | null {
  const name = columnName(table, column);
  const cells = sampleCells(table, column);
  const [example, ...others] = cells.filter((cell) => HOURS.test(cell));
  if (!example || /quality|score|10/i.test(name) || others.length < Math.max(1, cells.length / 10))
    return null;
  return `Is ${quoted(name)} sleep quality from 0 to 10? It holds ${quoted(example)}, which looks like hours.`;
}

/** Completes the person's choices from the headings. What stays open comes back as a question. */
export function findColumns(
  table: DiaryTable,
  chosen: Columns,
): { columns: Columns; question: string | null } {
  const columns = { ...chosen };
  const questions: string[] = [];
  for (const field of DIARY_FIELDS.filter((name) => chosen[name] === undefined)) {
    const candidates = candidatesFor(table, field).filter(
      (column) => !Object.values(columns).includes(column),
    );
    const [column = null] = candidates;
    const doubt = field === 'sleep' && column !== null && doubtAboutSleep(table, column);
    if (candidates.length > 1) {
      const names = listInWords(candidates.map((each) => quoted(columnName(table, each))));
      questions.push(`Which column is ${fieldName(field).toLowerCase()}? ${names} could each be it.`);
    } else if (doubt) {
      questions.push(doubt);
    } else {
      columns[field] = column;
    }
  }
  if (columns.date === null) questions.unshift('Which column holds the date?');
  if (DIARY_FIELDS.every((field) => field === 'date' || columns[field] === null)) {
    questions.push(
      'Which columns hold pain, stiffness, sleep quality, energy, mood or a note? No heading names one.',
    );
  }
  return { columns, question: questions[0] ?? null };
}
