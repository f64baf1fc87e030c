import { Mutex } from 'async-mutex';
import { createListeners, type Unsubscribe } from '@/core/listeners';
import { oneOff, planAlerts, queueChanges, type Alert, type AlertPlan } from '@/core/reminders';
import type { Clock, Formats, Instant, Zone } from '@/core/time';
import { causeOf } from '@/core/wording';
import { readReminderFacts } from '@/data/reminders';
import type { Store } from '@/data/store';
import type { AlertAccess, AlertCenter } from '@/platform/notifications';

export interface ReminderStatus {
  access: AlertAccess | null;
  /** What the device has been given. It is empty without the permission. */
  alerts: readonly Alert[];
  runsOutAt: Instant | null;
  /** Why the last attempt to queue reminders failed. */
  problem: string | null;
}

export interface ReconcilerParts {
  store: Store;
  clock: Clock;
  center: AlertCenter;
  formats(): Formats;
}

/** Keeps the device's queue equal to the plan. */
export interface Reconciler {
  /** Never rejects: a failure goes into the status. */
  refresh(): Promise<void>;
  /** Refreshes, and on Android sets every alarm again, in case the system has dropped them. */
  refreshAtLaunch(): Promise<void>;
  refreshIfDataChanged(): Promise<void>;
  refreshIfZoneChanged(): Promise<void>;
  /** Shows an alert that is no part of the plan. */
  sendMessage(title: string, body: string, delayMs?: number): Promise<void>;
  clear(): Promise<void>;
  /** Null until the first refresh ends. */
  status(): ReminderStatus | null;
  subscribe(listener: () => void): Unsubscribe;
}

/** One refusal must not keep the other alerts from being queued. */
async function attemptAll(steps: Promise<void>[]): Promise<void> {
  const failure = (await Promise.allSettled(steps)).find((step) => step.status === 'rejected');
  if (failure) throw failure.reason;
}

export function createReconciler({ store, clock, center, formats }: ReconcilerParts): Reconciler {
  const turns = new Mutex();
  const listeners = createListeners();
  let status: ReminderStatus | null = null;
  let waiting: Promise<void> | null = null;
  let lastReading: { zone: Zone; isStale(): boolean } | null = null;
  let alarmsMayBeDead = false;

  async function reconcile(access: AlertAccess): Promise<Pick<AlertPlan, 'alerts' | 'runsOutAt'>> {
    const isAllowed = access.permission === 'granted';
    // The queue is read before the clock. The other way round, an alert that rang in between would be queued again.
    const [queued, delivered] = await Promise.all([center.queued(), center.delivered()]);
    if (!isAllowed && queued.length + delivered.length === 0) return { alerts: [], runsOutAt: null };

    const { value: facts, isStale } = await store.trace(async (db) => ({
      moment: db.moment,
      ...(await readReminderFacts(db)),
    }));
    lastReading = { zone: facts.moment.zone, isStale };
    const { limit, canRepeat } = center;
    const plan = planAlerts({ ...facts, formats: formats() }, { limit, canRepeat, queued, delivered });
    // iOS refuses to queue without the permission, and what is left behind would ring if it came back.
    const wanted = isAllowed ? plan : { alerts: [], runsOutAt: null };
    const { cancel, schedule } = queueChanges(queued, wanted.alerts, alarmsMayBeDead);

    await attemptAll([...cancel.map(center.cancel), ...plan.outdated.map(center.dismiss)]);
    if (schedule.length > 0) await center.prepare();
    await attemptAll(schedule.map((alert) => center.schedule(alert, clock.now())));
    alarmsMayBeDead = false;
    return wanted;
  }

  async function takeTurn(): Promise<void> {
    waiting = null;
    lastReading = null;
    let access = status?.access ?? null;
    try {
      const wasExact = access?.exactTiming;
      access = await center.access();
      // Alarms keep the exactness that they were set with.
      alarmsMayBeDead ||= wasExact !== undefined && wasExact !== access.exactTiming;
      const { alerts, runsOutAt } = await reconcile(access);
      status = { access, alerts, runsOutAt, problem: null };
    } catch (error) {
      lastReading = null;
      status = { access, alerts: [], runsOutAt: null, problem: causeOf(error) };
    }
    listeners.notify();
  }

  /** Any number of calls during one turn share the next. */
  const refresh = (): Promise<void> => (waiting ??= turns.runExclusive(takeTurn));

  return {
    refresh,
    refreshAtLaunch: async () => {
      await turns.runExclusive(() => void (alarmsMayBeDead = center.listsDeadAlarms));
      await refresh();
    },
    refreshIfDataChanged: async () => (lastReading?.isStale() === false ? undefined : refresh()),
    refreshIfZoneChanged: async () => (lastReading?.zone === clock.zone() ? undefined : refresh()),
    sendMessage: async (title, body, delayMs = 0) => {
      await center.prepare();
      await center.schedule(oneOff('message', 'latest', clock.now() + delayMs, { title, body }), clock.now());
    },
    clear: async () => {
      await turns.runExclusive(center.clear);
      await refresh();
    },
    status: () => status,
    subscribe: listeners.add,
  };
}
