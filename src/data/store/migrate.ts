import { eq } from 'drizzle-orm';
import { inBatches } from '@/core/batches';
import type { Database } from '@/core/storage';
import { Refusal } from '@/core/wording';
import { changes } from '../schema/log';
import type { SyncedTable } from '../schema/synced-table';
import { BATCH_SIZE } from './bulk';
import { readHistories, showHistories } from './histories';
import { inTransaction } from './session';
import type { Db } from './types';

/** The log may hold tables and fields, sent by a newer device, that only now have a place to show. */
async function showWholeLog(db: Db, tables: Iterable<SyncedTable>): Promise<void> {
  for (const table of tables) {
    const rows = await db
      .selectDistinct({ id: changes.rowId })
      .from(changes)
      .where(eq(changes.table, table.name));
    for (const batch of inBatches(
      rows.map((row) => row.id),
      BATCH_SIZE,
    )) {
      await showHistories(db, table, await readHistories(db, table.name, batch));
    }
  }
}

/** Brings the database up to date in one transaction. `user_version` counts the migrations that it has had. */
export async function migrate(
  database: Database,
  db: Db,
  migrations: readonly string[],
  tables: Iterable<SyncedTable>,
): Promise<void> {
  const version = Number((await database.query('pragma user_version', []))[0]?.[0]);
  if (version === migrations.length) return;
  if (version > migrations.length)
    throw new Refusal('Your data was saved by a newer version of the app. Update the app to open it.');
  if (version > 0) await database.saveMigrationCopy();
  await inTransaction(database, async () => {
    for (const script of migrations.slice(version)) await database.execute(script);
    if (version > 0) await showWholeLog(db, tables);
    await database.execute(`pragma user_version = ${migrations.length}`);
  });
}
