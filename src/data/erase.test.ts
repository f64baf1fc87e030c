import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getTableName } from 'drizzle-orm';
import { attachmentPath } from '@/core/records';
import { newRecoveryCode } from '@/core/sync/recovery-code';
import { backUp, everythingOn, pdfOf, restoreOn, sha256 } from '@test/backup/device';
import { memoryCloud } from '@test/sync/cloud';
import { connectedDevice, CREDENTIALS, syncingDevice, type Device } from '@test/sync/device';
import { nodeDatabase } from '../../scripts/node-database';
import { attach, storeFile } from './attachments';
import { seedDemo } from './demo';
import { deleteAll, eraseHereToo, finishErasing } from './erase';
import { onboarded } from './profile';
import { allTables } from './store';
import { connectICloud, connectWebDav, acceptFolder, stopSyncing } from './sync/choices';

async function twoDevicesWithData(kind: 'webdav' | 'icloud') {
  const cloud = memoryCloud(kind);
  const a = await connectedDevice(cloud);
  await a.ask('old');
  await a.attach('MRI');
  await a.sync();
  return { cloud, a, b: await connectedDevice(cloud) };
}

const deleteAndSync = (device: Device) => deleteAll(device).then(device.sync);

test('delete-all leaves no row, file, alert or copy, and no trace in the database file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'erase-'));
  const database = nodeDatabase(join(folder, 'data.db'));
  await database.execute('pragma journal_mode = wal; pragma secure_delete = off');
  const device = await syncingDevice(memoryCloud('webdav'), { store: { database } });
  const onDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  await seedDemo(device.store);
  await device.store.write((tx) => onboarded.write(tx, true));
  await device.ask('A private worry');
  const paths = [await device.attach('MRI'), 'reports/april.pdf'];
  await device.files.write('reports/april.pdf', new Uint8Array(1));
  await database.saveMigrationCopy();
  expect(onDisk()).toContain('A private worry');
  jest.spyOn(device, 'clearAlerts');

  await deleteAll(device);

  const filled = allTables
    .map(getTableName)
    .filter((name) => database.sqlite.prepare(`select 1 from ${name}`).get());
  expect(filled).toEqual(['settings']);
  expect(await device.store.read(onboarded.read)).toBe(false);
  for (const path of paths) expect(await device.files.has(path)).toBe(false);
  expect(device.clearAlerts).toHaveBeenCalledTimes(1);
  expect(existsSync(join(folder, 'data.db.before-migration'))).toBe(false);
  expect(onDisk()).not.toMatch(/A private worry|Sam Example/);
  database.sqlite.close();
  rmSync(folder, { recursive: true });
});

test('a step that fails is named, stops no other, and is finished later without harm to new files', async () => {
  const device = await connectedDevice(memoryCloud('icloud'));
  const clear = jest
    .spyOn(device.engine.files, 'clear')
    .mockRejectedValueOnce(new Error('The disk is busy.'));
  jest.spyOn(device, 'clearAlerts').mockRejectedValueOnce(new Error('No alerts service.'));
  await device.ask('old');
  await expect(deleteAll(device)).rejects.toThrow(/entries are deleted.*No alerts service. The disk is busy/);
  expect(await device.asked()).toEqual([]);

  const path = await device.attach('new scan');
  await finishErasing(device);
  await finishErasing(device);
  expect(device.clearAlerts).toHaveBeenCalledTimes(2);
  expect(clear).toHaveBeenCalledTimes(1);
  expect(await device.files.has(path)).toBe(true);
});

describe.each(['webdav', 'icloud'] as const)('with %s', (kind) => {
  test('the folder keeps only markers with no content, and files that are not ours', async () => {
    const { cloud, a } = await twoDevicesWithData(kind);
    cloud.files.set(`${cloud.namesLike('changes')[0]} 2`, new Uint8Array(9));
    cloud.files.set('holiday.jpg', new Uint8Array(9));
    await deleteAndSync(a);
    const left = [...cloud.files].map(
      ([name, { length }]) => `${name.replace(/[0-9a-f]{32}/, 'id')} ${length}`,
    );
    expect(left.sort()).toEqual([
      'g1-id_marker 1',
      'holiday.jpg 9',
      ...(kind === 'icloud' ? ['vault_id 1'] : []),
    ]);
    expect(a.kept.secret).toBeNull();
  });

  test('an old device that syncs after a delete brings nothing back, and is asked', async () => {
    const { cloud, a, b } = await twoDevicesWithData(kind);
    await deleteAndSync(a);
    await b.ask('written since').then(b.sync);
    await a.connect().then(a.sync);
    expect(await a.log()).toEqual([]);
    expect(cloud.namesLike('changes')).toEqual([]);
    expect((await b.link()).question?.kind).toBe('erased-elsewhere');
    expect(await b.asked()).toEqual(['old', 'written since']);
  });

  test('erasing here too spares what has been synced since the delete', async () => {
    const { a, b } = await twoDevicesWithData(kind);
    await deleteAndSync(a);
    await a.connect();
    await a.ask('new').then(a.sync).then(b.sync);
    jest.spyOn(b, 'clearAlerts');
    await eraseHereToo(b);
    await b.connect().then(b.sync).then(a.sync);
    expect([await a.asked(), await b.asked()]).toEqual([['new'], ['new']]);
    expect(b.clearAlerts).toHaveBeenCalled();
  });

  test('keeping and merging brings the entries into the new generation', async () => {
    const { a, b } = await twoDevicesWithData(kind);
    await deleteAndSync(a).then(b.sync);
    await acceptFolder(b.engine).then(b.sync);
    await a.connect().then(a.sync);
    expect(await a.asked()).toEqual(['old']);
  });

  test.each([
    ['after', true],
    ['before', false],
  ])(
    'a backup restored %s the cloud copy is erased brings everything back, there too',
    async (_, isOnline) => {
      const cloud = memoryCloud(kind);
      const a = await connectedDevice(cloud, { startsAt: '2026-04-27 09:00' });
      await seedDemo(a.store);
      const scan = await storeFile(pdfOf('scan'), a.files, sha256);
      await a.store.write((tx) => attach(tx, 'demo-mri', scan)).then(a.sync);
      const [backup, before] = [await backUp(a), await everythingOn(a)];

      cloud.isOnline = isOnline;
      await deleteAndSync(a);
      await restoreOn(a, backup);
      cloud.isOnline = true;
      await a.sync();
      await a.connect().then(a.sync);

      expect(await everythingOn(a)).toEqual(before);
      expect(cloud.namesLike('g0-')).toEqual([]);
      const newPhone = await connectedDevice(cloud);
      expect(await everythingOn(newPhone)).toEqual({ ...before, healthDays: [] });
      expect(await newPhone.files.has(attachmentPath(scan.hash))).toBe(true);
    },
  );

  test('stopping and starting again asks again', async () => {
    const { a, b } = await twoDevicesWithData(kind);
    await deleteAndSync(a).then(b.sync);
    await stopSyncing(b.engine);
    await (kind === 'icloud' ? connectICloud(b.engine) : b.connect());
    await b.sync();
    expect((await b.link()).question?.kind).toBe('erased-elsewhere');
  });

  test('a delete made offline holds, and outranks what happened meanwhile', async () => {
    const { cloud, a, b } = await twoDevicesWithData(kind);
    cloud.isOnline = false;
    await deleteAndSync(a);
    expect((await a.link()).member?.erasing).toBe(true);
    expect(a.kept.secret !== null).toBe(kind === 'webdav');

    cloud.isOnline = true;
    for (let times = 0; times < 2; times++)
      await deleteAndSync(b)
        .then(() => b.connect())
        .then(b.sync);
    await b.ask('meanwhile').then(b.sync).then(a.sync);
    expect(cloud.namesLike('_').filter((name) => name.startsWith('g'))).toEqual([
      expect.stringMatching(/^g3-.*marker/),
    ]);
    expect(await a.log()).toEqual([]);
    expect(a.kept.secret).toBeNull();
  });

  test('a delete does not wait for a slow upload, but the purge does', async () => {
    const { cloud, a } = await twoDevicesWithData(kind);
    const { create } = cloud.transport;
    const [started, landing] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
    jest.spyOn(cloud.transport, 'create').mockImplementationOnce(async (...file) => {
      started.resolve();
      await landing.promise.then(() => create(...file));
    });
    void a.ask('on its way').then(a.sync);
    await started.promise;
    await deleteAll(a);
    expect(await a.log()).toEqual([]);
    const purge = a.sync();
    setImmediate(landing.resolve);
    await Promise.all([purge, landing.promise]);
    expect(cloud.namesLike('changes')).toEqual([]);
  });
});

test('after a delete the folder takes a new recovery code, which an old device must be given', async () => {
  const { a, b } = await twoDevicesWithData('webdav');
  const credentials = { ...CREDENTIALS, recoveryCode: newRecoveryCode(a.engine.cipher.randomBytes) };
  await deleteAndSync(a);
  await a.connect(credentials).then(a.sync).then(b.sync);
  await acceptFolder(b.engine);
  expect(await b.sync()).toMatchObject({ needsSignIn: true });
  await b.connect(credentials).then(b.sync).then(a.sync);
  expect(await a.asked()).toEqual(['old']);
});

test('a device that deleted before it ever synced does not erase the folder that it later joins', async () => {
  const { cloud } = await twoDevicesWithData('icloud');
  const tablet = await syncingDevice(cloud);
  await deleteAndSync(tablet);
  expect(await tablet.asked()).toEqual(['old']);
});

test('a delete also erases the iCloud copy that was left for a server, and iCloud then stays off', async () => {
  const [iCloud, server] = [memoryCloud('icloud'), memoryCloud('webdav')];
  const device = await connectedDevice(iCloud, {
    wrap: (parts) => ({ ...parts, webDav: () => server.transport }),
  });
  await device.ask('old').then(device.sync);
  await connectWebDav(device.engine, CREDENTIALS).then(device.sync);
  const changeFiles = () => [iCloud, server].map((cloud) => cloud.namesLike('changes').length);
  expect(changeFiles()).toEqual([1, 1]);

  iCloud.isOnline = false;
  await deleteAndSync(device);
  expect([changeFiles(), device.kept.activity.phase]).toEqual([[1, 0], 'failed']);
  iCloud.isOnline = true;
  await device.ask('new').then(device.sync).then(device.sync);
  expect([changeFiles(), (await device.link()).isOn, device.kept.secret]).toEqual([[0, 0], false, null]);
});

test('iCloud that was turned off stays off after a delete', async () => {
  const { a } = await twoDevicesWithData('icloud');
  await stopSyncing(a.engine);
  await deleteAndSync(a);
  expect(await a.log()).toEqual([]);
});

test('a delete erases an iCloud folder that it does not recognise only when told to, and takes nothing from it', async () => {
  const { cloud, a } = await twoDevicesWithData('icloud');
  const theirs = (await twoDevicesWithData('icloud')).cloud.files;
  cloud.files.clear();
  for (const file of theirs) cloud.files.set(...file);
  await deleteAndSync(a);
  expect(cloud.files).toEqual(theirs);
  await acceptFolder(a.engine).then(a.sync);
  expect([await a.log(), cloud.namesLike('changes'), cloud.namesLike('attachment')]).toEqual([[], [], []]);
});
