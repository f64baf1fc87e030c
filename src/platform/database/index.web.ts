import type { Database } from '@/core/storage';
import { openStoredDatabase } from './connection';

export { openMemoryDatabase } from './connection';

/** Long enough for the page that a reload replaces to let go. */
const HANDOVER_MS = 700;
/** expo-sqlite keeps each file in this folder, behind a header that starts with the file's path. */
const POOL = { folder: 'expo-sqlite', pathBytes: 512, headerBytes: 4096 };

export function openDatabase(): Promise<Database> {
  // This tab alone holds the file, so SQLite need not look for another's changes before each statement.
  return openStoredDatabase(
    'pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma cache_size = -16000',
  );
}

let claim: Promise<void> | undefined;

/** Only one tab can hold the database. Resolves when this one does, which may be when another closes. */
export function claimDatabase(whileOpenElsewhere: () => void): Promise<void> {
  return (claim ??= new Promise((resolve, reject) => {
    if (!window.isSecureContext)
      throw new Error('Browsers keep a database only for pages served over HTTPS or from this computer.');
    const waiting = setTimeout(whileOpenElsewhere, HANDOVER_MS);
    const holdUntilClosed = (): Promise<never> => {
      clearTimeout(waiting);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request('recovery-database', holdUntilClosed).catch(reject);
  }));
}

/** The database's files as they lie on disk, by name, for when they will not open. */
export async function readDatabaseFiles(): Promise<Record<string, Uint8Array>> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder);
  const found: Record<string, Uint8Array> = {};
  for await (const entry of folder.values()) {
    if (entry.kind !== 'file') continue;
    const bytes = new Uint8Array(await (await entry.getFile()).arrayBuffer());
    const path = new TextDecoder().decode(bytes.subarray(0, POOL.pathBytes)).split('\0', 1)[0];
    if (path) found[path.slice(path.lastIndexOf('/') + 1)] = bytes.subarray(POOL.headerBytes);
  }
  return found;
}
