import { periodsOf } from '../../charts';
import { eachDate, type DateRange } from '../../time';
import type { Draft } from '../content';
import { stack, type Block } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import { drawing, label } from './svg';

const GUTTER = 56;
const ROW_HEIGHT = 17;
const NUMBERED_DAYS = [1, 5, 10, 15, 20, 25, 30];
/** By score. The jump after 6 keeps black and white numerals at a contrast of 4.5. */
const GREYS = [
  '#fafafa',
  '#f0f0f0',
  '#e4e4e4',
  '#d6d6d6',
  '#c6c6c6',
  '#b4b4b4',
  '#9e9e9e',
  '#6a6a6a',
  '#525252',
  '#383838',
  '#1a1a1a',
];
const HIGHEST_IN_BLACK = 6;

/** A year of pain scores in twelve lines, a month to each. */
export function painCalendar({ figures, formats, width }: Draft, range: DateRange): Block {
  const pain = new Map(figures.scores.pain.values.map(({ date, value }) => [date, value]));
  const cell = (width - GUTTER) / 31;
  const xOf = (day: number): number => GUTTER + (day - 0.5) * cell;

  function dayCell(date: string): Markup {
    const x = xOf(+date.slice(8));
    const score = pain.get(date);
    const strip = (y: number, height: number, fill?: string): Markup =>
      markup`<rect x="${x - cell / 2 + 0.5}" y="${y}" width="${cell - 1}" height="${height}" fill="${fill ?? '#000'}"/>`;
    const mark =
      score === undefined
        ? label('·', x, 11)
        : [
            strip(1, 13, GREYS[score]),
            label(String(score), x, 11, { colour: score > HIGHEST_IN_BLACK ? '#fff' : '#000' }),
          ];
    return markup`${mark}${figures.flareDates.includes(date) && strip(14.5, 2)}`;
  }

  const months = periodsOf(range, formats.firstWeekday, 'month').map((month) => {
    const [name, dates] = [formats.monthAndYear(month.from), eachDate(month)];
    const spoken = `${name}: ${dates.map((date) => pain.get(date) ?? 'no entry').join(', ')}`;
    return drawing(
      width,
      ROW_HEIGHT,
      spoken,
      markup`${label(name, 0, 11, { anchor: 'start' })}${dates.map(dayCell)}`,
    );
  });
  const days = NUMBERED_DAYS.map((day) => label(String(day), xOf(day), 13, { isBold: true }));
  return stack(drawing(width, ROW_HEIGHT, 'Days of the month', markup`${days}`), ...months);
}
