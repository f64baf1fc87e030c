import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage, OutgoingFile } from '@/core/storage';
import { clearCache, discard, temporaryFile, temporaryFolder } from './cache';

// Found afresh on each use, because the app's folder moves when the app is updated.
const stored = (path: string): File => new File(Paths.document, 'files', path);

async function writeToCache(name: string, bytes: Uint8Array): Promise<File> {
  const file = temporaryFile(name);
  file.create();
  await file.write(bytes);
  return file;
}

export const deviceFiles: FileStorage = {
  write: async (path, bytes) => {
    const whole = await writeToCache('partial', bytes);
    const folder = whole.parentDirectory;
    stored(path).parentDirectory.create({ intermediates: true, idempotent: true });
    await whole.move(stored(path), { overwrite: true });
    discard(folder);
  },
  read: (path) => stored(path).bytes(),
  has: async (path) => stored(path).exists,
  list: async (name) => {
    const folder = new Directory(Paths.document, 'files', name);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => discard(stored(path)),
  clear: async () => {
    discard(new Directory(Paths.document, 'files'));
    clearCache();
  },
};

/** A copy with a proper name, for an image view or another app to read. */
export async function temporaryCopy({
  name,
  bytes,
}: OutgoingFile): Promise<{ url: string; release(): void }> {
  const file = await writeToCache(name, bytes);
  return { url: file.uri, release: () => discard(file.parentDirectory) };
}

/** Another app may still be reading a shared copy after its sheet closes, so those wait for the next start. */
export function discardTemporaryCopies(): void {
  discard(temporaryFolder());
}

/** Phones never evict an app's documents. */
export async function askToKeepStorage(): Promise<boolean> {
  return true;
}
