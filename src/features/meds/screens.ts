export const MedsScreen = (): null => null;
