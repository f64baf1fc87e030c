// Writes what this version stores into a folder that every later version's tests must open.
// Usage: npm run formats:freeze -- NAME
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { makeJsonExport } from '@/data/backup/export';
import { seedDemo } from '@/data/demo';
import { appLockOn } from '@/data/lock';
import { pauseMedication } from '@/data/medications';
import { reminderPreferences } from '@/data/reminders';
import * as schema from '@/data/schema';
import { syncedTables } from '@/data/schema/synced-table';
import { backUp, sha256 } from '../backup/device';
import { sendChanges, testServices } from '../services';
import { memoryCloud } from '../sync/cloud';
import { connectedDevice, CREDENTIALS } from '../sync/device';
import { contentsOf, FROZEN_AT, FROZEN_FOLDER } from './frozen';
import { shapeOf } from './synced-shape';

const DAY = '2026-03-09';

/** Six days of the demo, then what it lacks: every table, a file, a deletion, and two notes written at once. */
async function fill(device) {
  const { store } = device;
  await seedDemo(store, { days: 6, heavy: false });
  const other = await testServices(FROZEN_AT);
  await sendChanges(store, other.store);
  await other.store.write((tx) =>
    tx.put(schema.checkIns, { id: DAY, date: DAY, note: '膝が痛い, болит, ألم' }),
  );
  await store.write(async (tx) => {
    await tx.put(schema.checkIns, { id: DAY, date: DAY, note: 'pain <3 & easing' });
    await tx.remove(schema.questions, 'demo-cycling');
    const [program] = await tx.select().from(schema.programs);
    const pause = { kind: 'pause', from: DAY, until: DAY, reason: 'Told to rest' } as const;
    await tx.put(schema.programPauses, { id: 'rest', programId: program.id, ...pause });
    const [{ id, medicationId, date }] = await tx.select().from(schema.doseEntries);
    await tx.put(schema.doseNotes, { id, medicationId, date, text: 'With breakfast' });
    await pauseMedication(tx, medicationId, { from: '2026-03-14', resumeOn: '2026-03-16' });
    await appLockOn.write(tx, true);
    await reminderPreferences.write(tx, { ...(await reminderPreferences.read(tx)), hideNames: true });
  });
  await sendChanges(other.store, store);
  await device.attach('%PDF-1.4 A scan', 'demo-mri');
}

async function freeze(name: string) {
  const folder = `${FROZEN_FOLDER}/${name}`;
  // This fails if the folder exists: what is frozen is never written again.
  mkdirSync(folder);
  const write = (path: string, content: Uint8Array | string) => {
    mkdirSync(dirname(`${folder}/${path}`), { recursive: true });
    writeFileSync(`${folder}/${path}`, content);
  };

  const [webdav, icloud] = [memoryCloud('webdav'), memoryCloud('icloud')];
  const device = await connectedDevice(webdav, { startsAt: FROZEN_AT });
  await fill(device);
  await device.sync();
  const contents = await contentsOf(device);
  const empty = Object.keys(contents.tables).filter((table) => contents.tables[table].length === 0);
  if (empty.length > 0) throw new Error(`Add rows for ${empty.join(', ')}.`);

  const iPhone = await connectedDevice(icloud, { startsAt: FROZEN_AT });
  await sendChanges(device.store, iPhone.store);
  for (const [hash, text] of Object.entries<string>(contents.files))
    await iPhone.files.write(`attachments/${hash}`, Buffer.from(text));
  await iPhone.sync();

  for (const { kind, files } of [webdav, icloud])
    for (const [file, bytes] of files) write(`${kind}/${file}`, bytes);
  write('credentials.json', JSON.stringify(CREDENTIALS));
  write('backup.zip', await backUp(device));
  write('export.json', (await makeJsonExport({ ...device, sha256 })).bytes);
  await device.database.execute(`vacuum into '${folder}/recovery.db'`);
  write('contents.json', JSON.stringify(contents, null, 1));
  write('synced-shape.json', JSON.stringify(shapeOf(syncedTables.values()), null, 1));
}

void freeze(process.argv[2]);
