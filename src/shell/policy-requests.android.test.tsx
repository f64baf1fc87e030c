import { act, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { Linking } from 'react-native';
import { installApp, PATIENCE, press, see, startFresh } from '@test/phone/app';
import { appLockOn } from '@/data/lock';
import appConfig from '../../app.config';
import { App } from './App';

jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config').default }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(async () => ({ success: false })),
}));

const { policyLink } = appConfig.extra!;
const launchBy = (url: string | null) => jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
const privacyScreen = () => screen.findByRole('heading', { name: 'Privacy' }, PATIENCE);

async function receive(url: string) {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener({ url })));
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  launchBy(null);
});

test('Health Connect’s link opens Privacy before set-up, once, with the welcome behind it', async () => {
  launchBy(policyLink);
  await installApp();
  await privacyScreen();
  await press('Back');
  await press('Look around with sample data');
  await screen.findByRole('tab', { name: 'Today' }, PATIENCE);
  expect(screen.queryByRole('heading', { name: 'Privacy' })).toBeNull();
});

test('the link opens Privacy in a running app, and no other link opens anything', async () => {
  await startFresh();
  await receive(policyLink.replace('privacy', 'settings/delete'));
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  await receive(policyLink);
  await privacyScreen();
});

test('the link does not get past the app lock', async () => {
  const { store } = await startFresh();
  await screen.unmount();
  await store.write((tx) => appLockOn.write(tx, true));
  launchBy(policyLink);
  await render(<App />);
  await screen.findByRole('heading', { name: 'Privacy', includeHiddenElements: true }, PATIENCE);
  await see('Recovery Tracker is locked');
  expect(screen.getAllByRole('heading')).toHaveLength(1);

  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  await press('Unlock');
  await privacyScreen();
});
