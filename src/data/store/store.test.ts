import { existsSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { sendChanges, testServices } from '@test/services';
import { nodeDatabase } from '../../../scripts/node-database';
import { readProfile, saveProfile } from '../profile';
import { readRecord, saveRecord } from '../records';
import { changes, questions, records } from '../schema';
import { currentVersion, readRivals } from '.';

const scan = {
  id: 'scan',
  kind: 'imaging',
  title: 'MRI',
  date: '2026-03-02',
  time: '10:00',
  zone: 'Europe/London',
  place: null,
  notes: null,
  reminderMin: null,
};
const readScan = (db) => readRecord(db, 'scan');
const readLog = (db) => db.select().from(changes);

async function twoDevicesWithScan() {
  const [a, b] = [await testServices(), await testServices()];
  await a.store.write((tx) => saveRecord(tx, scan));
  const sync = async () => {
    await sendChanges(a.store, b.store);
    await sendChanges(b.store, a.store);
  };
  await sync();
  return { a, b, sync };
}

test('a save logs only what it changed, and nothing when it changes nothing', async () => {
  const { store } = await testServices();
  await store.write((tx) => saveRecord(tx, scan));
  await store.write((tx) => saveRecord(tx, { ...scan, place: ' Riverside ' }));
  await store.write((tx) => saveRecord(tx, { ...scan, place: 'Riverside' }));
  const log = await store.read(readLog);
  expect(log.map((change) => 'notes' in change.fields)).toEqual([false, false]);
  expect(log[1]).toMatchObject({ fields: { place: 'Riverside', deleted: false }, replaces: [log[0].id] });
});

test('a failed save stores nothing, names the cause, and leaves the store working', async () => {
  const { store } = await testServices();
  const saving = store.write(async (tx) => {
    await saveProfile(tx, { name: 'Sam' });
    await saveRecord(tx, { ...scan, title: ' ' });
  });
  await expect(saving).rejects.toThrow('Enter a title.');
  expect(await store.read(readLog)).toEqual([]);
  await store.write((tx) => saveProfile(tx, { name: 'Kim' }));
  expect((await store.read(readProfile)).name).toBe('Kim');
});

test('a full disk is reported as such', async () => {
  const { store, database } = await testServices();
  await database.execute('pragma max_page_count = 1');
  const many = Array.from({ length: 400 }, (_, n) => ({ id: `q${n}`, text: 'x'.repeat(300), addedAt: 1 }));
  const failure = await store.write((tx) => tx.putAll(questions, many)).catch((error) => error);
  expect(failure.cause.message).toMatch(/full/);
  expect(await store.read(readLog)).toEqual([]);
});

test('text is stored as typed, whatever it looks like', async () => {
  const { store } = await testServices();
  for (const notes of ["'); drop table records; --", '007', '{"a":1}', 'null', '膝が痛い 🦵 "x" \\n']) {
    await store.write((tx) => saveRecord(tx, { ...scan, notes }));
    expect((await store.read(readScan)).notes).toBe(notes);
  }
});

test('undo takes back a creation, an edit and a delete', async () => {
  const { store } = await testServices();
  const created = await store.write((tx) => saveRecord(tx, { ...scan, notes: 'first' }));
  await (await store.write((tx) => tx.put(records, { id: 'scan', notes: 'second' }))).undo();
  await (await store.write((tx) => tx.remove(records, 'scan'))).undo();
  expect(await store.read(readScan)).toMatchObject({ title: 'MRI', notes: 'first' });
  await created.undo();
  expect(await store.read(readScan)).toBeNull();
});

test('undoing the save that began a row keeps what was added since', async () => {
  const { store } = await testServices();
  const first = await store.write((tx) => saveProfile(tx, { name: 'Sam' }));
  await store.write((tx) => saveProfile(tx, { birthDate: '1994-05-04' }));
  await first.undo();
  expect(await store.read(readProfile)).toMatchObject({ name: null, birthDate: '1994-05-04' });
});

test('a row made again after a delete starts clean', async () => {
  const { store } = await testServices();
  await store.write((tx) => saveRecord(tx, { ...scan, notes: 'private' }));
  await store.write((tx) => tx.remove(records, 'scan'));
  await store.write((tx) => saveRecord(tx, { ...scan, notes: undefined }));
  expect((await store.read(readScan)).notes).toBeNull();
});

test('an edit beats an earlier one from a clock that runs a year fast', async () => {
  const { a, b, sync } = await twoDevicesWithScan();
  a.clock.set('2027-03-02 09:00');
  await a.store.write((tx) => tx.put(records, { id: 'scan', title: 'fast' }));
  await sync();
  await b.store.write((tx) => tx.put(records, { id: 'scan', title: 'later' }));
  await sync();
  expect((await a.store.read(readScan)).title).toBe('later');
});

test('a date and its time merge as one', async () => {
  const { a, b, sync } = await twoDevicesWithScan();
  await a.store.write((tx) => saveRecord(tx, { ...scan, date: '2026-03-09' }));
  b.clock.advance(1000);
  await b.store.write((tx) => saveRecord(tx, { ...scan, time: '15:00' }));
  await sync();
  expect(await a.store.read(readScan)).toMatchObject({ date: '2026-03-02', time: '15:00' });
});

test('notes written at once are both kept until one is chosen', async () => {
  const { a, b, sync } = await twoDevicesWithScan();
  const rivalsOn = (device) => device.store.read((db) => readRivals(db, records, 'scan', 'notes'));
  await a.store.write((tx) => tx.put(records, { id: 'scan', notes: 'from A' }));
  b.clock.advance(1000);
  await b.store.write((tx) => tx.put(records, { id: 'scan', notes: 'from B' }));
  await sync();
  expect([(await a.store.read(readScan)).notes, await rivalsOn(a), await rivalsOn(b)]).toEqual([
    'from B',
    ['from A'],
    ['from A'],
  ]);
  await a.store.write((tx) => tx.settle(records, 'scan', 'notes', 'from B'));
  await sync();
  expect(await rivalsOn(b)).toEqual([]);
});

test('an edit made after another device deleted the row brings it back with its title', async () => {
  const { a, b, sync } = await twoDevicesWithScan();
  await a.store.write((tx) => tx.remove(records, 'scan'));
  b.clock.advance(1000);
  await b.store.write((tx) => tx.put(records, { id: 'scan', notes: 'result' }));
  await sync();
  expect(await a.store.read(readScan)).toMatchObject({ title: 'MRI', notes: 'result' });
});

test('changes give the same rows in any order, with repeats', async () => {
  const { a, b, sync } = await twoDevicesWithScan();
  for (const [turn, device] of [a, b, b, a, b, a].entries()) {
    device.clock.advance(turn * 7);
    await device.store.write((tx) =>
      turn === 2
        ? tx.remove(records, 'scan')
        : saveRecord(tx, { ...scan, notes: `note ${turn}`, place: turn % 2 ? 'Clinic' : null }),
    );
  }
  await sync();
  const [log, expected] = [await a.store.read(readLog), await a.store.read(readScan)];
  const orders = fc.shuffledSubarray([...log, ...log], { minLength: log.length * 2 });
  await fc.assert(
    fc.asyncProperty(orders, async (order) => {
      const { store } = await testServices();
      for (const change of order) await store.write((tx) => tx.merge([change]));
      expect(await store.read(readScan)).toEqual(expected);
      expect(await store.read(readLog)).toHaveLength(log.length);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a read goes stale only when its own tables change, or its minute passes', async () => {
  const { store, clock } = await testServices();
  const [profileRead, clockRead] = [
    await store.trace(readProfile),
    await store.trace(async (db) => db.moment.today),
  ];
  await store.write((tx) => saveRecord(tx, scan));
  expect([profileRead.isStale(), clockRead.isStale()]).toEqual([false, false]);
  clock.advance(60_000);
  expect([profileRead.isStale(), clockRead.isStale()]).toEqual([false, true]);
  await store.write((tx) => saveProfile(tx, { name: 'Sam' }));
  expect(profileRead.isStale()).toBe(true);
});

test('reads overlap each other, but never a write', async () => {
  const { store } = await testServices();
  const slow = Promise.withResolvers<void>();
  const before = store.read(async (db) => slow.promise.then(() => readScan(db)));
  expect(await store.read(readScan)).toBeNull();
  const ended: string[] = [];
  const saving = store.write((tx) => saveRecord(tx, scan));
  const after = store.read(readScan).finally(() => ended.push('read'));
  const all = store.afterQueued().finally(() => ended.push('all'));
  slow.resolve();
  await Promise.all([saving, all]);
  expect([await before, (await after).title, ended]).toEqual([null, 'MRI', ['read', 'all']]);
});

describe('migrating', () => {
  const next = {
    ...currentVersion,
    migrations: [...currentVersion.migrations, 'create table added (id text)'],
  };

  test('copies the database first, and shows rows that the older version could only keep', async () => {
    const path = join(mkdtempSync(join(tmpdir(), 'migrate-')), 'app.db');
    const database = nodeDatabase(path);
    const tables = new Map([...currentVersion.tables].filter(([name]) => name !== 'records'));
    const older = await testServices(undefined, { database, version: { ...currentVersion, tables } });
    await sendChanges((await twoDevicesWithScan()).a.store, older.store);
    expect(await older.store.read(readScan)).toBeNull();
    const upgraded = await testServices(undefined, { database, version: next });
    expect((await upgraded.store.read(readScan)).title).toBe('MRI');
    expect(existsSync(`${path}.before-migration`)).toBe(true);
  });

  test('leaves a database from a newer version untouched', async () => {
    const { database } = await testServices(undefined, { version: next });
    await expect(testServices(undefined, { database })).rejects.toThrow('newer version');
    expect(await database.query('pragma user_version', [])).toEqual([[next.migrations.length]]);
  });
});
