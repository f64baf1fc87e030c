import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerReminderTask } from '@/features/reminders';
import { App } from '@/shell/App';
import { phone, type Ring } from '../reminders/fake-phone';
import { at, LONDON } from '../time';
import { PATIENCE } from './app';

const deviceClock = {
  now: () => Date.now(),
  zone: () => LONDON,
  advance(ms: number) {
    const offset = Date.now() + ms + 1 - performance.now();
    jest.spyOn(Date, 'now').mockImplementation(() => Math.floor(offset + performance.now()));
  },
};

/** A phone on which the entry file has run. Call it before the app is installed. */
export function resetNotifications(settings: Partial<typeof phone> = {}) {
  phone.reset(Platform.OS === 'android' ? 'android' : 'ios', deviceClock, settings);
  registerReminderTask();
}

export const untilQueued = (count: number) => waitFor(() => expect(phone.queue.size).toBe(count), PATIENCE);

export const ringsUntil = (time: string) => act(async () => phone.runUntil(at(time)));

export async function killApp() {
  await screen.unmount();
  phone.killApp();
}

export async function launchApp() {
  phone.isInForeground = true;
  await render(<App />);
}

/** On Android the button runs a new copy of the bundle, with no screen and no open database. */
export function pressWhileKilled(ring: Ring, action?: 'taken' | 'snooze') {
  return phone.press(ring, action, async () =>
    jest.isolateModules(() => require('@/features/reminders').registerReminderTask()),
  );
}
