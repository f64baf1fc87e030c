import * as v from 'valibot';
import { addDays, earlierOf, laterOf, lengthInDays, type DateRange, type LocalDate } from '@/core/time';
import { ProgramSchema } from './rows';

export const ProgramFormSchema = v.pipe(
  v.omit(ProgramSchema, ['id', 'sourceText']),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => endDate === null || startDate <= endDate,
      'The end date is before the start date.',
    ),
    ['endDate'],
  ),
  v.transform((fields) => ({
    ...fields,
    trackFrom: fields.trackFrom !== null && fields.trackFrom > fields.startDate ? fields.trackFrom : null,
  })),
);
export type ProgramFields = v.InferOutput<typeof ProgramFormSchema>;

function countedDays({ startDate, trackFrom, endDate }: ProgramFields, yesterday: LocalDate): DateRange {
  return { from: laterOf(startDate, trackFrom ?? startDate), to: earlierOf(endDate ?? yesterday, yesterday) };
}

/** How many days before today a change of a program's dates brings into the count, and takes out of it. */
export function pastDaysChanged(
  before: ProgramFields,
  after: ProgramFields,
  today: LocalDate,
): { added: number; removed: number } {
  const was = countedDays(before, addDays(today, -1));
  const now = countedDays(after, addDays(today, -1));
  const shared = lengthInDays({ from: laterOf(was.from, now.from), to: earlierOf(was.to, now.to) });
  return { added: lengthInDays(now) - shared, removed: lengthInDays(was) - shared };
}
