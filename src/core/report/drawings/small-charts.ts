import {
  binsOf,
  dateAxis,
  freeAxis,
  joinedLineOf,
  lineOf,
  periodsOf,
  scoreAxis,
  type DatedValue,
} from '../../charts';
import type { Draft } from '../content';
import { gap, paragraph, sideBySide, stack, type Block } from '../layout/blocks';
import { markup } from '../layout/markup';
import { widthOf, type Text } from '../layout/text';
import { DATE_LABELS_HEIGHT, dateLabels, grid, lineMarkup } from './plot';
import { drawing } from './svg';

const GAP = 20;
const PLOT = { top: 15, bottom: 62 };
const NARROWEST_GUTTER = 52;

export interface SmallChart {
  name: string;
  caption: Text;
  values: DatedValue[];
  /** Words the ticks of a fixed 0 to 10 axis. Without it the axis fits the values. */
  scoreTicks?: (value: number) => string;
  /** Measured now and then, so a day without a reading is no gap. */
  isOccasional?: boolean;
  startsAtZero?: boolean;
}

function captionOf({ name, caption }: SmallChart, width: number): Block {
  return paragraph([{ bold: name }, ' ', ...[caption].flat()], width);
}

function smallChart(chart: SmallChart, { figures: { range }, formats }: Draft, width: number): Block {
  const numbers = chart.values.map(({ value }) => value);
  const values = chart.scoreTicks
    ? scoreAxis(PLOT)
    : freeAxis(chart.startsAtZero ? [0, ...numbers] : numbers, PLOT);
  const write = chart.scoreTicks ?? ((value: number) => formats.number(value));
  const left = Math.max(NARROWEST_GUTTER, ...values.ticks.map(({ value }) => widthOf(write(value)) + 5));
  const plot = { ...PLOT, left, right: width };
  const dates = dateAxis(range, plot);
  const line = chart.isOccasional
    ? joinedLineOf(chart.values, dates, values)
    : lineOf(binsOf(chart.values, periodsOf(range, formats.firstWeekday)), dates, values);
  const hasValueLabels = chart.scoreTicks ?? chart.isOccasional;
  const content = markup`${grid(plot, values, write)}${dateLabels(plot, dates, formats)}${lineMarkup(line, plot, hasValueLabels ? formats.number : undefined)}`;
  return stack(
    gap(3),
    captionOf(chart, width),
    drawing(width, PLOT.bottom + DATE_LABELS_HEIGHT + 3, `Chart of ${chart.name}`, content),
  );
}

/** Two charts to a row. A single entry needs no chart, so its caption follows them as a line. */
export function chartRows(charts: SmallChart[], draft: Draft): Block[] {
  const width = (draft.width - GAP) / 2;
  const cells = charts
    .filter(({ values }) => values.length > 1)
    .map((chart): [Block, number] => [smallChart(chart, draft, width), width]);
  return [
    ...cells.flatMap((_, index) => (index % 2 === 0 ? sideBySide(...cells.slice(index, index + 2)) : [])),
    ...charts.filter(({ values }) => values.length <= 1).map((chart) => captionOf(chart, draft.width)),
  ];
}
