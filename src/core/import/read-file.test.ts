import { createReadStream, statSync } from 'node:fs';
import * as fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { fileOf, healthXml, steps } from '@test/health-export';
import { Refusal } from '../wording';
import { readImportFile } from '.';

const xml = healthXml(steps('Watch', '2026-03-02 09:00', '2026-03-02 09:10', 1000));
const oneWalk = { kind: 'health', days: [{ date: '2026-03-02', steps: 1000 }] };
const read = (content: string | Uint8Array, chunkSize?: number) => readImportFile(fileOf(content, chunkSize));
const zipOf = (entries: Record<string, string>, level: 0 | 6 = 6) =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)])), {
    level,
  });
const exportZip = (level?: 0 | 6) =>
  zipOf({ 'a/export_cda.xml': '<ClinicalDocument/>', 'a/eksport.xml': xml, 'a/route.gpx': '<gpx/>' }, level);

/** As Apple writes them, with each entry's length and checksum after it. */
function streamedZip(entries: Record<string, string>) {
  const parts: Uint8Array[] = [];
  const zip = new Zip((_, part) => parts.push(part));
  for (const [name, text] of Object.entries(entries)) {
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    entry.push(strToU8(text), true);
  }
  zip.end();
  return Uint8Array.from(Buffer.concat(parts));
}

describe('a zip', () => {
  it('gives the export under any name, however it is compressed and delivered', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(0, 6), fc.integer({ min: 1, max: 900 }), async (level, chunkSize) => {
        expect(await read(exportZip(level), chunkSize)).toMatchObject(oneWalk);
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  it('is read when entries of unknown length hold bytes that look like zip signatures', async () => {
    const decoy = `<!-- PK\x07\x08 PK\x03\x04 PK\x01\x02 ${'x'.repeat(70_000)} -->`;
    const zip = streamedZip({
      'export_cda.xml': `<ClinicalDocument/>${decoy}`,
      'export.xml': xml.replace('<Record', `${decoy}<Record`),
    });
    expect(await read(zip)).toMatchObject(oneWalk);
  });

  it('finds the checksum after an entry of any length', async () => {
    const emptyLength = streamedZip({ 'export.xml': xml }).length;
    for (let length = 16_384; length < 16_384 + 160; length++) {
      const zip = streamedZip({ 'export.xml': xml + ' '.repeat(length - emptyLength) });
      expect(await read(zip)).toMatchObject(oneWalk);
    }
  });

  it('is refused wherever it is cut off', async () => {
    const zip = exportZip();
    for (let length = 4; length < zip.length; length += 5) {
      await expect(read(zip.subarray(0, length))).rejects.toThrow('cut off');
    }
  });

  it('is refused when whole but holding a cut-off export', async () => {
    await expect(read(zipOf({ 'export.xml': xml.slice(0, -20) }))).rejects.toThrow('cut off');
  });
});

it('recognises a backup, zipped or not', async () => {
  expect(await read(zipOf({ 'files/a.pdf': '%PDF', 'recovery-tracker.json': '{}' }))).toEqual({
    kind: 'backup',
  });
  expect(await read('{ "format": 1 }')).toEqual({ kind: 'backup' });
});

it.each([
  ['an empty file', '', 'empty'],
  ['a photo', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'not an Apple Health export'],
  ['text that is not UTF-8', Buffer.from('date,note\n2026-03-02,café', 'latin1'), 'CSV UTF-8'],
  ['a workbook', zipOf({ '[Content_Types].xml': '<Types/>', 'xl/workbook.xml': '<w/>' }), 'CSV UTF-8'],
  ['another zip', zipOf({ 'a.txt': 'a' }), 'holds no Apple Health export'],
  ['the clinical half of an export', '<?xml version="1.0"?><ClinicalDocument/>', 'not the main file'],
  ['a letter', 'Dear Sam\nSee you soon', 'No diary was found'],
])('says what is wrong with %s', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

it('refuses files past their limits without reading on', async () => {
  await expect(readImportFile({ ...fileOf('date,pain\n'), size: 20_971_521 })).rejects.toThrow('20 MB');
  await expect(readImportFile({ ...fileOf(xml), size: 8 * 1024 ** 3 + 1 })).rejects.toThrow('8 GB');
});

it.each([
  ['stored', exportZip(0)],
  ['deflated', exportZip(6)],
  ['written as a stream', streamedZip({ 'export.xml': xml })],
])('answers one changed bit in a zip that is %s with the right result or a refusal', async (_, zip) => {
  const whole = await read(zip);
  for (const [at, byte] of zip.entries()) {
    const outcome = await read(zip.with(at, byte ^ 1)).catch((error) => error);
    if (!(outcome instanceof Refusal)) expect(outcome).toEqual(whole);
  }
});

(process.env.SAMPLES_DIR ? describe : describe.skip)('public samples', () => {
  const daysIn = async (name: string) => {
    const path = `${process.env.SAMPLES_DIR}/apple-health/${name}`;
    const file = await readImportFile({ size: statSync(path).size, chunks: () => createReadStream(path) });
    expect(file).toMatchObject({ kind: 'health', problems: [] });
    return Object.fromEntries(file.days.map((day) => [day.date, day]));
  };

  it('phone and watch', async () => {
    expect(await daysIn('phone-and-watch.xml')).toMatchObject({
      '2026-03-01': { activeMin: 25, restingHr: 58, steps: null },
      '2026-03-02': { activeMin: 41, steps: 6000 },
      '2026-03-03': { steps: 8500 },
      '2026-03-05': { sleepHours: 3.5 },
    });
  });

  it('several sources in a zip', async () => {
    expect(await daysIn('multi-source.zip')).toMatchObject({
      '2026-01-11': { sleepHours: 7 },
      '2026-01-12': { sleepHours: 7.25 },
    });
  });

  it('a garbled entry name', async () => {
    expect(await daysIn('garbled-entry-name.zip')).toEqual({});
  });
});
