import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { at, british, LONDON } from '@test/time';
import {
  addDays,
  createFormats,
  dateOfDayNumber,
  eachDate,
  eachWeek,
  instantAt,
  isLocalDate,
  lastDays,
  wallClockAt,
  wallTimeOfMinutes,
  weekdayOf,
} from '.';

const dates = fc.integer({ min: 10_000, max: 24_000 }).map(dateOfDayNumber);
const zones = fc.constantFrom(
  LONDON,
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Apia',
);

test('ranges include both ends', () => {
  expect(lastDays(7, '2026-03-08')).toEqual({ from: '2026-03-02', to: '2026-03-08' });
});

test('only real dates are dates', () => {
  expect(['2024-02-29', '2026-02-29', '2026-13-01', '2026-3-2', '0002-03-02'].filter(isLocalDate)).toEqual([
    '2024-02-29',
  ]);
});

test('day arithmetic agrees with the ISO calendar', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
      const expected = Temporal.PlainDate.from(date).add({ days });
      expect(addDays(date, days)).toBe(expected.toString());
      expect(weekdayOf(addDays(date, days))).toBe(expected.dayOfWeek % 7);
    }),
    { seed: 1 },
  );
});

test('weeks cover a range exactly and start on the first weekday', () => {
  fc.assert(
    fc.property(dates, fc.nat(60), fc.constantFrom(0, 1, 6), (from, days, first) => {
      const range = { from, to: addDays(from, days) };
      const weeks = eachWeek(range, first);
      expect(weeks.flatMap(eachDate)).toEqual(eachDate(range));
      expect(weeks.slice(1).filter((week) => weekdayOf(week.from) !== first)).toEqual([]);
    }),
    { seed: 2 },
  );
});

test('a skipped time moves forward and a repeated time is the first', () => {
  expect(wallClockAt(at('2026-03-29 01:30'), LONDON).time).toBe('02:30');
  expect(new Date(at('2026-10-25 01:30')).toISOString()).toBe('2026-10-25T00:30:00.000Z');
});

test('an evening in Los Angeles keeps its own date', () => {
  expect(wallClockAt(Date.parse('2026-03-03T01:30Z'), 'America/Los_Angeles')).toEqual({
    date: '2026-03-02',
    time: '17:30',
  });
});

test('remembered offsets give the same answers as a full zone look-up', () => {
  fc.assert(
    fc.property(dates, fc.nat(1439).map(wallTimeOfMinutes), zones, (date, time, zone) => {
      const expected = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(zone);
      expect(instantAt(date, time, zone)).toBe(expected.epochMilliseconds);
      expect(wallClockAt(expected.epochMilliseconds, zone).date).toBe(expected.toPlainDate().toString());
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('every quarter of an hour around a clock change agrees with Temporal', () => {
  for (const zone of [
    'America/Santiago',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    LONDON,
  ]) {
    let change = Temporal.Instant.from('2026-01-01T00:00Z').toZonedDateTimeISO(zone);
    for (let each = 0; each < 2; each++) {
      change = change.getTimeZoneTransition('next')!;
      for (let minutes = -180; minutes <= 180; minutes += 15) {
        const wall = change.toPlainDateTime().add({ minutes });
        const [date, time] = wall.toString({ smallestUnit: 'minute' }).split('T');
        expect(instantAt(date, time, zone)).toBe(wall.toZonedDateTime(zone).epochMilliseconds);
      }
    }
  }
});

test('a zone is read rightly on a phone that keeps to the 12-hour clock', () => {
  const { DateTimeFormat } = Intl;
  const twelveHours = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { ...options, hourCycle: 'h12' }));
  const instant = Date.parse('2026-01-15T00:00Z');
  expect(['Pacific/Fiji', 'America/Lima', 'Africa/Accra'].map((zone) => wallClockAt(instant, zone))).toEqual([
    { date: '2026-01-15', time: '12:00' },
    { date: '2026-01-14', time: '19:00' },
    { date: '2026-01-15', time: '00:00' },
  ]);
  twelveHours.mockRestore();
});

test('dates, times and the first weekday follow the locale', () => {
  const american = createFormats({ tag: 'en-US', hour12: true, firstWeekday: 0 });
  expect([british.day('2026-04-27'), british.time('00:05'), british.weekday(british.weekdays[0])]).toEqual([
    '27 Apr',
    '00:05',
    'Mon',
  ]);
  expect([american.day('2026-04-27'), american.weekday(american.weekdays[0])]).toEqual(['Apr 27', 'Sun']);
  expect(american.time('20:00')).toMatch(/^8:00\sPM$/);
});
