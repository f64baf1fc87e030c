import { act, screen, waitFor } from '@testing-library/react-native';
import { seedDemo } from '@/data/demo';
import { openRealServices } from '@/state/services';
import { phone } from '../reminders/fake-phone';
import { PATIENCE, press, see, setPhoneTime } from './app';
import { launchApp, resetNotifications } from './reminders';

/** These hold what a person is prescribed or has set, and don't gain rows by the day. Any other table is history. */
const SHORT_TABLES = [
  ...['settings', 'profile', 'conditions', 'measures', 'programs', 'exercises', 'programPauses'],
  ...['medications', 'medicationInterruptions', 'supplyCounts'],
];

function scansOf(sqlite, sql: string, params: unknown[]) {
  // Taking a table's first row is called a scan too.
  if (/ from "\w+"( order by "\w+"\."seq" asc)? limit \?$/.test(sql)) return [];
  return sqlite
    .prepare(`explain query plan ${sql}`)
    .all(...params)
    .map(({ detail }) => detail)
    .filter(
      (step) =>
        /^SCAN (?!json_each|CONSTANT|\()|AUTOMATIC/.test(step) && !SHORT_TABLES.includes(step.split(' ')[1]),
    )
    .map((step) => `${step}: ${sql}`);
}

test('no query of a day’s use reads through a history table', async () => {
  resetNotifications({ permission: 'granted' });
  setPhoneTime('2026-04-27 08:05');
  const { store } = await openRealServices();
  await seedDemo(store);
  const database = globalThis.storedDatabases.get('recovery.db');
  const queries = jest.spyOn(database, 'query');

  await launchApp();
  await press(/^Mark naproxen.* as taken$/i);
  await press('Pain 4 of 10', 'radio');
  await press(/^All done/);
  for (const name of ['Programs', 'Meds', 'Records', 'Trends']) {
    await press(name, 'tab');
    await screen.findByRole('heading', { name }, PATIENCE);
    await act(store.afterQueued);
  }
  await see('Where it hurt');
  await waitFor(() => expect(phone.queue.size).toBeGreaterThan(0), PATIENCE);

  const statements = new Map<string, unknown[]>(queries.mock.calls);
  expect([...statements].flatMap(([sql, params]) => scansOf(database.sqlite, sql, params))).toEqual([]);
  for (const table of ['doseEntries', 'sessionEntries', 'checkIns', 'changes'])
    expect([...statements.keys()]).toContainEqual(expect.stringContaining(`into "${table}"`));
  expect(scansOf(database.sqlite, 'select * from doseEntries where zone = ?', ['UTC'])).toHaveLength(1);
});
