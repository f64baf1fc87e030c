import * as fc from 'fast-check';
import { heightOf, stack, type Block, type Section } from './blocks';
import { markup } from './markup';
import { paginate } from './paginate';
import { linesOf, passagesOf, textMarkup } from './text';

const ROOM = { width: 500, firstPage: 680, laterPages: 700 };
const block = (height: number, name = ''): Block => ({ height, markup: markup`${name}` });
const section = (name: string, heights: number[]): Section => ({
  rows: heights.map((height, index) => block(height, `[${name}.${index}]`)),
  frame: (rows) => stack(block(25), ...rows),
});
const rowsOn = (page: Block[]) => stack(...page).markup.source.match(/\[.*?\]/g) ?? [];

test('every row is printed once, on a page that is neither empty nor overfull', () => {
  const heights = fc.array(fc.integer({ min: 14, max: 320 }), { minLength: 1, maxLength: 25 });
  fc.assert(
    fc.property(
      fc.array(heights, { minLength: 1, maxLength: 6 }),
      fc.array(heights, { maxLength: 6 }),
      (first, later) => {
        const summary = first.map((rows, index) => section(`s${index}`, rows));
        const detail = later.map((rows, index) => section(`d${index}`, rows));
        const extra = section('extra', [60]);
        const pages = paginate({ summary, detail, ifRoom: { section: extra, before: 1 } }, ROOM);

        const everyRow = [...summary, extra, ...detail].flatMap(({ rows }) => rowsOn(rows));
        expect(pages.flatMap(rowsOn).sort()).toEqual(everyRow.sort());
        pages.forEach((page, index) => {
          expect(rowsOn(page).length).toBeGreaterThan(0);
          expect(heightOf(page)).toBeLessThanOrEqual(index === 0 ? ROOM.firstPage : ROOM.laterPages);
        });
      },
    ),
    { seed: 47 },
  );
});

test('a long list cannot push a short one off page 1', () => {
  const summary = [section('long', Array(60).fill(30)), section('short', [16, 16])];
  const [first] = paginate({ summary, detail: [], ifRoom: null }, ROOM);
  expect(rowsOn(first!)).toEqual(expect.arrayContaining(['[long.0]', '[short.0]', '[short.1]']));
  expect(stack(...first!).markup.source).toMatch(/\d+ more on the following pages/);
});

test('a crowded page 1 takes a section’s brief form, and the whole of it follows', () => {
  const full = { ...section('full', Array(12).fill(60)), brief: section('brief', Array(12).fill(16)) };
  const [first, ...later] = paginate(
    { summary: [full, section('short', [16])], detail: [], ifRoom: null },
    ROOM,
  );
  expect(rowsOn(first!)).toEqual([...rowsOn(full.brief.rows), '[short.0]']);
  expect(later.flatMap(rowsOn)).toEqual(rowsOn(full.rows));
});

test('page 1 names the few rows that it has no room for', () => {
  const medicines = section('m', [300, 300, 300]);
  medicines.rows[2]!.name = 'Codeine';
  const [first] = paginate({ summary: [medicines], detail: [], ifRoom: null }, ROOM);
  expect(stack(...first!).markup.source).toContain('1 more on the following pages</b>: Codeine');
});

test('a short table moves to the next page whole', () => {
  const detail = [section('a', [500]), section('b', Array(15).fill(16))];
  const pages = paginate({ summary: [section('s', [600])], detail, ifRoom: null }, ROOM);
  expect(pages.map((page) => rowsOn(page).length)).toEqual([1, 1, 15]);
});

test('a wide script needs more lines than as many Latin letters, and a newline starts one', () => {
  expect(linesOf('knee '.repeat(8), 260)).toBe(1);
  expect(linesOf('膝'.repeat(40), 260)).toBe(2);
  expect(linesOf('a\n\n\nb', 260)).toBe(2);
});

test('a right-to-left name cannot reorder the dose beside it', () => {
  expect(textMarkup('دواء جديد 10 mg to 5 mg').source).toBe('<bdi>دواء جديد</bdi> 10 mg to 5 mg');
  expect(textMarkup({ quoted: 'ألم 3 مرات' }).source).toBe('<bdi>ألم 3 مرات</bdi>');
});

test('cutting text into passages loses nothing and splits no emoji', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'W', '膝', '🦵', 'b ', 'c\n'),
    minLength: 1,
    maxLength: 200,
  });
  fc.assert(
    fc.property(text, (words) => {
      const parts = passagesOf(words, 60, 3).map((passage) => textMarkup(passage.text).source);
      expect(parts.join('')).toBe(words);
      expect(parts.filter((part) => /^[\udc00-\udfff]/.test(part))).toEqual([]);
    }),
    { seed: 47 },
  );
});
