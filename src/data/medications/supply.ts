import { and, eq, gte, max, sql } from 'drizzle-orm';
import {
  datesNearNow,
  remainingVersions,
  supplyOf,
  withUnits,
  type MedicationPlan,
  type Supply,
  type SupplyDraft,
} from '@/core/medications';
import { doseEntries, medicationVersions, supplyCounts } from '../schema';
import type { Db, Tx } from '../store';
import { readDoseEntries } from './entries';
import { readCurrentPlans, requirePlan } from './plans';

/** One for each medication whose supply is counted. Pass the plans if they are already read. */
export async function readSupplies(db: Db, knownPlans?: MedicationPlan[]): Promise<Supply[]> {
  const counts = await db
    .select({
      count: supplyCounts,
      unitsUsed: sql<number>`total(${doseEntries.units})`,
      lastUsedAt: max(doseEntries.takenAt),
    })
    .from(supplyCounts)
    .leftJoin(
      doseEntries,
      and(eq(doseEntries.medicationId, supplyCounts.id), gte(doseEntries.takenAt, supplyCounts.countedAt)),
    )
    .groupBy(supplyCounts.id);
  if (counts.length === 0) return [];
  const plans = knownPlans ?? (await readCurrentPlans(db));
  const entries = await readDoseEntries(db, datesNearNow(db.moment));
  return plans.flatMap((plan) => {
    const own = counts.find(({ count }) => count.id === plan.medication.id);
    return own ? supplyOf(plan, own.count, own, entries, db.moment) : [];
  });
}

/** Doses already logged keep what they used, so the units can change in place. */
export async function saveSupply(
  tx: Tx,
  id: string,
  { quantity, warnDays, uses }: SupplyDraft,
): Promise<void> {
  const plan = await requirePlan(tx, id);
  await tx.put(supplyCounts, { id, quantity, warnDays, countedAt: tx.moment.now });
  await tx.putAll(
    medicationVersions,
    remainingVersions(plan, tx.moment).map((version) => ({
      id: version.id,
      regimen: withUnits(version.regimen, uses),
    })),
  );
}

export function stopCountingSupply(tx: Tx, medicationId: string): Promise<void> {
  return tx.remove(supplyCounts, medicationId);
}
