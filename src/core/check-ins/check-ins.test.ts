import * as v from 'valibot';
import { changeText, CheckInSchema, hasAnswer, NO_ANSWERS } from '.';

const blank = { id: '2026-03-02', date: '2026-03-02', ...NO_ANSWERS };

test('pain alone is a check-in, and the other four scores stay unanswered', () => {
  const checkIn = v.parse(CheckInSchema, { ...blank, pain: 6 });
  expect(checkIn).toMatchObject({ pain: 6, stiffness: null, sleep: null, energy: null, mood: null });
});

test('a score of 0 is an answer, and an untouched form has none', () => {
  expect(hasAnswer({ ...NO_ANSWERS, pain: 0 })).toBe(true);
  expect(hasAnswer({ ...NO_ANSWERS, flare: false })).toBe(false);
});

test.each([11, -1, 4.5])('a score of %s is refused', (pain) => {
  expect(() => v.parse(CheckInSchema, { ...blank, pain })).toThrow('whole number from 0 to 10');
});

test('a change is worded with the direction of its scale', () => {
  expect(changeText('pain', 7, 3)).toBe('4 lower (10 = worst)');
  expect(changeText('energy', 3, 7)).toBe('4 higher (10 = most)');
  expect(changeText('pain', 4.3, 2.5)).toBe('1.8 lower (10 = worst)');
  expect(changeText('mood', 5, 5)).toBe('the same (10 = best)');
});
