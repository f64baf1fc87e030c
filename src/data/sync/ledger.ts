import { asc, count, sql, type SQL } from 'drizzle-orm';
import { CHANGES_PER_FILE } from '@/core/sync/change-file';
import { spansOf, type Span } from '@/core/sync/spans';
import { changes, syncFiles } from '../schema';
import { isAmong, replaceRows, type Db, type Tx } from '../store';

export type LedgerEntry = typeof syncFiles.$inferSelect;
/** A change file that this device has read or written whole. */
export type VerifiedFile = LedgerEntry & { holds: Span[] };

export function readLedger(db: Db): Promise<LedgerEntry[]> {
  return db.select().from(syncFiles);
}

export function recordFiles(tx: Tx, entries: readonly LedgerEntry[]): Promise<void> {
  return replaceRows(tx, syncFiles, entries);
}

export async function forgetFiles(tx: Tx, names: readonly string[]): Promise<void> {
  await tx.delete(syncFiles).where(isAmong(syncFiles.name, names));
}

export async function forgetAllFiles(tx: Tx): Promise<void> {
  await tx.delete(syncFiles);
}

/** Gives a look-up from change ids to the spans of the log at which this device has them. */
export async function locateChanges(db: Db, ids: readonly string[]): Promise<(ids: string[]) => Span[]> {
  const found = await db
    .select({ id: changes.id, seq: changes.seq })
    .from(changes)
    .where(isAmong(changes.id, ids));
  const positions = new Map(found.map(({ id, seq }) => [id, seq]));
  return (some) => spansOf(some.flatMap((id) => positions.get(id) ?? []));
}

/** A cross join keeps the spans as the outer loop, so that each is one seek in the log and not a scan. */
function positionsWithin(spans: readonly Span[]): SQL {
  return sql`select seq from json_each(${JSON.stringify(spans)}) as span
    cross join ${changes} on seq between span.value ->> 0 and span.value ->> 1`;
}

export async function countChangesWithin(db: Db, spans: readonly Span[]): Promise<number> {
  const [row] = await db.select({ total: count() }).from(sql`(${positionsWithin(spans)})`);
  return row?.total ?? 0;
}

/** The first file's worth of the changes in spans that are in order. */
export function readChangesWithin(db: Db, spans: readonly Span[]): Promise<(typeof changes.$inferSelect)[]> {
  return db
    .select()
    .from(changes)
    .where(sql`${changes.seq} in (${positionsWithin(spans)} limit ${CHANGES_PER_FILE})`)
    .orderBy(asc(changes.seq));
}
