import {
  DAY_MS,
  dayNumber,
  daysBetween,
  WEEKDAYS,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './calendar';
import { MINUTE_MS, minutesIntoDay, type WallTime, type Zone } from './clock';

export interface LocaleSettings {
  /** A BCP 47 tag such as `en-GB`. */
  tag: string;
  hour12: boolean;
  firstWeekday: Weekday;
}

/** Dates, times and numbers as the person's region writes them. The examples are British. */
export interface Formats extends LocaleSettings {
  /** 27 Apr */
  day(date: LocalDate): string;
  /** Mon 27 Apr */
  weekdayAndDay(date: LocalDate): string;
  /** 27 Apr 2026 */
  fullDate(date: LocalDate): string;
  /** Apr */
  month(date: LocalDate): string;
  /** Apr 2026 */
  monthAndYear(date: LocalDate): string;
  /** Today, Yesterday, Tomorrow, Mon 27 Apr, or in another year 27 Apr 2025 */
  relativeDay(date: LocalDate, today: LocalDate): string;
  /** 29 Mar – 27 Apr, with years when the ends differ in theirs */
  range(range: DateRange): string;
  /** 08:00, or 8:00 am */
  time(time: WallTime): string;
  /** Mon */
  weekday(weekday: Weekday): string;
  /** Monday */
  weekdayInFull(weekday: Weekday): string;
  /** The seven weekdays, starting with the region's first. */
  weekdays: Weekday[];
  /** 6,500, or with one decimal 4.0 */
  number(value: number, decimals?: number): string;
}

/** Intl is slow on phones: each formatter is made on first use and each answer is kept. */
function remembered(makeFormatter: () => { format(value: number): string }): (value: number) => string {
  const answers = new Map<number, string>();
  let formatter: ReturnType<typeof makeFormatter> | undefined;
  return (value) => {
    const answer = answers.get(value) ?? (formatter ??= makeFormatter()).format(value);
    answers.set(value, answer);
    return answer;
  };
}

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const FIRST_SUNDAY = 3;

export function createFormats(settings: LocaleSettings): Formats {
  const { tag, hour12, firstWeekday } = settings;
  const inUtc = (options: Intl.DateTimeFormatOptions): ((ms: number) => string) =>
    remembered(() => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
  const dateStyle = (options: Intl.DateTimeFormatOptions): ((date: LocalDate) => string) => {
    const format = inUtc(options);
    return (date) => format(dayNumber(date) * DAY_MS);
  };
  const weekdayStyle = (weekday: 'short' | 'long'): ((day: Weekday) => string) => {
    const format = inUtc({ weekday });
    return (day) => format((FIRST_SUNDAY + day) * DAY_MS);
  };

  const day = dateStyle({ day: 'numeric', month: 'short' });
  const weekdayAndDay = dateStyle({ weekday: 'short', day: 'numeric', month: 'short' });
  const fullDate = dateStyle({ day: 'numeric', month: 'short', year: 'numeric' });
  const time = inUtc({
    hour: hour12 ? 'numeric' : '2-digit',
    minute: '2-digit',
    hourCycle: hour12 ? 'h12' : 'h23',
  });
  const numberStyles = new Map<number | undefined, (value: number) => string>();
  const sameYear = (a: LocalDate, b: LocalDate): boolean => a.slice(0, 4) === b.slice(0, 4);

  return {
    ...settings,
    day,
    weekdayAndDay,
    fullDate,
    month: dateStyle({ month: 'short' }),
    monthAndYear: dateStyle({ month: 'short', year: 'numeric' }),
    relativeDay: (date, today) =>
      NEARBY_DAYS[daysBetween(today, date)] ?? (sameYear(date, today) ? weekdayAndDay : fullDate)(date),
    range: ({ from, to }) => {
      const format = sameYear(from, to) ? day : fullDate;
      return from === to ? format(from) : `${format(from)} – ${format(to)}`;
    },
    time: (wallTime) => time(minutesIntoDay(wallTime) * MINUTE_MS),
    weekday: weekdayStyle('short'),
    weekdayInFull: weekdayStyle('long'),
    weekdays: [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)],
    number: (value, decimals) => {
      const format =
        numberStyles.get(decimals) ??
        remembered(
          () =>
            new Intl.NumberFormat(tag, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
        );
      numberStyles.set(decimals, format);
      return format(value);
    },
  };
}

/** "New York" */
export function placeOfZone(zone: Zone): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
