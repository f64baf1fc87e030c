import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import { fileNames, isListedWhole, type Folder } from '@/core/sync/folder';
import { HOUR_MS, InstantSchema } from '@/core/time';
import { defineSetting } from '../settings';
import type { VerifiedFile } from './ledger';
import type { Run } from './run';

/** Far longer than any upload that might still be under way. */
export const DAMAGE_SETTLES_MS = HOUR_MS;

/** By file name: what was read in place of the file, and since when. */
const sightings = defineSetting(
  'sync.damagedFiles',
  v.record(v.string(), v.object({ hash: v.string(), since: InstantSchema })),
  {},
);

/** A fault on the way here would make every file look damaged, including one that is known to be whole. */
async function readsAreSound(run: Run, verified: readonly VerifiedFile[]): Promise<boolean> {
  for (const { name } of verified) {
    const stored = await run.transport.read(name);
    if (stored && fileNames.changes(run.generation, await run.cipher.sha256(stored)) === name) return true;
  }
  return false;
}

/**
 * Removes files that are damaged where they lie. Nothing can be read from one, and while it is listed a device
 * that has its content may take it for whole. Once it is gone, that device sends the content again.
 */
export async function removeDamagedFiles(
  run: Run,
  folder: Folder,
  verified: readonly VerifiedFile[],
): Promise<void> {
  const { earlier, now } = await run.store.read(async (db) => ({
    earlier: await sightings.read(db),
    now: db.moment.now,
  }));
  const sizes = new Map(folder.files.map(({ name, bytes }) => [name, bytes]));
  const current: typeof earlier = {};
  for (const [name, { hash, bytes }] of run.damaged) {
    // At another length than the listed one, it was cut off on its way here.
    if (isListedWhole(sizes, name, bytes))
      current[name] = earlier[name]?.hash === hash ? earlier[name] : { hash, since: now };
  }
  if (!deepEqual(current, earlier)) await run.store.write((tx) => sightings.write(tx, current));

  const settled = Object.entries(current).filter(([, { since }]) => now - since >= DAMAGE_SETTLES_MS);
  if (settled.length === 0 || !(await readsAreSound(run, verified))) return;
  for (const [name] of settled) await run.transport.remove(name);
}
