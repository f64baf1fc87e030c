import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readDoseTally } from '@/data/medications';
import { changeAppState, installApp, PATIENCE, press, see, setPhoneTime } from '@test/phone/app';
import {
  killApp,
  launchApp,
  pressWhileKilled,
  resetNotifications,
  ringsUntil,
  untilQueued,
} from '@test/phone/reminders';
import { phone } from '@test/reminders/fake-phone';

test('check 6: Taken on the 08:00 reminder logs the dose with its time, and it never turns missed', async () => {
  resetNotifications();
  const { store } = await installApp('2026-03-02 07:00');
  const counts = async () =>
    (await store.read((db) => readDoseTally(db, { from: '2026-03-02', to: '2026-03-02' }))).total;
  await press('I understand');
  await press('Skip');
  await press('Allow notifications');
  await see('Reminders are on');
  await press('Go to Today');
  await press('Meds', 'tab');
  await press('Add a medicine');
  await fireEvent.changeText(await screen.findByLabelText('Name', {}, PATIENCE), 'Naproxen');
  await press('Save');
  await untilQueued(1);
  await killApp();

  const rings = await ringsUntil('2026-03-02 08:02');
  expect(rings.map(({ request }) => request.content)).toMatchObject([
    { title: 'Dose due at 08:00', body: 'Naproxen' },
  ]);
  const opensApp = await pressWhileKilled(rings[0]!, 'taken');
  // Android saves it with no screen. iOS has to open the app.
  expect([opensApp, (await counts()).taken]).toEqual(Platform.OS === 'android' ? [false, 1] : [true, 0]);
  expect(phone.tray.size).toBe(0);

  await launchApp();
  await see('Taken 08:02');
  setPhoneTime('2026-03-02 21:00');
  await changeAppState('active');
  await see('Taken 08:02');
  expect(screen.queryByText(/missed/i)).toBeNull();
  expect(await counts()).toMatchObject({ taken: 1, missed: 0 });
});
