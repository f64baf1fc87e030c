import * as fc from 'fast-check';
import { at } from '@test/time';
import { addDays, MINUTE_MS } from '../time';
import { emptyHealthDay, fillGaps, healthAverage, healthDaysOf, sleepHoursByDate } from '.';

const asleep = (from: string, to: string) => ({ start: at(from), end: at(to), endDate: to.slice(0, 10) });
const hoursOf = (...spans: ReturnType<typeof asleep>[]) => Object.fromEntries(sleepHoursByDate(spans));
const stepDays = (...steps: (number | null)[]) =>
  steps.map((count, index) => ({ ...emptyHealthDay(addDays('2026-03-02', index)), steps: count }));
const week = { from: '2026-03-02', to: '2026-03-08' };

describe('sleep', () => {
  it('counts a night that two devices recorded once, on the morning it ends', () => {
    expect(
      hoursOf(asleep('2026-03-02 23:30', '2026-03-03 06:30'), asleep('2026-03-03 00:00', '2026-03-03 06:00')),
    ).toEqual({ '2026-03-03': 7 });
  });

  it('keeps a stage that ends before midnight with its night, without the time awake', () => {
    expect(
      hoursOf(asleep('2026-03-02 22:00', '2026-03-02 23:30'), asleep('2026-03-03 00:15', '2026-03-03 06:15')),
    ).toEqual({ '2026-03-03': 7.5 });
  });

  it('counts day sleep, and adds an evening nap to its own date', () => {
    const daySleep = asleep('2026-03-02 08:30', '2026-03-02 15:00');
    expect(hoursOf(daySleep)).toEqual({ '2026-03-02': 6.5 });
    expect(
      hoursOf(
        daySleep,
        asleep('2026-03-02 20:00', '2026-03-02 21:00'),
        asleep('2026-03-02 23:00', '2026-03-03 05:00'),
      ),
    ).toEqual({ '2026-03-02': 7.5, '2026-03-03': 6 });
  });

  it('counts the hours really slept when the clocks go forward', () => {
    expect(hoursOf(asleep('2026-03-28 23:00', '2026-03-29 07:00'))).toEqual({ '2026-03-29': 7 });
  });

  it('totals exactly the minutes that any span covers', () => {
    const span = fc.tuple(fc.nat(3000), fc.nat(500));
    fc.assert(
      fc.property(fc.array(span, { maxLength: 12 }), (spans) => {
        const covered = new Set(
          spans.flatMap(([start, length]) => Array.from({ length }, (_, minute) => start + minute)),
        );
        const hours = sleepHoursByDate(
          spans.map(([start, length]) => ({
            start: start * MINUTE_MS,
            end: (start + length) * MINUTE_MS,
            endDate: addDays('1970-01-01', Math.floor((start + length) / 1440)),
          })),
        );
        expect([...hours.values()].reduce((sum, value) => sum + value, 0)).toBeCloseTo(covered.size / 60);
      }),
      { seed: 41 },
    );
  });
});

describe('averages', () => {
  it('leave out days without data', () => {
    const days = stepDays(6000, 6000, null, 6000, 6000, null, 6000);
    expect(healthAverage(days, 'steps', week, '2026-03-09')).toEqual({
      mean: 6000,
      daysWithData: 5,
      finishedDays: 7,
    });
  });

  it('leave out today but count a recorded zero', () => {
    expect(healthAverage(stepDays(6000, 0, 200), 'steps', week, '2026-03-04')).toEqual({
      mean: 3000,
      daysWithData: 2,
      finishedDays: 2,
    });
  });

  it('are absent when nothing was recorded', () => {
    expect(healthAverage(stepDays(6000), 'restingHr', week, '2026-03-09').mean).toBeNull();
  });
});

describe('days', () => {
  it('are rounded, sorted and null where a series has nothing', () => {
    expect(
      healthDaysOf({
        steps: new Map([['2026-03-03', 6499.6]]),
        sleepHours: new Map([['2026-03-02', 22 / 3]]),
      }),
    ).toEqual([
      { ...emptyHealthDay('2026-03-02'), sleepHours: 7.33 },
      { ...emptyHealthDay('2026-03-03'), steps: 6500 },
    ]);
  });

  it('take only their gaps from another source', () => {
    const day = emptyHealthDay('2026-03-02');
    expect(fillGaps({ ...day, steps: 0 }, { ...day, steps: 9, restingHr: 60 })).toEqual({
      ...day,
      steps: 0,
      restingHr: 60,
    });
  });
});
