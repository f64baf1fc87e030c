import { count, eq, getTableName, sql } from 'drizzle-orm';
import {
  backupRowOf,
  packBackup,
  writeBackupJson,
  type Backup,
  type BackupRow,
  type Sha256,
} from '@/core/backup';
import { breathe, inBatches, type OnProgress } from '@/core/batches';
import type { RowRules } from '@/core/changes';
import { ATTACHMENT_FOLDER, attachmentPath, type Attachment } from '@/core/records';
import type { FileStorage, OutgoingFile } from '@/core/storage';
import { readHealthDays } from '../health';
import { attachments, changes, painMarks } from '../schema';
import { syncedTables } from '../schema/synced-table';
import { readHistories, type Db, type Histories, type Store } from '../store';
import { FAMILY, rowKey } from './family';

const ROWS_PER_PAGE = 2000;

export interface BackupServices {
  store: Store;
  files: FileStorage;
  sha256: Sha256;
}

async function readTable(
  db: Db,
  table: string,
  rules: RowRules,
  onRowsRead: (count: number) => void,
): Promise<BackupRow[]> {
  const rowIds = db
    .selectDistinct({ id: changes.rowId })
    .from(changes)
    .where(eq(changes.table, table))
    .orderBy(changes.rowId)
    .as('rowIds');
  const [found] = await db.select({ list: sql<string>`json_group_array(${rowIds.id})` }).from(rowIds);
  const pages = inBatches(JSON.parse(found?.list ?? '[]') as string[], ROWS_PER_PAGE);
  const rows: BackupRow[] = [];
  const convert = (histories: Histories): void => {
    for (const [id, history] of histories) {
      const row = backupRowOf(id, history, rules);
      if (row) rows.push(row);
    }
    onRowsRead(histories.size);
  };
  // The database's thread reads one page while this one converts the page before.
  let read: Histories = new Map();
  for (const page of pages) {
    const earlier = read;
    [read] = await Promise.all([readHistories(db, table, page), breathe().then(() => convert(earlier))]);
  }
  convert(read);
  return rows;
}

async function readBackup(db: Db, onProgress?: OnProgress): Promise<Backup> {
  const [{ total } = { total: 0 }] = await db.select({ total: count() }).from(changes);
  let read = 0;
  const tables: Backup['tables'] = {};
  const livingParents = new Set<string>();
  for (const { name, isParent, parentKeysOf } of FAMILY) {
    const rules = syncedTables.get(name)?.rules;
    if (!rules) throw new Error(`${name} is not a synced table.`);
    const rows = await readTable(db, name, rules, (rowsRead) =>
      onProgress?.((read += rowsRead) / (total || 1)),
    );
    tables[name] = rows.filter((row) => {
      // A deleted row leaves only its id, but a pain mark's id says where it hurt.
      if (row.deleted) return name !== getTableName(painMarks);
      const parents = parentKeysOf(row);
      if (parents.length > 0 && !parents.some((key) => livingParents.has(key))) return false;
      if (isParent) livingParents.add(rowKey(name, row.id));
      return true;
    });
  }
  return { exportedAt: db.moment.now, tables, healthDays: await readHealthDays(db) };
}

/** One for each distinct file. */
export function attachedIn(backup: Backup): Attachment[] {
  const rows = (backup.tables[getTableName(attachments)] ?? []).filter(
    (row) => !row.deleted,
  ) as unknown as Attachment[];
  return [...new Map(rows.map((row) => [row.hash, row])).values()];
}

async function readJson(
  { store, sha256 }: BackupServices,
  onProgress?: OnProgress,
): Promise<{ backup: Backup; json: Uint8Array; stem: string }> {
  const { backup, today } = await store.read(async (db) => ({
    backup: await readBackup(db, (done) => onProgress?.(0.8 * done)),
    today: db.moment.today,
  }));
  const json = await writeBackupJson(backup, sha256, (done) => onProgress?.(0.8 + 0.2 * done));
  return { backup, json, stem: `recovery-tracker-${today}` };
}

export async function makeJsonExport(
  services: BackupServices,
  onProgress?: OnProgress,
): Promise<OutgoingFile> {
  const { json, stem } = await readJson(services, onProgress);
  return { name: `${stem}.json`, mime: 'application/json', bytes: json };
}

/** `filesLeftOut` counts attachments whose files are not on this device. */
export async function makeBackup(
  services: BackupServices,
  onProgress?: OnProgress,
): Promise<OutgoingFile & { filesLeftOut: number }> {
  const { files } = services;
  const { backup, json, stem } = await readJson(services, (done) => onProgress?.(0.8 * done));
  const attached = attachedIn(backup);
  const here = new Set(await files.list(ATTACHMENT_FOLDER));
  const present = attached.filter(({ hash }) => here.has(hash));
  const bytes = await packBackup(
    json,
    present.map((file) => ({ ...file, read: () => files.read(attachmentPath(file.hash)) })),
    (done) => onProgress?.(0.8 + 0.2 * done),
  );
  return {
    name: `${stem}-backup.zip`,
    mime: 'application/zip',
    bytes,
    filesLeftOut: attached.length - present.length,
  };
}
