import { Directory, File, Paths } from 'expo-file-system';
import { randomId } from '../random';

/** iOS keeps folders of its own in the app's cache, and does not let the app delete them. */
const OWNED_BY_IOS = /^(com\.apple\.|Snapshots$)/;

export const temporaryFolder = (): Directory => new Directory(Paths.cache, 'temporary');

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A place for one file of this name, which is cleared when the app next starts. */
export function temporaryFile(name: string): File {
  const folder = new Directory(temporaryFolder(), randomId());
  folder.create({ intermediates: true });
  // The library leaves these unescaped in the file's address, and Android then refuses the address.
  return new File(folder, name.replaceAll('[', '(').replaceAll(']', ')').replace(/[|^]/g, '_'));
}

/** Takes the copies that libraries make too. */
export function clearCache(): void {
  if (!Paths.cache.exists) return;
  for (const entry of Paths.cache.list()) if (!OWNED_BY_IOS.test(entry.name)) discard(entry);
}
