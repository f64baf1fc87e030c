import * as v from 'valibot';
import { NOTE_LIMIT, optionalText } from '../fields';
import {
  instantAt,
  LocalDateSchema,
  wallClockAt,
  WallTimeSchema,
  type Instant,
  type LocalDate,
  type Moment,
} from '../time';
import { isEditable, type ScheduledDose } from './doses';
import { DoseEntrySchema, type DoseEntry, type MedicationPlan } from './model';
import { regimenWhenTaken } from './plan';
import { isOpen } from './today';
import { singleDose } from './wording';

/** An as-needed or extra dose. It has no entry until it is first saved. */
interface UnscheduledDose {
  plan: MedicationPlan;
  entry: DoseEntry | null;
}

export type Dose = ScheduledDose | UnscheduledDose;

export function isScheduled(dose: Dose): dose is ScheduledDose {
  return 'dueAt' in dose;
}

export function isLocked(dose: Dose, now: Instant): boolean {
  return !isEditable(isScheduled(dose) ? dose.dueAt : (dose.entry?.takenAt ?? now), now);
}

const { status, reason, amount, units } = DoseEntrySchema.entries;
const DraftSchema = v.object({
  status: v.nullable(status),
  takenOn: LocalDateSchema,
  takenTime: WallTimeSchema,
  amount,
  units,
  reason,
  note: optionalText(NOTE_LIMIT),
});
export type DoseDraft = v.InferOutput<typeof DraftSchema>;

/** The amount of an as-needed dose, or of a scheduled one if all of them are alike. */
export function usualAmount(
  plan: MedicationPlan,
  moment: Moment,
  takenAt = moment.now,
): Pick<DoseEntry, 'amount' | 'units'> {
  const regimen = regimenWhenTaken(plan, takenAt, moment);
  return { amount: singleDose(regimen), units: (regimen.asNeeded ? regimen : regimen.slots[0])?.units ?? 1 };
}

function likelyTakenAt(dose: Dose, moment: Moment, day: LocalDate): Instant {
  if (isScheduled(dose)) return isOpen(dose, moment) ? moment.now : Math.min(dose.dueAt, moment.now);
  return day < moment.today ? instantAt(day, moment.time, moment.zone) : moment.now;
}

/** `day` is the one that a new as-needed or extra dose is for. */
export function doseDraftOf(dose: Dose, note: string | null, moment: Moment, day = moment.today): DoseDraft {
  const { entry } = dose;
  const likelyTime = likelyTakenAt(dose, moment, day);
  const { date, time } = wallClockAt(entry?.takenAt ?? likelyTime, moment.zone);
  const planned = entry ?? (isScheduled(dose) ? dose : usualAmount(dose.plan, moment, likelyTime));
  return {
    status: entry?.status ?? (isScheduled(dose) ? null : 'taken'),
    takenOn: date,
    takenTime: time,
    amount: planned.amount,
    units: planned.units,
    reason: entry?.reason ?? null,
    note,
  };
}

/** A time left alone keeps its exact instant, which matters in the hour that the clocks repeat. */
export function takenAtOfDraft(draft: DoseDraft, entry: DoseEntry | null, moment: Moment): Instant {
  const shows = (instant: Instant): boolean => {
    const { date, time } = wallClockAt(instant, moment.zone);
    return date === draft.takenOn && time === draft.takenTime;
  };
  const known = [entry?.takenAt ?? moment.now, moment.now].find(shows);
  return known ?? instantAt(draft.takenOn, draft.takenTime, moment.zone);
}

function takenTimeProblem(draft: DoseDraft, dose: Dose, moment: Moment): string | null {
  if (draft.status !== 'taken' || isLocked(dose, moment.now)) return null;
  const takenAt = takenAtOfDraft(draft, dose.entry, moment);
  if (takenAt === dose.entry?.takenAt) return null;
  if (takenAt > moment.now) return 'This time has not come yet.';
  return isEditable(takenAt, moment.now) ? null : 'Doses can be logged for the last 7 days only.';
}

export function doseDraftSchema(dose: Dose, moment: Moment): v.GenericSchema<DoseDraft> {
  return v.pipe(
    DraftSchema,
    v.forward(
      v.rawCheck(({ dataset, addIssue }) => {
        if (!dataset.typed || !v.is(LocalDateSchema, dataset.value.takenOn)) return;
        if (!v.is(WallTimeSchema, dataset.value.takenTime)) return;
        const message = takenTimeProblem(dataset.value, dose, moment);
        if (message) addIssue({ message });
      }),
      ['takenTime'],
    ),
  );
}
