import * as v from 'valibot';
import { IdSchema, requiredText } from '../fields';
import { LocalDateSchema, type LocalDate } from '../time';
import { entryDateSchema } from './entry-date';

export const MilestoneSchema = v.object({
  id: IdSchema,
  title: requiredText('Say what happened, such as "Off crutches".'),
  date: LocalDateSchema,
});
export type Milestone = v.InferOutput<typeof MilestoneSchema>;
export type MilestoneFields = Omit<Milestone, 'id'>;

export function milestoneFormSchema(today: LocalDate): v.GenericSchema<MilestoneFields> {
  return v.object({ title: MilestoneSchema.entries.title, date: entryDateSchema(today) });
}
