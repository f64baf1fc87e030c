import { File, Paths } from 'expo-file-system';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { SyncFailure, type Transport } from '@/core/sync/transport';

/** The container's root, which the Files app does not show. */
const SCOPE = CloudStorageScope.AppData;
/** How some iOS versions list a file that is not downloaded yet. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;
const { DELETE_ERROR, DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND, WRITE_ERROR } =
  CloudStorageErrorCode;

function hasCode(error: unknown, ...codes: CloudStorageErrorCode[]): boolean {
  return error instanceof CloudStorageError && codes.includes(error.code);
}

function explain(cause: unknown): never {
  if (hasCode(cause, DIRECTORY_NOT_FOUND)) throw new SyncFailure('icloud-signed-out', { cause });
  if (hasCode(cause, WRITE_ERROR)) throw new SyncFailure('icloud-write', { cause });
  throw cause;
}

/** The library moves bytes only by copying local files, named by a plain path and not a URI. */
async function throughLocalFile<T>(name: string, work: (file: File, path: string) => Promise<T>): Promise<T> {
  const file = new File(Paths.cache, `icloud-${name}`);
  const discard = (): void => {
    if (file.exists) file.delete();
  };
  discard();
  try {
    return await work(file, decodeURIComponent(file.uri.replace('file://', '')));
  } finally {
    discard();
  }
}

async function requestDownload(name: string): Promise<void> {
  try {
    await CloudStorage.triggerSync(name, SCOPE);
  } catch (error) {
    // Usual for a while after a reinstall. The next sync asks again.
    if (!hasCode(error, FILE_NOT_DOWNLOADABLE)) explain(error);
  }
}

async function isListed(name: string): Promise<boolean> {
  return (await iCloudDrive.list()).some((file) => file.name === name);
}

/** Reads and writes the device's copy of the container. iOS moves the files, and does not say when. */
export const iCloudDrive: Transport = {
  confirmsUploads: false,

  async list() {
    const listed = await CloudStorage.readdir('/', SCOPE).catch(explain);
    const names = new Set(listed.map((name) => name.replace(PLACEHOLDER, '$1')));
    return [...names].map((name) => ({ name, bytes: null }));
  },

  read: (name) =>
    throughLocalFile(name, async (file, path) => {
      try {
        await CloudStorage.downloadFile(name, path, SCOPE);
      } catch (error) {
        // A file that is not downloaded is either not found or, when listed under its own name, can't be copied.
        if (!hasCode(error, FILE_NOT_FOUND, WRITE_ERROR)) explain(error);
        await requestDownload(name);
        return null;
      }
      return file.bytes();
    }),

  create: (name, bytes) =>
    throughLocalFile(name, async (file, path) => {
      await file.write(bytes);
      await CloudStorage.uploadFile(name, path, { mimeType: 'application/octet-stream' }, SCOPE).catch(
        explain,
      );
    }),

  async remove(name) {
    for (const path of [name, `.${name}.icloud`]) {
      try {
        return await CloudStorage.unlink(path, SCOPE);
      } catch (error) {
        if (!hasCode(error, DELETE_ERROR)) explain(error);
      }
    }
    // The library has one code for "not there" and "could not delete".
    if (await isListed(name)) throw new Error('iCloud Drive would not delete a file.');
  },
};
