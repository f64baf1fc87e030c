import { max } from 'drizzle-orm';
import { newLink, SyncLinkSchema, type SyncLink } from '@/core/sync/link';
import { changes } from '../schema';
import { defineSetting } from '../settings';
import type { Db, Tx } from '../store';

/** iCloud is on from the start wherever it exists. */
export const syncLink = defineSetting('syncLink', SyncLinkSchema, newLink('icloud'));

export async function updateLink(tx: Tx, update: (link: SyncLink) => SyncLink): Promise<void> {
  await syncLink.write(tx, update(await syncLink.read(tx)));
}

export async function readEndOfLog(db: Db): Promise<number> {
  const [end] = await db.select({ seq: max(changes.seq) }).from(changes);
  return end?.seq ?? 0;
}

export async function readSyncState(db: Db): Promise<{ link: SyncLink; hasUnsent: boolean }> {
  const link = await syncLink.read(db);
  return { link, hasUnsent: (await readEndOfLog(db)) > (link.lastSync?.through ?? 0) };
}
