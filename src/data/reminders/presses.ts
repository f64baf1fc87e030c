import { doseId, type DoseKey, type ScheduledDose } from '@/core/medications';
import { dosesRungFor, SNOOZE_MS, type AlertPress } from '@/core/reminders';
import { DAY_MS } from '@/core/time';
import { confirmDoses } from '../medications';
import type { Tx } from '../store';
import { handledPresses, snoozes } from './settings';

const PRESSES_REMEMBERED = 50;

/** Notes a press, and gives false if it was noted before. Android reports one press twice, maybe hours apart. */
export async function claimPress(tx: Tx, { id, deliveredAt, action }: AlertPress): Promise<boolean> {
  const key = `${id} ${deliveredAt} ${action}`;
  const handled = await handledPresses.read(tx);
  if (handled.includes(key)) return false;
  await handledPresses.write(tx, [...handled, key].slice(-PRESSES_REMEMBERED));
  return true;
}

/** Gives the doses that it marked: those that the alert rang for and that had no answer. */
export function takeAlertDoses(tx: Tx, press: AlertPress): Promise<ScheduledDose[]> {
  return confirmDoses(tx, dosesRungFor(press, tx.moment.zone));
}

/** A dose has one snooze at a time. Its due time stays as it was. */
export async function snoozeAlertDoses(tx: Tx, press: AlertPress): Promise<void> {
  const { now, zone } = tx.moment;
  const doses = dosesRungFor(press, zone);
  const isOther = (key: DoseKey): boolean => !doses.some((dose) => doseId(dose) === doseId(key));
  const others = (await snoozes.read(tx))
    .filter(({ at }) => at > now - DAY_MS)
    .map((snooze) => ({ ...snooze, doses: snooze.doses.filter(isOther) }));
  const all = [...others, { at: now + SNOOZE_MS, doses }];
  await snoozes.write(
    tx,
    all.filter((snooze) => snooze.doses.length > 0),
  );
}
