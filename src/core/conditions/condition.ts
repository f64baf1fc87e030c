import * as v from 'valibot';
import { RegionSchema, sideOf } from '../body';
import { IdSchema, requiredText } from '../fields';
import { LocalDateSchema, type DateRange } from '../time';

export const START_KINDS = ['surgery', 'injury', 'symptoms'] as const;
export type StartKind = (typeof START_KINDS)[number];

export const CONDITION_SIDES = ['left', 'right', 'both'] as const;

const conditionFields = {
  title: requiredText('Name the injury or condition.'),
  startDate: v.nullable(LocalDateSchema),
  /** What happened on the start date. */
  startKind: v.nullable(v.picklist(START_KINDS)),
  endDate: v.nullable(LocalDateSchema),
  side: v.nullable(v.picklist(CONDITION_SIDES)),
  /** With none, the condition claims no part of the map. */
  regions: v.array(RegionSchema),
};

export const ConditionSchema = v.object({ id: IdSchema, ...conditionFields });
export type Condition = v.InferOutput<typeof ConditionSchema>;

/** The order of the dates is checked on entry only: two devices may each have edited one of them. */
export const ConditionFormSchema = v.pipe(
  v.object(conditionFields),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
      'The end cannot be before the start.',
    ),
    ['endDate'],
  ),
  // A report prints the side in capitals, so the two must not disagree.
  v.forward(
    v.partialCheck(
      [['side'], ['regions']],
      ({ side, regions }) =>
        !side ||
        side === 'both' ||
        regions.length === 0 ||
        regions.some((region) => (sideOf(region) ?? side) === side),
      'Every region chosen is on the other side. Change the side or the regions.',
    ),
    ['side'],
  ),
);
export type ConditionFields = v.InferOutput<typeof ConditionFormSchema>;

/** The conditions that were open on at least one day of the range. */
export function conditionsDuring(conditions: readonly Condition[], { from, to }: DateRange): Condition[] {
  return conditions.filter(
    ({ startDate, endDate }) => (!startDate || startDate <= to) && (!endDate || from <= endDate),
  );
}
