import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import {
  asleepSpan,
  healthDaysOf,
  instantsOf,
  sleepHoursByDate,
  sleepRangeFor,
  type DailyValues,
  type HealthAccess,
  type HealthStore,
} from '@/core/health';
import { HOUR_MS, includesDate, wallClockAt, type DateRange, type LocalDate, type Zone } from '@/core/time';
import { Refusal } from '@/core/wording';

/** Without a unit, HealthKit answers in the one that the person prefers. */
const QUANTITIES = {
  steps: ['HKQuantityTypeIdentifierStepCount', 'cumulativeSum', 'count'],
  activeMin: ['HKQuantityTypeIdentifierAppleExerciseTime', 'cumulativeSum', 'min'],
  restingHr: ['HKQuantityTypeIdentifierRestingHeartRate', 'discreteAverage', 'count/min'],
  walkingSpeed: ['HKQuantityTypeIdentifierWalkingSpeed', 'discreteAverage', 'm/s'],
} as const;
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const TYPES = { toRead: [...Object.values(QUANTITIES).map(([type]) => type), SLEEP] } as const;

const ALREADY_ASKED = 2;
/** Asleep with no stage, core, deep and REM; 0 is in bed and 2 awake. */
const ASLEEP = [1, 3, 4, 5];

function filterFor(range: DateRange, zone: Zone): { date: { startDate: Date; endDate: Date } } {
  const { start, end } = instantsOf(range, zone);
  return { date: { startDate: new Date(start), endDate: new Date(end) } };
}

/** A statistics query gives Health's own totals, in which phone and watch are already merged. */
async function readDaily(
  metric: keyof typeof QUANTITIES,
  range: DateRange,
  zone: Zone,
): Promise<DailyValues> {
  const [type, statistic, unit] = QUANTITIES[metric];
  const filter = filterFor(range, zone);
  const buckets = await queryStatisticsCollectionForQuantity(
    type,
    [statistic],
    filter.date.startDate,
    { day: 1 },
    { unit, filter },
  );
  const values = new Map<LocalDate, number>();
  for (const { startDate, sumQuantity, averageQuantity } of buckets) {
    const value = statistic === 'cumulativeSum' ? sumQuantity : averageQuantity;
    // Dated by its noon, which holds even where a clock change moves midnight.
    if (startDate && value)
      values.set(wallClockAt(startDate.getTime() + 12 * HOUR_MS, zone).date, value.quantity);
  }
  return values;
}

async function readSleep(range: DateRange, zone: Zone): Promise<DailyValues> {
  const samples = await queryCategorySamples(SLEEP, {
    limit: 0,
    filter: filterFor(sleepRangeFor(range), zone),
  });
  return sleepHoursByDate(
    samples
      .filter(({ value }) => ASLEEP.includes(value))
      .map(({ startDate, endDate }) => asleepSpan(startDate.getTime(), endDate.getTime(), zone)),
  );
}

async function access(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  return (await getRequestStatusForAuthorization(TYPES)) === ALREADY_ASKED ? 'readable' : 'not-granted';
}

export const healthStore: HealthStore = {
  name: 'Apple Health',
  whereToAllow: 'In the Health app, tap your picture, then Apps, then this app.',
  access,

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(TYPES);
    return access();
  },

  async read(range, { zone }) {
    // Only the async form asks on the main thread, as iOS requires.
    if (!(await isProtectedDataAvailableAsync()))
      throw new Refusal('Apple Health cannot be read while the phone is locked.');
    const [steps, activeMin, restingHr, walkingSpeed, sleepHours] = await Promise.all([
      readDaily('steps', range, zone),
      readDaily('activeMin', range, zone),
      readDaily('restingHr', range, zone),
      readDaily('walkingSpeed', range, zone),
      readSleep(range, zone),
    ]);
    // A sample that overlaps the range's edge brings a partial day from outside it.
    return healthDaysOf({ steps, activeMin, restingHr, walkingSpeed, sleepHours }).filter(({ date }) =>
      includesDate(range, date),
    );
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};
