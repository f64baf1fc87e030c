export const HealthSettingsScreen = (): null => null;
