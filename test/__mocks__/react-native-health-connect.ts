import { addDays, DAY_MS, instantAt, wallClockAt } from '@/core/time';

export const { SdkAvailabilityStatus, SleepStageType } = jest.requireActual(
  '../../node_modules/react-native-health-connect/lib/commonjs/constants',
);

interface StoredRecord {
  type: string;
  start: number;
  end: number;
  value?: number;
  stages?: { stage: number; start: number; end: number }[];
}

const HISTORY = 'ReadHealthDataHistory';
/** Far below the real 1,000, so that paging is always exercised. */
const PAGE_SIZE = 2;

const fresh = () => ({
  sdkStatus: 3,
  initialized: false,
  /** The record types that the person allows when asked. */
  allows: (_type: string) => false,
  granted: new Set<string>(),
  firstGrantAt: null as number | null,
  /** Without the history permission, a read that reaches too far back. */
  oldReads: 'reject' as 'reject' | 'empty',
  /** What Health Connect holds after merging its apps. */
  records: [] as StoredRecord[],
  /** Replaces every read's outcome, to fail or to hang. */
  outcome: null as (() => Promise<never>) | null,
  calls: 0,
});

export const healthConnect = { ...fresh(), reset: () => void Object.assign(healthConnect, fresh()) };

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });
const iso = (instant: number) => new Date(instant).toISOString();

function needClient() {
  healthConnect.calls++;
  if (!healthConnect.initialized)
    throw failure('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
}

async function recordsIn(type: string, { startTime, endTime }) {
  needClient();
  await healthConnect.outcome?.();
  if (!healthConnect.granted.has(type)) throw failure('PERMISSION_ERROR', `No permission to read ${type}`);
  const [from, to] = [Date.parse(startTime), Date.parse(endTime)];
  if (!healthConnect.granted.has(HISTORY) && from < healthConnect.firstGrantAt - 30 * DAY_MS) {
    if (healthConnect.oldReads === 'reject') throw failure('PERMISSION_ERROR', 'Cannot read history');
    return [];
  }
  return healthConnect.records.filter(
    (record) => record.type === type && record.start >= from && record.start < to,
  );
}

export const getSdkStatus = async () => healthConnect.sdkStatus;
export const openHealthConnectSettings = jest.fn();

export async function initialize() {
  if (healthConnect.sdkStatus !== 3) throw failure('SERVICE_UNAVAILABLE', 'Service not available');
  return (healthConnect.initialized = true);
}

/** The history permission is never reported, even when it is granted. */
export async function getGrantedPermissions() {
  needClient();
  const reported = [...healthConnect.granted].filter((type) => type !== HISTORY);
  return reported.map((recordType) => ({ accessType: 'read', recordType }));
}

export async function requestPermission(permissions) {
  needClient();
  for (const { accessType, recordType } of permissions) {
    if (accessType !== 'read') throw new Error('The app must never ask to write.');
    if (!healthConnect.allows(recordType)) continue;
    healthConnect.granted.add(recordType);
    healthConnect.firstGrantAt ??= Date.now();
  }
  return getGrantedPermissions();
}

/** Every day gets a group, in local time without a zone, and "no data" is written as 0. */
export async function aggregateGroupByPeriod({ recordType, timeRangeFilter }) {
  const records = await recordsIn(recordType, timeRangeFilter);
  const zone = globalThis.phoneZone ?? 'Europe/London';
  const { date: first, time } = wallClockAt(Date.parse(timeRangeFilter.startTime), zone);
  const groups = [];
  for (
    let date = first;
    instantAt(date, time, zone) < Date.parse(timeRangeFilter.endTime);
    date = addDays(date, 1)
  ) {
    const [from, to] = [instantAt(date, time, zone), instantAt(addDays(date, 1), time, zone)];
    const inDay = records.filter(({ start }) => start >= from && start < to);
    const sum = inDay.reduce((total, { value, start, end }) => total + (value ?? (end - start) / 1000), 0);
    const result = {
      Steps: { COUNT_TOTAL: sum },
      ExerciseSession: { EXERCISE_DURATION_TOTAL: { inSeconds: sum } },
      RestingHeartRate: { BPM_AVG: sum / (inDay.length || 1) },
    }[recordType];
    groups.push({
      startTime: `${date}T${time}`,
      endTime: `${addDays(date, 1)}T${time}`,
      result: { ...result, dataOrigins: inDay.length > 0 ? ['com.example.watch'] : [] },
    });
  }
  return groups;
}

export async function readRecords(recordType: string, { timeRangeFilter, pageToken = '0' }) {
  const all = await recordsIn(recordType, timeRangeFilter);
  const next = Number(pageToken) + PAGE_SIZE;
  const written = ({ start, end }) => ({ startTime: iso(start), endTime: iso(end) });
  return {
    records: all.slice(Number(pageToken), next).map((record) => ({
      ...written(record),
      stages: (record.stages ?? []).map((stage) => ({ ...written(stage), stage: stage.stage })),
    })),
    pageToken: next < all.length ? String(next) : '',
  };
}
