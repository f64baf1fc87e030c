import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readCheckIn, saveCheckIn } from '@/data/check-ins';
import { PATIENCE, press, see, setPhoneTime, changeAppState, startFresh } from '@test/phone/app';

const DATE = '2026-03-02';

test('in Los Angeles at 17:30 a check-in is for the local day, and a note from another device is offered without losing what is being typed', async () => {
  const { store } = await startFresh();
  const saved = () => store.read((db) => readCheckIn(db, DATE));
  setPhoneTime(`${DATE} 17:30`, 'America/Los_Angeles');
  await changeAppState('active');
  await press('Pain 6 of 10', 'radio');
  await waitFor(async () => expect((await saved()).pain).toBe(6), PATIENCE);

  const rival = { id: 'rival', table: 'checkIns', rowId: DATE, stamp: 1, replaces: [] };
  await act(() =>
    store.write(async (tx) => {
      await saveCheckIn(tx, DATE, { note: 'Sore' });
      await tx.merge([{ ...rival, fields: { note: 'Slept badly' } }]);
    }),
  );
  await press('Full check-in');
  await see('Slept badly');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Sore on the stairs');
  await press('Keep both');
  await waitFor(() => expect(screen.queryByText(/written at the same time/)).toBeNull(), PATIENCE);
  await press('Save');
  await waitFor(async () => expect((await saved()).note).toBe('Sore on the stairs\n\nSlept badly'), PATIENCE);
});
