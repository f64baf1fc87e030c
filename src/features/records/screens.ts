export const RecordsScreen = (): null => null;
