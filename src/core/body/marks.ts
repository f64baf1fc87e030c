import * as v from 'valibot';
import { IdSchema, ScoreSchema } from '../fields';
import { LocalDateSchema, type LocalDate } from '../time';
import { BodyViewSchema, RegionSchema, type BodyView, type Region } from './regions';

export const PAIN_KINDS = ['ache', 'sharp', 'burning', 'tingling', 'stiff'] as const;
export type PainKind = (typeof PAIN_KINDS)[number];

export const PainMarkSchema = v.object({
  id: IdSchema,
  date: LocalDateSchema,
  view: BodyViewSchema,
  region: RegionSchema,
  intensity: v.nullable(ScoreSchema),
  kind: v.nullable(v.picklist(PAIN_KINDS, 'This kind of pain is not known.')),
});
export type PainMark = v.InferOutput<typeof PainMarkSchema>;

/** One mark per place and day, so two devices that mark the same knee write the same row. */
export function painMarkId({
  date,
  view,
  region,
}: {
  date: LocalDate;
  view: BodyView;
  region: Region;
}): string {
  return `${date}/${view}/${region}`;
}
