import { getCalendars, getLocales } from 'expo-localization';
import { WEEKDAYS, type LocaleSettings, type Zone } from '@/core/time';

export function deviceLocale(): LocaleSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // The library counts weekdays from 1, which is Sunday.
  return {
    tag: getLocales()[0].languageTag,
    hour12: !uses24hourClock,
    firstWeekday: WEEKDAYS[(firstWeekday ?? 2) - 1] ?? 1,
  };
}

/** Asked of the system, because `Date` and `Intl` keep the old zone until the app restarts. */
export function deviceZone(): Zone {
  return getCalendars()[0].timeZone ?? 'UTC';
}
