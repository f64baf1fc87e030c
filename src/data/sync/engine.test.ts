import { gzipSync, strToU8 } from 'fflate';
import { newRecoveryCode } from '@/core/sync/recovery-code';
import { syncStatus } from '@/core/sync/status';
import { pdfOf, sha256 } from '@test/backup/device';
import { memoryCloud } from '@test/sync/cloud';
import { connectedDevice, CREDENTIALS, syncingDevice, type Device } from '@test/sync/device';
import { attach, removeUnusedFiles, storeFile } from '../attachments';
import { seedDemo } from '../demo';
import { deleteExercise, deleteProgram } from '../exercises';
import { deleteRecord } from '../records';
import { attachments, checkIns, exercises, questions, records } from '../schema';
import { readRivals } from '../store';
import { checkServer, acceptFolder, stopSyncing } from './choices';
import { DAMAGE_SETTLES_MS } from './damaged-files';
import { readSyncState } from './link';
import { SMALL_FILE_LIMIT } from './push';

async function pair(kind: 'webdav' | 'icloud') {
  const cloud = memoryCloud(kind);
  return { cloud, a: await connectedDevice(cloud), b: await connectedDevice(cloud) };
}

const statusOf = async (device: Device) =>
  syncStatus({
    ...(await device.store.read(readSyncState)),
    target: 'webdav',
    activity: device.kept.activity,
  });

describe.each(['webdav', 'icloud'] as const)('on %s', (kind) => {
  test('with nothing new, a sync lists once and reads no file', async () => {
    const { cloud, a, b } = await pair(kind);
    await a.ask('Can I drive?');
    await a.attach('MRI');
    for (const device of [a, b]) await device.sync();
    cloud.resetCalls();
    for (const device of [a, b]) await device.sync();
    expect(cloud.calls).toEqual({ list: 2, read: 0, create: 0, remove: 0 });
  });

  test('offline edits to one date both survive, in one check-in', async () => {
    const { a, b } = await pair(kind);
    await a.store.write((tx) => tx.put(checkIns, { id: '2026-03-02', date: '2026-03-02', pain: 6 }));
    await b.store.write((tx) => tx.put(checkIns, { id: '2026-03-02', date: '2026-03-02', mood: 7 }));
    for (const device of [a, b, a]) await device.sync();
    for (const { store } of [a, b]) {
      expect(await store.read((db) => db.select().from(checkIns))).toMatchObject([{ pain: 6, mood: 7 }]);
    }
  });

  test('an emptied folder deletes nothing, and any device refills it with everyone’s entries', async () => {
    const { cloud, a, b } = await pair(kind);
    await a.ask('Can I drive?');
    const path = await a.attach('MRI');
    for (const device of [a, b]) await device.sync();
    cloud.files.clear();
    await b.sync();
    const newPhone = await connectedDevice(cloud);
    expect(await newPhone.asked()).toEqual(['Can I drive?']);
    expect(Buffer.from(await newPhone.files.read(path)).toString()).toBe('MRI');
  });

  test('a damaged file holds up no other, is reported, and is read once it is whole', async () => {
    const { cloud, a, b } = await pair(kind);
    for (const text of ['first', 'second']) await a.ask(text).then(a.sync);
    const [name] = cloud.namesLike('changes');
    const whole = cloud.files.get(name)!;
    cloud.files.set(
      name,
      whole.map((byte) => byte ^ 1),
    );
    await b.sync();
    expect(await b.asked()).toEqual(['second']);
    expect(await statusOf(b)).toEqual({
      headline: 'Partly synced',
      detail: '1 file arrived damaged and will be tried again.',
    });
    cloud.files.set(name, whole);
    await b.sync();
    expect(await b.asked()).toEqual(['first', 'second']);
  });

  describe('a file that is damaged where it lies', () => {
    const spoil = (bytes) => bytes.map((byte) => byte ^ 1);
    async function syncAgainLater(device: Device, wait = DAMAGE_SETTLES_MS) {
      await device.sync();
      device.clock.advance(wait);
      await device.sync();
    }

    test('is removed after an hour, and sent again by the device that has its content', async () => {
      const { cloud, a, b } = await pair(kind);
      await b.ask('mine').then(b.sync).then(a.sync);
      const before = new Set(cloud.files.keys());
      const path = await a.attach('MRI');
      await a.sync();
      const added = [...cloud.files].filter(([name]) => !before.has(name));
      for (const [name, bytes] of added) cloud.files.set(name, spoil(bytes));
      await syncAgainLater(b, DAMAGE_SETTLES_MS - 1);
      expect(cloud.calls.remove).toBe(0);
      // The attachment is first tried once its row has arrived.
      for (let files = added.length; files > 0; files--) await syncAgainLater(b).then(a.sync);
      await b.sync();
      expect([await b.files.has(path), b.kept.activity]).toEqual([true, { phase: 'finished', unread: [] }]);
    });

    test('is told from a connection that spoils every file, which removes nothing', async () => {
      const { cloud, a, b } = await pair(kind);
      await b.ask('mine').then(b.sync);
      await a.ask('theirs').then(a.sync);
      const { read } = cloud.transport;
      cloud.transport.read = (name) => read(name).then(spoil);
      await syncAgainLater(b);
      expect([b.kept.activity, cloud.calls.remove]).toEqual([{ phase: 'finished', unread: ['damaged'] }, 0]);
    });
  });

  test('an attachment waits until its content is right, and leaves the folder when deleted', async () => {
    const { cloud, a, b } = await pair(kind);
    const path = await a.attach('MRI');
    await a.sync();
    const [name] = cloud.namesLike('attachment');
    const whole = cloud.files.get(name)!;
    cloud.files.set(
      name,
      whole.map((byte) => byte ^ 1),
    );
    expect(await b.sync()).toEqual({ phase: 'finished', unread: ['damaged'] });
    expect(await b.files.has(path)).toBe(false);
    cloud.files.set(name, whole);
    await b.sync();
    expect(await b.files.has(path)).toBe(true);

    const { undo } = await b.store.write((tx) => tx.remove(attachments, 'MRI'));
    await b.sync();
    expect(cloud.namesLike('attachment')).toEqual([]);
    await undo().then(b.sync);
    expect(cloud.namesLike('attachment')).toEqual([name]);
  });

  test('small files are packed only where an upload is confirmed', async () => {
    const { cloud, a, b } = await pair(kind);
    const edits = SMALL_FILE_LIMIT + 2;
    for (let edit = 0; edit < edits; edit++) await a.ask(`question ${edit}`).then(a.sync);
    expect(cloud.namesLike('changes')).toHaveLength(kind === 'webdav' ? 1 : edits);
    await b.sync();
    expect(await b.asked()).toHaveLength(edits);
  });
});

test('the photo of a deleted exercise or program leaves the folder, and each device at its next start', async () => {
  const { cloud, a, b } = await pair('webdav');
  await seedDemo(a.store);
  const [first, second] = await a.store.read((db) => db.select().from(exercises));
  for (const { id } of [first, second]) {
    const photo = await storeFile(pdfOf(id), a.files, sha256);
    await a.store.write((tx) => attach(tx, id, photo));
  }
  async function copies() {
    for (const device of [a, b])
      await device.sync().then(() => removeUnusedFiles(device.store, device.files));
    const held = await Promise.all([a, b].map(({ files }) => files.list('attachments')));
    return [cloud.namesLike('attachment'), ...held].map(({ length }) => length);
  }
  expect(await copies()).toEqual([2, 2, 2]);
  await a.store.write((tx) => deleteExercise(tx, first.id));
  expect(await copies()).toEqual([1, 1, 1]);
  await a.store.write((tx) => deleteProgram(tx, second.programId));
  expect(await copies()).toEqual([0, 0, 0]);
});

test('a file attached while its record is deleted elsewhere leaves the folder, and returns with the record', async () => {
  const { cloud, a, b } = await pair('webdav');
  await seedDemo(a.store);
  for (const device of [a, b]) await device.sync();
  const path = await b.attach('MRI', 'demo-mri');
  await b.sync();
  expect(cloud.namesLike('attachment')).toHaveLength(1);

  const { undo } = await a.store.write((tx) => deleteRecord(tx, 'demo-mri'));
  for (const device of [a, b]) await device.sync();
  expect(cloud.namesLike('attachment')).toEqual([]);
  expect(await a.files.list('attachments')).toEqual([]);

  await undo();
  for (const device of [a, b, a]) await device.sync();
  expect(await a.files.read(path)).toEqual(await b.files.read(path));
});

test('a long history travels in batches, with progress', async () => {
  const cloud = memoryCloud('webdav');
  const onActivity = jest.fn();
  const a = await connectedDevice(cloud, { wrap: (parts) => ({ ...parts, onActivity }) });
  const rows = Array.from({ length: 1200 }, (_, index) => ({ id: `q${index}`, text: 'Why?', addedAt: 0 }));
  await a.store.write((tx) => tx.putAll(questions, rows));
  await a.sync();
  expect(onActivity.mock.calls.flatMap(([{ progress }]) => progress ?? [])).toEqual(
    [0, 500, 1000].map((done) => ({ step: 'sending', done, total: 1200 })),
  );
  expect(await (await connectedDevice(cloud)).asked()).toHaveLength(1200);
});

test('a note that arrived before its record is still offered after the record is written here', async () => {
  const { cloud, a, b } = await pair('icloud');
  const visit = {
    id: 'visit',
    kind: 'test',
    title: 'X-ray',
    date: '2026-03-02',
    zone: 'UTC',
    at: 0,
  } as const;
  await a.store.write((tx) => tx.put(records, visit)).then(a.sync);
  const [creation] = cloud.namesLike('changes');
  await a.store.write((tx) => tx.put(records, { id: 'visit', notes: 'From A' })).then(a.sync);
  cloud.files.delete(creation);
  await b.sync();
  await b.store.write((tx) => tx.put(records, { ...visit, notes: 'From B' }));
  expect(await b.store.read((db) => readRivals(db, records, 'visit', 'notes'))).toEqual(['From A']);
});

test('a file in a newer format asks for an update and stays in the folder', async () => {
  const { cloud, a } = await pair('icloud');
  const stored = gzipSync(strToU8('{"format":2}')) as Uint8Array<ArrayBuffer>;
  cloud.files.set(`g0-0_changes_${await a.engine.cipher.sha256(stored)}`, stored);
  await a.sync();
  expect((await statusOf(a)).detail).toBe('Update the app to read 1 file from a newer version.');
  expect(cloud.namesLike('changes')).toHaveLength(1);
});

test('the status never says up to date while an edit is unsent', async () => {
  const { cloud, a } = await pair('webdav');
  expect((await statusOf(a)).headline).toBe('Up to date');
  await a.ask('Can I drive?');
  expect((await statusOf(a)).headline).toBe('Waiting to sync');
  cloud.isOnline = false;
  await a.sync();
  expect(await statusOf(a)).toEqual({
    headline: 'Not syncing',
    detail: expect.stringContaining('can’t be reached'),
  });
  cloud.isOnline = true;
  await a.sync();
  expect((await statusOf(a)).headline).toBe('Up to date');
});

test('after a swap of iCloud accounts nothing is mixed until the person agrees', async () => {
  const { cloud, a } = await pair('icloud');
  const other = await pair('icloud');
  await other.a.ask('theirs').then(other.a.sync);
  await a.ask('mine').then(a.sync);
  cloud.files.clear();
  for (const file of other.cloud.files) cloud.files.set(...file);
  await a.sync();
  expect((await a.link()).question?.kind).toBe('other-account');
  expect(cloud.files).toEqual(other.cloud.files);
  expect(await a.asked()).toEqual(['mine']);
  await acceptFolder(a.engine).then(a.sync);
  expect(await a.asked()).toEqual(['mine', 'theirs']);
});

describe('the secrets of a server', () => {
  test('a wrong recovery code says so, and nothing is written here or there', async () => {
    const { cloud } = await pair('webdav');
    const stranger = await syncingDevice(cloud);
    await stranger.ask('theirs');
    cloud.resetCalls();
    const recoveryCode = newRecoveryCode(stranger.engine.cipher.randomBytes);
    await expect(stranger.connect({ ...CREDENTIALS, recoveryCode })).rejects.toThrow(
      'different recovery code',
    );
    await stranger.sync();
    expect(cloud.calls).toEqual({ list: 1, read: 0, create: 0, remove: 0 });
    expect(stranger.kept.secret).toBeNull();
  });

  test('set-up asks for a new code, the folder’s code, or none when this device has it', async () => {
    const cloud = memoryCloud('webdav');
    const [a, b] = [await syncingDevice(cloud), await syncingDevice(cloud)];
    expect(await checkServer(a.engine, CREDENTIALS.account)).toEqual({ need: 'new' });
    await a.connect();
    expect(await checkServer(b.engine, CREDENTIALS.account)).toEqual({ need: 'existing' });
    expect(await checkServer(a.engine, CREDENTIALS.account)).toMatchObject({ need: 'none' });
  });

  test('they are not in the database, and are forgotten when sync stops', async () => {
    const { a } = await pair('webdav');
    const settings = JSON.stringify(await a.database.query('select * from settings', []));
    for (const secret of ['cloud.example', CREDENTIALS.account.password, CREDENTIALS.recoveryCode]) {
      expect(a.kept.secret).toContain(secret);
      expect(settings).not.toContain(secret);
    }
    await stopSyncing(a.engine);
    expect(a.kept.secret).toBeNull();
  });

  test('a phone restored without them asks for them', async () => {
    const { a } = await pair('webdav');
    a.kept.secret = null;
    expect(await a.sync()).toMatchObject({ phase: 'failed', needsSignIn: true });
  });
});
