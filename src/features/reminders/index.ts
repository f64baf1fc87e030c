export { AlertPresses } from './AlertPresses';
export { ReminderPermissionCard, RemindersOffBanner } from './Permission';
export { NextReminderLine, RemindersSettingsRow } from './ReminderSummary';
export { remindersRoutes } from './routes';
export { clearAllAlerts, registerReminderTask, startReminders } from './service';
