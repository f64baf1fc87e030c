import { prescribed } from '@test/exercises';
import { amountOf as n, type Prescription } from '.';
import { enterStep, GUIDE_START, guideSteps, positionAt, startOfEffort } from './guide';

const outline = (parts: Partial<Prescription>) =>
  guideSteps(prescribed(parts)).map(({ label, seconds, waits }) =>
    `${waits ? '> ' : ''}${label} ${seconds ?? ''}`.trim(),
  );

test('each rep is held, with the low end of a range as the target', () => {
  expect(outline({ reps: n(2, 3), holdSec: n(20, 30) })).toEqual([
    '> Get ready 3',
    'Hold 20',
    'Relax 3',
    'Hold 20',
  ]);
});

test('a prescribed rest runs between sets, and the next set follows on', () => {
  expect(outline({ sets: n(2), holdSec: n(30), restSec: n(60) })).toEqual([
    '> Get ready 3',
    'Hold 30',
    'Rest 60',
    'Get ready 3',
    'Hold 30',
  ]);
});

test('both sides are counted in every set, each with its own reps', () => {
  const steps = guideSteps(prescribed({ repsBySet: [6, 4], side: 'each' }));
  expect(steps.map(({ set, side, reps }) => [set, side, reps])).toEqual([
    [1, 'left', 6],
    [1, 'right', 6],
    [2, 'left', 4],
    [2, 'right', 4],
  ]);
});

test('six times 2 min jog and 3 min walk is 30 minutes without a stop', () => {
  const intervals = [
    { label: 'jog', seconds: 120 },
    { label: 'walk', seconds: 180 },
  ];
  const [, ...steps] = guideSteps(prescribed({ sets: n(6), intervals }));
  expect(steps.reduce((sum, { seconds }) => sum + (seconds ?? 0), 0)).toBe(1800);
  expect(steps.some(({ waits }) => waits)).toBe(false);
});

test('the number of directions is asked, not assumed', () => {
  const steps = guideSteps(prescribed({ durationSec: n(30), perDirection: true }));
  expect(steps.map(({ kind }) => kind)).toEqual(['ready', 'work', 'direction']);
  expect(startOfEffort(steps, 2)).toBe(0);
});

describe('the timer follows the clock', () => {
  const steps = guideSteps(prescribed({ reps: n(2), holdSec: n(10), side: 'each' }));
  const started = { ...GUIDE_START, runningSince: 0 };

  test('it is right after time in the background', () => {
    expect(positionAt(steps, started, 20_500)).toEqual({ step: 3, elapsedMs: 4500, runningSince: 20_500 });
  });

  test('hours later it has gone no further than the change of side', () => {
    expect(positionAt(steps, started, 9_000_000)).toEqual({ step: 4, elapsedMs: 0, runningSince: null });
    expect(enterStep(steps, 4, 0).runningSince).toBeNull();
  });

  test('a pause holds it, and a clock set back does not rewind it', () => {
    const paused = { step: 1, elapsedMs: 4000, runningSince: null };
    expect(positionAt(steps, paused, 60_000)).toEqual(paused);
    expect(positionAt(steps, { ...paused, runningSince: 5000 }, 0)).toMatchObject({
      step: 1,
      elapsedMs: 4000,
    });
  });

  test('it ends past the last step', () => {
    expect(positionAt(steps, { ...started, step: 4 }, 26_000).step).toBe(steps.length);
  });
});
