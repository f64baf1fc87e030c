import type { NotificationAction, NotificationRequestInput } from 'expo-notifications';
import { phone } from '../reminders/fake-phone';

// The part of the library that the app uses, over a model of the phone's notification service.

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DAILY: 'daily', DATE: 'date' };
export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };
export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };

export async function getPermissionsAsync() {
  const { permission, system } = phone;
  return {
    // Android has no "undetermined" for notifications: until it is asked, it says denied and askable.
    status: permission === 'undetermined' && system === 'android' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
    ...(system === 'ios' && { ios: { allowsAlert: permission === 'granted' } }),
  };
}

export async function requestPermissionsAsync() {
  phone.timesAsked++;
  const canAsk = phone.permission === 'undetermined' && (phone.system === 'ios' || phone.channels.size > 0);
  if (canAsk) phone.permission = phone.answerWhenAsked;
  return getPermissionsAsync();
}

export async function getExactAlarmPermissionsAsync() {
  return { granted: phone.system === 'ios' || phone.exactAlarms };
}

export async function requestExactAlarmPermissionsAsync() {
  phone.exactAlarms = true;
  return getExactAlarmPermissionsAsync();
}

export async function setNotificationCategoryAsync(identifier: string, actions: NotificationAction[]) {
  phone.categories.set(identifier, actions);
}

export async function setNotificationChannelAsync(id: string, channel: { importance: number }) {
  // Once a channel exists, only the person can change its importance.
  if (!phone.channels.has(id)) phone.channels.set(id, { importance: channel.importance });
}

export async function getNotificationChannelAsync(id: string) {
  return phone.channels.get(id) ?? null;
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  phone.schedule(request);
  return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...phone.queue.values()].map(({ request }) => request);
}

export async function cancelScheduledNotificationAsync(id: string) {
  phone.queue.delete(id);
}

export async function cancelAllScheduledNotificationsAsync() {
  phone.queue.clear();
}

export async function getPresentedNotificationsAsync() {
  return [...phone.tray.values()];
}

export async function dismissNotificationAsync(id: string) {
  phone.tray.delete(id);
}

export async function dismissAllNotificationsAsync() {
  phone.tray.clear();
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export const addNotificationResponseReceivedListener = (listener: (response: unknown) => void) =>
  subscribe(phone.responseListeners, listener);

export const addNotificationReceivedListener = (listener: () => void) =>
  subscribe(phone.ringListeners, listener);

export const getLastNotificationResponse = () => phone.lastResponse;

export function clearLastNotificationResponse() {
  phone.lastResponse = null;
}

export async function registerTaskAsync(name: string) {
  if (phone.system === 'ios') throw new Error('Background remote notifications have not been configured.');
  phone.registeredTasks.add(name);
}
