// expo-sqlite's async API over Node's real SQLite. Named databases outlive a relaunch, as files would.
import { nodeDatabase } from '../../scripts/node-database';

const stored: Map<string, ReturnType<typeof nodeDatabase>> = (globalThis.storedDatabases ??= new Map());

export const defaultDatabaseDirectory = '/documents/SQLite';

export async function openDatabaseAsync(name: string) {
  const database = stored.get(name) ?? nodeDatabase();
  if (name !== ':memory:') stored.set(name, database);
  return {
    execAsync: database.execute,
    closeAsync: async () => {},
    prepareAsync: async (sql: string) => ({
      executeForRawResultAsync: async (params) => {
        const rows = await database.query(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}

export async function deleteDatabaseAsync(name: string) {
  if (!stored.delete(name)) throw new Error(`Database '${name}' not found`);
}
