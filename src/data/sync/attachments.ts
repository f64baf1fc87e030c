import { asc, eq } from 'drizzle-orm';
import { foldRow } from '@/core/changes';
import { ATTACHMENT_FOLDER, attachmentPath } from '@/core/records';
import type { Unread } from '@/core/sync/activity';
import { fileNames, isListedWhole, type Sizes } from '@/core/sync/folder';
import type { Bytes } from '@/core/sync/transport';
import { attachments, changes } from '../schema';
import { readHistories, type Db } from '../store';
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

/** Only a recorded delete counts. A row may also be missing because it is late, or from a newer version. */
async function readDeletedHashes(db: Db): Promise<string[]> {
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
    const { sources } = foldRow(history, { fields: {}, required: [], together: [], keepRivals: [] });
    for (const { fields } of history) (sources.deleted?.fields.deleted ? deleted : kept).add(fields.hash);
  }
  return [...deleted].filter((hash): hash is string => typeof hash === 'string' && !kept.has(hash));
}

/** Fetches the attachments that this device lacks, sends those that the folder lacks, and removes deleted ones. */
export async function syncAttachments(run: Run, sizes: Sizes): Promise<Unread[]> {
  // Smallest first, so that a file which the server won't take holds up as few as possible.
  const wanted = await run.store.read((db) =>
    db
      .selectDistinct({ hash: attachments.hash, bytes: attachments.bytes })
      .from(attachments)
      .orderBy(asc(attachments.bytes)),
  );
  const here = new Set(await run.files.list(ATTACHMENT_FOLDER));
  const files = wanted.map(({ hash, bytes }) => ({
    hash,
    isHere: here.has(hash),
    isThere: isListedWhole(sizes, nameOf(run, hash), bytes + run.seal.addedBytes),
  }));

  if (sizes.size > files.filter((file) => file.isThere).length) {
    const deleted = (await run.store.read(readDeletedHashes)).map((hash) => nameOf(run, hash));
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
