import * as v from 'valibot';
import { narrowings, shapeOf } from './synced-shape';

const text = (limit: number) => v.nullable(v.pipe(v.pipe(v.string(), v.maxLength(limit)), v.trim()));
const FIELDS = {
  status: v.picklist(['taken', 'skipped']),
  note: text(100),
  plan: v.nullable(v.object({ reps: v.number() })),
};
const doses = (fields = {}, rules = {}) => ({
  name: 'doses',
  rules: {
    fields: { ...FIELDS, ...fields },
    required: ['status'],
    together: [['status', 'plan']],
    keepRivals: [],
    ...rules,
  },
});
const narrowedBy = (...tables) => narrowings(shapeOf([doses()]), shapeOf(tables));

test('new tables, optional fields, choices and wider limits are growth', () => {
  const grown = doses({
    status: v.picklist(['taken', 'skipped', 'delayed']),
    note: text(200),
    site: text(20),
    plan: v.nullable(v.object({ reps: v.number(), sets: v.optional(v.number()) })),
  });
  expect(narrowedBy(grown, { ...doses(), name: 'injections' })).toEqual([]);
});

test.each([
  ['doses is gone', { ...doses(), name: 'doseEntries' }],
  ['doses.status refuses "skipped"', doses({ status: v.picklist(['taken']) })],
  ['doses.note has a tighter max_length', doses({ note: text(99) })],
  ['doses.site is now required', doses({ site: v.string() }, { required: ['status', 'site'] })],
  ['doses.plan.reps refuses number', doses({ plan: v.nullable(v.object({ reps: v.string() })) })],
  [
    'doses.plan.sets is now required',
    doses({ plan: v.nullable(v.object({ reps: v.number(), sets: v.nullable(v.number()) })) }),
  ],
  ['doses.plan merges differently', doses({}, { together: [] })],
])('it is caught when %s', (finding, table) => {
  expect(narrowedBy(table)).toContain(finding);
});
