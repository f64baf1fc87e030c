import * as v from 'valibot';
import { dateOfDayNumber, DAY_MS, dayNumber, type LocalDate } from './calendar';

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A time on the wall, `HH:mm`. */
export type WallTime = string;
/** An IANA name such as `Europe/London`. */
export type Zone = string;

export interface Clock {
  now(): Instant;
  zone(): Zone;
}

/** One reading of the clock, so that a calculation sees a single "now". */
export interface Moment {
  now: Instant;
  zone: Zone;
  today: LocalDate;
  time: WallTime;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MINUTES = 24 * 60;

const DAY_AND_TIME: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hourCycle: 'h23',
};

const zoneClocks = new Map<Zone, Intl.DateTimeFormat>();
const offsetsAtUtcMidnight = new Map<Zone, Map<number, number>>();

const clockIn = (timeZone: Zone | undefined): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', { ...DAY_AND_TIME, timeZone });

function knownClockIn(zone: Zone): Intl.DateTimeFormat | null {
  try {
    return clockIn(zone);
  } catch {
    return null;
  }
}

export const isKnownZone = (name: string): boolean => knownClockIn(name) !== null;

/**
 * Reads the zone's clock from digits alone. Date libraries use `formatToParts`, which mislabels the parts on iOS as
 * soon as one is empty or has two words. iOS may also keep to its owner's 12-hour setting.
 */
function lookUpOffset(instant: Instant, zone: Zone): number {
  const clock = zoneClocks.get(zone) ?? knownClockIn(zone) ?? clockIn(undefined);
  zoneClocks.set(zone, clock);
  const utc = new Date(instant);
  const shown = clock.format(utc);
  const [day, hour = NaN, minute = NaN, second = NaN] = (shown.match(/\d+/g) ?? []).map(Number);
  const hours = /[AP]M/.test(shown) ? (hour % 12) + (shown.includes('PM') ? 12 : 0) : hour;
  const ahead = new Date(utc).setUTCHours(hours, minute, second) - utc.getTime();
  return day === utc.getUTCDate() ? ahead : ahead - Math.sign(ahead) * DAY_MS;
}

function offsetAtUtcMidnight(day: number, zone: Zone): number {
  const offsets = offsetsAtUtcMidnight.get(zone) ?? new Map<number, number>();
  const known = offsets.get(day);
  if (known !== undefined) return known;
  const offset = lookUpOffset(day * DAY_MS, zone);
  offsetsAtUtcMidnight.set(zone, offsets.set(day, offset));
  return offset;
}

/** Zone look-ups go through Intl, which is slow on phones, so only a day on which the clocks change pays per call. */
function offsetAt(instant: Instant, zone: Zone): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(day, zone);
  return offset === offsetAtUtcMidnight(day + 1, zone) ? offset : lookUpOffset(instant, zone);
}

export function wallClockAt(instant: Instant, zone: Zone): { date: LocalDate; time: WallTime } {
  const wall = instant + offsetAt(instant, zone);
  return { date: dateOfDayNumber(Math.floor(wall / DAY_MS)), time: wallTimeOfMinutes(wall / MINUTE_MS) };
}

export function minutesIntoDay(time: WallTime): number {
  return +time.slice(0, 2) * 60 + +time.slice(3, 5);
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** It goes round the clock in either direction. */
export function wallTimeOfMinutes(minutes: number): WallTime {
  const intoDay = ((Math.floor(minutes) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  return `${twoDigits(Math.floor(intoDay / 60))}:${twoDigits(intoDay % 60)}`;
}

/** A time that the clocks skip moves forward by the gap; one that they repeat is the first. */
export function instantAt(date: LocalDate, time: WallTime, zone: Zone): Instant {
  const wall = dayNumber(date) * DAY_MS + minutesIntoDay(time) * MINUTE_MS;
  const before = offsetAt(wall - DAY_MS, zone);
  const after = offsetAt(wall + DAY_MS, zone);
  if (before === after || offsetAt(wall - before, zone) === before) return wall - before;
  return wall - (offsetAt(wall - after, zone) === after ? after : before);
}

export function momentAt(now: Instant, zone: Zone): Moment {
  const { date, time } = wallClockAt(now, zone);
  return { now, zone, today: date, time };
}

export function momentOf(clock: Clock): Moment {
  return momentAt(clock.now(), clock.zone());
}

/** Whether the clock has left that moment's minute or zone. */
export function hasPassed({ now, zone }: Moment, clock: Clock): boolean {
  return Math.floor(now / MINUTE_MS) !== Math.floor(clock.now() / MINUTE_MS) || zone !== clock.zone();
}

/** Any time of any date that can be entered, in any zone. */
export const InstantSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(Date.UTC(1899, 11, 31)),
  v.maxValue(Date.UTC(3000, 0, 2)),
);
export const WallTimeSchema = v.pipe(
  v.string('Choose a time.'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a real time.'),
);
/**
 * Zones get added and renamed, so another device may write one that this device doesn't know. Refusing it would hide
 * a dose that was taken, so it is kept, and read on this device's own clock.
 */
export const ZoneSchema = v.pipe(
  v.string(),
  v.regex(/^[\w+:/-]{1,64}$/, 'This is not the name of a time zone.'),
);
