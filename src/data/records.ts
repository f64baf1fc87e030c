import { and, asc, between, desc, eq, gte, isNotNull, isNull, lt, lte } from 'drizzle-orm';
import {
  isUpcoming,
  searchRecords,
  splitAtNow,
  type CareRecord,
  type Question,
  type RecordKind,
} from '@/core/records';
import { addDays, instantAt, type DateRange, type LocalDate } from '@/core/time';
import { detachAllFrom } from './attachments';
import { questions, records } from './schema';
import type { Db, Tx } from './store';

export type RecordDraft = Omit<CareRecord, 'at'>;

export async function readRecord(db: Db, id: string): Promise<CareRecord | null> {
  return (await db.select().from(records).where(eq(records.id, id)))[0] ?? null;
}

/** A record's own zone may be a day behind this device's. */
const firstUpcomingDate = (db: Db): LocalDate => addDays(db.moment.today, -1);

/** All that may be upcoming, and the latest `count` of the rest. */
async function readLatestOfKind(db: Db, kind: RecordKind, count: number): Promise<CareRecord[]> {
  const [isKind, since] = [eq(records.kind, kind), firstUpcomingDate(db)];
  const [near, earlier] = await Promise.all([
    db
      .select()
      .from(records)
      .where(and(isKind, gte(records.date, since))),
    db
      .select()
      .from(records)
      .where(and(isKind, lt(records.date, since)))
      .orderBy(desc(records.date), desc(records.at))
      .limit(count),
  ]);
  return [...near, ...earlier];
}

/** One kind's records or, with a query, the matches of every kind. Of the past ones it gives the latest `mostPast`. */
export async function readRecordList(
  db: Db,
  kind: RecordKind,
  query: string,
  mostPast: number,
): Promise<ReturnType<typeof splitAtNow> & { hasMore: boolean }> {
  const listed = query.trim()
    ? searchRecords(await db.select().from(records), query)
    : await readLatestOfKind(db, kind, mostPast + 1);
  const { upcoming, past } = splitAtNow(listed, db.moment);
  return { upcoming, past: past.slice(0, mostPast), hasMore: past.length > mostPast };
}

/** Oldest first. */
export function readRecordsIn(db: Db, { from, to }: DateRange): Promise<CareRecord[]> {
  return db
    .select()
    .from(records)
    .where(between(records.date, from, to))
    .orderBy(asc(records.at));
}

/** Records of any kind that have not begun, soonest first. */
export async function readUpcomingRecords(db: Db): Promise<CareRecord[]> {
  const near = await db
    .select()
    .from(records)
    .where(gte(records.date, firstUpcomingDate(db)))
    .orderBy(asc(records.at));
  return near.filter((record) => isUpcoming(record, db.moment));
}

/** The latest appointment before today. Today's is left out, since the report is usually made for it. */
export async function readLastAppointment(db: Db): Promise<CareRecord | null> {
  const [last] = await db
    .select()
    .from(records)
    .where(and(eq(records.kind, 'appointment'), lte(records.date, addDays(db.moment.today, -1))))
    .orderBy(desc(records.date))
    .limit(1);
  return last ?? null;
}

export function saveRecord(tx: Tx, draft: RecordDraft): Promise<void> {
  const at = instantAt(draft.date, draft.time ?? '00:00', draft.zone);
  return tx.put(records, { ...draft, at, reminderMin: draft.time ? draft.reminderMin : null });
}

export async function deleteRecord(tx: Tx, id: string): Promise<void> {
  await detachAllFrom(tx, [id]);
  await tx.remove(records, id);
}

/** Oldest first. */
export function readOpenQuestions(db: Db): Promise<Question[]> {
  return db.select().from(questions).where(isNull(questions.askedOn)).orderBy(asc(questions.addedAt));
}

export function readAskedQuestions(db: Db, limit: number): Promise<Question[]> {
  return db
    .select()
    .from(questions)
    .where(isNotNull(questions.askedOn))
    .orderBy(desc(questions.askedOn), asc(questions.addedAt))
    .limit(limit);
}

export function readQuestionsAskedOn(db: Db, date: LocalDate): Promise<Question[]> {
  return db.select().from(questions).where(eq(questions.askedOn, date)).orderBy(asc(questions.addedAt));
}

/** Without an id, it is a new question. */
export function saveQuestion(tx: Tx, { id, ...fields }: Partial<Omit<Question, 'addedAt'>>): Promise<void> {
  return tx.put(questions, id ? { ...fields, id } : { ...fields, id: tx.newId(), addedAt: tx.moment.now });
}

export function deleteQuestion(tx: Tx, id: string): Promise<void> {
  return tx.remove(questions, id);
}
