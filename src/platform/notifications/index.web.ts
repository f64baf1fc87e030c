import { createListeners } from '@/core/listeners';
import {
  payloadOf,
  type AlertPress,
  type DeliveredAlert,
  type OneOffAlert,
  type StoredAlert,
} from '@/core/reminders';
import { HOUR_MS } from '@/core/time';
import type { NotificationClick } from '../offline/messages';
import type { AlertAccess, AlertCenter, RegisterPressTask } from './contract';

export type * from './contract';

/** Timers stop while a computer sleeps, so the queue is checked against the clock at least this often. */
const LONGEST_WAIT_MS = 30_000;
/** After a long sleep, alerts this late are dropped instead of arriving in a heap. */
const TOO_LATE_MS = 12 * HOUR_MS;
const PERMISSIONS: Record<NotificationPermission, AlertAccess['permission']> = {
  granted: 'granted',
  default: 'askable',
  denied: 'refused',
};

const queue = new Map<string, StoredAlert & { alert: OneOffAlert; at: number }>();
const shown = new Map<string, DeliveredAlert & { close(): void }>();
const presses = createListeners<AlertPress>();
const rings = createListeners();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Browsers on Android show notifications only through a service worker. */
const needsWorker = (): boolean => /Android/.test(navigator.userAgent);

const isSupported = (): boolean =>
  typeof Notification !== 'undefined' && (!needsWorker() || 'serviceWorker' in navigator);

function openFrom(id: string): void {
  const delivered = shown.get(id);
  if (delivered) presses.notify({ ...delivered, action: 'open' });
}

navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<NotificationClick>) =>
  openFrom(data.clickedTag),
);

async function showThroughWorker(
  title: string,
  options: NotificationOptions,
): Promise<Notification | undefined> {
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, options);
  return (await registration.getNotifications({ tag: options.tag }))[0];
}

async function show({ id, payload, alert }: StoredAlert & { alert: OneOffAlert }): Promise<void> {
  const options = { body: alert.body, tag: id, requireInteraction: alert.doses.length > 0 };
  const notification = needsWorker()
    ? await showThroughWorker(alert.title, options)
    : new Notification(alert.title, options);
  if (!notification) return;
  shown.set(id, { id, payload, alert, deliveredAt: Date.now(), close: () => notification.close() });
  notification.onclick = () => {
    window.focus();
    openFrom(id);
  };
}

function ringWhatIsDue(): void {
  const now = Date.now();
  const due = [...queue.values()].filter(({ at }) => at <= now);
  for (const entry of due) {
    queue.delete(entry.id);
    if (now - entry.at < TOO_LATE_MS) show(entry).catch(reportError);
  }
  if (due.length > 0) rings.notify();
  waitForNext();
}

function waitForNext(): void {
  clearTimeout(timer);
  if (queue.size === 0) return;
  const next = Math.min(...[...queue.values()].map(({ at }) => at));
  timer = setTimeout(ringWhatIsDue, Math.min(next - Date.now(), LONGEST_WAIT_MS));
}

function dismiss(id: string): void {
  shown.get(id)?.close();
  shown.delete(id);
}

/** A page can only keep timers, so this queue lives in memory and is rebuilt each time the app opens. */
export const alertCenter: AlertCenter = {
  limit: 60,
  canRepeat: false,
  ringsWhileClosed: false,
  listsDeadAlarms: false,
  buttonsOpenApp: true,
  prepare: () => Promise.resolve(),
  access: async () => ({
    permission: isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported',
    dosesMuted: false,
    exactTiming: true,
  }),
  requestPermission: async () => void (await Notification.requestPermission()),
  requestExactTiming: () => Promise.resolve(),
  openSettings: null,
  queued: async () => [...queue.values()],
  delivered: async () => [...shown.values()],
  async schedule(alert) {
    if (alert.repeats) throw new Error('A browser cannot repeat an alert.');
    queue.set(alert.id, { id: alert.id, payload: payloadOf(alert), alert, at: alert.at });
    waitForNext();
  },
  cancel: async (id) => void queue.delete(id),
  dismiss: async (id) => dismiss(id),
  async clear() {
    queue.clear();
    [...shown.keys()].forEach(dismiss);
  },
  onPress: presses.add,
  onRing: rings.add,
};

export const registerPressTask: RegisterPressTask = () => Promise.resolve();
