import type { Services } from '@/state/services';

export { remindersRoutes } from './routes';
export const ReminderPermissionCard = (): null => null;
export const RemindersOffBanner = (): null => null;
export const NextReminderLine = (): null => null;
export const RemindersSettingsRow = (): null => null;
export const startReminders =
  (_services: Services): (() => void) =>
  () => {};
export const registerReminderTask = (): void => {};
export const clearAllAlerts = async (): Promise<void> => {};
