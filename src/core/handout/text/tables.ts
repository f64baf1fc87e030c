import Papa from 'papaparse';

const NAME_COLUMN = /^(?:exercises?(?: name)?|name|movement|activity|stretch|drill|what)$/i;
const DOSE_COLUMN =
  /^(?:sets?|rep(?:s|etitions)?|hold|rest|time|duration|freq|how (?:often|many|long)|dos[ae]|weight|load|days?|daily|weekly|sessions?|per |x ?\/|tempo|side|when)/i;
/** Its cells speak for themselves: "3 x 10", "Left", "Keep it slow". */
const SELF_EXPLAINING =
  /^(?:sets? ?[x×/&]|dos[ae]|how many|side|when|notes?|comments?|instructions?|cues?|tips?)/i;
const ROW_NUMBER = /^(?:#|no\.?|)$/i;
const EMPTY_CELL = /^(?:[-–—]*|n\/?a)$/i;
const RULED_LINE = /^[\s|:+=-]+$/;
const DELIMITERS = ['\t', '|', ';', ',', /\s{2,}/];

type Delimiter = (typeof DELIMITERS)[number];

function cellsOf(line: string, delimiter: Delimiter): string[] {
  const cells =
    typeof delimiter === 'string'
      ? (Papa.parse<string[]>(line, { delimiter }).data[0] ?? [])
      : line.trim().split(delimiter);
  return cells.map((cell) => cell.replace(/\*\*/g, '').trim());
}

function isHeader(cells: string[]): boolean {
  const doseColumns = cells.filter((cell) => DOSE_COLUMN.test(cell)).length;
  const hasName = cells.some((cell) => NAME_COLUMN.test(cell));
  return doseColumns >= (hasName ? 1 : 2) && !cells.some((cell) => /\d/.test(cell));
}

function labelled(columns: string[], cells: string[]): string {
  const named = columns.findIndex((column) => NAME_COLUMN.test(column));
  const nameIndex = named >= 0 ? named : cells.findIndex((cell) => /[a-z]/i.test(cell));
  const details = cells.map((cell, index) => {
    const column = columns[index] ?? '';
    if (index === nameIndex || EMPTY_CELL.test(cell) || (ROW_NUMBER.test(column) && /^\d+\.?$/.test(cell)))
      return '';
    return SELF_EXPLAINING.test(column) || !/^\d/.test(cell) || !column ? cell : `${column}: ${cell}`;
  });
  return [cells[nameIndex], ...details].filter(Boolean).join(' | ');
}

/** A table whose columns are parted by single spaces can still be read where its cells are plain numbers. */
function spacedRow(columns: string[], line: string): string | null {
  const row = /^(\D{2,80}) ((?:[\d–-]+ ?){2,6})(.*)$/.exec(line.trim());
  if (!row) return null;
  const [, name = '', numbers = '', rest = ''] = row;
  const cells = numbers.trim().split(' ');
  const hasUnit = /^(?:s|secs?|seconds|mins?|minutes|kg|lbs?|x|times)\b/i.test(rest);
  const tail = hasUnit ? `${cells.pop()} ${rest}` : rest;
  return `${labelled(columns, [name, ...cells])} | ${tail}`;
}

/**
 * Fed a text line by line, it rewrites each table row with its column names: "Bridge | Sets: 3 | Reps: 10".
 * It answers null for a line that is no part of a table.
 */
export function tableReader(): (line: string) => string | null {
  let table: { columns: string[]; delimiter: Delimiter | null } | null = null;
  return (line) => {
    if (table && RULED_LINE.test(line)) return 'header';
    for (const delimiter of DELIMITERS) {
      const columns = line.length < 200 ? cellsOf(line, delimiter) : [];
      if (!isHeader(columns)) continue;
      table = { columns, delimiter };
      return 'header';
    }
    if (/^exercises? (?:sets reps|reps sets)\b\D*$/i.test(line.trim())) {
      table = { columns: line.trim().split(' '), delimiter: null };
      return 'header';
    }
    if (!table) return null;
    if (!table.delimiter) return spacedRow(table.columns, line);
    const cells = cellsOf(line, table.delimiter);
    const filled = cells.filter(Boolean).length;
    // Gaps made of spaces hide an empty cell, so such a row is only trusted when it is full.
    const fits = typeof table.delimiter === 'string' || filled >= table.columns.length - 1;
    return fits && filled > 1 && cells.length * 2 > table.columns.length
      ? labelled(table.columns, cells)
      : null;
  };
}
