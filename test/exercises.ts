import { amountOf, BLANK_PRESCRIPTION, ONCE_DAILY, type Prescription, type Schedule } from '@/core/exercises';
import type { Weekday } from '@/core/time';

export const prescribed = (parts: Partial<Prescription> = {}): Prescription => ({
  ...BLANK_PRESCRIPTION,
  ...parts,
});

export const scheduled = (parts: Partial<Schedule>, rest: Partial<Prescription> = {}) =>
  prescribed({ ...rest, schedule: { ...ONCE_DAILY, ...parts } });

export const timesADay = (min: number, max: number | null = null): Partial<Schedule> => ({
  rounds: { kind: 'count', times: amountOf(min, max) },
});
export const onWeekdays = (...weekdays: Weekday[]): Partial<Schedule> => ({
  days: { kind: 'weekdays', weekdays },
});
export const timesAWeek = (min: number, max: number | null = null): Partial<Schedule> => ({
  days: { kind: 'weeklyTarget', times: amountOf(min, max) },
});
export const everyNDays = (everyDays: number): Partial<Schedule> => ({
  days: { kind: 'interval', everyDays },
});
export const HOURLY: Partial<Schedule> = {
  rounds: { kind: 'hourly', everyMinutes: 60, first: '08:00', last: '20:00' },
};
export const MORNING_AND_EVENING: Partial<Schedule> = {
  rounds: {
    kind: 'named',
    rounds: [
      { name: 'morning', time: null },
      { name: 'evening', time: null },
    ],
  },
};
export const kilos = (amount: number): Prescription['load'] => ({ kind: 'weight', amount, unit: 'kg' });
