import { memoryFiles, watchedFiles } from '@/core/storage';
import { changes } from '@/data/schema';
import { openStore, type Store, type StoreOptions } from '@/data/store';
import { nodeDatabase } from '../scripts/node-database';
import { testClock } from './time';

let devices = 0;

/** One device: real SQLite, files in memory, and a clock that the test moves. */
export async function testServices(startsAt?: string, options: Partial<StoreOptions> = {}) {
  const clock = testClock(startsAt);
  const device = ++devices;
  let ids = 0;
  const newId = () => `d${device}-${String(++ids).padStart(7, '0')}`;
  const database = options.database ?? nodeDatabase();
  const store = await openStore({ clock, newId, ...options, database });
  return { store, clock, database, files: watchedFiles(memoryFiles()), isDemo: false };
}

/** Hands every change of one store to another, as a sync would. */
export async function sendChanges(from: Store, to: Store) {
  const log = await from.read((db) => db.select().from(changes));
  await to.write((tx) => tx.merge(log));
}
