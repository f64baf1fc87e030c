import { asc, eq } from 'drizzle-orm';
import { ATTACHMENT_FOLDER, attachmentFileName, attachmentPath, type Attachment } from '@/core/records';
import type { FileStorage, PickedFile } from '@/core/storage';
import { attachments } from './schema';
import { isAmong, type Db, type Store, type Tx } from './store';

/** A file that is safely stored, but belongs to nothing yet. */
export type StoredFile = Pick<Attachment, 'name' | 'mime' | 'bytes' | 'hash'>;

/** Checks a chosen file and copies it in. The copy comes before its row, so that no row names a missing file. */
export async function storeFile(
  file: PickedFile,
  files: FileStorage,
  sha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>,
): Promise<StoredFile> {
  const { readAttachable } = await import('@/core/records/attachment-check');
  const { bytes, mime } = await readAttachable(file);
  const hash = await sha256(bytes as Uint8Array<ArrayBuffer>);
  await files.write(attachmentPath(hash), bytes);
  return { name: attachmentFileName({ name: file.name, mime }), mime, bytes: bytes.length, hash };
}

export function readAttachments(db: Db, ownerId: string): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .where(eq(attachments.ownerId, ownerId))
    .orderBy(asc(attachments.addedAt));
}

/** Attaching the same content twice gives one attachment. */
export function attach(tx: Tx, ownerId: string, file: StoredFile): Promise<void> {
  return tx.put(attachments, {
    ...file,
    id: `${ownerId}:${file.hash.slice(0, 16)}`,
    ownerId,
    addedAt: tx.moment.now,
  });
}

export function detach(tx: Tx, id: string): Promise<void> {
  return tx.remove(attachments, id);
}

export async function detachAllFrom(tx: Tx, ownerIds: readonly string[]): Promise<void> {
  const attached = await tx
    .select({ id: attachments.id })
    .from(attachments)
    .where(isAmong(attachments.ownerId, ownerIds));
  await tx.removeAll(
    attachments,
    attached.map(({ id }) => id),
  );
}

/** A removed attachment's file stays until the next start, so that Undo can bring it back. */
export async function removeUnusedFiles(store: Store, files: FileStorage): Promise<void> {
  const stored = await files.list(ATTACHMENT_FOLDER);
  if (stored.length === 0) return;
  const used = await store.read((db) => db.selectDistinct({ hash: attachments.hash }).from(attachments));
  const hashes = new Set(used.map(({ hash }) => hash));
  for (const hash of stored) if (!hashes.has(hash)) await files.remove(attachmentPath(hash));
}
