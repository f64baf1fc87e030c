import { addDays, instantAt, wallClockAt } from '@/core/time';

interface Sample {
  type: string;
  start: number;
  end: number;
  /** Walking speed in metres a second; sleep as its category number. */
  value: number;
}

const fresh = () => ({
  available: true,
  locked: false,
  /** The types that the person allows when the sheet appears. It appears once per type. */
  allows: (_type: string) => false,
  answers: new Map<string, boolean>(),
  /** What Health holds after merging its sources. */
  samples: [] as Sample[],
  /** Replaces every query's outcome, to fail or to hang. */
  outcome: null as (() => Promise<never>) | null,
  calls: 0,
});

export const healthKit = { ...fresh(), reset: () => void Object.assign(healthKit, fresh()) };

const UNITS: Record<string, { statistic: string; perUnit: Record<string, number>; preferred: string }> = {
  StepCount: { statistic: 'cumulativeSum', perUnit: { count: 1 }, preferred: 'count' },
  AppleExerciseTime: { statistic: 'cumulativeSum', perUnit: { min: 1 }, preferred: 'min' },
  RestingHeartRate: { statistic: 'discreteAverage', perUnit: { 'count/min': 1 }, preferred: 'count/min' },
  WalkingSpeed: { statistic: 'discreteAverage', perUnit: { 'm/s': 1, 'km/hr': 3.6 }, preferred: 'km/hr' },
};

const failure = (code: number, text: string) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`);

async function query(type: string, filter): Promise<Sample[]> {
  healthKit.calls++;
  await healthKit.outcome?.();
  if (healthKit.locked) throw failure(6, 'Protected health data is inaccessible');
  if (!healthKit.answers.has(type)) throw failure(5, 'Authorization not determined');
  // A refusal looks like no data, and a sample that only overlaps the range is included.
  if (!healthKit.answers.get(type)) return [];
  const { startDate, endDate } = filter.date;
  return healthKit.samples.filter(
    (sample) =>
      type.endsWith(`Identifier${sample.type}`) && sample.end >= +startDate && sample.start < +endDate,
  );
}

export const isHealthDataAvailable = () => healthKit.available;
export const isProtectedDataAvailableAsync = async () => !healthKit.locked;

export async function requestAuthorization({ toRead, toShare = [] }) {
  if (toShare.length > 0) throw new Error('The app must never ask to write.');
  healthKit.calls++;
  for (const type of toRead)
    if (!healthKit.answers.has(type)) healthKit.answers.set(type, healthKit.allows(type));
  return true;
}

export async function getRequestStatusForAuthorization({ toRead }) {
  healthKit.calls++;
  return toRead.every((type: string) => healthKit.answers.has(type)) ? 2 : 1;
}

export async function queryStatisticsCollectionForQuantity(
  type: string,
  statistics,
  anchor: Date,
  interval,
  options,
) {
  const { statistic, perUnit, preferred } = UNITS[type.replace('HKQuantityTypeIdentifier', '')];
  const unit = options.unit ?? preferred;
  if (!perUnit[unit] || interval.day !== 1) throw new Error(`Incompatible unit or interval for ${type}`);
  const zone = globalThis.phoneZone ?? 'Europe/London';
  const edge = wallClockAt(+anchor, zone).time;

  // Buckets are calendar days from the anchor's time of day, and empty ones are left out.
  const buckets = new Map<string, number[]>();
  for (const { start, value } of await query(type, options.filter)) {
    const { date, time } = wallClockAt(start, zone);
    const bucket = time < edge ? addDays(date, -1) : date;
    buckets.set(bucket, [...(buckets.get(bucket) ?? []), value * perUnit[unit]]);
  }
  return [...buckets].map(([date, values]) => {
    const sum = values.reduce((total, value) => total + value);
    const result =
      statistic === 'cumulativeSum'
        ? { sumQuantity: { unit, quantity: sum } }
        : { averageQuantity: { unit, quantity: sum / values.length } };
    return {
      startDate: new Date(instantAt(date, edge, zone)),
      endDate: new Date(instantAt(addDays(date, 1), edge, zone)),
      sources: [],
      ...(statistics.includes(statistic) && result),
    };
  });
}

export async function queryCategorySamples(type: string, { limit, filter }) {
  const newestFirst = (await query(type, filter)).sort((a, b) => b.start - a.start);
  return newestFirst
    .slice(0, limit > 0 ? limit : undefined)
    .map(({ start, end, value }) => ({ startDate: new Date(start), endDate: new Date(end), value }));
}
