import * as v from 'valibot';
import { InstantSchema } from '@/core/time';
import { defineSetting } from '../settings';

/** Where a guided session stands, so that it can be picked up after the app was closed. */
const GuidedProgressSchema = v.object({
  slotId: v.string(),
  position: v.object({ step: v.number(), elapsedMs: v.number(), runningSince: v.nullable(InstantSchema) }),
});
export type GuidedProgress = v.InferOutput<typeof GuidedProgressSchema>;

export const guidedProgress = defineSetting('guidedProgress', v.nullable(GuidedProgressSchema), null);

export const guidedSound = defineSetting('guidedSound', v.boolean(), true);
