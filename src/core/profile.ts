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

export const MEDICAL_NOTICE =
  'This app records and counts what you enter. It gives no diagnosis, treatment or medical advice. ' +
  'Ask your doctor or therapist before you make any decision about your care.';
