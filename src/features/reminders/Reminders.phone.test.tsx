import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { readDoseEntries } from '@/data/medications';
import { saveRecord } from '@/data/records';
import type { Services } from '@/state/services';
import { planOf, regimenAt } from '@test/medications';
import { changeAppState, installApp, PATIENCE, press, see, startFresh } from '@test/phone/app';
import {
  killApp,
  launchApp,
  pressWhileKilled,
  resetNotifications,
  ringsUntil,
  untilQueued,
} from '@test/phone/reminders';
import { phone } from '@test/reminders/fake-phone';
import { putPlan } from '@test/reminders/reminding-phone';
import { LONDON } from '@test/time';

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const untilGone = (text: string) => waitFor(() => expect(screen.queryByText(text)).toBeNull(), PATIENCE);
const prescribe = ({ store }: Services, endDate: string | null = null) =>
  act(() => store.write((tx) => putPlan(tx, planOf(regimenAt(['08:00']), { endDate }))));

test('a refusal shows a banner that opens the phone’s settings and goes once they allow it', async () => {
  resetNotifications({ answerWhenAsked: 'denied' });
  await prescribe(await startFresh('2026-03-02 07:00'));
  expect(phone.timesAsked).toBe(0);
  await press('Meds', 'tab');
  await press('Allow notifications');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(phone.queue.size).toBe(0);

  phone.permission = 'granted';
  await changeAppState('active');
  await see('Next reminder today at 08:00');
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('the settings show the next reminder and how far they reach, and send a test', async () => {
  resetNotifications({ permission: 'granted' });
  await prescribe(await startFresh('2026-03-02 07:00'), '2026-12-31');
  await press('Settings');
  await press(/^Reminders/);
  await see('Today at 08:00');
  await see('Queued until Tue 7 Apr');
  await press('Send a test reminder');
  await see(/will arrive in 5 seconds/);
  await changeAppState('active');
  const rings = await ringsUntil('2026-03-02 07:10');
  expect(rings.map(({ request }) => request.content.title)).toEqual(['Test reminder']);
});

test('tapping an appointment’s reminder on a closed app opens the appointment', async () => {
  resetNotifications({ permission: 'granted' });
  const { store } = await startFresh('2026-03-02 07:00');
  const physio = { id: 'physio', title: 'Physio', date: '2026-03-02', time: '10:00', zone: LONDON };
  await act(() =>
    store.write((tx) =>
      saveRecord(tx, { ...physio, kind: 'appointment', place: null, notes: 'Bring shorts', reminderMin: 60 }),
    ),
  );
  await untilQueued(1);
  await killApp();
  await pressWhileKilled((await ringsUntil('2026-03-02 09:05'))[0]!);
  await launchApp();
  expect(await see('Bring shorts')).toHaveLength(1);
});

test('Taken goes to the real data while the demo is showing, and the demo queues nothing', async () => {
  resetNotifications({ permission: 'granted' });
  const services = await installApp('2026-03-02 07:00');
  await prescribe(services);
  await untilQueued(1);
  await press('Look around with sample data');
  await screen.findByRole('tab', { name: 'Today' }, PATIENCE);

  const [ring, ...others] = await ringsUntil('2026-03-02 23:00');
  expect(others).toEqual([]);
  await act(() => phone.press(ring!, 'taken'));
  const entries = () =>
    services.store.read((db) => readDoseEntries(db, { from: '2026-03-02', to: '2026-03-02' }));
  await waitFor(async () => expect(await entries()).toMatchObject([{ medicationId: 'naproxen' }]), PATIENCE);
});

onAndroid('missing exact alarms and a muted channel are each shown with a fix', async () => {
  resetNotifications({ permission: 'granted', exactAlarms: false });
  await prescribe(await startFresh('2026-03-02 07:00'));
  await press('Settings');
  await press('Allow on-time reminders');
  await untilGone('Reminders may be late');

  phone.channels.set('doses', { importance: 2 });
  await changeAppState('active');
  expect(await see('Dose reminders are muted')).toHaveLength(1);
});

onAndroid('a background Taken says so if the database will not open', async () => {
  resetNotifications({ permission: 'granted' });
  await prescribe(await startFresh('2026-03-02 07:00'));
  await untilQueued(1);
  await killApp();
  const [ring] = await ringsUntil('2026-03-02 08:02');
  const failures = [...globalThis.storedDatabases.values()].map((database) =>
    jest.spyOn(database, 'execute').mockRejectedValue(new Error('disk I/O error')),
  );
  await pressWhileKilled(ring!, 'taken');
  failures.forEach((failure) => failure.mockRestore());
  expect((await ringsUntil('2026-03-02 08:03')).map(({ request }) => request.content)).toMatchObject([
    { title: 'Open the app to check your doses', body: 'Not saved. disk I/O error' },
  ]);
});
