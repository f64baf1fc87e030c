import { DAY_MS, HOUR_MS, MINUTE_MS, wallClockAt } from '@/core/time';
import type { Ring } from '../fake-phone';
import { dueAt, isDue, isWanted, type ListedDose, type Medicine } from './prescriptions';

export type FaultKind = 'not due' | 'duplicate' | 'silence' | 'over the limit' | 'wrong dose marked';

export class Fault extends Error {
  constructor(
    readonly kind: FaultKind,
    detail: string,
  ) {
    super(`${kind}: ${detail}`);
  }
}

const WIDEST_ZONE_GAP = 26 * HOUR_MS;
const named = ({ label, date, time }: ListedDose) => `${label} of ${date} ${time}`;

/**
 * Judges what rang, by the words on the alert, against the person's own list of doses. It excuses only what a phone
 * makes impossible; docs/reminders.md names each case, and `excused` counts the doses that they touch.
 */
export class Oracle {
  medicines: Medicine[] = [];
  readonly tally = { checked: 0, excused: 0, notices: 0, snoozes: 0 };
  /** The doses that each dose alert rang for, where that is certain. */
  readonly rungFor = new Map<Ring, ListedDose[]>();

  private expected: { dose: ListedDose; at: number; isSnooze: boolean }[] = [];
  private noticeAt = Infinity;
  private lastRunAt = 0;
  /** Between a flight or a force stop and the app's next run, the phone can't have been told. */
  private untold: 'flight' | 'force stop' | null = null;

  /** `lateness` is how long after its time the phone may ring an alert. */
  constructor(
    private readonly clock: { now(): number; zone(): string },
    private readonly lateness: number,
    private readonly followsUp: boolean,
  ) {}

  doses = () => this.medicines.flatMap(({ doses }) => doses);
  knowsItsZone = () => this.untold !== 'flight';

  /** Those whose date could, in any zone, put them within a day of this time. */
  dosesAround(from: number, to: number) {
    const [first, last] = [from - 2 * DAY_MS, to + 2 * DAY_MS].map(
      (at) => wallClockAt(at, this.clock.zone()).date,
    );
    return this.doses().filter(({ date }) => date >= first! && date <= last!);
  }

  /** Takes in what rang between `from` and now, a time in which the app did not run. */
  watch(from: number, rings: Ring[]) {
    const [now, zone] = [this.clock.now(), this.clock.zone()];
    const near = this.dosesAround(from, now);
    for (const dose of near) {
      const at = dueAt(dose, zone);
      if (at <= from || at > now || !isDue(dose, at, zone)) continue;
      this.tally[this.untold ? 'excused' : 'checked']++;
      if (!this.untold) this.expected.push({ dose, at, isSnooze: false });
    }
    rings.forEach((ring, index) => this.hear(ring, rings.slice(0, index), near));

    for (const { dose, at, isSnooze } of this.expected.filter((alert) => alert.at + this.lateness <= now)) {
      const wasWarned = !isSnooze && this.noticeAt < at + this.lateness - MINUTE_MS / 2;
      if (isDue(dose, at, zone) && !wasWarned)
        throw new Fault('silence', `${isSnooze ? 'snoozed ' : ''}${named(dose)}`);
    }
    this.expected = this.expected.filter(({ at }) => at + this.lateness > now);
  }

  private hear(ring: Ring, earlier: Ring[], near: ListedDose[]) {
    const title = ring.request.content.title!;
    if (title === 'Open the app to keep your reminders') {
      this.tally.notices++;
      this.noticeAt = Math.min(this.noticeAt, ring.date);
    }
    const [, time, isRepeat] = /due at (\d\d:\d\d)(, not logged yet)?$/.exec(title) ?? [];
    if (!time) return;
    const labels = ring.request.content.body!.split('\n').filter((line) => line.startsWith('Medicine'));
    if (labels.length === 0) throw new Fault('not due', `"${title}" names no medicine`);
    if (this.untold === 'flight') return labels.forEach((label) => this.hearAfterFlight(ring, label, near));

    const isSameTime = (other: Ring) =>
      other.date === ring.date && other.request.content.title!.endsWith(`due at ${time}`);
    if (!isRepeat && earlier.some(isSameTime)) throw new Fault('duplicate', `two alerts for ${time}`);
    const doses = labels.map((label) => this.doseDueFor(ring, label, time, near));
    this.rungFor.set(ring, doses);
    for (const dose of doses) this.count(dose, ring, Boolean(isRepeat));
  }

  private doseDueFor({ date: rangAt }: Ring, label: string, time: string, near: ListedDose[]) {
    const zone = this.clock.zone();
    const dose = near.findLast(
      (each) =>
        each.label === label &&
        dueAt(each, zone) <= rangAt &&
        wallClockAt(dueAt(each, zone), zone).time === time,
    );
    const wasDue =
      dose &&
      [rangAt, Math.max(dueAt(dose, zone), rangAt - this.lateness)].some((at) => isDue(dose, at, zone));
    if (!dose || !wasDue) {
      throw new Fault('not due', `${label} at ${JSON.stringify(wallClockAt(rangAt, zone))}`);
    }
    return dose;
  }

  private count(dose: ListedDose, ring: Ring, isRepeat: boolean) {
    const isExtra = isRepeat
      ? ++dose.timesRepeated > dose.timesSnoozed + Number(this.followsUp)
      : dose.hasRung;
    if (isExtra) throw new Fault('duplicate', named(dose));
    const soonest = Math.max(dueAt(dose, this.clock.zone()), this.lastRunAt);
    if (!isRepeat && ring.date > soonest + this.lateness)
      throw new Fault('silence', `${named(dose)} rang late`);
    dose.hasRung ||= !isRepeat;
    this.expected = this.expected.filter(
      (alert) => alert.dose !== dose || alert.isSnooze !== isRepeat || alert.at > ring.date,
    );
  }

  /** The time may be the old zone's, and a daily alert may meet its time twice. The dose must still be real. */
  private hearAfterFlight(ring: Ring, label: string, near: ListedDose[]) {
    const isDaily = ring.request.trigger.type === 'daily';
    const isNear = (dose: ListedDose) =>
      Math.abs(dueAt(dose, this.clock.zone()) - ring.date) < WIDEST_ZONE_GAP;
    const isReal = near.some(
      (dose) => dose.label === label && isNear(dose) && isWanted(dose) && (isDaily || !dose.isAnswered),
    );
    if (!isReal) throw new Fault('not due', `${label} after a flight`);
  }

  snoozed(doses: ListedDose[]) {
    this.expected = this.expected.filter((alert) => !alert.isSnooze || !doses.includes(alert.dose));
    for (const dose of doses) {
      this.tally.snoozes++;
      dose.timesSnoozed++;
      this.expected.push({ dose, at: this.clock.now() + 15 * MINUTE_MS, isSnooze: true });
    }
  }

  /** Without exact alarms, an alert that Android is holding back can be lost when its alarm is set again. */
  alarmsWereSet() {
    const now = this.clock.now();
    this.tally.excused += this.expected.filter(({ at }) => at <= now).length;
    this.expected = this.expected.filter(({ at }) => at > now);
  }

  appRan() {
    this.alarmsWereSet();
    this.lastRunAt = this.clock.now();
    this.noticeAt = Infinity;
    this.untold = null;
  }

  /** A dose that a new zone puts in the future is due afresh. */
  timesMoved(medicines: Medicine[]) {
    this.expected = this.expected.filter(({ dose }) => !medicines.includes(dose.medicine));
    for (const dose of medicines.flatMap(({ doses }) => doses)) {
      dose.timesRepeated = 0;
      dose.hasRung &&= dueAt(dose, this.clock.zone()) <= this.clock.now();
    }
  }

  flew() {
    this.timesMoved(this.medicines);
    this.untold = 'flight';
  }

  forceStopped() {
    this.expected = [];
    this.untold ??= 'force stop';
  }
}
