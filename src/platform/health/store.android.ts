import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type AggregateResult,
  type RecordResult,
} from 'react-native-health-connect';
import {
  asleepSpan,
  healthDaysOf,
  instantsOf,
  sleepHoursByDate,
  sleepRangeFor,
  type AsleepSpan,
  type DailyValues,
  type HealthAccess,
  type HealthDay,
  type HealthStore,
} from '@/core/health';
import {
  addDays,
  includesDate,
  laterOf,
  MINUTE_MS,
  type DateRange,
  type Moment,
  type Zone,
} from '@/core/time';
import { causeOf, Refusal } from '@/core/wording';

const TYPES = ['Steps', 'ExerciseSession', 'RestingHeartRate', 'SleepSession'] as const;
type RecordType = (typeof TYPES)[number];

const ASLEEP: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];
/** Without the history permission reads stop 30 days back, and sleep looks back one day more than its range. */
const DAYS_ALWAYS_READABLE = 28;
const REST_AFTER_QUOTA_MS = 15 * MINUTE_MS;
const BUSY = 'Health Connect has had too many requests. It will be read again later.';

let quotaHitAt = -Infinity;

function isQuotaError(error: unknown): boolean {
  return /quota|rate limit/i.test(causeOf(error));
}

function filterFor(
  range: DateRange,
  zone: Zone,
): { operator: 'between'; startTime: string; endTime: string } {
  const { start, end } = instantsOf(range, zone);
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

async function grantedTypes(): Promise<RecordType[]> {
  const granted = await getGrantedPermissions();
  return TYPES.filter((type) =>
    granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

/** Aggregates are Health Connect's own totals, in which apps are already merged by the person's priority. */
async function readDaily<Type extends Exclude<RecordType, 'SleepSession'>>(
  recordType: Type,
  valueOf: (result: AggregateResult<Type>) => number,
  range: DateRange,
  zone: Zone,
): Promise<DailyValues> {
  const groups = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: filterFor(range, zone),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // The library writes 0 for "no data". A group's start is local time, without a zone.
  return new Map(
    groups.flatMap(({ startTime, result }) =>
      valueOf(result) > 0 ? [[startTime.slice(0, 10), valueOf(result)]] : [],
    ),
  );
}

function asleepIn(session: RecordResult<'SleepSession'>, zone: Zone): AsleepSpan[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  const asleep = stages.length === 0 ? [session] : stages.filter(({ stage }) => ASLEEP.includes(stage));
  return asleep.map(({ startTime, endTime }) => asleepSpan(Date.parse(startTime), Date.parse(endTime), zone));
}

async function readSleep(range: DateRange, zone: Zone): Promise<DailyValues> {
  // A day further too, so that a night which starts on the range's last evening is seen to end after it.
  const timeRangeFilter = filterFor({ ...sleepRangeFor(range), to: addDays(range.to, 1) }, zone);
  const spans: AsleepSpan[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('SleepSession', { timeRangeFilter, ...(pageToken && { pageToken }) });
    spans.push(...page.records.flatMap((session) => asleepIn(session, zone)));
    pageToken = page.pageToken;
  } while (pageToken);
  return sleepHoursByDate(spans);
}

async function readRange(granted: RecordType[], range: DateRange, zone: Zone): Promise<HealthDay[]> {
  const daily: typeof readDaily = async (type, ...rest) =>
    granted.includes(type) ? readDaily(type, ...rest) : new Map();
  return healthDaysOf({
    steps: await daily('Steps', (result) => result.COUNT_TOTAL, range, zone),
    activeMin: await daily(
      'ExerciseSession',
      (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / 60,
      range,
      zone,
    ),
    restingHr: await daily('RestingHeartRate', (result) => result.BPM_AVG, range, zone),
    sleepHours: granted.includes('SleepSession') ? await readSleep(range, zone) : undefined,
  }).filter(({ date }) => includesDate(range, date));
}

async function readRecentThenOlder(range: DateRange, { zone, today }: Moment): Promise<HealthDay[]> {
  const granted = await grantedTypes();
  const recentFrom = laterOf(range.from, addDays(today, -DAYS_ALWAYS_READABLE));
  const recent = await readRange(granted, { from: recentFrom, to: range.to }, zone);
  if (recentFrom === range.from) return recent;
  // Whether history was granted is never reported, so the only way to know is to try.
  const older = await readRange(granted, { from: range.from, to: addDays(recentFrom, -1) }, zone).catch(
    (error: unknown) => (isQuotaError(error) ? Promise.reject(error) : []),
  );
  return [...older, ...recent];
}

async function access(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'needs-update';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return 'unavailable';
  return (await grantedTypes()).length > 0 ? 'readable' : 'not-granted';
}

export const healthStore: HealthStore = {
  name: 'Health Connect',
  whereToAllow: 'In Health Connect, open App permissions, then this app.',
  access,

  async requestAccess() {
    const before = await access();
    if (before === 'unavailable' || before === 'needs-update') return before;
    await requestPermission([
      ...TYPES.map((recordType) => ({ accessType: 'read' as const, recordType })),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return access();
  },

  async read(range, moment) {
    if (Math.abs(moment.now - quotaHitAt) < REST_AFTER_QUOTA_MS) throw new Refusal(BUSY);
    try {
      return await readRecentThenOlder(range, moment);
    } catch (error) {
      if (!isQuotaError(error)) throw error;
      quotaHitAt = moment.now;
      throw new Refusal(BUSY);
    }
  },

  openSettings: async () => openHealthConnectSettings(),
};
