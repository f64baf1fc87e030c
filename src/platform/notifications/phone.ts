import * as Notifications from 'expo-notifications';
import { isAboutDoses, payloadOf, SNOOZE_MINUTES, type Alert } from '@/core/reminders';
import { minutesIntoDay, type Instant } from '@/core/time';
import type { AlertAccess, AlertCenter } from './contract';
import { deliveredAlertOf, onPhonePress, storedAlertOf } from './phone-presses';

type System = 'ios' | 'android';

/** iOS keeps 64 and silently drops the rest; Android throws at 500. */
const LIMITS: Record<System, number> = { ios: 60, android: 400 };
/** iOS rejects a time that has passed and Android drops it. iOS also rounds down to the second. */
const SOONEST_MS = 2000;
const DOSE_CATEGORY = 'dose';
const DOSE_CHANNEL = 'doses';
const OTHER_CHANNEL = 'other-reminders';

async function prepare(system: System, opensAppToForeground: boolean): Promise<void> {
  const options = { opensAppToForeground };
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY, [
    { identifier: 'taken', buttonTitle: 'Taken', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
  if (system === 'ios') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(DOSE_CHANNEL, { name: 'Doses', importance: HIGH });
  await Notifications.setNotificationChannelAsync(OTHER_CHANNEL, {
    name: 'Exercises, check-ins, supply and appointments',
    importance: DEFAULT,
  });
}

async function isDoseChannelMuted(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(DOSE_CHANNEL);
  return channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT;
}

async function readAccess(system: System): Promise<AlertAccess> {
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  // Android reports `granted` even while the app's notifications are switched off; `status` tells.
  const isAllowed = status === Notifications.PermissionStatus.GRANTED;
  return {
    permission: isAllowed ? 'granted' : canAskAgain && !granted ? 'askable' : 'refused',
    dosesMuted: isAllowed && (system === 'android' ? await isDoseChannelMuted() : ios?.allowsAlert === false),
    exactTiming: (await Notifications.getExactAlarmPermissionsAsync()).granted,
  };
}

function requestFor(alert: Alert, now: Instant): Notifications.NotificationRequestInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  // A notice or a message stands in for a dose alert, so it must get through wherever one would.
  const isUrgent = isAboutDoses(alert) || alert.kind === 'notice' || alert.kind === 'message';
  const channelId = isUrgent ? DOSE_CHANNEL : OTHER_CHANNEL;
  const minutes = alert.repeats ? minutesIntoDay(alert.time) : 0;
  return {
    identifier: alert.id,
    content: {
      title: alert.title,
      body: alert.body,
      sound: true,
      data: { payload: payloadOf(alert) },
      interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      ...(isAboutDoses(alert) && { categoryIdentifier: DOSE_CATEGORY }),
    },
    trigger: alert.repeats
      ? { type: DAILY, hour: Math.floor(minutes / 60), minute: minutes % 60, channelId }
      : { type: DATE, date: Math.max(alert.at, now + SOONEST_MS), channelId },
  };
}

export function createPhoneAlertCenter(system: System, openSettings: () => Promise<void>): AlertCenter {
  // A closed iOS app runs no code for a background button, so there the buttons open it.
  const buttonsOpenApp = system === 'ios';

  return {
    limit: LIMITS[system],
    canRepeat: true,
    ringsWhileClosed: true,
    listsDeadAlarms: system === 'android',
    buttonsOpenApp,
    prepare: () => prepare(system, buttonsOpenApp),
    access: () => readAccess(system),
    async requestPermission() {
      // Android 13 shows its question only once a channel exists.
      await prepare(system, buttonsOpenApp);
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactTiming() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    openSettings,
    queued: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(storedAlertOf),
    delivered: async () => (await Notifications.getPresentedNotificationsAsync()).map(deliveredAlertOf),
    async schedule(alert, now) {
      await Notifications.scheduleNotificationAsync(requestFor(alert, now));
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
    onPress: onPhonePress,
    onRing(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
