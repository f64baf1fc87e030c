import { Semaphore } from 'async-mutex';
import { createListeners } from '@/core/listeners';
import type { Database } from '@/core/storage';
import { hasPassed, type Clock } from '@/core/time';
import bundledMigrations from '../migrations/bundle.json';
import { syncedTables, type SyncedTable } from '../schema/synced-table';
import { createLogWriter, type Edit } from './log-writer';
import { migrate } from './migrate';
import { inTransaction, openSession } from './session';
import type { Commit, Store } from './types';
import { undoEdits } from './undo';

export interface StoreOptions {
  database: Database;
  clock: Clock;
  newId(): string;
  /** What this version of the app knows. */
  version?: { tables: ReadonlyMap<string, SyncedTable>; migrations: readonly string[] };
}

const READS_AT_ONCE = 32;

export const currentVersion = { tables: syncedTables, migrations: bundledMigrations };

export async function openStore({
  database,
  clock,
  newId,
  version = currentVersion,
}: StoreOptions): Promise<Store> {
  await migrate(database, openSession(database, clock).db, version.migrations, version.tables.values());

  // One connection serves everything, so no statement may slip into another's transaction. Reads may overlap, which
  // spares each of a screen's cards from waiting out the others' trips to the database.
  const queue = new Semaphore(READS_AT_ONCE);
  const alone = <Value>(work: () => Promise<Value>): Promise<Value> =>
    queue.runExclusive(work, READS_AT_ONCE);
  const listeners = createListeners<Commit>();
  const lastCommitTo = new Map<string, number>();
  let commits = 0;

  const trace: Store['trace'] = (work) =>
    queue.runExclusive(async () => {
      const { db, footprint } = openSession(database, clock);
      const value = await work(db);
      const readAfter = commits;
      const isStale = (): boolean =>
        [...footprint.read].some((table) => (lastCommitTo.get(table) ?? 0) > readAfter) ||
        (footprint.moment !== null && hasPassed(footprint.moment, clock));
      return { value, isStale };
    });

  const write: Store['write'] = async (work) => {
    const { db, footprint } = openSession(database, clock);
    const edits: Edit[] = [];
    const tx = Object.assign(db, createLogWriter(db, { tables: version.tables, newId }, edits));
    const value = await alone(async () => {
      const result = await inTransaction(database, () => work(tx));
      commits += 1;
      for (const table of footprint.written) lastCommitTo.set(table, commits);
      return result;
    });
    if (footprint.written.size > 0) listeners.notify({ tables: footprint.written });
    return { value, undo: async () => void (await write((undoing) => undoEdits(undoing, edits))) };
  };

  return {
    trace,
    write,
    read: async (work) => (await trace(work)).value,
    afterQueued: () => alone(async () => {}),
    onCommit: listeners.add,
    compact: () => alone(() => database.execute('vacuum; pragma wal_checkpoint(truncate)')),
  };
}
