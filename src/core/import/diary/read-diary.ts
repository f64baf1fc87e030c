import { hasAnswer, NO_ANSWERS, SCORE_KEYS, type CheckInAnswers } from '../../check-ins';
import { NOTE_LIMIT } from '../../fields';
import { byDate, type LocalDate } from '../../time';
import { Refusal } from '../../wording';
import type { Problem } from '../problem';
import { quoted, readFlare, readNote, readScore } from './cells';
import { columnName, findColumns, sampleCells, type Columns } from './columns';
import {
  findDateOrder,
  isDayAndMonth,
  readDate,
  type DateCell,
  type DateOrder,
  type OrderQuestion,
} from './dates';
import { countNamedFields, fieldName, type DiaryField } from './headings';
import { clashingAnswers, givenAnswers, type DiaryEntry } from './merge';
import type { DiaryTable, Row } from './table';

/** What the person has settled in the preview. */
export interface DiaryChoices {
  columns: Columns;
  order?: DateOrder;
}

export interface Diary {
  columns: Columns;
  /** The headings of columns that hold something and are not read. */
  unusedColumns: string[];
  /** While a question is open there are no entries. */
  columnQuestion: string | null;
  /** Kept once answered, so that the answer can be changed. */
  orderQuestion: OrderQuestion | null;
  entries: DiaryEntry[];
  problems: Problem[];
}

type CellOf = (field: DiaryField) => string;

function cellsOf({ cells }: Row, columns: Columns): CellOf {
  return (field) => cells[columns[field] ?? -1] ?? '';
}

/** The row's answers, or the reason why it has to be left out. */
function answersOf(cellOf: CellOf): CheckInAnswers | string {
  const answers = { ...NO_ANSWERS, note: readNote(cellOf('note')) };
  for (const key of SCORE_KEYS) {
    const score = readScore(cellOf(key));
    if (score === undefined) {
      const hint = isDayAndMonth(cellOf(key)) ? ' Spreadsheets turn a score such as 6/10 into a date.' : '';
      return `${fieldName(key)} ${quoted(cellOf(key))} is not a whole number from 0 to 10.${hint}`;
    }
    answers[key] = score;
  }
  const flare = readFlare(cellOf('flare'));
  if (flare === undefined) return `Flare ${quoted(cellOf('flare'))} is not yes or no.`;
  if ((answers.note?.length ?? 0) > NOTE_LIMIT) return `The note is longer than ${NOTE_LIMIT} characters.`;
  return { ...answers, flare };
}

function isRepeatedHeading({ headings }: DiaryTable, { line, cells }: Row): boolean {
  const bare = (text = ''): string => text.toLowerCase().replace(/\s/g, '');
  if (cells.every((cell, column) => bare(cell) === bare(headings[column]))) return true;
  if (countNamedFields(cells) < 2 || countNamedFields(cells) < cells.filter(Boolean).length - 1) return false;
  throw new Refusal(
    `Line ${line} starts a second table with other headings. Save each table as its own file.`,
  );
}

function whyNoDate(cell: string): string {
  return isDayAndMonth(cell)
    ? `${quoted(cell)} has no year. Format the column to show whole dates, and save it again.`
    : `${quoted(cell)} is not a real date, written like 2026-03-02 or 2 Mar 2026.`;
}

function entryOf(
  table: DiaryTable,
  row: Row,
  cellOf: CellOf,
  date: LocalDate | null,
  today: LocalDate,
): DiaryEntry | string | null {
  if (!date && isRepeatedHeading(table, row)) return null;
  if (table.isCutOff && row === table.rows.at(-1)) return 'The file is cut off in this row.';
  if (row.cells.slice(table.headings.length).some(Boolean)) {
    return 'This row has more cells than there are headings. A cell that holds the separator needs quotation marks.';
  }
  const answers = answersOf(cellOf);
  const isBlank = typeof answers !== 'string' && !hasAnswer(answers);
  if (isBlank && (date || !cellOf('date'))) return null;
  if (!cellOf('date')) return 'This row has no date.';
  if (!date) return whyNoDate(cellOf('date'));
  if (date > today) return `${quoted(cellOf('date'))} is in the future.`;
  return typeof answers === 'string' ? answers : { date, ...answers };
}

/** Reads the rows as check-ins. Each row that holds an answer ends up in `entries` or in `problems`. */
export function readDiary(table: DiaryTable, choices: DiaryChoices, today: LocalDate): Diary {
  const { columns, question: columnQuestion } = findColumns(table, choices.columns);
  const unusedColumns = [...table.headings.keys()]
    .filter((column) => !Object.values(columns).includes(column) && sampleCells(table, column).length > 0)
    .map((column) => columnName(table, column));
  const unread = { columns, unusedColumns, columnQuestion, orderQuestion: null, entries: [], problems: [] };
  if (columnQuestion) return unread;

  const dateCells = new Map<Row, DateCell>();
  for (const row of table.rows) {
    const written = cellsOf(row, columns)('date');
    const readings = readDate(written);
    if (readings) dateCells.set(row, { written, line: row.line, readings });
  }
  const found = findDateOrder([...dateCells.values()], today);
  const [order, orderQuestion] = typeof found === 'string' ? [found, null] : [choices.order, found];
  if (!order) return { ...unread, orderQuestion };

  const days = new Map<LocalDate, { line: number; entry: DiaryEntry }>();
  const problems: Problem[] = [];
  for (const row of table.rows) {
    const { line } = row;
    const entry = entryOf(
      table,
      row,
      cellsOf(row, columns),
      dateCells.get(row)?.readings[order] ?? null,
      today,
    );
    if (typeof entry === 'string') problems.push({ line, reason: entry });
    if (typeof entry === 'string' || !entry) continue;

    const earlier = days.get(entry.date);
    if (!earlier) days.set(entry.date, { line, entry });
    else if (clashingAnswers(earlier.entry, entry).length === 0)
      Object.assign(earlier.entry, givenAnswers(entry));
    else
      problems.push({
        line,
        reason: `Line ${earlier.line} has the same date with other answers, and is the one used.`,
      });
  }
  return {
    ...unread,
    orderQuestion,
    entries: [...days.values()].map(({ entry }) => entry).sort(byDate),
    problems,
  };
}
