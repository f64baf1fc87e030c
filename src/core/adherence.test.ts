import { percentText } from './adherence';

test.each([
  [2.5, 3, '83%'],
  [11.5, 20, '58%'],
  [239, 240, '99%'],
  [0.5, 240, '1%'],
  [0, 3, '0%'],
  [3, 3, '100%'],
  [0, 0, '—'],
])('%s of %s reads as %s', (credit, scheduled, text) => {
  expect(percentText({ credit, scheduled })).toBe(text);
});
