import { amountOf, amountText, type Amount } from './amount';
import type { Interval, Load } from './prescription';
import { secondsText } from './wording';

/** Readers for what people type into one field. Each gives undefined for text that it cannot read. */

const RANGE_MARK = /\s*(?:[-–—]|to)\s*/i;
const TIME = /^(\d+(?:[.,]\d+)?)\s*(s|secs?|seconds?|m|mins?|minutes?)?$/i;

export type TimeUnit = 'seconds' | 'minutes';

function decimalOf(text: string): number {
  return Number(text.replace(',', '.'));
}

/** "10", "10-15" */
export function readAmount(text: string): Amount | undefined {
  const [min, max, ...more] = text.split(RANGE_MARK).map((part) => (/^\d+$/.test(part) ? Number(part) : NaN));
  if (min === undefined || more.length > 0 || Number.isNaN(min + (max ?? 0))) return undefined;
  return amountOf(min, max);
}

/** "6/4/2" */
export function readRepsBySet(text: string): number[] | undefined {
  return /^\d+(\s*\/\s*\d+)+$/.test(text) ? text.split('/').map(Number) : undefined;
}

function unitOf(text: string): TimeUnit | undefined {
  const written = TIME.exec(text)?.[2]?.toLowerCase();
  return written === undefined ? undefined : written.startsWith('m') ? 'minutes' : 'seconds';
}

function readTime(text: string, bareUnit: TimeUnit): number {
  const onClock = /^(\d+):([0-5]\d)$/.exec(text);
  if (onClock) return Number(onClock[1]) * 60 + Number(onClock[2]);
  const number = decimalOf(TIME.exec(text)?.[1] ?? 'none');
  return (unitOf(text) ?? bareUnit) === 'minutes' ? Math.round(number * 60) : number;
}

/** "30", "20-30 s", "1.5 min", "1:30" */
export function readSeconds(text: string, bareUnit: TimeUnit): Amount | undefined {
  const parts = text.split(RANGE_MARK);
  const unit = unitOf(parts.at(-1) ?? '') ?? bareUnit;
  const [min, max, ...more] = parts.map((part) => readTime(part, unit));
  if (min === undefined || more.length > 0 || Number.isNaN(min + (max ?? 0))) return undefined;
  return amountOf(min, max);
}

/** The inverse of `readSeconds`, without the unit where the field's label gives it. */
export function writeSeconds(seconds: Amount, bareUnit: TimeUnit): string {
  return bareUnit === 'seconds' ? amountText(seconds) : secondsText(seconds).replace(' min', '');
}

/** "32,5kg", "yellow band". A bare number could be either unit, so it is not read. */
export function readLoad(text: string): Load | undefined {
  const [, amount, unit] = /^(\d+(?:[.,]\d{1,2})?)\s*(kgs?|kilos?|lbs?|pounds?)?$/i.exec(text) ?? [];
  if (amount === undefined) return { kind: 'words', text };
  return unit
    ? { kind: 'weight', amount: decimalOf(amount), unit: /^k/i.test(unit) ? 'kg' : 'lb' }
    : undefined;
}

/** "2 min jog, 3 min walk" */
export function readIntervals(text: string): Interval[] | undefined {
  const intervals = text.split(/\s*(?:[;+]|,(?!\d)|(?<=\D),)\s*/).map((part) => {
    const [, time, label] = /^(\d+(?:[.,]\d+)?\s*[a-z]+|\d+:\d\d)(?:\s+(.*))?$/i.exec(part) ?? [];
    return { label: label ?? null, seconds: readTime(time ?? '', 'seconds') };
  });
  return intervals.some(({ seconds }) => Number.isNaN(seconds)) ? undefined : intervals;
}
