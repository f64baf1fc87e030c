export const ProgressScreen = (): null => null;
