import { useSyncExternalStore } from 'react';
import { nextRingOf, type Alert } from '@/core/reminders';
import { wallClockAt, type Formats, type Instant, type Moment } from '@/core/time';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import type { Reconciler, ReminderStatus } from './reconciler';
import { reminderServiceOf } from './service';

const NO_REMINDERS = { subscribe: () => () => {}, status: () => null };

/** Null in the demo, which leaves reminders alone. */
export function useReconciler(): Reconciler | null {
  const services = useServices();
  return services.isDemo ? null : reminderServiceOf(services).reconciler;
}

/** Null in the demo, and until the device has been asked. */
export function useReminderStatus(): ReminderStatus | null {
  const { subscribe, status } = useReconciler() ?? NO_REMINDERS;
  return useSyncExternalStore(subscribe, status);
}

/** Runs a step that may change what the system allows, then looks again. */
export function useFix(): (step: () => Promise<void>) => Promise<void> {
  const reconciler = useReconciler();
  const attempt = useAttempt();
  return async (step) => {
    await attempt('The setting could not be changed.', step);
    await reconciler?.refresh();
  };
}

/** The notice that the queue has run out is no reminder of anything. */
export function nextReminder(
  alerts: readonly Alert[],
  now: Instant,
): { alert: Alert; at: Instant } | undefined {
  return alerts
    .filter(({ kind }) => kind !== 'notice')
    .map((alert) => ({ alert, at: Math.max(now, nextRingOf(alert, now)) }))
    .sort((a, b) => a.at - b.at)[0];
}

/** "today at 20:00", "on Mon 9 Mar at 08:00" */
export function whenInWords(at: Instant, { today, zone }: Moment, formats: Formats): string {
  const { date, time } = wallClockAt(at, zone);
  const day = formats.relativeDay(date, today);
  return `${/\d/.test(day) ? `on ${day}` : day.toLowerCase()} at ${formats.time(time)}`;
}
