import { createListeners, type Unsubscribe } from '@/core/listeners';
import { oneOff, type AlertPress } from '@/core/reminders';
import { createFormats, MINUTE_MS, type Formats } from '@/core/time';
import { causeOf } from '@/core/wording';
import { createDeviceClock, onForeground } from '@/platform/clock';
import { deviceLocale } from '@/platform/locale';
import { alertCenter, registerPressTask } from '@/platform/notifications';
import { openRealServices, type Services } from '@/state/services';
import { FAILURE_TITLE, handlePress, type PressOutcome } from './presses';
import { createReconciler, type Reconciler } from './reconciler';

interface ReminderService {
  reconciler: Reconciler;
  onPress(press: AlertPress): Promise<void>;
}

const serviceByStore = new WeakMap<Services['store'], ReminderService>();
const outcomeArrived = createListeners();
/** A press can launch the app, so its outcome waits here until there is a screen to show it. */
let unshownOutcome: PressOutcome | null = null;
let formats: Formats | null = null;

function show(outcome: PressOutcome | null): void {
  if (!outcome) return;
  unshownOutcome = outcome;
  outcomeArrived.notify();
}

function showProblem(error: unknown): void {
  show({ alert: null, problem: `A reminder could not be handled. ${causeOf(error)}` });
}

function createService({ store, clock }: Services): ReminderService {
  const parts = {
    store,
    clock,
    center: alertCenter,
    formats: () => (formats ??= createFormats(deviceLocale())),
  };
  const reconciler = createReconciler(parts);
  return { reconciler, onPress: (press) => handlePress(press, reconciler, parts).then(show, showProblem) };
}

/** The screens and the background task share one, so that they take turns with the queue. */
export function reminderServiceOf(services: Services): ReminderService {
  const service = serviceByStore.get(services.store) ?? createService(services);
  serviceByStore.set(services.store, service);
  return service;
}

export const onPressOutcome = outcomeArrived.add;

export function hasUnshownOutcome(): boolean {
  return unshownOutcome !== null;
}

export function takePressOutcome(): PressOutcome | null {
  const outcome = unshownOutcome;
  unshownOutcome = null;
  return outcome;
}

/** Keeps reminders in step with the person's own data while the app runs. */
export function startReminders(services: Services): Unsubscribe {
  const { reconciler, onPress } = reminderServiceOf(services);
  // No event tells an open app that the zone has changed.
  const zoneWatch = setInterval(reconciler.refreshIfZoneChanged, MINUTE_MS);
  const stops = [
    alertCenter.onPress(onPress),
    alertCenter.onRing(reconciler.refresh),
    // The screen shows a save first.
    services.store.onCommit(() => void services.store.afterQueued().then(reconciler.refreshIfDataChanged)),
    onForeground(() => {
      formats = null;
      void reconciler.refresh();
    }),
    () => clearInterval(zoneWatch),
  ];
  void reconciler.refreshAtLaunch();
  return () => stops.forEach((stop) => stop());
}

async function handleBackgroundPress(press: AlertPress): Promise<void> {
  try {
    await reminderServiceOf(await openRealServices()).onPress(press);
  } catch (error) {
    const text = { title: FAILURE_TITLE, body: `Not saved. ${causeOf(error)}` };
    await alertCenter.schedule(
      oneOff('message', 'latest', press.deliveredAt, text),
      createDeviceClock().now(),
    );
  }
}

/** Lets Taken and Snooze work on Android while the app is closed. Call it while the entry file loads. */
export function registerReminderTask(): void {
  registerPressTask(handleBackgroundPress).catch(showProblem);
}

/** Removes every queued, snoozed and delivered alert. Call it once the data that they came from is gone. */
export async function clearAllAlerts(): Promise<void> {
  await reminderServiceOf(await openRealServices()).reconciler.clear();
}
