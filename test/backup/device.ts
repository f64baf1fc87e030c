import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { openBackup } from '@/core/backup';
import { makeBackup } from '@/data/backup/export';
import { previewRestore, restore } from '@/data/backup/restore';
import { readHealthDays } from '@/data/health';
import { rivals } from '@/data/schema';
import { syncedTables } from '@/data/schema/synced-table';

export const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');
export const picked = (bytes: Uint8Array, name = 'file') => ({
  name,
  size: bytes.length,
  bytes: async () => bytes,
});
export const pdfOf = (text: string) => picked(new TextEncoder().encode(`%PDF-1.4 ${text}`), `${text}.pdf`);

export const backUp = async (device) => (await makeBackup({ ...device, sha256 })).bytes;

/** Restores as the screen does, and gives the preview that it would have shown. */
export async function restoreOn({ store, files }, bytes: Uint8Array, choose = (_deleted) => false) {
  const backup = await openBackup(picked(bytes), sha256);
  const preview = await previewRestore(store, files, backup);
  await restore(
    store,
    files,
    backup,
    preview.deletedSince.filter(choose).map(({ key }) => key),
  );
  return preview;
}

/** Everything that the person can see, by table. */
export const everythingOn = ({ store }) =>
  store.read(async (db) => {
    const all = { healthDays: await readHealthDays(db), rivals: await db.select().from(rivals) };
    for (const { table } of syncedTables.values())
      all[getTableName(table)] = await db.select().from(table).orderBy(table.id);
    return all;
  });
