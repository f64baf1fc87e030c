import * as fc from 'fast-check';
import { british } from '@test/time';
import { addDays, lastDays, lengthInDays } from '../time';
import {
  barsOf,
  binsOf,
  dateAxis,
  dateTicks,
  flagsOf,
  freeAxis,
  joinedLineOf,
  lineOf,
  nearestIndex,
  periodsOf,
  periodUnitFor,
  scoreAxis,
} from '.';

const plot = { left: 0, right: 70, top: 0, bottom: 100 };
const week = { from: '2026-03-02', to: '2026-03-08' };
const series = (...values: (number | null)[]) =>
  values.flatMap((value, day) => (value === null ? [] : [{ date: addDays(week.from, day), value }]));
const weekLine = (...values: (number | null)[]) =>
  lineOf(binsOf(series(...values), periodsOf(week, 1)), dateAxis(week, plot), scoreAxis(plot));
const anyRange = fc
  .tuple(fc.nat(800), fc.integer({ min: 1, max: 4000 }))
  .map(([offset, days]) => lastDays(days, addDays('2026-01-01', offset)));

describe('a score line', () => {
  test('shows a lone entry as one dot, on an axis fixed from 0 to 10', () => {
    expect(weekLine(null, null, 6).dots).toMatchObject([{ x: 25, y: 40, mean: 6 }]);
  });

  test('breaks at a day with no entry, and draws a 0 as an entry', () => {
    expect(weekLine(4, 5, null, 0, 10).path).toBe('M5,60L15,50M35,100L45,0');
  });

  test('has a dot per day up to 90 days, per week up to two years, then per month', () => {
    const units = [90, 91, 731, 732].map((days) => periodUnitFor(lastDays(days, week.to)));
    expect(units).toEqual(['day', 'week', 'week', 'month']);
  });

  test('shows a week as its mean with its lowest and highest entry', () => {
    const line = lineOf(binsOf(series(2, null, 7, 4), [week]), dateAxis(week, plot), scoreAxis(plot));
    expect(line.dots).toMatchObject([{ mean: 4.3, low: 2, high: 7, count: 3, x: 35 }]);
    expect(line.spread).toBe('M35,80L35,30');
  });
});

test('the periods of any range cover each of its days once', () => {
  fc.assert(
    fc.property(anyRange, fc.constantFrom('week', 'month' as const), (range, unit) => {
      const periods = periodsOf(range, 0, unit);
      expect(periods.map(({ from }) => from)).toEqual([
        range.from,
        ...periods.slice(0, -1).map(({ to }) => addDays(to, 1)),
      ]);
      expect(periods.reduce((days, period) => days + lengthInDays(period), 0)).toBe(lengthInDays(range));
    }),
    { seed: 6, numRuns: 40 },
  );
});

describe('date ticks', () => {
  const labels = (days: number) =>
    dateTicks(dateAxis(lastDays(days, '2026-04-27'), { left: 0, right: 300 }), british, 48).map(
      ({ label }) => label,
    );

  test('fall on week starts, month starts or years as the range grows', () => {
    expect(labels(30)).toEqual(['30 Mar', '6 Apr', '13 Apr', '20 Apr', '27 Apr']);
    expect(labels(365)).toEqual(['Jul', 'Oct', '2026', 'Apr']);
    expect(labels(3650)).toEqual(['2018', '2020', '2022', '2024', '2026']);
  });

  test('never crowd, and are never absent', () => {
    fc.assert(
      fc.property(anyRange, (range) => {
        const xs = dateTicks(dateAxis(range, { left: 0, right: 300 }), british, 48).map(({ x }) => x);
        expect(xs.length).toBeGreaterThan(0);
        xs.slice(1).forEach((x, index) => expect(x - xs[index]!).toBeGreaterThanOrEqual(47.99));
      }),
      { seed: 6, numRuns: 60 },
    );
  });
});

test('a free axis has round ends around its values, even one value or a negative one', () => {
  const ticks = (...values: number[]) => freeAxis(values, plot).ticks.map(({ value }) => value);
  expect(ticks(60, 118)).toEqual([60, 80, 100, 120]);
  expect(ticks(-5, 0)).toEqual([-6, -4, -2, 0]);
  expect(ticks(40)).toEqual([39, 40, 41]);
});

test('occasional readings are joined and keep their decimals', () => {
  const line = joinedLineOf(series(1.25, null, null, 5), dateAxis(week, plot), scoreAxis(plot));
  expect(line.path).toBe('M5,87.5L35,50');
});

test('a period with no value has no bar', () => {
  const bins = binsOf(series(5, null, 0), periodsOf(week, 1));
  expect(barsOf(bins, ({ mean }) => mean, dateAxis(week, plot), scoreAxis(plot))).toMatchObject([
    { from: '2026-03-02', height: 50 },
    { from: '2026-03-04', height: 0 },
  ]);
});

test('markers too close to tell apart share a numbered flag', () => {
  const flags = flagsOf(series(1, 1, null, 1), dateAxis(week, plot), 15);
  expect(flags.map(({ number, markers }) => [number, markers.length])).toEqual([
    [1, 2],
    [2, 1],
  ]);
});

test('a touch reads the nearest point', () => {
  expect(nearestIndex(weekLine(1, null, null, null, 2).dots, 30)).toBe(1);
  expect(nearestIndex([], 30)).toBe(-1);
});
