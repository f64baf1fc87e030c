export const ReminderSettingsScreen = (): null => null;
