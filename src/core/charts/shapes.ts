import { line } from 'd3-shape';
import { addDays, lengthInDays, type DateRange, type LocalDate } from '../time';
import type { DateAxis, ValueAxis } from './axes';
import type { Bin, DatedValue } from './periods';

export interface Dot extends Bin {
  mean: number;
  x: number;
  y: number;
}

export interface Line {
  /** SVG path data that joins neighbouring dots and breaks at every empty bin. */
  path: string;
  /** SVG path data with an upright stroke from each bin's lowest entry to its highest. */
  spread: string;
  /** One per bin with an entry, so a lone entry still shows. */
  dots: Dot[];
}

export interface Bar extends DateRange {
  value: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

const pathThrough = line<{ x: number; y: number } | null>(
  (point) => point?.x ?? 0,
  (point) => point?.y ?? 0,
)
  .defined((point) => point !== null)
  .digits(1);

export function lineOf(bins: readonly Bin[], dates: DateAxis, values: ValueAxis): Line {
  const points = bins.map(({ mean, ...bin }) =>
    mean === null ? null : { ...bin, mean, x: dates.x(bin.from, bin.to), y: values.y(mean) },
  );
  const dots = points.filter((point) => point !== null);
  const strokes = dots.flatMap(({ x, low, high }) =>
    low === null || high === null || low === high
      ? []
      : [{ x, y: values.y(low) }, { x, y: values.y(high) }, null],
  );
  return { path: pathThrough(points) ?? '', spread: pathThrough(strokes) ?? '', dots };
}

/** For what is measured now and then, such as a knee's bend: a day without a reading is no gap, and none is rounded. */
export function joinedLineOf(readings: readonly DatedValue[], dates: DateAxis, values: ValueAxis): Line {
  const bins = readings.map(({ date, value }) => ({
    from: date,
    to: date,
    count: 1,
    mean: value,
    low: value,
    high: value,
    total: value,
  }));
  return lineOf(bins, dates, values);
}

/** For what stays as set, such as a load: level through each stretch of days, and broken where none applied. */
export function heldLineOf(
  stretches: readonly (DateRange & { value: number })[],
  dates: DateAxis,
  values: ValueAxis,
): Line {
  const corners = stretches.flatMap(({ from, to, value }, index) => {
    const [next, y] = [stretches[index + 1], values.y(value)];
    const start = { x: dates.x(from), y };
    return next?.from === addDays(to, 1)
      ? [start, { x: dates.x(next.from), y }]
      : [start, { x: dates.x(to), y }, null];
  });
  const starts = stretches.map(({ from, value }) => ({ date: from, value }));
  return { ...joinedLineOf(starts, dates, values), path: pathThrough(corners) ?? '' };
}

const BAR_SHARE_OF_PERIOD = 0.7;

/** Bars that stand on zero. A period whose value is null gets none: no answer is not drawn as 0. */
export function barsOf<Period extends DateRange>(
  periods: readonly Period[],
  valueOf: (period: Period) => number | null,
  dates: DateAxis,
  values: ValueAxis,
  widest = Infinity,
): Bar[] {
  return periods.flatMap((period) => {
    const value = valueOf(period);
    if (value === null) return [];
    const { from, to } = period;
    const width = Math.min(widest, lengthInDays(period) * dates.dayWidth * BAR_SHARE_OF_PERIOD);
    const y = values.y(value);
    return [{ from, to, value, x: dates.x(from, to) - width / 2, y, width, height: values.y(0) - y }];
  });
}

export interface Flag<Marker> {
  /** 1, 2, 3 from the left: the key to the list under the chart. */
  number: number;
  x: number;
  markers: Marker[];
}

/** Numbered flags at least `spacing` apart. Markers, oldest first, that would collide share the earliest one's flag. */
export function flagsOf<Marker extends { date: LocalDate }>(
  markers: readonly Marker[],
  dates: DateAxis,
  spacing: number,
): Flag<Marker>[] {
  const flags: Flag<Marker>[] = [];
  for (const marker of markers) {
    const x = dates.x(marker.date);
    const last = flags.at(-1);
    if (last && x - last.x < spacing) last.markers.push(marker);
    else flags.push({ number: flags.length + 1, x, markers: [marker] });
  }
  return flags;
}

/** The index of the point closest to a touch, or -1 with no points. */
export function nearestIndex(points: readonly { x: number }[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
