import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { backUp, everythingOn, pdfOf, picked, restoreOn, sha256 } from '@test/backup/device';
import { sendChanges, testServices } from '@test/services';
import { BackupRowSchema, openBackup } from '@/core/backup';
import { attachmentPath } from '@/core/records';
import { attach, removeUnusedFiles, storeFile } from '../attachments';
import { seedDemo } from '../demo';
import { deleteProgram } from '../exercises';
import { deleteRecord, readRecord } from '../records';
import { changes, checkIns, exercises, medications, painMarks, programs, records } from '../schema';
import { syncedTables } from '../schema/synced-table';
import { allTables, readRivals } from '../store';
import { makeJsonExport } from './export';
import { FAMILY } from './family';
import { backupPutOffAt, isBackupDue, lastBackupAt } from './reminder';
import { makeSpreadsheet, SPREADSHEETS } from './spreadsheets';

const NOW = '2026-04-27 09:00';
const logLength = async ({ store }) => (await store.read((db) => db.select().from(changes))).length;
const mriOn = ({ store }) => store.read((db) => readRecord(db, 'demo-mri'));
const editMri = (device, fields) => {
  device.clock.advance(60_000);
  return device.store.write((tx) => tx.put(records, { id: 'demo-mri', ...fields }));
};

async function phoneWithHistory() {
  const phone = await testServices(NOW);
  await seedDemo(phone.store);
  for (const name of ['scan one', 'scan two', 'scan three']) {
    const file = await storeFile(pdfOf(name), phone.files, sha256);
    await phone.store.write((tx) => attach(tx, 'demo-mri', file));
  }
  return phone;
}

test('backups know every synced table', () => {
  expect(FAMILY.map(({ name }) => name).sort()).toEqual([...syncedTables.keys()].sort());
});

test('no table has a field that a backup’s rows use for themselves', () => {
  const fields = [...syncedTables.values()].flatMap(({ rules }) => Object.keys(rules.fields));
  expect(fields.filter((field) => field in BackupRowSchema.entries)).toEqual([]);
});

test('a new phone gets every row and file, and a second restore changes nothing', async () => {
  const old = await phoneWithHistory();
  await editMri(old, { notes: '膝が痛い "<3"\nline two' });
  const [backup, fresh] = [await backUp(old), await testServices(NOW)];
  const preview = await restoreOn(fresh, backup);
  const restored = await everythingOn(fresh);
  expect(restored).toEqual(await everythingOn(old));
  expect(preview.added).toMatchObject({ 'attached file': 3, 'check-in': restored.checkIns.length });
  for (const { hash } of restored.attachments)
    expect(await sha256(await fresh.files.read(attachmentPath(hash)))).toBe(hash);

  const logged = await logLength(fresh);
  expect(await restoreOn(fresh, backup)).toEqual({
    added: {},
    updated: {},
    removed: {},
    deletedSince: [],
    files: { added: 0, absent: 0 },
  });
  expect(await logLength(fresh)).toBe(logged);
});

test('restoring after everything was erased brings it all back', async () => {
  const phone = await phoneWithHistory();
  const [backup, before] = [await backUp(phone), await everythingOn(phone)];
  await phone.store.write(async (tx) => {
    for (const table of allTables) await tx.delete(table);
  });
  await restoreOn(phone, backup);
  expect(await everythingOn(phone)).toEqual(before);
});

test('each field keeps its newer value, whichever side has it', async () => {
  const [a, b] = [await phoneWithHistory(), await testServices(NOW)];
  await sendChanges(a.store, b.store);
  await editMri(a, { title: 'older title' });
  b.clock.advance(60_000);
  await editMri(b, { title: 'newer title' });
  a.clock.advance(600_000);
  await editMri(a, { place: 'newer place' });
  expect((await restoreOn(b, await backUp(a))).updated).toEqual({ record: 1 });
  expect(await mriOn(b)).toMatchObject({ title: 'newer title', place: 'newer place' });
});

test('rows deleted since the backup are listed, and come back with their files only if chosen', async () => {
  const phone = await phoneWithHistory();
  const [backup, before] = [await backUp(phone), await everythingOn(phone)];
  await phone.store.write((tx) => deleteRecord(tx, 'demo-mri'));
  await removeUnusedFiles(phone.store, phone.files);
  const { deletedSince, files } = await restoreOn(phone, backup);
  expect(files).toEqual({ added: 0, absent: 0 });
  expect(deletedSince.map(({ values }) => values.title)).toEqual(['MRI, left knee']);
  expect(await mriOn(phone)).toBeNull();
  await restoreOn(phone, backup, () => true);
  expect(await everythingOn(phone)).toEqual(before);
});

test('a deleted program comes back with its exercises’ photos', async () => {
  const phone = await phoneWithHistory();
  const [exercise] = await phone.store.read((db) => db.select().from(exercises));
  const photo = await storeFile(pdfOf('photo'), phone.files, sha256);
  await phone.store.write((tx) => attach(tx, exercise.id, photo));
  const [backup, before] = [await backUp(phone), await everythingOn(phone)];
  await phone.store.write((tx) => deleteProgram(tx, exercise.programId));
  expect(strFromU8(await backUp(phone), true)).not.toContain('1.4 photo');
  const { deletedSince } = await restoreOn(phone, backup, () => true);
  expect(deletedSince.map(({ noun }) => noun)).toEqual(['program']);
  expect(await everythingOn(phone)).toEqual(before);
});

test('a delete in a newer backup is previewed and applied', async () => {
  const [a, b] = [await phoneWithHistory(), await testServices(NOW)];
  await sendChanges(a.store, b.store);
  await a.store.write((tx) => tx.remove(records, 'demo-bloods'));
  expect((await restoreOn(b, await backUp(a))).removed).toEqual({ record: 1 });
  expect(await everythingOn(b)).toMatchObject({ records: (await everythingOn(a)).records });
});

test('an unchosen rival note survives a backup, and a restored note is no rival to its own later edit', async () => {
  const [a, b, fresh] = [await phoneWithHistory(), await testServices(NOW), await testServices(NOW)];
  const rivalsOn = ({ store }) => store.read((db) => readRivals(db, records, 'demo-mri', 'notes'));
  await sendChanges(a.store, b.store);
  await editMri(a, { notes: 'from A' });
  b.clock.advance(1);
  await editMri(b, { notes: 'from B' });
  await sendChanges(b.store, a.store);
  await restoreOn(fresh, await backUp(a));
  expect(await rivalsOn(fresh)).toEqual(['from A']);

  await editMri(a, { notes: 'settled' });
  await sendChanges(a.store, fresh.store);
  expect([(await mriOn(fresh)).notes, await rivalsOn(fresh)]).toEqual(['settled', []]);
});

test('a note from an earlier backup is no rival to its edit in a later one, even by way of a third device', async () => {
  const [a, b, c] = [await phoneWithHistory(), await testServices(NOW), await testServices(NOW)];
  await editMri(a, { notes: 'first' });
  await restoreOn(b, await backUp(a));
  for (const notes of ['second', 'third']) await editMri(a, { notes });
  await restoreOn(c, await backUp(a));
  await restoreOn(b, await backUp(c));
  expect(await everythingOn(b)).toEqual(await everythingOn(a));
});

test('deleted and overwritten content is in no backup or export', async () => {
  const phone = await phoneWithHistory();
  await phone.store.write(async (tx) => {
    await tx.put(checkIns, { id: '2026-04-27', date: '2026-04-27', note: 'a regretted note' });
    await tx.put(checkIns, { id: '2026-04-27', note: 'kept' });
    await deleteRecord(tx, 'demo-mri');
    for (const table of [programs, medications, painMarks])
      await tx.removeAll(
        table,
        (await tx.select().from(table)).map(({ id }) => id),
      );
  });
  const sheets = await phone.store.read((db) =>
    Promise.all(SPREADSHEETS.map((sheet) => makeSpreadsheet(db, sheet))),
  );
  const written = [await backUp(phone), ...sheets.map(({ bytes }) => bytes)]
    .map((bytes) => strFromU8(bytes, true))
    .join();
  expect(written).toContain('kept');
  expect(written.match(/regretted|MRI|scan one|Heel slides|Naproxen|250 mg|back.left-calf/g)).toBeNull();
});

describe('a file that is not sound is refused', () => {
  let zip, json;
  beforeAll(async () => {
    const phone = await phoneWithHistory();
    zip = await backUp(phone);
    json = strFromU8((await makeJsonExport({ ...phone, sha256 })).bytes);
  });
  const open = (content) =>
    openBackup(picked(typeof content === 'string' ? strToU8(content) : content), sha256);

  test.each([
    ['an empty file', () => '', 'empty'],
    ['a cut-off zip', () => zip.subarray(0, zip.length - 40), 'cut off'],
    ['a cut-off export', () => json.slice(0, 5000), 'cut off'],
    ['an edited export', () => json.replace('Riverside', 'Lakeside'), 'altered'],
    [
      'an export with another date',
      () => json.replace('"exportedAt": "2026', '"exportedAt": "2025'),
      'altered',
    ],
    ['an export with a row taken out', () => json.replace(/\n\{"id":"2026-03-1.*/, ''), 'altered'],
    [
      'a changed attachment',
      () => strToU8(strFromU8(zip, true).replace('1.4 scan two', '1.4 scan 2wo'), true),
      'altered',
    ],
    ['a newer format', () => json.replace('"version": 1', '"version": 2'), 'newer version'],
    ['other JSON', () => '{"name":"x"}', 'not a backup'],
    ['a PDF', () => '%PDF-1.4', 'not a backup'],
    ['another zip', () => zipSync({ 'a.txt': strToU8('a') }), 'not a backup'],
  ])('%s', (_name, content, message) => expect(open(content())).rejects.toThrow(message));

  test('one that unpacks past the limit, before any of it is unpacked', async () => {
    const bomb = zipSync({ 'recovery-tracker.json': strToU8(json) }, { level: 0 });
    new DataView(bomb.buffer).setUint32(strFromU8(bomb, true).lastIndexOf('PK\x01\x02') + 24, 3e9, true);
    await expect(open(bomb)).rejects.toThrow('the limit is 200 MB');
  });

  test('but other spacing, line ends, a byte order mark or a second zipping do no harm', async () => {
    const rezipped = zipSync({ 'My backup': unzipSync(zip) });
    const { tables } = await open(json);
    for (const saved of [
      `\uFEFF${json}`,
      json.replaceAll('\n', '\r\n'),
      JSON.stringify(JSON.parse(json), null, 4),
      rezipped,
    ]) {
      expect((await open(saved)).tables).toEqual(tables);
    }
  });
});

test('a backup is suggested after two weeks, and then a month after the last one or a "Not now"', async () => {
  const { store, clock } = await testServices('2026-03-02 09:00');
  const isDueOn = (time) => (clock.set(time), store.read(isBackupDue));
  await store.write((tx) => tx.put(checkIns, { id: '2026-03-02', date: '2026-03-02', pain: 6 }));
  expect([await isDueOn('2026-03-15 09:00'), await isDueOn('2026-03-16 09:00')]).toEqual([false, true]);
  await store.write((tx) => backupPutOffAt.write(tx, tx.moment.now));
  expect([await isDueOn('2026-04-14 09:00'), await isDueOn('2026-04-16 09:00')]).toEqual([false, true]);
  await store.write((tx) => lastBackupAt.write(tx, tx.moment.now));
  expect(await isDueOn('2026-04-17 09:00')).toBe(false);
});
