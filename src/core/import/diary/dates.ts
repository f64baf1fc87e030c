import { addDays, isLocalDate, weekdayOf, type LocalDate } from '../../time';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';
/** The date that a cell means under each order. Most spellings mean the same under all three. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

export interface OrderQuestion {
  text: string;
  /** Each order, with a cell and the date that it would then mean. */
  options: { order: DateOrder; written: string; date: LocalDate }[];
}

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/g;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const TIME = /(\s+at\s+|[\s,]+|t)\d\d?(:\d\d|\s?[ap]m\b).*$/;
/** A date cell that lost its format holds a count of days; these reach from 1982 to 2064. */
const DAY_COUNT = /^[345]\d{4}([.,]\d+)?$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function dateOf(year: string, month: string | number, day: string): LocalDate | null {
  const fullYear = year.length === 2 ? `${Number(year) < 70 ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

function underEveryOrder(date: LocalDate | null): DateReadings {
  return { 'day-first': date, 'month-first': date, 'year-first': date };
}

function monthNamed(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

function readParts(first: string, second: string, third: string): DateReadings {
  if (monthNamed(first)) return underEveryOrder(dateOf(third, monthNamed(first), second));
  if (first.length === 4) return underEveryOrder(dateOf(first, monthNamed(second) || second, third));
  const month = monthNamed(second);
  return {
    'day-first': dateOf(third, month || second, first),
    'month-first': month ? dateOf(third, month, first) : dateOf(third, first, second),
    'year-first': third.length <= 2 ? dateOf(first, month || second, third) : null,
  };
}

/** "Mon 02/03/26" can only be the reading that is a Monday. A weekday that fits none is taken for a slip. */
function onWeekday(readings: DateReadings, name = ''): DateReadings {
  const fitting = Object.entries(readings).map(([order, date]) => [
    order,
    date && WEEKDAYS[weekdayOf(date)] === name.slice(0, 3) ? date : null,
  ]);
  return fitting.some(([, date]) => date) ? (Object.fromEntries(fitting) as DateReadings) : readings;
}

function partsOf(written: string): string[] {
  const bare = written
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return bare.match(/\d+|[a-z]+/g) ?? [];
}

export function isDayCount(cell: string): boolean {
  return DAY_COUNT.test(cell);
}

/** Such as "02-Mar", which is how a spreadsheet shows a date typed without its year, and saves it. */
export function isDayAndMonth(cell: string): boolean {
  const parts = partsOf(cell.toLowerCase());
  return parts.length === 2 && parts.some(monthNamed) && parts.some((part) => /^\d\d?$/.test(part));
}

/** Null when the cell is no date under any order. A time of day is ignored: the date as written counts. */
export function readDate(cell: string): DateReadings | null {
  const written = cell.normalize('NFKC').toLowerCase().trim();
  if (isDayCount(written)) return underEveryOrder(addDays(SPREADSHEET_DAY_ZERO, parseInt(written, 10)));
  const [first = '', second = '', third, ...more] = partsOf(written);
  if (!third || more.length > 0) return null;
  const readings = onWeekday(readParts(first, second, third), written.match(WEEKDAY)?.[0]);
  return Object.values(readings).some(Boolean) ? readings : null;
}

export interface DateCell {
  written: string;
  line: number;
  readings: DateReadings;
}

/**
 * 26/03/02 may put the year first, but so may every 02/03/26. That order is weighed only where it makes the
 * diary more recent than the others do without reaching into the future.
 */
function mayBeYearFirst(cells: DateCell[], today: LocalDate): boolean {
  const earliest = (order: DateOrder): LocalDate =>
    cells.reduce((soFar, { readings }) => {
      const date = readings[order] ?? '';
      return date < soFar ? date : soFar;
    }, today);
  const start = earliest('year-first');
  return (
    cells.every(({ readings }) => (readings['year-first'] ?? '') <= today) &&
    start > earliest('day-first') &&
    start > earliest('month-first')
  );
}

/** The order that the whole column bears out, or the question to ask when several fit or the column mixes them. */
export function findDateOrder(column: DateCell[], today: LocalDate): DateOrder | OrderQuestion {
  const cells = column.filter(({ readings }) => new Set(Object.values(readings)).size > 1);
  const possible: DateOrder[] = ['day-first', 'month-first'];
  if (mayBeYearFirst(cells, today)) possible.push('year-first');

  const readable = cells.filter(({ readings }) => possible.some((order) => readings[order]));
  const fitting = possible.filter((order) => readable.every(({ readings }) => readings[order]));
  const isAlike = (a: DateOrder, b: DateOrder): boolean =>
    readable.every(({ readings }) => readings[a] === readings[b]);
  const orders = (fitting.length > 0 ? fitting : possible).filter(
    (order, _, all) => all.find((other) => isAlike(order, other)) === order,
  );
  const differing = readable.filter(
    ({ readings }) => new Set(orders.map((order) => readings[order])).size > 1,
  );
  const example = differing.find(({ readings }) => orders.every((order) => readings[order])) ?? differing[0];
  if (!example) return orders[0] ?? 'day-first';

  const options = orders.flatMap((order) => {
    const cell = [example, ...differing].find(({ readings }) => readings[order]);
    const date = cell?.readings[order];
    return date ? [{ order, written: cell.written, date }] : [];
  });
  const choice = options.map(({ order }) => `the ${order.replace('-first', '')}`).join(' or ');
  const doubt =
    fitting.length > 0
      ? `“${example.written}” on line ${example.line} can be read either way.`
      : 'This file has dates of both kinds.';
  return { text: `Which comes first in the dates, ${choice}? ${doubt}`, options };
}
