import { evenWidths } from './even-rows';

test.each([
  ['a row that fits shares out its spare room', [50, 200], 306, [75, 225]],
  ['seven weekdays wrap as four and three, not six and one', Array(7).fill(50), 338, Array(7).fill(80)],
  ['four choices wrap as two and two, not three and one', [90, 100, 80, 100], 326, [160, 160, 160, 160]],
  ['one long choice adds no rows', [190, 70, 70, 70, 70], 318, [216, 96, 102, 102, 102]],
  ['an item wider than the room gets a line of its own', [400, 60], 288, [288, 288]],
])('%s', (_name, widths, room, expected) => {
  expect(evenWidths(widths, room, 6)).toEqual(expected);
});
