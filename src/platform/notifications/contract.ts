import type { Unsubscribe } from '@/core/listeners';
import type { Alert, AlertCapacity, AlertPress, DeliveredAlert, StoredAlert } from '@/core/reminders';
import type { Instant } from '@/core/time';

export interface AlertAccess {
  /** `askable`: the app may still show the system's question. `refused`: only the system's settings can change it. */
  permission: 'granted' | 'askable' | 'refused' | 'unsupported';
  /** Notifications are allowed, but the system is set not to show or sound dose alerts. */
  dosesMuted: boolean;
  /** False on Android without the "Alarms & reminders" permission: alerts may then be an hour late. */
  exactTiming: boolean;
}

/** The device's queue of local notifications, and those that it is showing. */
export interface AlertCenter extends AlertCapacity {
  /** A browser rings only while the app is open. */
  ringsWhileClosed: boolean;
  /** Android goes on listing alerts whose alarms a force stop has removed. */
  listsDeadAlarms: boolean;
  /** Otherwise Taken and Snooze work in the background, where only another alert can report a failure. */
  buttonsOpenApp: boolean;
  /** Sets up the buttons and channels that `schedule` relies on. */
  prepare(): Promise<void>;
  access(): Promise<AlertAccess>;
  requestPermission(): Promise<void>;
  requestExactTiming(): Promise<void>;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  queued(): Promise<StoredAlert[]>;
  delivered(): Promise<DeliveredAlert[]>;
  /** One whose time has passed rings in a moment. */
  schedule(alert: Alert, now: Instant): Promise<void>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Removes every queued and delivered alert. */
  clear(): Promise<void>;
  /** Also reports the press that launched the app. One press may be reported more than once. */
  onPress(listener: (press: AlertPress) => void): Unsubscribe;
  /** An alert rang while the app was open. */
  onRing(listener: () => void): Unsubscribe;
}

/** Has `handle` called for buttons pressed while the app is closed, where the system can do that. */
export type RegisterPressTask = (handle: (press: AlertPress) => Promise<void>) => Promise<void>;
