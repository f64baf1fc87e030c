import { COMMON_EXERCISE_NAMES, suggestExerciseNames } from '.';

test('there are at least 150 different names, and none carries a dose', () => {
  expect(new Set(COMMON_EXERCISE_NAMES).size).toBe(COMMON_EXERCISE_NAMES.length);
  expect(COMMON_EXERCISE_NAMES.length).toBeGreaterThanOrEqual(150);
  expect(COMMON_EXERCISE_NAMES.filter((name) => /\d/.test(name))).toEqual([]);
});

test('names that start as typed come before names that contain the word', () => {
  expect(suggestExerciseNames('bri', [], 3)).toEqual(['Bridges', 'Single-leg bridges', 'Hamstring bridges']);
});

test('earlier names come first and hide the same name in the common list', () => {
  expect(suggestExerciseNames('step', ['step ups', 'Clams'], 2)).toEqual(['step ups', 'Step-downs']);
});

test('case, hyphens and missing words do not matter', () => {
  expect(suggestExerciseNames('STRAIGHT rai', [], 5)).toEqual(['Straight leg raises']);
  expect(suggestExerciseNames('stepup', [], 5)).toEqual(['Step-ups']);
});

test('nothing typed, or nothing alike, suggests nothing', () => {
  expect(suggestExerciseNames(' ', ['Clams'], 5)).toEqual([]);
  expect(suggestExerciseNames('zzz', [], 5)).toEqual([]);
});
