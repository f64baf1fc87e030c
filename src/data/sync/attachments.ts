import { and, asc, eq, not, notInArray } from 'drizzle-orm';
import { foldRow, isDeleted, type Change } from '@/core/changes';
import { ATTACHMENT_FOLDER, attachmentPath } from '@/core/records';
import type { Unread } from '@/core/sync/activity';
import { fileNames, isListedWhole, type Sizes } from '@/core/sync/folder';
import type { Bytes } from '@/core/sync/transport';
import { attachments, changes, exercises, records } from '../schema';
import { isAmong, readHistories, type Db } from '../store';
import { forgetFiles } from './ledger';
import { noteDamaged, upload, type Run } from './run';

const nameOf = (run: Run, hash: string): string => fileNames.attachment(run.generation, run.seal.alias(hash));

async function download(run: Run, hash: string): Promise<Unread | null> {
  const name = nameOf(run, hash);
  const stored = await run.transport.read(name);
  if (!stored) return 'waiting';
  const content = await run.seal.open(stored).catch(() => null);
  if (!content || (await run.cipher.sha256(content)) !== hash) return noteDamaged(run, name, stored);
  await run.files.write(attachmentPath(hash), content);
  return null;
}

async function send(run: Run, hash: string): Promise<void> {
  const name = nameOf(run, hash);
  const content = (await run.files.read(attachmentPath(hash))) as Bytes;
  await upload(run, name, await run.seal.close(content));
  await run.store.write((tx) => forgetFiles(tx, [name]));
}

function endsDeleted(history: readonly Change[]): boolean {
  return isDeleted(foldRow(history, { fields: {}, required: [], together: [], keepRivals: [] }));
}

/** Deleted by a device that had not seen all their files. Those rows stay, since the owner may come back. */
async function readDeletedOwners(db: Db): Promise<string[]> {
  const missing = await db
    .selectDistinct({ id: attachments.ownerId })
    .from(attachments)
    .where(
      and(
        notInArray(attachments.ownerId, db.select({ id: records.id }).from(records)),
        notInArray(attachments.ownerId, db.select({ id: exercises.id }).from(exercises)),
      ),
    );
  const ids = missing.map(({ id }) => id);
  const histories = [
    ...(await readHistories(db, 'records', ids)),
    ...(await readHistories(db, 'exercises', ids)),
  ];
  return histories.filter(([, history]) => endsDeleted(history)).map(([id]) => id);
}

async function readDeletedHashes(db: Db, deletedOwners: readonly unknown[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: changes.rowId })
    .from(changes)
    .where(eq(changes.table, 'attachments'));
  const histories = await readHistories(
    db,
    'attachments',
    rows.map((row) => row.id),
  );
  const deleted = new Set<unknown>();
  const kept = new Set<unknown>();
  for (const history of histories.values()) {
    const isGone =
      endsDeleted(history) || history.some(({ fields }) => deletedOwners.includes(fields.ownerId));
    for (const { fields } of history) (isGone ? deleted : kept).add(fields.hash);
  }
  return [...deleted].filter((hash): hash is string => typeof hash === 'string' && !kept.has(hash));
}

/** Fetches the attachments that this device lacks, sends those that the folder lacks, and removes deleted ones. */
export async function syncAttachments(run: Run, sizes: Sizes): Promise<Unread[]> {
  const deletedOwners = await run.store.read(readDeletedOwners);
  // Smallest first, so that a file which the server won't take holds up as few as possible.
  const wanted = await run.store.read((db) =>
    db
      .selectDistinct({ hash: attachments.hash, bytes: attachments.bytes })
      .from(attachments)
      .where(not(isAmong(attachments.ownerId, deletedOwners)))
      .orderBy(asc(attachments.bytes)),
  );
  const here = new Set(await run.files.list(ATTACHMENT_FOLDER));
  const files = wanted.map(({ hash, bytes }) => ({
    hash,
    isHere: here.has(hash),
    isThere: isListedWhole(sizes, nameOf(run, hash), bytes + run.seal.addedBytes),
  }));

  if (sizes.size > files.filter((file) => file.isThere).length) {
    const hashes = await run.store.read((db) => readDeletedHashes(db, deletedOwners));
    const deleted = hashes.map((hash) => nameOf(run, hash));
    for (const name of deleted) if (sizes.has(name)) await run.transport.remove(name);
  }

  const unread = files.filter((file) => !file.isHere && !file.isThere).map((): Unread => 'waiting');
  const transfers = files.filter((file) => file.isHere !== file.isThere);
  for (const [done, { hash, isHere }] of transfers.entries()) {
    run.onProgress({ step: 'attachments', done, total: transfers.length });
    const problem = isHere ? await send(run, hash) : await download(run, hash);
    if (problem) unread.push(problem);
  }
  return unread;
}
