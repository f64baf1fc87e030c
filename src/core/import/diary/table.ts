import Papa from 'papaparse';
import { Refusal } from '../../wording';
import { readScore } from './cells';
import { readDate } from './dates';
import { countNamedFields, isUnit } from './headings';

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface DiaryTable {
  /** One per column; empty where the file gives none. */
  headings: string[];
  rows: Row[];
  /** The last row has no line end and, alone in the file, too few cells. */
  isCutOff: boolean;
}

/** With a space too, since a quote opens a cell only straight after the separator. */
const SEPARATORS = [', ', '; ', ',', ';', '\t', '|'];
const ROWS_SAMPLED = 200;
const MOST_COLUMNS = 200;

/** In "6, 7," the last separator has lost its space. */
function withBareEnd(cells: string[], separator: string): string[] {
  const last = cells.at(-1) ?? '';
  const isBare = separator.length > 1 && last.endsWith(separator.trim());
  return isBare ? [...cells.slice(0, -1), last.slice(0, -1), ''] : cells;
}

function parse(text: string, delimiter: string, preview = 0): { rows: Row[]; badQuoteLine?: number } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  let nextLine = 1;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: withBareEnd(cells, delimiter).map((cell) => cell.trim()) };
  });
  const badQuote = errors.find(({ type }) => type === 'Quotes');
  return {
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
    badQuoteLine: badQuote && rows[badQuote.row ?? 0]?.line,
  };
}

function filledCells({ cells }: Row): number {
  return cells.filter(Boolean).length;
}

interface Layout {
  separator: string;
  heading: Row | undefined;
  firstDated: Row;
  /** Higher is better, and earlier numbers outweigh later ones. */
  merit: number[];
}

function best<T extends { merit: number[] }>(candidates: T[]): T | undefined {
  const compare = (a: T, b: T): number => b.merit.map((n, at) => n - (a.merit[at] ?? 0)).find(Boolean) ?? 0;
  return candidates.sort(compare)[0];
}

/** Titles may come first, so the headings are the row above the dates that names the most fields. */
function layoutWith(text: string, separator: string): Layout[] {
  const rows = parse(text, separator, ROWS_SAMPLED).rows.filter(({ cells }) => cells.length <= MOST_COLUMNS);
  const dated = rows.filter(({ cells }) => cells.length > 1 && cells.some(readDate));
  const headings = rows
    .filter((row) => filledCells(row) > 1 && !dated.includes(row))
    .map((row) => ({ row, merit: [countNamedFields(row.cells), filledCells(row)] }))
    .filter(({ row, merit: [named = 0] }) => row.line < ((named > 1 ? Infinity : dated.at(-1)?.line) ?? 0));
  const heading = best(headings)?.row;
  const firstDated = dated.find(({ line }) => line > (heading?.line ?? 0)) ?? heading;
  if (!firstDated) return [];
  const width = (heading ?? firstDated).cells.length;
  const fitting = dated.filter(({ cells }) => cells.length === width).length;
  return [
    { separator, heading, firstDated, merit: [countNamedFields(heading?.cells ?? []), fitting, width] },
  ];
}

function holdsUnits({ cells }: Row): boolean {
  return cells.some(isUnit) && !cells.some((cell) => readDate(cell) || typeof readScore(cell) === 'number');
}

function refuseDatesAcross(rows: Row[]): void {
  const [only, other] = rows.slice(0, ROWS_SAMPLED).filter(({ cells }) => cells.some(readDate));
  if (only && !other && only.cells.filter(readDate).length > 2) {
    throw new Refusal(
      `The dates run along line ${only.line}. Give each day its own row (in a spreadsheet, paste with “Transpose”).`,
    );
  }
}

/** Finds the separator, the headings and the rows under them. */
export function readDiaryTable(fileText: string): DiaryTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const layout = best(SEPARATORS.flatMap((separator) => layoutWith(text, separator)));
  if (!layout) {
    throw new Refusal(
      'No diary was found in this file. It needs a column of dates with their year, and a column with a score or a note.',
    );
  }
  const { separator, heading, firstDated } = layout;
  const parsed = parse(text, separator);
  if (parsed.badQuoteLine) {
    throw new Refusal(
      `A quotation mark on line ${parsed.badQuoteLine} is not closed at the end of its cell. The file may be cut off. Save it again from your spreadsheet.`,
    );
  }

  refuseDatesAcross(parsed.rows);

  const rows = parsed.rows.filter(({ line }) => line > (heading?.line ?? 0));
  const units = heading && rows[0] && holdsUnits(rows[0]) ? rows.shift()?.cells : [];
  const headings = (heading?.cells ?? firstDated.cells.map(() => '')).map((name, column) =>
    `${name} ${units?.[column] ?? ''}`.replace(/\s+/g, ' ').trim(),
  );
  if (rows.length === 0) throw new Refusal('This file has headings but no rows under them.');
  const firstShort = rows.findIndex(({ cells }) => cells.length < headings.length);
  return {
    headings,
    rows,
    isCutOff: !text.endsWith('\n') && firstShort > 0 && firstShort === rows.length - 1,
  };
}
