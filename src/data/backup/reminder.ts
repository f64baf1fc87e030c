import { asc } from 'drizzle-orm';
import * as v from 'valibot';
import { DAY_MS, InstantSchema } from '@/core/time';
import { changes } from '../schema';
import { defineSetting } from '../settings';
import type { Db } from '../store';

const FIRST_SUGGESTION_AFTER_MS = 14 * DAY_MS;
const SUGGEST_AGAIN_AFTER_MS = 30 * DAY_MS;

export const lastBackupAt = defineSetting('backup.madeAt', v.nullable(InstantSchema), null);
export const backupPutOffAt = defineSetting('backup.putOffAt', v.nullable(InstantSchema), null);

/** Two weeks after the first entry, then a month after each backup or "Not now". */
export async function isBackupDue(db: Db): Promise<boolean> {
  const [first] = await db.select({ stamp: changes.stamp }).from(changes).orderBy(asc(changes.seq)).limit(1);
  const latest = Math.max((await lastBackupAt.read(db)) ?? 0, (await backupPutOffAt.read(db)) ?? 0);
  const { now } = db.moment;
  return (
    first !== undefined &&
    now - first.stamp >= FIRST_SUGGESTION_AFTER_MS &&
    now - latest >= SUGGEST_AGAIN_AFTER_MS
  );
}
