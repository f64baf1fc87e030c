import { act, screen, waitFor } from '@testing-library/react-native';
import { appLockOn } from '@/data/lock';
import { readDoseEntries } from '@/data/medications';
import { planOf, regimenAt } from '@test/medications';
import { PATIENCE, press, see, startFresh } from '@test/phone/app';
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

let mockIsOwner = false;
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: async () => (mockIsOwner ? { success: true } : { success: false, error: 'user_cancel' }),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => {},
  allowScreenCaptureAsync: async () => {},
  enableAppSwitcherProtectionAsync: async () => {},
  disableAppSwitcherProtectionAsync: async () => {},
}));

const LOCKED = 'Recovery Tracker is locked';

test('Taken is saved while the lock shows, from a killed app and a running one, and reveals nothing', async () => {
  resetNotifications({ permission: 'granted' });
  const { store } = await startFresh('2026-03-02 07:00');
  await act(() =>
    store.write(async (tx) => {
      await putPlan(tx, planOf(regimenAt(['08:00', '12:00'])));
      await appLockOn.write(tx, true);
    }),
  );
  await untilQueued(2);
  await killApp();
  const expectTaken = (times: string[]) =>
    waitFor(async () => {
      const entries = await store.read((db) => readDoseEntries(db, { from: '2026-03-02', to: '2026-03-02' }));
      expect(entries.map(({ time, status }) => `${time} ${status}`).sort()).toEqual(times);
    }, PATIENCE);

  await pressWhileKilled((await ringsUntil('2026-03-02 08:02'))[0]!, 'taken');
  await launchApp();
  await see(LOCKED);
  await expectTaken(['08:00 taken']);

  const [noon] = await ringsUntil('2026-03-02 12:03');
  await act(() => phone.press(noon!, 'taken'));
  await expectTaken(['08:00 taken', '12:00 taken']);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText(/Naproxen|Undo/)).toBeNull();

  mockIsOwner = true;
  await press('Unlock');
  await see('Taken 12:03');
});
