/** The iOS half of react-native-cloud-storage 3.1: plain file calls on the device's copy of the container. */
import { File } from 'expo-file-system';

export const CloudStorageScope = { Documents: 'documents', AppData: 'app_data' };
export const CloudStorageErrorCode = {
  FILE_NOT_FOUND: 'ERR_FILE_NOT_FOUND',
  DIRECTORY_NOT_FOUND: 'ERR_DIRECTORY_NOT_FOUND',
  FILE_ALREADY_EXISTS: 'ERR_FILE_EXISTS',
  WRITE_ERROR: 'ERR_WRITE_ERROR',
  READ_ERROR: 'ERR_READ_ERROR',
  DELETE_ERROR: 'ERR_DELETE_ERROR',
  FILE_NOT_DOWNLOADABLE: 'ERR_FILE_NOT_DOWNLOADABLE',
};

export class CloudStorageError extends Error {
  code: string;
  constructor(message: string, code: string) {
    super(message);
    this.code = code;
  }
}

interface Item {
  bytes: Uint8Array;
  /** A file that is not downloaded is listed as `.name.icloud`, or under its own name with no content. */
  presence: 'downloaded' | 'placeholder' | 'dataless';
  requested?: boolean;
}

const freshState = () => ({
  signedIn: true,
  /** After a reinstall, downloads can't be requested for a while. */
  downloadable: true,
  /** An upload is a copy that is not atomic, so a full disk leaves part of the file. */
  diskFull: false,
  readOnly: false,
  /** Replace it to swap accounts, which raises no event. */
  container: new Map<string, Item>(),
});

export const fakeICloud = {
  ...freshState(),
  reset() {
    Object.assign(fakeICloud, freshState());
  },
  finishDownloads() {
    for (const item of fakeICloud.container.values()) if (item.requested) item.presence = 'downloaded';
  },
};

function fail(code: keyof typeof CloudStorageErrorCode): never {
  throw new CloudStorageError(code, CloudStorageErrorCode[code]);
}

function container(scope: string) {
  if (scope !== CloudStorageScope.AppData) throw new Error('Only AppData is hidden from the Files app.');
  return fakeICloud.signedIn ? fakeICloud.container : fail('DIRECTORY_NOT_FOUND');
}

const listedName = ([name, { presence }]: [string, Item]) =>
  presence === 'placeholder' ? `.${name}.icloud` : name;
const entryAt = (path: string, scope: string) =>
  [...container(scope)].find((entry) => listedName(entry) === path);

/** `URL(fileURLWithPath:)` takes a URI for a relative path, which leads nowhere. */
const localFile = (path: string, codeForUri: keyof typeof CloudStorageErrorCode) =>
  path.startsWith('/') ? new File(`file://${encodeURI(path)}`) : fail(codeForUri);

export const CloudStorage = {
  async readdir(path: string, scope: string) {
    const entries = [...container(scope)];
    return path === '/' ? ['Documents', ...entries.map(listedName)] : fail('READ_ERROR');
  },

  async triggerSync(path: string, scope: string) {
    const item = container(scope).get(path);
    if (!item || !fakeICloud.downloadable) fail('FILE_NOT_DOWNLOADABLE');
    item.requested = true;
  },

  async downloadFile(path: string, localPath: string, scope: string) {
    const [, item] = entryAt(path, scope) ?? fail('FILE_NOT_FOUND');
    const target = localFile(localPath, 'DIRECTORY_NOT_FOUND');
    if (target.exists) fail('FILE_ALREADY_EXISTS');
    if (item.presence === 'dataless') fail('WRITE_ERROR');
    await target.write(item.bytes);
  },

  async uploadFile(path: string, localPath: string, _options: { mimeType: string }, scope: string) {
    const items = container(scope);
    const source = localFile(localPath, 'FILE_NOT_FOUND');
    const bytes = source.exists ? await source.bytes() : fail('FILE_NOT_FOUND');
    const copied = fakeICloud.diskFull ? bytes.slice(0, bytes.length >> 1) : bytes;
    items.set(path, { bytes: copied, presence: 'downloaded' });
    if (fakeICloud.diskFull) fail('WRITE_ERROR');
  },

  async unlink(path: string, scope: string) {
    const [name] = entryAt(path, scope) ?? fail('DELETE_ERROR');
    if (fakeICloud.readOnly) fail('DELETE_ERROR');
    fakeICloud.container.delete(name);
  },
};
