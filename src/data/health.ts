import { and, between, countDistinct, eq, getTableColumns, max, min } from 'drizzle-orm';
import * as v from 'valibot';
import { inBatches } from '@/core/batches';
import { fillGaps, HEALTH_METRICS, type HealthDay } from '@/core/health';
import { InstantSchema, type DateRange, type LocalDate } from '@/core/time';
import { readPackedRows } from './packed-rows';
import { healthDays } from './schema';
import { defineSetting } from './settings';
import { BATCH_SIZE, replaceRows, type Db, type Tx } from './store';

type Origin = (typeof healthDays.$inferSelect)['origin'];
type DaysByOrigin = Record<Origin, Map<LocalDate, HealthDay>>;

const HealthLinkSchema = v.object({
  state: v.picklist(['never-linked', 'linked', 'unlinked']),
  /** The last read that gave anything. */
  lastReadAt: v.nullable(InstantSchema),
  /** Why the latest read failed. */
  problem: v.nullable(v.string()),
});
export type HealthLink = v.InferOutput<typeof HealthLinkSchema>;

export const healthLink = defineSetting('healthLink', HealthLinkSchema, {
  state: 'never-linked',
  lastReadAt: null,
  problem: null,
});

async function readByOrigin(db: Db, range?: DateRange): Promise<DaysByOrigin> {
  const rows = await readPackedRows(db, {
    fields: getTableColumns(healthDays),
    from: healthDays,
    where: range && between(healthDays.date, range.from, range.to),
    orderBy: [healthDays.date],
  });
  const days: DaysByOrigin = { store: new Map(), file: new Map() };
  for (const { origin, ...day } of rows) days[origin].set(day.date, day);
  return days;
}

function shownOn(date: LocalDate, { store, file }: DaysByOrigin): HealthDay | undefined {
  const live = store.get(date);
  return live ? fillGaps(live, file.get(date)) : file.get(date);
}

function differs(a: HealthDay | undefined, b: HealthDay | undefined): boolean {
  return HEALTH_METRICS.some((metric) => a?.[metric] !== b?.[metric]);
}

async function writeDays(tx: Tx, origin: Origin, days: readonly HealthDay[]): Promise<void> {
  const rows = days.map((day) => ({ ...day, origin }));
  for (const batch of inBatches(rows, BATCH_SIZE)) await replaceRows(tx, healthDays, batch);
}

/** The days that have any figure, oldest first; without a range, all of them. The store's figure beats a file's. */
export async function readHealthDays(db: Db, range?: DateRange): Promise<HealthDay[]> {
  const days = await readByOrigin(db, range);
  const dates = [...new Set([...days.store.keys(), ...days.file.keys()])].sort();
  return dates.flatMap((date) => shownOn(date, days) ?? []);
}

export interface DayOfHealth {
  day: HealthDay | null;
  link: HealthLink;
  isConnected: boolean;
}

/** "Not connected" is for someone who has never had a figure, or who unlinked. An empty day is only "no data". */
export async function readDayOfHealth(db: Db, date: LocalDate): Promise<DayOfHealth> {
  const [day = null] = await readHealthDays(db, { from: date, to: date });
  const link = await healthLink.read(db);
  const [anyDay] = await db.select({ date: healthDays.date }).from(healthDays).limit(1);
  return { day, link, isConnected: day !== null || (anyDay !== undefined && link.state !== 'unlinked') };
}

export async function readHealthExtent(db: Db): Promise<(DateRange & { days: number }) | null> {
  const { date } = healthDays;
  const [extent] = await db
    .select({ from: min(date), to: max(date), days: countDistinct(date) })
    .from(healthDays);
  return extent?.from && extent.to ? { from: extent.from, to: extent.to, days: extent.days } : null;
}

/** Keeps what the health store gave. An empty reply, which is also how Apple refuses, erases nothing. */
export async function saveStoreDays(tx: Tx, range: DateRange, days: readonly HealthDay[]): Promise<void> {
  const link = await healthLink.read(tx);
  // The person may have unlinked, or deleted everything, while the store was being read.
  if (link.state !== 'linked') return;
  const { store } = await readByOrigin(tx, range);
  const merged = days.map((day) => fillGaps(day, store.get(day.date)));
  await writeDays(
    tx,
    'store',
    merged.filter((day) => differs(day, store.get(day.date))),
  );
  const lastReadAt = days.length > 0 ? tx.moment.now : link.lastReadAt;
  await healthLink.write(tx, { ...link, lastReadAt, problem: null });
}

export async function noteHealthProblem(tx: Tx, problem: string): Promise<void> {
  const link = await healthLink.read(tx);
  if (link.state === 'linked') await healthLink.write(tx, { ...link, problem });
}

export async function linkHealth(tx: Tx): Promise<void> {
  await healthLink.write(tx, { ...(await healthLink.read(tx)), state: 'linked', problem: null });
}

/** Earlier days stay. Today's figures go, since they would stay unfinished for ever. */
export async function unlinkHealth(tx: Tx): Promise<void> {
  await tx
    .delete(healthDays)
    .where(and(eq(healthDays.origin, 'store'), eq(healthDays.date, tx.moment.today)));
  await healthLink.write(tx, { state: 'unlinked', lastReadAt: null, problem: null });
}

export async function removeHealthDays(tx: Tx): Promise<void> {
  await unlinkHealth(tx);
  await tx.delete(healthDays);
}

/** A file is made part-way through its last day, so that day never lowers a total from a later file. */
function withTotalsKept(day: HealthDay, earlier: HealthDay | undefined): HealthDay {
  const kept = { ...day };
  for (const total of ['steps', 'activeMin', 'sleepHours'] as const) {
    if ((earlier?.[total] ?? 0) > (day[total] ?? 0)) kept[total] = null;
  }
  return kept;
}

export interface HealthImportPlan {
  /** The rows to write. */
  days: HealthDay[];
  /** Counts of days, as the person would see them change. */
  added: number;
  updated: number;
}

export async function planHealthImport(db: Db, imported: readonly HealthDay[]): Promise<HealthImportPlan> {
  const stored = await readByOrigin(db);
  const lastDate = imported.reduce((last, { date }) => (date > last ? date : last), '');
  const plan: HealthImportPlan = { days: [], added: 0, updated: 0 };
  for (const day of imported) {
    const [earlier, shown] = [stored.file.get(day.date), shownOn(day.date, stored)];
    const merged = fillGaps(day.date === lastDate ? withTotalsKept(day, earlier) : day, earlier);
    stored.file.set(day.date, merged);
    if (differs(merged, earlier)) plan.days.push(merged);
    if (!shown) plan.added += 1;
    else if (differs(shown, shownOn(day.date, stored))) plan.updated += 1;
  }
  return plan;
}

/** Keeps the days of a Health export or a backup. A second run changes nothing. */
export async function importHealthDays(tx: Tx, days: readonly HealthDay[]): Promise<void> {
  await writeDays(tx, 'file', (await planHealthImport(tx, days)).days);
}
