import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appLockOn } from '@/data/lock';
import { onboarded } from '@/data/profile';
import { reminderPreferences } from '@/data/reminders';
import { syncedTables } from '@/data/schema/synced-table';
import { nodeDatabase } from '../../scripts/node-database';
import { restoreOn } from '../backup/device';
import { testServices } from '../services';
import { memoryCloud } from '../sync/cloud';
import { syncingDevice } from '../sync/device';
import { contentsOf, FROZEN_AT, FROZEN_FOLDER } from './frozen';
import { narrowings, shapeOf } from './synced-shape';

const scratch = mkdtempSync(join(tmpdir(), 'recovery-frozen-'));
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(readdirSync(FROZEN_FOLDER))('what %s stored', (version) => {
  const path = (name: string) => join(FROZEN_FOLDER, version, name);
  const bytes = (name: string) => new Uint8Array(readFileSync(path(name)));
  const json = (name: string) => JSON.parse(readFileSync(path(name), 'utf8'));
  // Every row and value is compared. Only tables and fields that came later may be there besides.
  const { tables, files, counts } = json('contents.json');

  function frozenCloud(kind: 'webdav' | 'icloud') {
    const cloud = memoryCloud(kind);
    for (const name of readdirSync(path(kind))) cloud.files.set(name, bytes(`${kind}/${name}`));
    return cloud;
  }

  function copyOfDatabase() {
    const copy = join(mkdtempSync(join(scratch, 'copy-')), 'recovery.db');
    copyFileSync(path('recovery.db'), copy);
    return nodeDatabase(copy);
  }

  test('the database opens whole, keeps its settings and goes on syncing', async () => {
    const cloud = frozenCloud('webdav');
    const device = await syncingDevice(cloud, { startsAt: FROZEN_AT, store: { database: copyOfDatabase() } });
    expect(await contentsOf(device)).toMatchObject({ tables, counts });
    expect(await device.store.read(onboarded.read)).toBe(true);
    expect(await device.store.read(appLockOn.read)).toBe(true);
    expect(await device.store.read(reminderPreferences.read)).toMatchObject({ hideNames: true });

    device.kept.secret = JSON.stringify(json('credentials.json'));
    expect(await device.sync()).toEqual({ phase: 'finished', unread: [] });
    expect(await contentsOf(device)).toMatchObject({ tables, files, counts });
    expect(cloud.calls.create).toBe(0);
  });

  test('the migrations bring the database to the very schema that a new one has', async () => {
    const schemaOf = async (database) => {
      await testServices(FROZEN_AT, { database });
      return database.query('select name, sql from sqlite_schema order by name', []);
    };
    expect(await schemaOf(copyOfDatabase())).toEqual(await schemaOf(nodeDatabase()));
  });

  test.each([
    ['backup.zip', files],
    ['export.json', {}],
  ])('%s restores whole', async (name, restoredFiles) => {
    const device = await testServices(FROZEN_AT);
    await restoreOn(device, bytes(name));
    expect(await contentsOf(device)).toMatchObject({ tables, files: restoredFiles, counts });
  });

  test.each(['webdav', 'icloud'] as const)('the %s folder fills a new device', async (kind) => {
    const device = await syncingDevice(frozenCloud(kind), { startsAt: FROZEN_AT });
    await device.connect(json('credentials.json'));
    await device.sync();
    expect(await contentsOf(device)).toMatchObject({ tables: { ...tables, healthDays: [] }, files, counts });
  });

  test('the synced schema has only grown since', () => {
    expect(narrowings(json('synced-shape.json'), shapeOf(syncedTables.values()))).toEqual([]);
  });
});
