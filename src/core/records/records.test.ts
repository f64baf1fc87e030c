import { existsSync, readFileSync } from 'node:fs';
import { picked } from '@test/backup/device';
import { at, british, momentOn } from '@test/time';
import { attachmentFileName, searchRecords, splitAtNow, whenInWords } from '.';
import { readAttachable } from './attachment-check';
import { calendarFile } from './calendar-file';
import { findZones } from './zone-choices';

const visit = (title, date, time, more = {}) => ({
  id: title,
  kind: 'appointment',
  title,
  date,
  time,
  zone: 'Europe/London',
  at: at(`${date} ${time ?? '00:00'}`),
  place: null,
  notes: null,
  reminderMin: null,
  ...more,
});

test('an appointment keeps the time of its own zone', () => {
  const physio = visit('Physio', '2026-06-15', '10:00');
  expect(whenInWords(physio, momentOn('2026-06-10 09:00', 'America/New_York'), british)).toBe(
    'Mon 15 Jun 10:00 London time',
  );
  expect(whenInWords(physio, momentOn('2026-06-14 09:00'), british)).toBe('Tomorrow 10:00');
});

test('upcoming records come soonest first, earlier ones latest first, and one without a time is upcoming all day', () => {
  const all = [
    visit('a', '2026-03-09', '10:00'),
    visit('b', '2026-03-02', null),
    visit('c', '2026-03-02', '08:00'),
    visit('d', '2026-02-01', '10:00'),
  ];
  const { upcoming, past } = splitAtNow(all, momentOn('2026-03-02 15:00'));
  expect([upcoming, past].map((records) => records.map(({ title }) => title).join())).toEqual(['b,a', 'c,d']);
});

test('search ignores case, accents and word order, and takes wildcards literally', () => {
  const all = [
    visit('Physio', '2026-03-02', null, { place: 'Clinique Sévigné', notes: '50% weight' }),
    visit('MRI', '2026-03-02', null),
  ];
  expect(
    ['sevigne PHYSIO', '%', '.*', ' mri '].map((query) =>
      searchRecords(all, query).map(({ title }) => title),
    ),
  ).toEqual([['Physio'], ['Physio'], [], ['MRI']]);
});

test('an apostrophe is found whether a phone or a keyboard typed it', () => {
  const all = [visit('St Mary’s', '2026-03-02', null), visit("St John's", '2026-03-03', null)];
  const found = ["mary's", 'john’s'].map((query) => searchRecords(all, query).map(({ title }) => title));
  expect(found).toEqual([['St Mary’s'], ["St John's"]]);
});

test('zones are found by city or by full name', () => {
  expect([
    findZones('new york', 5),
    findZones('são', 5),
    findZones('Asia/Yerevan', 5),
    findZones('Mars/Olympus', 5),
  ]).toEqual([['America/New_York'], ['America/Sao_Paulo'], ['Asia/Yerevan'], []]);
});

test('a calendar event has the true instant, keeps text as text and leaves notes out', () => {
  const title = `Physio; bring scans, \\ ${'膝'.repeat(40)}\nEND:VEVENT`;
  const { name, bytes } = calendarFile(
    visit(title, '2026-06-15', '10:00', { id: 'id', notes: 'private' }),
    0,
  );
  const text = new TextDecoder().decode(bytes);
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  const lines = text.replaceAll('\r\n ', '').split('\r\n');
  expect(lines).toContain('DTSTART:20260615T090000Z');
  expect(lines).toContain(`SUMMARY:Physio\\; bring scans\\, \\\\ ${'膝'.repeat(40)}\\nEND:VEVENT`);
  expect(text).not.toContain('private');
  expect(name).toMatch(/^Physio; bring scans, 膝+\.ics$/);
});

describe('attaching', () => {
  const pdfOfSize = (size) => picked(Buffer.concat([Buffer.from('%PDF-1.4')], size), 'scan.pdf');

  test('takes 20 MB exactly and refuses one byte more', async () => {
    expect((await readAttachable(pdfOfSize(20_971_520))).mime).toBe('application/pdf');
    await expect(readAttachable(pdfOfSize(20_971_521))).rejects.toThrow(
      '“scan.pdf” is 20.1 MB, and the limit is 20 MB.',
    );
  });

  test('goes by content, not by name', async () => {
    await expect(readAttachable(picked(Buffer.from('<script>'), 'scan.pdf'))).rejects.toThrow(
      'not a JPEG, PNG, HEIC or PDF',
    );
    await expect(readAttachable(picked(Buffer.alloc(0), 'scan.pdf'))).rejects.toThrow('is empty');
    expect(attachmentFileName({ name: '../../IMG 1.jpeg', mime: 'image/heic' })).toBe('IMG 1.heic');
  });

  const samples = `${process.env.SAMPLES_DIR}/attachments`;
  (existsSync(samples) ? test : test.skip).each([
    ['GeoTopo-komprimiert.pdf', 'application/pdf'],
    ['libreoffice-writer-password.pdf', 'application/pdf'],
    ['Landscape_6.jpg', 'image/jpeg'],
    ['RGBA_8__128x128.png', 'image/png'],
    ['zPug_3.heic', 'image/heic'],
    ['xmp.webp', '“file” is not a JPEG, PNG, HEIC or PDF file.'],
  ])('the public sample %s gives %s', async (name, result) => {
    expect(
      await readAttachable(picked(readFileSync(`${samples}/${name}`))).then(
        ({ mime }) => mime,
        ({ message }) => message,
      ),
    ).toBe(result);
  });
});
