import type { Adherence } from '@/core/adherence';
import { doseAdherence } from '@/core/medications';
import { lastDays } from '@/core/time';
import { readExerciseAdherence } from './exercises';
import { readDoseTally, readPlansSince } from './medications';
import type { Db } from './store';

export async function readWeekOfExercises(db: Db): Promise<Adherence> {
  const { today } = db.moment;
  return (await readExerciseAdherence(db, lastDays(7, today), today)).total;
}

export async function readWeekOfDoses(db: Db): Promise<Adherence> {
  const range = lastDays(7, db.moment.today);
  return doseAdherence((await readDoseTally(db, range, await readPlansSince(db, range.from))).total);
}
