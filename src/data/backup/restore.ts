import { deepEqual } from 'fast-equals';
import {
  changesToRestore,
  FROM_NEWER_VERSION,
  valuesOf,
  type Backup,
  type BackupRow,
  type OpenedBackup,
} from '@/core/backup';
import { inBatches, type OnProgress } from '@/core/batches';
import { compareChanges, foldRow, type Change, type Fields } from '@/core/changes';
import { ATTACHMENT_FOLDER, attachmentPath } from '@/core/records';
import type { FileStorage } from '@/core/storage';
import { Refusal } from '@/core/wording';
import { importHealthDays, planHealthImport } from '../health';
import { syncedTables, type SyncedTable } from '../schema/synced-table';
import { BATCH_SIZE, readHistories, type Db, type Store } from '../store';
import { attachedIn } from './export';
import { FAMILY, rowKey } from './family';

/** A row that the backup holds, but that was deleted here after it was made. */
export interface DeletedSince {
  key: string;
  noun: string;
  values: Fields;
}

export interface RestorePreview {
  /** Counts by what the rows are called, such as "check-in". */
  added: Record<string, number>;
  updated: Record<string, number>;
  /** Rows that are here, but had been deleted on the backup's device. */
  removed: Record<string, number>;
  deletedSince: DeletedSince[];
  /** Attached files that this device lacks: those that the backup has, and those that it has not. */
  files: { added: number; absent: number };
}

interface Comparison {
  kin: (typeof FAMILY)[number];
  table: SyncedTable;
  rows: { row: BackupRow; history: Change[] }[];
}

async function* compareInBatches(
  db: Db,
  backup: Backup,
  onProgress?: OnProgress,
): AsyncGenerator<Comparison> {
  if (Object.keys(backup.tables).some((name) => !syncedTables.has(name)))
    throw new Refusal(FROM_NEWER_VERSION);
  const total = Object.values(backup.tables).reduce((sum, rows) => sum + rows.length, 0);
  let done = 0;
  for (const kin of FAMILY) {
    const table = syncedTables.get(kin.name) as SyncedTable;
    for (const batch of inBatches(backup.tables[kin.name] ?? [], BATCH_SIZE)) {
      const histories = await readHistories(
        db,
        kin.name,
        batch.map((row) => row.id),
      );
      yield { kin, table, rows: batch.map((row) => ({ row, history: histories.get(row.id) ?? [] })) };
      onProgress?.((done += batch.length) / total);
    }
  }
}

function wasDeletedSince(row: BackupRow, history: readonly Change[]): boolean {
  const latest = [...history].sort(compareChanges).at(-1);
  return (
    !row.deleted &&
    latest?.fields.deleted === true &&
    compareChanges(latest, { id: row.changeId, stamp: row.updatedAt }) > 0
  );
}

export async function previewRestore(
  store: Store,
  files: FileStorage,
  backup: OpenedBackup,
  onProgress?: OnProgress,
): Promise<RestorePreview> {
  const preview: RestorePreview = {
    added: {},
    updated: {},
    removed: {},
    deletedSince: [],
    files: { added: 0, absent: 0 },
  };
  const tally = (effect: 'added' | 'updated' | 'removed', noun: string, count = 1): void => {
    if (count > 0) preview[effect][noun] = (preview[effect][noun] ?? 0) + count;
  };
  const deletedKeys = new Set<string>();

  await store.read(async (db) => {
    for await (const { kin, table, rows } of compareInBatches(db, backup, onProgress)) {
      for (const { row, history } of rows) {
        const key = rowKey(kin.name, row.id);
        const wentWithParent = kin.parentKeysOf(row).some((parent) => deletedKeys.has(parent));
        if (wentWithParent && kin.isParent) deletedKeys.add(key);
        if (history.length === 0) {
          tally('added', kin.noun, row.deleted ? 0 : 1);
        } else if (wasDeletedSince(row, history)) {
          deletedKeys.add(key);
          // A child that went with its parent comes back with it, and is not listed.
          if (!wentWithParent) preview.deletedSince.push({ key, noun: kin.noun, values: valuesOf(row) });
        } else {
          const news = changesToRestore(row, kin.name, history, () => 'preview');
          if (news.length === 0) continue;
          const [before, after] = [
            foldRow(history, table.rules),
            foldRow([...history, ...news], table.rules),
          ];
          if (before.live !== after.live) tally(after.live ? 'added' : 'removed', kin.noun);
          else if (after.live && !deepEqual(before.values, after.values)) tally('updated', kin.noun);
        }
      }
    }
    const health = await planHealthImport(db, backup.healthDays);
    tally('added', 'health day', health.added);
    tally('updated', 'health day', health.updated);
  });

  const here = new Set(await files.list(ATTACHMENT_FOLDER));
  for (const { id, hash } of attachedIn(backup)) {
    if (!here.has(hash) && !deletedKeys.has(rowKey('attachments', id)))
      preview.files[backup.files.has(hash) ? 'added' : 'absent'] += 1;
  }
  return preview;
}

/** Merges a backup in one transaction. `bringBack` holds the keys of the deleted rows that the person chose. */
export async function restore(
  store: Store,
  files: FileStorage,
  backup: OpenedBackup,
  bringBack: readonly string[],
  onProgress?: OnProgress,
): Promise<void> {
  // Files come first, so that no row names a missing one. If the rows then fail, the next start clears the files away.
  for (const [hash, content] of backup.files) {
    if (!(await files.has(attachmentPath(hash)))) await files.write(attachmentPath(hash), content);
  }
  const returning = new Set(bringBack);
  await store.write(async (tx) => {
    for await (const { kin, table, rows } of compareInBatches(tx, backup, onProgress)) {
      const [news, revived]: [Change[], (Fields & { id: string })[]] = [[], []];
      for (const { row, history } of rows) {
        const key = rowKey(kin.name, row.id);
        const isReturning = [key, ...kin.parentKeysOf(row)].some((chosen) => returning.has(chosen));
        // An exercise is not marked when its program is deleted, but its photos are.
        if (isReturning && kin.isParent) returning.add(key);
        if (!wasDeletedSince(row, history)) news.push(...changesToRestore(row, kin.name, history, tx.newId));
        else if (isReturning) revived.push({ ...valuesOf(row), id: row.id });
      }
      await tx.merge(news);
      await tx.putAll(table.table, revived);
    }
    await importHealthDays(tx, backup.healthDays);
  });
}
