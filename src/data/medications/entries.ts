import { and, between, count, eq, gt, max, sql } from 'drizzle-orm';
import {
  tallyDoses,
  type AnsweredDays,
  type DoseEntry,
  type DoseNote,
  type DoseTally,
  type MedicationPlan,
} from '@/core/medications';
import { DAY_MS, type DateRange, type Instant } from '@/core/time';
import { doseEntries, doseNotes, medications } from '../schema';
import type { Db } from '../store';
import { readMedicationPlans } from './plans';

/** Includes the entries of deleted medications, which match no plan. */
export function readDoseEntries(db: Db, { from, to }: DateRange): Promise<DoseEntry[]> {
  return db
    .select()
    .from(doseEntries)
    .where(between(doseEntries.date, from, to));
}

/** Oldest first, each with its medication's name. */
export async function readDoseNotes(
  db: Db,
  { from, to }: DateRange,
): Promise<(DoseNote & { name: string })[]> {
  const rows = await db
    .select({ note: doseNotes, name: medications.name })
    .from(doseNotes)
    .innerJoin(medications, eq(medications.id, doseNotes.medicationId))
    .where(between(doseNotes.date, from, to))
    .orderBy(doseNotes.date);
  return rows.map(({ note, name }) => ({ ...note, name }));
}

export async function readDoseNote(db: Db, doseId: string): Promise<string | null> {
  const [note] = await db.select().from(doseNotes).where(eq(doseNotes.id, doseId));
  return note?.text ?? null;
}

/** Ten years of entries leave the database as a few dozen rows. */
function readAnsweredDays(db: Db, { from, to }: DateRange): Promise<AnsweredDays[]> {
  const { medicationId, kind, slotId, status, reason, date } = doseEntries;
  const days = sql`json_group_array(unixepoch(${date}) / 86400)`.mapWith((list): number[] =>
    JSON.parse(list),
  );
  return db
    .select({ medicationId, kind, slotId, status, reason, days })
    .from(doseEntries)
    .where(between(date, from, to))
    .groupBy(medicationId, kind, slotId, status, reason);
}

/** Dose counts for a range: pooled, by day and by medication. Pass the plans if they are already read. */
export async function readDoseTally(db: Db, range: DateRange, plans?: MedicationPlan[]): Promise<DoseTally> {
  return tallyDoses(
    plans ?? (await readMedicationPlans(db)),
    await readAnsweredDays(db, range),
    range,
    db.moment,
  );
}

export interface RecentUse {
  lastTakenAt: Instant | null;
  /** In the 24 hours up to now, whatever the calendar says. */
  timesIn24Hours: number;
}

export async function readRecentUse(db: Db, medicationId: string): Promise<RecentUse> {
  const isOwn = eq(doseEntries.medicationId, medicationId);
  const lastTakenAt = db
    .select({ at: max(doseEntries.takenAt) })
    .from(doseEntries)
    .where(isOwn);
  const [use] = await db
    .select({ timesIn24Hours: count(), lastTakenAt: sql<Instant | null>`${lastTakenAt}` })
    .from(doseEntries)
    .where(and(isOwn, gt(doseEntries.takenAt, db.moment.now - DAY_MS)));
  return use ?? { lastTakenAt: null, timesIn24Hours: 0 };
}
