import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState, PATIENCE, press, see, setPhoneTime, startFresh } from '@test/phone/app';

test('after a flight Today asks once which clock the doses follow', async () => {
  await startFresh('2026-06-10 07:30');
  await press('Add a medicine');
  await fireEvent.changeText(await screen.findByLabelText('Name', {}, PATIENCE), 'Naproxen');
  await press('Add a time');
  await press('Save');
  await press('Mark Naproxen, 08:00, as taken');
  await screen.findByRole('button', { name: /^Naproxen.*, Taken 07:3\d, due 08:00/ }, PATIENCE);

  setPhoneTime('2026-06-10 13:30', 'America/New_York');
  await changeAppState('active');
  await see(/On London time, the 20:00 dose falls at 15:00 here/);
  await see('Next at 20:00 · Naproxen');

  await press('Use London time');
  await screen.findByRole('button', { name: 'Mark Naproxen, 15:00, as taken' }, PATIENCE);
  await waitFor(() => expect(screen.queryByText('Your time zone has changed')).toBeNull());
  expect(screen.getAllByRole('button', { name: /as taken$/ })).toHaveLength(1);
});
