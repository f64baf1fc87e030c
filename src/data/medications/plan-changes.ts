import {
  currentInterruption,
  currentInterruptions,
  gapSinceEnd,
  planOfDraft,
  planTime,
  planTimeAt,
  type Interruption,
  type Medication,
  type MedicationDraft,
  type MedicationEdit,
  type PauseDraft,
} from '@/core/medications';
import { medicationInterruptions, medications, medicationVersions } from '../schema';
import type { Tx } from '../store';
import { requirePlan } from './plans';

const DETAILS = ['name', 'instructions', 'startDate', 'endDate', 'remindersOn', 'homeZone'] as const;

/** The stored values of the details that the form left alone. */
function untouchedDetails(
  draft: MedicationDraft,
  opened: Medication,
  stored: Medication,
): Partial<MedicationDraft> {
  return Object.fromEntries(
    DETAILS.filter((field) => draft[field] === opened[field]).map((field) => [field, stored[field]]),
  );
}

/** Saves the form and gives the medication's id. */
export async function saveMedication(
  tx: Tx,
  draft: MedicationDraft,
  edit: MedicationEdit | null,
): Promise<string> {
  const id = edit?.plan.medication.id ?? tx.newId();
  // Another device may have changed the plan since the form was opened.
  const fresh = edit && { ...edit, plan: await requirePlan(tx, id) };
  const entered = fresh
    ? { ...draft, ...untouchedDetails(draft, edit.plan.medication, fresh.plan.medication) }
    : draft;
  const { medication, versions, interruptions } = planOfDraft(id, entered, fresh, tx.moment);
  const oldVersions = fresh?.plan.versions ?? [];

  await tx.put(medications, medication);
  await tx.putAll(
    medicationVersions,
    versions.filter((version) => !oldVersions.some((old) => old === version)),
  );
  await tx.removeAll(
    medicationVersions,
    oldVersions.filter((old) => !versions.some((version) => version.id === old.id)).map((old) => old.id),
  );
  await tx.putAll(medicationInterruptions, interruptions);
  return id;
}

export function removeStep(tx: Tx, versionId: string): Promise<void> {
  return tx.remove(medicationVersions, versionId);
}

/** Ids come from the start, so that the same stop made twice is one stop, and one restart ends it. */
function interrupt(tx: Tx, interruption: Omit<Interruption, 'id'>): Promise<void> {
  const { medicationId, kind, startsAt } = interruption;
  return tx.put(medicationInterruptions, { id: `${medicationId}:${kind}:${startsAt}`, ...interruption });
}

/** A pause from today starts now, so that this morning's doses still count. */
export async function pauseMedication(
  tx: Tx,
  medicationId: string,
  { from, resumeOn }: PauseDraft,
): Promise<void> {
  const now = planTimeAt((await requirePlan(tx, medicationId)).medication, tx.moment);
  const startsAt = from === tx.moment.today ? now : planTime(from);
  await interrupt(tx, { medicationId, kind: 'pause', startsAt, endsAt: resumeOn && planTime(resumeOn) });
}

export function cancelPause(tx: Tx, pauseId: string): Promise<void> {
  return tx.remove(medicationInterruptions, pauseId);
}

export async function stopMedication(tx: Tx, medicationId: string): Promise<void> {
  const plan = await requirePlan(tx, medicationId);
  if (currentInterruption(plan, tx.moment)?.kind === 'stop') return;
  const startsAt = planTimeAt(plan.medication, tx.moment);
  await interrupt(tx, { medicationId, kind: 'stop', startsAt, endsAt: null });
}

/** Ends a pause, a stop or a finished course now. Doses in between stay uncounted. */
export async function resumeMedication(tx: Tx, medicationId: string): Promise<void> {
  const plan = await requirePlan(tx, medicationId);
  const now = planTimeAt(plan.medication, tx.moment);
  await tx.putAll(
    medicationInterruptions,
    currentInterruptions(plan, tx.moment).map(({ id }) => ({ id, endsAt: now })),
  );
  const gap = gapSinceEnd(plan.medication, tx.moment);
  await tx.putAll(medicationInterruptions, gap);
  if (gap.length > 0) await tx.put(medications, { id: medicationId, endDate: null });
}

/** With its history kept, a medication is stopped and hidden; its past doses stay in Trends and reports. */
export async function deleteMedication(tx: Tx, id: string, history: 'keep' | 'delete'): Promise<void> {
  if (history === 'delete') return tx.remove(medications, id);
  await stopMedication(tx, id);
  await tx.put(medications, { id, hidden: true });
}
