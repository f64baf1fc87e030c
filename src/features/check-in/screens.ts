export const CheckInScreen = (): null => null;
