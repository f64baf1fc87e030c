import * as v from 'valibot';
import { IdSchema, optionalText } from './fields';
import { InstantSchema, LocalDateSchema } from './time';

export const ProfileSchema = v.object({
  id: IdSchema,
  name: optionalText(),
  birthDate: v.nullable(LocalDateSchema),
  disclaimerAcceptedAt: v.nullable(InstantSchema),
});
export type Profile = v.InferOutput<typeof ProfileSchema>;
