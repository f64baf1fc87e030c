import { deepEqual } from 'fast-equals';
import {
  doseId,
  isEditable,
  isLocked,
  isScheduled,
  regimenWhenTaken,
  scheduledDoses,
  takenAtOfDraft,
  usualAmount,
  type Dose,
  type DoseDraft,
  type DoseEntry,
  type DoseKey,
  type MedicationPlan,
  type ScheduledDose,
} from '@/core/medications';
import { earlierOf, laterOf, wallClockAt, type Instant } from '@/core/time';
import { Refusal } from '@/core/wording';
import { doseEntries, doseNotes } from '../schema';
import type { Db, Tx } from '../store';
import { readDoseEntries } from './entries';
import { readPlansSince, requirePlan } from './plans';

/** What one tap says. `takenOnTime` fills in an earlier day, where "now" would be the wrong time. */
export type QuickAnswer = 'taken' | 'takenOnTime' | 'skipped';

type Answer = Pick<DoseEntry, 'status' | 'takenAt' | 'recordedAt' | 'zone' | 'amount' | 'units' | 'reason'>;

function scheduledEntry({ id, medicationId, date, time, slotId }: ScheduledDose, answer: Answer): DoseEntry {
  return { id, medicationId, kind: 'scheduled', date, time, slotId, ...answer };
}

function unscheduledEntry(
  tx: Tx,
  plan: MedicationPlan,
  old: DoseEntry | null,
  taken: Pick<Answer, 'amount' | 'units'> & { takenAt: Instant },
): DoseEntry {
  const kind =
    old?.kind ?? (regimenWhenTaken(plan, taken.takenAt, tx.moment).asNeeded ? 'asNeeded' : 'extra');
  // The date stays the one that was lived, unless the time itself is corrected.
  const here = { ...wallClockAt(taken.takenAt, tx.moment.zone), zone: tx.moment.zone };
  const { date, time, zone } = old?.takenAt === taken.takenAt ? old : here;
  const dose = {
    id: old?.id ?? tx.newId(),
    medicationId: plan.medication.id,
    kind,
    date,
    time,
    slotId: null,
  };
  return {
    ...dose,
    ...taken,
    zone,
    status: 'taken',
    recordedAt: old?.recordedAt ?? tx.moment.now,
    reason: null,
  };
}

async function readDosesNamed(db: Db, keys: readonly DoseKey[]): Promise<ScheduledDose[]> {
  if (keys.length === 0) return [];
  const dates = keys.map(({ date }) => date);
  const range = { from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  const ids = new Set(keys.map(doseId));
  const [plans, entries] = await Promise.all([readPlansSince(db, range.from), readDoseEntries(db, range)]);
  return scheduledDoses(plans, entries, range, db.moment).filter(({ id }) => ids.has(id));
}

/**
 * Answers those of the named doses that exist, have no answer and are not locked, and gives them. It never
 * overwrites, so a notification pressed twice, or after the dose was skipped in the app, changes nothing.
 */
export async function confirmDoses(
  tx: Tx,
  keys: readonly DoseKey[],
  answer: QuickAnswer = 'taken',
): Promise<ScheduledDose[]> {
  const { now, zone } = tx.moment;
  const open = (await readDosesNamed(tx, keys)).filter(
    ({ entry, dueAt }) => !entry && isEditable(dueAt, now),
  );
  const entries = open.map((dose) =>
    scheduledEntry(dose, {
      status: answer === 'skipped' ? 'skipped' : 'taken',
      takenAt: { taken: now, takenOnTime: Math.min(dose.dueAt, now), skipped: null }[answer],
      recordedAt: now,
      zone,
      amount: dose.amount,
      units: dose.units,
      reason: null,
    }),
  );
  await tx.putAll(doseEntries, entries);
  return open;
}

/** Logs the usual amount, now, and gives the entry's id. */
export async function logAsNeededDose(tx: Tx, medicationId: string): Promise<string> {
  const plan = await requirePlan(tx, medicationId);
  const taken = { ...usualAmount(plan, tx.moment), takenAt: tx.moment.now };
  const entry = unscheduledEntry(tx, plan, null, taken);
  await tx.put(doseEntries, entry);
  return entry.id;
}

function entryOfDraft(tx: Tx, dose: Dose, draft: DoseDraft): DoseEntry | null {
  const { status, amount, units } = draft;
  if (status === null) return null;
  const takenAt = takenAtOfDraft(draft, dose.entry, tx.moment);
  if (!isScheduled(dose)) return unscheduledEntry(tx, dose.plan, dose.entry, { takenAt, amount, units });
  const recordedAt = dose.entry?.status === status ? dose.entry.recordedAt : tx.moment.now;
  const outcome = status === 'taken' ? { takenAt, reason: null } : { takenAt: null, reason: draft.reason };
  const zone = dose.entry?.takenAt === outcome.takenAt ? dose.entry.zone : tx.moment.zone;
  return scheduledEntry(dose, { status, amount, units, recordedAt, zone, ...outcome });
}

/** Saves the dose editor. A draft with no status takes the answer away. */
export async function saveDose(tx: Tx, dose: Dose, draft: DoseDraft): Promise<void> {
  const entry = entryOfDraft(tx, dose, draft);
  // An answer left alone is not written, so adding a note can't undo a notification's "Taken".
  const isChanged = !deepEqual(entry, dose.entry);
  if (isChanged && isLocked(dose, tx.moment.now)) {
    throw new Refusal('This dose is more than 7 days old, so only its note can change.');
  }
  if (isChanged && entry) await tx.put(doseEntries, entry);
  else if (isChanged && dose.entry) await tx.remove(doseEntries, dose.entry.id);

  const noted = isScheduled(dose) ? dose : entry;
  const id = noted?.id ?? dose.entry?.id;
  if (noted && draft.note) {
    await tx.put(doseNotes, {
      id: noted.id,
      medicationId: noted.medicationId,
      date: noted.date,
      text: draft.note,
    });
  } else if (id) await tx.remove(doseNotes, id);
}
