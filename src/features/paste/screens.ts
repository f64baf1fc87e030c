export const PasteProgramScreen = (): null => null;
