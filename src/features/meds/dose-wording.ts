import {
  clockDiffers,
  currentInterruption,
  isScheduled,
  nameWithDose,
  timeSinceInWords,
  type DoseEntry,
  type DoseGroup,
  type DoseState,
  type PastDose,
  type ScheduledDose,
  type Supply,
} from '@/core/medications';
import {
  DAY_MS,
  daysBetween,
  placeOfZone,
  wallClockAt,
  weekdayOf,
  type Formats,
  type Instant,
  type LocalDate,
  type Moment,
  type WallTime,
} from '@/core/time';
import { countOf, joinDetails } from '@/core/wording';
import type { DoseAddress } from '@/data/medications';
import type { Status } from '@/ui/StatusMark';

export const STATE_LOOKS: Record<DoseState, { status: Status; word: string }> = {
  taken: { status: 'done', word: 'Taken' },
  skipped: { status: 'skipped', word: 'Skipped' },
  missed: { status: 'missed', word: 'Missed' },
  due: { status: 'later', word: 'Due' },
  later: { status: 'later', word: 'Later' },
  untracked: { status: 'later', word: 'Not logged' },
  withdrawn: { status: 'later', word: 'Not logged' },
};

function stateOf(dose: PastDose): DoseState {
  return isScheduled(dose) ? dose.state : 'taken';
}

export function addressOf(dose: PastDose): DoseAddress {
  const medicationId = dose.plan.medication.id;
  return isScheduled(dose)
    ? { medicationId, date: dose.date, slotId: dose.slotId }
    : { medicationId, entryId: dose.id };
}

/** "08:00" on the day in view, otherwise "Yesterday 22:00" */
export function timeInView(
  { date, time }: { date: LocalDate; time: WallTime },
  dateInView: LocalDate | null,
  { today }: Moment,
  formats: Formats,
): string {
  return date === dateInView
    ? formats.time(time)
    : `${formats.relativeDay(date, today)} ${formats.time(time)}`;
}

/** A dose can be answered early, so its buttons alone don't tell it from one that is due. */
export function groupHeading(
  group: DoseGroup,
  dateInView: LocalDate,
  moment: Moment,
  formats: Formats,
): string {
  const isAhead = group.doses.some(({ state }) => state === 'later');
  return joinDetails(timeInView(group, dateInView, moment, formats), isAhead && 'not due yet');
}

/** "08:06", or "Tue 00:30" when that is not the dose's own day. It reads as the clock did where the person was. */
function takenTimeInWords({ takenAt, zone, date }: DoseEntry, formats: Formats): string | null {
  if (takenAt === null) return null;
  const taken = wallClockAt(takenAt, zone);
  const day = taken.date === date ? '' : `${formats.weekday(weekdayOf(taken.date))} `;
  return day + formats.time(taken.time);
}

/** "Taken 08:06", "Skipped", "Missed" */
export function outcomeOf(dose: PastDose, formats: Formats): { status: Status; text: string } {
  const { status, word } = STATE_LOOKS[stateOf(dose)];
  const time = dose.entry && takenTimeInWords(dose.entry, formats);
  return { status, text: time ? `${word} ${time}` : word };
}

/** Why a dose's time or standing may be a surprise. */
export function remarkOn(dose: ScheduledDose, moment: Moment, formats: Formats): string | null {
  const { state, plan, entry } = dose;
  if (state === 'untracked') return 'before you added this';
  if (state === 'withdrawn') {
    return `before you ${currentInterruption(plan, moment)?.kind === 'pause' ? 'paused' : 'stopped'} this`;
  }
  const { homeZone } = plan.medication;
  if (entry?.takenAt && clockDiffers(entry.zone, moment)) return `logged on ${placeOfZone(entry.zone)} time`;
  if (homeZone && clockDiffers(homeZone, moment))
    return `${formats.time(dose.time)} in ${placeOfZone(homeZone)}`;
  return null;
}

/** "Naproxen 250 mg, 08:00", for screen readers */
export function spokenDose(dose: ScheduledDose, moment: Moment, formats: Formats): string {
  const name = nameWithDose(dose.plan.medication.name, dose.amount);
  return `${name}, ${timeInView(dose.local, moment.today, moment, formats)}`;
}

/** "Last logged 6 h ago", or after a day "Last logged Sat 25 Apr 21:40" */
export function lastLoggedInWords(takenAt: Instant | null, moment: Moment, formats: Formats): string {
  if (takenAt === null) return 'None logged yet';
  if (moment.now - takenAt < DAY_MS) return `Last logged ${timeSinceInWords(takenAt, moment.now)}`;
  const { date, time } = wallClockAt(takenAt, moment.zone);
  const isThisWeek = daysBetween(date, moment.today) < 7;
  const when = isThisWeek
    ? `${formats.weekday(weekdayOf(date))} ${formats.time(time)}`
    : formats.relativeDay(date, moment.today);
  return `Last logged ${when}`;
}

/** "28 left · enough for 14 days" */
export function supplyInWords({ left, daysLeft }: Supply, formats: Formats): string {
  if (left === 0) return 'None left';
  const lasts =
    daysLeft === 0 ? 'runs out today' : daysLeft !== null && `enough for ${countOf(daysLeft, 'day')}`;
  return joinDetails(`${formats.number(left)} left`, lasts);
}
