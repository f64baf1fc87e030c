import { countsText, percentText } from '@/core/adherence';
import { AS_PRESCRIBED, isOpen, type Prescription, type Program, type SessionAnswer } from '@/core/exercises';
import { eachDate, momentOf } from '@/core/time';
import {
  addExerciseFrom,
  logExtra,
  logSlot,
  readExerciseAdherence,
  readExerciseDay,
  saveProgram,
} from '@/data/exercises';
import type { Tx } from '@/data/store';
import { testServices } from './services';

/** March 2026, whose 2nd is a Monday. */
export const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
export const marchDays = (from: number, to: number) => eachDate({ from: march(from), to: march(to) });

/** A program that starts on Monday 2 March, on a real database. */
export async function programScenario(now: string, fields: Partial<Program> = {}) {
  const { store, clock } = await testServices(now);
  const write = async <Value>(work: (tx: Tx) => Promise<Value>) => (await store.write(work)).value;
  const programId = await write((tx) =>
    saveProgram(tx, { name: 'Knee rehab', startDate: march(2), ...fields }),
  );
  const day = (date: string) => store.read((db) => readExerciseDay(db, date));
  const slots = async (date: string, id?: string) =>
    (await day(date)).rounds
      .flatMap((round) => round.slots)
      .filter((slot) => !id || slot.plan.exercise.id === id);
  const adherence = (from: number, to: number) =>
    store.read((db) =>
      readExerciseAdherence(db, { from: march(from), to: march(to) }, momentOf(clock).today),
    );

  return {
    store,
    clock,
    write,
    programId,
    day,
    slots,
    adherence,
    /** "83% (2.5 of 3)" */
    async figure(from: number, to: number) {
      const { total } = await adherence(from, to);
      return `${percentText(total)} (${countsText(total)})`;
    },
    add: (prescription: Prescription, name = 'Heel slides', from = 2) =>
      write((tx) => addExerciseFrom(tx, programId, { name, videoLink: null, prescription }, march(from))),
    /** Answers the next open round of each day, or logs an extra where there is none, as the session log does. */
    async log(id: string, dates: string[], answer: Partial<SessionAnswer> = {}) {
      for (const date of dates) {
        const slot = (await slots(date, id)).find(isOpen);
        const { plan } = (await day(date)).prescribed.find((each) => each.plan.exercise.id === id)!;
        const whole = { ...AS_PRESCRIBED, ...answer };
        await write((tx) => (slot ? logSlot(tx, slot, whole) : logExtra(tx, plan, date, whole)));
      }
    },
  };
}
