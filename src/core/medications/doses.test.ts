import { answeredDaysOf, entryOf, planOf, regimenAt } from '@test/medications';
import { at, LONDON, momentOn } from '@test/time';
import { percentText } from '../adherence';
import { eachDate, momentAt, wallClockAt, type Moment } from '../time';
import {
  doseAdherence,
  dosesListedOn,
  doseSplitInWords,
  isEarly,
  isEditable,
  isPlainDaily,
  scheduledDoses,
  tallyDoses,
  type DoseEntry,
  type MedicationPlan,
} from '.';

const NEW_YORK = 'America/New_York';
const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const day = (date: string) => ({ from: date, to: date });
const takenDaily = (from: string, to: string, time = '08:00') =>
  eachDate({ from, to }).map((date) => entryOf(`${date} ${time}`));

const tally = (plan: MedicationPlan, entries: DoseEntry[], moment: Moment) =>
  tallyDoses([plan], answeredDaysOf(entries), YEAR, moment);
const percent = (...args: Parameters<typeof tally>) => percentText(doseAdherence(tally(...args).total));
const today = (plan: MedicationPlan, entries: DoseEntry[], moment: Moment) =>
  dosesListedOn(moment.today, [plan], entries, moment).map(
    ({ local, state }) => `${local.date.slice(5)} ${local.time} ${state}`,
  );

const morning = planOf(regimenAt(['08:00']));
const twiceDaily = regimenAt(['08:00', '20:00']);

describe('missed doses', () => {
  test('doses due while the app was closed count as missed', () => {
    const { total } = tally(morning, takenDaily('2026-03-02', '2026-03-03'), momentOn('2026-03-06 21:00'));
    expect(doseAdherence(total)).toEqual({ credit: 2, scheduled: 5 });
  });

  test('a dose turns missed at twelve hours and not a second before', () => {
    const entries = [entryOf('2026-03-02 08:00')];
    const justBefore = momentAt(at('2026-03-03 20:00') - 1000, LONDON);
    expect(percent(morning, entries, justBefore)).toBe('100%');
    expect(percent(morning, entries, momentOn('2026-03-03 20:00'))).toBe('50%');
    expect(today(morning, entries, justBefore)).toEqual(['03-03 08:00 due']);
    expect(today(morning, entries, momentOn('2026-03-03 20:00'))).toEqual(['03-03 08:00 missed']);
  });

  test('the split names skips, their reason and doses with no answer', () => {
    const entries = takenDaily('2026-03-02', '2026-03-23').map((entry, index): DoseEntry =>
      index < 4 ? { ...entry, status: 'skipped', takenAt: null, reason: 'notNeeded' } : entry,
    );
    const moment = momentOn('2026-03-25 21:00');
    expect(percent(morning, entries, moment)).toBe('75%');
    expect(tally(morning, entries, moment).medications.map(doseSplitInWords)).toEqual([
      '18 taken, 4 skipped (not needed), 2 missed (no answer)',
    ]);
  });
});

describe('a medication entered after it began', () => {
  const evening = [entryOf('2026-03-05 20:00', { slotId: '2' })];
  const fromNow = planOf(twiceDaily, { trackFrom: '2026-03-05 15:00' });

  test('counts from now or from its start date', () => {
    expect(percent(fromNow, evening, momentOn('2026-03-05 21:00'))).toBe('100%');
    expect(percent(planOf(twiceDaily), evening, momentOn('2026-03-05 21:00'))).toBe('13%');
  });

  test('never shows an earlier dose as due', () => {
    expect(today(fromNow, [], momentOn('2026-03-05 15:00'))).toEqual([
      '03-05 08:00 untracked',
      '03-05 20:00 later',
    ]);
  });

  test('logging an earlier dose does not hide a later miss', () => {
    const { total } = tally(fromNow, [entryOf('2026-03-05 08:00')], momentOn('2026-03-06 08:00'));
    expect(total).toMatchObject({ taken: 1, missed: 1 });
  });
});

test('a taper keeps the dose of each step', () => {
  const taper = planOf(regimenAt(['06:00', '12:00', '18:00', '22:00'], '10 mg'), {
    endDate: '2026-03-10',
    changes: {
      '2026-03-05 00:00': regimenAt(['08:00', '14:00', '20:00'], '5 mg'),
      '2026-03-08 00:00': regimenAt(['08:00'], '5 mg'),
    },
  });
  expect(scheduledDoses([taper], [], YEAR, momentOn('2026-04-01 09:00')).map(({ amount }) => amount)).toEqual(
    [...Array(12).fill('10 mg'), ...Array(12).fill('5 mg')],
  );
});

describe('changing a time', () => {
  test('offers no second dose that day and keeps past answers', () => {
    const plan = planOf(regimenAt(['08:00']), { changes: { '2026-03-11 09:00': regimenAt(['10:00']) } });
    const entries = takenDaily('2026-03-02', '2026-03-11');
    expect(today(plan, entries, momentOn('2026-03-11 10:00'))).toEqual(['03-11 08:00 taken']);
    expect(percent(plan, entries, momentOn('2026-03-12 09:00'))).toBe('100%');
    expect(today(plan, entries, momentOn('2026-03-12 09:00'))).toEqual(['03-12 10:00 later']);
  });

  test('to one that has passed neither drops the dose nor makes it overdue', () => {
    const plan = planOf(regimenAt(['20:00']), { changes: { '2026-03-02 19:00': regimenAt(['06:00']) } });
    expect(today(plan, [], momentOn('2026-03-02 19:00'))).toEqual(['03-02 20:00 later']);
  });
});

describe('a weekly dose', () => {
  const mondays = planOf(regimenAt(['08:00'], '15 mg', { kind: 'weekdays', weekdays: [1] }));

  test('is owed once a week', () => {
    const entries = ['02', '09', '16', '23'].map((date) => entryOf(`2026-03-${date} 08:00`));
    expect(doseAdherence(tally(mondays, entries, momentOn('2026-03-29 23:00')).total)).toEqual({
      credit: 4,
      scheduled: 4,
    });
  });

  test('stays on Today once missed, until the day of the next one begins', () => {
    expect(today(mondays, [], momentOn('2026-03-08 23:59'))).toEqual(['03-02 08:00 missed']);
    expect(today(mondays, [], momentOn('2026-03-09 00:00'))).toEqual(['03-09 08:00 later']);
  });

  test('leaves Today the day after it is answered, when it locks, and when it is stopped', () => {
    const late = at('2026-03-04 10:00');
    const entries = [entryOf('2026-03-02 08:00', { takenAt: late, recordedAt: late })];
    expect(today(mondays, entries, momentOn('2026-03-04 11:00'))).toEqual(['03-02 08:00 taken']);
    expect(today(mondays, entries, momentOn('2026-03-05 11:00'))).toEqual([]);

    const monthly = regimenAt(['08:00'], '1 ml', { kind: 'interval', everyDays: 28, anchor: '2026-03-02' });
    expect(today(planOf(monthly), [], momentOn('2026-03-09 08:00'))).toEqual(['03-02 08:00 missed']);
    expect(today(planOf(monthly), [], momentOn('2026-03-09 08:01'))).toEqual([]);

    const interruptions = [{ kind: 'stop' as const, startsAt: '2026-03-03 12:00', endsAt: null }];
    expect(today(planOf(monthly, { interruptions }), [], momentOn('2026-03-03 12:00'))).toEqual([]);
  });
});

test('a flight adds no dose, and the next follows the local clock unless pinned', () => {
  const entries = [entryOf('2026-06-10 08:00')];
  const landed = momentOn('2026-06-10 13:00', NEW_YORK);
  const startDate = '2026-06-10';
  expect(today(planOf(twiceDaily, { startDate }), entries, landed)).toEqual([
    '06-10 08:00 taken',
    '06-10 20:00 later',
  ]);
  expect(percent(planOf(twiceDaily, { startDate }), entries, landed)).toBe('100%');
  expect(today(planOf(twiceDaily, { startDate, homeZone: LONDON }), entries, landed)).toEqual([
    '06-10 03:00 taken',
    '06-10 15:00 later',
  ]);
});

describe('when the clocks change', () => {
  const dosesOn = (time: string, date: string, written = `${date} 00:00`) =>
    scheduledDoses([planOf(regimenAt([time]))], [], day(date), momentOn(written));

  test('a dose in the skipped or repeated hour falls once', () => {
    expect(dosesOn('01:30', '2026-03-29').map(({ local }) => local.time)).toEqual(['02:30']);
    expect(dosesOn('01:30', '2026-10-25').map(({ dueAt }) => wallClockAt(dueAt, 'UTC').time)).toEqual([
      '00:30',
    ]);
  });

  test.each([
    ['2026-03-28', '2026-03-29 08:59', '2026-03-29 09:00'],
    ['2026-10-24', '2026-10-25 06:59', '2026-10-25 07:00'],
  ])('the evening dose of %s turns missed after twelve elapsed hours', (date, before, then) => {
    expect(dosesOn('20:00', date, before)[0]?.state).toBe('due');
    expect(dosesOn('20:00', date, then)[0]?.state).toBe('missed');
  });
});

describe('around midnight', () => {
  const night = planOf(regimenAt(['22:00']));
  const moment = momentOn('2026-03-03 00:30');

  test('an open dose is carried over, and answering it leaves the next untouched', () => {
    expect(today(night, [], moment)).toEqual(['03-02 22:00 due', '03-03 22:00 later']);
    const entries = [entryOf('2026-03-02 22:00', { takenAt: moment.now, recordedAt: moment.now })];
    expect(today(night, entries, moment)).toEqual(['03-02 22:00 taken', '03-03 22:00 later']);
  });

  test('a dose taken in the evening stays in view for six hours', () => {
    const entries = [entryOf('2026-03-02 22:00')];
    expect(today(night, entries, momentOn('2026-03-03 03:59'))).toEqual([
      '03-02 22:00 taken',
      '03-03 22:00 later',
    ]);
    expect(today(night, entries, momentOn('2026-03-03 04:00'))).toEqual(['03-03 22:00 later']);
  });

  test('a dose is early only when more than two hours away', () => {
    const [dose] = scheduledDoses([night], [], day('2026-03-03'), moment);
    expect([isEarly(dose!, at('2026-03-03 19:59')), isEarly(dose!, at('2026-03-03 20:00'))]).toEqual([
      true,
      false,
    ]);
  });

  test('a dose just after midnight is listed the evening before', () => {
    const plan = planOf(regimenAt(['00:30']), { startDate: '2026-03-03' });
    expect(today(plan, [], momentOn('2026-03-02 22:00'))).toEqual([]);
    expect(today(plan, [], momentOn('2026-03-02 23:00'))).toEqual(['03-03 00:30 later']);
  });
});

test('an answer can be corrected for 168 hours from when it was due', () => {
  const dueAt = at('2026-03-02 08:00');
  expect([isEditable(dueAt, at('2026-03-09 08:00')), isEditable(dueAt, at('2026-03-09 08:01'))]).toEqual([
    true,
    false,
  ]);
});

test('stopping at noon drops the evening dose and no longer shows the morning one as due', () => {
  const plan = planOf(twiceDaily, {
    interruptions: [{ kind: 'stop', startsAt: '2026-03-02 12:00', endsAt: null }],
  });
  expect(today(plan, [], momentOn('2026-03-02 12:00'))).toEqual(['03-02 08:00 withdrawn']);
});

test('only an open-ended daily plan on the local clock is plain daily', () => {
  const plain = (...args: Parameters<typeof planOf>) =>
    isPlainDaily(planOf(...args), momentOn('2026-03-05 09:00'));
  const pause = (startsAt: string, endsAt: string) => ({
    interruptions: [{ kind: 'pause' as const, startsAt, endsAt }],
  });
  expect([plain(twiceDaily), plain(twiceDaily, pause('2026-03-02 00:00', '2026-03-04 00:00'))]).toEqual([
    true,
    true,
  ]);
  expect([
    plain(twiceDaily, { startDate: '2026-03-07' }),
    plain(twiceDaily, { endDate: '2026-04-01' }),
    plain(twiceDaily, { homeZone: LONDON }),
    plain(twiceDaily, { hidden: true }),
    plain(twiceDaily, { changes: { '2026-03-09 00:00': regimenAt(['08:00']) } }),
    plain(twiceDaily, pause('2026-03-09 00:00', '2026-03-11 00:00')),
    plain(regimenAt(['08:00'], '1 g', { kind: 'weekdays', weekdays: [1] })),
    plain({ asNeeded: true, dose: '1 g', units: 1 }),
  ]).not.toContain(true);
});

test('the words for a split leave out what did not happen', () => {
  const [only] = tally(
    morning,
    takenDaily('2026-03-02', '2026-03-03'),
    momentOn('2026-03-03 09:00'),
  ).medications;
  expect(doseSplitInWords(only!)).toBe('2 taken');
});
