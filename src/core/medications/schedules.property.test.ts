import * as fc from 'fast-check';
import { answeredDaysOf, entryOf, planOf } from '@test/medications';
import { LONDON, momentOn } from '@test/time';
import { addDays, daysBetween, eachDate, eachWeek, wallTimeOfMinutes, WEEKDAYS, weekdayOf } from '../time';
import {
  doseCountsIn,
  planTime,
  scheduledDoses,
  startOfChangeNow,
  tallyDoses,
  versionAt,
  withSlotIds,
  withVersion,
  type MedicationPlan,
  type Regimen,
  type Repeat,
  type ScheduledDose,
} from '.';

// The clocks go forward within these five weeks in both London and New York.
const SPAN = { from: '2026-03-02', to: '2026-04-05' };
const dates = fc.nat(daysBetween(SPAN.from, SPAN.to)).map((days) => addDays(SPAN.from, days));
const times = fc.nat(47).map((halfHours) => wallTimeOfMinutes(halfHours * 30));
const planTimes = fc.tuple(dates, times).map(([date, time]) => planTime(date, time));
const zones = fc.constantFrom(LONDON, 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago');
const repeats: fc.Arbitrary<Repeat> = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ kind: 'daily' as const }) },
  fc.record({
    kind: fc.constant('weekdays' as const),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  }),
  fc.record({
    kind: fc.constant('interval' as const),
    everyDays: fc.integer({ min: 2, max: 14 }),
    anchor: dates,
  }),
);
const schedules = fc.record({
  repeat: repeats,
  times: fc.uniqueArray(times, { minLength: 1, maxLength: 5 }),
  dose: fc.constantFrom('5 mg', '10 mg'),
});
type Schedule = typeof schedules extends fc.Arbitrary<infer Value> ? Value : never;

const regimenOf = ({ repeat, times: chosen, dose }: Schedule, previous: Regimen | null): Regimen => ({
  asNeeded: false,
  repeat,
  slots: withSlotIds(
    chosen.map((time) => ({ time, dose, units: 1 })),
    previous,
  ),
});
const edited = (plan: MedicationPlan, when: string, schedule: Schedule) =>
  withVersion(plan, when, regimenOf(schedule, versionAt(plan, when).regimen));

const plans = fc
  .record({
    first: schedules,
    edits: fc.array(fc.tuple(planTimes, schedules), { maxLength: 4 }),
    endDate: fc.option(dates),
    trackFrom: fc.option(planTimes),
    homeZone: fc.option(zones),
    interruptions: fc.array(
      fc.record({ kind: fc.constant('pause' as const), startsAt: planTimes, endsAt: fc.option(planTimes) }),
      { maxLength: 2 },
    ),
  })
  .map(({ first, edits, ...options }) =>
    edits
      .sort(([a], [b]) => a.localeCompare(b))
      .reduce(
        (plan, [when, schedule]) => edited(plan, when, schedule),
        planOf(regimenOf(first, null), options),
      ),
  );

const LONG_AFTER = momentOn('2026-06-01 12:00');
const allDoses = (plan: MedicationPlan) => scheduledDoses([plan], [], SPAN, LONG_AFTER);
const described = ({ id, time, amount }: ScheduledDose) => `${id} ${time} ${amount}`;

test('an unedited plan has its times on exactly its days', () => {
  fc.assert(
    fc.property(schedules, (schedule) => {
      const { repeat } = schedule;
      const isDoseDay = (date: string) =>
        repeat.kind === 'daily' ||
        (repeat.kind === 'weekdays'
          ? repeat.weekdays.includes(weekdayOf(date))
          : date >= repeat.anchor && daysBetween(repeat.anchor, date) % repeat.everyDays === 0);
      const expected = eachDate(SPAN)
        .filter(isDoseDay)
        .flatMap((date) => schedule.times.map((time) => planTime(date, time)));
      const found = allDoses(planOf(regimenOf(schedule, null))).map(({ date, time }) => planTime(date, time));
      expect(found.sort()).toEqual(expected.sort());
    }),
    { seed: 1 },
  );
});

test('an edit never changes an earlier dose or names one twice', () => {
  fc.assert(
    fc.property(plans, planTimes, schedules, (plan, written, schedule) => {
      fc.pre(plan.versions.every(({ startsAt }) => startsAt < written));
      const earlier = (of: MedicationPlan) =>
        allDoses(of)
          .filter(({ date, time }) => planTime(date, time) < written)
          .map(described);
      const after = edited(plan, written, schedule);
      expect(earlier(after)).toEqual(earlier(plan));
      const ids = allDoses(after).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('the day of an edit never holds more doses than the old or the new schedule', () => {
  fc.assert(
    fc.property(schedules, schedules, dates, times, (before, after, date, time) => {
      const plan = edited(planOf(regimenOf(before, null)), planTime(date, time), after);
      const thatDay = scheduledDoses([plan], [], { from: date, to: date }, LONG_AFTER);
      expect(thatDay.length).toBeLessThanOrEqual(Math.max(before.times.length, after.times.length));
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('counting by arithmetic agrees with listing every dose, in any zone', () => {
  const answers = fc.array(fc.tuple(fc.nat(), fc.constantFrom('taken' as const, 'skipped' as const)));
  fc.assert(
    fc.property(plans, plans, answers, planTimes, zones, (plan, oldPlan, chosen, written, zone) => {
      // Answers to another plan's doses stand for those that a later correction left without a slot.
      const answerable = [...allDoses(plan), ...allDoses(oldPlan)];
      const entries = new Map(
        chosen.flatMap(([index, status]) => {
          const dose = answerable[index % answerable.length];
          return dose
            ? [[dose.id, entryOf(planTime(dose.date, dose.time), { slotId: dose.slotId, status })]]
            : [];
        }),
      );
      const moment = momentOn(written, zone);
      const listed = scheduledDoses([plan], [...entries.values()], SPAN, moment);
      const tally = tallyDoses([plan], answeredDaysOf([...entries.values()]), SPAN, moment);

      for (const week of [SPAN, ...eachWeek(SPAN, 1)]) {
        const count = (wanted: string) =>
          listed.filter(({ date, state }) => state === wanted && date >= week.from && date <= week.to).length;
        expect(doseCountsIn(tally, week)).toMatchObject({
          taken: count('taken'),
          skipped: count('skipped'),
          missed: count('missed'),
        });
      }
      expect(tally.total).toEqual(doseCountsIn(tally, SPAN));
    }),
    { seed: 4 },
  );
});

test('a change made after flying west is not undone by one made before the flight', () => {
  const daily = { repeat: { kind: 'daily' as const }, times: ['20:00'] };
  const before = edited(planOf(regimenOf({ ...daily, dose: '10 mg' }, null)), '2026-03-05 15:00', {
    ...daily,
    dose: '5 mg',
  });
  const landed = momentOn('2026-03-05 13:00', 'America/Los_Angeles');
  const after = edited(before, startOfChangeNow(before, landed), { ...daily, dose: '2 mg' });
  expect(scheduledDoses([after], [], { from: '2026-03-05', to: '2026-03-05' }, landed)[0]?.amount).toBe(
    '2 mg',
  );
});
