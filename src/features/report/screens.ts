export const ReportScreen = (): null => null;
