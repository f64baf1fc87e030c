import * as v from 'valibot';
import { IdSchema, NOTE_LIMIT, optionalText, requiredText } from '../fields';
import { InstantSchema, LocalDateSchema, WallTimeSchema, WeekdaySchema, ZoneSchema } from '../time';
import { PlanTimeSchema } from './plan-time';

export const MOST_TIMES_A_DAY = 24;
export const LONGEST_INTERVAL_DAYS = 366;
const DOSE_LIMIT = 60;
const INSTRUCTIONS_LIMIT = 200;
const MOST_UNITS = 100_000;
const UNITS_RULE = 'Enter a number from 0 to 100,000.';
const WARNING_RULE = 'Enter a whole number of days from 0 to 90.';

export const MedicationSchema = v.object({
  id: IdSchema,
  name: requiredText('Enter the name of the medicine.'),
  instructions: optionalText(INSTRUCTIONS_LIMIT),
  startDate: LocalDateSchema,
  endDate: v.nullable(LocalDateSchema),
  /** Doses before this are not counted and never due: a ward may have given them. */
  trackFrom: v.nullable(PlanTimeSchema),
  remindersOn: v.boolean(),
  /** When set, dose times stay on this zone's clock wherever the person is. */
  homeZone: v.nullable(ZoneSchema),
  /** Deleted, with its history kept for reports. */
  hidden: v.boolean(),
});
export type Medication = v.InferOutput<typeof MedicationSchema>;

/** A dose is the person's own words ("250 mg", "2 tablets"); the app never calculates with it. */
export const DoseTextSchema = optionalText(DOSE_LIMIT);
/** How much of the supply one dose uses. */
export const UnitsSchema = v.pipe(
  v.number(UNITS_RULE),
  v.minValue(0, UNITS_RULE),
  v.maxValue(MOST_UNITS, UNITS_RULE),
);

const RepeatSchema = v.variant('kind', [
  v.object({ kind: v.literal('daily') }),
  v.object({
    kind: v.literal('weekdays'),
    weekdays: v.pipe(v.array(WeekdaySchema), v.nonEmpty('Choose at least one day.')),
  }),
  v.object({
    kind: v.literal('interval'),
    everyDays: v.pipe(v.number(), v.integer(), v.minValue(2), v.maxValue(LONGEST_INTERVAL_DAYS)),
    /** A dose day from which the others are counted. */
    anchor: LocalDateSchema,
  }),
]);
export type Repeat = v.InferOutput<typeof RepeatSchema>;

/** One time of day. Its id outlives a change of time, so an answered dose is never offered again. */
const SlotSchema = v.object({ id: IdSchema, time: WallTimeSchema, dose: DoseTextSchema, units: UnitsSchema });
export type Slot = v.InferOutput<typeof SlotSchema>;

const RegimenSchema = v.variant('asNeeded', [
  v.object({ asNeeded: v.literal(true), dose: DoseTextSchema, units: UnitsSchema }),
  v.object({
    asNeeded: v.literal(false),
    repeat: RepeatSchema,
    slots: v.pipe(
      v.array(SlotSchema),
      v.nonEmpty(),
      v.maxLength(MOST_TIMES_A_DAY),
      v.check((slots) => new Set(slots.map((slot) => slot.id)).size === slots.length),
    ),
  }),
]);
export type Regimen = v.InferOutput<typeof RegimenSchema>;

/** A version ends where the next begins. The earliest also covers any days before it. */
export const MedicationVersionSchema = v.object({
  id: IdSchema,
  medicationId: IdSchema,
  startsAt: PlanTimeSchema,
  regimen: RegimenSchema,
});
export type MedicationVersion = v.InferOutput<typeof MedicationVersionSchema>;

/** A pause or a stop: no dose falls at or after `startsAt` and before `endsAt`. */
export const InterruptionSchema = v.object({
  id: IdSchema,
  medicationId: IdSchema,
  kind: v.picklist(['pause', 'stop']),
  startsAt: PlanTimeSchema,
  endsAt: v.nullable(PlanTimeSchema),
});
export type Interruption = v.InferOutput<typeof InterruptionSchema>;

export const DOSE_SKIP_REASONS = ['notNeeded', 'sideEffects', 'toldTo', 'ranOut', 'forgot', 'other'] as const;
export type DoseSkipReason = (typeof DOSE_SKIP_REASONS)[number];

/** What a person said about a dose. "Missed" is never stored. */
export const DoseEntrySchema = v.object({
  id: IdSchema,
  medicationId: IdSchema,
  kind: v.picklist(['scheduled', 'asNeeded', 'extra']),
  /** The slot's date and time when it was answered, or when an unscheduled dose was taken. */
  date: LocalDateSchema,
  time: WallTimeSchema,
  slotId: v.nullable(IdSchema),
  status: v.picklist(['taken', 'skipped']),
  takenAt: v.nullable(InstantSchema),
  recordedAt: InstantSchema,
  /** Where the person was, so that the time reads the same after they travel. */
  zone: ZoneSchema,
  amount: DoseTextSchema,
  units: UnitsSchema,
  reason: v.nullable(v.picklist(DOSE_SKIP_REASONS)),
});
export type DoseEntry = v.InferOutput<typeof DoseEntrySchema>;

/** Its id is the dose's. It is apart from the entry because a dose with no answer can have a note too. */
export const DoseNoteSchema = v.object({
  id: IdSchema,
  medicationId: IdSchema,
  date: LocalDateSchema,
  text: requiredText('Enter a note.', NOTE_LIMIT),
});
export type DoseNote = v.InferOutput<typeof DoseNoteSchema>;

/** The latest count of a medication's supply; its id is the medication's. What is left is derived. */
export const SupplyCountSchema = v.object({
  id: IdSchema,
  quantity: UnitsSchema,
  countedAt: InstantSchema,
  /** How many days before it runs out the person wants to be told. */
  warnDays: v.pipe(
    v.number(WARNING_RULE),
    v.integer(WARNING_RULE),
    v.minValue(0, WARNING_RULE),
    v.maxValue(90, WARNING_RULE),
  ),
});
export type SupplyCount = v.InferOutput<typeof SupplyCountSchema>;

/** Everything that decides when a medication's doses fall. Versions are oldest first. */
export interface MedicationPlan {
  medication: Medication;
  versions: readonly [MedicationVersion, ...MedicationVersion[]];
  interruptions: readonly Interruption[];
}
