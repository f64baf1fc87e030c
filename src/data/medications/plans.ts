import { and, asc, eq, getTableColumns, gt, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import { datesListedOn, planTime, type MedicationPlan } from '@/core/medications';
import { addDays, type LocalDate } from '@/core/time';
import { Refusal, searchForm } from '@/core/wording';
import { medicationInterruptions, medications, medicationVersions } from '../schema';
import type { Db } from '../store';

interface Filters {
  medication?: SQL;
  version?: SQL;
  interruption?: SQL;
}

async function readPlans(db: Db, filters: Filters): Promise<MedicationPlan[]> {
  const [rows, versions, interruptions] = await Promise.all([
    db.select().from(medications).where(filters.medication),
    db
      .select(getTableColumns(medicationVersions))
      // SQLite keeps a cross join's order, and so looks each medication's versions up in their index.
      .from(medications)
      .crossJoin(medicationVersions)
      .where(and(eq(medicationVersions.medicationId, medications.id), filters.version))
      .orderBy(asc(medicationVersions.startsAt)),
    db.select().from(medicationInterruptions).where(filters.interruption),
  ]);

  return rows
    .sort((a, b) => (searchForm(a.name) + a.id < searchForm(b.name) + b.id ? -1 : 1))
    .flatMap((medication) => {
      const isOwn = ({ medicationId }: { medicationId: string }): boolean => medicationId === medication.id;
      const [first, ...later] = versions.filter(isOwn);
      // A sync can deliver a medication before its first version.
      if (!first) return [];
      return { medication, versions: [first, ...later], interruptions: interruptions.filter(isOwn) };
    });
}

/** Every medication by name, hidden ones too, with its whole history. */
export function readMedicationPlans(db: Db): Promise<MedicationPlan[]> {
  return readPlans(db, {});
}

/** Plans that are right from `date` on and leave out older versions, so their cost doesn't grow with the years. */
export function readPlansSince(db: Db, date: LocalDate): Promise<MedicationPlan[]> {
  // A day's doses depend on the night before it.
  const since = planTime(addDays(date, -1));
  const versionInForce = sql`coalesce((select max(earlier.startsAt) from ${medicationVersions} earlier
    where earlier.medicationId = ${medications}.id and earlier.startsAt <= ${since}), '')`;
  return readPlans(db, {
    version: gte(medicationVersions.startsAt, versionInForce),
    interruption: or(isNull(medicationInterruptions.endsAt), gt(medicationInterruptions.endsAt, since)),
  });
}

/** The medications that the person sees, right for every day that can still be edited and every day to come. */
export async function readCurrentPlans(db: Db): Promise<MedicationPlan[]> {
  const plans = await readPlansSince(db, datesListedOn(db.moment.today).from);
  return plans.filter(({ medication }) => !medication.hidden);
}

export async function readMedicationPlan(db: Db, id: string): Promise<MedicationPlan | null> {
  const [plan] = await readPlans(db, {
    medication: eq(medications.id, id),
    version: eq(medicationVersions.medicationId, id),
    interruption: eq(medicationInterruptions.medicationId, id),
  });
  return plan ?? null;
}

export async function requirePlan(db: Db, id: string): Promise<MedicationPlan> {
  const plan = await readMedicationPlan(db, id);
  if (!plan) throw new Refusal('This medicine has been deleted.');
  return plan;
}
