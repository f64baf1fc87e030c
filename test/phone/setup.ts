import './hermes';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [
    { timeZone: globalThis.phoneZone ?? 'Europe/London', uses24hourClock: true, firstWeekday: 2 },
  ],
}));
jest.mock('expo-crypto', () => require('../sync/expo-crypto').expoCrypto);
