import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Database, SqlConnection } from '@/core/storage';

export const DATABASE_NAME = 'recovery.db';
const MIGRATION_COPY_NAME = 'before-migration.db';
const STATEMENTS_KEPT = 200;

function connect(sqlite: SQLiteDatabase): SqlConnection {
  // Preparing and finalizing each cost a trip to another thread.
  const statements = new Map<string, SQLiteStatement[]>();
  const finalizeIdle = async (): Promise<void> => {
    const idle = [...statements.values()].flat();
    statements.clear();
    for (const statement of idle) await statement.finalizeAsync();
  };
  return {
    query: async (sql, params) => {
      if (statements.size > STATEMENTS_KEPT) await finalizeIdle();
      // A statement is taken out while it runs, since the same query may be running twice.
      const statement = statements.get(sql)?.pop() ?? (await sqlite.prepareAsync(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        statements.set(sql, [...(statements.get(sql) ?? []), statement]);
      }
    },
    execute: (sql) => sqlite.execAsync(sql),
  };
}

export async function openStoredDatabase(pragmas: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(DATABASE_NAME);
  await sqlite.execAsync(pragmas);
  return {
    ...connect(sqlite),
    saveMigrationCopy: async () => {
      const copy = await openDatabaseAsync(MIGRATION_COPY_NAME);
      await backupDatabaseAsync({ sourceDatabase: sqlite, destDatabase: copy }).finally(() =>
        copy.closeAsync(),
      );
    },
    removeMigrationCopy: async () => {
      // Deleting an absent database is an error, and opening one is the only way to know that it exists.
      await (await openDatabaseAsync(MIGRATION_COPY_NAME)).closeAsync();
      await deleteDatabaseAsync(MIGRATION_COPY_NAME);
    },
  };
}

/** A database that ends with the process, and so is never migrated twice or copied. */
export async function openMemoryDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync(':memory:', { useNewConnection: true });
  const nothingToCopy = (): Promise<void> => Promise.resolve();
  return { ...connect(sqlite), saveMigrationCopy: nothingToCopy, removeMigrationCopy: nothingToCopy };
}
