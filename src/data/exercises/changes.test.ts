import {
  everyNDays,
  HOURLY,
  kilos,
  MORNING_AND_EVENING,
  onWeekdays,
  prescribed,
  scheduled,
  timesADay,
} from '@test/exercises';
import { march, marchDays, programScenario } from '@test/programs';
import { british } from '@test/time';
import { amountOf, currentRound, loadOverTime, planChanges } from '@/core/exercises';
import { pastDaysChanged, type ProgramFields } from '@/core/exercises/program-form';
import {
  archiveProgram,
  correctExerciseVersion,
  countLoggedSessions,
  deleteProgram,
  endExerciseFrom,
  readExercisePlans,
  removeExerciseVersion,
  restoreProgram,
  savePause,
  saveProgram,
  swapExercises,
  updateExerciseFrom,
} from '.';

const DAILY = prescribed();

test('an update leaves earlier days on their version', async () => {
  const s = await programScenario('2026-03-16 09:00');
  const id = await s.add(scheduled(onWeekdays(1, 3, 5), { reps: amountOf(10) }));
  await s.log(id, [2, 4, 6, 9, 11, 13].map(march));
  await s.write((tx) => updateExerciseFrom(tx, id, march(16), prescribed({ reps: amountOf(15) })));
  expect(await s.figure(2, 15)).toBe('100% (6 of 6)');
  expect((await s.adherence(2, 15)).exercises[0]?.prescription.reps).toEqual(amountOf(10));
  expect((await s.slots(march(13)))[0]?.version.prescription.reps).toEqual(amountOf(10));
  expect((await s.slots(march(17)))[0]?.version.prescription.reps).toEqual(amountOf(15));
});

test('a round logged before an update that day keeps its version and its credit', async () => {
  const s = await programScenario('2026-03-03 12:00');
  const id = await s.add(scheduled(timesADay(2), { load: kilos(30) }));
  await s.log(id, [march(3)]);
  await s.write((tx) => updateExerciseFrom(tx, id, march(3), scheduled(onWeekdays(1), { load: kilos(40) })));
  s.clock.set('2026-03-04 09:00');
  expect(await s.figure(3, 3)).toBe('100% (1 of 1)');
  expect((await s.slots(march(3))).map(({ version }) => version.prescription.load)).toEqual([kilos(30)]);
});

test('rounds keep what they were done with through several updates on an exercise’s first day', async () => {
  const s = await programScenario('2026-03-02 12:00');
  const id = await s.add(scheduled(timesADay(3), { load: kilos(30) }));
  const update = (rounds: number, load: number) =>
    s.write((tx) =>
      updateExerciseFrom(tx, id, march(2), scheduled(timesADay(rounds), { load: kilos(load) })),
    );
  const loads = async () =>
    (await s.slots(march(2)))
      .toSorted((a, b) => a.round - b.round)
      .map(({ version }) => version.prescription.load);
  await s.log(id, [march(2)]);
  await update(3, 40);
  await s.log(id, [march(2)]);
  await update(3, 50);
  expect(await loads()).toEqual([30, 40, 50].map(kilos));
  await update(1, 60);
  s.clock.set('2026-03-03 09:00');
  expect(await loads()).toEqual([30, 40].map(kilos));
  expect(await s.figure(2, 2)).toBe('100% (2 of 2)');
});

test('a logged round follows the fix of a typo, but not the removal of the change', async () => {
  const s = await programScenario('2026-03-03 12:00');
  const id = await s.add(prescribed({ load: kilos(30) }));
  await s.write((tx) => updateExerciseFrom(tx, id, march(3), prescribed({ load: kilos(400) })));
  await s.log(id, [march(3)]);
  await s.write((tx) => correctExerciseVersion(tx, id, march(3), prescribed({ load: kilos(40) })));
  await s.write((tx) => removeExerciseVersion(tx, id, march(3)));
  expect((await s.slots(march(3)))[0]?.version.prescription.load).toEqual(kilos(40));
});

test('what was planned is reported only once it applies: never while archived', async () => {
  const s = await programScenario('2026-03-10 09:00', { endDate: march(29) });
  const id = await s.add(prescribed({ load: kilos(30) }), 'Leg press');
  await s.write(async (tx) => {
    await updateExerciseFrom(tx, id, march(16), prescribed({ load: kilos(40) }));
    await savePause(tx, {
      programId: s.programId,
      exerciseId: null,
      from: march(8),
      until: march(12),
      reason: null,
    });
    await archiveProgram(tx, s.programId);
  });
  const reported = async () => {
    const { exercises, range } = await s.adherence(3, 31);
    const { plan, prescription } = exercises[0]!;
    return [
      ...planChanges([plan], range, british).map(({ date, text }) => `${date.slice(8)} ${text}`),
      loadOverTime(plan, range).map(({ from }) => from),
      prescription.load,
    ];
  };
  s.clock.set('2026-03-20 09:00');
  expect(await reported()).toEqual(['08 Knee rehab paused', '10 Knee rehab archived', [march(3)], kilos(30)]);
  await s.write((tx) => restoreProgram(tx, s.programId));
  expect(await reported()).toEqual(
    expect.arrayContaining(['20 Leg press 30 to 40 kg', [march(3), march(20)], kilos(40)]),
  );
});

test('a change of reps keeps the rhythm of every other day', async () => {
  const s = await programScenario('2026-03-05 09:00');
  const id = await s.add(scheduled(everyNDays(2)));
  await s.write((tx) =>
    updateExerciseFrom(tx, id, march(5), scheduled(everyNDays(2), { reps: amountOf(12) })),
  );
  expect([(await s.slots(march(5))).length, (await s.slots(march(6))).length]).toEqual([0, 1]);
});

test('a new exercise is not owed for the past, and an ended one keeps its record', async () => {
  const s = await programScenario('2026-03-16 09:00');
  await s.log(await s.add(DAILY), marchDays(2, 15));
  await s.add(DAILY, 'Bridges', 16);
  expect(await s.figure(2, 15)).toBe('100% (14 of 14)');
  const clams = await s.add(DAILY, 'Clams');
  await s.log(clams, marchDays(2, 3));
  await s.write((tx) => endExerciseFrom(tx, clams, march(16)));
  expect(await s.figure(2, 15)).toBe('57% (16 of 28)');
  expect(await s.slots(march(16), clams)).toEqual([]);
});

test('archiving closes the schedule, and restoring opens a new period', async () => {
  const s = await programScenario('2026-03-16 09:00');
  await s.log(await s.add(DAILY), marchDays(2, 13));
  await s.write((tx) => archiveProgram(tx, s.programId));
  s.clock.set('2026-03-30 09:00');
  expect(await s.figure(2, 29)).toBe('86% (12 of 14)');
  await s.write((tx) => restoreProgram(tx, s.programId));
  s.clock.set('2026-03-31 09:00');
  expect(await s.figure(2, 31)).toBe('80% (12 of 15)');
  expect((await s.adherence(2, 31)).exercises[0]?.pausedDays).toBe(0);
});

test('a pause from a day already skipped removes that slot too', async () => {
  const s = await programScenario('2026-03-04 12:00');
  await s.log(await s.add(DAILY), [march(3)], { result: 'skipped' });
  await s.write((tx) =>
    savePause(tx, { programId: s.programId, exerciseId: null, from: march(3), until: null, reason: null }),
  );
  expect(await s.figure(3, 4)).toBe('— (0 of 0)');
});

test.each([2, 3])(
  'archiving on %i March keeps the rounds logged that day and drops the rest',
  async (day) => {
    const s = await programScenario(`${march(day)} 12:00`);
    await s.log(await s.add(scheduled(timesADay(3))), [march(day)]);
    await s.write((tx) => archiveProgram(tx, s.programId));
    s.clock.set('2026-03-05 09:00');
    expect(await s.figure(day, 5)).toBe('100% (1 of 1)');
  },
);

test('deleting a program takes its sessions, and Undo returns them', async () => {
  const s = await programScenario('2026-03-16 09:00');
  const id = await s.add(scheduled(timesADay(3)));
  await s.log(
    id,
    marchDays(2, 15).flatMap((date) => [date, date, date]),
  );
  expect(await s.store.read((db) => countLoggedSessions(db, [id]))).toBe(42);
  const { undo } = await s.store.write((tx) => deleteProgram(tx, s.programId));
  expect(await s.figure(2, 15)).toBe('— (0 of 0)');
  await undo();
  expect(await s.figure(2, 15)).toBe('100% (42 of 42)');
});

test('a corrected start date takes the first exercises with it', async () => {
  const s = await programScenario('2026-03-09 09:00');
  await s.add(DAILY);
  await s.add(DAILY, 'Bridges', 8);
  await s.write((tx) => saveProgram(tx, { id: s.programId, startDate: march(1) }));
  expect((await s.adherence(1, 8)).exercises.map(({ tally }) => tally.scheduled)).toEqual([8, 1]);
});

test('exercises are reordered, and share rounds across the day', async () => {
  const s = await programScenario('2026-03-02 09:00');
  const [a, b] = [await s.add(scheduled(timesADay(3)), 'A'), await s.add(scheduled(timesADay(2)), 'B')];
  await s.add(DAILY, 'C');
  await s.add(scheduled(MORNING_AND_EVENING), 'D');
  await s.write((tx) => swapExercises(tx, s.programId, a, b));
  const { rounds } = await s.day(march(2));
  expect(
    rounds.map(({ time, slots }) => `${time} ${slots.map(({ plan }) => plan.exercise.name).join('')}`),
  ).toEqual(['09:00 BACD', '14:00 A', '19:00 BAD']);
});

test('changes to the plan are listed in words, with the load over time', async () => {
  const s = await programScenario('2026-03-30 09:00');
  const press = await s.add(prescribed({ load: kilos(30) }), 'Leg press');
  const clams = await s.add(DAILY, 'Clams', 4);
  await s.write(async (tx) => {
    await updateExerciseFrom(tx, press, march(9), prescribed({ load: kilos(40) }));
    await updateExerciseFrom(tx, press, march(12), scheduled(onWeekdays(1, 4), { load: kilos(40) }));
    await endExerciseFrom(tx, clams, march(16));
    await savePause(tx, {
      programId: s.programId,
      exerciseId: null,
      from: march(20),
      until: march(22),
      reason: null,
    });
  });
  const range = { from: march(3), to: march(30) };
  const plans = await s.store.read((db) => readExercisePlans(db, range));
  expect(planChanges(plans, range, british).map(({ date, text }) => `${british.day(date)} ${text}`)).toEqual([
    '4 Mar Clams added',
    '9 Mar Leg press 30 to 40 kg',
    '12 Mar Leg press daily to Mon, Thu',
    '16 Mar Clams ended',
    '20 Mar Knee rehab paused',
    '23 Mar Knee rehab resumed',
  ]);
  expect(loadOverTime(plans[0]!, range)).toMatchObject([
    { from: march(3), load: kilos(30) },
    { from: march(9), load: kilos(40) },
  ]);
});

test('an hourly round gives way to the next, but not while it holds an exercise with no time', async () => {
  const s = await programScenario('2026-03-02 14:10');
  await s.add(scheduled(HOURLY), 'Ankle pumps');
  const offered = async (time: string | null) => currentRound((await s.day(march(2))).rounds, time)?.time;
  expect([await offered('14:10'), await offered('06:00'), await offered(null)]).toEqual([
    '14:00',
    '08:00',
    '08:00',
  ]);
  const bridges = await s.add(DAILY, 'Bridges');
  expect(await offered('14:10')).toBe('09:00');
  await s.log(bridges, [march(2)]);
  expect(await offered('14:10')).toBe('14:00');
});

test('extending a program that has ended is known to bring earlier days into the count', () => {
  const program = { name: 'Knee', startDate: march(2), trackFrom: null, endDate: march(8) } as ProgramFields;
  expect(pastDaysChanged(program, { ...program, endDate: null }, march(15))).toEqual({
    added: 6,
    removed: 0,
  });
  expect(pastDaysChanged(program, { ...program, endDate: null }, march(9))).toEqual({ added: 0, removed: 0 });
  expect(pastDaysChanged(program, { ...program, trackFrom: march(5) }, march(9))).toEqual({
    added: 0,
    removed: 3,
  });
});
