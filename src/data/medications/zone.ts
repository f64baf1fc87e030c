import * as v from 'valibot';
import type { ZoneChoice } from '@/core/medications';
import { ZoneSchema } from '@/core/time';
import { medications } from '../schema';
import { defineSetting } from '../settings';
import type { Tx } from '../store';

/** The zone in which this device last showed doses with no question outstanding. */
export const lastDoseZone = defineSetting('lastDoseZone', v.nullable(ZoneSchema), null);

export async function chooseDoseClock(tx: Tx, choice: ZoneChoice, clock: 'local' | 'home'): Promise<void> {
  const homeZone = clock === 'home' ? choice.homeZone : null;
  await tx.putAll(
    medications,
    choice.plans.map(({ medication: { id } }) => ({ id, homeZone })),
  );
  await lastDoseZone.write(tx, tx.moment.zone);
}
