import type {
  DailyTriggerInput,
  DateTriggerInput,
  NotificationAction,
  NotificationContentInput,
  NotificationRequestInput,
} from 'expo-notifications';
import { addDays, HOUR_MS, instantAt, wallClockAt, wallTimeOfMinutes } from '@/core/time';

type Request = {
  identifier: string;
  content: NotificationContentInput;
  trigger: DailyTriggerInput | DateTriggerInput;
};
export type Ring = { request: Request; date: number };
type Response = { notification: Ring; actionIdentifier: string };
type MovableClock = { now(): number; zone(): string; advance(ms: number): void };

const TAP = 'expo.modules.notifications.actions.DEFAULT';
const MOST_QUEUED = { ios: 64, android: 500 };

/** A phone's notification service, with the limits and quirks that the library's native source shows. */
class FakePhone {
  system: 'ios' | 'android' = process.env.EXPO_OS === 'android' ? 'android' : 'ios';
  clock: MovableClock | null = null;
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  answerWhenAsked: 'granted' | 'denied' = 'granted';
  timesAsked = 0;
  exactAlarms = true;
  /** How late an inexact Android alarm fires. */
  lateness = () => 40 * 60_000;
  /** `firesAt` is null for an alert that is still listed although its alarm is gone. */
  queue = new Map<string, { request: Request; firesAt: number | null }>();
  tray = new Map<string, Ring>();
  rings: Ring[] = [];
  categories = new Map<string, NotificationAction[]>();
  channels = new Map<string, { importance: number }>();
  registeredTasks = new Set<string>();
  /** What the running bundle has defined. Unlike a registration, it ends with the process. */
  definedTasks = new Map<string, (body: object) => Promise<unknown>>();
  responseListeners = new Set<(response: Response) => void>();
  ringListeners = new Set<() => void>();
  lastResponse: Response | null = null;
  isInForeground = true;

  reset(system: 'ios' | 'android', clock: MovableClock | null, settings: Partial<FakePhone> = {}) {
    Object.assign(this, new FakePhone(), { system, clock }, settings);
  }

  private now() {
    return this.clock?.now() ?? Date.now();
  }

  /** The worst that a repeat could do when the clocks change: miss a skipped time, and ring twice at a repeated one. */
  private nextDaily({ hour, minute }: DailyTriggerInput) {
    const zone = this.clock?.zone() ?? 'UTC';
    const time = wallTimeOfMinutes(hour * 60 + minute);
    const today = wallClockAt(this.now(), zone).date;
    return [0, 1, 2]
      .map((days) => instantAt(addDays(today, days), time, zone))
      .flatMap((at) => [at, at + HOUR_MS])
      .find((at) => at > this.now() && wallClockAt(at, zone).time === time)!;
  }

  private arm(request: Request) {
    const { trigger, identifier } = request;
    const at = 'date' in trigger ? Number(trigger.date) : this.nextDaily(trigger);
    if (at <= this.now()) return void this.queue.delete(identifier);
    const delay = this.system === 'android' && !this.exactAlarms ? this.lateness() : 0;
    this.queue.set(identifier, { request, firesAt: at + delay });
  }

  schedule(input: NotificationRequestInput) {
    const request = input as Request;
    const { trigger, content } = request;
    if (this.system === 'ios') {
      if (this.permission !== 'granted')
        throw new Error('Notifications are not allowed for this application.');
      if ('date' in trigger && Math.floor(Number(trigger.date) / 1000) * 1000 <= this.now()) {
        throw new Error('time interval must be greater than 0');
      }
    } else if (!this.channels.has(trigger.channelId ?? ''))
      throw new Error(`No channel ${trigger.channelId}.`);
    if (content.categoryIdentifier && !this.categories.has(content.categoryIdentifier)) {
      throw new Error(`No category ${content.categoryIdentifier}, so the alert would have no buttons.`);
    }
    this.arm(request);
    if (this.queue.size > MOST_QUEUED[this.system]) throw new Error('More alerts than the system keeps.');
  }

  nextFiringTime() {
    let next = Infinity;
    for (const { firesAt } of this.queue.values()) next = Math.min(next, firesAt ?? Infinity);
    return next;
  }

  /** Moves the clock, and gives what rang on the way. */
  runUntil(end: number) {
    const before = this.rings.length;
    for (let next = this.nextFiringTime(); next <= end; next = this.nextFiringTime()) {
      this.clock!.advance(Math.max(0, next - this.now()));
      for (const { request, firesAt } of [...this.queue.values()]) if (firesAt === next) this.fire(request);
    }
    this.clock!.advance(end - this.now());
    return this.rings.slice(before);
  }

  private fire(request: Request) {
    if ('date' in request.trigger) this.queue.delete(request.identifier);
    else this.arm(request);
    if (this.permission !== 'granted') return;
    const ring = { request, date: this.now() };
    this.rings.push(ring);
    this.tray.set(request.identifier, ring);
    if (this.isInForeground) this.ringListeners.forEach((listener) => listener());
  }

  /** Call after the clock's zone has changed. iOS moves its repeats; Android has no receiver for it. */
  zoneChanged() {
    if (this.system === 'android') return;
    for (const { request } of this.queue.values()) if (!('date' in request.trigger)) this.arm(request);
  }

  /** The app's process ends. */
  killApp() {
    this.definedTasks.clear();
    this.responseListeners.clear();
    this.ringListeners.clear();
    this.lastResponse = null;
    this.isInForeground = false;
  }

  /** Android arms its stored alerts again, and drops one-offs whose time passed meanwhile. */
  reboot() {
    this.killApp();
    if (this.system === 'ios') return;
    this.tray.clear();
    for (const { request } of [...this.queue.values()]) this.arm(request);
  }

  forceStop() {
    this.killApp();
    if (this.system === 'ios') return;
    this.tray.clear();
    for (const entry of this.queue.values()) entry.firesAt = null;
  }

  /**
   * Presses a button, or with no action taps the alert. `startBundle` runs the entry file, as Android does for a
   * background task. Gives whether the press brings the app to the front.
   */
  async press(ring: Ring, action?: string, startBundle = async () => {}) {
    const { identifier, content } = ring.request;
    const buttons = this.categories.get(content.categoryIdentifier ?? '') ?? [];
    const button = buttons.find((candidate) => candidate.identifier === action);
    if (action && !button) throw new Error(`The alert has no ${action} button.`);
    const response = { notification: ring, actionIdentifier: action ?? TAP };
    // The Swift code reads an omitted option as false.
    const opensApp = !button || (button.options?.opensAppToForeground ?? this.system === 'android');

    // On Android a button leaves its notification showing.
    if (this.system === 'ios' || !button) this.tray.delete(identifier);
    if (this.system === 'ios' && !opensApp && this.responseListeners.size === 0) return false;
    if (this.system === 'android' && button && !this.isInForeground)
      await this.runTasks(response, startBundle);
    // So Android reports a press twice: to the task, and to listeners now or when the app next starts.
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
    return opensApp;
  }

  private async runTasks({ notification, actionIdentifier }: Response, startBundle: () => Promise<void>) {
    const { data, ...content } = notification.request.content;
    const request = { ...notification.request, content: { ...content, dataString: JSON.stringify(data) } };
    const raw = { actionIdentifier, notification: { ...notification, request } };
    const names = [...this.registeredTasks];
    if (names.length > 0) await startBundle();
    for (const name of names)
      await this.definedTasks.get(name)?.({ data: raw, error: null, executionInfo: {} });
  }
}

/** One for all module registries, as the phone outlives each of the app's processes. */
export const phone: FakePhone = (globalThis.fakePhone ??= new FakePhone());
