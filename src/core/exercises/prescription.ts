import * as v from 'valibot';
import { NOTE_LIMIT, optionalText, requiredText } from '@/core/fields';
import { amountUpTo, wholeNumberUpTo } from './amount';
import { ONCE_DAILY, ScheduleSchema } from './schedule';

export const MAX_SETS = 50;
export const MAX_REPS = 1000;
export const MAX_SECONDS = 6 * 3600;

export const SIDES = ['left', 'right', 'each', 'affected'] as const;
export type Side = (typeof SIDES)[number];

const WEIGHT_RULE = 'Use a weight above 0 and up to 2000.';
const LoadSchema = v.variant('kind', [
  v.object({
    kind: v.literal('weight'),
    amount: v.pipe(v.number(WEIGHT_RULE), v.gtValue(0, WEIGHT_RULE), v.maxValue(2000, WEIGHT_RULE)),
    unit: v.picklist(['kg', 'lb']),
  }),
  v.object({ kind: v.literal('words'), text: requiredText('Describe the load.') }),
]);
export type Load = v.InferOutput<typeof LoadSchema>;

const IntervalSchema = v.object({ label: optionalText(40), seconds: wholeNumberUpTo(MAX_SECONDS) });
export type Interval = v.InferOutput<typeof IntervalSchema>;

/** What to do and how often. It is stored and merged as one value, since its parts only make sense together. */
export const PrescriptionSchema = v.object({
  sets: v.nullable(amountUpTo(MAX_SETS)),
  reps: v.nullable(amountUpTo(MAX_REPS)),
  /** 6/4/2. It stands in for sets and reps. */
  repsBySet: v.nullable(v.pipe(v.array(wholeNumberUpTo(MAX_REPS)), v.minLength(2), v.maxLength(MAX_SETS))),
  /** For each rep. */
  holdSec: v.nullable(amountUpTo(MAX_SECONDS)),
  /** For each set. */
  durationSec: v.nullable(amountUpTo(MAX_SECONDS)),
  /** 2 min jog, 3 min walk. `sets` says how many times through. */
  intervals: v.nullable(v.pipe(v.array(IntervalSchema), v.nonEmpty(), v.maxLength(10))),
  /** As written: "3/3". */
  tempo: optionalText(40),
  /** Between sets. */
  restSec: v.nullable(amountUpTo(MAX_SECONDS)),
  side: v.nullable(v.picklist(SIDES)),
  perDirection: v.boolean(),
  load: v.nullable(LoadSchema),
  note: optionalText(NOTE_LIMIT),
  schedule: ScheduleSchema,
});
export type Prescription = v.InferOutput<typeof PrescriptionSchema>;

/** Once a day, with nothing else said. */
export const BLANK_PRESCRIPTION: Prescription = {
  sets: null,
  reps: null,
  repsBySet: null,
  holdSec: null,
  durationSec: null,
  intervals: null,
  tempo: null,
  restSec: null,
  side: null,
  perDirection: false,
  load: null,
  note: null,
  schedule: ONCE_DAILY,
};
