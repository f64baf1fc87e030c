import * as v from 'valibot';
import { ConditionFormSchema, conditionsDuring, timeSinceStart, type Condition } from '.';

const knee: Condition = {
  id: 'knee',
  title: 'ACL reconstruction',
  startDate: '2026-03-02',
  startKind: 'surgery',
  endDate: null,
  side: 'left',
  regions: [],
};

test.each([
  ['2026-04-12', '5 weeks 6 days since surgery'],
  ['2026-03-02', 'Day of surgery'],
  ['2026-03-03', '1 day since surgery'],
  ['2026-03-16', '2 weeks since surgery'],
  ['2026-02-20', '1 week 3 days before surgery'],
  ['2029-06-01', '3 years 2 months since surgery'],
  ['2030-03-02', '4 years since surgery'],
])('surgery on 2 Mar 2026 is day 0, so %s reads "%s"', (date, expected) => {
  expect(timeSinceStart(knee, date)).toBe(expected);
});

test('without a start date nothing is counted', () => {
  expect(timeSinceStart({ ...knee, startDate: null }, '2026-04-12')).toBeNull();
});

test('a condition belongs to a range that touches its first or last day', () => {
  const ended = [{ ...knee, endDate: '2026-03-31' }];
  expect(conditionsDuring(ended, { from: '2026-02-01', to: '2026-03-02' })).toHaveLength(1);
  expect(conditionsDuring(ended, { from: '2026-03-31', to: '2026-04-30' })).toHaveLength(1);
  expect(conditionsDuring(ended, { from: '2026-04-01', to: '2026-04-30' })).toEqual([]);
});

test('the form refuses an end before the start', () => {
  const { issues } = v.safeParse(ConditionFormSchema, { ...knee, endDate: '2026-03-01' });
  expect(issues?.map((issue) => [v.getDotPath(issue), issue.message])).toEqual([
    ['endDate', 'The end cannot be before the start.'],
  ]);
});

test('the form refuses a left condition whose regions are all on the right', () => {
  const accepts = (regions: string[]) => v.is(ConditionFormSchema, { ...knee, regions });
  expect(accepts(['right-knee'])).toBe(false);
  expect([accepts(['left-knee', 'right-hip']), accepts(['lower-spine'])]).toEqual([true, true]);
});
