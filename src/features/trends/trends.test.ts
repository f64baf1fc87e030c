import { kilos, prescribed } from '@test/exercises';
import { march } from '@test/programs';
import { putCheckIns, putExercise, seedThirtyDays, storeWith, THIRTY_DAYS } from '@test/report';
import { british } from '@test/time';
import { adherenceText } from '@/core/adherence';
import { dateAxis } from '@/core/charts';
import { lastDays, type DateRange } from '@/core/time';
import { saveProgram } from '@/data/exercises';
import { readFigures } from '@/data/figures';
import { saveMeasure, saveReading, readMeasure } from '@/data/progress';
import type { Tx } from '@/data/store';
import { doseTrend, exerciseTrend } from './adherence-trends';
import { adherenceChart, scoreChart } from './chart/charts';
import type { Chart, Series } from './chart/model';
import { overlaysOf } from './chart/overlays';
import { progressTrends } from './progress-trends';

async function figuresFor(seed: (tx: Tx) => Promise<unknown>, range = THIRTY_DAYS) {
  const { store } = await storeWith('2026-04-01 09:00', seed);
  return store.read((db) => readFigures(db, range, null));
}

const days = (from: number, to = from) => ({ from: march(from), to: march(to) });
const read = (series: Series | null, ...periods: DateRange[]) =>
  series?.pointsIn(periods).map(({ text }) => text);
const everyPoint = (chart: Chart) => read(chart, ...chart.periods);
const drawn = (chart: Chart) =>
  chart.draw(dateAxis(chart.range, { left: 0, right: 300 }), chart.axis({ top: 0, bottom: 100 }));

test('each exercise and medicine is listed with its own counts, the least done first', async () => {
  const { exercises, doses } = await figuresFor(seedThirtyDays);
  const parts = [...exerciseTrend(exercises, british)!.parts(), ...doseTrend(doses, british)!.parts()];
  expect(parts.map(({ name, adherence, details }) => [name, adherenceText(adherence), details])).toEqual([
    ['Squats', '20% · 1 of 5', '1 done, 4 with no entry\nPain during 6.0 (1 rating), peak 6'],
    ['Ankle pumps', '92% · 27.5 of 30', '27 done, 1 partial, 1 skipped, 1 with no entry'],
    ['Paracetamol', 'Nothing due', 'As needed: 3 doses on 2 days, at most 2 in a day'],
    ['Naproxen', '75% · 18 of 24', '18 taken, 4 skipped (not needed), 2 missed (no answer)'],
  ]);
});

test('a week with nothing due has no bar', async () => {
  const { exercises, range } = await figuresFor(seedThirtyDays, { from: '2026-02-23', to: march(8) });
  const chart = adherenceChart('Exercises', exerciseTrend(exercises, british)!.within, range, british);
  expect(everyPoint(chart)).toEqual(['Nothing due', '88% · 7 of 8']);
  expect(drawn(chart).bars).toMatchObject([{ from: march(2), value: 88 }]);
});

test('a long range reads each week with its spread and its days logged', async () => {
  const { scores, range } = await figuresFor(seedThirtyDays, lastDays(120, march(8)));
  const chart = scoreChart({ name: 'Pain', color: 'pain', values: scores.pain.values }, range, british);
  expect(everyPoint(chart)?.slice(-2)).toEqual(['No entry', 'Mean 4.3 (3 to 6) · 6 days']);
  expect(read(chart, days(4), days(6))).toEqual(['No entry', '6 of 10']);
});

test('overlays read a day or a week, and days without steps are not zeros', async () => {
  const { exercises, asNeeded, steps, sleepHours } = overlaysOf(await figuresFor(seedThirtyDays), british);
  expect(read(exercises, days(2), days(29))).toEqual(['1 of 2', '0.5 of 1']);
  expect(read(asNeeded, days(5), days(6))).toEqual(['None logged', '2 logged']);
  expect(read(steps, days(6), days(7))).toEqual(['6,000', 'No data']);
  expect(read(steps, days(2, 8))).toEqual(['6,000 a day']);
  expect(sleepHours).toBeNull();
});

test('with only a check-in there are no overlays, exercises or doses to show', async () => {
  const figures = await figuresFor((tx) => putCheckIns(tx, [{ date: march(9), pain: 6 }]));
  expect(Object.values(overlaysOf(figures, british)).filter(Boolean)).toEqual([]);
  expect([exerciseTrend(figures.exercises, british), doseTrend(figures.doses, british)]).toEqual([
    null,
    null,
  ]);
});

test('left and right readings get a chart each, on one scale', async () => {
  const figures = await figuresFor(async (tx) => {
    for (const [side, value] of [
      ['left', 60],
      ['right', 135],
    ] as const) {
      const id = await saveMeasure(tx, { kind: 'measurement', name: 'Knee bend', unit: '°', side });
      await saveReading(tx, (await readMeasure(tx, id, 1))!.measure, { date: march(9), value });
    }
  });
  const [bend, ...others] = progressTrends(figures, british);
  const charts = bend!.sides().flatMap((side) => ('chart' in side ? side.chart : []));
  expect([bend!.title, others]).toEqual(['Knee bend', []]);
  expect(charts.map((chart) => [chart.name, everyPoint(chart)])).toEqual([
    ['Knee bend, left', ['60°']],
    ['Knee bend, right', ['135°']],
  ]);
  const [left, right] = charts.map((chart) => chart.axis({ top: 0, bottom: 100 }).ticks);
  expect(left).toEqual(right);
});

test('a load carries on into the next program, with sides apart and words as a list', async () => {
  const figures = await figuresFor(async (tx) => {
    const first = await saveProgram(tx, { name: 'Early', startDate: march(2), endDate: march(10) });
    const second = await saveProgram(tx, { name: 'Later', startDate: march(16) });
    await putExercise(tx, first, 'Press', { [march(2)]: prescribed({ side: 'left', load: kilos(20) }) });
    await putExercise(tx, second, 'Press', {
      [march(16)]: prescribed({ side: 'left', load: kilos(30) }),
      [march(23)]: prescribed({ side: 'right', load: kilos(50) }),
    });
    await putExercise(tx, first, 'Row', {
      [march(2)]: prescribed({ load: { kind: 'words', text: 'red band' } }),
    });
  });
  const [press, row] = progressTrends(figures, british).map((trend) => trend.sides());
  expect(press!.map(({ name, summary }) => `${name}: ${summary}`)).toEqual([
    'Press, left: 20 kg to 30 kg',
    'Press, right: 50 kg',
  ]);
  const { chart } = press![0] as { chart: Chart };
  expect(read(chart, days(10), days(11), days(22), days(23))).toEqual([
    '20 kg',
    'No entry',
    '30 kg',
    'No entry',
  ]);
  expect(drawn(chart).line?.path.match(/M/g)).toHaveLength(2);
  expect(row).toMatchObject([{ lines: ['2 Mar – 10 Mar · red band'] }]);
});
