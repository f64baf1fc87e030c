import { asc, between, count, desc, eq, getTableColumns } from 'drizzle-orm';
import type {
  Measure,
  MeasureFields,
  MeasureSeries,
  Milestone,
  MilestoneFields,
  ProgressInRange,
  ReadingFields,
} from '@/core/progress';
import type { DateRange } from '@/core/time';
import { Refusal } from '@/core/wording';
import { readPackedRows } from './packed-rows';
import { measures, milestones, readings } from './schema';
import type { Db, Tx } from './store';

function readMeasures(db: Db): Promise<Measure[]> {
  return db.select().from(measures).orderBy(asc(measures.createdAt), asc(measures.name), asc(measures.side));
}

async function withLatestReadings(db: Db, measure: Measure, limit: number): Promise<MeasureSeries> {
  const latest = await db
    .select()
    .from(readings)
    .where(eq(readings.measureId, measure.id))
    .orderBy(desc(readings.date), desc(readings.recordedAt))
    .limit(limit);
  return { measure, readings: latest.reverse() };
}

/** Every measurement and goal, each with its latest readings. */
export async function readLatestSeries(db: Db, limit: number): Promise<MeasureSeries[]> {
  const series: MeasureSeries[] = [];
  for (const measure of await readMeasures(db)) series.push(await withLatestReadings(db, measure, limit));
  return series;
}

/** Its latest readings, and how many it has in all. */
export async function readMeasure(
  db: Db,
  id: string,
  limit: number,
): Promise<(MeasureSeries & { total: number }) | null> {
  const [measure] = await db.select().from(measures).where(eq(measures.id, id));
  if (!measure) return null;
  const [all] = await db.select({ total: count() }).from(readings).where(eq(readings.measureId, id));
  return { ...(await withLatestReadings(db, measure, limit)), total: all?.total ?? 0 };
}

/** Newest first. */
export function readMilestones(db: Db, limit: number): Promise<Milestone[]> {
  return db.select().from(milestones).orderBy(desc(milestones.date), asc(milestones.title)).limit(limit);
}

export async function readProgressIn(db: Db, { from, to }: DateRange): Promise<ProgressInRange> {
  const inRange = await readPackedRows(db, {
    fields: getTableColumns(readings),
    from: readings,
    where: between(readings.date, from, to),
    orderBy: [readings.date, readings.recordedAt],
  });
  const series = (await readMeasures(db)).map((measure) => ({
    measure,
    readings: inRange.filter(({ measureId }) => measureId === measure.id),
  }));
  return {
    series: series.filter((one) => one.readings.length > 0),
    milestones: await db
      .select()
      .from(milestones)
      .where(between(milestones.date, from, to))
      .orderBy(asc(milestones.date), asc(milestones.title)),
  };
}

/** Without an id, it is a new one. Gives its id. */
export async function saveMeasure(
  tx: Tx,
  { id, ...fields }: MeasureFields & Pick<Measure, 'kind'> & { id?: string },
): Promise<string> {
  const row = id ? { id } : { id: tx.newId(), createdAt: tx.moment.now };
  await tx.put(measures, { ...fields, ...row });
  return row.id;
}

/** Its readings are hidden with it, and return with it on Undo. */
export function deleteMeasure(tx: Tx, id: string): Promise<void> {
  return tx.remove(measures, id);
}

/** A measurement may be taken many times a day. A goal has one rating a day, so its id is made from the date. */
export async function saveReading(
  tx: Tx,
  measure: Measure,
  { id, date, value }: ReadingFields & { id?: string },
): Promise<void> {
  const rowId = measure.kind === 'goal' ? `${measure.id}/${date}` : (id ?? tx.newId());
  if (id && id !== rowId) {
    const [other] = await tx.select().from(readings).where(eq(readings.id, rowId));
    if (other)
      throw new Refusal(`That day is already rated ${other.value}. Change or delete that rating first.`);
    await tx.remove(readings, id);
  }
  const whenNew = id === rowId ? {} : { measureId: measure.id, recordedAt: tx.moment.now };
  await tx.put(readings, { id: rowId, date, value, ...whenNew });
}

export function deleteReading(tx: Tx, id: string): Promise<void> {
  return tx.remove(readings, id);
}

export function saveMilestone(tx: Tx, fields: MilestoneFields & { id?: string }): Promise<void> {
  return tx.put(milestones, { ...fields, id: fields.id ?? tx.newId() });
}

export function deleteMilestone(tx: Tx, id: string): Promise<void> {
  return tx.remove(milestones, id);
}
