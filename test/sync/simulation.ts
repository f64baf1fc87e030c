import assert from 'node:assert/strict';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { activeTarget } from '@/core/sync/link';
import { deleteAll, eraseHereToo } from '@/data/erase';
import { attachments, questions, records } from '@/data/schema';
import { readRivals } from '@/data/store';
import { acceptFolder } from '@/data/sync/choices';
import { DAMAGE_SETTLES_MS } from '@/data/sync/damaged-files';
import { memoryCloud } from './cloud';
import { copyDevice, simulatedDevice, type Breakage, type SimulatedDevice } from './simulated-device';
import { cutOff, type Dice } from './unreliable-cloud';

const STEPS = 36;
const SETTLING_ROUNDS = 12;
const VISIT = { kind: 'appointment', title: 'Physio', date: '2026-03-02', zone: 'UTC', at: 0 } as const;

async function notesOn({ store, rowsOf }: SimulatedDevice, id: string) {
  const shown = rowsOf('records').find((record) => record.id === id)?.notes;
  return [shown, ...(await store.read((db) => readRivals(db, records, id, 'notes')))];
}

/** Lives through one random history, lets it settle, and throws if anything was lost or came back. */
export async function simulate(seed: number, breakage: Breakage = (parts) => parts) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  let isSettling = false;
  const below = (count: number) => uniformInt(generator, 0, count - 1);
  const dice: Dice = { below, strikes: (percent) => !isSettling && below(100) < percent };
  const pick = <Item>(items: Item[]) => (items.length > 0 ? items[below(items.length)] : undefined);

  const cloud = memoryCloud(seed % 2 ? 'webdav' : 'icloud');
  const everStored = new Map(cloud.files);
  const devices: SimulatedDevice[] = [];
  for (const isOlder of [false, false, true])
    devices.push(await simulatedDevice(cloud, dice, isOlder, breakage));

  /** Saved entries, by their unique text, until the person replaces, deletes or erases them. */
  const owed = new Map<
    unknown,
    { author: SimulatedDevice; isOn(device: SimulatedDevice): Promise<boolean> }
  >();
  /** Changes that a delete-all covered, and those which a person then chose to bring along. */
  const erased = new Set<string>();
  const keptAnyway = new Set<string>();
  const keep = (device: SimulatedDevice) => device.changeIds().forEach((id) => keptAnyway.add(id));
  const release = (device: SimulatedDevice) => {
    for (const [text, { author }] of owed) if (author === device) owed.delete(text);
  };

  async function sync(device: SimulatedDevice) {
    const link = await device.link();
    // A device that is new to the folder, or about to erase it, is asked nothing and brings what it has.
    if ((!link.member && erased.size > 0) || link.member?.erasing) keep(device);
    if (!activeTarget(link, cloud.kind === 'icloud')) await device.connect().catch(() => 'tried again later');
    if (link.question?.kind === 'erased-elsewhere' && below(2) === 0) {
      release(device);
      await eraseHereToo(device);
    } else if (link.question) {
      keep(device);
      await acceptFolder(device.engine);
    }
    if (dice.strikes(15)) device.life.left = below(25);
    await device.sync();
    device.life.left = Infinity;
    for (const [name, bytes] of cloud.files) everStored.set(name, bytes);
  }

  async function editNote(device: SimulatedDevice, text: string) {
    const id = `visit ${below(2)}`;
    for (const seen of await notesOn(device, id)) owed.delete(seen);
    await device.store.write((tx) => tx.put(records, { ...VISIT, id, notes: text }));
    owed.set(text, { author: device, isOn: async (other) => (await notesOn(other, id)).includes(text) });
  }

  async function addEntry(device: SimulatedDevice, text: string) {
    if (device.isOlder || below(2) === 0) {
      const path = await device.attach(text);
      owed.set(text, { author: device, isOn: (other) => other.files.has(path) });
    } else {
      await device.ask(text);
      await device.store.write((tx) => tx.put(records, { ...VISIT, id: 'visit 0', place: text }));
      owed.set(text, {
        author: device,
        isOn: async (other) => other.isOlder || (await other.asked()).includes(text),
      });
    }
  }

  async function deleteEntry(device: SimulatedDevice) {
    const [name, table] = below(2)
      ? (['questions', questions] as const)
      : (['attachments', attachments] as const);
    const row = pick(device.rowsOf(name));
    if (!row) return;
    owed.delete(row.id);
    await device.store.write((tx) => tx.remove(table, String(row.id)));
  }

  async function deleteEverything(device: SimulatedDevice) {
    if ((await device.link()).member) device.changeIds().forEach((id) => erased.add(id));
    else keep(device);
    release(device);
    await deleteAll(device);
  }

  async function clonePhone(device: SimulatedDevice) {
    if (devices.length === 5) return;
    const clone = await simulatedDevice(cloud, dice, device.isOlder, breakage);
    await copyDevice(device, clone);
    devices.push(clone);
  }

  async function wipeFolder() {
    // With its marker gone, nothing can tell the other devices of a delete that they have not met yet.
    for (const id of erased) keptAnyway.add(id);
    cloud.files.clear();
  }

  async function disturbFile() {
    const [name, bytes] = pick([...everStored]) ?? [];
    if (!name || !bytes) return;
    // Only a WebDAV listing gives sizes. iCloud checks its own transfers, so there a file is cut only while it is written.
    if (cloud.files.has(name))
      cloud.files.set(...(cloud.kind === 'webdav' ? [name, cutOff(bytes)] : [`${name} 2`, bytes]));
    else if (cloud.kind === 'webdav') cloud.files.set(name, bytes);
  }

  async function corruptFile() {
    const [name, bytes] = pick([...cloud.files]) ?? [];
    if (name && bytes)
      cloud.files.set(
        name,
        bytes.map((byte) => byte + 1),
      );
  }

  const weighted = [
    [22, sync],
    [9, editNote],
    [8, addEntry],
    [3, deleteEntry],
    [2, disturbFile],
    [2, () => Promise.all(devices.map(sync))],
    [1, corruptFile],
    [1, clonePhone],
    [1, wipeFolder],
    [1, deleteEverything],
  ] as const;
  const actions = weighted.flatMap(([weight, action]) => Array<typeof action>(weight).fill(action));

  try {
    for (let step = 0; step < STEPS; step++) {
      const device = pick(devices)!;
      device.clock.advance(below(4) ? below(60_000) : DAMAGE_SETTLES_MS);
      await pick(actions)!(device, `entry ${step}`);
    }

    isSettling = true;
    for (let round = 0, isQuiet = false; !isQuiet; round++) {
      assert(round < SETTLING_ROUNDS, 'The devices never stop reading or writing files.');
      // A device tells a damaged file from a bad connection by reading a whole one, so there must be one.
      if (cloud.namesLike('changes').length > 0 && devices[0]!.changeIds().length === 0)
        await addEntry(devices[0]!, `entry after round ${round}`);
      cloud.resetCalls();
      isQuiet = true;
      for (const device of devices) {
        device.clock.advance(DAMAGE_SETTLES_MS);
        const wasAsked = (await device.link()).question !== null;
        await sync(device);
        const { question, isOn } = await device.link();
        if (wasAsked || question || !isOn) isQuiet = false;
      }
      isQuiet &&= cloud.calls.read + cloud.calls.create + cloud.calls.remove === 0;
    }

    const [first] = devices as [SimulatedDevice];
    for (const device of devices) {
      assert.equal(device.kept.activity.phase, 'finished');
      assert.deepEqual(device.changeIds().sort(), first.changeIds().sort(), 'The change logs differ.');
      for (const table of device.isOlder ? ['attachments'] : ['attachments', 'records', 'questions']) {
        assert.deepEqual(device.rowsOf(table), first.rowsOf(table), `The ${table} differ.`);
      }
      for (const [text, { isOn }] of owed) assert(await isOn(device), `A saved edit was lost: ${text}.`);
    }
    assert(!first.changeIds().some((id) => erased.has(id) && !keptAnyway.has(id)), 'Erased data came back.');
  } finally {
    for (const device of devices) device.sqlite.close();
  }
}
