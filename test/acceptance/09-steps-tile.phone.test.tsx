import { screen, within } from '@testing-library/react-native';
import { changeAppState, installApp, PATIENCE, press, see } from '@test/phone/app';
import { recordHealth, resetHealth, STORE_NAME } from '@test/phone/health-store';

const tileShows = async (name: string, text: string) =>
  within(await screen.findByLabelText(name, {}, PATIENCE)).findByText(text, {}, PATIENCE);

test('check 9: with health access, the steps tile matches the store’s total for the day', async () => {
  resetHealth('allow');
  recordHealth('steps', '2026-03-01 23:50', 900);
  recordHealth('steps', '2026-03-02 00:10', 100);
  recordHealth('steps', '2026-03-02 08:00', 6400);
  await installApp('2026-03-02 09:00');
  await press('I understand');
  await press('Skip');
  await press(`Connect ${STORE_NAME}`);
  await see('Connected');
  await press('Go to Today');
  expect(await tileShows('Steps', '6,500')).toBeOnTheScreen();
  expect(await tileShows('Active minutes', 'No data')).toBeOnTheScreen();

  recordHealth('steps', '2026-03-02 08:50', 250);
  await changeAppState('active');
  expect(await tileShows('Steps', '6,750')).toBeOnTheScreen();

  await press('Settings');
  await press(/Health data/);
  await press('Disconnect');
  await see('Not connected');
  await press('Back');
  await press('Back');
  expect(await tileShows('Steps', 'Not connected')).toBeOnTheScreen();
});
