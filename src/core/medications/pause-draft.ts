import * as v from 'valibot';
import { LocalDateSchema } from '../time';

export const PauseDraftSchema = v.pipe(
  v.object({ from: LocalDateSchema, resumeOn: v.nullable(LocalDateSchema) }),
  v.forward(
    v.check(
      ({ from, resumeOn }) => resumeOn === null || resumeOn > from,
      'Choose a day after the pause begins.',
    ),
    ['resumeOn'],
  ),
);
export type PauseDraft = v.InferOutput<typeof PauseDraftSchema>;
