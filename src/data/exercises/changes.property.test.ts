import * as fc from 'fast-check';
import { everyNDays, HOURLY, onWeekdays, scheduled, timesADay, timesAWeek } from '@test/exercises';
import { march, programScenario } from '@test/programs';
import { emptyDaysFor, isOpen, SESSION_RESULTS } from '@/core/exercises';
import { addDays, WEEKDAYS } from '@/core/time';
import {
  archiveProgram,
  endExerciseFrom,
  moveSlot,
  readProgram,
  restoreProgram,
  savePause,
  saveProgram,
  updateExerciseFrom,
} from '.';

test('no edit effective from a day changes adherence before that day', async () => {
  const day = fc.integer({ min: 2, max: 24 });
  const prescription = fc
    .tuple(
      fc.oneof(
        fc.subarray([...WEEKDAYS], { minLength: 1 }).map((days) => onWeekdays(...days)),
        fc.integer({ min: 1, max: 5 }).map((times) => timesAWeek(times)),
        fc.integer({ min: 2, max: 4 }).map(everyNDays),
        fc.constantFrom({ days: { kind: 'asNeeded', maxPerDay: null } } as const, { reminderOnly: true }),
      ),
      fc.constantFrom(timesADay(1), timesADay(2), HOURLY),
    )
    .map(([days, rounds]) => scheduled({ ...days, ...rounds }));
  const kind = fc.constantFrom('update', 'add', 'end', 'pause', 'archive', 'restore', 'end program');
  const edits = fc.array(fc.record({ kind, from: day, prescription }), { minLength: 1, maxLength: 4 });
  const logs = fc.array(
    fc.tuple(day, fc.constantFrom(...SESSION_RESULTS), fc.option(fc.nat(), { freq: 2 })),
    { minLength: 6, maxLength: 14 },
  );

  const property = fc.asyncProperty(prescription, logs, edits, async (first, logs, edits) => {
    const s = await programScenario('2026-03-31 09:00');
    const id = await s.add(first);
    for (const [logged, result, move] of logs) {
      const slot = (await s.slots(march(logged))).find(isOpen);
      const free = slot ? emptyDaysFor(slot, (await s.day(march(logged))).entries, 1) : [];
      const date = (move !== null && free[move % free.length]) || march(logged);
      if (slot && date !== march(logged)) await s.write((tx) => moveSlot(tx, slot, date, 1));
      await s.log(id, [date], { result });
    }

    const { programId } = s;
    for (const { kind, from, prescription } of [...edits].sort((a, b) => a.from - b.from)) {
      const date = march(from);
      const before = (await s.adherence(1, from - 1)).days;
      s.clock.set(`${date} 09:00`);
      if (kind === 'add') await s.add(prescription, 'Another', from);
      await s.write(async (tx) => {
        const { program, plans } = (await readProgram(tx, programId))!;
        if (kind === 'update') await updateExerciseFrom(tx, id, date, prescription);
        if (kind === 'end' && !plans[0]?.exercise.until) await endExerciseFrom(tx, id, date);
        if (kind === 'pause')
          await savePause(tx, {
            programId,
            exerciseId: id,
            from: date,
            until: addDays(date, 3),
            reason: null,
          });
        if (kind === 'archive') await archiveProgram(tx, programId);
        if (kind === 'restore') await restoreProgram(tx, programId);
        if (kind === 'end program' && from > 2 && !program.endDate)
          await saveProgram(tx, { id: programId, endDate: addDays(date, -1) });
      });
      s.clock.set('2026-03-31 09:00');
      expect((await s.adherence(1, from - 1)).days).toEqual(before);
      // However the range is cut, a day has the same figure.
      expect((await s.adherence(1, 31)).days.slice(0, from - 1)).toEqual(before);
      expect((await s.adherence(from, from)).total).toEqual((await s.adherence(1, 31)).days[from - 1]);
    }
  });
  await fc.assert(property, { seed: 20260302, numRuns: 30 });
});
