import { addDays } from '../time';
import { BODY_VIEWS, heatOf, placeName, REGIONS_IN_VIEW, shadeOf, sideOf, type MarkedPlace } from '.';
import { FIGURES, regionAt, sideLetters } from './figure';

describe('the figure', () => {
  test('the knee on the right of the screen is the left knee from the front and the right from the back', () => {
    expect(regionAt('front', { x: 28, y: 369 })).toBe('left-knee');
    expect(regionAt('back', { x: 28, y: 369 })).toBe('right-knee');
  });

  test.each(BODY_VIEWS)('the %s draws every listed region on the side of its letter', (view) => {
    const { shapes } = FIGURES[view];
    expect(shapes.map(({ region }) => region).sort()).toEqual([...REGIONS_IN_VIEW[view]].sort());
    const left = Math.sign(sideLetters(view).find(({ letter }) => letter === 'L')!.x);
    for (const shape of shapes) {
      expect(Math.sign(shape.x)).toBe({ left, right: -left, midline: 0 }[sideOf(shape.region) ?? 'midline']);
      expect(regionAt(view, shape)).toBe(shape.region);
    }
  });

  test('a tap just off a limb goes to that limb, and one far away to nothing', () => {
    expect(regionAt('front', { x: 60, y: 325 })).toBe('left-thigh');
    expect(regionAt('front', { x: -62, y: 410 })).toBe('right-shin');
    expect(regionAt('front', { x: 120, y: 450 })).toBeNull();
  });

  test('a name says which view only where both show the region', () => {
    expect(placeName('left-knee', 'front')).toBe('Left knee, front');
    expect(placeName('right-achilles', 'back')).toBe('Right Achilles');
  });
});

describe('heat', () => {
  const mark = (fields: Partial<MarkedPlace>): MarkedPlace => ({
    date: '2026-03-02',
    view: 'front',
    region: 'left-knee',
    intensity: null,
    kind: null,
    ...fields,
  });

  test('a mild knee on 20 days is cooler than a severe hip on one', () => {
    const knee = Array.from({ length: 20 }, (_, day) =>
      mark({ date: addDays('2026-03-02', day), intensity: 2 }),
    );
    expect(heatOf([mark({ region: 'left-hip', intensity: 9 }), ...knee])).toMatchObject([
      { region: 'left-knee', mean: 2, daysMarked: 20, lastDate: '2026-03-21' },
      { region: 'left-hip', mean: 9, daysMarked: 1 },
    ]);
  });

  test('front and back on one day are one day at the higher intensity', () => {
    expect(heatOf([mark({ intensity: 7 }), mark({ view: 'back', intensity: 3 })])).toMatchObject([
      { daysMarked: 1, mean: 7, peak: 7, views: ['front', 'back'] },
    ]);
  });

  test('a mark with no intensity counts as a day but not towards the mean', () => {
    expect(heatOf([mark({}), mark({ date: '2026-03-03', intensity: 6 })])).toMatchObject([
      { daysMarked: 2, mean: 6 },
    ]);
  });

  test('a mean of 0 has no fill, and any pain has some', () => {
    expect([0, null, 0.2, 3.5].map((mean) => shadeOf({ mean }))).toEqual([null, null, 1, 4]);
  });
});
