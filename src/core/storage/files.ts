import { createListeners } from '../listeners';
import type { FileStorage, FileStore } from './contract';

export function watchedFiles(storage: FileStorage): FileStore {
  const listeners = createListeners();
  return {
    ...storage,
    write: (path, bytes) => storage.write(path, bytes).then(listeners.notify),
    remove: (path) => storage.remove(path).then(listeners.notify),
    clear: () => storage.clear().then(listeners.notify),
    onChange: listeners.add,
  };
}

export function namesInFolder(paths: Iterable<string>, folder: string): string[] {
  return [...paths]
    .filter((path) => path.startsWith(`${folder}/`))
    .map((path) => path.slice(folder.length + 1));
}

export function missingFile(path: string): never {
  throw new Error(`The file ${path} is not on this device.`);
}

/** The demo's files, which end with it. */
export function memoryFiles(): FileStorage {
  const files = new Map<string, Uint8Array>();
  return {
    write: async (path, bytes) => void files.set(path, bytes),
    read: async (path) => files.get(path) ?? missingFile(path),
    has: async (path) => files.has(path),
    list: async (folder) => namesInFolder(files.keys(), folder),
    remove: async (path) => void files.delete(path),
    clear: async () => files.clear(),
  };
}

/** Makes a person's text safe as a file name on every system. */
export function safeFileName(title: string, extension: string): string {
  const cleaned = title
    .replace(/[\p{Cc}\p{Cf}\\/:*?"<>|#%]/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return `${[...cleaned].slice(0, 60).join('').trim() || 'file'}.${extension}`;
}

/** "1.8 MB". Sizes count in 1,024s, as the size limits do. */
export function sizeInWords(bytes: number): string {
  if (bytes < 1024 ** 2) return `${Math.ceil(bytes / 1024)} KB`;
  // Rounded up, so that a file just over a limit never reads as equal to it.
  const inUnits = (unit: number): number => Math.ceil((bytes / unit) * 10) / 10;
  return bytes < 1024 ** 3 ? `${inUnits(1024 ** 2)} MB` : `${inUnits(1024 ** 3)} GB`;
}
