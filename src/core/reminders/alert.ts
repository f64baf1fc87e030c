import * as v from 'valibot';
import { MISSED_AFTER_MS, type DoseKey } from '../medications';
import {
  addDays,
  instantAt,
  wallClockAt,
  type Instant,
  type LocalDate,
  type WallTime,
  type Zone,
} from '../time';

const DOSE_KINDS = ['dose', 'snooze', 'followUp'] as const;
/** A notice says that the queue has run out. A message is sent on the spot and is no part of any plan. */
const OTHER_KINDS = ['exercise', 'checkIn', 'supply', 'appointment', 'notice', 'message'] as const;

const slotFields = { medicationId: v.string(), slotId: v.string() };
const DoseKeySchema = v.object({ ...slotFields, date: v.string() });
const textFields = { id: v.string(), title: v.string(), body: v.string() };

const OneOffAlertSchema = v.object({
  ...textFields,
  repeats: v.literal(false),
  kind: v.picklist([...DOSE_KINDS, ...OTHER_KINDS]),
  at: v.number(),
  doses: v.array(DoseKeySchema),
  /** What a tap opens: a date, a medication or a record, by kind. */
  subject: v.nullable(v.string()),
});

const DailyAlertSchema = v.object({
  ...textFields,
  repeats: v.literal(true),
  kind: v.literal('dose'),
  time: v.string(),
  /** Where it was queued. */
  zone: v.string(),
  slots: v.array(v.object(slotFields)),
  /** An answer changes this, so the alert is queued afresh and a ring that Android has delayed is withdrawn. */
  lastAnswered: v.nullable(v.string()),
});

const AlertSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('repeats', [OneOffAlertSchema, DailyAlertSchema]),
);

export type OneOffAlert = v.InferOutput<typeof OneOffAlertSchema>;
export type DailyAlert = v.InferOutput<typeof DailyAlertSchema>;
export type Alert = OneOffAlert | DailyAlert;
export type AlertKind = Alert['kind'];

export const SnoozeSchema = v.object({ at: v.number(), doses: v.array(DoseKeySchema) });
export type Snooze = v.InferOutput<typeof SnoozeSchema>;

/** An alert as the device holds it. */
export interface StoredAlert {
  id: string;
  payload: string;
  /** Null for a notification that this version of the app did not write. */
  alert: Alert | null;
}

export interface DeliveredAlert extends StoredAlert {
  deliveredAt: Instant;
}

export interface AlertPress extends DeliveredAlert {
  action: 'taken' | 'snooze' | 'open';
}

export function payloadOf(alert: Alert): string {
  return JSON.stringify(alert);
}

export function storedAlert(id: string, payload: string): StoredAlert {
  const result = v.safeParse(AlertSchema, payload);
  return { id, payload, alert: result.success ? result.output : null };
}

export function isAboutDoses({ kind }: Alert): boolean {
  return DOSE_KINDS.some((doseKind) => doseKind === kind);
}

export function oneOff(
  kind: AlertKind,
  key: string,
  at: Instant,
  text: Pick<Alert, 'title' | 'body'>,
  { doses = [], subject = null }: Partial<Pick<OneOffAlert, 'doses' | 'subject'>> = {},
): OneOffAlert {
  return { id: `${kind}:${key}`, kind, repeats: false, at, ...text, doses, subject };
}

function lastOccurrence(time: WallTime, zone: Zone, instant: Instant): { date: LocalDate; at: Instant } {
  const today = wallClockAt(instant, zone).date;
  const date = instantAt(today, time, zone) <= instant ? today : addDays(today, -1);
  return { date, at: instantAt(date, time, zone) };
}

function dosesOn({ slots }: DailyAlert, date: LocalDate): DoseKey[] {
  return slots.map((slot) => ({ ...slot, date }));
}

function nextDateOf({ time, zone }: DailyAlert, now: Instant): LocalDate {
  return addDays(lastOccurrence(time, zone, now).date, 1);
}

export function nextRingOf(alert: Alert, now: Instant): Instant {
  return alert.repeats ? instantAt(nextDateOf(alert, now), alert.time, alert.zone) : alert.at;
}

/** The doses that a queued alert will next ring for. */
export function dosesAwaiting(alert: Alert, now: Instant): DoseKey[] {
  return alert.repeats ? dosesOn(alert, nextDateOf(alert, now)) : alert.doses;
}

/**
 * The doses that an alert rang for. A daily alert names a time and no date, and the phone may have changed zone
 * before or after it rang, so the date comes from the zone in which it was nearest to being on time. If it fits
 * neither zone it names no dose: a guess could mark the wrong day.
 */
export function dosesRungFor({ alert, deliveredAt }: DeliveredAlert, zone: Zone): DoseKey[] {
  if (!alert?.repeats) return alert?.doses ?? [];
  const here = lastOccurrence(alert.time, zone, deliveredAt);
  const whereQueued = lastOccurrence(alert.time, alert.zone, deliveredAt);
  const { date, at } = whereQueued.at > here.at ? whereQueued : here;
  return deliveredAt - at < MISSED_AFTER_MS ? dosesOn(alert, date) : [];
}
