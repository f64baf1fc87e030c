import { and, count, eq, getTableName, gt } from 'drizzle-orm';
import {
  backupRowOf,
  packBackup,
  refuseOversizedBackup,
  writeBackupJson,
  type Backup,
  type BackupRow,
  type Sha256,
} from '@/core/backup';
import type { OnProgress } from '@/core/batches';
import type { RowRules } from '@/core/changes';
import { attachmentPath, type Attachment } from '@/core/records';
import type { FileStorage, OutgoingFile } from '@/core/storage';
import { readHealthDays } from '../health';
import { attachments, changes, painMarks } from '../schema';
import { syncedTables } from '../schema/synced-table';
import { readHistories, type Db, type Store } from '../store';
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
  onChangesRead: (count: number) => void,
): Promise<BackupRow[]> {
  const rows: BackupRow[] = [];
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { id: string }[] = await db
      .selectDistinct({ id: changes.rowId })
      .from(changes)
      .where(and(eq(changes.table, table), gt(changes.rowId, after)))
      .orderBy(changes.rowId)
      .limit(ROWS_PER_PAGE);
    const histories = await readHistories(
      db,
      table,
      page.map(({ id }) => id),
    );
    for (const [id, history] of histories) {
      const row = backupRowOf(id, history, rules);
      if (row) rows.push(row);
    }
    onChangesRead(histories.size);
    after = page[ROWS_PER_PAGE - 1]?.id;
  }
  return rows;
}

export async function readBackup(db: Db, onProgress?: OnProgress): Promise<Backup> {
  const [{ total } = { total: 0 }] = await db.select({ total: count() }).from(changes);
  let read = 0;
  const tables: Backup['tables'] = {};
  const livingParents = new Set<string>();
  for (const { name, isParent, parentKeysOf } of FAMILY) {
    const rules = syncedTables.get(name)?.rules;
    if (!rules) throw new Error(`${name} is not a synced table.`);
    const rows = await readTable(db, name, rules, (changesRead) =>
      onProgress?.((read += changesRead) / (total || 1)),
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

/** `filesLeftOut` counts attachments whose files have not yet reached this device by sync. */
export async function makeBackup(
  services: BackupServices,
  onProgress?: OnProgress,
): Promise<OutgoingFile & { filesLeftOut: number }> {
  const { backup, json, stem } = await readJson(services, onProgress);
  const attached = attachedIn(backup);
  // A kilobyte each is ample for the zip's own headers.
  refuseOversizedBackup(
    attached.reduce((sum, { bytes }) => sum + bytes + 1024, json.length + 1024),
    'Your entries and files come to',
  );
  const present = [];
  for (const { hash, mime } of attached) {
    const path = attachmentPath(hash);
    if (await services.files.has(path))
      present.push({ hash, mime, content: await services.files.read(path) });
  }
  return {
    name: `${stem}-backup.zip`,
    mime: 'application/zip',
    bytes: packBackup(json, present),
    filesLeftOut: attached.length - present.length,
  };
}
