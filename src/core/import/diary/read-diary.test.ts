import * as fc from 'fast-check';
import Papa from 'papaparse';
import { NO_ANSWERS } from '../../check-ins';
import { addDays } from '../../time';
import { readDiary, type DiaryChoices } from './read-diary';
import { readDiaryTable } from './table';

const TODAY = '2026-04-27';
const read = (text: string, choices: Partial<DiaryChoices> = {}) =>
  readDiary(readDiaryTable(text), { columns: {}, ...choices }, TODAY);
const lines = (...rows: string[]) => `${rows.join('\n')}\n`;
const withDates = (...dates: string[]) => lines('date;pain', ...dates.map((date) => `${date};4`));
const datesOf = (text: string, choices = {}) => read(text, choices).entries.map(({ date }) => date);
const entry = (date: string, answers: object) => ({ date, ...NO_ANSWERS, ...answers });

describe('the same diary is read from', () => {
  const clean = 'Date,Pain,Mood,Notes\n2026-03-02,6,,"sore, stiff"\n2026-03-13,0,10,\n';
  it.each([
    ['a clean file', clean],
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['old Mac line ends', clean.replaceAll('\n', '\r')],
    ['capitals', clean.replace(/^.*/, (heading) => heading.toUpperCase())],
    ['title rows', `Pain diary,,,\nStart date,2026-03-01\n"Sam; left knee"\n\n${clean}`],
    ['a further column of remarks', clean.replace('Notes', 'Notes,Remarks')],
    ['a separator hint', `sep=,\n${clean}`],
    [
      'blank rows and repeated headings',
      clean.replace('\n2026-03-13', '\n,,,\n\nDate,Pain,Mood,Notes\n2026-03-13'),
    ],
    ['spaces after commas', 'Date, Pain, Mood, Notes\n2026-03-02, 6, , "sore, stiff"\n2026-03-13, 0, 10,\n'],
    [
      'semicolons and decimal commas',
      'Date;Pain;Mood;Notes\n2.3.2026;6,0;-;sore, stiff\n13.3.2026;0,0;1,00E+01;',
    ],
    ['tabs, newest first', 'Date\tPain\tMood\tNotes\n3/13/26\t0\t10\n3/2/26\t6\tN/A\tsore, stiff'],
    [
      'loose headings in another order',
      lines(
        'Pain notes|Day|When|mood_score|Knee pain (0–10)',
        'sore, stiff|Mon|2 Mar 2026||6/10',
        '|Fri|13 Mar 2026|10|0',
      ),
    ],
  ])('%s', (_, text) => {
    expect(read(text)).toMatchObject({
      entries: [
        entry('2026-03-02', { pain: 6, note: 'sore, stiff' }),
        entry('2026-03-13', { pain: 0, mood: 10 }),
      ],
      problems: [],
    });
  });
});

describe('dates', () => {
  it.each([
    '2026/3/2',
    '20260302',
    '2026-03-02T23:30:00-08:00',
    '2026-03-02 9:15 PM',
    '2-Mar-26',
    '02MAR2026',
    'Monday, March 2nd, 2026 at 9am',
    'Mon 2nd of March 2026',
    '2026年3月2日',
    '46083',
  ])('reads %s', (written) => {
    expect(datesOf(withDates(written))).toEqual(['2026-03-02']);
  });

  it('takes day or month first from the whole column', () => {
    expect(datesOf(withDates('02/03/2026', '13/03/2026'))).toEqual(['2026-03-02', '2026-03-13']);
    expect(datesOf(withDates('02/03/2026', '03/13/2026'))).toEqual(['2026-02-03', '2026-03-13']);
    expect(datesOf(withDates('03/03/2026'))).toEqual(['2026-03-03']);
  });

  it('asks when both fit, and follows the answer', () => {
    const text = withDates('03/03/2026', '02/03/2026');
    expect(read(text)).toMatchObject({
      entries: [],
      orderQuestion: { text: expect.stringContaining('the day or the month? “02/03/2026” on line 3') },
    });
    expect(datesOf(text, { order: 'month-first' })).toEqual(['2026-02-03', '2026-03-03']);
  });

  it('asks when the column mixes both, and lists the dates that go against the answer', () => {
    const text = withDates('13/03/2026', '03/14/2026');
    expect(read(text).orderQuestion?.text).toContain('both kinds');
    expect(read(text, { order: 'day-first' }).problems).toEqual([{ line: 3, reason: expect.any(String) }]);
  });

  it('asks when a two-digit year may come first', () => {
    const text = withDates('26-03-02', '26-03-03');
    expect(read(text).orderQuestion?.text).toContain('the day or the year?');
    expect(datesOf(text, { order: 'year-first' })).toEqual(['2026-03-02', '2026-03-03']);
  });

  it('asks the same when the month is a name', () => {
    const text = withDates('26-Mar-02', '26-Mar-03');
    expect(read(text).orderQuestion?.text).toContain('dates, the day or the year?');
    expect(datesOf(text, { order: 'year-first' })).toEqual(['2026-03-02', '2026-03-03']);
  });

  it('lets a weekday settle the order', () => {
    expect(datesOf(withDates('Mon 02/03/26'))).toEqual(['2026-03-02']);
    expect(datesOf(withDates('Tue 02/03/26'))).toEqual(['2026-02-03']);
    expect(read(withDates('Wed 02/03/26')).orderQuestion).not.toBeNull();
  });

  it('are read right or asked about, in any numeric spelling', () => {
    const days = fc.uniqueArray(fc.nat(900), { minLength: 1, maxLength: 8 });
    const spelling = fc.constantFrom('d/m/Y', 'm/d/Y', 'd.m.y', 'm-d-y', 'Y.m.d');
    fc.assert(
      fc.property(days, spelling, (ago, pattern) => {
        const dates = ago.map((count) => addDays(TODAY, -count)).sort();
        const spell = (date: string) => {
          const [Y, m, d] = date.split('-');
          return pattern.replace(/\w/g, (part) => ({ Y, y: Y.slice(2), m, d })[part]);
        };
        const text = withDates(...dates.map(spell));
        const order = read(text).orderQuestion
          ? pattern[0] === 'd'
            ? 'day-first'
            : 'month-first'
          : undefined;
        expect(datesOf(text, { order })).toEqual(dates);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('columns', () => {
  it('that measure something else are not taken for a score', () => {
    const diary = read(lines('Date,Pain,Pain meds,Sleep (hrs),Mood (1-5),Fatigue', '2026-03-02,6,2,7,3,8'));
    expect(diary.entries).toEqual([entry('2026-03-02', { pain: 6 })]);
    expect(diary.unusedColumns).toEqual(['Pain meds', 'Sleep (hrs)', 'Mood (1-5)', 'Fatigue']);
  });

  it('that run the other way are not taken for a score', () => {
    const diary = read(
      lines('Date,Pain (0 = no pain),Sleep disturbance,Low mood,Lack of energy', '2026-03-02,6,7,8,9'),
    );
    expect(diary.entries).toEqual([entry('2026-03-02', { pain: 6 })]);
  });

  it.each(['Date,Pain,Sleep,Mood\n,0-10,hours,1-5', ',Pain,Sleep,Mood\nDate,(0-10),(hrs),/5'])(
    'take their units from a second row of headings',
    (headings) => {
      expect(read(lines(headings, '2026-03-02,6,7,3'))).toMatchObject({
        entries: [entry('2026-03-02', { pain: 6 })],
        problems: [],
      });
    },
  );

  it('are asked about when sleep looks like hours', () => {
    const text = lines('Date,Pain,Sleep', '2026-03-02,6,8', '2026-03-03,5,7.5', '2026-03-04,5,6:30');
    expect(read(text).columnQuestion).toContain('“7.5”, which looks like hours');
    expect(read(text, { columns: { sleep: null } }).entries).toHaveLength(3);
  });

  it('of step counts are not taken for dates', () => {
    expect(read(lines('Day,Steps,Pain', 'Mon,35000,6')).columnQuestion).toBe('Which column holds the date?');
  });

  it('are asked about when two fit', () => {
    const text = lines('Date,Pain AM,Pain PM', '2026-03-02,6,3');
    expect(read(text).columnQuestion).toBe('Which column is pain? “Pain AM” and “Pain PM” could each be it.');
    expect(read(text, { columns: { pain: 2 } }).entries).toEqual([entry('2026-03-02', { pain: 3 })]);
  });

  it.each(['Tag,Schmerz\n', ''])('can be chosen when the headings are %j', (headings) => {
    const text = `${headings}2026-03-02,6\n`;
    expect(read(text).columnQuestion).toContain('Which columns hold');
    expect(read(text, { columns: { pain: 1 } }).entries).toEqual([entry('2026-03-02', { pain: 6 })]);
  });
});

it('lists each row that it leaves out with its line and reason, and rounds nothing', () => {
  const { entries, problems } = read(
    lines(
      'date,pain,note',
      '2026-03-01,3,"two\nlines"',
      '2026-03-02,6.5,',
      '2026-03-03,11,',
      '2026-04-28,2,',
      '2026-02-30,2,',
      '4 March,2,',
      ',2,',
      '2026-03-05,6,5,sore',
      '2026-03-01,4,',
      `2026-03-06,1,${'a'.repeat(1001)}`,
      '2026-03-07,,',
    ),
  );
  expect(entries).toEqual([entry('2026-03-01', { pain: 3, note: 'two\nlines' })]);
  expect(problems.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
    '4 Pain “6.5” is not a whole number from 0 to 10.',
    '5 Pain “11” is not a whole number from 0 to 10.',
    '6 “2026-04-28” is in the future.',
    expect.stringMatching(/^7 .*not a real date/),
    expect.stringMatching(/^8 .*has no year/),
    '9 This row has no date.',
    expect.stringMatching(/^10 .*more cells/),
    expect.stringMatching(/^11 Line 2 has the same date/),
    '12 The note is longer than 1000 characters.',
  ]);
});

it('joins two rows of one date that do not disagree', () => {
  expect(read(lines('date,pain,mood', '2026-03-02,6,', '2026-03-02,6,7')).entries).toEqual([
    entry('2026-03-02', { pain: 6, mood: 7 }),
  ]);
});

it('does not take a 10 that was cut off for a 1', () => {
  expect(read('date,pain,mood\n2026-03-02,6,7\n2026-03-03,1')).toMatchObject({
    entries: [{ date: '2026-03-02' }],
    problems: [{ line: 3, reason: 'The file is cut off in this row.' }],
  });
});

it.each([
  ['a quotation that is never closed', 'date,note\n2026-03-01,a\n2026-03-02,"sore', 'line 3'],
  ['a second table', lines('date,pain,mood', '2026-03-01,1,9', 'date,mood,pain', '2026-03-02,9,1'), 'Line 3'],
  ['dates along a row', lines('Date,14/3/26,15/3/26,16/3/26', 'Pain,6,5,4'), 'along line 1'],
  ['headings alone', 'date,pain\n', 'no rows'],
])('refuses %s', (_, text, message) => {
  expect(() => read(text)).toThrow(message);
});

it('reads the app’s own check-in table back unchanged', () => {
  const score = fc.option(fc.nat(10));
  const note = fc
    .string({ unit: fc.constantFrom(...`=+-@'",; \t\n|aé1😀`, 'pain', ', '), maxLength: 12 })
    .map((text) => text.trim() || null);
  const answers = fc.record(
    {
      pain: fc.nat(10),
      stiffness: score,
      sleep: score,
      energy: score,
      mood: score,
      flare: fc.option(fc.boolean()),
      note,
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(answers, { minLength: 1, maxLength: 6 }), (days) => {
      const entries = days.map((day, index) => ({ date: addDays('2026-03-02', index), ...day }));
      const csv = Papa.unparse(entries, { escapeFormulae: /^[=+\-@\t\r']/ });
      expect(read(csv)).toMatchObject({ entries, problems: [] });
    }),
    { seed: 8, numRuns: 500 },
  );
});
