export const SyncSettingsScreen = (): null => null;
