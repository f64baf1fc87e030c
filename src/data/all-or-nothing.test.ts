// Each job is run once for every database or file operation that it makes, with that operation failing.
import { backUp, pdfOf, restoreOn, sha256 } from '@test/backup/device';
import { testServices } from '@test/services';
import { readDiary, readImportFile } from '@/core/import';
import { ATTACHMENT_FOLDER } from '@/core/records';
import { nodeDatabase } from '../../scripts/node-database';
import { attach, removeUnusedFiles, storeFile } from './attachments';
import { importDiary } from './diary-import';
import { importHealthDays } from './health';
import { saveRecord } from './records';
import { checkIns } from './schema';
import { currentVersion, openStore } from './store';

const scan = {
  id: 'scan',
  kind: 'imaging',
  title: 'MRI',
  date: '2026-03-01',
  time: null,
  zone: 'Europe/London',
  place: null,
  notes: null,
  reminderMin: null,
};
const healthDay = {
  date: '2026-03-01',
  steps: 6000,
  activeMin: null,
  restingHr: null,
  sleepHours: null,
  walkingSpeed: null,
};

async function saveScan({ store, files }) {
  const file = await storeFile(pdfOf('scan'), files, sha256);
  await store.write(async (tx) => {
    await saveRecord(tx, scan);
    await attach(tx, 'scan', file);
  });
}

async function faultyDevice() {
  let operationsLeft = Infinity;
  const failing = (target, methods) => ({
    ...target,
    ...Object.fromEntries(
      methods.map((method) => [
        method,
        (...args) =>
          --operationsLeft === 0 ? Promise.reject(new Error('Disk failure')) : target[method](...args),
      ]),
    ),
  });
  const sound = nodeDatabase();
  const device = await testServices(undefined, {
    database: failing(sound, ['query', 'execute', 'saveMigrationCopy']),
  });
  await device.store.write((tx) => tx.put(checkIns, { id: '2026-02-28', date: '2026-02-28', pain: 5 }));
  return {
    ...device,
    files: failing(device.files, ['write', 'has', 'read', 'list']),
    failOperation: (n: number) => (operationsLeft = n),
    hasFailed: () => operationsLeft <= 0,
    /** What is there after the next start. Change ids are random, so the log is compared by its length. */
    async contents() {
      await removeUnusedFiles(device.store, device.files);
      const tables = (await sound.query("select name from sqlite_master where type = 'table'", [])).flat();
      const rows = await Promise.all(
        tables.map((name) =>
          sound.query(`select ${name === 'changes' ? 'count(*)' : '*'} from "${name}"`, []),
        ),
      );
      return JSON.stringify([
        tables,
        rows,
        await sound.query('pragma user_version', []),
        await device.files.list(ATTACHMENT_FOLDER),
      ]);
    },
  };
}

const JOBS = {
  'a save with an attachment': saveScan,
  'a diary import': async ({ store }) => {
    const bytes = Buffer.from('date,pain\n2026-02-27,4\n2026-03-01,6\n');
    const { table } = await readImportFile({
      size: bytes.length,
      chunks: async function* () {
        yield bytes;
      },
    });
    await store.write((tx) =>
      importDiary(tx, readDiary(table, { columns: {} }, '2026-03-02').entries, 'keep'),
    );
  },
  'a health import': ({ store }) => store.write((tx) => importHealthDays(tx, [healthDay])),
  'a restore': async (device) => {
    const other = await testServices();
    await saveScan(other);
    await other.store.write((tx) => importHealthDays(tx, [healthDay]));
    await restoreOn(device, await backUp(other));
  },
  'a migration': ({ database, clock }) => {
    const migrations = [
      ...currentVersion.migrations,
      'create table first (id text)',
      'create table second (id text)',
    ];
    return openStore({ database, clock, newId: () => 'unused', version: { ...currentVersion, migrations } });
  },
};

test.each(Object.entries(JOBS))(
  '%s leaves nothing when any step fails, and all when tried again',
  async (_name, job) => {
    const untroubled = await faultyDevice();
    const nothing = await untroubled.contents();
    await job(untroubled);
    const all = await untroubled.contents();
    expect(all).not.toBe(nothing);

    let failures = 0;
    for (;;) {
      const device = await faultyDevice();
      device.failOperation(failures + 1);
      const outcome = await job(device).then(
        () => 'succeeded',
        () => 'failed',
      );
      if (!device.hasFailed()) break;
      failures += 1;
      expect([outcome, await device.contents()]).toEqual(['failed', nothing]);
      await job(device);
      expect(await device.contents()).toBe(all);
    }
    expect(failures).toBeGreaterThan(3);
  },
);
