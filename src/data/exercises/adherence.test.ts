import {
  everyNDays,
  HOURLY,
  onWeekdays,
  prescribed,
  scheduled,
  timesADay,
  timesAWeek,
} from '@test/exercises';
import { march, marchDays, programScenario } from '@test/programs';
import { putCheckIns } from '@test/report';
import { percentText } from '@/core/adherence';
import { AS_PRESCRIBED, slotsMovableTo, tallyWithin } from '@/core/exercises';
import { eachWeek } from '@/core/time';
import { readFigures } from '../figures';
import { logAsPrescribed, logSlot, moveSlot, savePause } from '.';

const MON_WED_FRI = scheduled(onWeekdays(1, 3, 5));
const DAILY = prescribed();

test('a slot counts once it is logged or its day has ended', async () => {
  const s = await programScenario('2026-03-02 09:00', { endDate: march(29) });
  const id = await s.add(MON_WED_FRI);
  expect(await s.figure(2, 29)).toBe('— (0 of 0)');
  await s.log(id, [march(2)]);
  s.clock.set('2026-03-04 09:00');
  expect(await s.figure(2, 29)).toBe('100% (1 of 1)');
  s.clock.set('2026-03-05 00:00');
  expect(await s.figure(2, 29)).toBe('50% (1 of 2)');
  await expect(s.log(id, [march(6)])).rejects.toThrow('a day that has not come');
});

test('three rounds a day are three slots', async () => {
  const s = await programScenario('2026-03-09 09:00');
  const id = await s.add(scheduled(timesADay(3, 4)));
  await s.log(id, marchDays(2, 8));
  expect(await s.figure(2, 8)).toBe('33% (7 of 21)');
  await s.log(id, [...marchDays(2, 8), ...marchDays(2, 8), march(8)]);
  expect(await s.figure(2, 8)).toBe('100% (21 of 21)');
  expect((await s.adherence(2, 8)).total.extra).toBe(1);
});

test('extra sessions and double taps earn no credit', async () => {
  const s = await programScenario('2026-03-09 09:00');
  const id = await s.add(MON_WED_FRI);
  const monday = await s.slots(march(2));
  await s.log(id, marchDays(2, 6));
  await s.write((tx) => logAsPrescribed(tx, monday));
  expect((await s.adherence(2, 8)).total).toMatchObject({ credit: 3, scheduled: 3, extra: 2 });
});

test('logging a round leaves alone an answer given in the meantime', async () => {
  const s = await programScenario('2026-03-02 09:00');
  const id = await s.add(DAILY);
  const shown = await s.slots(march(2));
  await s.log(id, [march(2)], { result: 'partial' });
  await s.write((tx) => logAsPrescribed(tx, shown));
  expect(await s.figure(2, 2)).toBe('50% (0.5 of 1)');
});

describe('a session on another day', () => {
  test('is an extra unless it is moved', async () => {
    const s = await programScenario('2026-03-09 09:00');
    await s.log(await s.add(MON_WED_FRI), [march(3), march(4), march(6)]);
    expect(await s.figure(2, 8)).toBe('67% (2 of 3)');
    expect((await s.adherence(2, 8)).total).toMatchObject({ extra: 1, moved: 0 });
  });

  test('fills its slot when it is moved', async () => {
    const s = await programScenario('2026-03-09 09:00');
    await s.log(await s.add(MON_WED_FRI), [march(4), march(6)]);
    const tuesday = await s.day(march(3));
    const movable = slotsMovableTo(tuesday.prescribed[0]!.plan, tuesday.entries, march(3), 1);
    expect(movable.map(({ date }) => date)).toEqual([march(2)]);
    await s.write((tx) => logSlot(tx, movable[0]!, AS_PRESCRIBED, march(3)));
    expect((await s.adherence(2, 8)).total).toMatchObject({ credit: 3, scheduled: 3, moved: 1, extra: 0 });
    expect(await s.figure(2, 2)).toBe('— (0 of 0)');
    expect(await s.figure(3, 3)).toBe('100% (1 of 1)');
  });

  test('can be put off to a free day of the week, and is then owed there', async () => {
    const s = await programScenario('2026-03-02 09:00');
    await s.add(MON_WED_FRI);
    const [monday] = await s.slots(march(2));
    for (const taken of [march(4), march(10)]) {
      await expect(s.write((tx) => moveSlot(tx, monday!, taken, 1))).rejects.toThrow(
        'free day of the same week',
      );
    }
    await s.write((tx) => moveSlot(tx, monday!, march(3), 1));
    expect(await s.slots(march(2))).toEqual([]);
    expect(await s.slots(march(3))).toMatchObject([{ date: march(2) }]);
    s.clock.set('2026-03-03 23:59');
    expect(await s.figure(2, 8)).toBe('— (0 of 0)');
    s.clock.set('2026-03-04 00:00');
    expect(await s.figure(2, 8)).toBe('0% (0 of 1)');
  });
});

describe('a weekly target', () => {
  test('shows its count during the week and books the shortfall on the last day', async () => {
    const s = await programScenario('2026-03-05 09:00');
    await s.log(await s.add(scheduled(timesAWeek(3))), [march(2)]);
    expect(await s.slots(march(5))).toMatchObject([{ weeklyTarget: { logged: 1, target: 3 } }]);
    expect(await s.figure(2, 8)).toBe('100% (1 of 1)');
    s.clock.set('2026-03-09 00:00');
    expect(await s.figure(2, 8)).toBe('33% (1 of 3)');
    expect(await s.figure(8, 8)).toBe('0% (0 of 2)');
  });

  test('runs its weeks from its own start, and asks no more once met', async () => {
    const s = await programScenario('2026-03-12 09:00');
    const id = await s.add(scheduled(timesAWeek(2, 3)), 'Run', 5);
    await s.log(id, [march(6), march(9), march(11)]);
    expect((await s.adherence(2, 12)).total).toMatchObject({ credit: 2, scheduled: 2, extra: 1 });
    expect(await s.slots(march(10))).toEqual([]);
    expect(await s.slots(march(12))).toMatchObject([{ weeklyTarget: { logged: 0, target: 2 } }]);
  });

  test('lets a skipped day be made up for', async () => {
    const s = await programScenario('2026-03-09 09:00');
    const id = await s.add(scheduled(timesAWeek(2)));
    await s.log(id, [march(2)], { result: 'skipped' });
    await s.log(id, [march(3)]);
    expect((await s.adherence(2, 8)).total).toMatchObject({ done: 1, skipped: 1, noEntry: 0 });
    await s.log(id, [march(5)]);
    expect(await s.figure(2, 8)).toBe('100% (2 of 2)');
  });

  test.each([
    [[], '0% (0 of 1)'],
    [[2, 3], '100% (2 of 2)'],
    [[2, 3, 4, 5], '100% (3 of 3)'],
  ])('is cut down in a part week: four days with %j logged', async (days, figure) => {
    const s = await programScenario('2026-03-20 09:00', { endDate: march(5) });
    await s.log(await s.add(scheduled(timesAWeek(3))), days.map(march));
    expect(await s.figure(2, 20)).toBe(figure);
  });
});

test.each([
  ['every other day', everyNDays(2), 4, 3],
  ['every hour from 08:00 to 20:00', HOURLY, 91, 91],
  ['reminder only', { ...HOURLY, reminderOnly: true }, 0, 0],
  ['as needed', { days: { kind: 'asNeeded', maxPerDay: 6 } } as const, 0, 0],
])('%s gives its slots for two weeks', async (_name, schedule, first, second) => {
  const s = await programScenario('2026-03-16 09:00');
  await s.add(scheduled(schedule));
  const adherence = await s.adherence(2, 15);
  expect(eachWeek(adherence.range, 1).map((week) => tallyWithin(adherence, week).scheduled)).toEqual([
    first,
    second,
  ]);
});

test.each([
  [null, '7% (1 of 15)'],
  [march(16), '100% (1 of 1)'],
])('a backdated program tracked from %s', async (trackFrom, figure) => {
  const s = await programScenario('2026-03-16 09:00', { trackFrom });
  await s.log(await s.add(DAILY), [march(16)]);
  expect(await s.figure(2, 16)).toBe(figure);
});

test('only a dated pause removes slots, and its days are counted', async () => {
  const s = await programScenario('2026-03-16 09:00');
  await s.log(await s.add(DAILY), [...marchDays(2, 5), ...marchDays(11, 15)]);
  expect(await s.figure(2, 15)).toBe('64% (9 of 14)');
  const pause = { programId: s.programId, exerciseId: null, from: march(6), until: march(10), reason: null };
  await s.write((tx) => savePause(tx, pause));
  expect(await s.figure(2, 15)).toBe('100% (9 of 9)');
  expect((await s.adherence(2, 15)).exercises).toMatchObject([{ pausedDays: 5 }]);
});

test('a flare tag alone removes no slot, and its days are counted', async () => {
  const s = await programScenario('2026-03-16 09:00');
  await s.log(await s.add(DAILY), [...marchDays(2, 5), ...marchDays(11, 15)]);
  await s.write((tx) =>
    putCheckIns(
      tx,
      marchDays(6, 10).map((date) => ({ date, flare: true })),
    ),
  );
  const { exercises, flareDates } = await s.store.read((db) =>
    readFigures(db, { from: march(2), to: march(15) }, null),
  );
  expect([percentText(exercises.total), flareDates.length, exercises.exercises[0]?.pausedDays]).toEqual([
    '64%',
    5,
    0,
  ]);
});

test('counts are pooled, and each exercise is listed with skipped and no entry apart', async () => {
  const s = await programScenario('2026-03-09 09:00');
  const pumps = await s.add(scheduled(timesADay(10)), 'Ankle pumps');
  await s.log(await s.add(MON_WED_FRI, 'Squats'), [march(2)], { result: 'skipped', reason: 'pain' });
  for (const date of marchDays(2, 8)) {
    const slots = await s.slots(date, pumps);
    await s.write((tx) => logAsPrescribed(tx, slots));
  }
  expect(await s.figure(2, 8)).toBe('96% (70 of 73)');
  expect((await s.adherence(2, 8)).exercises[1]).toMatchObject({
    tally: { credit: 0, scheduled: 3, skipped: 1, noEntry: 2 },
    reasons: { pain: 1 },
  });
});

test('weeks are pooled, not averaged, and an empty week has no figure', async () => {
  const s = await programScenario('2026-03-16 09:00');
  await s.log(await s.add(DAILY, 'Heel slides', 8), [march(8), march(9)]);
  expect(await s.figure(1, 15)).toBe('25% (2 of 8)');
  const adherence = await s.adherence(1, 15);
  const weeks = eachWeek(adherence.range, 1).map((week) => percentText(tallyWithin(adherence, week)));
  expect(weeks).toEqual(['—', '100%', '14%']);
});

test('pain during leaves out blanks and keeps zeros', async () => {
  const s = await programScenario('2026-03-09 09:00');
  const id = await s.add(DAILY);
  await s.log(id, [march(2)], { painDuring: 6 });
  await s.log(id, [march(3), march(4)]);
  await s.log(id, [march(5)], { painDuring: 0 });
  await s.log(id, [march(6)], { painDuring: 10 });
  expect((await s.adherence(2, 4)).exercises[0]?.painDuring).toEqual({ ratings: 1, mean: 6, peak: 6 });
  expect((await s.adherence(2, 8)).exercises[0]?.painDuring).toEqual({ ratings: 3, mean: 5.3, peak: 10 });
});
