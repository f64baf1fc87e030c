import * as fc from 'fast-check';
import { gapsBetween, spansAfter, spansOf } from './spans';

const POSITIONS = Array.from({ length: 40 }, (_, index) => index + 1);

test('the gaps after a position are exactly the later positions that no file holds', () => {
  const files = fc.array(fc.array(fc.integer({ min: 1, max: 30 })));
  fc.assert(
    fc.property(files, fc.nat(35), (held, position) => {
      const gaps = spansAfter(gapsBetween(held.flatMap(spansOf)), position);
      expect(POSITIONS.filter((each) => gaps.some(([first, last]) => first <= each && each <= last))).toEqual(
        POSITIONS.filter((each) => each > position && !held.flat().includes(each)),
      );
    }),
    { seed: 1 },
  );
});
