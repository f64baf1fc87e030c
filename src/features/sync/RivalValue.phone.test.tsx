import { act, screen, waitFor } from '@testing-library/react-native';
import { seedDemo } from '@/data/demo';
import { requirePlan } from '@/data/medications';
import { navigationRef } from '@/state/routes';
import { installApp, PATIENCE, press, see } from '@test/phone/app';

const id = 'demo-naproxen';

test.each([
  ['Keep both', 'with food\n\nAfter breakfast'],
  [/^Use it instead/, 'After breakfast'],
  [/^Discard the other/, 'with food'],
])('what another device wrote at the same time is offered: %s', async (choice, kept) => {
  const { store } = await installApp();
  await act(() => seedDemo(store));
  const rival = { id: 'rival', table: 'medications', rowId: id, stamp: 1, replaces: [] };
  await act(() => store.write((tx) => tx.merge([{ ...rival, fields: { instructions: 'After breakfast' } }])));
  await screen.findByRole('tab', { name: 'Today' }, PATIENCE);
  await act(async () => navigationRef.navigate('Medication', { id }));
  await see('After breakfast');

  await press(choice);
  await waitFor(() => expect(screen.queryByText(/written at the same time/)).toBeNull(), PATIENCE);
  expect((await store.read((db) => requirePlan(db, id))).medication.instructions).toBe(kept);
});
