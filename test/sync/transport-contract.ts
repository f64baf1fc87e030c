import { randomBytes } from 'node:crypto';
import type { Transport } from '@/core/sync/transport';

const bytesOf = (...values: number[]) => new Uint8Array(values);

/** What the engine relies on from every transport. `emptyFolder` is called before each test. */
export function keepsTheTransportContract(emptyFolder: () => Transport) {
  let transport: Transport;
  // iCloud's container always holds its Documents folder.
  const names = async () =>
    (await transport.list())
      .map((file) => file.name)
      .filter((name) => name !== 'Documents')
      .sort();
  const read = async (name: string) => Array.from((await transport.read(name))!);

  beforeEach(() => {
    transport = emptyFolder();
  });

  test('a folder that was never used lists nothing', async () => {
    expect(await names()).toEqual([]);
  });

  test('created files are listed by name, with their size or none', async () => {
    await transport.create('one', bytesOf(1));
    await transport.create('copy of one 2', bytesOf(1, 2));
    expect(await names()).toEqual(['copy of one 2', 'one']);
    const listed = (await transport.list()).find((file) => file.name === 'copy of one 2');
    expect([2, null]).toContain(listed!.bytes);
  });

  test('binary content reads back unchanged, twice', async () => {
    const bytes = new Uint8Array(randomBytes(300_000));
    await transport.create('scan', bytes);
    expect(Buffer.compare((await transport.read('scan'))!, bytes)).toBe(0);
    expect(Buffer.compare((await transport.read('scan'))!, bytes)).toBe(0);
  });

  test('a missing file reads as null', async () => {
    expect(await transport.read('missing')).toBeNull();
  });

  test('creating a file again repairs a cut-off copy', async () => {
    await transport.create('file', bytesOf(1));
    await transport.create('file', bytesOf(1, 2, 3));
    expect(await read('file')).toEqual([1, 2, 3]);
    expect(await names()).toEqual(['file']);
  });

  test('removing takes one file, and removing it again is no error', async () => {
    await transport.create('kept', bytesOf(1));
    await transport.create('gone', bytesOf(2));
    await transport.remove('gone');
    await transport.remove('gone');
    expect(await names()).toEqual(['kept']);
    expect(await transport.read('gone')).toBeNull();
  });
}
