import { screen } from '@testing-library/react-native';
import { installApp, press, see } from '@test/phone/app';
import { recordHealth, resetHealth, STORE_NAME } from '@test/phone/health-store';

test('check 1: with health access refused, Today shows "Not connected" tiles', async () => {
  resetHealth('refuse');
  recordHealth('steps', '2026-03-02 08:00', 6400);
  await installApp('2026-03-02 09:00');
  await press('I understand');
  await press('Skip');
  await press(`Connect ${STORE_NAME}`);
  await see(/Nothing has arrived|no access/);
  await press('Go to Today');
  await see('Steps');
  expect(screen.getAllByText('Not connected')).toHaveLength(4);
});
