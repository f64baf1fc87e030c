import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { Database } from '@/core/storage';
import { DATABASE_NAME, openStoredDatabase } from './connection';

export { openMemoryDatabase } from './connection';

export function openDatabase(): Promise<Database> {
  return openStoredDatabase(
    'pragma busy_timeout = 5000; pragma journal_mode = wal; pragma synchronous = full',
  );
}

/** A phone runs one copy of the app, so the database is always this one's. */
export async function claimDatabase(_whileOpenElsewhere: () => void): Promise<void> {}

/** The database's files as they lie on disk, by name, for when they will not open. */
export async function readDatabaseFiles(): Promise<Record<string, Uint8Array>> {
  const found: Record<string, Uint8Array> = {};
  for (const name of [DATABASE_NAME, `${DATABASE_NAME}-wal`]) {
    const file = new File(`file://${String(defaultDatabaseDirectory).replace(/^file:\/\//, '')}`, name);
    if (file.exists) found[name] = await file.bytes();
  }
  return found;
}
