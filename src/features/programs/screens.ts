export const ProgramsScreen = (): null => null;
