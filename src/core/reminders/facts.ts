import type { ExercisePlan, SessionEntry } from '../exercises';
import type { DoseEntry, MedicationPlan, Supply } from '../medications';
import {
  addDays,
  type DateRange,
  type Formats,
  type Instant,
  type LocalDate,
  type Moment,
  type Zone,
} from '../time';
import type { Snooze } from './alert';
import type { ReminderPreferences } from './preferences';

const DOSE_DAYS_AHEAD = 35;
export const ROUTINE_DAYS_AHEAD = 7;
/** A dose pinned to a distant zone can still be due two local dates later. */
const DOSE_DAYS_BACK = 2;

export interface RemindedAppointment {
  id: string;
  title: string;
  place: string | null;
  at: Instant;
  zone: Zone;
  reminderMin: number;
}

/** Everything stored that decides what rings. Answers need only cover `reminderDates`. */
export interface ReminderFacts {
  medications: readonly MedicationPlan[];
  doseEntries: readonly DoseEntry[];
  supplies: readonly Supply[];
  exercises: readonly ExercisePlan[];
  sessionEntries: readonly SessionEntry[];
  checkInDates: readonly LocalDate[];
  appointments: readonly RemindedAppointment[];
  snoozes: readonly Snooze[];
  preferences: ReminderPreferences;
}

export interface PlanningInput extends ReminderFacts {
  moment: Moment;
  formats: Formats;
}

/** Routine alerts look one day further than they are queued, to learn whether more would follow. */
export function reminderDates(today: LocalDate): Record<'doses' | 'routine', DateRange> {
  return {
    doses: { from: addDays(today, -DOSE_DAYS_BACK), to: addDays(today, DOSE_DAYS_AHEAD) },
    routine: { from: today, to: addDays(today, ROUTINE_DAYS_AHEAD + 1) },
  };
}
