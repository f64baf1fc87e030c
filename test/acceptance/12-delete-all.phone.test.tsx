import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getTableName } from 'drizzle-orm';
import { Platform } from 'react-native';
import { seedDemo } from '@/data/demo';
import { allTables } from '@/data/store';
import { installApp, PATIENCE, press, see } from '@test/phone/app';
import { phone } from '@test/reminders/fake-phone';
import { deleteAllTyping } from '@test/sync/phone';

test('check 12: delete-all with the typed confirmation empties every list and cancels every reminder', async () => {
  phone.reset(Platform.OS as 'ios' | 'android', null, { permission: 'granted' });
  const { store, files } = await installApp('2026-04-27 07:00');
  const filledTables = () =>
    store.read(async (db) => {
      const filled = [];
      for (const table of allTables) if (await db.$count(table)) filled.push(getTableName(table));
      return filled;
    });
  await act(() => seedDemo(store));
  await files.write('reports/april.pdf', new Uint8Array(1));
  await waitFor(() => expect(phone.queue.size).toBeGreaterThan(0), PATIENCE);
  const [{ request }] = phone.queue.values();
  phone.tray.set(request.identifier, { request, date: Date.now() });

  await deleteAllTyping('yes');
  await see('Type DELETE to go ahead.');
  expect(await filledTables()).toEqual(expect.arrayContaining(['changes', 'medications', 'records']));

  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete everything');
  await see('All data deleted from this device');
  await see('Not a medical device');
  expect(await filledTables()).toEqual(['settings']);
  expect(await files.list('reports')).toEqual([]);
  expect([phone.queue.size, phone.tray.size]).toEqual([0, 0]);
});
