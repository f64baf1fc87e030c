import * as v from 'valibot';
import type { Profile } from '@/core/profile';
import { profile } from './schema';
import { defineSetting } from './settings';
import type { Db, Tx } from './store';

const PROFILE_ID = 'me';

export const onboarded = defineSetting('onboarded', v.boolean(), false);

export async function readProfile(db: Db): Promise<Profile> {
  const [row] = await db.select().from(profile);
  return row ?? { id: PROFILE_ID, name: null, birthDate: null, disclaimerAcceptedAt: null };
}

export function saveProfile(tx: Tx, fields: Partial<Omit<Profile, 'id'>>): Promise<void> {
  return tx.put(profile, { ...fields, id: PROFILE_ID });
}
