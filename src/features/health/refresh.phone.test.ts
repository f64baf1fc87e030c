import { Platform } from 'react-native';
import { setPhoneTime } from '@test/phone/app';
import { phoneHealth, recordHealth, recordSleep, resetHealth, STORE_NAME } from '@test/phone/health-store';
import { testServices } from '@test/services';
import { at } from '@test/time';
import { emptyHealthDay } from '@/core/health';
import { healthLink, linkHealth, readHealthDays } from '@/data/health';
import { connectHealth, refreshHealth } from './refresh';

const onlyOn = (os: string) => (Platform.OS === os ? describe : () => {});

async function phoneAt(time: string) {
  setPhoneTime(time);
  const services = await testServices(time);
  const days = () => services.store.read(readHealthDays);
  return {
    services,
    days,
    steps: async () => Object.fromEntries((await days()).map(({ date, steps }) => [date, steps])),
    problem: async () => (await services.store.read(healthLink.read)).problem,
    connect: () => connectHealth(services),
    refreshAt: (later: string) => (services.clock.set(later), refreshHealth(services, 'new')),
  };
}

beforeEach(() => resetHealth('allow'));
afterEach(() => jest.useRealTimers());

test('linking reads 90 days, with no row for a day without data', async () => {
  for (const date of ['2025-12-02', '2025-12-03', '2026-02-01', '2026-02-02'])
    recordHealth('steps', `${date} 12:00`, 10);
  recordHealth('steps', '2026-03-02 07:00', 6000.3);
  recordHealth('steps', '2026-03-02 08:00', 499.6);
  recordHealth('exercise', '2026-03-02 07:00', 25);
  recordHealth('restingHr', '2026-03-02 07:00', 61);
  const phone = await phoneAt('2026-03-02 09:00');
  await phone.connect();
  expect(Object.keys(await phone.steps())).toEqual(['2025-12-03', '2026-02-01', '2026-02-02', '2026-03-02']);
  expect((await phone.days()).at(-1)).toEqual({
    ...emptyHealthDay('2026-03-02'),
    steps: 6500,
    activeMin: 25,
    restingHr: 61,
  });
});

test('sleep counts once, without time in bed, on the day it ends', async () => {
  recordSleep(['2026-02-28 08:00', '2026-02-28 15:10'], ['2026-02-28 08:30', '2026-02-28 15:00']);
  recordSleep(['2026-03-01 23:00', '2026-03-02 07:00'], ['2026-03-02 00:00', '2026-03-02 06:00']);
  recordSleep(['2026-03-01 23:00', '2026-03-02 07:00'], ['2026-03-01 23:30', '2026-03-02 06:30']);
  const phone = await phoneAt('2026-03-02 09:00');
  await phone.connect();
  expect((await phone.days()).map(({ date, sleepHours }) => [date, sleepHours])).toEqual([
    ['2026-02-28', 6.5],
    ['2026-03-02', 7],
  ]);
});

test('days follow local midnight across a clock change', async () => {
  recordHealth('steps', '2026-03-29 23:30', 1);
  recordHealth('steps', '2026-03-30 00:30', 2);
  const phone = await phoneAt('2026-03-31 09:00');
  await phone.connect();
  expect(await phone.steps()).toEqual({ '2026-03-29': 1, '2026-03-30': 2 });
});

test('a refresh reaches from seven days before the last success, however long ago', async () => {
  recordHealth('steps', '2026-03-10 08:00', 1);
  const phone = await phoneAt('2026-03-10 09:00');
  await phone.connect();
  for (const date of ['2026-03-02', '2026-03-03', '2026-03-15']) recordHealth('steps', `${date} 12:00`, 2);
  await phone.refreshAt('2026-03-30 09:00');
  expect(await phone.steps()).toEqual({ '2026-03-03': 2, '2026-03-10': 1, '2026-03-15': 2 });
});

test('an error, a time-out and an empty reply all keep the days already read', async () => {
  recordHealth('steps', '2026-03-02 08:00', 500);
  const phone = await phoneAt('2026-03-02 09:00');
  await phone.connect();

  phoneHealth.outcome = () => Promise.reject(new Error('No connection to the service'));
  await phone.refreshAt('2026-03-02 10:00');
  expect(await phone.problem()).toBe(`${STORE_NAME} could not be read. No connection to the service`);

  jest.useFakeTimers();
  phoneHealth.outcome = () => new Promise(() => {});
  await Promise.all([phone.refreshAt('2026-03-02 11:00'), jest.advanceTimersByTimeAsync(60_000)]);
  expect(await phone.problem()).toContain('did not answer in time');

  Object.assign(phoneHealth, { outcome: null, samples: [], records: [] });
  await phone.refreshAt('2026-03-02 12:00');
  expect(await phone.problem()).toBeNull();
  expect(await phone.steps()).toEqual({ '2026-03-02': 500 });
});

test('only the types that were allowed are read', async () => {
  phoneHealth.allows = (type: string) => type.includes('Step');
  recordHealth('steps', '2026-03-02 08:00', 500);
  recordHealth('restingHr', '2026-03-02 08:00', 61);
  const phone = await phoneAt('2026-03-02 09:00');
  await phone.connect();
  expect(await phone.days()).toEqual([{ ...emptyHealthDay('2026-03-02'), steps: 500 }]);
});

test('a link restored onto a phone that never gave access is not trusted', async () => {
  const phone = await phoneAt('2026-03-02 09:00');
  await phone.services.store.write(linkHealth);
  await phone.refreshAt('2026-03-02 10:00');
  expect(await phone.problem()).toContain(`no access to ${STORE_NAME}`);
});

test('the demo never touches the health store', async () => {
  const demo = { ...(await phoneAt('2026-03-02 09:00')).services, isDemo: true };
  await demo.store.write(linkHealth);
  await connectHealth(demo);
  await refreshHealth(demo, 'history');
  expect(phoneHealth.calls).toBe(0);
});

onlyOn('ios')('Apple Health', () => {
  test('gives walking speed in metres a second, and waits while the phone is locked', async () => {
    const start = at('2026-03-02 08:00');
    phoneHealth.samples.push({ type: 'WalkingSpeed', start, end: start, value: 1.25 });
    const phone = await phoneAt('2026-03-02 09:00');
    await phone.connect();
    phoneHealth.locked = true;
    await phone.refreshAt('2026-03-02 10:00');
    expect(await phone.problem()).toContain('locked');
    expect(await phone.days()).toEqual([{ ...emptyHealthDay('2026-03-02'), walkingSpeed: 1.25 }]);
  });
});

onlyOn('android')('Health Connect', () => {
  test.each(['reject', 'empty'])(
    'without history access gives the recent days when old reads %s',
    async (oldReads) => {
      Object.assign(phoneHealth, { oldReads, allows: (type: string) => !type.includes('History') });
      recordHealth('steps', '2026-01-05 12:00', 1);
      recordHealth('steps', '2026-02-02 12:00', 2);
      const phone = await phoneAt('2026-03-02 23:50');
      await phone.connect();
      expect(await phone.steps()).toEqual({ '2026-02-02': 2 });
      expect(await phone.problem()).toBeNull();
    },
  );

  test('counts a sleep session that has no stages', async () => {
    phoneHealth.records.push({
      type: 'SleepSession',
      start: at('2026-03-01 23:00'),
      end: at('2026-03-02 07:00'),
    });
    const phone = await phoneAt('2026-03-02 09:00');
    await phone.connect();
    expect(await phone.days()).toEqual([{ ...emptyHealthDay('2026-03-02'), sleepHours: 8 }]);
  });

  test('is left alone for a while after a quota error', async () => {
    const phone = await phoneAt('2026-05-02 09:00');
    phoneHealth.outcome = () => Promise.reject(new Error('API call quota exceeded'));
    await phone.connect();
    phoneHealth.outcome = null;
    recordHealth('steps', '2026-05-02 08:00', 500);
    await phone.refreshAt('2026-05-02 09:05');
    expect(await phone.problem()).toContain('too many requests');
    await phone.refreshAt('2026-05-02 09:20');
    expect(await phone.steps()).toEqual({ '2026-05-02': 500 });
  });

  test('that is missing or too old is not linked', async () => {
    const phone = await phoneAt('2026-03-02 09:00');
    phoneHealth.sdkStatus = 1;
    expect(await phone.connect()).toBe('unavailable');
    phoneHealth.sdkStatus = 2;
    expect(await phone.connect()).toBe('needs-update');
  });
});
