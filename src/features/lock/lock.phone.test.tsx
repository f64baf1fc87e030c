import { render, screen, waitFor } from '@testing-library/react-native';
import * as Authentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { changeAppState, PATIENCE, press, see, setPhoneTime, startFresh } from '@test/phone/app';
import { App } from '@/shell/App';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () =>
  Object.fromEntries(
    [
      'preventScreenCapture',
      'allowScreenCapture',
      'enableAppSwitcherProtection',
      'disableAppSwitcherProtection',
    ].map((name) => [`${name}Async`, jest.fn(async () => {})]),
  ),
);

const LOCKED = 'Recovery Tracker is locked';
const setPasscode = (isSet) => Authentication.getEnrolledLevelAsync.mockResolvedValue(isSet ? 3 : 0);
const answer = (result) => Authentication.authenticateAsync.mockClear().mockResolvedValue(result);
const unlocked = () => waitFor(() => expect(screen.queryByText(LOCKED)).toBeNull(), PATIENCE);

async function turnLockOn() {
  await startFresh('2026-03-02 09:00');
  await press('Settings');
  await press(/App lock/, 'switch');
}

async function awayUntil(time) {
  await changeAppState('background');
  await see(LOCKED);
  setPhoneTime(time);
  await changeAppState('active');
}

beforeEach(() => {
  setPasscode(true);
  answer({ success: true });
});

test('the lock hides the app in the switcher, and asks after a minute away with the passcode as a fallback', async () => {
  await turnLockOn();
  const hide =
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync;
  await waitFor(() => expect(hide).toHaveBeenCalled(), PATIENCE);

  answer({ success: false, error: 'lockout' });
  await awayUntil('2026-03-02 09:05');
  await waitFor(() =>
    expect(Authentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: false }),
    ),
  );
  expect(screen.queryByText('Import a file')).toBeNull();

  // Leaving again must not start a new minute of grace.
  await awayUntil('2026-03-02 09:05');
  await see(LOCKED);
  answer({ success: true });
  await press('Unlock');
  await unlocked();
  await see('Import a file');
});

test('the app starts locked, and opens once the phone has no passcode to ask for', async () => {
  await turnLockOn();
  await screen.findByRole('switch', { name: /App lock/, checked: true }, PATIENCE);
  await screen.unmount();
  answer({ success: false, error: 'user_cancel' });
  await render(<App />);
  await see(LOCKED);
  setPasscode(false);
  await press('Unlock');
  await unlocked();
});

test('the lock cannot be turned on without a passcode', async () => {
  setPasscode(false);
  await turnLockOn();
  await see(/Set a passcode/);
  expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
});
