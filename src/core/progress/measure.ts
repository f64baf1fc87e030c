import * as v from 'valibot';
import { IdSchema, optionalText, requiredText, ScoreSchema } from '../fields';
import { InstantSchema, LocalDateSchema, type Formats, type LocalDate } from '../time';
import { entryDateSchema } from './entry-date';

const UNIT_LIMIT = 24;
const VALUE_LIMIT = 1_000_000;

/** A goal is rated 0 to 10. Both ends are worded wherever a rating shows. */
export const GOAL_SCALE = { low: 'cannot do it', high: 'can do it fully' } as const;

export const MEASURE_KINDS = ['measurement', 'goal'] as const;

export const MeasureFormSchema = v.object({
  name: requiredText('Give it a name.'),
  unit: optionalText(UNIT_LIMIT),
  side: v.nullable(v.picklist(['left', 'right'])),
});
export type MeasureFields = v.InferOutput<typeof MeasureFormSchema>;

/** Something the person follows over time: a measurement in their own unit, or a goal. */
export const MeasureSchema = v.object({
  id: IdSchema,
  kind: v.picklist(MEASURE_KINDS),
  ...MeasureFormSchema.entries,
  createdAt: InstantSchema,
});
export type Measure = v.InferOutput<typeof MeasureSchema>;

const VALUE_RULE = 'Enter a number, such as 95 or 37.5.';
/** Negative values are real: a knee 5° short of straight is written -5. */
const ReadingValueSchema = v.pipe(
  v.number(VALUE_RULE),
  v.finite(VALUE_RULE),
  v.check((value) => Math.abs(value) <= VALUE_LIMIT, 'Enter a number no larger than a million.'),
);

export const ReadingSchema = v.object({
  id: IdSchema,
  measureId: IdSchema,
  date: LocalDateSchema,
  value: ReadingValueSchema,
  /** Orders several readings of one day. */
  recordedAt: InstantSchema,
});
export type Reading = v.InferOutput<typeof ReadingSchema>;

export type ReadingFields = Pick<Reading, 'date' | 'value'>;

export function readingFormSchema(
  kind: Measure['kind'],
  today: LocalDate,
): v.GenericSchema<{ date: LocalDate; value: number | null }, ReadingFields> {
  const value =
    kind === 'goal'
      ? v.nonNullable(v.nullable(ScoreSchema), 'Choose a rating.')
      : v.nonNullable(v.nullable(ReadingValueSchema), VALUE_RULE);
  return v.object({ date: entryDateSchema(today), value });
}

/** "Knee bend, left" */
export function measureTitle({ name, side }: Pick<Measure, 'name' | 'side'>): string {
  return side ? `${name}, ${side}` : name;
}

const UNITS_WITHOUT_SPACE = /^[°%/]/;

/** "95°", "37.5 cm", "6 of 10" */
export function valueInWords(
  { kind, unit }: Pick<Measure, 'kind' | 'unit'>,
  value: number,
  formats: Formats,
): string {
  const number = formats.number(value);
  if (kind === 'goal') return `${number} of 10`;
  if (!unit) return number;
  return UNITS_WITHOUT_SPACE.test(unit) ? `${number}${unit}` : `${number} ${unit}`;
}
