import * as v from 'valibot';
import { DEFAULT_REMINDER_PREFERENCES, ReminderPreferencesSchema, SnoozeSchema } from '@/core/reminders';
import { defineSetting } from '../settings';

export const reminderPreferences = defineSetting(
  'reminders',
  ReminderPreferencesSchema,
  DEFAULT_REMINDER_PREFERENCES,
);
export const snoozes = defineSetting('reminders.snoozes', v.array(SnoozeSchema), []);
export const handledPresses = defineSetting('reminders.presses', v.array(v.string()), []);
