import { prescribed, scheduled, timesADay } from '@test/exercises';
import { summaryOf } from '@test/handouts';
import { march, programScenario } from '@test/programs';
import { amountOf } from '@/core/exercises';
import { guideSteps } from '@/core/exercises/guide';
import {
  changesProgram,
  countsInWeeks,
  needsAnswer,
  proposalsOf,
  readHandout,
  type Decision,
} from '@/core/handout';
import { readExerciseAdherence, readProgram, savePasted } from '.';

type Scenario = Awaited<ReturnType<typeof programScenario>>;

/** Pastes into the scenario's program, answering each question with the choice of that label. */
async function paste(
  s: Scenario,
  text: string,
  { labels = [] as string[], start = march(2), weekOne = start } = {},
) {
  const stored = async () => (await s.store.read((db) => readProgram(db, s.programId)))!;
  const target = { start, weekOne, plans: (await stored()).plans };
  const before = proposalsOf(readHandout(text), target, {});
  const decisions = before.map(({ key, asked }): [string, Decision] => {
    const answers = asked.map(({ question }) => [
      question.prompt,
      question.choices.find(({ label }) => labels.includes(label)),
    ]);
    return [key, { answers: Object.fromEntries(answers) }];
  });
  const proposals = proposalsOf(readHandout(text), target, Object.fromEntries(decisions));
  expect(proposals.filter(needsAnswer)).toEqual([]);
  await s.write((tx) =>
    savePasted(tx, s.programId, { text, start, proposals: proposals.filter(changesProgram), endedIds: [] }),
  );
  return {
    ...(await stored()),
    read: proposals.map(summaryOf),
    proposals,
    questions: before.flatMap(({ asked }) => asked.map(({ question }) => question.prompt)),
    note: proposals[0]?.draft.versions[0]?.prescription.note,
    /** The slots of each exercise, once those days are over. */
    async slots(from = march(2), to = march(8)) {
      const { exercises } = await s.store.read((db) => readExerciseAdherence(db, { from, to }, '2026-12-31'));
      return exercises.map(({ tally }) => tally.scheduled);
    },
  };
}

const pasteNew = async (text: string, options?: Parameters<typeof paste>[2]) =>
  paste(await programScenario('2026-03-02 07:00'), text, options);

test.each([
  ['Quad sets 3x10, 5 sec hold, 3x/day', 'Quad sets | 3 × 10, hold 5 s | 3 times a day', null, 21],
  [
    'Heel slides - 10 to 15 slow ones, three or four times daily, op leg only, no further than 90°',
    'Heel slides | 10–15 reps · affected side | 3–4 times a day',
    'slow; no further than 90°',
    21,
  ],
  [
    'Heel prop on a rolled towel 10-15 mins, morning + evening',
    'Heel prop on a rolled towel | 10–15 min | Daily · Morning and Evening',
    null,
    14,
  ],
  [
    'Bridge\nReps: 12  Sets: 2  Hold: 3  Daily: 1  Weekly: 4\nSetup: lie on your back, knees at 90',
    'Bridge | 2 × 12, hold 3 s | 4 times a week',
    'Setup: lie on your back, knees at 90',
    4,
  ],
  [
    '2) Calf stretch at wall 30" x 3 e/s, BD',
    'Calf stretch at wall | 3 reps, hold 30 s · each side | Twice a day',
    null,
    14,
  ],
  [
    'Seated calf raise 4x8 @ 32,5kg, 3s up 3s down, rest 2-3 min, M/W/F',
    'Seated calf raise | 4 × 8 · 32.5 kg · tempo 3/3 · rest 2–3 min | Mon, Wed, Fri',
    null,
    3,
  ],
  [
    'Pendulums, out of sling: 30 seconds each direction, 4-5 x per day. Let it hang, do NOT lift the arm yourself',
    'Pendulums | 30 s each direction | 4–5 times a day',
    'out of sling; Let it hang, do NOT lift the arm yourself',
    28,
  ],
  [
    'Run/walk: 6 x (2 min jog, 3 min walk), 2-3/wk, never back to back, pain no more than 3/10',
    'Run/walk | 6 × (2 min jog, 3 min walk) | 2–3 times a week',
    'never back to back, pain no more than 3/10',
    2,
  ],
])('%j is read with no question, and owes its slots', async (text, summary, note, slots) => {
  const pasted = await pasteNew(text);
  expect(pasted).toMatchObject({ read: [summary], note, questions: [], program: { sourceText: text } });
  expect(await pasted.slots()).toEqual([slots]);
});

test('a hold with no unit is flagged', async () => {
  const { proposals } = await pasteNew('Bridge\nReps: 12 Hold: 3 Daily: 1\nPlank 3x10, hold 3 s, daily');
  expect(proposals.map(({ holdUnitAssumed }) => holdUnitAssumed)).toEqual([true, false]);
});

test('six rounds of jogging and walking take half an hour', async () => {
  const { plans } = await pasteNew('Run/walk: 6 x (2 min jog, 3 min walk), 2-3/wk');
  const efforts = guideSteps(plans[0]!.versions[0].prescription).filter(({ kind }) => kind === 'work');
  expect(efforts.reduce((sum, { seconds }) => sum + (seconds ?? 0), 0)).toBe(30 * 60);
});

test('an hourly exercise asks for its hours, and may be a reminder only', async () => {
  const text = "Ankle pumps x20 every hour you're awake";
  const counted = await pasteNew(text, { labels: ['Count every round'] });
  expect(counted.read).toEqual(['Ankle pumps | 20 reps | Every hour, 08:00 to 20:00']);
  expect(await counted.slots(march(2), march(2))).toEqual([13]);
  const reminded = await pasteNew(text, { labels: ['Reminder only, not counted'] });
  expect((await reminded.slots()).filter(Boolean)).toEqual([]);
});

test('two ways of doing an exercise are two exercises, and 12/52 is twelve weeks', async () => {
  const pasted = await pasteNew(
    'R heel drops off a step, 3 x 15 knee straight then 3 x 15 knee bent, twice a day for 12/52',
  );
  expect(pasted.read).toEqual([
    'Heel drops off a step, knee straight | 3 × 15 · right | Twice a day',
    'Heel drops off a step, knee bent | 3 × 15 · right | Twice a day',
  ]);
  expect(pasted.plans.map(({ exercise }) => exercise.until)).toEqual(['2026-05-24', '2026-05-24']);
  expect(await pasted.slots(march(2), '2026-06-30')).toEqual([168, 168]);
});

test('spans of weeks are dated versions, counted from the day that is asked for', async () => {
  const text = 'Leg press 3 times a week. Wk 1-2: 3x12RM. Wk 3-6: 4x8RM';
  expect(countsInWeeks(readHandout(text).exercises)).toBe(true);
  const pasted = await pasteNew(text);
  expect(pasted.plans).toMatchObject([
    {
      exercise: { until: '2026-04-12' },
      versions: [
        {
          effectiveFrom: march(2),
          prescription: { sets: { min: 3 }, reps: { min: 12 }, load: null, note: '3x12RM.' },
        },
        {
          effectiveFrom: march(16),
          prescription: { sets: { min: 4 }, reps: { min: 8 }, load: null, note: '4x8RM' },
        },
      ],
    },
  ]);
  expect([await pasted.slots(march(2), march(15)), await pasted.slots(march(16), '2026-05-31')]).toEqual([
    [6],
    [12],
  ]);
  const fromSurgery = await pasteNew(text, { weekOne: '2026-02-09' });
  expect(fromSurgery.read).toEqual(['Leg press | 4 × 8 | 3 times a week']);
  expect(fromSurgery.plans[0]?.exercise).toMatchObject({ from: march(2), until: march(22) });
});

test('every other day is four slots, then three', async () => {
  const pasted = await pasteNew('Band rotations outwards (yellow), L arm, two sets of 8–12, every other day');
  expect(pasted.read).toEqual(['Band rotations outwards | 2 × 8–12 · left · yellow band | Every other day']);
  expect([await pasted.slots(), await pasted.slots(march(9), march(15))]).toEqual([[4], [3]]);
});

test('6/4/2 is reps by set, and "most days" is asked', async () => {
  expect(
    await pasteNew('Bird dog 6/4/2 with 10s holds per side, most days', { labels: ['5 days a week'] }),
  ).toMatchObject({
    read: ['Bird dog | 6/4/2 reps, hold 10 s · each side | 5 times a week'],
    questions: ['How often is “most days”?'],
  });
});

test('a maximum is not a target', async () => {
  const pasted = await pasteNew(
    'Press-ups on your front x10 when the back stiffens, max 6 times a day. Stop if it goes down the leg',
  );
  expect(pasted.read).toEqual(['Press-ups on your front | 10 reps | As needed, at most 6 a day']);
  expect(pasted.note).toContain('Stop if it goes down the leg');
  expect((await pasted.slots()).filter(Boolean)).toEqual([]);
});

test('a message ends, updates and adds exercises from today, and leaves the past alone', async () => {
  const s = await programScenario('2026-03-16 09:00', { sourceText: 'The first sheet' });
  await s.add(prescribed({ reps: amountOf(10) }), 'Clamshells');
  await s.log(
    await s.add(scheduled(timesADay(2), { reps: amountOf(10), note: 'No arching' }), 'Glute bridge'),
    [march(3)],
  );
  const text =
    'Good work today! Drop the clams, take bridges up to 3x15 and add side plank 3 x 20-30s each side. Rest stays the same, see you on the 14th';
  const pasted = await paste(s, text, { start: march(16), labels: ['Once a day'] });
  expect(pasted.read).toEqual([
    'Clamshells | ends',
    'Glute bridge | 3 × 15 | Twice a day',
    'Side plank | 3 × 20–30 s hold · each side | Daily',
  ]);
  expect(pasted.questions).toEqual(['How often? The text does not say.']);
  expect(pasted.plans.map(({ exercise }) => exercise.until)).toEqual([march(15), null, null]);
  expect(pasted.plans[1]?.versions[1]?.prescription.note).toBe('No arching');
  expect(await s.figure(2, 15)).toBe('2% (1 of 42)');
  expect(pasted.program.sourceText).toMatch(/^Good work today!.*The first sheet$/s);
});

test('a new sheet changes only the exercises that differ, each on its own side', async () => {
  const s = await programScenario('2026-03-16 09:00');
  await paste(s, 'Heel raises 3x10 left daily\nHeel raises 3x10 right daily\nBridges 3x10 daily');
  const sheet = 'Heel raise 3x12 right\nHeel raise 3x10 left\nSingle-leg bridges 2x8 daily';
  const { proposals, plans } = await paste(s, sheet, { start: march(16) });
  expect(proposals.map(({ action }) => action)).toEqual(['update', 'keep', 'add']);
  expect(plans.map(({ versions }) => versions.length)).toEqual([1, 2, 1, 1]);
});

test('a change that could mean either of two exercises is asked, not guessed', async () => {
  const s = await programScenario('2026-03-16 09:00');
  const { plans } = await paste(s, 'Glute bridge x10 daily\nSingle-leg bridge x5 daily');
  const read = (decisions: Record<string, Decision>) =>
    proposalsOf(
      readHandout('Drop the bridges'),
      { start: march(16), weekOne: march(16), plans },
      decisions,
    )[0]!;
  expect(needsAnswer(read({}))).toBe(true);
  expect(read({ [read({}).key]: { meantId: plans[1]?.exercise.id } })).toMatchObject({
    action: 'end',
    plan: plans[1],
  });
});
