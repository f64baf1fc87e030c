import type { Database, FileStore } from '@/core/storage';
import { afterAccepting, afterDeleteAll, afterErased, type SyncLink } from '@/core/sync/link';
import { randomId } from '@/core/sync/seal';
import { causeOf, Refusal } from '@/core/wording';
import { attachments } from './schema';
import { allTables, type Store, type Tx } from './store';
import { forgetUnusedSecrets, type SyncEngine } from './sync/engine';
import { syncLink } from './sync/link';
import { ERASE_STEPS, unfinishedErase, type EraseStep } from './sync/unfinished-erase';

export interface ErasableDevice {
  engine: SyncEngine;
  database: Pick<Database, 'removeMigrationCopy'>;
  clearAlerts(): Promise<void>;
}

async function clearTables(tx: Tx): Promise<void> {
  for (const table of allTables) await tx.delete(table);
}

/** A step that is finished late must spare files attached since the delete. */
async function clearFiles({ store, files }: SyncEngine): Promise<void> {
  const attached = await store.read((db) => db.select({ id: attachments.id }).from(attachments).limit(1));
  if (attached.length === 0) await files.clear();
}

/** Runs the steps that a delete-all has left. One that fails stops no other, and is kept for the next start. */
export async function finishErasing({ engine, database, clearAlerts }: ErasableDevice): Promise<void> {
  const steps: Record<EraseStep, () => Promise<void>> = {
    alerts: clearAlerts,
    files: () => clearFiles(engine),
    migrationCopy: database.removeMigrationCopy,
    secrets: () => forgetUnusedSecrets(engine),
    freePages: engine.store.compact,
  };
  const failures = new Map<EraseStep, string>();
  for (const step of await engine.store.read(unfinishedErase.read)) {
    await steps[step]().catch((error: unknown) => failures.set(step, causeOf(error)));
  }
  await engine.store.write((tx) => unfinishedErase.write(tx, [...failures.keys()]));
  if (failures.size > 0) {
    const causes = [...failures.values()].join(' ');
    throw new Refusal(
      `Your entries are deleted, but some traces remain until the app next starts. ${causes}`,
    );
  }
}

function erase(device: ErasableDevice, relink: (link: SyncLink) => SyncLink): Promise<void> {
  return device.engine.alone(async () => {
    await device.engine.store.write(async (tx) => {
      const link = relink(await syncLink.read(tx));
      await clearTables(tx);
      await syncLink.write(tx, link);
      await unfinishedErase.write(tx, [...ERASE_STEPS]);
    });
    await finishErasing(device);
  });
}

/** Erases this device at once. The next sync that reaches the cloud copy erases that. */
export function deleteAll(device: ErasableDevice): Promise<void> {
  return erase(device, (link) => afterDeleteAll(link, () => randomId(device.engine.cipher)));
}

/** Follows a delete-all made on another device, and leaves alone whatever has been synced since. */
export function eraseHereToo(device: ErasableDevice): Promise<void> {
  return erase(device, (link) => afterErased(afterAccepting(link)));
}

/** The demo has only its own memory. It is given nothing else, so it can reach nothing else. */
export async function clearDemo({ store, files }: { store: Store; files: FileStore }): Promise<void> {
  await store.write(clearTables);
  await files.clear();
}
