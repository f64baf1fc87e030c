import * as v from 'valibot';
import { IdSchema, requiredText } from '../fields';
import { LocalDateSchema } from '../time';

export const MilestoneFormSchema = v.object({
  title: requiredText('Say what happened, such as "Off crutches".'),
  date: LocalDateSchema,
});
export type MilestoneFields = v.InferOutput<typeof MilestoneFormSchema>;

export const MilestoneSchema = v.object({ id: IdSchema, ...MilestoneFormSchema.entries });
export type Milestone = v.InferOutput<typeof MilestoneSchema>;
