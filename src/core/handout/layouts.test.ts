import { notes, summaries } from '@test/handouts';
import { readHandout } from '.';

const BRIDGE_AND_PLANK = ['Bridge | 3 × 10 | Twice a day', 'Side plank | 2 × 30 s hold | Twice a day'];

test.each([
  ['a tab table', 'Exercise\tSets\tReps\tHold\tTimes/day\nBridge\t3\t10\t-\t2\nSide plank\t2\t\t30 sec\t2'],
  [
    'a Markdown table',
    '| Exercise | Dose | How often |\n|---|---|---|\n| **Bridge** | 3x10 | BD |\n| Side plank | 2x30s | BD |',
  ],
  [
    'labels in any order',
    'BRIDGE\nRepeat: 10 times\nComplete: 3 set(s)\nPerform: 2 time(s) a day\nSIDE PLANK\nSets 2 Hold 30 s Daily 2',
  ],
  [
    'a portal’s list',
    '- Bridge - 2 x daily - 7 x weekly - 3 sets - 10 reps\n- Side plank - 2 x daily - 2 sets - 30 sec hold',
  ],
  ['names above doses', 'Bridge\n３ x １０, twice daily\n\nSide plank\n2 x 30 s, twice daily'],
  ['doses before names', '3 x 10 bridge, twice daily\n2 x 30 sec side plank, twice daily'],
  ['a frequency at the foot', 'Bridge (3x10)\nSide plank (2x30s)\nFrequency: 2x daily'],
  [
    'a letter',
    'Dear Jo,\nBridge 3x10\nSide plank 2x30s\nPlease do these twice a day.\nKind regards\nEmma Clarke',
  ],
  [
    'a chat',
    '[02/03/2026, 14:06] Jo: bridge 3x10, side plank 2x30s, see how that goes\n[02/03/2026, 14:07] Jo: all twice a day',
  ],
  [
    'one sentence',
    'Hi Sam, as discussed please do bridge 3x10 and side plank 2 x 30 secs twice a day. Thanks, Tom',
  ],
  ['a list on one line', 'Twice a day: 1. bridge 3x10 2. side plank 2x30s'],
])('%s gives the same two exercises', (_, text) => {
  expect(summaries(text)).toEqual(BRIDGE_AND_PLANK);
});

test('a leaflet keeps its instructions as notes, and its letterhead as unread', () => {
  const leaflet = `Riverside Physiotherapy
Tel 0113 496 0000

Do these exercises 3 times a day. Stop if you get sharp pain.

Static quads
Push the back of your knee into the bed and
hold for 5 seconds. Repeat 10 times.

Lie on your back and pull one knee to your chest. Hold for 20 seconds. Repeat 3 times on each side.

Next appointment 16 March at 10:30`;
  expect(summaries(leaflet)).toEqual([
    'Static quads | 10 reps, hold 5 s | 3 times a day',
    'Lie on your back and pull one knee to your chest | 3 reps, hold 20 s · each side | 3 times a day',
  ]);
  expect(notes(leaflet)[0]).toBe('Push the back of your knee into the bed and hold for 5 seconds.');
  expect(readHandout(leaflet).unread).toEqual([
    'Riverside Physiotherapy',
    'Tel 0113 496 0000',
    'Stop if you get sharp pain.',
    'Next appointment 16 March at 10:30',
  ]);
});

test.each([
  ['Calf raises 3x15 daily except Sundays', 'Calf raises | 3 × 15 | Mon, Tue, Wed, Thu, Fri, Sat'],
  ['Lunges 3x10 not on weekends, daily otherwise', 'Lunges | 3 × 10 | Mon, Tue, Wed, Thu, Fri'],
  ['Squats 3x10 daily from next Monday', 'Squats | 3 × 10 | Daily'],
  ['Increase squats from 3x10 to 3x15 daily', 'Squats | 3 × 15 | Daily'],
  ['Take the bridges from 10 to 15 reps', 'Bridges | 15 reps | ?'],
  ['Leg press 3x10 50% body weight', 'Leg press | 3 × 10 · 50% body weight | ?'],
  ['Walk 1 hour 30 minutes daily', 'Walk | 90 min | Daily'],
  ['Ankle pumps 3x/day 20 reps', 'Ankle pumps | 20 reps | 3 times a day'],
  ['Walk 2 km daily', 'Walk |  | Daily'],
  ['Skip squats today, bridges 2x15 daily', 'Bridges | 2 × 15 | Daily'],
  ['S/L hip abd. 3 x 10, t.i.d.', 'S/L hip abd | 3 × 10 | 3 times a day'],
  [
    'Knee flexion to 90 degrees – 10 reps – 4 times a day',
    'Knee flexion to 90 degrees | 10 reps | 4 times a day',
  ],
  ['Knee hugs 3 x 20s before bed', 'Knee hugs | 3 × 20 s hold | Daily · Night'],
  ['Lie on your front for 2 minutes every morning.', 'Lie on your front | 2 min | Daily · Morning'],
  ['2 sets of each, daily:\nWalking 20 minutes', 'Walking | 20 min | Daily'],
  ['Squats 3x12 M/W/F', 'Squats | 3 × 12 | Mon, Wed, Fri'],
  ['Squats 3x12 M W F', 'Squats | 3 × 12 | Mon, Wed, Fri'],
  ['Squats 3x12 M, Th', 'Squats | 3 × 12 | Mon, Thu'],
  ['Squats 3x10 and ice 10 min twice a day', 'Squats | 3 × 10 | ?'],
  ['Log rolls daily', 'Log rolls |  | Daily'],
  ['Ice skaters 3x12 twice a week', 'Ice skaters | 3 × 12 | Twice a week'],
  ['Monday: squats 3x10\nFriday: squats 3x10', 'Squats | 3 × 10 | Mon, Fri'],
  ['Diagnosis: right ACL repair\nHeel slides 3 x 20 3/day', 'Heel slides | 3 × 20 | 3 times a day'],
])('%j is %j', (text, summary) => {
  expect(summaries(text)).toEqual([summary]);
});

test('a hold stays with the way of doing it that it follows', () => {
  expect(summaries('Pelvic floor: 10 slow (hold 10 s) and 10 quick, 3 x day')).toEqual([
    'Pelvic floor, slow | 10 reps, hold 10 s | 3 times a day',
    'Pelvic floor, quick | 10 reps | 3 times a day',
  ]);
});

test('a swap ends one exercise and adds another', () => {
  expect(summaries('Swap the clams for side lying leg raises 3x12 daily')).toEqual([
    'Clams | ends',
    'Side lying leg raises | 3 × 12 | Daily',
  ]);
});

test('"for a week, then" gives two spans of weeks', () => {
  const [squats] = readHandout('Squats 3x10 twice a day for the first week, then once a day').exercises;
  expect(squats?.stages).toMatchObject([
    { facts: { weeks: { first: 1, last: 1 }, reps: { min: 10 }, timesPerDay: { min: 2 } } },
    { facts: { weeks: { first: 2, last: null }, reps: { min: 10 }, timesPerDay: { min: 1 } } },
  ]);
});

describe.each(['\n', '. ', ', ', ' and '])('after %j', (joint) => {
  test.each([
    'log your pain every day',
    'please check the wound twice a day',
    'keep a diary daily',
    'record your steps each evening',
    'come to class on Tuesdays',
    'moisturise your scar twice a day',
    'drink water 6 times a day',
    'take paracetamol 4 times a day',
    'email me every Friday',
  ])('%j is shown whole, and schedules no exercise', (remark) => {
    const text = `Bridges 3x10${joint}${remark}`;
    expect(summaries(text)).toEqual(['Bridges | 3 × 10 | ?']);
    expect(readHandout(text).unread).toEqual([remark]);
  });
});

test.each([
  'Bridges 3x10 and do this twice a day',
  'Bridges 3x10. Do it twice a day and note it in your diary',
  'Bridges 3x10, twice a day and tick the chart',
  'Please note these should be done twice a day\nBridges 3x10',
  'Bridges 3x10, against the wall twice a day',
  'Bridges 3x10, facing the mirror twice a day',
  'Bridges 3x10, check your form in a mirror, twice a day',
  'Bridges 3x10 twice a day and log your pain every evening',
])('%j keeps the frequency that is its own', (text) => {
  expect(summaries(text)).toEqual(['Bridges | 3 × 10 | Twice a day']);
});
