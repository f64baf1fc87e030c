import { Paths } from 'expo-file-system';
import { keepsTheTransportContract } from '@test/sync/transport-contract';
import { iCloudDrive } from './drive';

const { fakeICloud } = require('react-native-cloud-storage');
const bytes = new Uint8Array([1, 2, 3, 4]);

keepsTheTransportContract(() => {
  fakeICloud.reset();
  return iCloudDrive;
});

describe.each(['placeholder', 'dataless'])('a %s file from another device', (presence) => {
  beforeEach(() => fakeICloud.container.set('file', { bytes, presence }));

  test('is listed under its own name, asked for, and read once it has arrived', async () => {
    expect(await iCloudDrive.list()).toContainEqual({ name: 'file', bytes: null });
    expect(await iCloudDrive.read('file')).toBeNull();
    fakeICloud.finishDownloads();
    expect(Array.from((await iCloudDrive.read('file'))!)).toEqual([1, 2, 3, 4]);
  });

  test('waits when it can’t be asked for yet', async () => {
    fakeICloud.downloadable = false;
    expect(await iCloudDrive.read('file')).toBeNull();
  });

  test('is removed without being downloaded', async () => {
    await iCloudDrive.remove('file');
    expect(fakeICloud.container.size).toBe(0);
  });
});

test('every call says when iCloud is signed out', async () => {
  fakeICloud.signedIn = false;
  const { list, read, create, remove } = iCloudDrive;
  for (const call of [list, () => read('file'), () => create('file', bytes), () => remove('file')]) {
    await expect(call()).rejects.toMatchObject({ problem: 'icloud-signed-out' });
  }
});

test('a full device is named, and no copy stays in the cache', async () => {
  fakeICloud.diskFull = true;
  await expect(iCloudDrive.create('file', bytes)).rejects.toThrow('out of space');
  expect(Paths.cache.list()).toEqual([]);
});

test('a file that can’t be deleted is not reported as deleted', async () => {
  await iCloudDrive.create('file', bytes);
  fakeICloud.readOnly = true;
  await expect(iCloudDrive.remove('file')).rejects.toThrow('would not delete');
});

test.each([true, false])('a build with iCloud set to %s offers it accordingly', (flag) => {
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { iCloud: flag } } }));
    expect(require('./index').iCloud !== null).toBe(flag);
  });
});
