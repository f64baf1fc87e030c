import {
  doseId,
  type AnsweredDays,
  type DoseEntry,
  type Interruption,
  type Medication,
  type MedicationPlan,
  type Regimen,
  type Repeat,
} from '@/core/medications';
import { dayNumber } from '@/core/time';
import { at, LONDON } from './time';

/** A scheduled regimen whose slots are numbered from 1 in the order given. */
export const regimenAt = (times: string[], dose = '250 mg', repeat: Repeat = { kind: 'daily' }): Regimen => ({
  asNeeded: false,
  repeat,
  slots: times.map((time, index) => ({ id: String(index + 1), time, dose, units: 1 })),
});

interface PlanOptions extends Partial<Medication> {
  /** Later versions, by the time they start. */
  changes?: Record<string, Regimen>;
  interruptions?: Pick<Interruption, 'kind' | 'startsAt' | 'endsAt'>[];
}

export function planOf(
  regimen: Regimen,
  { changes = {}, interruptions = [], ...fields }: PlanOptions = {},
): MedicationPlan {
  const medication: Medication = {
    id: 'naproxen',
    name: 'Naproxen',
    instructions: null,
    startDate: '2026-03-02',
    endDate: null,
    trackFrom: null,
    remindersOn: true,
    homeZone: null,
    hidden: false,
    ...fields,
  };
  const medicationId = medication.id;
  const version = (startsAt: string, of: Regimen) => ({ id: startsAt, medicationId, startsAt, regimen: of });
  return {
    medication,
    versions: [
      version(`${medication.startDate} 00:00`, regimen),
      ...Object.entries(changes).map(([startsAt, later]) => version(startsAt, later)),
    ],
    interruptions: interruptions.map((gap, index) => ({ id: String(index), medicationId, ...gap })),
  };
}

/** The dose due at `written`, taken on time. */
export function entryOf(written: string, fields: Partial<DoseEntry> = {}): DoseEntry {
  const { medicationId = 'naproxen', slotId = '1' } = fields;
  const date = written.slice(0, 10);
  return {
    id: doseId({ medicationId, date, slotId: slotId ?? written }),
    medicationId,
    kind: 'scheduled',
    date,
    time: written.slice(11),
    slotId,
    status: 'taken',
    takenAt: at(written),
    recordedAt: at(written),
    zone: LONDON,
    amount: '250 mg',
    units: 1,
    reason: null,
    ...fields,
  };
}

export const answeredDaysOf = (entries: DoseEntry[]): AnsweredDays[] =>
  entries.map((entry) => ({ ...entry, days: [dayNumber(entry.date)] }));
