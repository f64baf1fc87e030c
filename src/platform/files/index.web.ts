import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { missingFile, namesInFolder, type FileStorage, type OutgoingFile } from '@/core/storage';

const shelf = createStore('recovery-files', 'files');

export const deviceFiles: FileStorage = {
  write: (path, bytes) => set(path, bytes, shelf),
  read: async (path) => (await get<Uint8Array>(path, shelf)) ?? missingFile(path),
  has: async (path) => (await keys(shelf)).includes(path),
  list: async (folder) => namesInFolder(await keys<string>(shelf), folder),
  remove: (path) => del(path, shelf),
  clear: () => clear(shelf),
};

export async function temporaryCopy({
  mime,
  bytes,
}: OutgoingFile): Promise<{ url: string; release(): void }> {
  const url = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }));
  return { url, release: () => URL.revokeObjectURL(url) };
}

/** A page's temporary copies end with the page. */
export function discardTemporaryCopies(): void {}

/** Asks the browser not to clear this site's data when space runs low. */
export function askToKeepStorage(): Promise<boolean> {
  return navigator.storage.persist();
}
