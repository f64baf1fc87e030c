import * as v from 'valibot';
import { DAY_MINUTES, MINUTE_MS, WallTimeSchema } from '../time';

export const SNOOZE_MINUTES = 15;
export const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;
export const FOLLOW_UP_MINUTES = [15, 30, 60];

export const ReminderPreferencesSchema = v.object({
  /** Keeps medicines, exercises and appointments unnamed on the lock screen. */
  hideNames: v.boolean(),
  /** How long after an unanswered dose to ring once more. */
  followUpMinutes: v.nullable(v.number()),
  checkInTime: v.nullable(WallTimeSchema),
  supplyOn: v.boolean(),
  /** What a new appointment's reminder starts as, in minutes before it. */
  appointmentLeadMin: v.nullable(v.number()),
});
export type ReminderPreferences = v.InferOutput<typeof ReminderPreferencesSchema>;

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  hideNames: false,
  followUpMinutes: null,
  checkInTime: null,
  supplyOn: true,
  appointmentLeadMin: DAY_MINUTES,
};
