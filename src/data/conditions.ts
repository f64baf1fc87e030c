import { asc, desc, isNotNull } from 'drizzle-orm';
import type { Condition, ConditionFields } from '@/core/conditions';
import { conditions } from './schema';
import type { Db, Tx } from './store';

/** Those without an end first, then the most recently started. */
export function readConditions(db: Db): Promise<Condition[]> {
  return db
    .select()
    .from(conditions)
    .orderBy(isNotNull(conditions.endDate), desc(conditions.startDate), asc(conditions.title));
}

/** Without an id, it is a new condition, which needs only a title. Gives its id. */
export async function saveCondition(
  tx: Tx,
  fields: Partial<ConditionFields> & { id?: string; title: string },
): Promise<string> {
  const id = fields.id ?? tx.newId();
  await tx.put(conditions, { ...(fields.id ? {} : { regions: [] }), ...fields, id });
  return id;
}

/** Check-ins and programs stay; a program that named it then belongs to no condition. */
export function deleteCondition(tx: Tx, id: string): Promise<void> {
  return tx.remove(conditions, id);
}
