import { WEEKDAYS, type LocaleSettings, type Zone } from '@/core/time';

interface WeekAwareLocale {
  getWeekInfo?(): { firstDay: number };
}

export function deviceLocale(): LocaleSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  // Monday is 1 and Sunday is 7. Firefox doesn't say, and gets Monday.
  const firstDay = (new Intl.Locale(locale) as WeekAwareLocale).getWeekInfo?.().firstDay ?? 1;
  return { tag: locale, hour12: hour12 === true, firstWeekday: WEEKDAYS[firstDay % 7] ?? 1 };
}

export function deviceZone(): Zone {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
