import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { allTables } from '@/data/store';
import { App } from '@/shell/App';
import { openRealServices } from '@/state/services';
import { at, LONDON } from '../time';

/** On a busy machine the first screen's code takes seconds to compile. */
export const PATIENCE = { timeout: 60_000 };

/** Sets the phone's clock, which runs on from there, and its zone. Timers stay real. */
export function setPhoneTime(time: string, zone = LONDON) {
  globalThis.phoneZone = zone;
  const offset = at(time, zone) - performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => Math.floor(offset + performance.now()));
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));
}

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);

export async function changeAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => listening.forEach(([, listener]) => listener(state)));
}

export async function returnAt(time: string) {
  await changeAppState('background');
  setPhoneTime(time);
  await changeAppState('active');
}

/** The real app, navigator and adapters on an empty database, at the first screen of onboarding. */
export async function installApp(time = '2026-03-02 09:00') {
  setPhoneTime(time);
  const services = await openRealServices();
  await services.store.write(async (tx) => {
    for (const table of allTables) await tx.delete(table);
  });
  await render(<App />);
  return services;
}

export async function onboard() {
  await press('I understand');
  await press('Skip');
  await press('Go to Today');
  await screen.findByRole('tab', { name: 'Today' }, PATIENCE);
}

export async function startFresh(time?: string) {
  const services = await installApp(time);
  await onboard();
  return services;
}
