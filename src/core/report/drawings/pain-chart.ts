import { percentOf } from '../../adherence';
import {
  barsOf,
  binsOf,
  dateAxis,
  fixedAxis,
  lineOf,
  periodsOf,
  scoreAxis,
  type DateAxis,
  type Plot,
} from '../../charts';
import { countsByPeriod, type PeriodCounts } from '../../figures';
import { eachDate, weekdayOf, type DateRange, type Formats } from '../../time';
import type { Draft } from '../content';
import type { Block } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import { widthOf } from '../layout/text';
import { DATE_LABELS_HEIGHT, dateLabels, grid, lineMarkup, scoreTickLabel } from './plot';
import { box, drawing, label, rule } from './svg';

const GUTTER = 58;
const PLOT_HEIGHT = 84;
const FLAGS_HEIGHT = 18;
const NARROWEST_DAY_FOR_NUMBERS = 18;

export function painChartAxis(range: DateRange, width: number): DateAxis {
  return dateAxis(range, { left: GUTTER, right: width });
}

/** Counts under the chart, on its date axis: numbers where they have room, and otherwise bars. */
interface Strip {
  name: string;
  numberRows: { name: string; write(counts: PeriodCounts): string }[];
  barValue(counts: PeriodCounts): number | null;
  /** The top of the bars' scale, given their values. */
  top(values: number[]): { value: number; text: string };
}

const AS_NEEDED: Strip = {
  name: 'As needed',
  numberRows: [{ name: 'As needed', write: ({ doses }) => String(doses.asNeeded) }],
  barValue: ({ doses }) => doses.asNeeded || null,
  top: (values) => ({ value: Math.max(...values), text: `0–${Math.max(...values)}` }),
};

const withHalf = (credit: number): string => String(credit).replace(/^0\.5|\.5/, '½');
const EXERCISES: Strip = {
  name: 'Exercises',
  numberRows: [
    { name: 'Exercises', write: ({ exercises }) => (exercises.scheduled ? withHalf(exercises.credit) : '–') },
    { name: 'out of', write: ({ exercises }) => (exercises.scheduled ? String(exercises.scheduled) : '') },
  ],
  barValue: ({ exercises }) => percentOf(exercises),
  top: () => ({ value: 100, text: '0–100%' }),
};

function stripOf(
  strip: Strip,
  counts: PeriodCounts[],
  dates: DateAxis,
  top: number,
): { content: Markup; height: number } {
  const name = (text: string, line: number): Markup =>
    label(text, 0, top + 11 + 12 * line, { anchor: 'start' });
  const numbersFit = strip.numberRows.every(({ write }) =>
    counts.every((day) => Math.max(NARROWEST_DAY_FOR_NUMBERS, widthOf(write(day))) <= dates.dayWidth),
  );
  if (numbersFit) {
    const rows = strip.numberRows.map((row, line) => [
      name(row.name, line),
      counts.map((day) => label(row.write(day), dates.x(day.from), top + 11 + 12 * line)),
    ]);
    return { content: markup`${rows}`, height: 3 + 12 * rows.length };
  }
  const scale = strip.top(counts.map((period) => strip.barValue(period) ?? 0));
  const values = fixedAxis([0, scale.value], { top: top + 4, bottom: top + 25 });
  const bars = barsOf(counts, strip.barValue, dates, values).map(
    ({ x, y, width, height }) =>
      markup`<rect x="${x}" y="${y - 0.5}" width="${width}" height="${height + 0.5}" fill="#555"/>`,
  );
  return { content: markup`${name(strip.name, 0)}${name(scale.text, 1)}${bars}`, height: 27 };
}

function dayLabels(plot: Plot, dates: DateAxis, formats: Formats): Markup {
  const { from, to } = dates.range;
  const months = [...new Set([from, to].map(formats.month))].join('–');
  const baseline = plot.bottom + 12;
  return markup`${label(months, 0, baseline + 1, { anchor: 'start' })}${eachDate(dates.range).map((date) =>
    label(String(+date.slice(8)), dates.x(date), baseline + 1, {
      isBold: weekdayOf(date) === formats.firstWeekday,
    }),
  )}`;
}

export function painChart(
  { figures, formats, flags, includes }: Draft,
  width: number,
  description: string,
): Block {
  const { range, scores, doses, exercises } = figures;
  const top = 14 + (flags.length > 0 ? FLAGS_HEIGHT - 4 : 0);
  const plot = { left: GUTTER, right: width, top, bottom: top + PLOT_HEIGHT };
  const dates = painChartAxis(range, width);
  const values = scoreAxis(plot);
  const periods = periodsOf(range, formats.firstWeekday);
  const line = lineOf(binsOf(scores.pain.values, periods), dates, values);

  const counts = countsByPeriod(figures, periods);
  const strips = [
    includes('medications') && doses.total.asNeeded > 0 && AS_NEEDED,
    includes('adherence') && exercises.total.scheduled > 0 && EXERCISES,
  ].filter((strip) => strip !== false);
  let bottom = plot.bottom + DATE_LABELS_HEIGHT + 2;
  const stripsMarkup = strips.map((strip) => {
    const { content, height } = stripOf(strip, counts, dates, bottom);
    const divider = rule(0, width, bottom);
    bottom += height;
    return [divider, content];
  });

  const flagsMarkup = flags.map(({ number, x }) => {
    const half = number > 9 ? 8.5 : 6;
    const centre = Math.min(x, width - half);
    return [
      markup`<path d="M${x} 14V${plot.bottom}" stroke="#555" stroke-width="0.6" stroke-dasharray="2 2"/>`,
      box(centre - half, 2, 2 * half, 12, '#fff', 2.5),
      label(String(number), centre, 11.6, { isBold: true }),
    ];
  });
  const axisLabels = dates.dayWidth >= NARROWEST_DAY_FOR_NUMBERS ? dayLabels : dateLabels;
  return drawing(
    width,
    bottom,
    description,
    markup`${grid(plot, values, scoreTickLabel('pain'))}${flagsMarkup}${axisLabels(plot, dates, formats)}${lineMarkup(line, plot, formats.number)}${stripsMarkup}`,
  );
}
