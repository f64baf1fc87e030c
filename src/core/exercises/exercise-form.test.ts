import {
  everyNDays,
  HOURLY,
  kilos,
  MORNING_AND_EVENING,
  onWeekdays,
  prescribed,
  scheduled,
  timesADay,
  timesAWeek,
} from '@test/exercises';
import { british } from '@test/time';
import { amountOf as n, prescriptionText, scheduleText, type Prescription } from '.';
import { exerciseFieldsOf, readExerciseFields, type ExerciseFields } from './exercise-form';

const EXAMPLES: [Prescription, string, string][] = [
  [scheduled(timesADay(3), { sets: n(3), reps: n(10), holdSec: n(5) }), '3 × 10, hold 5 s', '3 times a day'],
  [
    scheduled(timesADay(3, 4), { reps: n(10, 15), side: 'affected', note: 'slow' }),
    '10–15 reps · affected side',
    '3–4 times a day',
  ],
  [
    scheduled({ ...HOURLY, reminderOnly: true }, { reps: n(20) }),
    '20 reps',
    'Every hour, 08:00 to 20:00 · reminder only',
  ],
  [scheduled(MORNING_AND_EVENING, { durationSec: n(600, 900) }), '10–15 min', 'Daily · morning and evening'],
  [
    scheduled(onWeekdays(1, 3, 5), {
      sets: n(4),
      reps: n(8),
      load: kilos(32.5),
      tempo: '3/3',
      restSec: n(120, 180),
    }),
    '4 × 8 · 32.5 kg · tempo 3/3 · rest 2–3 min',
    'Mon, Wed, Fri',
  ],
  [scheduled(timesADay(2), { durationSec: n(30), perDirection: true }), '30 s each direction', 'Twice a day'],
  [
    scheduled(everyNDays(2), {
      sets: n(2),
      reps: n(8, 12),
      side: 'left',
      load: { kind: 'words', text: 'yellow band' },
    }),
    '2 × 8–12 · left · yellow band',
    'Every other day',
  ],
  [
    prescribed({ repsBySet: [6, 4, 2], holdSec: n(10), side: 'each' }),
    '6/4/2 reps, hold 10 s · each side',
    'Daily',
  ],
  [
    scheduled({ days: { kind: 'asNeeded', maxPerDay: 6 } }, { reps: n(10) }),
    '10 reps',
    'As needed, at most 6 a day',
  ],
  [
    scheduled(timesAWeek(2, 3), {
      sets: n(6),
      intervals: [
        { label: 'jog', seconds: 120 },
        { label: 'walk', seconds: 180 },
      ],
    }),
    '6 × (2 min jog, 3 min walk)',
    '2–3 times a week',
  ],
  [prescribed({ sets: n(3), holdSec: n(20, 30), side: 'each' }), '3 × 20–30 s hold · each side', 'Daily'],
];

const BLANK = exerciseFieldsOf({ name: 'Bridge', videoLink: null, prescription: prescribed() });
const typed = (fields: Partial<ExerciseFields>) => readExerciseFields({ ...BLANK, ...fields });

describe.each(EXAMPLES)('a prescription as a clinic writes it (%#)', (prescription, amount, schedule) => {
  test(`reads "${amount}", "${schedule}"`, () => {
    expect(prescriptionText(prescription)).toBe(amount);
    expect(scheduleText(prescription.schedule, british)).toBe(schedule);
  });

  test('comes back from the form unchanged', () => {
    const value = { name: 'Bridge', videoLink: null, prescription };
    expect(readExerciseFields(exerciseFieldsOf(value))).toEqual({ value });
  });
});

test.each<[Partial<ExerciseFields>, Partial<Prescription>]>([
  [{ reps: ' 10 to 15 ' }, { reps: n(10, 15) }],
  [{ sets: '3', reps: '6 / 4 / 2' }, { repsBySet: [6, 4, 2] }],
  [{ holdSec: '1:30' }, { holdSec: n(90) }],
  [{ restSec: '2-3 mins' }, { restSec: n(120, 180) }],
  [{ restSec: '45s - 1 min' }, { restSec: n(45, 60) }],
  [{ durationSec: '1,5' }, { durationSec: n(90) }],
  [{ load: '32,5KG' }, { load: kilos(32.5) }],
  [
    { intervals: '1,5 min jog,30s walk' },
    {
      intervals: [
        { label: 'jog', seconds: 90 },
        { label: 'walk', seconds: 30 },
      ],
    },
  ],
  [{ daysKind: 'daily', timesAWeek: 'left over' }, {}],
])('the form reads %j', (fields, parts) => {
  expect(typed(fields)).toMatchObject({ value: { prescription: prescribed(parts) } });
});

test.each<[Partial<ExerciseFields>, object]>([
  [
    { name: ' ', sets: 'three' },
    { name: 'Give the exercise a name.', sets: 'Write it like 3 or 2-3.' },
  ],
  [{ reps: '15-10' }, { reps: 'Put the lower number first.' }],
  [{ reps: '0' }, { reps: 'Use a whole number from 1 to 1000.' }],
  [{ sets: '2', reps: '6/4/2' }, { sets: 'The reps give 3 sets.' }],
  [{ load: '30' }, { load: 'Write it like 5 kg, 10 lb or yellow band.' }],
  [{ daysKind: 'weekdays' }, { weekdays: 'Choose at least one day.' }],
  [{ daysKind: 'weeklyTarget', timesAWeek: '8' }, { timesAWeek: 'Use a whole number from 1 to 7.' }],
  [{ timesADay: '' }, { timesADay: 'Enter a number.' }],
  [
    { roundsKind: 'hourly', first: '20:00', last: '08:00' },
    { last: 'The last time must be later than the first.' },
  ],
  [{ videoLink: 'javascript:alert(1)' }, { videoLink: 'Use a web address that starts with https://' }],
])('the form names what is wrong with %j', (fields, problems) => {
  expect(typed(fields)).toEqual({ problems });
});

test('a video address typed without https:// gets it', () => {
  expect(typed({ videoLink: 'example.org/v/1' })).toMatchObject({
    value: { videoLink: 'https://example.org/v/1' },
  });
});
