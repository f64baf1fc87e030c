import { act, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { Text, View } from 'react-native';
import { seedDemo } from '@/data/demo';
import { readExerciseDay } from '@/data/exercises';
import * as tables from '@/data/schema';
import { ROUTE_GROUPS } from '@/shell/route-groups';
import { isTab } from '@/shell/tabs';
import { navigationRef } from '@/state/routes';
import { installApp, onboard, PATIENCE } from './app';
import { layOut, setPhoneWindow, webOnlyParts } from './native-views';

jest.setTimeout(300_000);

const TODAY = '2026-04-27';
const ROUTES = ROUTE_GROUPS.flatMap(({ paths }) => Object.entries(paths)).filter(
  ([name]) => name !== 'Onboarding',
);
const needsParams = (path: string) => /:\w+(\/|$)/.test(path);

/** For each screen that shows one particular thing, one of those things from the demo. */
async function sampleParams(db) {
  const first = async (table) => ({ id: (await db.select().from(table).limit(1))[0].id });
  const medication = await first(tables.medications);
  const exercise = await first(tables.exercises);
  const day = { date: TODAY };
  return {
    Day: day,
    BodyMap: day,
    SessionLog: day,
    GuidedSession: { ...day, round: (await readExerciseDay(db, TODAY)).rounds[0].key },
    Program: await first(tables.programs),
    ProgramForm: await first(tables.programs),
    Exercise: exercise,
    ExerciseUpdate: exercise,
    Medication: medication,
    MedicationForm: medication,
    MedicationPause: medication,
    MedicationSupply: medication,
    Dose: { medicationId: medication.id },
    Measure: await first(tables.measures),
    Record: await first(tables.records),
    RecordForm: await first(tables.records),
  };
}

/** Opens a screen through the real navigator, lets it read and draw, and gives what is wrong with it. */
async function visit(store, name: string, params?: object) {
  const routes = isTab(name)
    ? [{ name: 'Tabs', state: { routes: [{ name }] } }]
    : [
        { name: 'Tabs', state: { routes: [{ name: 'Records' }] } },
        { name, params },
      ];
  await act(() => navigationRef.reset({ index: routes.length - 1, routes }));
  const settle = () => act(() => store.read(() => new Promise((resolve) => setTimeout(resolve))));
  await settle();
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toEqual([]), PATIENCE);
  await settle();
  await layOut();
  await settle();
  const failures = screen.queryAllByText(/Something went wrong|could not be shown|is gone/i);
  return [
    ...(navigationRef.getCurrentRoute()?.name === name ? [] : ['did not open']),
    ...failures.map((text) => text.children.join('')),
    ...webOnlyParts(),
  ].map((fault) => `${name}: ${fault}`);
}

let complaints: string[];
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
});
// Timers are real, so some fire between the test's steps.
afterEach(() => expect(complaints.filter((text) => !text.includes('not wrapped in act'))).toEqual([]));

test('every screen mounts in a new app, with large text', async () => {
  setPhoneWindow(2);
  const { store } = await installApp(`${TODAY} 09:00`);
  await onboard();
  const faults = [];
  for (const [name, path] of ROUTES) if (!needsParams(path)) faults.push(...(await visit(store, name)));
  expect(faults).toEqual([]);
});

test('every screen mounts with eight weeks of entries', async () => {
  setPhoneWindow(1);
  const { store } = await installApp(`${TODAY} 09:00`);
  await act(() => seedDemo(store));
  await screen.findByRole('tab', { name: 'Today' }, PATIENCE);
  const params = await store.read(sampleParams);
  expect(ROUTES.filter(([name, path]) => needsParams(path) && !(name in params))).toEqual([]);
  const faults = [];
  for (const [name] of ROUTES) faults.push(...(await visit(store, name, params[name])));
  expect(faults).toEqual([]);
});

test('the address of something deleted says that it is gone', async () => {
  const { store } = await installApp(`${TODAY} 09:00`);
  await onboard();
  const said = [];
  for (const name of ['Medication', 'Program', 'Record'])
    said.push(...(await visit(store, name, { id: 'deleted' })));
  expect(said).toEqual([
    'Medication: This medicine is gone',
    'Program: This program is gone',
    'Record: This record is gone',
  ]);
});

test('what only a browser accepts is noticed', async () => {
  await render(
    <View role="textbox" aria-valuenow={0.5} style={{ position: 'fixed', width: '100vw' }}>
      <Text href="/" style={{ whiteSpace: 'nowrap' }} />
      <div />
    </View>,
  );
  expect(webOnlyParts().sort()).toEqual([
    'Text has href',
    'Text has the style whiteSpace: nowrap',
    'View has a fraction as its accessibility value',
    'View has the role textbox',
    'View has the style position: fixed',
    'View has the style width: 100vw',
    'div is a browser element',
  ]);
  await expect(render(<View>Loose text</View>)).rejects.toThrow('within a <Text>');
});
