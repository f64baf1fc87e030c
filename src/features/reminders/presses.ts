import { doseId } from '@/core/medications';
import { dosesRungFor, SNOOZE_MINUTES, type Alert, type AlertPress } from '@/core/reminders';
import { causeOf } from '@/core/wording';
import { claimPress, snoozeAlertDoses, takeAlertDoses } from '@/data/reminders';
import type { Reconciler, ReconcilerParts } from './reconciler';

/** What to show for a press that brought the app to the front. Nothing here names a medicine: the lock may be showing. */
export interface PressOutcome {
  alert: Alert | null;
  toast?: { message: string; undo?(): Promise<void> };
  problem?: string;
}

export const FAILURE_TITLE = 'Open the app to check your doses';
const NOT_TAKEN = 'Nothing was changed: this reminder is out of date. Today shows what has been logged.';
const NOT_SNOOZED = `Not snoozed: this dose will not be due in ${SNOOZE_MINUTES} minutes. Today shows what has been logged.`;

function isSnoozed(press: AlertPress, reconciler: Reconciler, { clock }: ReconcilerParts): boolean {
  const ids = dosesRungFor(press, clock.zone()).map(doseId);
  return (reconciler.status()?.alerts ?? []).some(
    (alert) => alert.kind === 'snooze' && alert.doses.some((dose) => ids.includes(doseId(dose))),
  );
}

/** Null for a press that was handled before. */
async function applyPress(
  press: AlertPress,
  reconciler: Reconciler,
  parts: ReconcilerParts,
): Promise<PressOutcome | null> {
  const { alert, action } = press;
  const { value: taken, undo } = await parts.store.write(async (tx) => {
    if (!(await claimPress(tx, press))) return null;
    if (action === 'snooze') await snoozeAlertDoses(tx, press);
    return action === 'taken' ? takeAlertDoses(tx, press) : [];
  });
  // Also after a repeat: a background task must not end while the first report is still queuing alerts.
  await reconciler.refresh();
  if (!taken) return null;

  if (action === 'open') return { alert };
  if (action === 'snooze') {
    const toast = { message: `Snoozed for ${SNOOZE_MINUTES} minutes` };
    return isSnoozed(press, reconciler, parts) ? { alert, toast } : { alert, problem: NOT_SNOOZED };
  }
  if (!taken[0]) return { alert, problem: NOT_TAKEN };
  const doses = `${parts.formats().time(taken[0].local.time)} ${taken.length === 1 ? 'dose' : 'doses'}`;
  return { alert, toast: { message: `${doses} marked as taken`, undo } };
}

/** Saves a press, once however often it is reported, and gives what the app should show, if it came to the front. */
export async function handlePress(
  press: AlertPress,
  reconciler: Reconciler,
  parts: ReconcilerParts,
): Promise<PressOutcome | null> {
  const outcome = await applyPress(press, reconciler, parts).catch((error: unknown): PressOutcome => ({
    alert: press.alert,
    problem: `Not saved. ${causeOf(error)}`,
  }));
  if (!outcome) return null;
  // Android leaves a notification showing after one of its buttons is pressed.
  await parts.center.dismiss(press.id);
  if (press.action === 'open' || parts.center.buttonsOpenApp) return outcome;
  if (outcome.problem) await reconciler.sendMessage(FAILURE_TITLE, outcome.problem);
  return null;
}
