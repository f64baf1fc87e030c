import * as fc from 'fast-check';
import * as v from 'valibot';
import { notes, proposed, summaries } from '@test/handouts';
import { ExerciseSchema, PrescriptionSchema } from '@/core/exercises';
import { readHandout } from '.';

test('a heading applies until the next heading, and a line’s own frequency wins', () => {
  const text =
    'All of these twice daily:\nQuad sets 3x10\nHeel slides x15, once a day\n\nThree times a week:\nSquats 3x10';
  expect(summaries(text)).toEqual([
    'Quad sets | 3 × 10 | Twice a day',
    'Heel slides | 15 reps | Daily',
    'Squats | 3 × 10 | 3 times a week',
  ]);
});

test.each([
  ['Squats 10x3 daily', ['3 sets of 10', '10 sets of 3']],
  ['Squats 3x', ['3 reps', '3 sets', '3 times a day', '3 times a week', 'None of these']],
  ['Squats 3x10 biweekly', ['Twice a week', 'Every two weeks']],
  ['Squats 3x10 3/7', ['3 days a week', 'Daily for 3 days']],
  ['Squats 3x10 OD', ['Once a day', '4 times a day', 'Every other day']],
  ['Squats 3x10 q.d.', ['Once a day', '4 times a day', 'Every other day']],
])('%j is asked about', (text, labels) => {
  const asked = proposed(text).flatMap((proposal) => proposal.asked);
  expect(asked.map(({ question }) => question.choices.map(({ label }) => label))).toEqual([labels]);
});

test('no frequency is invented', () => {
  expect(readHandout('Squats 3x10').exercises[0]?.stages[0].facts).toEqual({
    sets: { min: 3, max: null },
    reps: { min: 10, max: null },
  });
  expect(summaries('Squats 3x10')).toEqual(['Squats | 3 × 10 | ?']);
});

test.each([
  'Squats 3×10-12, hold 5", twice a day',
  'Squats 3 * 10 – 12, hold 5”, 2x/day',
  'SQUATS 3X10—12 HOLD 5 SECS BID',
  'Squats: three sets of ten to twelve, hold five seconds, two times a day',
  '\ufeff• Squats\u00a03\u00a0x\u00a010‑12\r\n  Hold 5 s\r\n  Twice daily\r\n',
])('%j is one more way to write the same dose', (text) => {
  expect(summaries(text)).toEqual(['Squats | 3 × 10–12, hold 5 s | Twice a day']);
});

test.each([
  'build up to 3x20',
  'add 5 kg when ready',
  'progress to 4x12 twice a day as able',
  'if sore, drop to 2x5',
  'do NOT go past 60°',
])('%j stays a note, whole', (words) => {
  const text = `Calf raises 3x10 daily. ${words}`;
  expect(summaries(text)).toEqual(['Calf raises | 3 × 10 | Daily']);
  expect(notes(text)).toEqual([words]);
});

test.each([
  'Ibuprofen 400mg three times a day',
  'Take 2 paracetamol 4 times a day',
  'Naproxen x2 daily for 2 weeks',
  'Voltarol gel 3 times a day',
  'Ice for 20 minutes every 2 hours',
])('%j is shown as unread, and lends nothing', (line) => {
  const text = `Squats 3x10\n${line}\nLunges 3x8`;
  expect(summaries(text)).toEqual(['Squats | 3 × 10 | ?', 'Lunges | 3 × 8 | ?']);
  expect(readHandout(text).unread).toEqual([line]);
});

test.each([
  ['Bridges 3x10 daily. Talk Monday!', 'Daily'],
  ['Bridges 3x10 every other day, see u thurs', 'Every other day'],
  ['Bridges 3x10. Let me know how it goes on Friday.', '?'],
  ['Bridges 3x10 slowly on Friday', 'Fri'],
  ['Bridges 3x10. Do them on Fridays.', 'Fri'],
  ['Exercises for Friday:\nBridges 3x10', 'Fri'],
])('a day that is only a date sets no schedule: %j', (text, schedule) => {
  expect(summaries(text)).toEqual([`Bridges | 3 × 10 | ${schedule}`]);
});

test('20,000 characters are read, and one more is refused', () => {
  const text = 'Squats 3x10 2x daily\n'.repeat(1000).slice(0, 20_000);
  expect(readHandout(text).exercises).toHaveLength(953);
  expect(() => readHandout(`${text} `)).toThrow('longer than 20,000 characters');
  expect(() => readHandout(' \n')).toThrow('There is no text');
});

describe('for any text', () => {
  const PHRASES =
    `Squats|heel slides|side plank|Zottman thing|3x10|12 reps|4 sets|x 15|hold 7 s|45 sec|rest 20 s|2x/day|daily
    |5 times a week|M/W/F|every other day|hourly|left|each side|8 kg|6/4/2|11x2|9x|0|70-80|99999|Wk 1-2:|Wk 3-6:|all of these
    |and|then|drop the|add|swap|for|do not|if sore|build up to|Lie on your back|naproxen 250 mg|Hi Sam|Sets:|Reps:|1.|•|(|)|:|,|.|-`
      .split('|')
      .map((phrase) => phrase.trim());
  const line = fc.array(fc.constantFrom(...PHRASES), { maxLength: 9 }).map((words) => words.join(' '));
  const sheet = fc.array(line, { minLength: 1, maxLength: 8 }).map((lines) => `${lines.join('\n')}\nThe end`);
  const holds = (check: (text: string) => void, texts = sheet) =>
    fc.assert(fc.property(texts, check), { seed: 3, numRuns: 250 });

  test('what is read can be stored', () => {
    const anything = fc
      .string({ unit: 'binary', maxLength: 200 })
      .map((text) => `${text.replaceAll('\0', '')} 3x10`);
    holds(
      (text) => {
        for (const { draft } of proposed(text)) {
          v.parse(ExerciseSchema.entries.name, draft.name);
          for (const { prescription } of draft.versions) v.parse(PrescriptionSchema, prescription);
        }
      },
      fc.oneof(sheet, anything),
    );
  });

  test('every number that is read stands in the text', () => {
    holds((text) => {
      const stated = readHandout(text).exercises.flatMap(({ stages }) =>
        stages.map(({ facts: { weekdays, everyDays, everyMinutes, weeks, ...numbered } }) => numbered),
      );
      expect(text.match(/\d+/g) ?? []).toEqual(
        expect.arrayContaining(JSON.stringify(stated).match(/\d+/g) ?? []),
      );
    });
  });

  test('no word is lost: it is in a name, a note or an unread line', () => {
    holds((text) => {
      const { exercises, ended, unread } = readHandout(text);
      const shown = JSON.stringify([
        exercises.map(({ name, stages }) => [name, stages]),
        ended,
        unread,
      ]).toLowerCase();
      const words =
        text.toLowerCase().match(/squats|slides|plank|zottman|sore|build|back|naproxen|sam|not|99999/g) ?? [];
      expect(words.filter((word) => !shown.includes(word))).toEqual([]);
    });
  });
});
