import { getTableName } from 'drizzle-orm';
import { DAY_MS } from '@/core/time';
import { allTables, currentVersion } from '@/data/store';
import type { SyncDevice } from '@/data/sync/engine';
import { nodeDatabase } from '../../scripts/node-database';
import type { MemoryCloud } from './cloud';
import { syncingDevice } from './device';
import { nodeCipher } from './node-cipher';
import { unreliableView, type Dice } from './unreliable-cloud';

/** A version from before questions, and before a record had a place. */
function olderVersion() {
  const tables = new Map(currentVersion.tables);
  const records = tables.get('records')!;
  const { place: _place, ...fields } = records.rules.fields;
  tables.set('records', { ...records, rules: { ...records.rules, fields } });
  tables.delete('questions');
  return { ...currentVersion, tables };
}

/** A deliberate fault, wrapped around what the real engine is given. */
export type Breakage = (parts: SyncDevice) => SyncDevice;

export async function simulatedDevice(cloud: MemoryCloud, dice: Dice, isOlder: boolean, breakage: Breakage) {
  const real = nodeDatabase();
  const randomBytes = (count: number) => Uint8Array.from({ length: count }, () => dice.below(256));
  /** Statements until the app is killed, after which none succeeds until it is started again. */
  const life = { left: Infinity };
  const database = {
    ...real,
    query: (...args: Parameters<typeof real.query>) =>
      life.left-- > 0 ? real.query(...args) : Promise.reject(new Error('Killed')),
  };
  const device = await syncingDevice(
    { kind: cloud.kind, transport: unreliableView(cloud, dice) },
    {
      store: {
        database,
        newId: () => Buffer.from(randomBytes(8)).toString('hex'),
        ...(isOlder && { version: olderVersion() }),
      },
      wrap: (parts) => breakage({ ...parts, cipher: nodeCipher(randomBytes) }),
    },
  );
  device.clock.advance((dice.below(800) - 400) * DAY_MS);
  const rowsOf = (table: string) => real.sqlite.prepare(`select * from "${table}" order by 1`).all();
  return {
    ...device,
    isOlder,
    life,
    rowsOf,
    sqlite: real.sqlite,
    changeIds: () => rowsOf('changes').map((change) => String(change.id)),
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof simulatedDevice>>;

/** As when a new phone is set up from the old one, and both stay in use. */
export async function copyDevice(from: SimulatedDevice, to: SimulatedDevice) {
  for (const table of allTables.map(getTableName)) {
    for (const cells of from.rowsOf(table).map(Object.values)) {
      to.sqlite.prepare(`insert into "${table}" values (${cells.map(() => '?')})`).run(...cells);
    }
  }
  for (const name of await from.files.list('attachments')) {
    await to.files.write(`attachments/${name}`, await from.files.read(`attachments/${name}`));
  }
  to.kept.secret = from.kept.secret;
}
