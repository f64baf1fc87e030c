import { instantAt, wallClockAt } from '@/core/time';

// What the person was told to take, as a plain list of doses. It shares no schedule logic with the app.

export interface Medicine {
  id: string;
  homeZone: string | null;
  remindersOn: boolean;
  isStopped: boolean;
  /** On the medicine's own clock, as "2026-03-02 08:00". */
  pauses: { from: string; until: string }[];
  doses: ListedDose[];
}

export interface ListedDose {
  medicine: Medicine;
  date: string;
  slotId: string;
  time: string;
  /** The medicine and amount as an alert should print them. Each time of day has its own amount. */
  label: string;
  /** The evening dose that is the same night's, after a move past midnight. */
  sameNightAs?: ListedDose;
  isAnswered: boolean;
  hasRung: boolean;
  timesRepeated: number;
  timesSnoozed: number;
}

const TWELVE_HOURS = 12 * 3_600_000;

export const dueAt = (dose: ListedDose, zone: string) =>
  instantAt(dose.date, dose.time, dose.medicine.homeZone ?? zone);

export function ownClockAt(medicine: Pick<Medicine, 'homeZone'>, instant: number, zone: string) {
  const { date, time } = wallClockAt(instant, medicine.homeZone ?? zone);
  return `${date} ${time}`;
}

const isPausedAt = ({ pauses }: Medicine, ownClock: string) =>
  pauses.some(({ from, until }) => from <= ownClock && ownClock < until);

/** Whether the person wants to hear of this dose, answered or not. */
export function isWanted(dose: ListedDose) {
  const { medicine, sameNightAs } = dose;
  const isPaused = ({ date, time }: ListedDose) => isPausedAt(medicine, `${date} ${time}`);
  return (
    medicine.remindersOn && !medicine.isStopped && !isPaused(dose) && (!sameNightAs || isPaused(sameNightAs))
  );
}

export function isDue(dose: ListedDose, instant: number, zone: string) {
  const waited = instant - dueAt(dose, zone);
  if (dose.isAnswered || !isWanted(dose) || waited < 0 || waited >= TWELVE_HOURS) return false;
  return waited === 0 || !isPausedAt(dose.medicine, ownClockAt(dose.medicine, instant, zone));
}
