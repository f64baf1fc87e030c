import { british } from '@test/time';
import { firstToLast, measureTitle, valueInWords, type Measure } from '.';

const bend: Measure = {
  id: 'bend',
  kind: 'measurement',
  name: 'Knee bend',
  unit: '°',
  side: 'left',
  createdAt: 0,
};
const reading = (date: string, value: number) => ({
  id: date,
  measureId: 'bend',
  date,
  value,
  recordedAt: 0,
});

test('a value carries its unit, and a goal its scale', () => {
  expect(valueInWords(bend, -5, british)).toBe('-5°');
  expect(valueInWords({ ...bend, unit: 'cm' }, 37.5, british)).toBe('37.5 cm');
  expect(valueInWords({ ...bend, unit: null }, 62, british)).toBe('62');
  expect(valueInWords({ kind: 'goal', unit: null }, 6, british)).toBe('6 of 10');
});

test('the side is spelt out', () => {
  expect(measureTitle(bend)).toBe('Knee bend, left');
});

test('a series is told by its first and last readings, and a lone one once', () => {
  const readings = [reading('2026-03-05', 60), reading('2026-04-01', 130), reading('2026-04-27', 125)];
  expect(firstToLast({ measure: bend, readings }, british)).toBe('60° on 5 Mar to 125° on 27 Apr');
  expect(firstToLast({ measure: bend, readings: readings.slice(0, 1) }, british)).toBe('60° on 5 Mar');
});
