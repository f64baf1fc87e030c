import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import * as v from 'valibot';
import type { Unsubscribe } from '@/core/listeners';
import { storedAlert, type AlertPress, type DeliveredAlert, type StoredAlert } from '@/core/reminders';
import type { RegisterPressTask } from './contract';

const PRESS_TASK = 'reminder-press';
const DataSchema = v.object({ payload: v.string() });

/** A background task gets the notification as the system holds it, with its data still in `dataString`. */
const RawContentSchema = v.object({ dataString: v.pipe(v.string(), v.parseJson(), DataSchema) });

function payloadIn(content: Notifications.NotificationContent): string {
  if (typeof content.data?.payload === 'string') return content.data.payload;
  const raw = v.safeParse(RawContentSchema, content);
  return raw.success ? raw.output.dataString.payload : '';
}

export function storedAlertOf({ identifier, content }: Notifications.NotificationRequest): StoredAlert {
  return storedAlert(identifier, payloadIn(content));
}

export function deliveredAlertOf({ request, date }: Notifications.Notification): DeliveredAlert {
  return { ...storedAlertOf(request), deliveredAt: date };
}

function pressOf({ notification, actionIdentifier }: Notifications.NotificationResponse): AlertPress {
  const action = actionIdentifier === 'taken' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
  return { ...deliveredAlertOf(notification), action };
}

export function onPhonePress(listener: (press: AlertPress) => void): Unsubscribe {
  const report = (response: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    listener(pressOf(response));
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) report(launchedBy);
  return () => subscription.remove();
}

/** The task must be defined while the entry file loads, since Android starts the bundle just to run it. */
export const registerAndroidPressTask: RegisterPressTask = async (handle) => {
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(PRESS_TASK, async ({ data, error }) => {
    if (error) throw new Error(error.message);
    if ('actionIdentifier' in data) await handle(pressOf(data));
  });
  await Notifications.registerTaskAsync(PRESS_TASK);
};
