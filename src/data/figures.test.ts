import { prescribed } from '@test/exercises';
import { march, marchDays } from '@test/programs';
import {
  putCheckIns,
  putCondition,
  putExercise,
  putMarks,
  seedThirtyDays,
  storeWith,
  THIRTY_DAYS,
} from '@test/report';
import { british } from '@test/time';
import { percentText } from '@/core/adherence';
import { periodsOf } from '@/core/charts';
import { countsByPeriod, coverageText, healthSeries, markersOf } from '@/core/figures';
import { emptyHealthDay } from '@/core/health';
import { lastDays, type DateRange } from '@/core/time';
import { saveProgram } from './exercises';
import { readFigures, readFirstLoggedDate } from './figures';
import { importHealthDays } from './health';
import type { Tx } from './store';

async function figuresFor(
  range: DateRange,
  seed: (tx: Tx) => Promise<unknown>,
  conditionId: string | null = null,
) {
  const { store } = await storeWith('2026-04-01 09:00', seed);
  return store.read((db) => readFigures(db, range, conditionId));
}

const painFrom = (firstDay: number, scores: (number | null)[]) => (tx: Tx) =>
  putCheckIns(
    tx,
    scores.map((pain, day) => ({ date: march(firstDay + day), pain })),
  );
const fortnight = { from: march(2), to: march(15) };

describe('a mean', () => {
  test('of mood 8 and two days without a mood is 8.0 over one day', async () => {
    const { scores } = await figuresFor(fortnight, async (tx) => {
      await painFrom(2, [5, 5, 5])(tx);
      await putCheckIns(tx, [{ date: march(2), mood: 8 }]);
    });
    expect(scores.mood).toMatchObject({ mean: 8, values: [{ date: march(2), value: 8 }] });
    expect(scores.energy.mean).toBeNull();
  });

  test('of six entries of 8 in 30 days is 8.0, on 6 of 30 days', async () => {
    const { scores, range } = await figuresFor(THIRTY_DAYS, painFrom(10, [8, 8, 8, 8, 8, 8]));
    expect([scores.pain.mean, coverageText(scores.pain.values.length, range)]).toEqual([8, '6 of 30 days']);
  });
});

test('a day with only a mark is a check-in day, and one whose answers were cleared is not', async () => {
  const { checkInDays } = await figuresFor(fortnight, async (tx) => {
    await putCheckIns(tx, [
      { date: march(2), pain: null, flare: false },
      { date: march(3), note: 'Stiff' },
    ]);
    await putMarks(tx, [{ date: march(4), region: 'neck' }]);
  });
  expect(checkInDays).toBe(2);
});

describe('first week against last', () => {
  const TWO_WEEKS = [4, 4, null, 3, 6, 5, 4, 3, 3, 2, null, 2, 3, 2];
  const EXPECTED = { first: { mean: 4.3, days: 6 }, last: { mean: 2.5, days: 6 } };

  test('compares the means of the two weeks', async () => {
    expect((await figuresFor(fortnight, painFrom(2, TWO_WEEKS))).scores.pain.comparison).toEqual(EXPECTED);
  });

  test('needs three entries in each', async () => {
    const { scores } = await figuresFor(fortnight, painFrom(7, [4, 4, 3, 3, 3]));
    expect(scores.pain.comparison).toBeNull();
  });

  test('never uses weeks that overlap', async () => {
    const { weeks, scores } = await figuresFor({ from: march(2), to: march(14) }, painFrom(2, TWO_WEEKS));
    expect([weeks, scores.pain.comparison]).toEqual([null, null]);
  });

  test('starts at the first entry when logging began late in the range', async () => {
    const { weeks, scores } = await figuresFor(lastDays(90, march(15)), painFrom(2, TWO_WEEKS));
    expect(weeks?.first).toEqual({ from: march(2), to: march(8) });
    expect(scores.pain.comparison).toEqual(EXPECTED);
  });
});

describe('with two conditions', () => {
  async function seed(tx: Tx) {
    await putCondition(tx, { id: 'heel', title: 'Tendon', regions: ['left-achilles'] });
    await putCondition(tx, { id: 'hip', title: 'Hip', regions: ['left-hip'] });
    await putMarks(tx, [
      { date: march(2), view: 'back', region: 'left-achilles', intensity: 6 },
      { date: march(9), view: 'back', region: 'left-achilles', intensity: 1 },
      { date: march(9), region: 'left-hip', intensity: 7 },
    ]);
    for (const [name, conditionId] of [
      ['Heel drops', 'heel'],
      ['Clams', 'hip'],
      ['Walking', null],
    ] as const) {
      const programId = await saveProgram(tx, { name, conditionId, startDate: march(2) });
      await putExercise(tx, programId, name, { [march(2)]: prescribed() });
    }
  }

  test('each region has a line of its own', async () => {
    const { heat } = await figuresFor(fortnight, seed);
    expect(heat.map(({ region, line }) => [region, line.at(-1)?.value])).toEqual([
      ['left-achilles', 1],
      ['left-hip', 7],
    ]);
  });

  test('choosing one leaves out the other’s region and program', async () => {
    const { heat, otherRegions, exercises } = await figuresFor(fortnight, seed, 'heel');
    expect([heat.map(({ region }) => region), otherRegions]).toEqual([['left-achilles'], 1]);
    expect(exercises.exercises.map(({ plan }) => plan.exercise.name).sort()).toEqual([
      'Heel drops',
      'Walking',
    ]);
  });
});

test('a week with nothing scheduled has no percentage', async () => {
  const figures = await figuresFor({ from: '2026-02-23', to: march(8) }, seedThirtyDays);
  const weeks = countsByPeriod(figures, periodsOf(figures.range, 1, 'week'));
  expect(weeks.map(({ exercises, doses }) => [percentText(exercises), doses.asNeeded])).toEqual([
    ['—', 0],
    ['88%', 2],
  ]);
});

test('markers list what changed, in order, with flare days in a row as one', async () => {
  const figures = await figuresFor({ from: march(3), to: march(31) }, async (tx) => {
    await seedThirtyDays(tx);
    await putCheckIns(
      tx,
      marchDays(7, 8).map((date) => ({ date, flare: true })),
    );
  });
  expect(markersOf(figures, british).map(({ date, text }) => `${date.slice(8)} ${text}`)).toEqual([
    '06 Flare, 3 days',
    '12 Naproxen 500 mg to 250 mg',
    '16 Squats 30 to 40 kg',
    '25 Naproxen ended',
  ]);
});

test('today’s unfinished steps are not charted', async () => {
  const days = [march(31), '2026-04-01'].map((date) => ({ ...emptyHealthDay(date), steps: 900 }));
  const figures = await figuresFor(lastDays(7, '2026-04-01'), (tx) => importHealthDays(tx, days));
  expect(healthSeries(figures, 'steps')).toEqual([{ date: march(31), value: 900 }]);
});

test('“all” begins with the first thing logged', async () => {
  const { store } = await storeWith('2026-04-01 09:00', async () => {});
  expect(await store.read(readFirstLoggedDate)).toBeNull();
  await store.write(painFrom(20, [3]));
  await store.write((tx) => saveProgram(tx, { name: 'Knee rehab', startDate: march(9) }));
  expect(await store.read(readFirstLoggedDate)).toBe(march(9));
});
