import * as fc from 'fast-check';
import Papa from 'papaparse';
import { testServices } from '@test/services';
import { readDiary, readImportFile } from '@/core/import';
import { addDays } from '@/core/time';
import { seedDemo } from '../demo';
import { importDiary } from '../diary-import';
import { checkIns, exerciseVersions } from '../schema';
import { makeSpreadsheet, SPREADSHEETS } from './spreadsheets';

const sheetFrom = ({ store }, title) =>
  store.read((db) =>
    makeSpreadsheet(
      db,
      SPREADSHEETS.find((sheet) => sheet.title === title),
    ),
  );
const cellsOf = ({ bytes }) => Papa.parse(new TextDecoder().decode(bytes), { skipEmptyLines: true }).data;
const checkInsOn = ({ store }) => store.read((db) => db.select().from(checkIns).orderBy(checkIns.id));
const withNotes = (notes) =>
  notes.map((note, index) => ({
    id: addDays('2026-01-01', index),
    date: addDays('2026-01-01', index),
    note,
  }));

test('text that a spreadsheet would run stays text, and Excel is told that the file is UTF-8', async () => {
  const phone = await testServices();
  await phone.store.write((tx) =>
    tx.putAll(checkIns, withNotes(['=HYPERLINK("x")\nline two', '+1', '-2', '@me', '膝が痛い'])),
  );
  const sheet = await sheetFrom(phone, 'Check-ins');
  expect([...sheet.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(cellsOf(sheet).map((cells) => cells.at(-1))).toEqual([
    'note',
    `'=HYPERLINK("x")\nline two`,
    "'+1",
    "'-2",
    "'@me",
    '膝が痛い',
  ]);
});

test('the check-in table imports back unchanged', async () => {
  const score = fc.option(fc.nat(10));
  const note = fc
    .array(fc.constantFrom(...`=+-@'",;\t\n ab膝ألم5`), { maxLength: 8 })
    .map((characters) => characters.join(''));
  const rows = fc.array(
    fc.record({
      pain: fc.nat(10),
      stiffness: score,
      sleep: score,
      energy: score,
      mood: score,
      flare: fc.constantFrom(true, null),
      note,
    }),
    { minLength: 1, maxLength: 12 },
  );
  await fc.assert(
    fc.asyncProperty(rows, async (answers) => {
      const [from, to] = [await testServices(), await testServices()];
      await from.store.write((tx) =>
        tx.putAll(
          checkIns,
          withNotes(answers).map((row, index) => ({ ...row, ...answers[index] })),
        ),
      );
      const { bytes } = await sheetFrom(from, 'Check-ins');
      const { table } = await readImportFile({
        size: bytes.length,
        chunks: async function* () {
          yield bytes;
        },
      });
      await to.store.write((tx) =>
        importDiary(tx, readDiary(table, { columns: {} }, '2026-03-02').entries, 'keep'),
      );
      expect(await checkInsOn(to)).toEqual(await checkInsOn(from));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a dose keeps the time at which it was taken after a move, and a session its prescription', async () => {
  const phone = await testServices('2026-04-27 09:00');
  await seedDemo(phone.store);
  const doses = cellsOf(await sheetFrom(phone, 'Logged doses'));
  jest.spyOn(phone.clock, 'zone').mockReturnValue('America/New_York');
  expect(cellsOf(await sheetFrom(phone, 'Logged doses'))).toEqual(doses);

  await phone.store.write(async (tx) => {
    const versions = await tx.select().from(exerciseVersions).orderBy(exerciseVersions.effectiveFrom);
    await tx.remove(exerciseVersions, versions.at(-1).id);
  });
  expect(cellsOf(await sheetFrom(phone, 'Exercise sessions')).filter((cells) => !cells[3])).toEqual([]);
});

test('every table of the demo has rows that fit its header', async () => {
  const phone = await testServices('2026-04-27 09:00');
  await seedDemo(phone.store);
  for (const { title, header } of SPREADSHEETS) {
    const cells = cellsOf(await sheetFrom(phone, title));
    expect([title, cells.length > 1, new Set(cells.map((row) => row.length))]).toEqual([
      title,
      true,
      new Set([header.length]),
    ]);
  }
  const legPress = cellsOf(await sheetFrom(phone, 'Exercise sessions')).filter(
    (cells) => cells[2] === 'Leg press',
  );
  expect([legPress[0][3], legPress.at(-1)[3]]).toEqual([
    expect.stringContaining('30 kg'),
    expect.stringContaining('40 kg'),
  ]);
});
